from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.blobs.schemas import BlobVariant
from app.database.account_index import declare_account_index
from app.database.columns import (
    declare_account_id,
    declare_big_integer,
    declare_enum,
    declare_reference,
    declare_timestamp,
)
from app.items.schemas import ItemKind


class BlobStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    INCOMPLETE = "incomplete"
    """The server found an object absent or of the wrong size. It is READY again if that heals."""
    CORRUPT = "corrupt"
    """A client could not decrypt the content."""


DAMAGED_STATUSES = (BlobStatus.INCOMPLETE, BlobStatus.CORRUPT)


class BlobRow(SQLModel, table=True):
    __tablename__ = "blobs"
    __table_args__ = (
        declare_account_index("enc_size"),
        Index(None, "content_hash"),
        Index(
            None,
            "content_hash",
            "account_id",
            unique=True,
            postgresql_where=text("status = 'ready'"),
        ),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    account_id: UUID = declare_account_id(primary_key=True)
    status: BlobStatus = declare_enum()
    kind: ItemKind = declare_enum()
    content_hash: str
    wrapped_key: str
    enc_size: int = declare_big_integer()
    thumbnail_size: int = 0
    preview_size: int = 0
    expires_at: datetime | None = declare_timestamp(default=None)
    """Until then an upload or a superseded blob is kept without a reference."""
    superseded_item_id: UUID | None = None

    def get_size(self, variant: BlobVariant) -> int:
        """Returns 0 for an absent rendition."""
        return {
            BlobVariant.CONTENT: self.enc_size,
            BlobVariant.THUMBNAIL: self.thumbnail_size,
            BlobVariant.PREVIEW: self.preview_size,
        }[variant]


class BlobPartRow(SQLModel, table=True):
    """One part of a blob's content, or one rendition. Its bytes are in an object or in the row."""

    __tablename__ = "blob_parts"
    __table_args__ = (declare_reference("blob_id", "blobs", ondelete="CASCADE"),)

    blob_id: UUID = Field(primary_key=True)
    account_id: UUID = Field(primary_key=True)
    variant: BlobVariant = declare_enum(primary_key=True)
    part_index: int = Field(primary_key=True)
    size: int
    object_key: str | None
    inline_data: bytes | None


class GarbageRow(SQLModel, table=True):
    """An object whose row is gone, or with a trailing slash every object under that prefix."""

    __tablename__ = "garbage"

    object_key: str = Field(primary_key=True)
