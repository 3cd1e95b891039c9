import pytest

from dev.server.databases import create_temporary_database
from kasklaar.database import Database
from kasklaar.scheduler import Scheduler
from tests.support.databases import execute_sql

TERMINATE_LOCK_HOLDER_SQL = """
    SELECT pg_terminate_backend(pid, 10000) FROM pg_locks JOIN pg_database d ON d.oid = database
    WHERE locktype = 'advisory' AND datname = current_database()
"""


@pytest.fixture(scope="module")
async def empty_database():
    """A database whose lock no other test's scheduler holds."""
    async with create_temporary_database() as url:
        yield Database(url)


@pytest.fixture
async def schedulers(empty_database):
    yield Scheduler(empty_database), Scheduler(empty_database)
    await execute_sql(empty_database.url, TERMINATE_LOCK_HOLDER_SQL)


async def count_job_runs(scheduler):
    sessions = []

    async def record_run(session):
        sessions.append(session)

    await scheduler.run_job(record_run)
    return len(sessions)


async def test_only_lock_holder_runs_job_on_each_tick(schedulers):
    run_counts = [await count_job_runs(scheduler) for scheduler in schedulers * 2]

    assert run_counts == [1, 0, 1, 0]


async def test_other_scheduler_takes_over_when_holder_loses_connection(schedulers, empty_database):
    first_scheduler, second_scheduler = schedulers
    await count_job_runs(first_scheduler)

    await execute_sql(empty_database.url, TERMINATE_LOCK_HOLDER_SQL)

    assert await count_job_runs(second_scheduler) == 1
    assert await count_job_runs(first_scheduler) == 0
