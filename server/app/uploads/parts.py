from collections.abc import AsyncIterator
from uuid import UUID

from app.accounts.lock import lock_account
from app.blobs.models import BlobStatus
from app.blobs.parts import replace_part
from app.blobs.schemas import BlobVariant
from app.blobs.staging import open_staging
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.http.body_reader import BodyReader
from app.limits import PART_BYTES, UPLOAD_IDLE_LIFETIME
from app.uploads.service import load_upload


def check_part_size(enc_size: int, part_index: int, part_size: int) -> None:
    expected_size = min(enc_size - part_index * PART_BYTES, PART_BYTES)
    if expected_size <= 0:
        raise ApiError(ErrorCode.INVALID_REQUEST, "index is past the upload's last part")
    if part_size != expected_size:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"The part must have {expected_size} bytes")


async def store_part(
    context: AppContext,
    account_id: UUID,
    upload_id: UUID,
    part_index: int,
    stream: AsyncIterator[bytes],
    checksum: str,
) -> None:
    async with open_staging(context, account_id) as staging:
        payload = await staging.write_stream(BodyReader(stream, checksum).iterate_remainder())
        async with lock_account(context, account_id) as lock:
            staging.check_age(lock.now)
            blob = await load_upload(lock.session, account_id, upload_id)
            check_part_size(blob.enc_size, part_index, payload.size)
            if blob.status == BlobStatus.UPLOADING:
                blob.expires_at = lock.now + UPLOAD_IDLE_LIFETIME
                part = staging.claim_part(payload, upload_id, BlobVariant.CONTENT, part_index)
                await replace_part(lock, part)
