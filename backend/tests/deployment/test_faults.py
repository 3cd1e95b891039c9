"""Phones close shifts while the server is killed and PostgreSQL is restarted at random."""

import asyncio
import os
import random
import ssl
from collections import Counter
from contextlib import AsyncExitStack
from dataclasses import dataclass, field
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest
from PIL import Image

from dev.server.databases import migrate_database
from tests.deployment.services import PostgresCluster
from tests.deployment.simulated_phones import (
    AcknowledgedClose,
    LiveDashboard,
    RetryingTransport,
    close_shifts,
    get_photo_size,
)
from tests.support.api_user import ApiUser
from tests.support.databases import execute_sql
from tests.support.processes import wait_until
from tests.support.production_server import ProductionServer

CLOSE_COUNT = int(os.environ.get("FAULT_TEST_CLOSE_COUNT", "5000"))
BUSINESS_COUNT = 5
PHONES_PER_BUSINESS = 10
SEED = 2027
FAULT_INTERVAL_SECONDS = (2, 8)
TIMEOUT_SECONDS = 1800

STORED_CLOSES_SQL = """
    SELECT id::text, slip_number, counted_cash_srd, sheet_photo_id::text FROM shifts
"""
BANKNOTE_SUMS_SQL = "SELECT shift_id::text, sum(amount_srd) FROM banknote_counts GROUP BY 1"


@dataclass
class FaultRun:
    cluster: PostgresCluster
    server: ProductionServer
    dashboards: list[LiveDashboard] = field(default_factory=list)
    closes_by_owner: dict[ApiUser, list[AcknowledgedClose]] = field(default_factory=dict)
    fault_counts: Counter[str] = field(default_factory=Counter)
    retry_counts: Counter[str] = field(default_factory=Counter)

    @property
    def closes(self):
        return [close for closes in self.closes_by_owner.values() for close in closes]


async def inject_faults(run, phones):
    generator = random.Random(SEED)
    faults = [
        ("server killed", run.server.kill, run.server),
        ("PostgreSQL crashed", run.cluster.kill, run.cluster),
        ("PostgreSQL shut down", run.cluster.shut_down, run.cluster),
    ]
    while True:
        for name, stop_service, service in generator.sample(faults, len(faults)):
            await asyncio.wait([phones], timeout=generator.uniform(*FAULT_INTERVAL_SECONDS))
            if phones.done():
                return
            await asyncio.to_thread(stop_service)
            await service.start()
            run.fault_counts[name] += 1


async def run_phones(run, employees_with_owner):
    async with asyncio.TaskGroup() as tasks:
        for index, (employee, owner) in enumerate(employees_with_owner):
            amounts = range(index + 1, CLOSE_COUNT + 1, len(employees_with_owner))
            tasks.create_task(close_shifts(employee, amounts, run.closes_by_owner[owner]))


async def create_businesses(run, inbox, stack):
    """Return each employee with their owner. Every user has a connection of their own."""
    ssl_context = ssl.create_default_context()

    async def create_client():
        transport = RetryingTransport(run.retry_counts, ssl_context)
        client = httpx.AsyncClient(base_url=run.server.url, transport=transport, timeout=30)
        return await stack.enter_async_context(client)

    employees_with_owner = []
    for _ in range(BUSINESS_COUNT):
        owner = await (await ApiUser.sign_in(await create_client(), inbox)).create_business()
        run.closes_by_owner[owner] = []
        run.dashboards.append(LiveDashboard(run.server.events_url, owner))
        stack.callback(asyncio.create_task(run.dashboards[-1].listen_forever()).cancel)
        for _ in range(PHONES_PER_BUSINESS):
            employee = await owner.add_member("employee")
            employee.client = await create_client()
            employees_with_owner.append((employee, owner))
    return employees_with_owner


@pytest.fixture(scope="module")
async def run(tmp_path_factory, inbox):
    async with AsyncExitStack() as stack:
        cluster_directory = Path(stack.enter_context(TemporaryDirectory()))
        cluster = await stack.enter_async_context(PostgresCluster(cluster_directory))
        migrate_database(cluster.url)
        server = ProductionServer(tmp_path_factory.mktemp("server"), cluster.url, inbox.url)
        run = FaultRun(cluster, await stack.enter_async_context(server))
        employees_with_owner = await create_businesses(run, inbox, stack)
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            phones = tasks.create_task(run_phones(run, employees_with_owner))
            tasks.create_task(inject_faults(run, phones))
        print(f"\nfaults={dict(run.fault_counts)}\nretries={dict(run.retry_counts)}")
        yield run


async def test_each_kind_of_fault_occurred(run):
    assert len(run.fault_counts) == 3


async def test_every_acknowledged_close_is_stored_exactly_once(run):
    stored_closes = [tuple(row) for row in await execute_sql(run.cluster.url, STORED_CLOSES_SQL)]

    assert len(run.closes) == CLOSE_COUNT
    assert sorted(stored_closes) == sorted(run.closes)


async def test_every_close_has_its_banknote_counts(run):
    banknote_sums = dict(map(tuple, await execute_sql(run.cluster.url, BANKNOTE_SUMS_SQL)))

    assert banknote_sums == {close.shift_id: close.counted_cash_srd for close in run.closes}


async def test_slip_numbers_have_no_gap(run):
    for closes in run.closes_by_owner.values():
        assert sorted(close.slip_number for close in closes) == list(range(1, len(closes) + 1))


async def test_every_close_has_its_photo(run):
    for owner, closes in run.closes_by_owner.items():
        for close in closes:
            response = await owner.get(f"/media/{close.photo_id}")
            image = Image.open(BytesIO(response.content)).convert("RGB")
            assert image.size == get_photo_size(close.counted_cash_srd)


async def test_live_events_resume_after_database_restart_without_server_restart(run):
    await wait_until(lambda: all(dashboard.is_subscribed for dashboard in run.dashboards))
    dashboard = run.dashboards[0]
    subscription_count = dashboard.subscription_count

    run.cluster.kill()
    await run.cluster.start()
    await wait_until(lambda: dashboard.subscription_count > subscription_count)
    shift = await dashboard.owner.work_shift()

    assert await wait_until(lambda: shift["id"] in dashboard.closed_shift_ids)
