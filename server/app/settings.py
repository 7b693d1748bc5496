from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.wire import MAX_SAFE_INTEGER

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: Annotated[int, Field(ge=1)] = 10

    storage_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: Annotated[str, Field(pattern=r"^https?://")] | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    host: str = "127.0.0.1"
    port: Annotated[int, Field(ge=1, le=65_535)] = 8000
    worker_count: Annotated[int, Field(ge=1)] = 1
    trusted_proxies: str = ""
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    signup_open: bool = False
    default_quota_bytes: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)] = 100 * 1000**3
    max_attempts_per_address: Annotated[int, Field(ge=1, le=10**9)] = 50
    share_viewer_directory: Path = SERVER_DIRECTORY.parent / "share-viewer" / "dist"

    @field_validator("trusted_proxies")
    @classmethod
    def check_trusted_proxies(cls, value: str) -> str:
        # uvicorn would accept a host name, and then never match it.
        for network in filter(None, value.split(",")):
            ip_network(network.strip())
        return value

    @model_validator(mode="after")
    def check_storage(self) -> Self:
        if bool(self.storage_directory) == bool(self.s3_bucket):
            raise ValueError("set exactly one of STORAGE_DIRECTORY and S3_BUCKET")
        if self.s3_bucket and not (self.s3_access_key_id and self.s3_secret_access_key):
            raise ValueError("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
        return self


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment, or exits with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Invalid setting {''.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            if issue["loc"]
            else f"Invalid settings: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from error
