from collections.abc import AsyncIterator

from app.accounts.lock import lock_account
from app.auth.tokens import Caller
from app.blobs.schemas import BlobVariant
from app.blobs.staging import Staging, open_staging
from app.context import AppContext
from app.errors import ApiError
from app.http.body_reader import BodyReader
from app.http.framing import read_manifest
from app.items.blob_plan import EntryPayloads
from app.items.item_plan import ItemPlan
from app.items.schemas import MEDIA_KINDS, WriteEntry, WriteManifest, WriteResult, WriteResults


async def stage_payloads(reader: BodyReader, staging: Staging, entry: WriteEntry) -> EntryPayloads:
    payloads = {}
    if entry.blob:
        payloads[BlobVariant.CONTENT] = staging.start_write(
            await reader.read_exactly(entry.blob.enc_size),
            allow_inline=entry.item.kind not in MEDIA_KINDS,
        )
    for variant, size in (
        (BlobVariant.THUMBNAIL, entry.thumbnail_size),
        (BlobVariant.PREVIEW, entry.preview_size),
    ):
        if size:
            payloads[variant] = staging.start_write(await reader.read_exactly(size))
    return payloads


async def commit_entries(
    context: AppContext,
    caller: Caller,
    staging: Staging,
    entries: list[WriteEntry],
    payloads: list[EntryPayloads],
) -> list[WriteResult]:
    results = []
    async with lock_account(context, caller.account_id) as lock:
        staging.check_age(lock.now)
        plan = ItemPlan(lock, staging, caller.device_id)
        await plan.load(entries)
        for entry, entry_payloads in zip(entries, payloads, strict=True):
            try:
                item = plan.apply_entry(entry, entry_payloads)
                results.append(WriteResult(item=item, error=None))
            except ApiError as error:
                results.append(WriteResult(item=None, error=error.body))
        await plan.store()
    return results


async def write_batch(
    context: AppContext, caller: Caller, stream: AsyncIterator[bytes], checksum: str
) -> WriteResults:
    reader = BodyReader(stream, checksum)
    entries = (await read_manifest(reader, WriteManifest)).entries
    async with open_staging(context, caller.account_id) as staging:
        payloads = [await stage_payloads(reader, staging, entry) for entry in entries]
        await reader.finish()
        await staging.wait_for_writes()
        results = await commit_entries(context, caller, staging, entries, payloads)
    return WriteResults(results=results)
