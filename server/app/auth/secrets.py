from base64 import b64decode
from hashlib import sha256
from secrets import token_urlsafe

TOKEN_BYTES = 32


def create_token() -> str:
    return token_urlsafe(TOKEN_BYTES)


def hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()


def hash_key(base64_key: str) -> bytes:
    return sha256(b64decode(base64_key)).digest()
