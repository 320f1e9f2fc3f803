import pytest

from nahbei.core.commands import load_settings
from nahbei.production.settings import ProductionSettings


@pytest.fixture
def load(production_environment, monkeypatch):
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)

    def load_with(**changes):
        for name, value in (production_environment | changes).items():
            if value is None:
                monkeypatch.delenv(name, raising=False)
            else:
                monkeypatch.setenv(name, value)
        return load_settings(ProductionSettings)

    return load_with


def test_complete_settings_are_accepted(load):
    assert load().operator.postcode == "04109"


def test_blank_smtp_login_means_no_login(load):
    assert load(SMTP__USERNAME="", SMTP__PASSWORD="").smtp.username is None


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("DATABASE_URL", None, "DATABASE_URL Field required"),
        ("SECRET_KEY", None, "SECRET_KEY Field required"),
        ("SECRET_KEY", "development-secret-key-not-for-production", "must be random"),
        ("SECRET_KEY", "a" * 40, "must be random"),
        ("ENCRYPTION_KEYS", '{"1": "c2hvcnQ="}', "ENCRYPTION_KEYS__1"),
        ("ENCRYPTION_KEYS", "not json", "encryption_keys"),
        ("ENCRYPTION_KEY_ID", "2", "no key with id 2"),
        ("PUBLIC_URL", "http://api.nahbei.test", "must start with https://"),
        ("OPERATOR__CITY", None, "OPERATOR__CITY Field required"),
        ("OPERATOR__REPRESENTED_BY", None, "OPERATOR__REPRESENTED_BY Field required"),
        ("OPERATOR__STREET", "Musterstraße 1", "placeholders in STREET"),
    ],
)
def test_unsafe_setting_stops_the_start(load, name, value, expected_text):
    with pytest.raises(SystemExit, match=expected_text):
        load(**{name: value})
