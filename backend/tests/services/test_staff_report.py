import pytest

from tests.support.api_user import assert_fields, read_error
from tests.support.times import CURRENT_TIME, get_time, parse_time

pytestmark = pytest.mark.usefixtures("clock")


async def get_staff_report(user):
    return await user.fetch("/reports/staff", start_date="2025-09-01", end_date="2025-09-30")


@pytest.fixture
async def worked_shifts(owner, employee):
    await employee.work_hours("08:00", "13:00", "76", day=7, balance_srd="100")
    await employee.work_hours("14:00", "19:00", "81", day=7)
    await owner.force_close(
        await employee.clock_in(clock_in_at=get_time("08:00", day=8)), get_time("16:00", day=8)
    )
    await owner.work_hours("08:00", "09:00", "81", day=9)


async def test_totals_are_per_member(owner, worked_shifts):
    report = await get_staff_report(owner)
    [totals] = [row["totals"] for row in report["members"] if row["member_name"] == "Employee"]
    assert_fields(
        totals,
        shift_count=3,
        hours="18.00",
        labor_cost_srd="900.00",
        shortage_srd="-24.00",
        overage_srd="5.00",
    )
    assert report["totals"]["hours"] == "19.00"


async def test_sunday_hours_and_overtime_add_up_the_shifts_of_a_day(owner, worked_shifts):
    assert_fields(
        (await get_staff_report(owner))["members"][0], sunday_hours="10.00", overtime_hours="1.50"
    )


async def test_daily_differences_skip_uncounted_days(owner, worked_shifts):
    differences = (await get_staff_report(owner))["members"][0]["daily_differences"]
    assert differences == [{"date": "2025-09-07", "adjusted_difference_srd": "-19.00"}]


async def test_own_hours_are_per_week_and_month(employee, worked_shifts):
    assert await employee.fetch("/me/hours") == {
        "weeks": [
            {"start_date": "2025-09-08", "shift_count": 1, "hours": "8.00"},
            {"start_date": "2025-09-01", "shift_count": 2, "hours": "10.00"},
        ],
        "months": [{"start_date": "2025-09-01", "shift_count": 3, "hours": "18.00"}],
    }


async def test_own_hours_start_with_a_complete_week(owner, clock):
    clock.move_to(parse_time("2024-09-05T20:00-03:00").timestamp())
    await owner.work_shift()
    clock.move_to(CURRENT_TIME.timestamp())
    hours = await owner.fetch("/me/hours")
    assert (len(hours["weeks"]), len(hours["months"])) == (0, 1)


async def test_empty_range_has_no_members(owner):
    assert (await get_staff_report(owner))["members"] == []


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [("2022-12-31", "validation_error"), ("2025-01-01", "date_range_too_long")],
)
async def test_invalid_range_is_refused(owner, end_date, expected_code):
    response = await owner.get("/reports/staff", start_date="2023-01-01", end_date=end_date)
    assert read_error(response) == (422, expected_code)
