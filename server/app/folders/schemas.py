from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.errors import ErrorBody
from app.limits import MAX_BATCH_ENTRY_COUNT
from app.wire import BaseVersion, SmallCiphertext, WireModel


class Folder(WireModel):
    id: UUID
    parent_id: UUID | None
    version: int
    revision: int
    enc_name_cipher: str
    modified_at: datetime
    """The server's time of this version."""
    deleted: bool
    deleted_at: datetime | None
    deletion_id: UUID | None


class FolderWrite(WireModel):
    id: UUID
    base_version: BaseVersion
    """The version that the client read, or 0 to create the folder."""
    parent_id: UUID | None
    enc_name_cipher: SmallCiphertext


class WriteFoldersRequest(WireModel):
    entries: Annotated[list[FolderWrite], Field(max_length=MAX_BATCH_ENTRY_COUNT)]


class FolderResult(WireModel):
    """Exactly one of the two fields is null."""

    folder: Folder | None
    error: ErrorBody | None


class FolderResults(WireModel):
    results: list[FolderResult]
