from typing import Annotated

from pydantic import Field

from app.limits import MAX_POLL_SECONDS
from app.wire import Revision, Token, WireModel


class PushRegistration(WireModel):
    push_token: str


class PollRequest(WireModel):
    push_token: Token
    known_revision: Revision | None
    """The previous poll's result. With null the poll returns at once."""
    timeout_seconds: Annotated[int, Field(ge=0, le=MAX_POLL_SECONDS)] = MAX_POLL_SECONDS


class PollResult(WireModel):
    revision: int
