"""Settings, read from environment variables and a .env file in the working directory."""

import re
from typing import Annotated

from pydantic import (
    AnyHttpUrl,
    Field,
    FilePath,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

_HOST_AND_PORT = r"(?:\[[\da-fA-F:.]+\]|[\w.%-]*)(?::\d+)?"
POSTGRESQL_URL = re.compile(
    rf"postgres(?:ql)?://(?:[^@/?#\[\]]*@)?{_HOST_AND_PORT}(?:,{_HOST_AND_PORT})*(?:[/?][^#]*)?"
)


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        # PostgresDsn would reject a URL without a host, which selects the local socket.
        if not POSTGRESQL_URL.fullmatch(database_url):
            raise ValueError(
                "expected postgresql://USER:PASSWORD@HOST:PORT/NAME, with a numeric PORT and "
                "special characters in PASSWORD percent-encoded"
            )
        return database_url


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


def describe_settings_error(error: ValidationError) -> str:
    """Return one line for each invalid setting, with its variable name and without its value."""
    lines = ["Invalid settings:"]
    for detail in error.errors():
        variable_prefix = f"{detail['loc'][0]}: ".upper() if detail["loc"] else ""
        lines.append(f"  {variable_prefix}{detail['msg'].removeprefix('Value error, ')}")
    return "\n".join(lines)
