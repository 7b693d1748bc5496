"""Finds and records damaged blobs, so that the next backup replaces them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.blobs.models import DAMAGED_STATUSES, BlobPartRow, BlobRow, BlobStatus
from app.blobs.parts import remove_parts
from app.blobs.references import revise_items
from app.blobs.renditions import set_rendition_size
from app.blobs.schemas import BlobConfirmation, BlobVariant
from app.concurrency import map_concurrently
from app.context import AppContext
from app.database.bulk import is_in
from app.storage.object_store import ObjectStore


async def is_part_intact(object_store: ObjectStore, object_key: str | None, size: int) -> bool:
    return object_key is None or await object_store.get_size(object_key) == size


async def find_faulty_keys(
    context: AppContext, account_id: UUID, blob_ids: Sequence[UUID]
) -> list[str | None]:
    async with context.database.connect() as session:
        result = await session.execute(
            select(col(BlobPartRow.object_key), col(BlobPartRow.size)).where(
                col(BlobPartRow.account_id) == account_id,
                is_in(BlobPartRow.blob_id, blob_ids),
                col(BlobPartRow.object_key).is_not(None),
            )
        )
    parts = result.all()
    intact_flags = await map_concurrently(
        lambda part: is_part_intact(context.object_store, part.object_key, part.size), parts
    )
    return [
        part.object_key
        for part, is_intact in zip(parts, intact_flags, strict=True)
        if not is_intact
    ]


async def load_complete_blobs(lock: AccountLock, blob_ids: Sequence[UUID]) -> dict[UUID, BlobRow]:
    blobs = await lock.session.scalars(
        select(BlobRow).where(
            col(BlobRow.account_id) == lock.account_id,
            is_in(BlobRow.id, blob_ids),
            col(BlobRow.status) != BlobStatus.UPLOADING,
        )
    )
    return {blob.id: blob for blob in blobs}


async def has_replacement(lock: AccountLock, blob: BlobRow) -> bool:
    replacement_id = await lock.session.scalar(
        select(col(BlobRow.id)).where(
            col(BlobRow.account_id) == lock.account_id,
            col(BlobRow.content_hash) == blob.content_hash,
            col(BlobRow.status) == BlobStatus.READY,
        )
    )
    return replacement_id is not None


async def apply_findings(lock: AccountLock, blob: BlobRow, faulty_parts: list[BlobPartRow]) -> bool:
    """Returns whether the blob changed."""
    previous_status = blob.status
    faulty_variants = {part.variant for part in faulty_parts}
    if BlobVariant.CONTENT in faulty_variants:
        if blob.status == BlobStatus.READY:
            blob.status = BlobStatus.INCOMPLETE
    elif blob.status == BlobStatus.INCOMPLETE and not await has_replacement(lock, blob):
        blob.status = BlobStatus.READY

    faulty_renditions = faulty_variants - {BlobVariant.CONTENT}
    for variant in faulty_renditions:
        lock.reserve_bytes(-blob.get_size(variant))
        set_rendition_size(blob, variant, 0)
        await remove_parts(
            lock, col(BlobPartRow.blob_id) == blob.id, col(BlobPartRow.variant) == variant
        )
    return blob.status != previous_status or bool(faulty_renditions)


async def confirm_blobs(
    context: AppContext, account_id: UUID, blob_ids: Sequence[UUID]
) -> BlobConfirmation:
    await context.object_store.check_availability()
    faulty_keys = await find_faulty_keys(context, account_id, blob_ids)
    async with lock_account(context, account_id) as lock:
        blobs = await load_complete_blobs(lock, blob_ids)
        # Read again under the lock, because a part can have been replaced since its check.
        faulty_parts: dict[UUID, list[BlobPartRow]] = {blob_id: [] for blob_id in blobs}
        for part in await lock.session.scalars(
            select(BlobPartRow).where(
                col(BlobPartRow.account_id) == account_id,
                is_in(BlobPartRow.blob_id, blobs),
                is_in(BlobPartRow.object_key, faulty_keys),
            )
        ):
            faulty_parts[part.blob_id].append(part)
        changed_ids = [
            blob.id
            for blob in blobs.values()
            if await apply_findings(lock, blob, faulty_parts[blob.id])
        ]
        await revise_items(lock, changed_ids)
    return BlobConfirmation(
        damaged_blob_ids=[blob.id for blob in blobs.values() if blob.status in DAMAGED_STATUSES],
        unknown_blob_ids=[blob_id for blob_id in blob_ids if blob_id not in blobs],
    )


async def report_damaged_blobs(
    context: AppContext, account_id: UUID, blob_ids: Sequence[UUID]
) -> None:
    async with lock_account(context, account_id) as lock:
        blobs = (await load_complete_blobs(lock, blob_ids)).values()
        await revise_items(lock, [blob.id for blob in blobs if blob.status == BlobStatus.READY])
        for blob in blobs:
            blob.status = BlobStatus.CORRUPT
