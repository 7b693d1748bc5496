import asyncio
from argparse import ArgumentParser, Namespace
from collections.abc import Awaitable, Callable

from app.admin import commands
from app.admin.sizes import parse_size
from app.clock import SystemClock
from app.context import AppContext, create_context
from app.errors import ApiError
from app.serving import prepare_services
from app.settings import Settings, load_settings
from app.storage.factory import create_object_store
from app.storage.object_store import ObjectStoreError

Command = Callable[[AppContext, Namespace], Awaitable[None]]


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(
        prog="python -m app.admin", description="Reads the same settings as the server."
    )
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")

    def add_command(command: Command, description: str) -> ArgumentParser:
        name = command.__name__.replace("_", "-")
        subparser = subparsers.add_parser(name, help=description, description=description)
        subparser.set_defaults(command=command)
        return subparser

    add_command(commands.list_accounts, "List the accounts with their storage use.")
    quota_parser = add_command(commands.set_quota, "Set an account's quota.")
    quota_parser.add_argument("email")
    quota_parser.add_argument("size", type=parse_size, help="such as 500GB or 2TiB")
    password_parser = add_command(commands.reset_password, "Set a password, read from stdin.")
    password_parser.add_argument("email")
    deletion_parser = add_command(commands.delete_account, "Delete an account and its objects.")
    deletion_parser.add_argument("email")
    deletion_parser.add_argument("--yes", action="store_true", help="confirm the deletion")
    add_command(commands.check_integrity, "Check references, objects and used bytes.")
    add_command(commands.finish_restore, "End all sessions, revoke all links and check objects.")
    return parser


async def run_command(settings: Settings, arguments: Namespace) -> None:
    context = create_context(settings, create_object_store(settings), SystemClock())
    try:
        await arguments.command(context, arguments)
    finally:
        await context.database.engine.dispose()


def main(argv: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    settings = load_settings(Settings)
    prepare_services(settings)
    try:
        asyncio.run(run_command(settings, arguments))
    except (commands.CommandError, ApiError, ObjectStoreError) as error:
        raise SystemExit(str(error)) from error
