from fastapi import FastAPI

from app.application import create_app
from app.clock import SystemClock
from app.settings import Settings, load_settings
from app.storage.factory import create_object_store


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    return create_app(settings, create_object_store(settings), SystemClock())
