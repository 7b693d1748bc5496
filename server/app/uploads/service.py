"""An upload is a blob with status UPLOADING."""

import math
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.auth.tokens import Caller
from app.blobs.models import DAMAGED_STATUSES, BlobPartRow, BlobRow, BlobStatus
from app.blobs.removal import STORED_BYTES, remove_blobs
from app.blobs.schemas import BlobVariant
from app.blobs.staging import Staging
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.items.batch import commit_entries
from app.items.schemas import Item, ItemWrite, WriteEntry
from app.limits import PART_BYTES, UPLOAD_IDLE_LIFETIME
from app.uploads.schemas import CreateUploadRequest, Upload


async def load_upload(session: AsyncSession, account_id: UUID, upload_id: UUID) -> BlobRow:
    blob = await session.get(BlobRow, (upload_id, account_id))
    if blob is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The upload does not exist")
    return blob


async def describe_upload(session: AsyncSession, blob: BlobRow) -> Upload:
    part_indexes = await session.scalars(
        select(col(BlobPartRow.part_index))
        .where(
            col(BlobPartRow.account_id) == blob.account_id,
            col(BlobPartRow.blob_id) == blob.id,
            col(BlobPartRow.variant) == BlobVariant.CONTENT,
        )
        .order_by(col(BlobPartRow.part_index))
    )
    return Upload(
        upload_id=blob.id,
        content_hash=blob.content_hash,
        wrapped_key=blob.wrapped_key,
        enc_size=blob.enc_size,
        part_count=math.ceil(blob.enc_size / PART_BYTES),
        stored_part_indexes=list(part_indexes),
        expires_at=blob.expires_at if blob.status == BlobStatus.UPLOADING else None,
    )


def is_replay(blob: BlobRow, request: CreateUploadRequest) -> bool:
    return (
        blob.status in (BlobStatus.UPLOADING, BlobStatus.READY)
        and blob.content_hash == request.content_hash
        and blob.wrapped_key == request.wrapped_key
        and blob.enc_size == request.enc_size
    )


async def get_damaged_bytes(lock: AccountLock, content_hash: str) -> int:
    byte_count = await lock.session.scalar(
        select(func.max(STORED_BYTES)).where(
            col(BlobRow.account_id) == lock.account_id,
            col(BlobRow.content_hash) == content_hash,
            col(BlobRow.status).in_(DAMAGED_STATUSES),
        )
    )
    return byte_count or 0


async def create_upload(
    context: AppContext, account_id: UUID, request: CreateUploadRequest
) -> Upload:
    async with lock_account(context, account_id) as lock:
        blob = await lock.session.get(BlobRow, (request.blob_id, account_id))
        if blob is None:
            damaged_bytes = await get_damaged_bytes(lock, request.content_hash)
            lock.reserve_bytes(request.enc_size, replaced_bytes=damaged_bytes)
            blob = BlobRow(
                account_id=account_id,
                id=request.blob_id,
                status=BlobStatus.UPLOADING,
                kind=request.kind,
                content_hash=request.content_hash,
                wrapped_key=request.wrapped_key,
                enc_size=request.enc_size,
                expires_at=lock.now + UPLOAD_IDLE_LIFETIME,
            )
            lock.session.add(blob)
        elif not is_replay(blob, request):
            raise ApiError(ErrorCode.ID_CONFLICT, "blobId belongs to another blob")
        return await describe_upload(lock.session, blob)


async def get_upload(context: AppContext, account_id: UUID, upload_id: UUID) -> Upload:
    async with context.database.connect() as session:
        return await describe_upload(session, await load_upload(session, account_id, upload_id))


async def complete_upload(
    context: AppContext, caller: Caller, upload_id: UUID, item: ItemWrite
) -> Item:
    entry = WriteEntry(item=item, upload_id=upload_id)
    staging = Staging(context, caller.account_id)
    [result] = await commit_entries(context, caller, staging, [entry], [{}])
    if result.error:
        raise ApiError(result.error.code, result.error.message)
    assert result.item
    return result.item


async def cancel_upload(context: AppContext, account_id: UUID, upload_id: UUID) -> None:
    async with lock_account(context, account_id) as lock:
        blob = await lock.session.get(BlobRow, (upload_id, account_id))
        if blob and blob.status == BlobStatus.UPLOADING:
            await remove_blobs(lock, [upload_id])
