"""Runs `alembic check` on a temporary database: `python -m dev.server.check_migrations`."""

import asyncio
from uuid import uuid4

from dev.server.databases import (
    create_database_if_absent,
    drop_database,
    load_database_url,
    replace_database_name,
    run_alembic,
)

if __name__ == "__main__":
    database_url = replace_database_name(load_database_url(), f"kasklaar_check_{uuid4().hex[:12]}")
    asyncio.run(create_database_if_absent(database_url))
    try:
        run_alembic(database_url, "upgrade", "head")
        run_alembic(database_url, "check")
    finally:
        asyncio.run(drop_database(database_url))
