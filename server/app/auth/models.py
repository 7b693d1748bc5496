from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.database.columns import declare_account_id, declare_reference, declare_timestamp


class SessionRow(SQLModel, table=True):
    __tablename__ = "sessions"

    token_hash: bytes = Field(primary_key=True)
    account_id: UUID = declare_account_id()
    expires_at: datetime = declare_timestamp()


class AccessTokenRow(SQLModel, table=True):
    __tablename__ = "access_tokens"
    __table_args__ = (declare_reference("device_id", "devices", ondelete="CASCADE"),)

    token_hash: bytes = Field(primary_key=True)
    account_id: UUID
    device_id: UUID
    expires_at: datetime = declare_timestamp()


class RevokedRefreshTokenRow(SQLModel, table=True):
    """Outlives a deleted account, so that its devices still learn that they must wipe."""

    __tablename__ = "revoked_refresh_tokens"

    token_hash: bytes = Field(primary_key=True)


class RateLimitRow(SQLModel, table=True):
    __tablename__ = "rate_limits"

    key_hash: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = declare_timestamp()
