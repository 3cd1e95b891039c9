"""Background jobs. Every server process schedules them, and the holder of a lock runs them."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kasklaar.database import Database
from kasklaar.services.sign_in import delete_expired_rows

CLEANUP_INTERVAL_SECONDS = 60


async def run_cleanup(database: Database) -> None:
    async with database.begin_transaction() as session:
        await delete_expired_rows(session)


def create_scheduler(database: Database) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(run_cleanup, "interval", [database], seconds=CLEANUP_INTERVAL_SECONDS)
    return scheduler
