from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database.account_index import declare_account_index
from app.database.columns import (
    declare_account_id,
    declare_big_integer,
    declare_reference,
    declare_timestamp,
)


class FolderRow(SQLModel, table=True):
    __tablename__ = "folders"
    __table_args__ = (
        declare_reference("parent_id", "folders"),
        declare_account_index("revision", unique=True),
        Index(None, "parent_id"),
    )

    id: UUID = Field(primary_key=True)
    account_id: UUID = declare_account_id(primary_key=True)
    parent_id: UUID | None
    version: int
    revision: int = declare_big_integer()
    enc_name_cipher: str
    modified_at: datetime = declare_timestamp()
    deleted_at: datetime | None = declare_timestamp(default=None)
    deletion_id: UUID | None = None


class PurgedFolderRow(SQLModel, table=True):
    __tablename__ = "purged_folders"
    __table_args__ = (declare_account_index("revision", unique=True),)

    id: UUID = Field(primary_key=True)
    account_id: UUID = declare_account_id(primary_key=True)
    revision: int = declare_big_integer()
