from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.items.schemas import ItemKind, ItemWrite
from app.limits import MAX_CONTENT_BYTES
from app.wire import ContentHash, WireModel, WrappedKey


class CreateUploadRequest(WireModel):
    blob_id: UUID
    kind: ItemKind
    content_hash: ContentHash
    wrapped_key: WrappedKey
    enc_size: Annotated[int, Field(ge=1, le=MAX_CONTENT_BYTES)]


class Upload(WireModel):
    upload_id: UUID
    """Equal to the blob id."""
    content_hash: str
    wrapped_key: str
    enc_size: int
    part_count: int
    stored_part_indexes: list[int]
    expires_at: datetime | None
    """Seven days after the last part. Null once the upload is complete."""


class CompleteUploadRequest(WireModel):
    item: ItemWrite
