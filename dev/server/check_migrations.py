"""Runs `alembic check` on a temporary database: `python -m dev.server.check_migrations`."""

import asyncio

from dev.server.databases import create_temporary_database, migrate_database, run_alembic


async def check_migrations() -> None:
    async with create_temporary_database() as database_url:
        migrate_database(database_url)
        run_alembic(database_url, "check")


if __name__ == "__main__":
    asyncio.run(check_migrations())
