import asyncio
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from app.clock import Clock
from app.database.connection import Database
from app.push.listener import ChangeListener
from app.settings import Settings
from app.storage.object_store import ObjectStore


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    object_store: ObjectStore
    clock: Clock
    database: Database
    change_listener: ChangeListener
    garbage_event: asyncio.Event = field(default_factory=asyncio.Event)
    """Set after a commit that queued objects for deletion."""


def create_context(settings: Settings, object_store: ObjectStore, clock: Clock) -> AppContext:
    return AppContext(
        settings=settings,
        object_store=object_store,
        clock=clock,
        database=Database(settings.database_url, settings.database_pool_size),
        change_listener=ChangeListener(settings.database_url),
    )


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
