import json
from datetime import date, timedelta

import pytest
from websockets.asyncio.client import connect

from kasklaar import limits
from kasklaar.services import photos
from tests.support.api_user import create_client_id, create_email, create_jpeg, read_error
from tests.support.databases import execute_sql

CHUNK_BYTES = 16 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class LargeBody:
    """A body of 32 MiB without Content-Length, which counts the bytes that the server reads."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        yield FILE_PART_START
        for _ in range(2048):
            self.read_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


def request_code(user):
    return user.post("/auth/code", email=user.email)


def verify_wrong_code(user):
    return user.post("/auth/verify", email=create_email(), code="000000")


def invite_member(user):
    return user.post("/members", email=create_email(), display_name="Co-owner", role="owner")


def upload_photo(user):
    return user.post_photo()


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
async def test_json_body_limit(client, excess_bytes, expected_status):
    body = json.dumps({"email": create_email()}).ljust(limits.MAX_JSON_BODY_BYTES + excess_bytes)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(-1024, 201), (1, 413)])
async def test_photo_body_limit(owner, excess_bytes, expected_status):
    content = create_jpeg().ljust(limits.MAX_PHOTO_BODY_BYTES + excess_bytes)

    assert (await owner.post_photo(content)).status_code == expected_status


async def test_chunked_json_is_read_only_up_to_limit(client):
    body = LargeBody()

    response = await client.post("/shifts/close", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (413, "body_too_large")
    assert body.read_byte_count <= limits.MAX_JSON_BODY_BYTES + CHUNK_BYTES


async def test_chunked_upload_is_read_only_up_to_limit(client, owner):
    body = LargeBody()

    response = await client.post("/media", content=body, headers=owner.headers | MULTIPART_HEADERS)

    assert read_error(response) == (413, "body_too_large")
    assert body.read_byte_count <= limits.MAX_PHOTO_BODY_BYTES + CHUNK_BYTES


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_upload_is_not_read_before_authentication(client, headers):
    body = LargeBody()

    response = await client.post("/media", content=body, headers=headers | MULTIPART_HEADERS)

    assert (response.status_code, body.read_byte_count) == (401, 0)


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 201), (1, 422)])
async def test_name_length_limit(owner, excess, expected_status):
    response = await owner.post("/shops", name="é" * (limits.MAX_NAME_LENGTH + excess))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 422)])
async def test_text_length_limit(owner, excess, expected_status):
    expense = await owner.create_expense()

    note = "é" * (limits.MAX_TEXT_LENGTH + excess)
    response = await owner.patch(f"/expenses/{expense['id']}", note=note)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess", "is_accepted"), [(0, True), (1, False)])
async def test_banknote_quantity_limit(owner, excess, is_accepted):
    banknotes = [{"denomination": 500, "quantity": limits.MAX_BANKNOTE_QUANTITY + excess}]
    body = await owner.build_close(await owner.clock_in(), banknotes=banknotes)

    assert (await owner.post("/shifts/close", **body)).is_success == is_accepted


async def test_shops_per_member_limit(owner, employee):
    shop_ids = [create_client_id() for _ in range(limits.MAX_SHOPS_PER_MEMBER + 1)]

    response = await owner.patch(f"/members/{employee.member_id}", shop_ids=shop_ids)

    assert read_error(response) == (422, "validation_error")


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 422)])
async def test_page_size_limit(owner, excess, expected_status):
    response = await owner.get("/shifts", limit=limits.MAX_PAGE_SIZE + excess)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("excess", "expected_result"), [(0, (200, None)), (1, (422, "date_range_too_long"))]
)
async def test_date_range_limit(owner, excess, expected_result):
    start_date = date(2025, 1, 1)
    end_date = start_date + timedelta(days=limits.MAX_DATE_RANGE_DAYS - 1 + excess)

    response = await owner.get("/reports/staff", start_date=start_date, end_date=end_date)

    assert read_error(response) == expected_result


@pytest.mark.parametrize(
    ("limit", "send_request"),
    [
        (limits.CODE_REQUESTS_PER_EMAIL, request_code),
        (limits.CODE_REQUESTS_PER_IP, request_code),
        (limits.VERIFICATIONS_PER_IP, verify_wrong_code),
        (limits.INVITES_PER_ACCOUNT, invite_member),
        (limits.UPLOADS_PER_ACCOUNT, upload_photo),
    ],
    ids=lambda value: getattr(value, "name", ""),
)
async def test_rate_limit_refuses_excess_until_window_ends(
    database_url, owner, limit, send_request
):
    async def update_counter(assignment):
        statement = f"UPDATE rate_limit_counters SET {assignment} WHERE starts_with(key, $1)"
        await execute_sql(database_url, statement, limit.name)

    await send_request(owner)
    await update_counter(f"request_count = {limit.max_count - 1}")
    last_allowed_response = await send_request(owner)
    excess_response = await send_request(owner)
    await update_counter("expires_at = now() - interval '1 minute'")

    assert last_allowed_response.status_code != 429
    assert read_error(excess_response) == (429, "rate_limited")
    assert 0 < int(excess_response.headers["Retry-After"]) <= limit.window.total_seconds()
    assert (await send_request(owner)).status_code != 429


async def test_websocket_without_first_message_is_closed(server):
    async with connect(server.events_url, proxy=None) as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 1008


async def test_websocket_message_above_limit_is_refused_before_authentication(server):
    async with connect(server.events_url, proxy=None) as websocket:
        await websocket.send("x" * 4097)
        await websocket.wait_closed()

    assert websocket.close_code == 1009


async def test_upload_is_refused_while_too_many_wait_for_decoding(owner, monkeypatch):
    monkeypatch.setattr(photos, "MAX_WAITING_UPLOAD_COUNT", 0)
    assert read_error(await owner.post_photo()) == (503, "media_unavailable")
