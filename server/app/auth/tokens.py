"""A device's access tokens and refresh token."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.auth.models import AccessTokenRow, RevokedRefreshTokenRow
from app.auth.schemas import AccessToken
from app.auth.secrets import create_token, hash_token
from app.context import AppContext
from app.devices.models import DeviceRow
from app.devices.schemas import DeviceStatus
from app.errors import ApiError, ErrorCode
from app.limits import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_IDLE_LIFETIME

LAST_SEEN_RESOLUTION = timedelta(minutes=1)

# Built once, because every request runs it.
SELECT_ACCESS_TOKEN = (
    select(
        col(AccessTokenRow.expires_at),
        col(DeviceRow.account_id),
        col(DeviceRow.id),
        col(DeviceRow.status),
        col(DeviceRow.last_seen_at),
    )
    .join_from(AccessTokenRow, DeviceRow)
    .where(col(AccessTokenRow.token_hash) == bindparam("token_hash"))
)


@dataclass(frozen=True)
class Caller:
    account_id: UUID
    device_id: UUID
    client_address: str


def check_device_status(status: DeviceStatus | None) -> None:
    if status != DeviceStatus.ACTIVE:
        raise ApiError(ErrorCode.DEVICE_REVOKED, "The device was unlinked")


async def authenticate_device(
    context: AppContext, access_token: str, client_address: str
) -> Caller:
    now = context.clock.get_time()
    async with context.database.connect() as session:
        result = await session.execute(
            SELECT_ACCESS_TOKEN, {"token_hash": hash_token(access_token)}
        )
        row = result.first()
        if row is not None:
            check_device_status(row.status)
        if row is None or row.expires_at <= now:
            raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "The access token is unknown or expired")
        if now - row.last_seen_at >= LAST_SEEN_RESOLUTION:
            await session.execute(
                update(DeviceRow)
                .where(col(DeviceRow.account_id) == row.account_id, col(DeviceRow.id) == row.id)
                .values(last_seen_at=now)
            )
    return Caller(row.account_id, row.id, client_address)


def issue_access_token(session: AsyncSession, device: DeviceRow, now: datetime) -> AccessToken:
    device.last_seen_at = now
    device.refresh_expires_at = now + REFRESH_TOKEN_IDLE_LIFETIME
    token = create_token()
    session.add(
        AccessTokenRow(
            token_hash=hash_token(token),
            account_id=device.account_id,
            device_id=device.id,
            expires_at=now + ACCESS_TOKEN_LIFETIME,
        )
    )
    return AccessToken(access_token=token, expires_in_seconds=ACCESS_TOKEN_LIFETIME.seconds)


async def lock_device(session: AsyncSession, refresh_token: str) -> DeviceRow | None:
    return await session.scalar(
        select(DeviceRow)
        .where(col(DeviceRow.refresh_token_hash) == hash_token(refresh_token))
        .with_for_update()
    )


async def refresh_access_token(context: AppContext, refresh_token: str) -> AccessToken:
    now = context.clock.get_time()
    async with context.database.begin() as session:
        device = await lock_device(session, refresh_token)
        if device is not None:
            check_device_status(device.status)
        elif await session.get(RevokedRefreshTokenRow, hash_token(refresh_token)):
            raise ApiError(ErrorCode.DEVICE_REVOKED, "The account was deleted")
        if device is None or device.refresh_expires_at <= now:
            raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refreshToken is unknown or expired")
        return issue_access_token(session, device, now)


async def log_out(context: AppContext, refresh_token: str) -> None:
    async with context.database.begin() as session:
        device = await lock_device(session, refresh_token)
        if device is not None:
            device.status = DeviceStatus.UNLINKED
            device.push_token = None
