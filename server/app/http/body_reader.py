from collections.abc import AsyncIterator
from hashlib import sha256

from app.errors import ApiError, ErrorCode
from app.storage.object_store import CHUNK_BYTES


class BodyReader:
    """Reads a binary request body in pieces, and verifies its checksum at the end."""

    def __init__(self, stream: AsyncIterator[bytes], checksum: str) -> None:
        self._stream = stream
        self._checksum = checksum
        self._hasher = sha256()
        self._unread = memoryview(b"")

    async def read_exactly(self, byte_count: int) -> bytes:
        data = await self._read_up_to(byte_count)
        if len(data) < byte_count:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is shorter than its frame states")
        return data

    async def iterate_remainder(self) -> AsyncIterator[bytes]:
        while chunk := await self._read_up_to(CHUNK_BYTES):
            yield chunk
        await self.finish()

    async def finish(self) -> None:
        if await self._read_up_to(1):
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is longer than its frame states")
        if self._hasher.hexdigest() != self._checksum:
            raise ApiError(ErrorCode.CHECKSUM_MISMATCH, "X-Checksum does not match the body")

    async def _read_up_to(self, byte_count: int) -> bytes:
        pieces = []
        while byte_count > 0:
            if not self._unread:
                chunk = await anext(self._stream, None)
                if chunk is None:
                    break
                self._hasher.update(chunk)
                self._unread = memoryview(chunk)
            piece, self._unread = self._unread[:byte_count], self._unread[byte_count:]
            pieces.append(piece)
            byte_count -= len(piece)
        return b"".join(pieces)
