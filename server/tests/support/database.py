import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

from dev.database import create_database_if_absent, drop_database

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    database_url = urlsplit(SERVER_URL)._replace(path=f"/copal_test_{uuid4().hex}").geturl()
    asyncio.run(create_database_if_absent(database_url))
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
