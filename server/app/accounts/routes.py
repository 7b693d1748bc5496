from app.accounts import keys, service
from app.accounts.schemas import (
    Account,
    ChangePassphraseRequest,
    ChangePasswordRequest,
    KeyParams,
    PasswordRequest,
    SetKeysRequest,
)
from app.auth.dependencies import CurrentDevice, SessionAccountId
from app.context import Context
from app.http.routing import create_router

router = create_router("account")


@router.get("/account")
async def get_account(context: Context, caller: CurrentDevice) -> Account:
    """Returns the account with its storage use and current key parameters."""
    return await service.get_account(context, caller.account_id)


@router.get("/account/keys")
async def get_keys(context: Context, account_id: SessionAccountId) -> KeyParams:
    """Takes the session token. Fails with `keys_not_set` before `setKeys`."""
    return await keys.get_keys(context, account_id)


@router.put("/account/keys", status_code=204)
async def set_keys(context: Context, account_id: SessionAccountId, body: SetKeysRequest) -> None:
    """Takes the session token. Succeeds once, and for a replay; otherwise `keys_already_set`."""
    await keys.set_keys(context, account_id, body)


@router.post("/account/password", status_code=204)
async def change_password(
    context: Context, caller: CurrentDevice, body: ChangePasswordRequest
) -> None:
    """Ends sign-in sessions. Linked devices stay signed in. Errors: `wrong_password`."""
    await service.change_password(context, caller, body)


@router.post("/account/passphrase", status_code=204)
async def change_passphrase(
    context: Context, caller: CurrentDevice, body: ChangePassphraseRequest
) -> None:
    """Replaces `kdfSalt`, `kdfParams` and `wrappedMasterKey`.

    Errors: `wrong_password`, `invalid_device_auth_key`.
    """
    await keys.change_passphrase(context, caller, body)


@router.post("/account/delete", status_code=204)
async def delete_account(context: Context, caller: CurrentDevice, body: PasswordRequest) -> None:
    """Removes the account and its objects. Its refresh tokens then get `device_revoked`."""
    await service.delete_own_account(context, caller, body.password)
