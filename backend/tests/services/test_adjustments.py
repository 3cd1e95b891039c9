import asyncio

import pytest

from tests.support.api_user import assert_fields, create_client_id, read_error
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def post_adjustment(user, shift, **fields):
    return await user.post(
        f"/shifts/{shift['id']}/adjustments",
        client_id=create_client_id(),
        reason="Recounted",
        **fields,
    )


@pytest.mark.parametrize(
    ("counted_srd", "amount_srd", "expected_difference"),
    [("900", "100", "-100.00"), ("1100", "-100", "100.00")],
)
async def test_adjustment_keeps_the_original_difference(
    owner, counted_srd, amount_srd, expected_difference
):
    shift = await owner.work_shift(counted_srd, balance_srd="1000")
    assert_fields(
        await owner.adjust_shift(shift, amount_srd=amount_srd),
        difference_srd=expected_difference,
        adjusted_difference_srd="0.00",
        status="flagged",
    )


async def test_concurrent_duplicates_adjust_once(owner):
    shift = await owner.work_shift()
    fields = {"client_id": create_client_id(), "amount_srd": "10"}
    await asyncio.gather(*(owner.adjust_shift(shift, **fields) for _ in range(3)))
    assert (await owner.get_shift(shift))["adjusted_difference_srd"] == "10.00"


async def test_concurrent_adjustments_add_up(owner, manager, employee):
    shift = await employee.work_shift()
    await asyncio.gather(
        *(user.adjust_shift(shift, amount_srd="10") for user in [owner, manager] * 2)
    )
    assert (await owner.get_shift(shift))["adjusted_difference_srd"] == "40.00"


@pytest.mark.parametrize(
    ("affects_till", "expected_difference"), [(True, "0.00"), (False, "100.00")]
)
async def test_miscount_returns_unless_the_adjustment_affects_the_till(
    owner, affects_till, expected_difference
):
    shift = await owner.work_shift("900", balance_srd="1000")
    await owner.adjust_shift(shift, amount_srd="100", affects_till=affects_till)
    assert (await owner.work_shift("1000"))["difference_srd"] == expected_difference


async def test_adjustment_that_affects_the_till_reconciles_the_next_count(owner):
    shift = await owner.work_shift("900", balance_srd="1000")
    next_shift = await owner.work_shift("1000")
    await owner.adjust_shift(shift, amount_srd="100", affects_till=True)
    assert (await owner.get_shift(next_shift))["adjusted_difference_srd"] == "0.00"


async def test_commission_adjustment_reaches_the_report(owner):
    shift = await owner.work_shift(commission_srd="5250")
    shift = await owner.adjust_shift(shift, adjustment_type="commission", amount_srd="-4725")
    assert shift["commission_srd"] == "5250.00"
    assert (await owner.get_month_totals())["commission_srd"] == "525.00"


async def test_hours_adjustment_uses_the_wage_at_the_shift(owner, employee):
    shift = await employee.work_hours("08:00", "16:00")
    await owner.update_member(employee, hourly_wage_srd="60")
    await owner.adjust_shift(shift, adjustment_type="hours", hours="-1.5")
    assert_fields(await owner.get_month_totals(), hours="6.50", labor_cost_srd="325.00")


@pytest.mark.parametrize(
    "fields",
    [
        {"adjustment_type": "hours", "hours": "-8.01"},
        {"adjustment_type": "commission", "amount_srd": "-150.01"},
    ],
)
async def test_adjusted_value_cannot_become_negative(owner, fields):
    shift = await owner.work_hours("08:00", "16:00", commission_srd="150")
    assert read_error(await post_adjustment(owner, shift, **fields)) == (
        422,
        "adjusted_value_negative",
    )


async def test_open_shift_takes_no_adjustment(owner):
    response = await post_adjustment(owner, await owner.clock_in(), amount_srd="5")
    assert read_error(response) == (422, "shift_still_open")


async def test_uncounted_shift_takes_no_cash_adjustment(owner):
    shift = await owner.clock_in(clock_in_at=get_time("08:00"))
    await owner.force_close(shift, get_time("16:00"))
    assert read_error(await post_adjustment(owner, shift, amount_srd="5")) == (
        422,
        "shift_not_counted",
    )


async def test_employee_sees_the_adjustment_without_its_author(manager, employee):
    shift = await employee.work_shift()
    await manager.adjust_shift(shift, amount_srd="5")
    [adjustment] = (await employee.get_shift(shift))["adjustments"]
    assert_fields(adjustment, amount_srd="5.00", created_by_name=None)
