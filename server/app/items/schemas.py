from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.errors import ErrorBody
from app.limits import MAX_BATCH_ENTRY_COUNT, MAX_CHECK_HASH_COUNT, MAX_RENDITION_BYTES, PART_BYTES
from app.wire import BaseVersion, ContentHash, SmallCiphertext, WireModel, WrappedKey


class ItemKind(StrEnum):
    CONTACT = "contact"
    PHOTO = "photo"
    VIDEO = "video"
    CALENDAR_EVENT = "calendarEvent"
    FILE = "file"


MEDIA_KINDS = (ItemKind.PHOTO, ItemKind.VIDEO)

RenditionSize = Annotated[int, Field(ge=1, le=MAX_RENDITION_BYTES)]


class Item(WireModel):
    id: UUID
    kind: ItemKind
    device_id: UUID
    """The device that wrote this version."""
    version: int
    revision: int
    parent_folder_id: UUID | None
    content_hash: str
    enc_name_cipher: str
    enc_metadata_cipher: str
    updated_at: datetime
    """The server's time of this version."""
    deleted: bool
    deleted_at: datetime | None
    deletion_id: UUID | None
    blob_id: UUID
    enc_size: int
    wrapped_key: str
    has_thumbnail: bool
    has_preview: bool
    damaged: bool
    """The blob needs a new upload of the same content."""


class ItemWrite(WireModel):
    """The stored item gets version `baseVersion + 1` and the calling device's id."""

    id: UUID
    kind: ItemKind
    base_version: BaseVersion
    """The version that the client read, or 0 to create the item."""
    parent_folder_id: UUID | None
    """Null for the root folder, and for every kind but `file`."""
    content_hash: ContentHash
    enc_name_cipher: SmallCiphertext
    enc_metadata_cipher: SmallCiphertext

    @model_validator(mode="after")
    def check_parent(self) -> Self:
        if self.parent_folder_id and self.kind != ItemKind.FILE:
            raise ValueError("parentFolderId must be null unless kind is file")
        return self


class NewBlob(WireModel):
    id: UUID
    wrapped_key: WrappedKey
    enc_size: Annotated[int, Field(ge=1, le=PART_BYTES)]


class WriteEntry(WireModel):
    """With neither `blob` nor `uploadId`, the item references the stored `contentHash`.

    Payloads, in order: the content (with `blob`), the thumbnail, the preview.
    """

    item: ItemWrite
    blob: NewBlob | None = None
    upload_id: UUID | None = None
    """Completes this upload."""
    thumbnail_size: RenditionSize | None = None
    preview_size: RenditionSize | None = None

    @model_validator(mode="after")
    def check_content_source(self) -> Self:
        if self.blob and self.upload_id:
            raise ValueError("blob and uploadId are mutually exclusive")
        if (self.thumbnail_size or self.preview_size) and not (self.blob or self.upload_id):
            raise ValueError("thumbnailSize and previewSize require blob or uploadId")
        return self


class WriteManifest(WireModel):
    entries: Annotated[list[WriteEntry], Field(min_length=1, max_length=MAX_BATCH_ENTRY_COUNT)]


class WriteResult(WireModel):
    """Exactly one of the two fields is null."""

    item: Item | None
    error: ErrorBody | None


class WriteResults(WireModel):
    results: list[WriteResult]


class CheckRequest(WireModel):
    content_hashes: Annotated[list[ContentHash], Field(max_length=MAX_CHECK_HASH_COUNT)]


class CheckResult(WireModel):
    known: list[str]
    """Hashes with an undamaged blob, which an item can reference without an upload."""
    deleted: list[str]
    """Hashes whose photo and video items are all deleted or purged. They can be `known` too."""
