from uuid import UUID

from app.accounts.lock import AccountLock, lock_account
from app.context import AppContext
from app.database.bulk import upsert_rows
from app.errors import ApiError, ErrorCode
from app.folders.models import FolderRow
from app.folders.schemas import Folder, FolderResult, FolderResults, FolderWrite
from app.folders.tree import FolderState, FolderTree, load_folder_tree
from app.versioning import check_base_version, check_not_removed


def is_replay(stored: FolderState, write: FolderWrite) -> bool:
    return (
        stored.version == write.base_version + 1 and stored.enc_name_cipher == write.enc_name_cipher
    )


def apply_write(lock: AccountLock, tree: FolderTree, write: FolderWrite) -> FolderState:
    stored = tree.folders.get(write.id)
    if stored and is_replay(stored, write):
        return stored
    check_not_removed(
        "folder",
        is_deleted=stored is not None and stored.deleted,
        is_purged=write.id in tree.purged_ids,
    )
    check_base_version(stored.version if stored else None, write.base_version)
    tree.check_parent(write.parent_id)
    if stored and any(folder.id == write.id for folder in tree.iterate_path(write.parent_id)):
        raise ApiError(ErrorCode.FOLDER_CYCLE, "parentId is the folder or one of its descendants")
    tree.folders[write.id] = FolderState(
        id=write.id,
        account_id=lock.account_id,
        parent_id=write.parent_id,
        version=write.base_version + 1,
        revision=lock.allocate_revision(),
        enc_name_cipher=write.enc_name_cipher,
        modified_at=lock.now,
    )
    return tree.folders[write.id]


async def write_folders(
    context: AppContext, account_id: UUID, writes: list[FolderWrite]
) -> FolderResults:
    named_ids = {id for write in writes for id in (write.id, write.parent_id) if id}
    results = []
    async with lock_account(context, account_id) as lock:
        initial_revision = lock.revision
        tree = await load_folder_tree(lock, named_ids)
        for write in writes:
            try:
                folder = Folder.model_validate(apply_write(lock, tree, write))
                results.append(FolderResult(folder=folder, error=None))
            except ApiError as error:
                results.append(FolderResult(folder=None, error=error.body))
        changed_rows = [
            vars(folder) for folder in tree.folders.values() if folder.revision > initial_revision
        ]
        await upsert_rows(lock.session, FolderRow, changed_rows)
    return FolderResults(results=results)
