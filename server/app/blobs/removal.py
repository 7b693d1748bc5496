from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.blobs.models import BlobPartRow, BlobRow
from app.blobs.parts import remove_parts
from app.database.bulk import is_in
from app.items.models import ItemRow
from app.shares.models import ShareEntryRow

STORED_BYTES = col(BlobRow.enc_size) + col(BlobRow.thumbnail_size) + col(BlobRow.preview_size)
IS_REFERENCED = or_(
    exists().where(
        col(ItemRow.account_id) == BlobRow.account_id, col(ItemRow.blob_id) == BlobRow.id
    ),
    exists().where(
        col(ShareEntryRow.account_id) == BlobRow.account_id,
        col(ShareEntryRow.blob_id) == BlobRow.id,
    ),
)


async def remove_blobs(lock: AccountLock, blob_ids: Collection[UUID]) -> None:
    """Removes the rows, releases their quota and queues their objects for deletion."""
    if not blob_ids:
        return
    await remove_parts(lock, is_in(BlobPartRow.blob_id, blob_ids))
    byte_counts = await lock.session.scalars(
        delete(BlobRow)
        .where(col(BlobRow.account_id) == lock.account_id, is_in(BlobRow.id, blob_ids))
        .returning(STORED_BYTES)
        .execution_options(synchronize_session=False)
    )
    lock.reserve_bytes(-sum(byte_counts))


async def remove_unused_blobs(lock: AccountLock, candidate_ids: Collection[UUID]) -> None:
    """Removes the candidates that have no reference and whose retention has ended."""
    if not candidate_ids:
        return
    unused_ids = await lock.session.scalars(
        select(col(BlobRow.id)).where(
            col(BlobRow.account_id) == lock.account_id,
            is_in(BlobRow.id, candidate_ids),
            or_(col(BlobRow.expires_at).is_(None), col(BlobRow.expires_at) <= lock.now),
            ~IS_REFERENCED,
        )
    )
    await remove_blobs(lock, unused_ids.all())
