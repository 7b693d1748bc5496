"""Sign-up and sign-in, which yield a session that can only set keys and register a device."""

from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.accounts.keys import to_key_params
from app.accounts.lock import lock_account
from app.accounts.models import AccountKeysRow, AccountRow
from app.auth.models import SessionRow
from app.auth.passwords import MAX_PASSWORD_ATTEMPT_COUNT, hash_password, is_account_password
from app.auth.rate_limits import RateLimit, count_attempt, get_address_limit, limit_failures
from app.auth.schemas import LogInRequest, Session, SignUpRequest
from app.auth.secrets import create_token, hash_token
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.limits import SESSION_LIFETIME

SIGNUP_ADVISORY_LOCK_ID = 1


async def find_account(session: AsyncSession, email: str) -> AccountRow | None:
    return await session.scalar(select(AccountRow).where(col(AccountRow.email) == email))


def get_email_limit(email: str) -> RateLimit:
    return RateLimit(f"email:{email}", MAX_PASSWORD_ATTEMPT_COUNT)


async def create_session(context: AppContext, account: AccountRow) -> Session:
    token = create_token()
    async with lock_account(context, account.id) as lock:
        if lock.account.password_hash != account.password_hash:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The password changed during sign-in")
        keys = await lock.session.get(AccountKeysRow, account.id)
        expires_at = lock.now + SESSION_LIFETIME
        lock.session.add(
            SessionRow(token_hash=hash_token(token), account_id=account.id, expires_at=expires_at)
        )
    return Session(
        session_token=token,
        account_id=account.id,
        email=account.email,
        keys=to_key_params(keys) if keys else None,
    )


async def check_signup_allowed(context: AppContext, session: AsyncSession, email: str) -> None:
    if not context.settings.signup_open and await session.scalar(select(exists(AccountRow))):
        raise ApiError(ErrorCode.SIGNUP_CLOSED, "The server accepts no new accounts")
    if await find_account(session, email):
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email already has an account")


async def create_account(context: AppContext, request: SignUpRequest) -> AccountRow:
    now = context.clock.get_time()
    account = AccountRow(
        id=uuid4(),
        email=request.email,
        password_hash=await hash_password(request.password),
        created_at=now,
        quota_bytes=context.settings.default_quota_bytes,
        orphans_swept_at=now,
    )
    async with context.database.begin() as session:
        await session.execute(select(func.pg_advisory_xact_lock(SIGNUP_ADVISORY_LOCK_ID)))
        await check_signup_allowed(context, session, request.email)
        session.add(account)
    return account


async def find_replayed_signup(context: AppContext, request: SignUpRequest) -> AccountRow | None:
    async with context.database.connect() as session:
        account = await find_account(session, request.email)
        keys = await session.get(AccountKeysRow, account.id) if account else None
    if account is None or keys is not None:
        return None
    await count_attempt(context, [get_email_limit(request.email)])
    return account if await is_account_password(account, request.password) else None


async def sign_up(context: AppContext, client_address: str, request: SignUpRequest) -> Session:
    await count_attempt(context, [get_address_limit(context, client_address)])
    account = await find_replayed_signup(context, request) or await create_account(context, request)
    return await create_session(context, account)


async def log_in(context: AppContext, client_address: str, request: LogInRequest) -> Session:
    async with context.database.connect() as session:
        account = await find_account(session, request.email)
    limits = [get_address_limit(context, client_address), get_email_limit(request.email)]
    async with limit_failures(context, limits):
        if not await is_account_password(account, request.password) or account is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password do not match")
    return await create_session(context, account)


async def authenticate_session(context: AppContext, session_token: str) -> UUID:
    """Returns the id of the session's account."""
    async with context.database.connect() as session:
        row = await session.get(SessionRow, hash_token(session_token))
    if row is None or row.expires_at <= context.clock.get_time():
        raise ApiError(ErrorCode.INVALID_SESSION, "The session token is unknown or expired")
    return row.account_id
