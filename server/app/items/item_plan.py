"""Applies a batch of item writes in memory, by the rules in docs/api.md, and stores the result."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.blobs.models import DAMAGED_STATUSES
from app.blobs.staging import Staging
from app.database.account_index import has_account_id
from app.database.bulk import get_table, is_in, upsert_rows
from app.errors import ApiError, ErrorCode
from app.folders.tree import FolderTree, load_named_folders
from app.items.blob_plan import BlobPlan, BlobState, EntryPayloads
from app.items.models import IS_MEDIA_ITEM, ItemRow, PurgedItemRow
from app.items.schemas import MEDIA_KINDS, Item, ItemKind, ItemWrite, WriteEntry
from app.versioning import check_base_version, check_not_removed


@dataclass
class ItemState:
    """The columns of an `ItemRow`, without the cost of a mapped object."""

    id: UUID
    account_id: UUID
    kind: ItemKind
    device_id: UUID
    version: int
    revision: int
    parent_folder_id: UUID | None
    content_hash: str
    blob_id: UUID
    enc_name_cipher: str
    enc_metadata_cipher: str
    updated_at: datetime
    deleted_at: datetime | None = None
    deletion_id: UUID | None = None


def to_item(item: ItemState, blob: BlobState) -> Item:
    return Item(
        **vars(item),
        deleted=item.deleted_at is not None,
        enc_size=blob.enc_size,
        wrapped_key=blob.wrapped_key,
        has_thumbnail=blob.thumbnail_size > 0,
        has_preview=blob.preview_size > 0,
        damaged=blob.status in DAMAGED_STATUSES,
    )


def is_replay(stored: ItemState, write: ItemWrite) -> bool:
    return (
        stored.version == write.base_version + 1
        and stored.content_hash == write.content_hash
        and stored.enc_name_cipher == write.enc_name_cipher
        and stored.enc_metadata_cipher == write.enc_metadata_cipher
    )


def check_update(stored: ItemState, write: ItemWrite, device_id: UUID) -> None:
    if write.kind != stored.kind:
        raise ApiError(ErrorCode.INVALID_REQUEST, "kind cannot change")
    if stored.kind in MEDIA_KINDS and write.content_hash != stored.content_hash:
        raise ApiError(ErrorCode.INVALID_REQUEST, "An edited photo or video is a new item")
    if stored.kind != ItemKind.FILE and stored.device_id != device_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Only a file can be updated by another device")


class ItemPlan:
    def __init__(self, lock: AccountLock, staging: Staging, device_id: UUID) -> None:
        self._lock = lock
        self._device_id = device_id
        self._initial_revision = lock.revision
        self._blob_plan = BlobPlan(lock, staging)
        self._items: dict[UUID, ItemState] = {}
        self._own_media_by_hash: dict[str, ItemState] = {}
        self._purged_ids: set[UUID] = set()
        self._parents = FolderTree({}, set())

    async def load(self, entries: list[WriteEntry]) -> None:
        writes = [entry.item for entry in entries]
        item_ids = [write.id for write in writes]
        media_hashes = [write.content_hash for write in writes if write.kind in MEDIA_KINDS]
        table = get_table(ItemRow)
        query = select(table).where(table.c.account_id == self._lock.account_id)
        own_media_query = select(table).where(
            has_account_id(table, self._lock.account_id),
            IS_MEDIA_ITEM,
            table.c.device_id == self._device_id,
        )
        for row in await self._lock.session.execute(
            union(
                query.where(is_in(table.c.id, item_ids)),
                own_media_query.where(is_in(table.c.content_hash, media_hashes)),
            )
        ):
            self._put_item(ItemState(**row._mapping))
        self._purged_ids.update(
            await self._lock.session.scalars(
                select(col(PurgedItemRow.id)).where(
                    col(PurgedItemRow.account_id) == self._lock.account_id,
                    is_in(PurgedItemRow.id, item_ids),
                )
            )
        )
        parent_ids = {write.parent_folder_id for write in writes if write.parent_folder_id}
        self._parents = await load_named_folders(self._lock, parent_ids)
        await self._blob_plan.load(entries, [item.blob_id for item in self._items.values()])

    def apply_entry(self, entry: WriteEntry, payloads: EntryPayloads) -> Item:
        """If it raises, the plan is unchanged."""
        write = entry.item
        stored = self._items.get(write.id)
        if stored and is_replay(stored, write):
            return self._keep_item(stored, entry, payloads, should_undelete=False)

        check_not_removed(
            "item",
            is_deleted=stored is not None and stored.deleted_at is not None,
            is_purged=write.id in self._purged_ids,
        )
        check_base_version(stored.version if stored else None, write.base_version)
        if stored:
            check_update(stored, write, self._device_id)
        elif write.kind in MEDIA_KINDS and write.content_hash in self._own_media_by_hash:
            duplicate = self._own_media_by_hash[write.content_hash]
            return self._keep_item(duplicate, entry, payloads, should_undelete=True)
        self._parents.check_parent(write.parent_folder_id)

        blob = self._blob_plan.resolve_blob(entry, payloads, stored.blob_id if stored else None)
        item = ItemState(
            id=write.id,
            account_id=self._lock.account_id,
            kind=write.kind,
            device_id=self._device_id,
            version=write.base_version + 1,
            revision=self._lock.allocate_revision(),
            parent_folder_id=write.parent_folder_id,
            content_hash=write.content_hash,
            blob_id=blob.id,
            enc_name_cipher=write.enc_name_cipher,
            enc_metadata_cipher=write.enc_metadata_cipher,
            updated_at=self._lock.now,
        )
        self._put_item(item)
        return to_item(item, blob)

    async def store(self) -> None:
        changed_rows = [
            vars(item) for item in self._items.values() if item.revision > self._initial_revision
        ]
        await self._blob_plan.store_blobs()
        await upsert_rows(self._lock.session, ItemRow, changed_rows)
        await self._blob_plan.remove_obsolete_blobs()

    def _put_item(self, item: ItemState) -> None:
        self._items[item.id] = item
        if item.kind in MEDIA_KINDS and item.device_id == self._device_id:
            self._own_media_by_hash[item.content_hash] = item

    def _keep_item(
        self, stored: ItemState, entry: WriteEntry, payloads: EntryPayloads, should_undelete: bool
    ) -> Item:
        """Keeps the item's ciphertext. The entry's content can still replace a damaged blob."""
        blob = self._blob_plan.resolve_blob(entry, payloads, stored.blob_id)
        item = replace(stored, blob_id=blob.id)
        if should_undelete:
            item.deleted_at = item.deletion_id = None
        if item != stored:
            item.revision = self._lock.allocate_revision()
            self._put_item(item)
        return to_item(item, blob)
