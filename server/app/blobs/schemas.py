from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.errors import ErrorCode
from app.limits import MAX_BATCH_ENTRY_COUNT
from app.wire import WireModel


class BlobVariant(StrEnum):
    CONTENT = "content"
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"


class RenditionVariant(StrEnum):
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"


class DownloadEntry(WireModel):
    blob_id: UUID
    variant: BlobVariant


class DownloadRequest(WireModel):
    entries: Annotated[list[DownloadEntry], Field(max_length=MAX_BATCH_ENTRY_COUNT)]


class DownloadResult(WireModel):
    size: int
    """The payload's length. It is 0 with an error."""
    error: ErrorCode | None


class DownloadManifest(WireModel):
    entries: list[DownloadResult]


class BlobIdsRequest(WireModel):
    blob_ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_ENTRY_COUNT)]


class BlobConfirmation(WireModel):
    damaged_blob_ids: list[UUID]
    unknown_blob_ids: list[UUID]
