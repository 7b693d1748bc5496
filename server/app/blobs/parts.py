from typing import Any

from sqlalchemy import delete
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.blobs.models import BlobPartRow
from app.database.bulk import RowValues, upsert_rows


async def remove_parts(lock: AccountLock, *conditions: Any) -> None:
    object_keys = await lock.session.scalars(
        delete(BlobPartRow)
        .where(col(BlobPartRow.account_id) == lock.account_id, *conditions)
        .returning(col(BlobPartRow.object_key))
        .execution_options(synchronize_session=False)
    )
    await lock.queue_garbage(object_keys)


async def replace_part(lock: AccountLock, part: RowValues) -> None:
    await remove_parts(
        lock,
        col(BlobPartRow.blob_id) == part["blob_id"],
        col(BlobPartRow.variant) == part["variant"],
        col(BlobPartRow.part_index) == part["part_index"],
    )
    await upsert_rows(lock.session, BlobPartRow, [part])
