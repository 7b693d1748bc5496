"""Runs an app factory under uvicorn, after the checks that make a start fail early."""

import asyncio
from typing import Any

import uvicorn

from app.database.connection import CONNECTION_ERRORS, open_connection
from app.database.migrations import migrate_database
from app.limits import MAX_POLL_SECONDS
from app.settings import Settings
from app.storage.factory import create_object_store
from app.storage.object_store import ObjectStoreError

# Longer than a client's or a proxy's idle timeout, so that the server never closes first.
KEEP_ALIVE_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = MAX_POLL_SECONDS + 5


def create_log_config(settings: Settings) -> dict[str, Any]:
    json_formatter = {
        "()": "pythonjsonlogger.json.JsonFormatter",
        "fmt": "%(levelname)s %(name)s %(message)s",
        "rename_fields": {"levelname": "level", "name": "logger"},
        "timestamp": True,
    }
    level = settings.log_level.upper()
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": json_formatter},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        # Libraries stay at WARNING, because their debug output includes credentials.
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {"app": {"level": level}, "uvicorn.error": {"level": level}},
    }


async def check_services(settings: Settings) -> None:
    try:
        await (await open_connection(settings.database_url)).close()
    except (*CONNECTION_ERRORS, ValueError) as error:
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {error}") from error
    try:
        await create_object_store(settings).check_availability()
    except ObjectStoreError as error:
        raise SystemExit(f"Cannot use the object store: {error}") from error


def prepare_services(settings: Settings) -> None:
    """Migrates the database, or exits with the reason why a service cannot be used."""
    asyncio.run(check_services(settings))
    migrate_database(settings.database_url)


def serve(
    factory_path: str, settings: Settings, shutdown_timeout_seconds: int = SHUTDOWN_TIMEOUT_SECONDS
) -> None:
    prepare_services(settings)
    uvicorn.run(
        factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=create_log_config(settings),
        # uvicorn's access log prints paths, and a link's path contains its token.
        access_log=False,
        server_header=False,
        ws="none",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=shutdown_timeout_seconds,
    )
