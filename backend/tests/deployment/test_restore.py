"""The backup and restore commands of docs/deployment.md, without the containers."""

import asyncio
import subprocess

import asyncpg
import pytest

from dev.server.databases import create_temporary_database
from kasklaar.domain.periods import get_current_date
from tests.support.api_user import ApiUser
from tests.support.databases import execute_sql
from tests.support.production_server import ProductionServer
from tests.support.sample_records import create_sample_records


async def run_command(*command, stdin=None):
    return await asyncio.to_thread(subprocess.check_output, command, input=stdin)


async def read_business(user):
    """Return the body of every report, list and photo, by path."""
    today = get_current_date()
    shifts = (await user.fetch("/shifts"))["items"]
    expenses = (await user.fetch("/expenses"))["items"]
    photo_ids = [shift["sheet_photo_id"] for shift in shifts]
    photo_ids += [expense["receipt_photo_id"] for expense in expenses]
    paths = [
        *("/dashboard", "/review-queue", "/members", "/expenses", "/cash-movements"),
        *("/audit-entries", "/correction-requests", f"/shops/{user.shop_id}/cash-book"),
        f"/reports/staff?start_date={today.year - 1}-12-01&end_date={today}",
        *(f"/reports?period={period}&date={today}" for period in ("day", "week", "month")),
        *(f"/shifts/{shift['id']}" for shift in shifts),
        *(f"/media/{id_}?size={size}" for id_ in photo_ids for size in ("full", "thumbnail")),
    ]
    return {
        path: (await user.client.get(path, headers=user.headers)).raise_for_status().content
        for path in paths
    }


@pytest.fixture(scope="module")
async def backup(tmp_path_factory, database_url, inbox):
    server = ProductionServer(tmp_path_factory.mktemp("original"), database_url, inbox.url)
    async with server, server.create_client() as client:
        owner = await (await ApiUser.sign_in(client, inbox)).create_business()
        for _ in range(3):
            await create_sample_records(owner)
        return {
            "owner_email": owner.email,
            "responses": await read_business(owner),
            "database": await run_command("pg_dump", "--format=custom", database_url),
            "media": await run_command(
                "tar", "-c", "-C", server.media_directory, "--exclude=*.tmp", "."
            ),
        }


@pytest.fixture(scope="module")
async def restored_database_url(backup):
    async with create_temporary_database() as url:
        options = ["--no-owner", "--single-transaction", f"--dbname={url}"]
        await run_command("pg_restore", *options, stdin=backup["database"])
        yield url


@pytest.fixture(scope="module")
async def restored_owner(tmp_path_factory, backup, restored_database_url, inbox):
    server = ProductionServer(tmp_path_factory.mktemp("restored"), restored_database_url, inbox.url)
    server.media_directory.mkdir()
    await run_command("tar", "-x", "-C", server.media_directory, stdin=backup["media"])
    async with server, server.create_client() as client:
        yield await ApiUser.sign_in(client, inbox, backup["owner_email"])


async def test_restored_server_gives_same_reports_and_photos(backup, restored_owner):
    assert await read_business(restored_owner) == backup["responses"]


async def test_restored_server_continues_slip_numbers(restored_owner):
    assert (await restored_owner.work_shift())["slip_number"] == 4


async def test_restored_database_rejects_deletion(restored_database_url):
    with pytest.raises(asyncpg.IntegrityConstraintViolationError, match="rejected by trigger"):
        await execute_sql(restored_database_url, "DELETE FROM shifts")
