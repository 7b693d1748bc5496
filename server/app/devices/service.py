from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.accounts.keys import check_device_auth_key, load_keys
from app.accounts.lock import AccountLock, lock_account
from app.auth.passwords import confirm_password
from app.auth.secrets import create_token, hash_token
from app.auth.tokens import Caller, check_device_status, issue_access_token
from app.context import AppContext
from app.devices.models import DeviceRow
from app.devices.schemas import (
    Device,
    DeviceList,
    DeviceRegistration,
    DeviceStatus,
    RegisterDeviceRequest,
)
from app.errors import ApiError, ErrorCode


async def load_device(lock: AccountLock, device_id: UUID) -> DeviceRow:
    device = await lock.session.get(DeviceRow, (lock.account_id, device_id))
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The device does not exist")
    return device


async def register_device(
    context: AppContext, account_id: UUID, request: RegisterDeviceRequest
) -> DeviceRegistration:
    refresh_token = create_token()
    async with lock_account(context, account_id) as lock:
        check_device_auth_key(await load_keys(lock.session, account_id), request.device_auth_key)
        device = await lock.session.get(DeviceRow, (account_id, request.id)) or DeviceRow(
            account_id=account_id,
            id=request.id,
            name=request.name,
            platform=request.platform,
            status=DeviceStatus.ACTIVE,
            linked_at=lock.now,
            last_seen_at=lock.now,
            refresh_token_hash=hash_token(refresh_token),
            refresh_expires_at=lock.now,
        )
        check_device_status(device.status)
        device.refresh_token_hash = hash_token(refresh_token)
        lock.session.add(device)
        # The access token's row references the device's row.
        await lock.session.flush()
        access_token = issue_access_token(lock.session, device, lock.now)
    return DeviceRegistration(
        device=Device.model_validate(device),
        refresh_token=refresh_token,
        access_token=access_token.access_token,
        expires_in_seconds=access_token.expires_in_seconds,
    )


async def list_devices(context: AppContext, account_id: UUID) -> DeviceList:
    async with context.database.connect() as session:
        devices = await session.scalars(
            select(DeviceRow)
            .where(col(DeviceRow.account_id) == account_id)
            .order_by(col(DeviceRow.linked_at), col(DeviceRow.id))
        )
        return DeviceList(devices=[Device.model_validate(device) for device in devices])


async def rename_device(
    context: AppContext, account_id: UUID, device_id: UUID, name: str
) -> Device:
    async with lock_account(context, account_id) as lock:
        device = await load_device(lock, device_id)
        device.name = name
    return Device.model_validate(device)


async def unlink_device(
    context: AppContext, caller: Caller, device_id: UUID, password: str
) -> None:
    if device_id == caller.device_id:
        raise ApiError(ErrorCode.CANNOT_UNLINK_SELF, "A device signs out instead")
    await confirm_password(context, caller, password)
    async with lock_account(context, caller.account_id) as lock:
        device = await load_device(lock, device_id)
        device.status = DeviceStatus.UNLINKED
        device.push_token = None
        await lock.notify_devices()
