import pytest

from tests.support.production_server import ProductionServer


# Stopped before other tests set the clock back: its cleanup job would delete their sessions.
@pytest.fixture(scope="package")
async def server(tmp_path_factory, database_url, inbox):
    directory = tmp_path_factory.mktemp("server")
    async with ProductionServer(directory, database_url, inbox.url) as server:
        yield server


@pytest.fixture(scope="package")
async def server_client(server):
    async with server.create_client() as client:
        yield client
