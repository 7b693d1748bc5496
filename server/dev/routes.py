"""Controls for the preview's panel and for end-to-end tests. They need no authentication."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select
from sqlmodel import col

from app.accounts.service import set_quota
from app.auth.schemas import Email
from app.auth.sessions import find_account
from app.blobs.models import BlobPartRow
from app.blobs.schemas import BlobVariant
from app.context import Context
from app.errors import ApiError, ErrorCode
from app.maintenance.integrity import check_integrity
from app.maintenance.runner import run_maintenance
from app.wire import MAX_SAFE_INTEGER, WireModel
from dev.clock import SettableClock


class ClockState(WireModel):
    now: datetime


class AdvanceClockRequest(WireModel):
    advance_seconds: Annotated[float, Field(ge=0, le=10**9)]


class SetQuotaRequest(WireModel):
    email: Email
    quota_bytes: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class IntegrityReport(WireModel):
    problems: list[str]


class ObjectPaths(WireModel):
    paths: list[str]


def create_dev_router(clock: SettableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/clock")
    async def get_clock() -> ClockState:
        return ClockState(now=clock.get_time())

    @router.post("/clock")
    async def advance_clock(context: Context, body: AdvanceClockRequest) -> ClockState:
        """Also runs maintenance, as the skipped time would have."""
        clock.offset += timedelta(seconds=body.advance_seconds)
        await run_maintenance(context)
        return ClockState(now=clock.get_time())

    @router.delete("/clock")
    async def reset_clock() -> ClockState:
        clock.offset = timedelta()
        return ClockState(now=clock.get_time())

    @router.post("/quota", status_code=204)
    async def set_account_quota(context: Context, body: SetQuotaRequest) -> None:
        async with context.database.connect() as session:
            account = await find_account(session, body.email)
        if account is None:
            raise ApiError(ErrorCode.NOT_FOUND, "email has no account")
        await set_quota(context, account.id, body.quota_bytes)

    @router.get("/integrity")
    async def get_integrity_report(context: Context) -> IntegrityReport:
        return IntegrityReport(problems=await check_integrity(context))

    @router.get("/blobs/{blob_id}/objects")
    async def get_object_paths(context: Context, blob_id: UUID) -> ObjectPaths:
        """Lists the objects that hold the blob's content, in order."""
        async with context.database.connect() as session:
            keys = await session.scalars(
                select(col(BlobPartRow.object_key))
                .where(
                    col(BlobPartRow.blob_id) == blob_id,
                    col(BlobPartRow.variant) == BlobVariant.CONTENT,
                )
                .order_by(col(BlobPartRow.part_index))
            )
        directory = context.settings.storage_directory
        return ObjectPaths(
            paths=[str(directory / key) if directory else key for key in keys if key]
        )

    return router
