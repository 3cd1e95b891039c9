import json
import subprocess
import sys
from urllib.parse import quote

import pytest

from dev.server.databases import BACKEND_DIRECTORY
from tests.support.api_user import ApiUser, create_email
from tests.support.databases import execute_sql
from tests.support.live_events import subscribe_to_events
from tests.support.processes import wait_until


@pytest.fixture
async def rejected_email(database_url):
    """An address for which PostgreSQL raises an unexpected error that quotes it."""
    email = create_email()
    statement = f"ALTER TABLE sign_in_codes ADD CONSTRAINT rejected CHECK (email <> '{email}')"
    await execute_sql(database_url, statement)
    yield email
    await execute_sql(database_url, "ALTER TABLE sign_in_codes DROP CONSTRAINT rejected")


async def wait_for_record(server, response, key):
    """Return the record with `key` that belongs to the request of `response`."""

    def find_record():
        records = server.read_log_records()
        request_id = response.headers["X-Request-ID"]
        return next((r for r in records if key in r and r.get("request_id") == request_id), None)

    return await wait_until(find_record)


async def test_uvicorn_records_are_json(server):
    events = [(record["logger"], record["event"]) for record in server.read_log_records()]

    assert ("uvicorn.error", "Application startup complete.") in events


async def test_request_is_logged_with_its_id_and_route_template(server, server_client):
    response = await server_client.get("/shifts/anything")

    record = await wait_for_record(server, response, "route")

    assert (record["route"], record["status_code"]) == ("/shifts/{shift_id}", 401)


async def test_log_holds_no_code_token_or_email(server, server_client, inbox):
    owner = await (await ApiUser.sign_in(server_client, inbox)).create_business()
    code = inbox.get_latest_code(owner.email)
    query = f"?email={quote(owner.email)}&token={owner.token}&code={code}"

    async with subscribe_to_events(server.events_url + query, owner.token):
        response = await server_client.get(f"/{owner.email}/{owner.token}/{code}{query}")
    await wait_for_record(server, response, "route")

    log = json.dumps(
        [record | {"timestamp": None, "request_id": None} for record in server.read_log_records()]
    )
    assert [value for value in (owner.email.split("@")[0], owner.token, code) if value in log] == []


async def test_exception_is_logged_with_frames_and_without_message(
    server, server_client, rejected_email
):
    response = await server_client.post(
        "/auth/code", json={"email": rejected_email}, headers={"Connection": "close"}
    )

    exception = (await wait_for_record(server, response, "exception"))["exception"][0]

    assert exception["type"] == "sqlalchemy.exc.IntegrityError"
    assert any(frame.endswith(" send_code") for frame in exception["frames"])
    assert rejected_email not in server.read_log()


def test_library_message_is_redacted():
    script = (
        "import logging; from kasklaar.logs import configure_logging; configure_logging();"
        "logging.getLogger('library').error('to <%s> code %s key %s', "
        "\"o'neil+kas@example.com\", '012345', 'eyJhbGc.eyJzaWQ.c2ln')"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=BACKEND_DIRECTORY)

    assert json.loads(output)["event"] == "to <[redacted]> code [redacted] key [redacted]"
