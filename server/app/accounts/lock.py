"""The transaction in which every change to an account's data happens."""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.accounts.models import AccountRow
from app.blobs.models import GarbageRow
from app.context import AppContext
from app.database.bulk import upsert_rows
from app.errors import ApiError, ErrorCode
from app.feed.models import RevisionMarkRow
from app.push.listener import CHANGE_CHANNEL


@dataclass
class AccountLock:
    session: AsyncSession
    account: AccountRow
    account_id: UUID
    now: datetime
    revision: int
    used_bytes: int
    has_garbage: bool = False

    def allocate_revision(self) -> int:
        self.revision += 1
        return self.revision

    def get_missing_bytes(self, byte_count: int) -> int:
        return max(0, self.used_bytes + byte_count - self.account.quota_bytes)

    def reserve_bytes(self, byte_count: int, replaced_bytes: int = 0) -> None:
        """Adds `byte_count` to the used bytes. A negative count always succeeds.

        `replaced_bytes`, the size of a damaged blob that is about to go, does not count against
        the quota, so that a full account can be repaired.
        """
        if byte_count > 0 and (
            missing_bytes := self.get_missing_bytes(byte_count - replaced_bytes)
        ):
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, "Storage full", missing_bytes=missing_bytes)
        self.used_bytes += byte_count

    async def queue_garbage(self, object_keys: Iterable[str | None]) -> None:
        """Has the objects deleted after the commit. None stands for bytes that were in a row."""
        rows = [{"object_key": key} for key in object_keys if key is not None]
        await upsert_rows(self.session, GarbageRow, rows)
        self.has_garbage |= bool(rows)

    async def notify_devices(self) -> None:
        """Wakes the account's long polls after the commit."""
        await self.session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(self.account_id))))


@asynccontextmanager
async def lock_account(context: AppContext, account_id: UUID) -> AsyncIterator[AccountLock]:
    """Holds the account's row lock for one transaction. Do no object or network I/O inside."""
    async with context.database.begin() as session:
        account = await session.scalar(
            select(AccountRow)
            .where(col(AccountRow.id) == account_id)
            .with_for_update(key_share=True)
        )
        if account is None:
            raise ApiError(ErrorCode.DEVICE_REVOKED, "The account was deleted")
        now = context.clock.get_time()
        lock = AccountLock(session, account, account_id, now, account.revision, account.used_bytes)

        yield lock

        if lock.revision != account.revision:
            await lock.notify_devices()
            session.add(
                RevisionMarkRow(account_id=account_id, last_revision=lock.revision, mark=uuid4())
            )
        account.revision = lock.revision
        account.used_bytes = lock.used_bytes
    if lock.has_garbage:
        context.garbage_event.set()
