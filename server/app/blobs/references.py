from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.database.bulk import is_in, update_rows
from app.items.models import ItemRow


async def repoint_items(lock: AccountLock, new_id_by_blob_id: Mapping[UUID, UUID]) -> None:
    """Moves each blob's items to its replacement, under new revisions."""
    if not new_id_by_blob_id:
        return
    items = await lock.session.execute(
        select(col(ItemRow.id), col(ItemRow.blob_id)).where(
            col(ItemRow.account_id) == lock.account_id, is_in(ItemRow.blob_id, new_id_by_blob_id)
        )
    )
    rows = [
        {
            "id": item_id,
            "account_id": lock.account_id,
            "blob_id": new_id_by_blob_id[blob_id],
            "revision": lock.allocate_revision(),
        }
        for item_id, blob_id in items
    ]
    await update_rows(lock.session, ItemRow, rows)


async def revise_items(lock: AccountLock, blob_ids: Collection[UUID]) -> None:
    """Puts the items of changed blobs into the feed again."""
    await repoint_items(lock, {blob_id: blob_id for blob_id in blob_ids})
