import asyncio

import pytest

from kasklaar.limits import MAX_PHOTO_BODY_BYTES
from tests.deployment.services import Caddy
from tests.support.api_user import ApiUser, create_jpeg, read_error
from tests.support.databases import execute_sql
from tests.support.live_events import receive_event, subscribe_to_events
from tests.support.production_server import ProductionServer


@pytest.fixture(scope="module")
async def server(tmp_path_factory, database_url, inbox):
    directory = tmp_path_factory.mktemp("server")
    async with ProductionServer(directory, database_url, inbox.url) as server:
        yield server


@pytest.fixture(scope="module")
async def caddy(tmp_path_factory, server):
    async with Caddy(tmp_path_factory.mktemp("caddy"), [server.port]) as caddy:
        yield caddy


@pytest.fixture
async def owner(caddy, inbox):
    async with caddy.create_client() as client:
        yield await (await ApiUser.sign_in(client, inbox)).create_business()


async def test_https_response_has_hsts(owner):
    response = await owner.get("/me")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


async def test_plain_http_is_redirected_to_https(caddy, owner):
    response = await owner.client.get(f"{caddy.plain_url}/health")

    assert response.status_code == 308
    assert response.headers["Location"].startswith("https://localhost")


async def test_close_reaches_secure_websocket(caddy, owner):
    ssl_context = caddy.create_ssl_context()
    async with subscribe_to_events(caddy.events_url, owner.token, ssl=ssl_context) as websocket:
        shift = await owner.work_shift()

        assert (await receive_event(websocket, "shift.closed"))["entity_id"] == shift["id"]


async def test_json_is_compressed_and_photo_is_not(owner):
    shift = await owner.work_shift()

    json_response = await owner.get("/shifts")
    photo_response = await owner.get(f"/media/{shift['sheet_photo_id']}")

    assert json_response.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in photo_response.headers


async def test_upload_near_size_limit_is_accepted(owner):
    response = await owner.post_photo(create_jpeg().ljust(MAX_PHOTO_BODY_BYTES - 1024))

    assert response.status_code == 201


async def test_upload_above_size_limit_is_refused(caddy, owner):
    # httpx reads only after it has sent the whole body, by which time Caddy may have disconnected.
    ssl_context = caddy.create_ssl_context()
    reader, writer = await asyncio.open_connection("localhost", caddy.port, ssl=ssl_context)

    writer.write(
        f"POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {owner.token}\r\n"
        "Content-Type: multipart/form-data; boundary=part\r\n"
        f"Content-Length: {MAX_PHOTO_BODY_BYTES + 1}\r\n\r\n".encode()
    )
    writer.write(bytes(MAX_PHOTO_BODY_BYTES + 1))
    status_line = await asyncio.wait_for(reader.readline(), 30)
    writer.transport.abort()

    assert status_line.startswith(b"HTTP/1.1 413")


async def test_client_cannot_choose_its_rate_limit_address(database_url, owner):
    await owner.post("/auth/code", email=owner.email, headers={"X-Forwarded-For": "203.0.113.7"})

    query = "SELECT key FROM rate_limit_counters WHERE starts_with(key, 'code_requests_per_ip')"
    keys = [row["key"] for row in await execute_sql(database_url, query)]
    assert keys == ["code_requests_per_ip:127.0.0.1"]


async def test_stopped_server_gives_503_and_no_request_in_log(caddy, server, owner):
    server.kill()
    response = await owner.get(f"/{owner.email}")
    await server.start()

    assert read_error(response) == (503, "internal_error")
    assert owner.email not in caddy.read_log()
    assert (await owner.get("/me")).status_code == 200
