"""Wakes this process's long polls when any instance changes an account."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from app.database.connection import CONNECT_TIMEOUT_SECONDS, CONNECTION_ERRORS, open_connection

logger = logging.getLogger(__name__)

CHANGE_CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_account_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    async def run(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("The LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _wake_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        disconnected = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(
                CHANGE_CHANNEL,
                lambda _connection, _pid, _channel, payload: self._wake_subscribers(str(payload)),
            )
            # Notifications sent while nobody listened are lost.
            for account_id in self._events_by_account_id:
                self._wake_subscribers(account_id)
            while not disconnected.is_set():
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), PING_INTERVAL_SECONDS)
        finally:
            connection.terminate()
