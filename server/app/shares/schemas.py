from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.limits import MAX_SHARE_ENTRY_COUNT
from app.wire import Base64Key, SmallCiphertext, WireModel, WrappedKey


class ShareEntryWrite(WireModel):
    item_id: UUID
    blob_id: UUID
    enc_entry_cipher: SmallCiphertext


class CreateShareRequest(WireModel):
    id: UUID
    expires_in_days: Literal[1, 7, 30] | None
    max_views: Annotated[int, Field(ge=1, le=1_000_000)] | None
    has_password: bool
    access_key: Base64Key
    """Derived from the link key and the password. The server stores its SHA-256."""
    wrapped_link_key: WrappedKey
    enc_metadata_cipher: SmallCiphertext
    entries: Annotated[list[ShareEntryWrite], Field(min_length=1, max_length=MAX_SHARE_ENTRY_COUNT)]


class Share(WireModel):
    id: UUID
    token: str
    created_at: datetime
    expires_at: datetime | None
    max_views: int | None
    views: int
    entry_count: int
    """The number of entries whose item is not deleted."""
    has_password: bool
    wrapped_link_key: str
    enc_metadata_cipher: str


class ShareList(WireModel):
    shares: list[Share]


class LinkInfo(WireModel):
    share_id: UUID
    has_view_limit: bool
    has_password: bool


class OpenLinkRequest(WireModel):
    view_id: UUID
    access_key: Base64Key


class LinkEntry(WireModel):
    item_id: UUID
    blob_id: UUID
    enc_size: int
    has_thumbnail: bool
    has_preview: bool
    enc_entry_cipher: str


class LinkContents(WireModel):
    share_id: UUID
    expires_at: datetime | None
    enc_metadata_cipher: str
    entries: list[LinkEntry]


class LinkView(LinkContents):
    grant: str
    """The bearer token of `getLinkContents`, `downloadLinkBlob` and `downloadLinkBlobs`."""
