from datetime import timedelta

import pytest

from tests.support.api_user import assert_fields

pytestmark = pytest.mark.usefixtures("clock")


async def test_new_business_has_one_shop_with_zero_totals(owner):
    [shop] = (await owner.fetch("/dashboard"))["shops"]
    assert set(shop["totals"].values()) == {0, "0.00"}
    assert_fields(shop, open_shift_count=0, closed_shift_count=0, has_cash_entries=False)


async def test_totals_cover_the_closed_shifts_of_today(owner, employee):
    await employee.work_hours("08:00", "16:00", day=16)
    await employee.work_hours("08:00", "12:00", "10")
    await employee.clock_in()
    await owner.create_expense("30")
    [shop] = (await owner.fetch("/dashboard"))["shops"]
    assert_fields(shop, open_shift_count=1, closed_shift_count=1)
    assert_fields(
        shop["totals"],
        hours="4.00",
        labor_cost_srd="200.00",
        difference_srd="10.00",
        expenses_srd="30.00",
    )


async def test_today_ends_at_midnight_in_suriname(owner, clock):
    clock.shift(timedelta(hours=3, minutes=58))
    assert (await owner.fetch("/dashboard"))["date"] == "2025-09-17"


async def test_red_badge_of_an_earlier_day_stays_on_an_inactive_shop(owner):
    shift = await owner.work_hours("08:00", "16:00", "100", day=1)
    await owner.patch(f"/shops/{owner.shop_id}", active=False)
    [shop] = (await owner.fetch("/dashboard"))["shops"]
    assert_fields(shop, flagged_shift_count=1, latest_flagged_shift_id=shift["id"])


async def test_manager_totals_exclude_other_shops(owner, manager, other_shop_id):
    await owner.create_expense("30", shop_id=other_shop_id)
    assert (await manager.fetch("/dashboard"))["totals"]["expenses_srd"] == "0.00"


async def test_shops_are_listed_by_name_in_any_letter_case(owner):
    await owner.submit("/shops", name="blauwgrond")
    await owner.submit("/shops", name="Zorg en Hoop")
    shops = (await owner.fetch("/dashboard"))["shops"]
    assert [shop["shop_name"] for shop in shops] == ["blauwgrond", "Centrum", "Zorg en Hoop"]


async def test_manager_without_shops_gets_zero_totals(owner, manager):
    await owner.update_member(manager, shop_ids=[])
    dashboard = await manager.fetch("/dashboard")
    assert (dashboard["shops"], dashboard["totals"]["net_result_srd"]) == ([], "0.00")
