import asyncio

import pytest

from tests.support.api_user import assert_fields
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


def list_automatic_adjustments(shift):
    return [(row["reconciliation_cause"], row["amount_srd"]) for row in shift["adjustments"]]


@pytest.fixture
async def reconciled_shift(owner, employee):
    """The second shift of a handover, which arrived before the first."""
    await owner.create_movement("cash_in", "500", occurred_at=get_time("07:00"))
    shift = await employee.work_hours("13:55", "19:00", "3500", balance_srd="1000")
    await owner.work_hours("08:00", "14:05", "2500", balance_srd="2000")
    return await owner.get_shift(shift)


async def test_late_count_adjusts_the_next_shift_and_keeps_its_figures(reconciled_shift):
    assert_fields(
        reconciled_shift, difference_srd="2000.00", adjusted_difference_srd="0.00", status="flagged"
    )
    assert list_automatic_adjustments(reconciled_shift) == [("late_count", "-2000.00")]


async def test_explained_shift_has_no_red_badge(owner, reconciled_shift):
    assert reconciled_shift["review_reason"] == "explained"
    assert (await owner.fetch("/dashboard"))["shops"][0]["flagged_shift_count"] == 0


async def test_explained_shift_is_listed_apart_from_flagged_shifts(owner, reconciled_shift):
    (shift,) = await owner.list_items("/shifts", review_reason="explained")
    assert shift["id"] == reconciled_shift["id"]
    assert await owner.list_items("/shifts", review_reason="flagged") == []


async def test_closed_shift_that_turns_red_is_listed_as_flagged(owner):
    closed_shift = await owner.work_hours("09:00", "12:00", "500", balance_srd="500")
    await owner.create_movement("cash_in", "100", occurred_at=get_time("08:00"))
    (shift,) = await owner.list_items("/shifts", review_reason="flagged")
    assert shift["id"] == closed_shift["id"]
    assert await owner.list_items("/shifts", status="closed", has_discrepancy=False) == []


async def test_late_movement_adjusts_only_the_next_count(owner):
    await owner.work_hours("06:00", "08:00", "2510")
    shifts = [await owner.work_hours("09:00", "12:00", "510"), await owner.work_shift("510")]
    await owner.create_movement("bank_deposit", "2000", occurred_at=get_time("10:00"))
    adjustments = [list_automatic_adjustments(await owner.get_shift(shift)) for shift in shifts]
    assert adjustments == [[("late_movement", "2000.00")], []]


async def test_voided_movement_can_turn_a_closed_shift_red(owner):
    movement = await owner.create_movement("cash_out", "100")
    shift = await owner.work_shift("900", balance_srd="1000")
    await owner.submit(f"/cash-movements/{movement['id']}/void", reason="Never happened")
    assert_fields(
        await owner.get_shift(shift),
        status="closed",
        adjusted_difference_srd="-100.00",
        has_discrepancy=True,
    )


async def test_cash_in_reconciles_uncounted_takings(owner):
    await owner.force_close(await owner.clock_in(clock_in_at=get_time("08:00")), get_time("12:00"))
    shift = await owner.work_hours("12:00", "16:00", "1700", balance_srd="1000")
    await owner.create_movement("cash_in", "700", occurred_at=get_time("12:00"))
    assert (await owner.get_shift(shift))["adjusted_difference_srd"] == "0.00"


async def test_reconciled_shift_is_in_the_review_queue_until_reviewed_again(owner):
    shift = await owner.work_hours("08:00", "16:00")
    await owner.submit(f"/shifts/{shift['id']}/review")
    await owner.create_movement("cash_in", "5", occurred_at=get_time("12:00"))
    assert await owner.list_review_reasons() == ["reconciled_after_review"]
    await owner.submit(f"/shifts/{shift['id']}/review")
    assert await owner.list_review_reasons() == []


async def test_concurrent_closes_and_movements_do_not_miss_each_other(owner, employee, manager):
    requests = []
    for member, end_time, counted_srd in [
        (owner, "18:00", "2700"),
        (manager, "15:00", "1800"),
        (employee, "12:00", "1000"),
    ]:
        shift = await member.clock_in(clock_in_at=get_time("08:00"))
        body = await member.build_close(
            shift, counted_srd, balance_srd="1000", clock_out_at=get_time(end_time)
        )
        requests.append(member.submit("/shifts/close", **body))
    await asyncio.gather(
        *requests,
        owner.create_movement("bank_deposit", "200", occurred_at=get_time("13:00")),
        manager.create_movement("cash_out", "100", occurred_at=get_time("16:00")),
    )
    shifts = await owner.list_items("/shifts")
    assert [shift["adjusted_difference_srd"] for shift in shifts] == ["0.00"] * 3
