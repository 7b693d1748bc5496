from datetime import timedelta

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.application import create_app
from app.settings import load_settings
from app.storage.factory import create_object_store
from dev.clock import SettableClock
from dev.routes import create_dev_router
from dev.settings import DevSettings

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app() -> FastAPI:
    settings = load_settings(DevSettings)
    clock = SettableClock()
    clock.offset = timedelta(seconds=settings.clock_offset_seconds)
    app = create_app(settings, create_object_store(settings), clock)
    app.include_router(create_dev_router(clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Range", "Content-Length"],
    )
    return app
