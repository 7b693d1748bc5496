from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.accounts.lock import AccountLock, lock_account
from app.context import AppContext
from app.database.bulk import is_in, upsert_rows
from app.errors import ApiError
from app.faces.models import FaceClusterRow
from app.faces.schemas import FaceClusterResult, FaceClusterResults, FaceClusterWrite
from app.versioning import check_base_version


def is_replay(stored: FaceClusterRow, write: FaceClusterWrite) -> bool:
    return (
        stored.version == write.base_version + 1
        and stored.enc_cluster_cipher == write.enc_cluster_cipher
    )


def apply_write(
    lock: AccountLock, stored: FaceClusterRow | None, write: FaceClusterWrite
) -> FaceClusterRow:
    if stored and is_replay(stored, write):
        return stored
    check_base_version(stored.version if stored else None, write.base_version)
    return FaceClusterRow(
        id=write.id,
        account_id=lock.account_id,
        version=write.base_version + 1,
        revision=lock.allocate_revision(),
        enc_cluster_cipher=write.enc_cluster_cipher,
    )


async def write_face_clusters(
    context: AppContext, account_id: UUID, writes: list[FaceClusterWrite]
) -> FaceClusterResults:
    results = []
    async with lock_account(context, account_id) as lock:
        initial_revision = lock.revision
        rows = await lock.session.scalars(
            select(FaceClusterRow).where(
                col(FaceClusterRow.account_id) == account_id,
                is_in(FaceClusterRow.id, [write.id for write in writes]),
            )
        )
        clusters = {row.id: row for row in rows}
        for write in writes:
            try:
                clusters[write.id] = apply_write(lock, clusters.get(write.id), write)
                results.append(FaceClusterResult(revision=clusters[write.id].revision, error=None))
            except ApiError as error:
                results.append(FaceClusterResult(revision=None, error=error.body))
        changed_rows = [
            row.model_dump() for row in clusters.values() if row.revision > initial_revision
        ]
        await upsert_rows(lock.session, FaceClusterRow, changed_rows)
    return FaceClusterResults(results=results)
