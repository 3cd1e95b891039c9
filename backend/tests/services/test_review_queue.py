import pytest

from tests.support.api_user import assert_fields
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    ("clock_in_time", "expected_reasons"), [("07:59", ["open_too_long"]), ("08:05", [])]
)
async def test_shift_enters_after_12_open_hours(owner, clock_in_time, expected_reasons):
    await owner.clock_in(clock_in_at=get_time(clock_in_time))
    assert await owner.list_review_reasons() == expected_reasons


async def test_adjustment_beyond_the_tolerance_enters_the_queue(owner):
    await owner.adjust_shift(await owner.work_shift(), amount_srd="-25.01")
    assert await owner.list_review_reasons() == ["adjusted_outside_tolerance"]


async def test_flagged_shift_stays_after_a_manual_adjustment(owner):
    await owner.adjust_shift(await owner.work_shift("100"), amount_srd="-100")
    assert await owner.list_review_reasons() == ["flagged"]


@pytest.fixture
async def mixed_queue(employee):
    shift = await employee.work_hours("08:00", "16:00", "100", day=1)
    await employee.clock_in()
    await employee.create_movement("cash_out", "5")
    await employee.request_correction(shift, amount_srd="-100")


@pytest.mark.usefixtures("mixed_queue")
async def test_pages_span_all_kinds_newest_first(owner):
    items = await owner.list_items("/review-queue", limit=1)
    assert [item["reason_code"] for item in items] == [
        "correction_requested",
        "unconfirmed_movement",
        "flagged",
    ]


@pytest.mark.usefixtures("mixed_queue")
async def test_counts_cover_all_pages(owner):
    assert_fields(await owner.fetch("/review-queue", limit=1), total_count=3, discrepancy_count=1)


async def test_counts_remain_on_a_page_that_has_become_empty(owner):
    older_shift = await owner.work_hours("08:00", "12:00", "100", day=1)
    await owner.work_hours("08:00", "12:00", "300", day=2)
    cursor = (await owner.fetch("/review-queue", limit=1))["next_cursor"]
    await owner.submit(f"/shifts/{older_shift['id']}/review")
    assert_fields(await owner.fetch("/review-queue", cursor=cursor), items=[], total_count=1)
