"""The step after restoring a server backup."""

from dataclasses import dataclass

from sqlalchemy import delete, update
from sqlmodel import col

from app.accounts.lock import lock_account
from app.auth.models import AccessTokenRow, SessionRow
from app.blobs.damage import confirm_blobs
from app.context import AppContext
from app.devices.models import DeviceRow
from app.maintenance.integrity import list_account_ids, list_blob_id_batches
from app.shares.models import ShareRow
from app.shares.service import revoke_matching_shares


@dataclass
class RecoveryReport:
    revoked_link_count: int = 0
    damaged_blob_count: int = 0


async def end_all_sessions(context: AppContext) -> None:
    async with context.database.begin() as session:
        # The hashes stay, so that a device unlinked later still gets `device_revoked`.
        await session.execute(update(DeviceRow).values(refresh_expires_at=DeviceRow.linked_at))
        await session.execute(delete(AccessTokenRow))
        await session.execute(delete(SessionRow))


async def recover_from_backup(context: AppContext) -> RecoveryReport:
    """A backup revives the devices and links that were revoked after it, so all access ends."""
    await end_all_sessions(context)
    report = RecoveryReport()
    account_ids = await list_account_ids(context)
    for account_id in account_ids:
        async with lock_account(context, account_id) as lock:
            share_ids = await revoke_matching_shares(lock, ~col(ShareRow.revoked))
        report.revoked_link_count += len(share_ids)
    for account_id in account_ids:
        for blob_ids in await list_blob_id_batches(context, account_id):
            confirmation = await confirm_blobs(context, account_id, blob_ids)
            report.damaged_blob_count += len(confirmation.damaged_blob_ids)
    return report
