import asyncio
import socket
from datetime import timedelta

import pytest
from pydantic import AnyUrl, NameEmail

from kasklaar.adapters.mailer import SmtpMailer
from kasklaar.services.sign_in import delete_expired_rows
from tests.support.api_user import create_email, read_error
from tests.support.databases import execute_sql

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
async def code(client, mailer, email):
    await client.post("/auth/code", json={"email": email})
    return mailer.get_latest_code(email)


@pytest.fixture
def verify_code(client, email):
    return lambda code: client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def send_wrong_codes(verify_code, code):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    return lambda count: asyncio.gather(*(verify_code(wrong_code) for _ in range(count)))


@pytest.fixture
def use_smtp_port(inject_mailer):
    def inject_smtp_mailer(port):
        url = AnyUrl(f"smtp://127.0.0.1:{port}")
        mailer = SmtpMailer(url, NameEmail("Kasklaar", "mail@example.com"))
        inject_mailer(mailer)

    return inject_smtp_mailer


async def test_code_is_stored_as_a_hash(database_url, email, code):
    [row] = await execute_sql(database_url, "SELECT * FROM sign_in_codes WHERE email = $1", email)
    assert row["code_hash"].startswith("$pbkdf2-sha256$")
    assert code not in row["code_hash"]


async def test_code_works_once_also_when_sent_twice_at_once(verify_code, code):
    responses = await asyncio.gather(verify_code(code), verify_code(code))
    assert sorted(map(read_error, responses)) == [(200, None), (401, "invalid_code")]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(
    verify_code, code, clock, minute_count, expected_status
):
    clock.shift(timedelta(minutes=minute_count))
    assert (await verify_code(code)).status_code == expected_status


async def test_code_is_bound_to_its_address(client, code):
    response = await client.post("/auth/verify", json={"email": create_email(), "code": code})
    assert read_error(response) == (401, "invalid_code")


async def test_letter_case_and_spaces_are_ignored(client, email, code):
    body = {"email": f" {email.upper()} ", "code": f" {code[:3]} {code[3:]}"}
    assert (await client.post("/auth/verify", json=body)).status_code == 200


async def test_four_failures_do_not_lock_the_address(send_wrong_codes, verify_code, code):
    await send_wrong_codes(4)
    assert (await verify_code(code)).status_code == 200


async def test_five_failures_lock_out_the_right_code(send_wrong_codes, verify_code, code):
    await send_wrong_codes(5)
    response = await verify_code(code)
    assert read_error(response) == (429, "sign_in_locked")
    assert 0 < int(response.headers["Retry-After"]) <= 301


async def test_parallel_guesses_get_five_attempts(send_wrong_codes):
    statuses = [response.status_code for response in await send_wrong_codes(12)]
    assert sorted(statuses) == [401] * 5 + [429] * 7


async def test_new_code_does_not_lift_the_lockout(client, send_wrong_codes, email):
    await send_wrong_codes(5)
    response = await client.post("/auth/code", json={"email": email})
    assert read_error(response) == (429, "sign_in_locked")


async def test_lockout_ends_after_five_minutes(send_wrong_codes, verify_code, code, clock):
    await send_wrong_codes(5)
    clock.shift(timedelta(minutes=5))
    assert (await verify_code(code)).status_code == 200


@pytest.mark.parametrize("table_name", ["sign_in_codes", "sign_in_lockouts"])
@pytest.mark.parametrize(("minute_count", "expected_row_count"), [(1, 1), (11, 0)])
async def test_cleanup_deletes_only_expired_rows(
    app, database_url, send_wrong_codes, email, clock, table_name, minute_count, expected_row_count
):
    await send_wrong_codes(1)
    clock.shift(timedelta(minutes=minute_count))
    async with app.state.resources.database.begin_transaction() as session:
        await delete_expired_rows(session)
    rows = await execute_sql(database_url, f"SELECT 1 FROM {table_name} WHERE email = $1", email)
    assert len(rows) == expected_row_count


async def test_code_from_a_real_smtp_server_signs_in(
    client, inbox, use_smtp_port, email, verify_code
):
    use_smtp_port(inbox.port)
    await client.post("/auth/code", json={"email": email})
    assert (await verify_code(inbox.get_latest_code(email))).status_code == 200


async def test_mail_failure_is_reported_and_keeps_the_earlier_code(
    client, use_smtp_port, email, code, verify_code
):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        use_smtp_port(unlistened_socket.getsockname()[1])
        response = await client.post("/auth/code", json={"email": email})
    assert read_error(response) == (503, "mail_unavailable")
    assert (await verify_code(code)).status_code == 200
