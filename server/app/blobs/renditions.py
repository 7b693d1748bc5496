from collections.abc import AsyncIterator
from uuid import UUID

from app.accounts.lock import lock_account
from app.blobs.models import BlobRow, BlobStatus
from app.blobs.parts import replace_part
from app.blobs.references import revise_items
from app.blobs.schemas import BlobVariant
from app.blobs.staging import open_staging
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.http.body_reader import BodyReader


def set_rendition_size(blob: BlobRow, variant: BlobVariant, size: int) -> None:
    if variant == BlobVariant.THUMBNAIL:
        blob.thumbnail_size = size
    else:
        blob.preview_size = size


async def store_rendition(
    context: AppContext,
    account_id: UUID,
    blob_id: UUID,
    variant: BlobVariant,
    stream: AsyncIterator[bytes],
    checksum: str,
) -> None:
    data = b"".join([chunk async for chunk in BodyReader(stream, checksum).iterate_remainder()])
    if not data:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is empty")
    async with open_staging(context, account_id) as staging:
        payload = staging.start_write(data)
        await staging.wait_for_writes()
        async with lock_account(context, account_id) as lock:
            staging.check_age(lock.now)
            blob = await lock.session.get(BlobRow, (blob_id, account_id))
            if blob is None or blob.status == BlobStatus.UPLOADING:
                raise ApiError(ErrorCode.NOT_FOUND, "The blob does not exist")
            lock.reserve_bytes(payload.size - blob.get_size(variant))
            set_rendition_size(blob, variant, payload.size)
            await replace_part(lock, staging.claim_part(payload, blob_id, variant))
            await revise_items(lock, [blob_id])
