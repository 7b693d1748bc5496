from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.database.columns import declare_account_id, declare_enum, declare_timestamp
from app.devices.schemas import DevicePlatform, DeviceStatus


class DeviceRow(SQLModel, table=True):
    __tablename__ = "devices"

    account_id: UUID = declare_account_id(primary_key=True)
    id: UUID = Field(primary_key=True)
    name: str
    platform: DevicePlatform = declare_enum()
    status: DeviceStatus = declare_enum()
    linked_at: datetime = declare_timestamp()
    last_seen_at: datetime = declare_timestamp()
    refresh_token_hash: bytes = Field(unique=True)
    refresh_expires_at: datetime = declare_timestamp()
    push_token: str | None = None
