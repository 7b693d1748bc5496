"""Counts failed attempts in PostgreSQL, so that every instance enforces the same limits."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.auth.models import RateLimitRow
from app.auth.secrets import hash_token
from app.context import AppContext
from app.errors import ApiError, ErrorCode

RATE_LIMIT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int


async def count_attempt(context: AppContext, limits: list[RateLimit]) -> None:
    """Counts one attempt under every limit, or under none if one of them is reached."""
    now = context.clock.get_time()
    window_end = now + RATE_LIMIT_WINDOW
    is_expired = col(RateLimitRow.expires_at) <= now
    next_values = {
        "attempt_count": case((is_expired, 1), else_=col(RateLimitRow.attempt_count) + 1),
        "expires_at": case((is_expired, window_end), else_=col(RateLimitRow.expires_at)),
    }
    async with context.database.begin() as session:
        for limit in limits:
            result = await session.execute(
                insert(RateLimitRow)
                .values(key_hash=hash_token(limit.key), attempt_count=1, expires_at=window_end)
                .on_conflict_do_update(index_elements=["key_hash"], set_=next_values)
                .returning(col(RateLimitRow.attempt_count), col(RateLimitRow.expires_at))
            )
            attempt_count, expires_at = result.one()
            if attempt_count > limit.max_attempt_count:
                retry_after_seconds = math.ceil((expires_at - now).total_seconds())
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"Too many attempts; retry in {retry_after_seconds} s",
                    headers={"Retry-After": str(retry_after_seconds)},
                )


@asynccontextmanager
async def limit_failures(context: AppContext, limits: list[RateLimit]) -> AsyncIterator[None]:
    """Counts the block as an attempt unless it succeeds.

    The count comes first, because parallel guesses would otherwise all pass the limit.
    """
    await count_attempt(context, limits)
    yield
    async with context.database.connect() as session:
        for limit in limits:
            await session.execute(
                update(RateLimitRow)
                .where(col(RateLimitRow.key_hash) == hash_token(limit.key))
                .values(attempt_count=col(RateLimitRow.attempt_count) - 1)
            )


def get_address_limit(context: AppContext, client_address: str) -> RateLimit:
    return RateLimit(f"address:{client_address}", context.settings.max_attempts_per_address)
