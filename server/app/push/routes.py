from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.http.routing import create_router
from app.push import service
from app.push.schemas import PollRequest, PollResult, PushRegistration

router = create_router("push")


@router.post("/push/register")
async def register_push(context: Context, caller: CurrentDevice) -> PushRegistration:
    """Returns the calling device's push token, and creates it on first use."""
    return await service.register_push(context, caller)


@router.post("/push/poll")
async def poll_push(context: Context, caller: CurrentDevice, body: PollRequest) -> PollResult:
    """Returns the account's revision once it differs from `knownRevision`, or at the timeout.

    Errors: `invalid_push_token`, and `device_revoked` as soon as the device is unlinked.
    """
    return await service.poll_revision(context, caller, body)
