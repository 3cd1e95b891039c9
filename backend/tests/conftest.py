"""Tests share one migrated database. Each creates a business of its own, and none is deleted."""

from dataclasses import replace
from unittest.mock import patch

import httpx
import pytest
import time_machine

from dev.server.databases import create_temporary_database, migrate_database
from dev.server.mailers import InMemoryMailer
from kasklaar.adapters.disk_media_store import DiskMediaStore
from kasklaar.app import create_app
from tests.support.api_user import ApiUser
from tests.support.databases import execute_sql
from tests.support.decimals import assert_two_decimals
from tests.support.smtp_inbox import SmtpInbox
from tests.support.times import CURRENT_TIME

JWT_SECRET = "test-secret-of-at-least-32-characters"


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def mailer():
    return InMemoryMailer()


@pytest.fixture(scope="session")
def inbox():
    """Receives the mail of a server that uses the production mailer."""
    with SmtpInbox() as inbox:
        yield inbox


@pytest.fixture(scope="session")
async def app(database_url, mailer, tmp_path_factory):
    app = create_app(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        mailer=mailer,
        media_store=DiskMediaStore(tmp_path_factory.mktemp("media")),
    )
    # A cleanup job that starts before a test sets the clock back would delete that test's sessions.
    with patch("kasklaar.app.Scheduler"):
        async with app.router.lifespan_context(app):
            yield app


@pytest.fixture
async def client(app, database_url):
    # All tests share one client address, so its counters would add up across tests.
    await execute_sql(database_url, "DELETE FROM rate_limit_counters")
    transport = httpx.ASGITransport(app)
    hooks = {"response": [assert_two_decimals]}
    async with httpx.AsyncClient(
        transport=transport, base_url="http://api", event_hooks=hooks
    ) as client:
        yield client


@pytest.fixture
async def owner(client, mailer):
    """The owner of a new business with the shop Centrum."""
    user = await ApiUser.sign_in(client, mailer)
    return await user.create_business()


@pytest.fixture
async def employee(owner):
    return await owner.add_member("employee")


@pytest.fixture
async def manager(owner):
    return await owner.add_member("manager")


@pytest.fixture
async def other_shop_id(owner):
    """A second shop, Noord, to which `employee` and `manager` are not assigned."""
    return (await owner.submit("/shops", name="Noord"))["id"]


@pytest.fixture
def inject_mailer(app):
    """Replace the application's mailer until the test ends."""
    resources = app.state.resources

    def set_mailer(mailer):
        app.state.resources = replace(resources, mailer=mailer)

    yield set_mailer
    app.state.resources = resources


@pytest.fixture
def clock():
    """Start the server's clock at CURRENT_TIME. It keeps running."""
    with time_machine.travel(CURRENT_TIME.timestamp()) as traveller:
        yield traveller
