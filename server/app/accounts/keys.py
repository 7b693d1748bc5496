from hmac import compare_digest
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.lock import lock_account
from app.accounts.models import AccountKeysRow
from app.accounts.schemas import ChangePassphraseRequest, KeyParams, SetKeysRequest, StoredKdfParams
from app.auth.passwords import confirm_password
from app.auth.secrets import hash_key
from app.auth.tokens import Caller
from app.context import AppContext
from app.errors import ApiError, ErrorCode


def to_key_params(keys: AccountKeysRow) -> KeyParams:
    return KeyParams(
        kdf_salt=keys.kdf_salt,
        kdf_params=StoredKdfParams(algorithm=keys.kdf_algorithm, iterations=keys.kdf_iterations),
        key_check=keys.key_check,
        wrapped_master_key=keys.wrapped_master_key,
    )


async def load_keys(session: AsyncSession, account_id: UUID) -> AccountKeysRow:
    keys = await session.get(AccountKeysRow, account_id)
    if keys is None:
        raise ApiError(ErrorCode.KEYS_NOT_SET, "The account has no key parameters")
    return keys


def check_device_auth_key(keys: AccountKeysRow, device_auth_key: str) -> None:
    if not compare_digest(keys.device_auth_key_hash, hash_key(device_auth_key)):
        raise ApiError(ErrorCode.INVALID_DEVICE_AUTH_KEY, "deviceAuthKey does not match")


async def get_keys(context: AppContext, account_id: UUID) -> KeyParams:
    async with context.database.connect() as session:
        return to_key_params(await load_keys(session, account_id))


async def set_keys(context: AppContext, account_id: UUID, request: SetKeysRequest) -> None:
    new_keys = AccountKeysRow(
        account_id=account_id,
        kdf_salt=request.kdf_salt,
        kdf_algorithm=request.kdf_params.algorithm,
        kdf_iterations=request.kdf_params.iterations,
        key_check=request.key_check,
        device_auth_key_hash=hash_key(request.device_auth_key),
    )
    async with lock_account(context, account_id) as lock:
        stored_keys = await lock.session.get(AccountKeysRow, account_id)
        if stored_keys is None:
            lock.session.add(new_keys)
        elif stored_keys.model_dump() != new_keys.model_dump():
            raise ApiError(ErrorCode.KEYS_ALREADY_SET, "The account already has key parameters")


async def change_passphrase(
    context: AppContext, caller: Caller, request: ChangePassphraseRequest
) -> None:
    await confirm_password(context, caller, request.password)
    async with lock_account(context, caller.account_id) as lock:
        keys = await load_keys(lock.session, caller.account_id)
        check_device_auth_key(keys, request.device_auth_key)
        keys.kdf_salt = request.kdf_salt
        keys.kdf_algorithm = request.kdf_params.algorithm
        keys.kdf_iterations = request.kdf_params.iterations
        keys.wrapped_master_key = request.wrapped_master_key
