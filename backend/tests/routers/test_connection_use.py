import asyncio
from datetime import timedelta

from kasklaar.database import POOL_SIZE
from kasklaar.domain.periods import get_current_date
from tests.support.api_user import ApiUser, create_email


class BlockingMailer:
    def __init__(self):
        self.is_sending = asyncio.Event()
        self.is_released = asyncio.Event()

    async def send_mail(self, _mail):
        self.is_sending.set()
        await self.is_released.wait()


async def get_dashboard_during_invites(owner, inject_mailer, invite_count):
    inject_mailer(mailer := BlockingMailer())
    invites = asyncio.gather(
        *(
            owner.post("/members", email=create_email(), display_name="Dewi", role="employee")
            for _ in range(invite_count)
        )
    )
    await mailer.is_sending.wait()
    response = await owner.get("/dashboard")
    mailer.is_released.set()
    await invites
    return response


async def test_invites_that_wait_for_smtp_leave_a_connection_free(owner, inject_mailer):
    response = await get_dashboard_during_invites(owner, inject_mailer, 2 * POOL_SIZE)

    assert response.status_code == 200


async def test_session_renewal_in_a_slow_write_blocks_no_read(clock, owner, inject_mailer):
    clock.shift(timedelta(days=2))

    response = await get_dashboard_during_invites(owner, inject_mailer, invite_count=1)

    assert response.status_code == 200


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
