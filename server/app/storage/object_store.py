from collections.abc import AsyncIterable, AsyncIterator, Sequence
from typing import Protocol

from app.limits import MIB

CHUNK_BYTES = MIB


class ObjectStoreError(Exception):
    """The store is full, unreachable or refuses access."""


class ObjectNotFoundError(ObjectStoreError):
    pass


class ObjectStore(Protocol):
    """Holds immutable objects of at most one part each. A key is written at most once."""

    async def put(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        """Returns once the object is durable. If `chunks` raises, no object remains."""

    def read(self, key: str, start: int, end: int) -> AsyncIterator[bytes]:
        """Yields the stored bytes from `start` up to `end`, at most CHUNK_BYTES at a time."""

    async def get_size(self, key: str) -> int | None:
        """Returns None for an absent object."""

    async def list_keys(self, prefix: str) -> list[str]:
        """`prefix` ends with a slash."""

    async def delete(self, keys: Sequence[str]) -> None:
        """Ignores absent objects."""

    async def delete_prefix(self, prefix: str) -> None:
        """`prefix` ends with a slash."""

    async def check_availability(self) -> None:
        """Raises ObjectStoreError if the directory or bucket is gone or unreachable.

        Call it before concluding that an object is lost, because all of them then look absent.
        """
