from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.errors import ErrorCode
from app.limits import MAX_ID_COUNT
from app.wire import Password, Revision, WireModel

IdList = Annotated[list[UUID], Field(max_length=MAX_ID_COUNT)]


class TrashTargets(WireModel):
    item_ids: IdList
    folder_ids: IdList


class DeleteRequest(TrashTargets):
    known_revision: Revision | None = None
    """The feed revision on which the user decided. Omit it to delete unconditionally."""


class UndeleteRequest(TrashTargets):
    include_descendants: bool = True


class PurgeRequest(TrashTargets):
    password: Password


class TrashFailure(WireModel):
    id: UUID
    code: ErrorCode


class TrashResult(WireModel):
    failures: list[TrashFailure]
    """Every other target succeeded. The feed carries the changed rows."""
