import os

import pytest

from stoopsweep.core.settings import load_settings
from stoopsweep.production import ProductionSettings
from tests.production.manual import MANUAL_TEXT, get_documented_settings


def test_each_missing_or_invalid_variable_is_named_without_its_value(monkeypatch):
    monkeypatch.setattr(os, "environ", get_documented_settings() | {"SECRET_KEY": "hunter2", "SMTP_HOST": ""})

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    lines = str(exit_info.value).splitlines()[1:]
    assert sorted(line.split(":")[0].strip() for line in lines) == ["SECRET_KEY", "SMTP_HOST"]
    assert "hunter2" not in str(exit_info.value)


def test_empty_optional_variable_is_unset(monkeypatch):
    values = {"SECRET_KEY": "x" * 32, "SMS_GATEWAY_URL": ""}
    monkeypatch.setattr(os, "environ", get_documented_settings() | values)

    assert load_settings(ProductionSettings).sms_gateway_url is None


def test_manual_names_every_setting():
    assert [name for name in ProductionSettings.model_fields if name.upper() not in MANUAL_TEXT] == []
