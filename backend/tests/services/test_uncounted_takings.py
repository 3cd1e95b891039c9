import pytest

from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def uncounted_shift(owner, employee):
    """Its takings of 700 are in the next count, at 16:00."""
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    await owner.force_close(shift, get_time("12:00"))
    await owner.work_hours("12:00", "16:00", "1700", balance_srd="1000")
    return shift


async def record_takings(owner):
    return await owner.create_movement(
        "cash_in", "700", occurred_at=get_time("16:00"), is_uncounted_takings=True
    )


async def send_late_close(employee, shift):
    await employee.close_shift(shift, "700", balance_srd="700", clock_out_at=get_time("12:00"))


async def list_differences(owner):
    return [shift["adjusted_difference_srd"] for shift in await owner.list_items("/shifts")]


async def test_takings_explain_the_overage_of_the_next_count(owner, uncounted_shift):
    await record_takings(owner)
    assert await list_differences(owner) == ["0.00", None]


async def test_takings_count_once_when_the_close_arrives_later(owner, employee, uncounted_shift):
    await record_takings(owner)
    await send_late_close(employee, uncounted_shift)
    assert await list_differences(owner) == ["0.00", "0.00"]


async def test_takings_count_once_when_the_close_arrived_first(owner, employee, uncounted_shift):
    await send_late_close(employee, uncounted_shift)
    await record_takings(owner)
    assert await list_differences(owner) == ["0.00", "0.00"]


async def test_late_close_keeps_an_ordinary_movement(owner, employee, uncounted_shift):
    await owner.create_movement("cash_in", "50", occurred_at=get_time("16:00"))
    await send_late_close(employee, uncounted_shift)
    [movement] = await owner.list_items("/cash-movements")
    assert not movement["voided"]
