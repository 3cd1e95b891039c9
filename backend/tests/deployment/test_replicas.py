"""Two server processes on one PostgreSQL database and one S3 bucket."""

from collections import Counter

import pytest

from dev.server.databases import create_temporary_database, migrate_database
from kasklaar.services.sign_in import MAX_FAILURE_COUNT
from tests.deployment.services import BUCKET_NAME, Caddy, SeaweedFs
from tests.support.api_user import ApiUser, create_client_id, create_email, read_error
from tests.support.databases import execute_sql
from tests.support.live_events import receive_event, subscribe_to_events
from tests.support.processes import wait_until
from tests.support.production_server import ProductionServer
from tests.support.tcp_proxy import TcpProxy

JOB_TIMEOUT_SECONDS = 200


@pytest.fixture(scope="module")
async def database_url():
    """A database of its own, so that no other test's server holds the job lock."""
    async with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="module")
async def object_store(tmp_path_factory):
    async with SeaweedFs(tmp_path_factory.mktemp("seaweedfs")) as object_store:
        yield object_store


@pytest.fixture(scope="module")
async def store_proxy(object_store):
    async with TcpProxy("127.0.0.1", object_store.port) as proxy:
        yield proxy


@pytest.fixture(scope="module")
async def replicas(tmp_path_factory, database_url, inbox, store_proxy):
    first_replica, second_replica = (
        ProductionServer(
            tmp_path_factory.mktemp("replica"),
            database_url,
            inbox.url,
            MEDIA_STORAGE_URL=f"s3://{BUCKET_NAME}/photos",
            AWS_ENDPOINT_URL=f"http://127.0.0.1:{store_proxy.port}",
        )
        for _ in range(2)
    )
    async with first_replica, second_replica:
        yield first_replica, second_replica


@pytest.fixture
async def clients(replicas):
    async with replicas[0].create_client() as first, replicas[1].create_client() as second:
        yield first, second


@pytest.fixture
async def owner(clients, inbox):
    """An owner who calls the first replica."""
    return await (await ApiUser.sign_in(clients[0], inbox)).create_business()


def list_job_minutes(replica):
    records = replica.read_log_records()
    return [record["timestamp"][:16] for record in records if record["event"] == "job_finished"]


async def test_close_on_one_replica_reaches_dashboard_on_other(replicas, clients, owner):
    employee = await owner.add_member("employee")

    async with subscribe_to_events(replicas[1].events_url, owner.token) as websocket:
        shift = await employee.work_shift()
        event = await receive_event(websocket, "shift.closed")

    dashboard = (await clients[1].get("/dashboard", headers=owner.headers)).json()
    assert event["entity_id"] == shift["id"]
    assert dashboard["shops"][0]["closed_shift_count"] == 1


async def test_photo_loads_from_both_replicas(clients, object_store, owner):
    photo_id = (await owner.work_shift())["sheet_photo_id"]

    responses = [await each.get(f"/media/{photo_id}", headers=owner.headers) for each in clients]

    key = f"photos/{photo_id[:2]}/{photo_id}-full.jpg"
    stored_content = object_store.client.get_object(Bucket=BUCKET_NAME, Key=key)["Body"].read()
    assert [response.content for response in responses] == [stored_content, stored_content]


async def test_lockout_counts_attempts_on_both_replicas(clients):
    body = {"email": create_email(), "code": "000000"}
    for index in range(MAX_FAILURE_COUNT):
        await clients[index % 2].post("/auth/verify", json=body)

    errors = [read_error(await client.post("/auth/verify", json=body)) for client in clients]

    assert errors == [(429, "sign_in_locked")] * 2


async def test_sign_out_on_one_replica_closes_websocket_on_other(replicas, owner):
    async with subscribe_to_events(replicas[1].events_url, owner.token) as websocket:
        await owner.post("/auth/sign-out")

        assert await wait_until(lambda: websocket.close_code) == 4401


async def test_upload_returns_503_while_store_is_down_and_succeeds_after(
    database_url, store_proxy, owner
):
    client_id = create_client_id()

    await store_proxy.stop()
    response = await owner.post_photo(client_id=client_id)
    await store_proxy.start()

    assert read_error(response) == (503, "media_unavailable")
    assert not await execute_sql(database_url, "SELECT FROM photos WHERE client_id = $1", client_id)
    assert (await owner.post_photo(client_id=client_id)).status_code == 201


async def test_photo_returns_503_while_store_hangs_and_loads_after(store_proxy, owner):
    path = f"/media/{await owner.upload_photo()}"

    store_proxy.pause()
    response = await owner.get(path)
    store_proxy.resume()

    assert read_error(response) == (503, "media_unavailable")
    assert (await owner.get(path)).status_code == 200


async def test_caddy_serves_reads_while_one_replica_is_down(tmp_path, replicas, owner):
    caddy = Caddy(tmp_path, [replica.port for replica in replicas])
    async with caddy, caddy.create_client() as client:
        replicas[0].kill()
        responses = [await client.get("/me", headers=owner.headers) for _ in range(10)]
        await replicas[0].start()

    assert {response.status_code for response in responses} == {200}


async def test_scheduled_job_runs_once_a_minute(replicas):
    def count_runs_by_minute():
        return Counter(minute for replica in replicas for minute in list_job_minutes(replica))

    # The run of the second minute shows that neither replica is still busy with the first.
    await wait_until(lambda: len(count_runs_by_minute()) >= 2, JOB_TIMEOUT_SECONDS)

    assert set(count_runs_by_minute().values()) == {1}
