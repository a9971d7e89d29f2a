"""Settings, read from environment variables and a .env file in the working directory."""

from typing import Annotated

from pydantic import (
    AnyHttpUrl,
    Field,
    FilePath,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    database_timeout_seconds: PositiveFloat = 1
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    client_requests_per_minute: PositiveInt = 30

    # The app waits 10 s for an import and 30 s for a generation; the server must answer first.
    import_timeout_seconds: float = Field(default=9, gt=0, le=9)
    import_max_concurrent_fetches: PositiveInt = 64
    import_parser_process_count: PositiveInt = 2
    import_cache_ttl_seconds: PositiveInt = 24 * 60 * 60

    ai_base_url: AnyHttpUrl | None = None
    ai_model: str = ""
    ai_api_key: SecretStr | None = None
    ai_timeout_seconds: float = Field(default=28, gt=0, le=28)
    ai_max_concurrent_requests: PositiveInt = 64
    ai_purchase_requests_per_minute: PositiveInt = 5
    ai_purchase_requests_per_day: PositiveInt = 40
    ai_daily_request_cap: PositiveInt = 5000

    apple_app_id: PositiveInt | None = None
    apple_root_certificate_file: FilePath | None = None
    google_service_account_file: FilePath | None = None

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_dependent_settings(self) -> "Settings":
        if self.ai_base_url and not self.ai_model:
            raise ValueError("AI_MODEL is required when AI_BASE_URL is set")
        if (self.apple_app_id is None) != (self.apple_root_certificate_file is None):
            raise ValueError("APPLE_APP_ID and APPLE_ROOT_CERTIFICATE_FILE must be set together")
        return self
