from uuid import UUID

from fastapi import Request, Response

from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.http.routing import (
    BINARY_RESPONSES,
    ChecksumHeader,
    RangeHeader,
    create_router,
    describe_binary_body,
    describe_json_body,
)
from app.items import batch, service
from app.items.schemas import CheckRequest, CheckResult, WriteResults
from app.limits import MAX_BATCH_BYTES, MAX_LIST_BODY_BYTES

router = create_router("items")


@router.post("/items/check", openapi_extra=describe_json_body(MAX_LIST_BODY_BYTES))
async def check_items(context: Context, caller: CurrentDevice, body: CheckRequest) -> CheckResult:
    return await service.check_content_hashes(context, caller.account_id, body.content_hashes)


@router.post("/items/batch", openapi_extra=describe_binary_body(MAX_BATCH_BYTES))
async def write_items(
    context: Context, caller: CurrentDevice, request: Request, checksum: ChecksumHeader
) -> WriteResults:
    """Creates or updates items. The body is a framed `WriteManifest` with its payloads.

    Entries apply in order, and each succeeds or fails alone. Use the returned item: if the
    account already has the content, it names the existing blob; if this device already has the
    photo or video, it is that item, undeleted if necessary.

    Entry errors: `version_conflict`, `target_deleted`, `target_purged`, `not_found`,
    `blob_missing`, `upload_incomplete`, `quota_exceeded`, `id_conflict`, `invalid_request`.
    """
    return await batch.write_batch(context, caller, request.stream(), checksum)


@router.get("/items/{id}/content", response_class=Response, responses=BINARY_RESPONSES)
async def download_item_content(
    context: Context, caller: CurrentDevice, id: UUID, range_header: RangeHeader = None
) -> Response:
    """Like `downloadBlob`, for the content of the item's current blob."""
    return await service.stream_item_content(context, caller.account_id, id, range_header)
