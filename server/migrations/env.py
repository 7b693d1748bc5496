import asyncio
import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection, func, select
from sqlmodel import AutoString, SQLModel

import app.api  # noqa: F401  (imports every model)
from app.database.connection import create_engine

MIGRATION_ADVISORY_LOCK_ID = 2


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    return "sa.String()" if item_type == "type" and isinstance(item, AutoString) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        # Several instances can start at once.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_ADVISORY_LOCK_ID)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(
        context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    )
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
