"""Creates, migrates and drops databases on the PostgreSQL server that a URL names."""

import os
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

BACKEND_DIRECTORY = Path(__file__).parents[2] / "backend"
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/kasklaar_dev"
CONNECT_TIMEOUT_SECONDS = 5


def load_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


async def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    async with _connect_to_server(database_url) as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {_quote_identifier(name)}")


async def drop_database(database_url: str) -> None:
    name = _quote_identifier(get_database_name(database_url))
    async with _connect_to_server(database_url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    database_url = replace_database_name(load_database_url(), f"kasklaar_test_{uuid4().hex[:12]}")
    await create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)


def migrate_database(database_url: str, revision: str = "head") -> None:
    run_alembic(database_url, "upgrade", revision)


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=BACKEND_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    """Exit with a one-line message when the server is absent or refuses the credentials."""
    try:
        connection = await asyncpg.connect(
            replace_database_name(database_url, "postgres"), timeout=CONNECT_TIMEOUT_SECONDS
        )
    except (OSError, asyncpg.PostgresError) as error:
        address = urlsplit(database_url).netloc.rpartition("@")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {address}: start it or set DATABASE_URL "
            f"({str(error) or type(error).__name__})."
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


def _quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'
