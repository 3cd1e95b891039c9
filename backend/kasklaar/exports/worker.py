"""Writes a document in another process, because that takes seconds of CPU time."""

import asyncio
from collections.abc import Awaitable, Callable

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.database import create_engine

# Further exports wait for their turn, which bounds the memory and connections in use.
WORKER_LIMITER = CapacityLimiter(2)
EXPORT_QUERY_TIMEOUT_SECONDS = 60

# Must be picklable: a module-level function, or a `partial` of one.
DocumentWriter = Callable[[AsyncSession], Awaitable[None]]


async def run_in_worker(database_url: str, write_document: DocumentWriter) -> None:
    await to_process.run_sync(_run_event_loop, database_url, write_document, limiter=WORKER_LIMITER)


def _run_event_loop(database_url: str, write_document: DocumentWriter) -> None:
    asyncio.run(_write_from_snapshot(database_url, write_document))


async def _write_from_snapshot(database_url: str, write_document: DocumentWriter) -> None:
    """Read everything from one snapshot, so that a document's rows add up to its totals."""
    engine = create_engine(database_url, EXPORT_QUERY_TIMEOUT_SECONDS)
    try:
        snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        async with AsyncSession(snapshot_engine) as session:
            await write_document(session)
    finally:
        await engine.dispose()
