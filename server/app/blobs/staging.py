"""Writes objects before the transaction that references them, and deletes the unused ones."""

import asyncio
import logging
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.blobs.schemas import BlobVariant
from app.concurrency import MAX_CONCURRENT_OBJECT_COUNT
from app.context import AppContext
from app.database.bulk import RowValues
from app.errors import ApiError, ErrorCode
from app.limits import MAX_INLINE_BYTES
from app.storage.object_keys import ORPHAN_AGE, create_object_key, is_older_than
from app.storage.object_store import ObjectStoreError

logger = logging.getLogger(__name__)

# Half the orphan age leaves room for clock differences between instances.
MAX_STAGING_AGE = ORPHAN_AGE / 2


@dataclass(frozen=True, slots=True)
class Payload:
    size: int
    object_key: str | None = None
    inline_data: bytes | None = None


async def iterate_once(data: bytes) -> AsyncIterator[bytes]:
    yield data


class Staging:
    def __init__(self, context: AppContext, account_id: UUID) -> None:
        self._context = context
        self._account_id = account_id
        self._unclaimed_keys: set[str] = set()
        self._write_tasks: list[asyncio.Task[None]] = []
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_OBJECT_COUNT)

    async def write_stream(self, chunks: AsyncIterable[bytes]) -> Payload:
        key = self._create_key()
        size = 0

        async def count_bytes() -> AsyncIterator[bytes]:
            nonlocal size
            async for chunk in chunks:
                size += len(chunk)
                yield chunk

        await self._context.object_store.put(key, count_bytes())
        return Payload(size, object_key=key)

    def start_write(self, data: bytes, *, allow_inline: bool = True) -> Payload:
        """The payload is durable after `wait_for_writes`."""
        if allow_inline and len(data) <= MAX_INLINE_BYTES:
            return Payload(len(data), inline_data=data)
        key = self._create_key()
        self._write_tasks.append(asyncio.create_task(self._write_bytes(key, data)))
        return Payload(len(data), object_key=key)

    async def wait_for_writes(self) -> None:
        await asyncio.gather(*self._write_tasks)

    def claim_part(
        self, payload: Payload, blob_id: UUID, variant: BlobVariant, part_index: int = 0
    ) -> RowValues:
        """Returns the payload's `BlobPartRow` values. Call it under the account's lock.

        A claimed object is kept even if the commit fails, because its outcome can be unknown.
        """
        if payload.object_key:
            self._unclaimed_keys.remove(payload.object_key)
        return {
            "account_id": self._account_id,
            "blob_id": blob_id,
            "variant": variant,
            "part_index": part_index,
            "size": payload.size,
            "object_key": payload.object_key,
            "inline_data": payload.inline_data,
        }

    def check_age(self, now: datetime) -> None:
        """Refuses objects that the orphan sweep may have taken. Call it under the lock."""
        if any(is_older_than(key, MAX_STAGING_AGE, now) for key in self._unclaimed_keys):
            raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, "The request took too long; retry it")

    async def delete_unclaimed(self) -> None:
        await asyncio.gather(*self._write_tasks, return_exceptions=True)
        if not self._unclaimed_keys:
            return
        try:
            await self._context.object_store.delete(list(self._unclaimed_keys))
        except ObjectStoreError as error:
            logger.warning("Unused objects remain until the orphan sweep: %s", error)

    def _create_key(self) -> str:
        key = create_object_key(self._account_id, self._context.clock.get_time())
        self._unclaimed_keys.add(key)
        return key

    async def _write_bytes(self, key: str, data: bytes) -> None:
        async with self._semaphore:
            await self._context.object_store.put(key, iterate_once(data))


@asynccontextmanager
async def open_staging(context: AppContext, account_id: UUID) -> AsyncIterator[Staging]:
    staging = Staging(context, account_id)
    try:
        yield staging
    finally:
        await staging.delete_unclaimed()
