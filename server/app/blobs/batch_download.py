from uuid import UUID

from fastapi import Response
from sqlalchemy import select
from sqlmodel import col

from app.blobs.models import BlobPartRow, BlobRow, BlobStatus
from app.blobs.schemas import BlobVariant, DownloadEntry, DownloadManifest, DownloadResult
from app.blobs.staging import Payload
from app.concurrency import map_concurrently
from app.context import AppContext
from app.database.bulk import get_table, is_in
from app.errors import ErrorCode
from app.http.framing import encode_frame
from app.http.routing import BINARY_MEDIA_TYPE
from app.limits import MAX_BATCH_BYTES, PART_BYTES
from app.storage.object_store import ObjectNotFoundError, ObjectStore


async def find_payloads(
    context: AppContext, account_id: UUID, entries: list[DownloadEntry], max_bytes: int
) -> list[Payload | ErrorCode]:
    # Two lookups by key. As a join, stale statistics can give a plan that scans every blob.
    blob_ids = {entry.blob_id for entry in entries}
    parts = get_table(BlobPartRow)
    async with context.database.connect() as session:
        blobs = await session.execute(
            select(col(BlobRow.id), col(BlobRow.enc_size)).where(
                col(BlobRow.account_id) == account_id,
                is_in(BlobRow.id, blob_ids),
                col(BlobRow.status) != BlobStatus.UPLOADING,
            )
        )
        enc_sizes = dict(blobs.all())
        rows = await session.execute(
            select(parts).where(
                parts.c.account_id == account_id,
                is_in(parts.c.blob_id, enc_sizes),
                is_in(parts.c.variant, {entry.variant for entry in entries}),
                parts.c.part_index == 0,
            )
        )
    rows_by_key = {(row.blob_id, row.variant): row for row in rows}

    payloads: list[Payload | ErrorCode] = []
    remaining_bytes = max_bytes
    for entry in entries:
        row = rows_by_key.get((entry.blob_id, entry.variant))
        if row is None:
            payloads.append(ErrorCode.NOT_FOUND)
        elif row.size > remaining_bytes or (
            entry.variant == BlobVariant.CONTENT and enc_sizes[entry.blob_id] > PART_BYTES
        ):
            payloads.append(ErrorCode.PAYLOAD_TOO_LARGE)
        else:
            remaining_bytes -= row.size
            payloads.append(Payload(row.size, row.object_key, row.inline_data))
    return payloads


async def read_payload(
    object_store: ObjectStore, payload: Payload | ErrorCode
) -> bytes | ErrorCode:
    if isinstance(payload, ErrorCode):
        return payload
    if payload.object_key is None:
        return payload.inline_data or ErrorCode.BLOB_DAMAGED
    try:
        chunks = [chunk async for chunk in object_store.read(payload.object_key, 0, payload.size)]
    except ObjectNotFoundError:
        return ErrorCode.BLOB_DAMAGED
    data = b"".join(chunks)
    return data if len(data) == payload.size else ErrorCode.BLOB_DAMAGED


async def download_batch(
    context: AppContext,
    account_id: UUID,
    entries: list[DownloadEntry],
    max_bytes: int = MAX_BATCH_BYTES,
) -> Response:
    outcomes = await map_concurrently(
        lambda payload: read_payload(context.object_store, payload),
        await find_payloads(context, account_id, entries, max_bytes),
    )
    if ErrorCode.BLOB_DAMAGED in outcomes:
        await context.object_store.check_availability()
    results = [
        DownloadResult(size=len(outcome), error=None)
        if isinstance(outcome, bytes)
        else DownloadResult(size=0, error=outcome)
        for outcome in outcomes
    ]
    payloads = [outcome for outcome in outcomes if isinstance(outcome, bytes)]
    return Response(
        encode_frame(DownloadManifest(entries=results), payloads), media_type=BINARY_MEDIA_TYPE
    )
