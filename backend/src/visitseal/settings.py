import base64
from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    HttpUrl,
    PositiveInt,
    SecretStr,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

PLACEHOLDER_MARKERS = ("change-me", "changeme", "change_me", "placeholder", "example")
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTERS = 8
ED25519_KEY_BYTES = 32


def _check_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().lower()
    is_repetitive = len(set(value)) < MIN_DISTINCT_CHARACTERS
    if is_repetitive or any(marker in value for marker in PLACEHOLDER_MARKERS):
        raise ValueError("is a placeholder; generate a random value")
    if len(value) < MIN_SECRET_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters")
    return secret


def _check_encoded_key(encoded_key: str) -> str:
    if len(base64.b64decode(encoded_key, validate=True)) != ED25519_KEY_BYTES:
        raise ValueError(f"must be {ED25519_KEY_BYTES} bytes in base64")
    return encoded_key


Secret = Annotated[SecretStr, AfterValidator(_check_secret)]
PublicKey = Annotated[str, AfterValidator(_check_encoded_key)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that the maintenance commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """Read from environment variables; `.env.example` describes each one."""

    secret_key: Secret
    attestation_signing_key: Secret
    attestation_retired_public_keys: Annotated[list[PublicKey], NoDecode] = []

    public_base_url: HttpUrl
    storage_directory: Path
    database_pool_size: PositiveInt = 10
    celery_broker_url: str | None = Field(default=None, repr=False)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    sign_in_codes_per_email_per_hour: PositiveInt = 6
    sign_in_codes_per_ip_per_hour: PositiveInt = 60
    verifications_per_ip_per_hour: PositiveInt = 600

    application_id: str = "au.com.visitseal.app"
    apple_app_id: PositiveInt | None = None
    apple_root_certificate_path: FilePath | None = None
    google_service_account_path: FilePath | None = None
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")

    @field_validator("attestation_signing_key")
    @classmethod
    def check_signing_key(cls, signing_key: SecretStr) -> SecretStr:
        _check_encoded_key(signing_key.get_secret_value())
        return signing_key

    @field_validator("attestation_retired_public_keys", mode="before")
    @classmethod
    def split_public_keys(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value
