import pytest
from pydantic import ValidationError

from shiftmark.config import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/shiftmark",
    "JWT_SECRET": "x" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings(_env_file=None)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_setting_cannot_be_empty(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        Settings(_env_file=None)


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-value")

    with pytest.raises(ValidationError, match="jwt_secret") as error:
        Settings(_env_file=None)

    assert "short-value" not in str(error.value)


def test_defaults_encrypt_mail_and_allow_no_browser_origin():
    settings = Settings(_env_file=None)

    assert (settings.smtp_security, settings.cors_origins) == ("starttls", [])
