import errno
import os
import socket
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import httpx
import pytest
from pydantic import AnyUrl, NameEmail

from kasklaar import database
from kasklaar.adapters import mailer as mailer_module
from kasklaar.adapters.disk_media_store import DiskMediaStore
from kasklaar.adapters.mailer import SmtpMailer
from kasklaar.adapters.s3_media_store import S3MediaStore
from kasklaar.app import create_app
from kasklaar.errors import ServiceUnavailableError
from tests.support.api_user import ApiUser, create_client_id, create_email, read_error
from tests.support.databases import execute_sql
from tests.support.production_server import AWS_VARIABLES
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def database_proxy(database_url):
    url = urlsplit(database_url)
    async with TcpProxy(url.hostname, url.port or 5432) as proxy:
        yield proxy


@pytest.fixture
async def smtp_proxy(inbox):
    async with TcpProxy("127.0.0.1", inbox.port) as proxy:
        yield proxy


@pytest.fixture
async def owner(database_url, database_proxy, smtp_proxy, inbox, tmp_path, monkeypatch):
    """The owner on an app that reaches PostgreSQL and SMTP through the proxies."""
    monkeypatch.setattr(database, "QUERY_TIMEOUT_SECONDS", 2)
    url = urlsplit(database_url)
    credentials = url.netloc.rpartition("@")[0]
    app = create_app(
        database_url=url._replace(netloc=f"{credentials}@127.0.0.1:{database_proxy.port}").geturl(),
        jwt_secret="outage-test-secret-of-32-characters",
        mailer=SmtpMailer(
            AnyUrl(f"smtp://127.0.0.1:{smtp_proxy.port}"), NameEmail("", "kasklaar@example.com")
        ),
        media_store=DiskMediaStore(tmp_path),
    )
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")
    async with app.router.lifespan_context(app), client:
        yield await (await ApiUser.sign_in(client, inbox)).create_business()


@asynccontextmanager
async def refuse_connections(proxy):
    await proxy.stop()
    yield
    await proxy.start()


@asynccontextmanager
async def withhold_responses(proxy):
    proxy.pause()
    yield
    proxy.resume()


def raise_disk_full(_descriptor):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.mark.parametrize("interrupt", [refuse_connections, withhold_responses])
async def test_close_returns_503_during_database_outage_and_succeeds_after(
    owner, database_proxy, interrupt
):
    body = await owner.build_close(await owner.clock_in())

    async with interrupt(database_proxy):
        response = await owner.post("/shifts/close", **body)

    assert read_error(response) == (503, "database_unavailable")
    assert (await owner.submit("/shifts/close", **body))["slip_number"] == 1


async def test_health_returns_503_during_database_outage(owner, database_proxy):
    async with refuse_connections(database_proxy):
        assert read_error(await owner.get("/health")) == (503, "database_unavailable")


async def test_first_request_after_database_restart_succeeds(owner, database_url, database_proxy):
    async with refuse_connections(database_proxy):
        # Runs the event loop, in which the pooled connections see that they were closed.
        await execute_sql(database_url, "SELECT 1")

    assert (await owner.get("/me")).status_code == 200


@pytest.mark.parametrize("interrupt", [refuse_connections, withhold_responses])
async def test_code_request_returns_503_during_smtp_outage_and_succeeds_after(
    owner, smtp_proxy, monkeypatch, interrupt
):
    async with interrupt(smtp_proxy):
        with monkeypatch.context() as patch:
            patch.setattr(mailer_module, "SMTP_TIMEOUT_SECONDS", 0.2)
            response = await owner.post("/auth/code", email=owner.email)

    assert read_error(response) == (503, "mail_unavailable")
    assert (await owner.post("/auth/code", email=owner.email)).status_code == 204


async def test_invite_stores_no_member_during_smtp_outage(owner, smtp_proxy):
    invite = {"email": create_email(), "display_name": "Co-owner", "role": "owner"}

    async with refuse_connections(smtp_proxy):
        response = await owner.post("/members", **invite)

    assert read_error(response) == (503, "mail_unavailable")
    assert len((await owner.fetch("/members"))["items"]) == 1
    assert (await owner.post("/members", **invite)).is_success


async def test_upload_stores_nothing_on_full_disk_and_succeeds_after(
    owner, database_url, tmp_path, monkeypatch
):
    client_id = create_client_id()

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        response = await owner.post_photo(client_id=client_id)

    assert read_error(response) == (503, "media_unavailable")
    assert list(tmp_path.rglob("*.*")) == []
    assert not await execute_sql(database_url, "SELECT FROM photos WHERE client_id = $1", client_id)
    assert (await owner.post_photo(client_id=client_id)).status_code == 201


async def test_photo_returns_503_while_media_directory_is_missing(owner, tmp_path):
    path = f"/media/{await owner.upload_photo()}"

    moved_directory = tmp_path.rename(tmp_path.with_suffix(".moved"))
    response = await owner.get(path)
    moved_directory.rename(tmp_path)

    assert read_error(response) == (503, "media_unavailable")
    assert (await owner.get(path)).status_code == 200


async def test_s3_store_raises_media_unavailable_when_endpoint_refuses_connections(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        endpoint_url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
        for name, value in {**AWS_VARIABLES, "AWS_ENDPOINT_URL_S3": endpoint_url}.items():
            monkeypatch.setenv(name, value)

        with pytest.raises(ServiceUnavailableError) as raised:
            await S3MediaStore("bucket", "photos").write_file("photo.jpg", b"content")

    assert raised.value.code == "media_unavailable"
