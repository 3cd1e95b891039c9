"""Configuration from environment variables."""

from typing import Annotated, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    NameEmail,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: PostgresDsn


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: NameEmail
    media_storage_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["file", "s3"])]


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with the name of each missing or invalid variable. Values are secret and omitted."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
