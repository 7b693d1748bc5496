"""Loads the rows that a trash request can affect."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.database.account_index import has_account_id
from app.database.bulk import get_table, is_in, update_rows
from app.folders.models import FolderRow
from app.folders.tree import FolderState, FolderTree, load_folder_tree
from app.items.models import IS_MEDIA_ITEM, ItemRow, PurgedItemRow
from app.items.schemas import MEDIA_KINDS, ItemKind


@dataclass
class ItemNode:
    id: UUID
    parent_id: UUID | None
    kind: ItemKind
    content_hash: str
    revision: int
    deleted_at: datetime | None
    deletion_id: UUID | None


Node = ItemNode | FolderState


@dataclass(frozen=True)
class Target:
    id: UUID
    node: Node | None
    """None if the id is unknown or purged."""
    is_purged: bool
    members: Sequence[Node]
    """The node with a folder's descendants, or with the other items of a photo or video."""


@dataclass(frozen=True)
class TrashScope:
    targets: list[Target]
    tree: FolderTree


async def load_item_nodes(
    lock: AccountLock, item_ids: Sequence[UUID], parent_ids: Iterable[UUID]
) -> dict[UUID, ItemNode]:
    items = get_table(ItemRow)
    query = select(
        items.c.id,
        items.c.parent_folder_id,
        items.c.kind,
        items.c.content_hash,
        items.c.revision,
        items.c.deleted_at,
        items.c.deletion_id,
    ).where(has_account_id(items, lock.account_id))
    rows = await lock.session.execute(
        union(
            query.where(is_in(items.c.id, item_ids)),
            query.where(is_in(items.c.parent_folder_id, parent_ids)),
        )
    )
    nodes = {row.id: ItemNode(*row) for row in rows}
    media_hashes = {node.content_hash for node in nodes.values() if node.kind in MEDIA_KINDS}
    media_rows = await lock.session.execute(
        query.where(IS_MEDIA_ITEM, is_in(items.c.content_hash, media_hashes))
    )
    return nodes | {row.id: ItemNode(*row) for row in media_rows}


async def load_scope(
    lock: AccountLock, item_ids: Sequence[UUID], folder_ids: Sequence[UUID]
) -> TrashScope:
    tree = await load_folder_tree(lock, folder_ids)
    subtrees = tree.get_subtrees(folder_ids)
    parent_ids = {folder.id for subtree in subtrees.values() for folder in subtree}
    items = await load_item_nodes(lock, item_ids, parent_ids)
    purged_item_ids = set(
        await lock.session.scalars(
            select(col(PurgedItemRow.id)).where(
                col(PurgedItemRow.account_id) == lock.account_id, is_in(PurgedItemRow.id, item_ids)
            )
        )
    )

    items_by_parent_id: dict[UUID | None, list[Node]] = defaultdict(list)
    media_by_hash: dict[str, list[Node]] = defaultdict(list)
    for node in items.values():
        items_by_parent_id[node.parent_id].append(node)
        if node.kind in MEDIA_KINDS:
            media_by_hash[node.content_hash].append(node)

    def create_folder_target(id: UUID) -> Target:
        folders = subtrees.get(id, [])
        files = [item for folder in folders for item in items_by_parent_id[folder.id]]
        return Target(id, tree.folders.get(id), id in tree.purged_ids, [*folders, *files])

    def create_item_target(id: UUID) -> Target:
        item = items.get(id)
        if item is None:
            return Target(id, None, id in purged_item_ids, [])
        members = media_by_hash[item.content_hash] if item.kind in MEDIA_KINDS else [item]
        return Target(id, item, False, members)

    targets = [*map(create_folder_target, folder_ids), *map(create_item_target, item_ids)]
    return TrashScope(targets, tree)


async def store_deletion_states(lock: AccountLock, nodes: Sequence[Node]) -> None:
    for model, node_class in ((FolderRow, FolderState), (ItemRow, ItemNode)):
        rows = [
            {
                "id": node.id,
                "account_id": lock.account_id,
                "deleted_at": node.deleted_at,
                "deletion_id": node.deletion_id,
                "revision": lock.allocate_revision(),
            }
            for node in nodes
            if isinstance(node, node_class)
        ]
        await update_rows(lock.session, model, rows)
