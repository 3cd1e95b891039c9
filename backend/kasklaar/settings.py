"""Configuration from environment variables."""

from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AnyUrl,
    Field,
    NameEmail,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings


def check_database_url(url: PostgresDsn) -> PostgresDsn:
    if "+" in url.scheme:
        raise ValueError("expected postgresql://user@host:5432/name, without a driver name")
    return url


def check_media_storage_url(url: AnyUrl) -> AnyUrl:
    is_directory = url.scheme == "file" and not url.host and url.path != "/"
    is_bucket = url.scheme == "s3" and url.host and not (url.username or url.port)
    if not (is_directory or is_bucket):
        raise ValueError("expected file:///directory or s3://bucket/prefix")
    return url


class DatabaseSettings(BaseSettings):
    database_url: Annotated[PostgresDsn, AfterValidator(check_database_url)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: NameEmail
    media_storage_url: Annotated[AnyUrl, AfterValidator(check_media_storage_url)]


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with the name of each missing or invalid variable. Values are secret and omitted."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
