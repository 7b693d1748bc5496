from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.database.account_index import declare_account_index
from app.database.columns import (
    declare_account_id,
    declare_big_integer,
    declare_enum,
    declare_reference,
    declare_timestamp,
)
from app.items.schemas import ItemKind

# Literal SQL, because the planner cannot match a bound parameter to a partial index.
IS_MEDIA_ITEM = text("kind IN ('photo', 'video')")


class ItemRow(SQLModel, table=True):
    __tablename__ = "items"
    __table_args__ = (
        declare_reference("blob_id", "blobs"),
        declare_reference("parent_folder_id", "folders"),
        declare_account_index("revision", unique=True),
        Index(None, "blob_id"),
        Index(None, "parent_folder_id", postgresql_where=text("parent_folder_id IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(
            None,
            "content_hash",
            "account_id",
            "device_id",
            unique=True,
            postgresql_where=IS_MEDIA_ITEM,
        ),
    )

    id: UUID = Field(primary_key=True)
    account_id: UUID = Field(primary_key=True)
    kind: ItemKind = declare_enum()
    device_id: UUID
    version: int
    revision: int = declare_big_integer()
    parent_folder_id: UUID | None
    content_hash: str
    blob_id: UUID
    enc_name_cipher: str
    enc_metadata_cipher: str
    updated_at: datetime = declare_timestamp()
    deleted_at: datetime | None = declare_timestamp()
    deletion_id: UUID | None


class PurgedItemRow(SQLModel, table=True):
    __tablename__ = "purged_items"
    __table_args__ = (
        declare_account_index("revision", unique=True),
        Index(None, "content_hash"),
    )

    id: UUID = Field(primary_key=True)
    account_id: UUID = declare_account_id(primary_key=True)
    kind: ItemKind = declare_enum()
    content_hash: str
    revision: int = declare_big_integer()
