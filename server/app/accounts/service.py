from uuid import UUID

from sqlalchemy import delete, func, insert, select
from sqlmodel import col

from app.accounts.keys import load_keys, to_key_params
from app.accounts.lock import lock_account
from app.accounts.models import AccountRow
from app.accounts.schemas import Account, ChangePasswordRequest, UsageByKind
from app.auth.models import RevokedRefreshTokenRow, SessionRow
from app.auth.passwords import confirm_password, hash_password
from app.auth.tokens import Caller
from app.blobs.models import BlobRow
from app.blobs.removal import STORED_BYTES
from app.context import AppContext
from app.database.account_index import is_account_row
from app.database.bulk import get_table
from app.devices.models import DeviceRow
from app.errors import ApiError, ErrorCode
from app.items.models import ItemRow
from app.items.schemas import ItemKind
from app.shares.models import ShareRow
from app.storage.object_keys import get_account_prefix


async def get_account(context: AppContext, account_id: UUID) -> Account:
    async with context.database.connect() as session:
        account = await session.get(AccountRow, account_id)
        if account is None:
            raise ApiError(ErrorCode.DEVICE_REVOKED, "The account was deleted")
        keys = await load_keys(session, account_id)
        usage_rows = await session.execute(
            select(col(BlobRow.kind), func.sum(STORED_BYTES))
            .where(is_account_row(get_table(BlobRow), account_id))
            .group_by(col(BlobRow.kind))
        )
    usage = dict.fromkeys(ItemKind, 0) | {kind: int(total) for kind, total in usage_rows}
    return Account(
        id=account.id,
        email=account.email,
        created_at=account.created_at,
        quota_bytes=account.quota_bytes,
        used_bytes=account.used_bytes,
        used_bytes_by_kind=UsageByKind.model_validate(usage),
        keys=to_key_params(keys),
    )


async def set_quota(context: AppContext, account_id: UUID, quota_bytes: int) -> None:
    async with lock_account(context, account_id) as lock:
        lock.account.quota_bytes = quota_bytes


async def set_password(context: AppContext, account_id: UUID, password: str) -> None:
    password_hash = await hash_password(password)
    async with lock_account(context, account_id) as lock:
        lock.account.password_hash = password_hash
        await lock.session.execute(
            delete(SessionRow).where(col(SessionRow.account_id) == account_id)
        )


async def change_password(
    context: AppContext, caller: Caller, request: ChangePasswordRequest
) -> None:
    await confirm_password(context, caller, request.password)
    await set_password(context, caller.account_id, request.new_password)


async def delete_account(context: AppContext, account_id: UUID) -> None:
    async with lock_account(context, account_id) as lock:
        token_hashes = select(col(DeviceRow.refresh_token_hash)).where(
            col(DeviceRow.account_id) == account_id
        )
        await lock.session.execute(
            insert(RevokedRefreshTokenRow).from_select(["token_hash"], token_hashes)
        )
        # These reference blobs, which go with the account's row.
        await lock.session.execute(delete(ShareRow).where(col(ShareRow.account_id) == account_id))
        await lock.session.execute(delete(ItemRow).where(col(ItemRow.account_id) == account_id))
        await lock.queue_garbage([get_account_prefix(account_id)])
        await lock.notify_devices()
        await lock.session.delete(lock.account)


async def delete_own_account(context: AppContext, caller: Caller, password: str) -> None:
    await confirm_password(context, caller, password)
    await delete_account(context, caller.account_id)
