import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api import ROUTERS
from app.clock import Clock
from app.context import AppContext, create_context
from app.http.error_handlers import install_error_handlers
from app.http.middleware import RequestMiddleware
from app.maintenance.runner import run_garbage_loop, run_maintenance_loop
from app.settings import Settings
from app.shares import viewer
from app.storage.object_store import ObjectStore


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    tasks = [
        asyncio.create_task(context.change_listener.run()),
        asyncio.create_task(run_maintenance_loop(context)),
        asyncio.create_task(run_garbage_loop(context)),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await context.database.engine.dispose()


def create_app(settings: Settings, object_store: ObjectStore, clock: Clock) -> FastAPI:
    app = FastAPI(lifespan=run_background_tasks, openapi_url=None, redirect_slashes=False)
    app.state.context = create_context(settings, object_store, clock)
    for router in [*ROUTERS, viewer.router]:
        app.include_router(router)
    install_error_handlers(app)
    app.add_middleware(RequestMiddleware)
    return app
