"""Removes what has expired. Every step is idempotent, so several instances can run it at once."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.auth.models import AccessTokenRow, RateLimitRow, SessionRow
from app.blobs.models import BlobRow
from app.blobs.removal import remove_unused_blobs
from app.context import AppContext
from app.folders.models import FolderRow
from app.items.models import ItemRow
from app.limits import RETENTION_PERIOD
from app.shares.conditions import is_live
from app.shares.models import ShareGrantRow, ShareRow
from app.shares.service import revoke_matching_shares
from app.trash.purging import purge_expired


async def delete_expired_tokens(context: AppContext) -> None:
    now = context.clock.get_time()
    async with context.database.connect() as session:
        for model in (SessionRow, AccessTokenRow, RateLimitRow, ShareGrantRow):
            await session.execute(delete(model).where(col(model.expires_at) <= now))


async def find_accounts_with_expired_data(context: AppContext) -> list[UUID]:
    now = context.clock.get_time()
    cutoff = now - RETENTION_PERIOD
    query = union(
        select(col(ItemRow.account_id)).where(col(ItemRow.deleted_at) <= cutoff),
        select(col(FolderRow.account_id)).where(col(FolderRow.deleted_at) <= cutoff),
        select(col(BlobRow.account_id)).where(col(BlobRow.expires_at) <= now),
        select(col(ShareRow.account_id)).where(~col(ShareRow.revoked), ~is_live(now)),
    )
    async with context.database.connect() as session:
        return list(await session.scalars(query))


async def expire_blobs(lock: AccountLock) -> None:
    """Removes abandoned uploads and superseded blobs. A blob that is in use just stays."""
    result = await lock.session.scalars(
        update(BlobRow)
        .where(col(BlobRow.account_id) == lock.account_id, col(BlobRow.expires_at) <= lock.now)
        .values(expires_at=None, superseded_item_id=None)
        .returning(col(BlobRow.id))
        .execution_options(synchronize_session=False)
    )
    await remove_unused_blobs(lock, result.all())


async def expire_account_data(context: AppContext, account_id: UUID) -> None:
    async with lock_account(context, account_id) as lock:
        await revoke_matching_shares(lock, ~col(ShareRow.revoked), ~is_live(lock.now))
        await purge_expired(lock)
        await expire_blobs(lock)
