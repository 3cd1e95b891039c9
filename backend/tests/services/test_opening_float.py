import pytest

from tests.support.api_user import assert_fields
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def test_float_is_per_shop(owner, other_shop_id):
    await owner.work_shift("2510")
    assert (await owner.work_shift(shop_id=other_shop_id))["opening_float_srd"] == "0.00"


async def test_bank_deposit_is_no_shortage(owner):
    await owner.work_shift("2510")
    await owner.create_movement("bank_deposit", "2000")
    assert (await owner.work_shift("1510", balance_srd="1000"))["difference_srd"] == "0.00"


async def test_handover_uses_the_count_after_the_clock_in(owner, employee):
    await owner.create_movement("cash_in", "500", occurred_at=get_time("07:00"))
    shift = await employee.clock_in(clock_in_at=get_time("13:55"))
    await owner.work_hours("08:00", "14:05", "2500", balance_srd="2000")
    shift = await employee.close_shift(shift, "3500", balance_srd="1000")
    assert_fields(shift, opening_float_srd="2500.00", difference_srd="0.00")


async def test_movement_at_the_instant_of_a_count_comes_before_it(owner):
    await owner.create_movement("cash_in", "500", occurred_at=get_time("16:00"))
    shift = await owner.work_hours("08:00", "16:00", "500")
    assert (shift["opening_float_srd"], await owner.get_opening_float()) == ("500.00", "500.00")


async def test_float_skips_a_force_closed_shift(owner):
    await owner.work_hours("06:00", "08:00", "2510")
    await owner.force_close(await owner.clock_in(clock_in_at=get_time("09:00")), get_time("12:00"))
    shift = await owner.get_shift(await owner.work_shift())
    assert_fields(shift, opening_float_srd="2510.00", follows_uncounted_shift=True)


async def test_only_the_first_count_follows_an_uncounted_shift(owner):
    await owner.force_close(await owner.clock_in(clock_in_at=get_time("09:00")), get_time("12:00"))
    await owner.work_shift()
    assert not (await owner.get_shift(await owner.work_shift()))["follows_uncounted_shift"]


async def test_float_lists_its_parts(owner, employee):
    await owner.work_hours("08:00", "12:00", "1000")
    await owner.create_movement("cash_out", "40")
    await owner.create_movement("cash_in", "15")
    parts = await employee.fetch(f"/shops/{owner.shop_id}/opening-float")
    assert parts["opening_float_srd"] == "975.00"
    assert parts["previous_count"]["counted_cash_srd"] == "1000.00"
    assert [movement["signed_amount_srd"] for movement in parts["movements"]] == ["-40.00", "15.00"]


async def test_member_unassigned_during_a_shift_still_reads_the_float(owner, employee):
    await employee.clock_in()
    await owner.update_member(employee, shop_ids=[])
    assert await employee.get_opening_float() == "0.00"
