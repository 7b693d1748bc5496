from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.database.account_index import is_account_row
from app.database.bulk import get_table, is_in
from app.errors import ApiError, ErrorCode
from app.folders.models import FolderRow, PurgedFolderRow
from app.versioning import check_not_removed


@dataclass
class FolderState:
    """The columns of a `FolderRow`, without the cost of a mapped object."""

    id: UUID
    account_id: UUID
    parent_id: UUID | None
    version: int
    revision: int
    enc_name_cipher: str
    modified_at: datetime
    deleted_at: datetime | None = None
    deletion_id: UUID | None = None

    @property
    def deleted(self) -> bool:
        return self.deleted_at is not None


@dataclass
class FolderTree:
    folders: dict[UUID, FolderState]
    purged_ids: set[UUID]

    def check_parent(self, parent_id: UUID | None) -> None:
        if parent_id is None:
            return
        parent = self.folders.get(parent_id)
        check_not_removed(
            "parent folder",
            is_deleted=parent is not None and parent.deleted,
            is_purged=parent_id in self.purged_ids,
        )
        if parent is None:
            raise ApiError(ErrorCode.NOT_FOUND, "The parent folder does not exist")

    def iterate_path(self, folder_id: UUID | None) -> Iterator[FolderState]:
        """Yields the folder and its ancestors."""
        while folder_id is not None:
            folder = self.folders[folder_id]
            yield folder
            folder_id = folder.parent_id

    def get_subtrees(self, root_ids: Collection[UUID]) -> dict[UUID, list[FolderState]]:
        """Maps each existing root to itself and its descendants."""
        children: dict[UUID | None, list[FolderState]] = defaultdict(list)
        for folder in self.folders.values():
            children[folder.parent_id].append(folder)
        subtrees = {id: [self.folders[id]] for id in root_ids if id in self.folders}
        for subtree in subtrees.values():
            # The list is the queue of a breadth-first traversal.
            for folder in subtree:
                subtree.extend(children[folder.id])
        return subtrees


async def load_matching_folders(
    lock: AccountLock, named_ids: Collection[UUID], condition: ColumnElement[bool]
) -> FolderTree:
    rows = await lock.session.execute(select(get_table(FolderRow)).where(condition))
    purged_ids = await lock.session.scalars(
        select(col(PurgedFolderRow.id)).where(
            col(PurgedFolderRow.account_id) == lock.account_id,
            is_in(PurgedFolderRow.id, named_ids),
        )
    )
    return FolderTree({row.id: FolderState(**row._mapping) for row in rows}, set(purged_ids))


async def load_folder_tree(lock: AccountLock, named_ids: Collection[UUID]) -> FolderTree:
    """Loads every folder, and the purged ones among the ids that a request names."""
    condition = is_account_row(get_table(FolderRow), lock.account_id)
    return await load_matching_folders(lock, named_ids, condition)


async def load_named_folders(lock: AccountLock, named_ids: Collection[UUID]) -> FolderTree:
    """Loads folders without their ancestors, which is enough for `check_parent`."""
    if not named_ids:
        return FolderTree({}, set())
    condition = and_(col(FolderRow.account_id) == lock.account_id, is_in(FolderRow.id, named_ids))
    return await load_matching_folders(lock, named_ids, condition)
