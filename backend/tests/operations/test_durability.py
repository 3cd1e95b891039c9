import os

import httpx
import pytest

from kasklaar.adapters.disk_media_store import DiskMediaStore
from tests.support.api_user import read_error
from tests.support.databases import execute_sql


@pytest.fixture
async def failing_commit(database_url):
    """Make the COMMIT of a cash count fail as on a full disk."""
    await execute_sql(
        database_url,
        "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql "
        "AS 'BEGIN RAISE disk_full; END'",
    )
    await execute_sql(
        database_url,
        "CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON banknote_counts "
        "INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()",
    )
    yield
    await execute_sql(database_url, "DROP FUNCTION fail_commit CASCADE")


async def test_close_is_visible_to_other_connections_when_response_starts(app, database_url, owner):
    shift = await owner.clock_in()
    body = await owner.build_close(shift)
    statuses = []

    async def observe_response_start(scope, receive, send):
        async def read_status_and_send(message):
            if message["type"] == "http.response.start":
                query = "SELECT status FROM shifts WHERE id = $1"
                statuses.append((await execute_sql(database_url, query, shift["id"]))[0]["status"])
            await send(message)

        await app(scope, receive, read_status_and_send)

    async with httpx.AsyncClient(transport=httpx.ASGITransport(observe_response_start)) as client:
        await client.post("http://api/shifts/close", json=body, headers=owner.headers)

    assert statuses == ["closed"]


@pytest.mark.usefixtures("failing_commit")
async def test_close_returns_503_and_stores_nothing_when_commit_fails(owner):
    shift = await owner.clock_in()

    response = await owner.post("/shifts/close", **await owner.build_close(shift, "100.00"))

    assert read_error(response) == (503, "database_unavailable")
    stored_shift = await owner.fetch(f"/shifts/{shift['id']}")
    assert (stored_shift["status"], stored_shift["banknote_counts"]) == ("open", [])


async def test_disk_store_flushes_file_before_rename_and_directories_after(tmp_path, monkeypatch):
    path = tmp_path / "ab" / "photo.jpg"
    flushes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: flushes.append((os.fstat(descriptor).st_ino, path.exists()))
    )

    await DiskMediaStore(tmp_path).write_file("ab/photo.jpg", b"content")

    assert flushes == [
        (path.stat().st_ino, False),
        (path.parent.stat().st_ino, True),
        (tmp_path.stat().st_ino, True),
    ]
