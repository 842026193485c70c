import pytest

from stoopsweep.tiles.labels import format_label


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Peñuelas Plaza", "Peñuelas Plaza"),
        ("Hell\u2019s Kitchen", "Hell's Kitchen"),
        ("Times Sq\u201342 St", "Times Sq-42 St"),
        ("Kościuszko Pool", "Kosciuszko Pool"),
        ("Sara Park 公园", "Sara Park"),
        ("L'Haÿ Garden", "L'Hay Garden"),
    ],
)
def test_label_contains_only_bundled_glyphs(name, expected):
    assert format_label(name) == expected


def test_label_omits_parenthetical():
    assert format_label("Crown Heights (North)") == "Crown Heights"
