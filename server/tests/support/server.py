from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from app.accounts.service import set_quota
from app.context import AppContext
from app.maintenance.garbage import collect_garbage
from app.maintenance.runner import run_maintenance
from tests.support.bodies import Json
from tests.support.device import Device


class FakeClock:
    def __init__(self) -> None:
        self.time = datetime(2027, 1, 1, tzinfo=UTC)

    def get_time(self) -> datetime:
        return self.time


@dataclass
class Server:
    """The app, running in this process on a database that was built from the migrations."""

    client: TestClient
    context: AppContext
    clock: FakeClock
    storage_directory: Path

    def run(self, function: Callable[..., Awaitable[Any]], *arguments: Any) -> Any:
        """Calls `function(context, *arguments)` on the app's event loop."""
        return self.client.portal.call(function, self.context, *arguments)

    def execute(self, statement: str, **parameters: Any) -> list[Any]:
        async def execute_statement(context: AppContext) -> list[Any]:
            async with context.database.connect() as session:
                result = await session.execute(text(statement), parameters)
                return list(result) if result.returns_rows else []

        return self.run(execute_statement)

    def advance_clock(self, *devices: Device, **duration: float) -> None:
        """Moves the clock, runs maintenance, and renews the access tokens of `devices`."""
        self.clock.time += timedelta(**duration)
        self.run(run_maintenance)
        for device in devices:
            device.refresh()

    def set_quota(self, device: Device, quota_bytes: int) -> None:
        self.run(set_quota, UUID(device.account_id), quota_bytes)

    def list_objects(self) -> list[Path]:
        """Lists what remains once the queued deletions have run."""
        self.run(collect_garbage)
        return [path for path in self.storage_directory.rglob("*") if path.is_file()]

    def get_object_path(self, item: Json, variant: str = "content") -> Path:
        rows = self.execute(
            "SELECT object_key FROM blob_parts WHERE blob_id = :id AND variant = :variant"
            " ORDER BY part_index DESC",
            id=UUID(item["blobId"]),
            variant=variant,
        )
        return self.storage_directory / rows[0].object_key

    def dump_database(self) -> str:
        tables = SQLModel.metadata.tables
        return str([self.execute(f"SELECT * FROM {name} ORDER BY {name}") for name in tables])

    def clear_database(self) -> None:
        tables = reversed(SQLModel.metadata.sorted_tables)
        statements = "".join(f"DELETE FROM {table.name};" for table in tables)
        self.execute(f"DO $$ BEGIN {statements} END $$")
