from uuid import UUID

from fastapi import Request, Response

from app.auth.dependencies import CurrentDevice
from app.blobs import batch_download, damage, download, renditions
from app.blobs.schemas import (
    BlobConfirmation,
    BlobIdsRequest,
    BlobVariant,
    DownloadRequest,
    RenditionVariant,
)
from app.context import Context
from app.http.routing import (
    BINARY_RESPONSES,
    ChecksumHeader,
    RangeHeader,
    create_router,
    describe_binary_body,
)
from app.limits import MAX_RENDITION_BYTES

router = create_router("blobs")


@router.get("/blobs/{id}/{variant}", response_class=Response, responses=BINARY_RESPONSES)
async def download_blob(
    context: Context,
    caller: CurrentDevice,
    id: UUID,
    variant: BlobVariant,
    range_header: RangeHeader = None,
) -> Response:
    """Streams ciphertext. One `Range` gives status 206.

    Errors: `not_found`, `blob_damaged` (an object is absent or has the wrong size),
    `range_not_satisfiable`.
    """
    return await download.stream_blob(context, caller.account_id, id, variant, range_header)


@router.post("/blobs/download", response_class=Response, responses=BINARY_RESPONSES)
async def download_blobs(
    context: Context, caller: CurrentDevice, body: DownloadRequest
) -> Response:
    """Returns a framed `DownloadManifest` with one entry and payload per requested entry.

    Entry errors: `not_found`, `blob_damaged`, and `payload_too_large` for content of several
    parts or an entry that would take the payloads past 16 MiB.
    """
    return await batch_download.download_batch(context, caller.account_id, body.entries)


@router.put(
    "/blobs/{id}/{variant}",
    status_code=204,
    openapi_extra=describe_binary_body(MAX_RENDITION_BYTES),
)
async def upload_rendition(
    context: Context,
    caller: CurrentDevice,
    request: Request,
    id: UUID,
    variant: RenditionVariant,
    checksum: ChecksumHeader,
) -> None:
    """Adds or replaces a rendition of a complete blob. Its items get new revisions.

    Errors: `not_found`, `checksum_mismatch`, `quota_exceeded`.
    """
    await renditions.store_rendition(
        context, caller.account_id, id, BlobVariant(variant), request.stream(), checksum
    )


@router.post("/blobs/confirm")
async def confirm_blobs(
    context: Context, caller: CurrentDevice, body: BlobIdsRequest
) -> BlobConfirmation:
    """Checks that every object exists with its size.

    A blob with faulty content is marked damaged, and a faulty rendition is dropped. The result
    includes blobs that were reported earlier.
    """
    return await damage.confirm_blobs(context, caller.account_id, body.blob_ids)


@router.post("/blobs/damaged", status_code=204)
async def report_damaged_blobs(
    context: Context, caller: CurrentDevice, body: BlobIdsRequest
) -> None:
    """Marks blobs whose content failed decryption. Unknown ids are ignored.

    A damaged blob is still served, but `checkItems` omits it. The next blob with its
    `contentHash` replaces it in every item.
    """
    await damage.report_damaged_blobs(context, caller.account_id, body.blob_ids)
