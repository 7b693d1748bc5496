from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.auth.passwords import confirm_password
from app.auth.tokens import Caller
from app.blobs.models import BlobRow
from app.blobs.removal import remove_unused_blobs
from app.context import AppContext
from app.database.bulk import get_table, is_in, upsert_rows
from app.errors import ErrorCode
from app.folders.models import FolderRow, PurgedFolderRow
from app.folders.tree import FolderState
from app.items.models import ItemRow, PurgedItemRow
from app.limits import RETENTION_PERIOD
from app.shares.models import ShareEntryRow
from app.trash.schemas import PurgeRequest, TrashFailure, TrashResult
from app.trash.scope import ItemNode, Node, load_scope


async def release_earlier_versions(lock: AccountLock, item_ids: Collection[UUID]) -> list[UUID]:
    """Returns the superseded and link-pinned blobs of the items, and ends their retention."""
    superseded_ids = await lock.session.scalars(
        update(BlobRow)
        .where(
            col(BlobRow.account_id) == lock.account_id,
            col(BlobRow.expires_at).is_not(None),
            is_in(BlobRow.superseded_item_id, item_ids),
        )
        .values(expires_at=None, superseded_item_id=None)
        .returning(col(BlobRow.id))
        .execution_options(synchronize_session=False)
    )
    pinned_ids = await lock.session.scalars(
        select(col(ShareEntryRow.blob_id)).where(
            col(ShareEntryRow.account_id) == lock.account_id, is_in(ShareEntryRow.item_id, item_ids)
        )
    )
    return [*superseded_ids, *pinned_ids]


async def purge_items(lock: AccountLock, item_ids: Collection[UUID]) -> None:
    if not item_ids:
        return
    earlier_blob_ids = await release_earlier_versions(lock, item_ids)
    items = get_table(ItemRow)
    result = await lock.session.execute(
        delete(items)
        .where(items.c.account_id == lock.account_id, is_in(items.c.id, item_ids))
        .returning(items.c.id, items.c.kind, items.c.content_hash, items.c.blob_id)
    )
    rows = result.all()
    tombstones = [
        {
            "id": row.id,
            "account_id": lock.account_id,
            "kind": row.kind,
            "content_hash": row.content_hash,
            "revision": lock.allocate_revision(),
        }
        for row in rows
    ]
    await upsert_rows(lock.session, PurgedItemRow, tombstones)
    await remove_unused_blobs(lock, {*earlier_blob_ids, *(row.blob_id for row in rows)})


async def purge_nodes(lock: AccountLock, nodes: Sequence[Node]) -> None:
    await purge_items(lock, {node.id for node in nodes if isinstance(node, ItemNode)})
    folder_ids = {node.id for node in nodes if isinstance(node, FolderState)}
    folders = get_table(FolderRow)
    await lock.session.execute(
        delete(folders).where(
            folders.c.account_id == lock.account_id, is_in(folders.c.id, folder_ids)
        )
    )
    tombstones = [
        {"id": folder_id, "account_id": lock.account_id, "revision": lock.allocate_revision()}
        for folder_id in folder_ids
    ]
    await upsert_rows(lock.session, PurgedFolderRow, tombstones)


async def purge_targets(context: AppContext, caller: Caller, request: PurgeRequest) -> TrashResult:
    await confirm_password(context, caller, request.password)
    failures = []
    nodes: list[Node] = []
    async with lock_account(context, caller.account_id) as lock:
        scope = await load_scope(lock, request.item_ids, request.folder_ids)
        for target in scope.targets:
            if target.node and target.node.deleted_at:
                nodes += [node for node in target.members if node.deleted_at]
            elif not target.is_purged:
                code = ErrorCode.VERSION_CONFLICT if target.node else ErrorCode.NOT_FOUND
                failures.append(TrashFailure(id=target.id, code=code))
        await purge_nodes(lock, nodes)
    return TrashResult(failures=failures)


async def purge_expired(lock: AccountLock) -> None:
    async def select_expired_ids(model: type[ItemRow | FolderRow]) -> Sequence[UUID]:
        ids = await lock.session.scalars(
            select(col(model.id)).where(
                col(model.account_id) == lock.account_id,
                col(model.deleted_at) <= lock.now - RETENTION_PERIOD,
            )
        )
        return ids.all()

    await purge_items(lock, await select_expired_ids(ItemRow))
    if folder_ids := await select_expired_ids(FolderRow):
        scope = await load_scope(lock, [], folder_ids)
        await purge_nodes(lock, [node for target in scope.targets for node in target.members])
