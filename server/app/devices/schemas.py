from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.auth.schemas import AccessToken
from app.wire import Base64Key, WireModel

DeviceName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=100, pattern=r"^[^\x00-\x1f]+$"),
]


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceStatus(StrEnum):
    ACTIVE = "active"
    UNLINKED = "unlinked"


class Device(WireModel):
    id: UUID
    name: str
    platform: DevicePlatform
    status: DeviceStatus
    linked_at: datetime
    last_seen_at: datetime


class DeviceList(WireModel):
    devices: list[Device]


class RegisterDeviceRequest(WireModel):
    id: UUID
    name: DeviceName
    platform: DevicePlatform
    device_auth_key: Base64Key


class DeviceRegistration(AccessToken):
    device: Device
    refresh_token: str


class RenameDeviceRequest(WireModel):
    name: DeviceName
