"""The recipient's side of share links."""

import hmac
import re
from base64 import b64decode
from uuid import UUID

from fastapi import Response
from sqlalchemy import ARRAY, Select, Uuid, bindparam, func, literal_column, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.auth.rate_limits import RateLimit, limit_failures
from app.auth.secrets import hash_key, hash_token
from app.blobs.batch_download import download_batch
from app.blobs.download import stream_blob
from app.blobs.models import BlobRow
from app.blobs.schemas import BlobVariant, DownloadEntry
from app.context import AppContext
from app.database.account_index import has_account_id
from app.database.bulk import get_table, upsert_rows
from app.errors import ApiError, ErrorCode
from app.limits import GRANT_IDLE_LIFETIME, MAX_LINK_BATCH_BYTES
from app.shares.conditions import HAS_LIVE_ITEM, HAS_SERVED_ENTRY, IS_SERVED_ENTRY, is_live
from app.shares.models import ShareEntryRow, ShareGrantRow, ShareRow
from app.shares.schemas import LinkContents, LinkEntry, LinkInfo, LinkView, OpenLinkRequest

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}")
MAX_ATTEMPT_COUNT_PER_ADDRESS = 10
MAX_ATTEMPT_COUNT_PER_LINK = 100


def build_served_count_query() -> Select[int]:
    """Looks up one entry for each requested blob, however many entries share that blob."""
    entries = get_table(ShareEntryRow)
    requested = select(func.unnest(bindparam("blob_ids", type_=ARRAY(Uuid))).label("id")).subquery()
    is_served = select(true()).where(
        entries.c.blob_id == requested.c.id,
        # No index serves these two, so the planner cannot scan the link's entries instead.
        has_account_id(entries, bindparam("account_id")),
        entries.c.share_id.is_not_distinct_from(bindparam("share_id")),
        HAS_LIVE_ITEM,
    )
    first_match = is_served.correlate(requested).limit(literal_column("1")).scalar_subquery()
    return select(func.count(first_match)).select_from(requested)


COUNT_SERVED_BLOBS = build_served_count_query()


def create_unavailable_error() -> ApiError:
    return ApiError(ErrorCode.LINK_UNAVAILABLE, "Link unavailable")


async def load_live_share(
    context: AppContext, session: AsyncSession, token: str, *, should_lock: bool = False
) -> ShareRow:
    query = select(ShareRow).where(
        col(ShareRow.token) == token,
        is_live(context.clock.get_time()),
        HAS_SERVED_ENTRY,
    )
    if should_lock:
        query = query.with_for_update(key_share=True)
    share = await session.scalar(query) if TOKEN_PATTERN.fullmatch(token) else None
    if share is None:
        raise create_unavailable_error()
    return share


def check_views_left(share: ShareRow) -> None:
    if share.max_views is not None and share.views >= share.max_views:
        raise create_unavailable_error()


async def renew_grant(
    context: AppContext, session: AsyncSession, share: ShareRow, grant: str
) -> bool:
    """Returns whether the grant is valid."""
    now = context.clock.get_time()
    share_id = await session.scalar(
        update(ShareGrantRow)
        .where(
            col(ShareGrantRow.account_id) == share.account_id,
            col(ShareGrantRow.share_id) == share.id,
            col(ShareGrantRow.token_hash) == hash_token(grant),
            col(ShareGrantRow.expires_at) > now,
        )
        .values(expires_at=now + GRANT_IDLE_LIFETIME)
        .returning(col(ShareGrantRow.share_id))
    )
    return share_id is not None


async def load_granted_share(
    context: AppContext, session: AsyncSession, token: str, grant: str
) -> ShareRow:
    share = await load_live_share(context, session, token)
    if not await renew_grant(context, session, share, grant):
        check_views_left(share)
        raise ApiError(ErrorCode.INVALID_GRANT, "The grant is unknown or expired")
    return share


async def read_contents(session: AsyncSession, share: ShareRow) -> LinkContents:
    rows = await session.execute(
        select(
            col(ShareEntryRow.item_id),
            col(ShareEntryRow.blob_id),
            col(ShareEntryRow.enc_entry_cipher),
            col(BlobRow.enc_size),
            (col(BlobRow.thumbnail_size) > 0).label("has_thumbnail"),
            (col(BlobRow.preview_size) > 0).label("has_preview"),
        )
        .join_from(ShareEntryRow, BlobRow)
        .where(col(ShareRow.token) == share.token, IS_SERVED_ENTRY)
        .order_by(col(ShareEntryRow.position))
    )
    return LinkContents(
        share_id=share.id,
        expires_at=share.expires_at,
        enc_metadata_cipher=share.enc_metadata_cipher,
        entries=[LinkEntry(**row) for row in rows.mappings()],
    )


async def get_link_info(context: AppContext, token: str) -> LinkInfo:
    async with context.database.connect() as session:
        share = await load_live_share(context, session, token)
    check_views_left(share)
    return LinkInfo(
        share_id=share.id,
        has_view_limit=share.max_views is not None,
        has_password=share.has_password,
    )


async def check_access_key(
    context: AppContext, client_address: str, share: ShareRow, access_key: str
) -> None:
    # Without a password the key has 256 random bits, and a limit would only lock recipients out.
    limits = [
        RateLimit(f"link:{share.token}:{client_address}", MAX_ATTEMPT_COUNT_PER_ADDRESS),
        RateLimit(f"link:{share.token}", MAX_ATTEMPT_COUNT_PER_LINK),
    ]
    async with limit_failures(context, limits if share.has_password else []):
        if not hmac.compare_digest(share.access_key_hash, hash_key(access_key)):
            check_views_left(share)
            raise ApiError(ErrorCode.INVALID_ACCESS_KEY, "accessKey does not match")


async def open_link(
    context: AppContext, client_address: str, token: str, request: OpenLinkRequest
) -> LinkView:
    async with context.database.connect() as session:
        share = await load_live_share(context, session, token)
    await check_access_key(context, client_address, share, request.access_key)

    # Derived, so that a replay gets the same grant although only its hash is stored.
    grant = hmac.digest(b64decode(request.access_key), request.view_id.bytes, "sha256").hex()
    async with context.database.begin() as session:
        share = await load_live_share(context, session, token, should_lock=True)
        if not await renew_grant(context, session, share, grant):
            check_views_left(share)
            share.views += 1
            grant_row = {
                "account_id": share.account_id,
                "share_id": share.id,
                "token_hash": hash_token(grant),
                "expires_at": context.clock.get_time() + GRANT_IDLE_LIFETIME,
            }
            await upsert_rows(session, ShareGrantRow, [grant_row])
        return LinkView(**dict(await read_contents(session, share)), grant=grant)


async def get_link_contents(context: AppContext, token: str, grant: str) -> LinkContents:
    async with context.database.connect() as session:
        share = await load_granted_share(context, session, token, grant)
        return await read_contents(session, share)


async def authorize_blobs(context: AppContext, token: str, grant: str, blob_ids: set[UUID]) -> UUID:
    """Returns the id of the link's account, if the link serves every one of `blob_ids`."""
    async with context.database.connect() as session:
        share = await load_granted_share(context, session, token, grant)
        parameters = {
            "account_id": share.account_id,
            "share_id": share.id,
            "blob_ids": list(blob_ids),
        }
        served_count = await session.scalar(COUNT_SERVED_BLOBS, parameters)
    if served_count != len(blob_ids):
        raise ApiError(ErrorCode.NOT_FOUND, "A requested blob is not part of the link")
    return share.account_id


async def stream_link_blob(
    context: AppContext,
    token: str,
    grant: str,
    blob_id: UUID,
    variant: BlobVariant,
    range_header: str | None,
) -> Response:
    account_id = await authorize_blobs(context, token, grant, {blob_id})
    return await stream_blob(context, account_id, blob_id, variant, range_header)


async def download_link_batch(
    context: AppContext, token: str, grant: str, entries: list[DownloadEntry]
) -> Response:
    account_id = await authorize_blobs(context, token, grant, {entry.blob_id for entry in entries})
    return await download_batch(context, account_id, entries, MAX_LINK_BATCH_BYTES)
