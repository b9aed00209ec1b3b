"""Process configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, NameEmail, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

Origin = Annotated[
    str, Field(pattern=r"^https?://[^/\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1, le=32)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Redis channels ignore the database number, so deployments on one server differ by prefix.
    redis_key_prefix: str = "tallyhoop"
    # The origin of shared links, QR codes and calendar feeds.
    public_url: Origin
    session_secret: SecretStr = Field(min_length=32)

    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_client_id: str = Field(min_length=1)
    # Unset for a provider that registers the app as a public client.
    oidc_client_secret: SecretStr | None = None
    # Per address, and a whole gym may share one.
    sign_in_attempts_per_minute: int = Field(default=120, ge=1)

    app_scheme: str = "com.tallyhoop.app"
    apple_app_ids: list[str] = []
    android_package: str = "com.tallyhoop.app"
    android_certificate_fingerprints: list[str] = []


class WorkerSettings(Settings):
    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: NameEmail
    # The wait before the first of three retries. Each later wait is four times as long.
    mail_retry_delay_seconds: float = Field(default=60, ge=0)
    job_sweep_interval_seconds: float = Field(default=5, gt=0)


LoadedSettings = TypeVar("LoadedSettings", bound=Settings)


def load_settings() -> Settings:
    return _load_or_exit(Settings)


def load_worker_settings() -> WorkerSettings:
    return _load_or_exit(WorkerSettings)


def _load_or_exit(settings_class: type[LoadedSettings]) -> LoadedSettings:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
