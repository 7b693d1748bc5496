from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.wire import Base64Key, NewPassword, Password, WireModel, WrappedKey


class KdfParams(WireModel):
    algorithm: Literal["PBKDF2-SHA256"]
    iterations: Annotated[int, Field(ge=310_000, le=10_000_000)]


class StoredKdfParams(WireModel):
    """As stored. A client checks both values before it derives a key."""

    algorithm: str
    iterations: int


class KeyParams(WireModel):
    kdf_salt: str
    kdf_params: StoredKdfParams
    key_check: str
    wrapped_master_key: str | None
    """Null until the first passphrase change."""


class SetKeysRequest(WireModel):
    kdf_salt: Base64Key
    kdf_params: KdfParams
    key_check: Base64Key
    device_auth_key: Base64Key


class UsageByKind(WireModel):
    """Sums to `usedBytes`. A blob counts under the kind that first stored it."""

    contact: int
    photo: int
    video: int
    calendar_event: int
    file: int


class Account(WireModel):
    id: UUID
    email: str
    created_at: datetime
    quota_bytes: int
    used_bytes: int
    """Content and renditions, including deleted items and unfinished uploads."""
    used_bytes_by_kind: UsageByKind
    keys: KeyParams


class PasswordRequest(WireModel):
    password: Password


class ChangePasswordRequest(PasswordRequest):
    new_password: NewPassword


class ChangePassphraseRequest(PasswordRequest):
    device_auth_key: Base64Key
    kdf_salt: Base64Key
    kdf_params: KdfParams
    wrapped_master_key: WrappedKey
