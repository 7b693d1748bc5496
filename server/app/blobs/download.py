from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlmodel import col

from app.blobs.damage import is_part_intact
from app.blobs.models import BlobPartRow, BlobRow, BlobStatus
from app.blobs.schemas import BlobVariant
from app.concurrency import map_concurrently
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.http.ranges import parse_range_header
from app.http.routing import BINARY_MEDIA_TYPE
from app.limits import PART_BYTES
from app.storage.object_store import ObjectStore


async def iterate_parts(
    object_store: ObjectStore, parts: Sequence[BlobPartRow], offsets: range
) -> AsyncIterator[bytes]:
    for part in parts:
        part_offset = part.part_index * PART_BYTES
        start = max(offsets.start - part_offset, 0)
        end = min(offsets.stop - part_offset, part.size)
        if part.object_key:
            async for chunk in object_store.read(part.object_key, start, end):
                yield chunk
        elif part.inline_data:
            yield part.inline_data[start:end]


async def stream_blob(
    context: AppContext,
    account_id: UUID,
    blob_id: UUID,
    variant: BlobVariant,
    range_header: str | None,
) -> StreamingResponse:
    async with context.database.connect() as session:
        blob = await session.get(BlobRow, (blob_id, account_id))
        if blob is None or blob.status == BlobStatus.UPLOADING or not blob.get_size(variant):
            raise ApiError(ErrorCode.NOT_FOUND, f"The blob or its {variant} does not exist")
        size = blob.get_size(variant)
        requested_offsets = parse_range_header(range_header, size)
        offsets = requested_offsets or range(size)
        part_indexes = range(offsets[0] // PART_BYTES, offsets[-1] // PART_BYTES + 1)
        result = await session.scalars(
            select(BlobPartRow)
            .where(
                col(BlobPartRow.account_id) == account_id,
                col(BlobPartRow.blob_id) == blob_id,
                col(BlobPartRow.variant) == variant,
                col(BlobPartRow.part_index).between(part_indexes[0], part_indexes[-1]),
            )
            .order_by(col(BlobPartRow.part_index))
        )
        parts = result.all()

    # A fault found while streaming would look like a network failure, which clients retry forever.
    intact_flags = await map_concurrently(
        lambda part: is_part_intact(context.object_store, part.object_key, part.size), parts
    )
    if len(parts) != len(part_indexes) or not all(intact_flags):
        await context.object_store.check_availability()
        raise ApiError(ErrorCode.BLOB_DAMAGED, "An object is absent or has the wrong size")

    headers = {"Accept-Ranges": "bytes", "Content-Length": str(len(offsets))}
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{size}"
    return StreamingResponse(
        iterate_parts(context.object_store, parts, offsets),
        status_code=206 if requested_offsets else 200,
        headers=headers,
        media_type=BINARY_MEDIA_TYPE,
    )
