import pytest

from stoopsweep.core.short_codes import normalize_short_code


@pytest.mark.parametrize("code", ["\uff2b\uff17M4QX", "k7m\u22124qx", "\u200eK7M\u00a04QX\r\n"])
def test_normalize_short_code_accepts_pasted_text(code):
    assert normalize_short_code(code) == "K7M4QX"
