from typing import Annotated
from uuid import UUID

from fastapi import Path, Response

from app.auth.dependencies import BearerToken, ClientAddress, CurrentDevice
from app.blobs.schemas import BlobVariant, DownloadRequest
from app.context import Context
from app.http.routing import BINARY_RESPONSES, RangeHeader, create_router, describe_json_body
from app.limits import MAX_BATCH_BYTES
from app.shares import links, service
from app.shares.schemas import (
    CreateShareRequest,
    LinkContents,
    LinkInfo,
    LinkView,
    OpenLinkRequest,
    Share,
    ShareList,
)

router = create_router("shares")

LinkToken = Annotated[str, Path()]


@router.post("/shares", openapi_extra=describe_json_body(MAX_BATCH_BYTES))
async def create_share(context: Context, caller: CurrentDevice, body: CreateShareRequest) -> Share:
    """Creates a snapshot link. A replay returns the same token.

    Errors: `not_found` (item), `target_deleted`, `blob_missing` (`blobId` is not the item's
    current blob), `id_conflict`, `invalid_request` (an item is listed twice).
    """
    return await service.create_share(context, caller.account_id, body)


@router.get("/shares")
async def list_shares(context: Context, caller: CurrentDevice) -> ShareList:
    """Lists the links that are not revoked, expired or exhausted, newest first.

    An exhausted link stays listed while one of its grants is valid, so that it can be revoked.
    """
    return await service.list_shares(context, caller.account_id)


@router.delete("/shares/{id}", status_code=204)
async def revoke_share(context: Context, caller: CurrentDevice, id: UUID) -> None:
    """Ends the link and its grants. A replay succeeds. Errors: `not_found`."""
    await service.revoke_share(context, caller.account_id, id)


@router.get("/s/{token}/info")
async def get_link_info(context: Context, token: LinkToken) -> LinkInfo:
    """Public, and counts no view.

    `link_unavailable` if the link is unknown, revoked, expired or exhausted, or if all its items
    are deleted.
    """
    return await links.get_link_info(context, token)


@router.post("/s/{token}/views")
async def open_link(
    context: Context, client_address: ClientAddress, token: LinkToken, body: OpenLinkRequest
) -> LinkView:
    """Public. Counts one view. A replay with the same `viewId` counts none and has the same grant.

    Errors: `link_unavailable`, `invalid_access_key` (wrong key or password), `rate_limited`.
    """
    return await links.open_link(context, client_address, token, body)


@router.get("/s/{token}/contents")
async def get_link_contents(context: Context, grant: BearerToken, token: LinkToken) -> LinkContents:
    """Takes a grant, which ends after 12 hours without use. Works on an exhausted link.

    Errors: `link_unavailable`, `invalid_grant`.
    """
    return await links.get_link_contents(context, token, grant)


@router.get("/s/{token}/blobs/{id}/{variant}", response_class=Response, responses=BINARY_RESPONSES)
async def download_link_blob(
    context: Context,
    grant: BearerToken,
    token: LinkToken,
    id: UUID,
    variant: BlobVariant,
    range_header: RangeHeader = None,
) -> Response:
    """Like `downloadBlob`, with a grant. A blob outside the link is `not_found`."""
    return await links.stream_link_blob(context, token, grant, id, variant, range_header)


@router.post("/s/{token}/blobs/download", response_class=Response, responses=BINARY_RESPONSES)
async def download_link_blobs(
    context: Context, grant: BearerToken, token: LinkToken, body: DownloadRequest
) -> Response:
    """Like `downloadBlobs`, with a grant and at most 2 MiB of payloads.

    One blob outside the link makes the whole request `not_found`.
    """
    return await links.download_link_batch(context, token, grant, body.entries)
