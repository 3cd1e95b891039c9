"""Connections to PostgreSQL."""

from functools import partial

import asyncpg
from pydantic_core import from_json
from sqlalchemy import event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 8
CONNECT_TIMEOUT_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 8

CONNECTION_SETTINGS = {
    # The value for an SSD. At the default of 4, a generic plan sorts a shop's whole history.
    "random_page_cost": "1.1",
    # PostgreSQL releases the locks of a server that vanished after a minute, instead of two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}


async def open_connection(
    database_url: str, query_timeout_seconds: float | None
) -> "asyncpg.Connection[asyncpg.Record]":
    # asyncpg parses the address itself, so libpq options such as sslmode work.
    return await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=query_timeout_seconds,
        server_settings=CONNECTION_SETTINGS,
    )


def create_engine(database_url: str, query_timeout_seconds: float | None = None) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url, query_timeout_seconds),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without the cost of a ping."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    def __init__(self, database_url: str) -> None:
        self.url = database_url
        self.engine = create_engine(database_url, QUERY_TIMEOUT_SECONDS)
        # Commits when the `async with` block ends without an exception.
        self.begin_transaction = async_sessionmaker(self.engine, expire_on_commit=False).begin
        # Saves the BEGIN and COMMIT round trips, for work that needs no atomicity.
        self.open_autocommit_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )
