import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from app.accounts.models import AccountRow
from app.auth.rate_limits import RateLimit, get_address_limit, limit_failures
from app.auth.tokens import Caller
from app.context import AppContext
from app.errors import ApiError, ErrorCode

MAX_PASSWORD_ATTEMPT_COUNT = 10

password_hasher = PasswordHasher()
# One Argon2id call takes 64 MiB, so the pool's size bounds the memory of a burst of sign-ins.
hashing_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="argon2")

# What the smart punctuation of iOS makes of a typed quote or of two hyphens.
PLAIN_PUNCTUATION = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a", "'")
    | dict.fromkeys("\u201c\u201d\u201e", '"')
    | {"\u2014": "--"}
)


def normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password).translate(PLAIN_PUNCTUATION)


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(
        hashing_executor.submit(password_hasher.hash, normalize_password(password))
    )


async def is_account_password(account: AccountRow | None, password: str) -> bool:
    if account is None:
        # Takes as long as a real check, so that the timing reveals no address.
        await hash_password(password)
        return False
    verification = hashing_executor.submit(
        password_hasher.verify, account.password_hash, normalize_password(password)
    )
    try:
        return await asyncio.wrap_future(verification)
    except VerifyMismatchError:
        return False


async def confirm_password(context: AppContext, caller: Caller, password: str) -> None:
    # Counted per device, so that failures from other clients cannot block this device's unlink.
    device_limit = RateLimit(
        f"device:{caller.account_id}:{caller.device_id}", MAX_PASSWORD_ATTEMPT_COUNT
    )
    async with context.database.connect() as session:
        account = await session.get(AccountRow, caller.account_id)
    limits = [get_address_limit(context, caller.client_address), device_limit]
    async with limit_failures(context, limits):
        if not await is_account_password(account, password):
            raise ApiError(ErrorCode.WRONG_PASSWORD, "password does not match")
