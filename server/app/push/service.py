import asyncio
from contextlib import suppress
from hmac import compare_digest

from sqlalchemy import select
from sqlmodel import col

from app.accounts.lock import lock_account
from app.accounts.models import AccountRow
from app.auth.secrets import create_token
from app.auth.tokens import Caller, check_device_status
from app.context import AppContext
from app.devices.models import DeviceRow
from app.devices.service import load_device
from app.errors import ApiError, ErrorCode
from app.push.schemas import PollRequest, PollResult, PushRegistration


async def register_push(context: AppContext, caller: Caller) -> PushRegistration:
    async with lock_account(context, caller.account_id) as lock:
        device = await load_device(lock, caller.device_id)
        device.push_token = device.push_token or create_token()
        return PushRegistration(push_token=device.push_token)


async def read_revision(context: AppContext, caller: Caller, push_token: str) -> int:
    async with context.database.connect() as session:
        result = await session.execute(
            select(col(AccountRow.revision), col(DeviceRow.status), col(DeviceRow.push_token))
            .join_from(AccountRow, DeviceRow)
            .where(col(AccountRow.id) == caller.account_id, col(DeviceRow.id) == caller.device_id)
        )
    revision, status, stored_token = result.first() or (0, None, None)
    check_device_status(status)
    if not compare_digest(stored_token or "", push_token):
        raise ApiError(ErrorCode.INVALID_PUSH_TOKEN, "pushToken does not match")
    return revision


async def poll_revision(context: AppContext, caller: Caller, request: PollRequest) -> PollResult:
    loop = asyncio.get_running_loop()
    deadline = loop.time() + request.timeout_seconds
    # Subscribing before the first read leaves no gap in which a change could be missed.
    with context.change_listener.subscribe(caller.account_id) as change_event:
        while True:
            change_event.clear()
            revision = await read_revision(context, caller, request.push_token)
            if revision != request.known_revision or loop.time() >= deadline:
                return PollResult(revision=revision)
            with suppress(TimeoutError):
                async with asyncio.timeout_at(deadline):
                    await change_event.wait()
