import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.accounts.schemas import KeyParams
from app.wire import NewPassword, Password, Token, WireModel


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFC", email).strip().lower()


Email = Annotated[
    str,
    Field(pattern=r"^\s*[^\s@\x00-\x1f]+@[^\s@\x00-\x1f]+\s*$", max_length=320),
    AfterValidator(normalize_email),
]


class SignUpRequest(WireModel):
    email: Email
    password: NewPassword


class LogInRequest(WireModel):
    email: Email
    password: Password


class Session(WireModel):
    session_token: str
    """The bearer token of `getKeys`, `setKeys` and `registerDevice`. Valid for one hour."""
    account_id: UUID
    email: str
    keys: KeyParams | None
    """Null until `setKeys`."""


class RefreshTokenRequest(WireModel):
    refresh_token: Token


class AccessToken(WireModel):
    access_token: str
    expires_in_seconds: int
