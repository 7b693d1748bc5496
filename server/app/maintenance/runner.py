import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from app.context import AppContext
from app.maintenance.expiry import (
    delete_expired_tokens,
    expire_account_data,
    find_accounts_with_expired_data,
)
from app.maintenance.garbage import claim_accounts_to_sweep, collect_garbage, sweep_orphans

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 15 * 60


@asynccontextmanager
async def log_failure(step_name: str) -> AsyncIterator[None]:
    """One failed step must not stop the others. The next run repeats it."""
    try:
        yield
    except Exception:
        logger.exception("Maintenance step failed: %s", step_name)


async def run_maintenance(context: AppContext) -> None:
    await delete_expired_tokens(context)
    for account_id in await find_accounts_with_expired_data(context):
        async with log_failure(f"expiry of account {account_id}"):
            await expire_account_data(context, account_id)
    for account_id in await claim_accounts_to_sweep(context):
        async with log_failure(f"orphan sweep of account {account_id}"):
            await sweep_orphans(context, account_id)
    await collect_garbage(context)


async def run_maintenance_loop(context: AppContext) -> None:
    while True:
        async with log_failure("periodic run"):
            await run_maintenance(context)
        await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)


async def run_garbage_loop(context: AppContext) -> None:
    while True:
        await context.garbage_event.wait()
        context.garbage_event.clear()
        async with log_failure("garbage collection"):
            await collect_garbage(context)
