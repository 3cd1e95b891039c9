import pytest

from tests.support.api_user import assert_fields

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def september(owner, employee, other_shop_id):
    """Three shifts with differences of +10, -100 and 0, and two expenses."""
    await employee.work_hours(
        "08:00", "16:00", "1010", day=1, balance_srd="1000", commission_srd="600"
    )
    await employee.work_hours("08:00", "12:30", "910", day=2, commission_srd="450.50")
    await owner.work_hours("08:00", "10:00", day=9, shop_id=other_shop_id, commission_srd="100")
    await owner.create_expense("300", date="2025-09-02", category="rent")
    await owner.create_expense("25.25", date="2025-09-30", shop_id=other_shop_id)
    await owner.create_expense("70", date="2025-08-31")
    return await owner.fetch("/reports", period="month", date="2025-09-17")


async def test_month_totals_follow_the_net_result_formula(september):
    assert_fields(
        september["totals"],
        shift_count=3,
        commission_srd="1150.50",
        hours="14.50",
        labor_cost_srd="625.00",
        expenses_srd="325.25",
        net_result_srd="200.25",
    )


async def test_shortages_and_overages_do_not_cancel(september):
    assert_fields(
        september["totals"], difference_srd="-90.00", shortage_srd="-100.00", overage_srd="10.00"
    )


async def test_report_is_split_by_day(september):
    days = [day["totals"]["net_result_srd"] for day in september["daily_totals"]]
    assert (len(days), days[:3]) == (30, ["200.00", "-74.50", "0.00"])


async def test_report_is_split_by_shop(september):
    shops = [shop["totals"]["net_result_srd"] for shop in september["shop_totals"]]
    assert shops == ["125.50", "74.75"]


async def test_report_is_split_by_category(september):
    assert september["category_totals"] == [
        {"category": "rent", "expenses_srd": "300.00"},
        {"category": "supplies", "expenses_srd": "25.25"},
    ]


async def test_shortage_above_the_tolerance_counts_as_a_short_shift(september):
    assert september["short_shift_count"] == 1


async def test_tolerated_shortages_do_not_add_up_to_a_short_shift(owner):
    await owner.work_hours("08:00", "12:00", balance_srd="25")
    await owner.work_hours("12:00", "16:00", balance_srd="25")
    report = await owner.fetch("/reports", period="day", date="2025-09-17")
    assert (report["totals"]["shortage_srd"], report["short_shift_count"]) == ("-50.00", 0)


async def test_report_holds_the_net_result_of_the_previous_period(september):
    assert september["previous_net_result_srd"] == "-70.00"


async def test_shop_filter_limits_the_totals(owner, september, other_shop_id):
    report = await owner.fetch("/reports", period="month", date="2025-09-01", shop=other_shop_id)
    assert report["totals"]["net_result_srd"] == "74.75"


async def test_manager_totals_exclude_other_shops(manager, september):
    assert (await manager.get_month_totals())["net_result_srd"] == "125.50"


@pytest.mark.parametrize("period", ["day", "week", "month"])
async def test_night_shift_counts_on_the_sunday_of_its_clock_in(owner, period):
    await owner.work_shift(clock_in_at="2025-09-01T10:00+09:00", clock_out_at="2025-09-01T05:00Z")
    reports = [
        await owner.fetch("/reports", period=period, date=date)
        for date in ("2025-08-31", "2025-09-01")
    ]
    assert [report["totals"]["hours"] for report in reports] == ["4.00", "0.00"]


async def test_raise_applies_only_to_later_shifts(owner, employee):
    await employee.work_hours("08:00", "16:00", day=1)
    await owner.update_member(employee, hourly_wage_srd="60")
    await employee.work_hours("08:00", "16:00", day=2)
    assert (await owner.get_month_totals())["labor_cost_srd"] == "880.00"


async def test_shift_with_two_adjustments_counts_its_commission_once(owner):
    shift = await owner.work_shift(commission_srd="150")
    await owner.adjust_shift(shift, amount_srd="5")
    await owner.adjust_shift(shift, amount_srd="-2")
    assert_fields(
        await owner.get_month_totals(), commission_srd="150.00", adjusted_difference_srd="3.00"
    )
