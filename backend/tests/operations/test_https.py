"""The server trusts loopback as a proxy, so these tests can report any client and scheme."""

import httpx
import pytest
from starlette.responses import Response
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from kasklaar.middleware.https import HttpsMiddleware
from tests.support.api_user import read_error

REMOTE_HTTP = {"X-Forwarded-For": "203.0.113.7", "X-Forwarded-Proto": "http"}
REMOTE_HTTPS = {"X-Forwarded-For": "203.0.113.7", "X-Forwarded-Proto": "https"}


async def test_plain_http_from_remote_client_is_refused(server_client):
    response = await server_client.get("/health", headers=REMOTE_HTTP)

    assert read_error(response) == (400, "https_required")


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_https_response_has_hsts(server_client, path):
    response = await server_client.get(path, headers=REMOTE_HTTPS)

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


async def test_plain_websocket_from_remote_client_is_refused(server):
    with pytest.raises(InvalidStatus) as raised:
        await connect(server.events_url, additional_headers=REMOTE_HTTP, proxy=None)

    assert raised.value.response.status_code == 400


async def test_secure_websocket_is_accepted_with_hsts(server):
    async with connect(server.events_url, additional_headers=REMOTE_HTTPS, proxy=None) as websocket:
        assert "Strict-Transport-Security" in websocket.response.headers


@pytest.mark.parametrize(
    ("client_host", "expected_status"),
    [("127.0.0.1", 200), ("::1", 200), ("::ffff:127.0.0.1", 200), ("10.0.0.2", 400), ("", 400)],
)
async def test_middleware_decides_by_peer_and_ignores_headers(client_host, expected_status):
    transport = httpx.ASGITransport(HttpsMiddleware(Response()), client=(client_host, 1234))
    headers = {"X-Forwarded-For": "127.0.0.1", "X-Forwarded-Proto": "https"}

    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://localhost/", headers=headers)

    assert response.status_code == expected_status
