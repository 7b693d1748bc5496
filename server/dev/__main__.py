"""The development entry: `python -m dev`."""

import asyncio

from app.serving import serve
from app.settings import load_settings
from dev.database import create_database_if_absent
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    asyncio.run(create_database_if_absent(settings.database_url))
    if settings.storage_directory:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
    serve("dev.application:create_dev_app", settings, shutdown_timeout_seconds=1)
