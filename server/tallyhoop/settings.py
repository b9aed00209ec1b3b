"""Process configuration, read from environment variables of the same names in upper case."""

from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr, ValidationError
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


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
