from typing import Literal

from sqlalchemy import select

from app.context import Context
from app.http.routing import create_router
from app.wire import WireModel

router = create_router("health")


class Health(WireModel):
    service: Literal["copal"]


@router.get("/health")
async def get_health() -> Health:
    """Answers while the process runs."""
    return Health(service="copal")


@router.get("/ready")
async def get_readiness(context: Context) -> Health:
    """Errors: `database_unavailable`, `storage_unavailable`."""
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    await context.object_store.check_availability()
    return Health(service="copal")
