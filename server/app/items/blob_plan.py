"""Decides which blob each entry of a batch uses, and stores those decisions together."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, union
from sqlmodel import col

from app.accounts.lock import AccountLock
from app.blobs.models import DAMAGED_STATUSES, BlobPartRow, BlobRow, BlobStatus
from app.blobs.references import repoint_items
from app.blobs.removal import remove_blobs, remove_unused_blobs
from app.blobs.schemas import BlobVariant
from app.blobs.staging import Payload, Staging
from app.database.account_index import has_account_id
from app.database.bulk import RowValues, get_table, is_in, upsert_rows
from app.errors import ApiError, ErrorCode
from app.items.schemas import ItemKind, ItemWrite, NewBlob, WriteEntry
from app.limits import RETENTION_PERIOD

EntryPayloads = Mapping[BlobVariant, Payload]


@dataclass
class BlobState:
    """The columns of a `BlobRow`, without the cost of a mapped object."""

    account_id: UUID
    id: UUID
    status: BlobStatus
    kind: ItemKind
    content_hash: str
    wrapped_key: str
    enc_size: int
    thumbnail_size: int = 0
    preview_size: int = 0
    expires_at: datetime | None = None
    superseded_item_id: UUID | None = None

    @property
    def stored_bytes(self) -> int:
        return self.enc_size + self.thumbnail_size + self.preview_size


class BlobPlan:
    def __init__(self, lock: AccountLock, staging: Staging) -> None:
        self._lock = lock
        self._staging = staging
        self._blobs: dict[UUID, BlobState] = {}
        self._ready_blobs_by_hash: dict[str, BlobState] = {}
        self._damaged_ids_by_hash: dict[str, list[UUID]] = defaultdict(list)
        self._uploaded_bytes: dict[UUID, int] = {}
        self._changed_ids: set[UUID] = set()
        self._new_parts: list[RowValues] = []
        self._redundant_upload_ids: set[UUID] = set()
        self._replacement_ids: dict[UUID, UUID] = {}

    async def load(self, entries: list[WriteEntry], current_blob_ids: Collection[UUID]) -> None:
        upload_ids = [entry.upload_id for entry in entries if entry.upload_id]
        new_ids = [entry.blob.id for entry in entries if entry.blob]
        table = get_table(BlobRow)
        account_id = self._lock.account_id
        blob_ids = [*current_blob_ids, *upload_ids, *new_ids]
        hashes = {entry.item.content_hash for entry in entries}
        for row in await self._lock.session.execute(
            union(
                select(table).where(table.c.account_id == account_id, is_in(table.c.id, blob_ids)),
                select(table).where(
                    has_account_id(table, account_id), is_in(table.c.content_hash, hashes)
                ),
            )
        ):
            blob = self._blobs[row.id] = BlobState(**row._mapping)
            if blob.status == BlobStatus.READY:
                self._ready_blobs_by_hash[blob.content_hash] = blob
            elif blob.status in DAMAGED_STATUSES:
                self._damaged_ids_by_hash[blob.content_hash].append(blob.id)
        if upload_ids:
            totals = await self._lock.session.execute(
                select(col(BlobPartRow.blob_id), func.sum(BlobPartRow.size))
                .where(
                    col(BlobPartRow.account_id) == self._lock.account_id,
                    is_in(BlobPartRow.blob_id, upload_ids),
                )
                .group_by(col(BlobPartRow.blob_id))
            )
            self._uploaded_bytes = dict(totals.all())

    def resolve_blob(
        self, entry: WriteEntry, payloads: EntryPayloads, current_blob_id: UUID | None
    ) -> BlobState:
        """Returns the blob for the entry's item. If it raises, the plan is unchanged."""
        content_hash = entry.item.content_hash
        if blob := self._ready_blobs_by_hash.get(content_hash):
            if upload := self._find_upload(entry.upload_id, content_hash):
                self._redundant_upload_ids.add(upload.id)
        elif entry.blob:
            blob = self._create_blob(entry.item, entry.blob, payloads)
        elif entry.upload_id:
            blob = self._complete_upload(entry.upload_id, content_hash, payloads)
        elif current_blob_id and self._blobs[current_blob_id].content_hash == content_hash:
            blob = self._blobs[current_blob_id]
        else:
            raise ApiError(ErrorCode.BLOB_MISSING, "No undamaged blob has this contentHash")

        if current_blob_id and self._blobs[current_blob_id].content_hash != content_hash:
            superseded_blob = self._blobs[current_blob_id]
            superseded_blob.expires_at = self._lock.now + RETENTION_PERIOD
            superseded_blob.superseded_item_id = entry.item.id
            self._changed_ids.add(current_blob_id)
        return blob

    async def store_blobs(self) -> None:
        """Runs before the items are stored, because they reference these rows."""
        blob_rows = [vars(self._blobs[blob_id]) for blob_id in self._changed_ids]
        await upsert_rows(self._lock.session, BlobRow, blob_rows)
        await upsert_rows(self._lock.session, BlobPartRow, self._new_parts)

    async def remove_obsolete_blobs(self) -> None:
        """Runs after the items are stored."""
        await remove_blobs(self._lock, self._redundant_upload_ids)
        await repoint_items(self._lock, self._replacement_ids)
        await remove_unused_blobs(self._lock, self._replacement_ids.keys())

    def _find_upload(self, upload_id: UUID | None, content_hash: str) -> BlobState | None:
        blob = self._blobs.get(upload_id) if upload_id else None
        if blob is None or blob.status != BlobStatus.UPLOADING:
            return None
        if blob.content_hash != content_hash:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The upload has another contentHash")
        return blob

    def _create_blob(
        self, item: ItemWrite, new_blob: NewBlob, payloads: EntryPayloads
    ) -> BlobState:
        if new_blob.id in self._blobs:
            raise ApiError(ErrorCode.ID_CONFLICT, "blob.id belongs to another blob")
        damaged_ids = self._damaged_ids_by_hash[item.content_hash]
        self._lock.reserve_bytes(
            sum(payload.size for payload in payloads.values()),
            replaced_bytes=max((self._blobs[id].stored_bytes for id in damaged_ids), default=0),
        )
        blob = BlobState(
            account_id=self._lock.account_id,
            id=new_blob.id,
            status=BlobStatus.READY,
            kind=item.kind,
            content_hash=item.content_hash,
            wrapped_key=new_blob.wrapped_key,
            enc_size=new_blob.enc_size,
        )
        return self._add_ready_blob(blob, payloads)

    def _complete_upload(
        self, upload_id: UUID, content_hash: str, renditions: EntryPayloads
    ) -> BlobState:
        blob = self._find_upload(upload_id, content_hash)
        if blob is None:
            raise ApiError(ErrorCode.NOT_FOUND, "The upload does not exist")
        uploaded_bytes = self._uploaded_bytes.get(upload_id, 0)
        if uploaded_bytes != blob.enc_size:
            message = f"The parts hold {uploaded_bytes} of {blob.enc_size} bytes"
            raise ApiError(ErrorCode.UPLOAD_INCOMPLETE, message)
        rendition_bytes = sum(payload.size for payload in renditions.values())
        if self._lock.get_missing_bytes(rendition_bytes):
            renditions = {}
        else:
            self._lock.reserve_bytes(rendition_bytes)
        blob.status = BlobStatus.READY
        blob.expires_at = None
        return self._add_ready_blob(blob, renditions)

    def _add_ready_blob(self, blob: BlobState, payloads: EntryPayloads) -> BlobState:
        for variant, payload in payloads.items():
            self._new_parts.append(self._staging.claim_part(payload, blob.id, variant))
        if thumbnail := payloads.get(BlobVariant.THUMBNAIL):
            blob.thumbnail_size = thumbnail.size
        if preview := payloads.get(BlobVariant.PREVIEW):
            blob.preview_size = preview.size
        self._blobs[blob.id] = self._ready_blobs_by_hash[blob.content_hash] = blob
        self._changed_ids.add(blob.id)
        for damaged_id in self._damaged_ids_by_hash.pop(blob.content_hash, []):
            self._replacement_ids[damaged_id] = blob.id
        return blob
