"""`npm run dev` seeds through the services, so a change to a service can break it."""

import pytest

from dev.server.app import generate_code
from dev.server.databases import create_temporary_database, migrate_database
from dev.server.demo.business import DEMO_CODE, MAIN_EMPLOYEE, OWNER
from dev.server.demo.seed import seed_if_empty
from kasklaar.adapters.disk_media_store import DiskMediaStore
from tests.support.databases import execute_sql

# The module-scoped fixture takes about 20 seconds, so one worker runs all of these tests.
pytestmark = pytest.mark.xdist_group("demo_data")


@pytest.fixture(scope="module")
async def demo_database_url(tmp_path_factory):
    async with create_temporary_database() as url:
        migrate_database(url)
        await seed_if_empty(url, DiskMediaStore(tmp_path_factory.mktemp("demo_media")))
        yield url


async def test_main_employee_has_shifts_and_none_is_open(demo_database_url):
    rows = await execute_sql(
        demo_database_url,
        "SELECT bool_and(clock_out_at IS NOT NULL) FROM shifts "
        "JOIN members ON members.id = member_id WHERE email = $1",
        MAIN_EMPLOYEE.email,
    )

    assert rows[0][0] is True


async def test_second_seed_adds_no_business(demo_database_url, tmp_path):
    await seed_if_empty(demo_database_url, DiskMediaStore(tmp_path))

    assert len(await execute_sql(demo_database_url, "SELECT id FROM businesses")) == 1


def test_demo_account_gets_the_fixed_code():
    assert generate_code(OWNER.email) == DEMO_CODE


def test_other_account_gets_random_codes():
    assert len({generate_code("someone@example.com") for _ in range(10)}) > 1
