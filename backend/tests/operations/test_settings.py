import pytest

from kasklaar.settings import Settings, load_settings

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql://user@127.0.0.1:5432/kasklaar",
    "JWT_SECRET": "s" * 32,
    "SMTP_URL": "smtps://user:password@smtp.example.com",
    "MAIL_FROM": "Kasklaar <kasklaar@example.com>",
    "MEDIA_STORAGE_URL": "file:///var/lib/kasklaar/media",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in VALID_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("url", ["file:///srv/media", "s3://bucket/prefix", "s3://bucket"])
def test_load_settings_accepts_media_storage_url(monkeypatch, url):
    monkeypatch.setenv("MEDIA_STORAGE_URL", url)

    assert str(load_settings(Settings).media_storage_url) == url


@pytest.mark.parametrize("name", VALID_VARIABLES)
def test_load_settings_names_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hidden@127.0.0.1/kasklaar"),
        ("DATABASE_URL", "postgresql+asyncpg://user:hidden@127.0.0.1/kasklaar"),
        ("JWT_SECRET", "hidden".ljust(31, "s")),
        ("SMTP_URL", "https://user:hidden@smtp.example.com"),
        ("SMTP_URL", "smtp://"),
        ("MAIL_FROM", "hidden"),
        ("MEDIA_STORAGE_URL", "/srv/hidden"),
        ("MEDIA_STORAGE_URL", "file://srv/hidden"),
        ("MEDIA_STORAGE_URL", "file://"),
        ("MEDIA_STORAGE_URL", "s3:///hidden"),
        ("MEDIA_STORAGE_URL", "s3://key:hidden@bucket"),
    ],
)
def test_load_settings_names_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as raised:
        load_settings(Settings)

    assert "hidden" not in str(raised.value)
