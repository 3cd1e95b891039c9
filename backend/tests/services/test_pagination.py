from base64 import urlsafe_b64encode

import pytest

from tests.support.api_user import assert_fields, read_error
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def test_pages_hold_each_record_once_when_times_are_equal(owner):
    movements = [
        await owner.create_movement("cash_in", "5", occurred_at=get_time("08:00")) for _ in range(5)
    ]
    items = await owner.list_items("/cash-movements", limit=2)
    assert sorted(item["id"] for item in items) == sorted(item["id"] for item in movements)


async def test_new_record_does_not_shift_the_next_page(owner):
    oldest_expense = await owner.create_expense()
    await owner.create_expense()
    first_page = await owner.fetch("/expenses", limit=1)
    await owner.create_expense()
    second_page = await owner.fetch("/expenses", limit=1, cursor=first_page["next_cursor"])
    assert_fields(second_page, items=[oldest_expense], next_cursor=None)


async def test_malformed_cursor_is_a_validation_error(owner):
    contents = [b"5", b"[]", b"{", b'["x", "y"]', b"[null, null]", b"[1e99, 1]", b"\xff"]
    for cursor in ["", "a", "é", *(urlsafe_b64encode(content).decode() for content in contents)]:
        assert read_error(await owner.get("/shifts", cursor=cursor)) == (422, "validation_error"), (
            cursor
        )


@pytest.mark.parametrize("limit", [0, 201])
async def test_limit_is_bounded(owner, limit):
    assert read_error(await owner.get("/shifts", limit=limit)) == (422, "validation_error")
