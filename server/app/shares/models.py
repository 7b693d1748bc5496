from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.database.columns import declare_account_id, declare_reference, declare_timestamp


class ShareRow(SQLModel, table=True):
    __tablename__ = "shares"

    account_id: UUID = declare_account_id(primary_key=True)
    id: UUID = Field(primary_key=True)
    token: str = Field(unique=True)
    created_at: datetime = declare_timestamp()
    expires_at: datetime | None = declare_timestamp()
    max_views: int | None
    views: int = 0
    revoked: bool = False
    has_password: bool
    access_key_hash: bytes
    wrapped_link_key: str
    enc_metadata_cipher: str


class ShareEntryRow(SQLModel, table=True):
    __tablename__ = "share_entries"
    __table_args__ = (
        declare_reference("share_id", "shares", ondelete="CASCADE"),
        declare_reference("item_id", "items", ondelete="CASCADE"),
        declare_reference("blob_id", "blobs"),
    )

    share_id: UUID = Field(primary_key=True)
    account_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)
    item_id: UUID = Field(index=True)
    blob_id: UUID = Field(index=True)
    enc_entry_cipher: str


class ShareGrantRow(SQLModel, table=True):
    __tablename__ = "share_grants"
    __table_args__ = (declare_reference("share_id", "shares", ondelete="CASCADE"),)

    share_id: UUID = Field(primary_key=True)
    account_id: UUID = Field(primary_key=True)
    token_hash: bytes = Field(primary_key=True)
    expires_at: datetime = declare_timestamp()
