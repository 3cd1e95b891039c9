"""Creates, migrates and seeds the development database: `python -m dev.server.prepare_database`."""

import asyncio

from dev.server.app import get_media_directory
from dev.server.databases import create_database_if_absent, load_database_url, migrate_database
from dev.server.demo.seed import seed_if_empty
from kasklaar.adapters.disk_media_store import DiskMediaStore


def prepare_database(database_url: str, *, with_demo_data: bool) -> None:
    asyncio.run(create_database_if_absent(database_url))
    migrate_database(database_url)
    if with_demo_data:
        asyncio.run(seed_if_empty(database_url, DiskMediaStore(get_media_directory(database_url))))


if __name__ == "__main__":
    prepare_database(load_database_url(), with_demo_data=True)
