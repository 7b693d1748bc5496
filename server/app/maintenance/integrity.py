"""Checks references, objects and `usedBytes`. It changes nothing."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.accounts.models import AccountRow
from app.blobs.damage import find_faulty_keys
from app.blobs.models import BlobPartRow, BlobRow, BlobStatus
from app.blobs.removal import IS_REFERENCED, STORED_BYTES
from app.context import AppContext
from app.database.account_index import is_account_row
from app.database.bulk import get_table, is_in
from app.folders.models import FolderRow
from app.folders.tree import load_folder_tree
from app.items.models import ItemRow
from app.limits import MAX_BATCH_ENTRY_COUNT


async def list_account_ids(context: AppContext) -> list[UUID]:
    async with context.database.connect() as session:
        return list(await session.scalars(select(col(AccountRow.id))))


async def list_blob_id_batches(context: AppContext, account_id: UUID) -> Iterator[Sequence[UUID]]:
    async with context.database.connect() as session:
        query = select(col(BlobRow.id)).where(is_account_row(get_table(BlobRow), account_id))
        blob_ids = (await session.scalars(query)).all()
    starts = range(0, len(blob_ids), MAX_BATCH_ENTRY_COUNT)
    return (blob_ids[start : start + MAX_BATCH_ENTRY_COUNT] for start in starts)


async def find_row_problems(lock: AccountLock) -> list[str]:
    blob_ids = select(col(BlobRow.id)).where(is_account_row(get_table(BlobRow), lock.account_id))
    item_ids = select(col(ItemRow.id)).where(is_account_row(get_table(ItemRow), lock.account_id))
    part_bytes = (
        select(func.coalesce(func.sum(BlobPartRow.size), 0))
        .where(
            col(BlobPartRow.account_id) == BlobRow.account_id,
            col(BlobPartRow.blob_id) == BlobRow.id,
        )
        .scalar_subquery()
    )
    is_uploading = col(BlobRow.status) == BlobStatus.UPLOADING
    has_deleted_parent = exists().where(
        col(FolderRow.account_id) == ItemRow.account_id,
        col(FolderRow.id) == ItemRow.parent_folder_id,
        col(FolderRow.deleted_at).is_not(None),
    )
    queries = {
        "blob {} has parts that do not add up to its size": blob_ids.where(
            ~is_uploading, part_bytes != STORED_BYTES
        ),
        "blob {} has no reference and no expiry": blob_ids.where(
            ~IS_REFERENCED, col(BlobRow.expires_at).is_(None)
        ),
        "blob {} was reported corrupt": blob_ids.where(
            col(BlobRow.status) == BlobStatus.CORRUPT, IS_REFERENCED
        ),
        "item {} references an unfinished blob or other content": item_ids.join(BlobRow).where(
            or_(is_uploading, col(BlobRow.content_hash) != ItemRow.content_hash)
        ),
        "item {} is live in a deleted folder": item_ids.where(
            col(ItemRow.deleted_at).is_(None), has_deleted_parent
        ),
        "item {} has a revision above the account's": item_ids.where(
            col(ItemRow.revision) > lock.revision
        ),
    }
    problems = [
        template.format(row_id)
        for template, query in queries.items()
        for row_id in await lock.session.scalars(query)
    ]

    folders = (await load_folder_tree(lock, [])).folders
    problems += [
        f"folder {folder.id} is live in a deleted folder"
        for folder in folders.values()
        if folder.parent_id and folders[folder.parent_id].deleted and not folder.deleted
    ]
    stored_bytes = await lock.session.scalar(
        blob_ids.with_only_columns(func.coalesce(func.sum(STORED_BYTES), 0))
    )
    if stored_bytes != lock.used_bytes:
        problems.append(f"usedBytes is {lock.used_bytes}, but its blobs hold {stored_bytes}")
    return problems


async def find_object_problems(context: AppContext, account_id: UUID) -> list[str]:
    faulty_keys = []
    for blob_ids in await list_blob_id_batches(context, account_id):
        faulty_keys += await find_faulty_keys(context, account_id, blob_ids)
    # An object that was removed together with its row during the check is no problem.
    async with context.database.connect() as session:
        parts = await session.execute(
            select(col(BlobPartRow.blob_id), col(BlobPartRow.object_key)).where(
                col(BlobPartRow.account_id) == account_id,
                is_in(BlobPartRow.object_key, faulty_keys),
            )
        )
    return [
        f"blob {blob_id}: object {key} is absent or has the wrong size" for blob_id, key in parts
    ]


async def check_integrity(context: AppContext) -> list[str]:
    """Returns one line per problem."""
    await context.object_store.check_availability()
    lines = []
    for account_id in await list_account_ids(context):
        async with lock_account(context, account_id) as lock:
            problems = await find_row_problems(lock)
        problems += await find_object_problems(context, account_id)
        lines += [f"account {account_id}: {problem}" for problem in problems]
    return lines
