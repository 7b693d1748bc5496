"""Drops the database at DATABASE_URL: `python -m dev.drop_database`."""

import asyncio
import os

from dev.database import drop_database

if __name__ == "__main__":
    asyncio.run(drop_database(os.environ["DATABASE_URL"]))
