from typing import Annotated
from uuid import UUID

from fastapi import Path, Request

from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.http.routing import ChecksumHeader, create_router, describe_binary_body
from app.items.schemas import Item
from app.limits import MAX_PART_COUNT, PART_BYTES
from app.uploads import parts, service
from app.uploads.schemas import CompleteUploadRequest, CreateUploadRequest, Upload

router = create_router("uploads")


@router.post("/uploads")
async def create_upload(
    context: Context, caller: CurrentDevice, body: CreateUploadRequest
) -> Upload:
    """Reserves quota. A replay returns the stored parts.

    Errors: `quota_exceeded`, `id_conflict`.
    """
    return await service.create_upload(context, caller.account_id, body)


@router.get("/uploads/{id}")
async def get_upload(context: Context, caller: CurrentDevice, id: UUID) -> Upload:
    """`not_found` once the upload was cancelled, expired or lost a deduplication race."""
    return await service.get_upload(context, caller.account_id, id)


@router.put(
    "/uploads/{id}/parts/{index}", status_code=204, openapi_extra=describe_binary_body(PART_BYTES)
)
async def upload_part(
    context: Context,
    caller: CurrentDevice,
    request: Request,
    id: UUID,
    index: Annotated[int, Path(ge=0, lt=MAX_PART_COUNT)],
    checksum: ChecksumHeader,
) -> None:
    """Stores or replaces a part. `index` starts at 0. Every part but the last has 8,388,840 bytes.

    After completion the part is ignored. Errors: `checksum_mismatch`, `not_found`,
    `invalid_request` (wrong size or index).
    """
    await parts.store_part(context, caller.account_id, id, index, request.stream(), checksum)


@router.post("/uploads/{id}/complete")
async def complete_upload(
    context: Context, caller: CurrentDevice, id: UUID, body: CompleteUploadRequest
) -> Item:
    """Equals one `writeItems` entry with `uploadId`. After an error the upload remains."""
    return await service.complete_upload(context, caller, id, body.item)


@router.delete("/uploads/{id}", status_code=204)
async def cancel_upload(context: Context, caller: CurrentDevice, id: UUID) -> None:
    """Releases the reserved quota. Does nothing for an unknown or complete upload."""
    await service.cancel_upload(context, caller.account_id, id)
