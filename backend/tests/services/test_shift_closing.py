import asyncio
from datetime import timedelta

import pytest

from tests.support.api_user import assert_fields, create_client_id, read_error
from tests.support.fixtures import load_fixture
from tests.support.times import CURRENT_TIME, get_time, parse_time

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize("case", load_fixture("shift-totals.json"), ids=lambda case: case["name"])
async def test_close_computes_the_shared_cases(owner, case):
    await owner.patch(f"/businesses/{owner.business_id}", tolerance_srd=case["tolerance_srd"])
    await owner.update_member(owner, hourly_wage_srd=case["wage_at_shift_srd"])
    await owner.work_hours("08:00", "09:00", case["opening_float_srd"], day=1)
    clock_in_at = CURRENT_TIME - timedelta(seconds=case["duration_seconds"])
    shift = await owner.work_shift(
        clock_in_at=clock_in_at.isoformat(),
        clock_out_at=CURRENT_TIME.isoformat(),
        balance_srd=case["balance_srd"],
        coins_srd=case["coins_srd"],
        banknotes=[
            {"denomination": int(denomination), "quantity": quantity}
            for denomination, quantity in case["banknotes"].items()
        ],
    )
    assert_fields(shift, **case["expected"])


async def test_detail_lists_the_counted_banknotes_and_coins(owner):
    shift = await owner.get_shift(await owner.work_shift("1012.50"))
    assert shift["banknote_counts"] == [
        {"denomination": 500, "quantity": 2, "amount_srd": "1000.00"},
        {"denomination": 10, "quantity": 1, "amount_srd": "10.00"},
        {"denomination": 0, "quantity": 0, "amount_srd": "2.50"},
    ]


async def test_close_requires_an_uploaded_photo(owner):
    body = await owner.build_close(await owner.clock_in(), sheet_photo_id=create_client_id())
    assert read_error(await owner.post("/shifts/close", **body)) == (404, "not_found")


async def test_concurrent_duplicate_closes_return_one_count(owner):
    body = await owner.build_close(await owner.clock_in(), "100")
    shifts = await asyncio.gather(*(owner.submit("/shifts/close", **body) for _ in range(4)))
    assert shifts == await owner.list_items("/shifts") * 4


async def test_only_one_of_two_different_closes_is_stored(owner):
    shift = await owner.clock_in()
    bodies = [await owner.build_close(shift, amount) for amount in ("100", "200")]
    responses = await asyncio.gather(*(owner.post("/shifts/close", **body) for body in bodies))
    assert sorted(map(read_error, responses)) == [(200, None), (409, "shift_already_closed")]


async def test_concurrent_closes_get_gapless_slip_numbers(owner, other_shop_id):
    closes = []
    for shop_id in [owner.shop_id, other_shop_id] * 3:
        member = await owner.add_member(shop_ids=[shop_id])
        closes.append((member, await member.build_close(await member.clock_in())))
    shifts = await asyncio.gather(
        *(member.submit("/shifts/close", **body) for member, body in closes)
    )
    assert sorted(shift["slip_number"] for shift in shifts) == [1, 2, 3, 4, 5, 6]


async def test_force_close_takes_no_slip_number(owner):
    await owner.force_close(await owner.clock_in(clock_in_at=get_time("08:00")), get_time("09:00"))
    assert (await owner.work_shift())["slip_number"] == 1


async def test_later_tolerance_change_keeps_the_status(owner):
    shift = await owner.work_shift("20")
    await owner.patch(f"/businesses/{owner.business_id}", tolerance_srd="5")
    assert_fields(
        await owner.get_shift(shift), status="closed", tolerance_srd="25.00", has_discrepancy=False
    )


async def test_offline_close_counts_the_hours_until_the_tap(employee):
    shift = await employee.work_hours("08:00", "16:00", day=15)
    assert_fields(shift, hours="8.00", labor_cost_srd="400.00", review_reason=None)


async def test_detail_holds_the_time_of_receipt(owner):
    shift = await owner.get_shift(await owner.work_hours("08:00", "16:00", day=15))
    assert parse_time(shift["close_received_at"]) >= CURRENT_TIME


async def test_slow_phone_clock_at_clock_in_does_not_change_the_hours(owner, clock):
    slow_time = get_time("18:00")
    clock.move_to(CURRENT_TIME.timestamp(), tick=False)
    shift = await owner.clock_in(clock_in_at=slow_time, headers={"X-Device-Time": slow_time})
    clock.shift(timedelta(hours=8))
    close_time = get_time("04:00", day=18)
    shift = await owner.close_shift(
        shift, clock_out_at=close_time, headers={"X-Device-Time": close_time}
    )
    assert shift["hours"] == "8.00"


async def test_clock_out_before_clock_in_is_replaced(owner):
    shift = await owner.work_hours("12:00", "11:00")
    assert_fields(shift, hours="8.00", review_reason="time_replaced")


async def test_close_after_a_replaced_clock_in_keeps_the_count(owner):
    shift = await owner.work_hours("23:00", "16:00", "10")
    assert_fields(shift, hours="0.00", counted_cash_srd="10.00", review_reason="time_replaced")


async def test_close_after_more_than_24_hours_is_refused(owner):
    shift = await owner.clock_in(clock_in_at=get_time("08:00", day=15))
    body = await owner.build_close(shift, clock_out_at=get_time("08:00:01", day=16))
    assert read_error(await owner.post("/shifts/close", **body)) == (422, "shift_too_long")


async def test_overlapping_shifts_of_one_member_both_enter_the_review_queue(owner):
    await owner.work_hours("08:00", "12:00")
    await owner.work_hours("11:00", "15:00")
    assert await owner.list_review_reasons() == ["overlapping", "overlapping"]


async def test_adjacent_shifts_do_not_overlap(owner):
    await owner.work_hours("08:00", "12:00")
    await owner.work_hours("12:00", "15:00")
    assert await owner.list_review_reasons() == []


async def test_deactivated_member_closes_the_shift_that_they_started(owner, employee):
    shift = await employee.clock_in()
    await owner.update_member(employee, status="deactivated")
    assert (await employee.close_shift(shift, "10"))["counted_cash_srd"] == "10.00"


async def test_force_close_sets_hours_and_leaves_cash_figures_null(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    assert_fields(
        await owner.force_close(shift, get_time("16:00")),
        status="closed",
        force_closed=True,
        hours="8.00",
        labor_cost_srd="400.00",
        commission_srd=None,
        counted_cash_srd=None,
        difference_srd=None,
        review_reason="force_closed",
    )


@pytest.mark.parametrize(
    ("time_of_day", "expected_code"),
    [("07:59", "validation_error"), ("21:00", "time_out_of_range")],
)
async def test_force_close_refuses_an_impossible_time(owner, time_of_day, expected_code):
    shift = await owner.clock_in(clock_in_at=get_time("08:00"))
    response = await owner.post(
        f"/shifts/{shift['id']}/force-close", clock_out_at=get_time(time_of_day)
    )
    assert read_error(response) == (422, expected_code)


async def test_force_close_refuses_a_closed_shift(owner):
    shift = await owner.work_hours("08:00", "16:00")
    response = await owner.post(
        f"/shifts/{shift['id']}/force-close", clock_out_at=get_time("17:00")
    )
    assert read_error(response) == (409, "shift_already_closed")


async def test_late_close_fills_in_the_count_and_keeps_the_forced_clock_out(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00", day=15))
    await owner.force_close(shift, get_time("16:00", day=15))
    body = await employee.build_close(
        shift, "1900", balance_srd="2000", clock_out_at=get_time("09:00")
    )
    assert_fields(
        await employee.submit("/shifts/close", **body),
        hours="8.00",
        force_closed=True,
        difference_srd="-100.00",
        status="flagged",
        sheet_photo_id=body["sheet_photo_id"],
    )


async def test_late_commission_replaces_the_one_adjusted_in_meanwhile(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    await owner.force_close(shift, get_time("16:00"))
    await owner.adjust_shift(shift, adjustment_type="commission", amount_srd="140")
    await employee.close_shift(shift, commission_srd="150")
    detail = await owner.get_shift(shift)
    assert detail["adjusted_commission_srd"] == "150.00"
    assert [item["amount_srd"] for item in detail["adjustments"]] == ["140.00", "-140.00"]


async def test_late_close_returns_a_reviewed_shift_to_the_review_queue(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    await owner.force_close(shift, get_time("16:00"))
    await owner.submit(f"/shifts/{shift['id']}/review")
    await employee.close_shift(shift)
    assert await owner.list_review_reasons() == ["late_count"]


async def test_close_that_races_a_force_close_keeps_the_count(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    body = await employee.build_close(shift, "10")
    await asyncio.gather(
        owner.post(f"/shifts/{shift['id']}/force-close", clock_out_at=get_time("16:00")),
        employee.submit("/shifts/close", **body),
    )
    assert (await owner.get_shift(shift))["counted_cash_srd"] == "10.00"


async def test_close_on_a_server_whose_clock_lags_the_clock_in_is_stored(owner, clock):
    shift = await owner.clock_in()
    clock.shift(timedelta(seconds=-5))
    assert (await owner.close_shift(shift))["hours"] == "0.00"


async def test_duplicate_closes_that_race_their_clock_in_give_no_server_error(owner):
    for _ in range(10):
        client_id = create_client_id()
        body = await owner.build_close({"client_id": client_id})
        _shift, *responses = await asyncio.gather(
            owner.clock_in(client_id=client_id),
            *(owner.post("/shifts/close", **body) for _ in range(3)),
        )
        assert {response.status_code for response in responses} <= {200, 404}
        await owner.submit("/shifts/close", **body)
