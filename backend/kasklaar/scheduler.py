"""Background jobs. Every server process schedules them, and the holder of a lock runs them."""

from collections.abc import Awaitable, Callable

import asyncpg
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.database import QUERY_TIMEOUT_SECONDS, Database, open_connection
from kasklaar.services.sign_in import delete_expired_rows

# A pair of keys cannot collide with the single keys that the services lock.
ADVISORY_LOCK_KEYS = (1, 1)
MISFIRE_GRACE_SECONDS = 30

Job = Callable[[AsyncSession], Awaitable[None]]

logger = structlog.get_logger()


class Scheduler:
    """The advisory lock lasts as long as its connection.

    A lock that ended with the job would let a process whose timer fires later run the job again.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock_connection: asyncpg.Connection[asyncpg.Record] | None = None
        self._timer = AsyncIOScheduler(
            timezone="UTC", job_defaults={"misfire_grace_time": MISFIRE_GRACE_SECONDS}
        )
        self._timer.add_job(self.run_job, "cron", [delete_expired_rows], minute="*")

    def start(self) -> None:
        self._timer.start()

    def stop(self) -> None:
        self._timer.shutdown()
        self._release_lock()

    async def run_job(self, job: Job) -> None:
        if await self._acquire_lock():
            async with self._database.begin_transaction() as session:
                await job(session)
            logger.info("job_finished", job=job.__name__)

    async def _acquire_lock(self) -> bool:
        if self._lock_connection is None or self._lock_connection.is_closed():
            self._lock_connection = await open_connection(self._database.url, QUERY_TIMEOUT_SECONDS)
        try:
            # The holder gets true again, so this also checks that the lock still exists.
            is_acquired: bool = await self._lock_connection.fetchval(
                "SELECT pg_try_advisory_lock($1, $2)", *ADVISORY_LOCK_KEYS
            )
        except Exception:
            self._release_lock()
            raise
        return is_acquired

    def _release_lock(self) -> None:
        if self._lock_connection is not None:
            self._lock_connection.terminate()
