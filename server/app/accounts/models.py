from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.database.columns import declare_big_integer, declare_timestamp


class AccountRow(SQLModel, table=True):
    __tablename__ = "accounts"

    id: UUID = Field(primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = declare_timestamp()
    quota_bytes: int = declare_big_integer()
    used_bytes: int = declare_big_integer(default=0)
    revision: int = declare_big_integer(default=0)
    orphans_swept_at: datetime = declare_timestamp()


class AccountKeysRow(SQLModel, table=True):
    __tablename__ = "account_keys"

    account_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    kdf_salt: str
    kdf_algorithm: str
    kdf_iterations: int
    key_check: str
    wrapped_master_key: str | None = None
    device_auth_key_hash: bytes
