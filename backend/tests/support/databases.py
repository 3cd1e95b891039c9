"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

BACKEND_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


def get_database_url(database_name):
    return urlsplit(SERVER_URL)._replace(path=f"/{database_name}").geturl()


async def execute_sql(database_url, statement, *arguments):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetch(statement, *arguments)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database():
    name = f"kasklaar_test_{uuid4().hex[:12]}"
    await execute_sql(get_database_url("postgres"), f"CREATE DATABASE {name}")
    try:
        yield get_database_url(name)
    finally:
        await execute_sql(get_database_url("postgres"), f"DROP DATABASE {name} WITH (FORCE)")


def migrate_database(database_url, revision="head"):
    subprocess.run(
        [sys.executable, "-m", "alembic", "upgrade", revision],
        cwd=BACKEND_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )
