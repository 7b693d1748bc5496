import sys
from argparse import Namespace
from getpass import getpass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlmodel import col

from app.accounts import service as accounts
from app.accounts.models import AccountRow
from app.admin.sizes import format_size
from app.auth.schemas import normalize_email
from app.auth.sessions import find_account
from app.context import AppContext
from app.devices.models import DeviceRow
from app.devices.schemas import DeviceStatus
from app.maintenance import integrity
from app.maintenance.garbage import collect_garbage
from app.maintenance.recovery import recover_from_backup
from app.wire import NewPassword


class CommandError(Exception):
    """Ends the command with its message and exit status 1."""


async def get_account_id(context: AppContext, email: str) -> UUID:
    async with context.database.connect() as session:
        account = await find_account(session, normalize_email(email))
    if account is None:
        raise CommandError(f"No account has the address {email}")
    return account.id


def read_new_password() -> str:
    if sys.stdin.isatty():
        password = getpass("New password: ")
        if getpass("Repeat it: ") != password:
            raise CommandError("The passwords differ")
    else:
        password = sys.stdin.readline().rstrip("\r\n")
    try:
        return TypeAdapter(NewPassword).validate_python(password)
    except ValidationError as error:
        raise CommandError(f"Invalid password: {error.errors()[0]['msg']}") from error


async def list_accounts(context: AppContext, _arguments: Namespace) -> None:
    device_count = (
        select(func.count())
        .where(
            col(DeviceRow.account_id) == AccountRow.id, col(DeviceRow.status) == DeviceStatus.ACTIVE
        )
        .scalar_subquery()
    )
    async with context.database.connect() as session:
        rows = await session.execute(select(AccountRow, device_count).order_by(AccountRow.email))
        print(f"{'ID':36}  {'CREATED':10}  {'USED':>9}  {'QUOTA':>9}  DEVICES  EMAIL")
        for account, count in rows:
            used, quota = format_size(account.used_bytes), format_size(account.quota_bytes)
            created = account.created_at.date()
            print(f"{account.id}  {created}  {used:>9}  {quota:>9}  {count:7}  {account.email}")


async def set_quota(context: AppContext, arguments: Namespace) -> None:
    await accounts.set_quota(
        context, await get_account_id(context, arguments.email), arguments.size
    )
    print(f"The quota of {arguments.email} is {format_size(arguments.size)}")


async def reset_password(context: AppContext, arguments: Namespace) -> None:
    account_id = await get_account_id(context, arguments.email)
    await accounts.set_password(context, account_id, read_new_password())
    print(f"Changed the password of {arguments.email}. The passphrase is unchanged.")


async def delete_account(context: AppContext, arguments: Namespace) -> None:
    account_id = await get_account_id(context, arguments.email)
    if not arguments.yes:
        raise CommandError(f"This permanently deletes all data of {arguments.email}. Add --yes.")
    await accounts.delete_account(context, account_id)
    await collect_garbage(context)
    print(f"Deleted {arguments.email}")


async def check_integrity(context: AppContext, _arguments: Namespace) -> None:
    problems = await integrity.check_integrity(context)
    for problem in problems:
        print(problem)
    if problems:
        raise CommandError(f"Problems found: {len(problems)}")
    print("No problems found")


async def finish_restore(context: AppContext, _arguments: Namespace) -> None:
    report = await recover_from_backup(context)
    print("Ended all sessions")
    print(f"Links revoked: {report.revoked_link_count}")
    print(f"Blobs that need a new upload: {report.damaged_blob_count}")
