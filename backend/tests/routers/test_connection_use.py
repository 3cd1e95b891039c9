import asyncio

from kasklaar.database import POOL_SIZE
from kasklaar.domain.periods import get_current_date
from tests.support.api_user import ApiUser


async def test_more_invite_checks_than_connections_all_succeed(client, mailer):
    user = await ApiUser.sign_in(client, mailer)

    responses = await asyncio.gather(*(user.get("/me") for _ in range(3 * POOL_SIZE)))

    assert {response.status_code for response in responses} == {200}


async def test_export_holds_no_connection_while_the_worker_writes(app, owner, monkeypatch):
    pool = app.state.resources.database.engine.pool
    connection_counts = []

    async def write_empty_file(_database_url, write_document):
        connection_counts.append(pool.checkedout())
        write_document.args[-1].touch()

    monkeypatch.setattr("kasklaar.services.exports.run_in_worker", write_empty_file)
    today = get_current_date().isoformat()

    await owner.get("/exports/workbook", start_date=today, end_date=today)
    await owner.get("/exports/timesheet", start_date=today, end_date=today)

    assert connection_counts == [0, 0]
