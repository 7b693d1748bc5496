"""The owner's side of share links."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.auth.secrets import create_token, hash_key
from app.blobs.removal import remove_unused_blobs
from app.context import AppContext
from app.database.bulk import get_table, is_in, upsert_rows
from app.errors import ApiError, ErrorCode
from app.items.models import ItemRow
from app.shares.conditions import IS_SERVED_ENTRY, is_live
from app.shares.models import ShareEntryRow, ShareRow
from app.shares.schemas import CreateShareRequest, Share, ShareEntryWrite, ShareList


async def read_shares(session: AsyncSession, account_id: UUID, condition: Any) -> list[Share]:
    entry_count = select(func.count()).where(IS_SERVED_ENTRY).correlate(ShareRow).scalar_subquery()
    rows = await session.execute(
        select(ShareRow, entry_count)
        .where(col(ShareRow.account_id) == account_id, condition)
        .order_by(col(ShareRow.created_at).desc(), col(ShareRow.id))
    )
    return [Share(**share.model_dump(), entry_count=count) for share, count in rows]


async def check_entries(lock: AccountLock, entries: list[ShareEntryWrite]) -> None:
    item_ids = {entry.item_id for entry in entries}
    if len(item_ids) != len(entries):
        raise ApiError(ErrorCode.INVALID_REQUEST, "entries lists an item twice")
    rows = await lock.session.execute(
        select(col(ItemRow.id), col(ItemRow.blob_id), col(ItemRow.deleted_at)).where(
            col(ItemRow.account_id) == lock.account_id, is_in(ItemRow.id, item_ids)
        )
    )
    items = {row.id: row for row in rows}
    for index, entry in enumerate(entries):
        item = items.get(entry.item_id)
        if item is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"The item of entry {index} does not exist")
        if item.deleted_at:
            raise ApiError(ErrorCode.TARGET_DELETED, f"The item of entry {index} is deleted")
        if item.blob_id != entry.blob_id:
            raise ApiError(ErrorCode.BLOB_MISSING, f"The item of entry {index} has another blob")


async def insert_share(lock: AccountLock, request: CreateShareRequest) -> None:
    await check_entries(lock, request.entries)
    days = request.expires_in_days
    lock.session.add(
        ShareRow(
            account_id=lock.account_id,
            id=request.id,
            token=create_token(),
            created_at=lock.now,
            expires_at=lock.now + timedelta(days=days) if days else None,
            max_views=request.max_views,
            has_password=request.has_password,
            access_key_hash=hash_key(request.access_key),
            wrapped_link_key=request.wrapped_link_key,
            enc_metadata_cipher=request.enc_metadata_cipher,
        )
    )
    await lock.session.flush()
    entry_rows = [
        {"account_id": lock.account_id, "share_id": request.id, "position": position, **dict(entry)}
        for position, entry in enumerate(request.entries)
    ]
    await upsert_rows(lock.session, ShareEntryRow, entry_rows)


async def create_share(context: AppContext, account_id: UUID, request: CreateShareRequest) -> Share:
    async with lock_account(context, account_id) as lock:
        stored = await lock.session.get(ShareRow, (account_id, request.id))
        if stored is None:
            await insert_share(lock, request)
        elif stored.access_key_hash != hash_key(request.access_key):
            raise ApiError(ErrorCode.ID_CONFLICT, "id belongs to another link")
        [share] = await read_shares(lock.session, account_id, col(ShareRow.id) == request.id)
    return share


async def list_shares(context: AppContext, account_id: UUID) -> ShareList:
    async with context.database.connect() as session:
        shares = await read_shares(session, account_id, is_live(context.clock.get_time()))
    return ShareList(shares=shares)


async def revoke_matching_shares(lock: AccountLock, *conditions: Any) -> Collection[UUID]:
    """Unpins the links' blobs. Their rows stay, so that a replayed creation revives nothing."""
    result = await lock.session.scalars(
        update(ShareRow)
        .where(col(ShareRow.account_id) == lock.account_id, *conditions)
        .values(revoked=True)
        .returning(col(ShareRow.id))
        .execution_options(synchronize_session=False)
    )
    share_ids = result.all()
    entries = get_table(ShareEntryRow)
    blob_ids = await lock.session.scalars(
        delete(entries)
        .where(entries.c.account_id == lock.account_id, is_in(entries.c.share_id, share_ids))
        .returning(entries.c.blob_id)
    )
    await remove_unused_blobs(lock, set(blob_ids))
    return share_ids


async def revoke_share(context: AppContext, account_id: UUID, share_id: UUID) -> None:
    async with lock_account(context, account_id) as lock:
        if not await revoke_matching_shares(lock, col(ShareRow.id) == share_id):
            raise ApiError(ErrorCode.NOT_FOUND, "The link does not exist")
