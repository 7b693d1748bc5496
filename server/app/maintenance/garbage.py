"""Deletes objects after the rows that referenced them."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlmodel import col

from app.accounts.lock import lock_account
from app.accounts.models import AccountRow
from app.blobs.models import BlobPartRow, BlobRow, GarbageRow
from app.context import AppContext
from app.database.account_index import is_account_row
from app.database.bulk import get_table, is_in
from app.storage.object_keys import ORPHAN_AGE, get_account_prefix, is_older_than

GARBAGE_BATCH_SIZE = 1_000


async def collect_garbage(context: AppContext) -> None:
    while True:
        async with context.database.connect() as session:
            query = select(col(GarbageRow.object_key)).limit(GARBAGE_BATCH_SIZE)
            keys = (await session.scalars(query)).all()
        if not keys:
            return
        await context.object_store.check_availability()
        await context.object_store.delete([key for key in keys if not key.endswith("/")])
        for prefix in (key for key in keys if key.endswith("/")):
            await context.object_store.delete_prefix(prefix)
        async with context.database.connect() as session:
            await session.execute(
                delete(GarbageRow)
                .where(is_in(GarbageRow.object_key, keys))
                .execution_options(synchronize_session=False)
            )


async def claim_accounts_to_sweep(context: AppContext) -> list[UUID]:
    """Gives each account to one instance per day, because listing its objects is costly."""
    now = context.clock.get_time()
    due_ids = (
        select(col(AccountRow.id))
        .where(col(AccountRow.orphans_swept_at) <= now - ORPHAN_AGE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with context.database.connect() as session:
        account_ids = await session.scalars(
            update(AccountRow)
            .where(col(AccountRow.id).in_(due_ids))
            .values(orphans_swept_at=now)
            .returning(col(AccountRow.id))
            .execution_options(synchronize_session=False)
        )
        return list(account_ids)


async def sweep_orphans(context: AppContext, account_id: UUID) -> None:
    """Queues the objects of requests that died before their commit.

    Only a known account's prefix is listed, so a server on the wrong database deletes nothing.
    """
    keys = await context.object_store.list_keys(get_account_prefix(account_id))
    async with lock_account(context, account_id) as lock:
        referenced_keys = await lock.session.scalars(
            select(col(BlobPartRow.object_key))
            .join(BlobRow)
            .where(
                is_account_row(get_table(BlobRow), account_id),
                col(BlobPartRow.object_key).is_not(None),
            )
        )
        unreferenced_keys = set(keys).difference(referenced_keys)
        await lock.queue_garbage(
            key for key in unreferenced_keys if is_older_than(key, ORPHAN_AGE, lock.now)
        )
