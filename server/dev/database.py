from urllib.parse import unquote, urlsplit

import asyncpg

from app.database.connection import CONNECT_TIMEOUT_SECONDS, CONNECTION_ERRORS, open_connection


async def execute_on_database(database_url: str, statement_template: str) -> None:
    """Runs a statement about the URL's database, whose quoted name replaces `%I`."""
    name = unquote(urlsplit(database_url).path.lstrip("/"))
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        statement = await connection.fetchval(
            "SELECT format($1, $2::text)", statement_template, name
        )
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_absent(database_url: str) -> None:
    try:
        try:
            await (await open_connection(database_url)).close()
        except asyncpg.InvalidCatalogNameError:
            await execute_on_database(database_url, "CREATE DATABASE %I")
    except (*CONNECTION_ERRORS, ValueError) as error:
        address = urlsplit(database_url).netloc.rpartition("@")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL at {address}: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server on which your role may create "
            "databases, such as postgresql://USER:PASSWORD@127.0.0.1:5432/copal_dev"
        ) from error


async def drop_database(database_url: str) -> None:
    await execute_on_database(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")
