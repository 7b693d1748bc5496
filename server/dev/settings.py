from pathlib import Path
from typing import Any, Literal

from pydantic import model_validator

from app.settings import SERVER_DIRECTORY, Settings

DEFAULT_STORAGE_DIRECTORY = SERVER_DIRECTORY.parent / ".data" / "objects"


class DevSettings(Settings):
    database_url: str = "postgresql://127.0.0.1:5432/copal_dev"
    log_level: Literal["debug", "info", "warning", "error"] = "warning"
    signup_open: bool = True
    # Every test and preview device signs up from loopback.
    max_attempts_per_address: int = 1_000_000
    # Lets a restarted server continue at the time that `POST /dev/clock` had reached.
    clock_offset_seconds: float = 0

    @model_validator(mode="before")
    @classmethod
    def default_storage_directory(cls, values: dict[str, Any]) -> dict[str, Any]:
        if values.get("s3_bucket"):
            return values
        directory = Path(values.get("storage_directory") or DEFAULT_STORAGE_DIRECTORY)
        return values | {"storage_directory": directory.resolve()}
