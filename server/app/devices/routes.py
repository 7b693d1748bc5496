from uuid import UUID

from app.accounts.schemas import PasswordRequest
from app.auth.dependencies import CurrentDevice, SessionAccountId
from app.context import Context
from app.devices import service
from app.devices.schemas import (
    Device,
    DeviceList,
    DeviceRegistration,
    RegisterDeviceRequest,
    RenameDeviceRequest,
)
from app.http.routing import create_router

router = create_router("devices")


@router.post("/devices")
async def register_device(
    context: Context, account_id: SessionAccountId, body: RegisterDeviceRequest
) -> DeviceRegistration:
    """Takes the session token. A known `id` keeps its name and gets a new refresh token.

    Errors: `keys_not_set`, `invalid_device_auth_key`, `device_revoked` (`id` was unlinked).
    """
    return await service.register_device(context, account_id, body)


@router.get("/devices")
async def list_devices(context: Context, caller: CurrentDevice) -> DeviceList:
    """Lists active and unlinked devices, oldest first."""
    return await service.list_devices(context, caller.account_id)


@router.patch("/devices/{id}")
async def rename_device(
    context: Context, caller: CurrentDevice, id: UUID, body: RenameDeviceRequest
) -> Device:
    return await service.rename_device(context, caller.account_id, id, body.name)


@router.post("/devices/{id}/unlink", status_code=204)
async def unlink_device(
    context: Context, caller: CurrentDevice, id: UUID, body: PasswordRequest
) -> None:
    """The device's items remain. Errors: `wrong_password`, `cannot_unlink_self`, `not_found`."""
    await service.unlink_device(context, caller, id, body.password)
