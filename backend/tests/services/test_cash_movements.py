import asyncio

import pytest

from tests.support.api_user import create_client_id, read_error, read_json
from tests.support.times import get_time, parse_time

pytestmark = pytest.mark.usefixtures("clock")


async def post_movement(user, **fields):
    defaults = {
        "client_id": create_client_id(),
        "shop_id": user.shop_id,
        "movement_type": "cash_out",
        "amount_srd": "100",
    }
    return await user.post("/cash-movements", **defaults | fields)


async def post_void(user, movement):
    return await user.post(f"/cash-movements/{movement['id']}/void", reason="Wrong amount")


async def test_concurrent_duplicates_count_once(owner):
    client_id = create_client_id()
    await asyncio.gather(
        *(owner.create_movement("cash_in", "500", client_id=client_id) for _ in range(4))
    )
    assert await owner.get_opening_float() == "500.00"


async def test_movement_is_no_part_of_the_net_result(owner):
    await owner.create_movement("bank_deposit", "2000")
    assert (await owner.get_month_totals())["net_result_srd"] == "0.00"


async def test_voided_movement_leaves_the_float(owner):
    await post_void(owner, await owner.create_movement("cash_in", "500"))
    assert await owner.get_opening_float() == "0.00"


async def test_second_void_is_refused(owner):
    movement = await owner.create_movement("cash_in", "500")
    await post_void(owner, movement)
    assert read_error(await post_void(owner, movement)) == (409, "already_voided")


async def test_entered_time_gets_no_clock_correction(owner):
    movement = await owner.create_movement(
        "cash_in",
        "5",
        occurred_at=get_time("10:00"),
        is_time_entered=True,
        headers={"X-Device-Time": get_time("18:00")},
    )
    assert parse_time(movement["occurred_at"]) == parse_time(get_time("10:00"))


async def test_employee_movement_counts_at_once_and_awaits_confirmation(owner, employee):
    await employee.clock_in()
    await employee.create_movement("cash_in", "100")
    assert await owner.get_opening_float() == "100.00"
    assert await owner.list_review_reasons() == ["unconfirmed_movement"]


@pytest.mark.parametrize("action", ["confirm", "void"])
async def test_decision_clears_the_review_queue(manager, employee, action):
    await employee.clock_in()
    movement = await employee.create_movement("cash_in", "100")
    await manager.submit(f"/cash-movements/{movement['id']}/{action}", reason="Checked")
    assert await manager.list_review_reasons() == []


@pytest.mark.parametrize("time_of_day", ["07:59", "16:01"])
async def test_employee_movement_outside_their_shift_is_refused(employee, time_of_day):
    await employee.work_hours("08:00", "16:00")
    response = await post_movement(employee, occurred_at=get_time(time_of_day))
    assert read_error(response) == (422, "movement_outside_shift")


async def test_movement_just_before_the_open_shift_moves_to_the_clock_in(employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    movement = await employee.create_movement("cash_in", "5", occurred_at=get_time("07:58"))
    assert movement["occurred_at"] == shift["clock_in_at"]


async def test_movement_long_before_the_open_shift_is_refused(employee):
    await employee.clock_in(clock_in_at=get_time("08:00"))
    response = await post_movement(employee, occurred_at=get_time("07:50"))
    assert read_error(response) == (422, "movement_outside_shift")


async def test_queued_movement_after_the_forced_clock_out_explains_the_late_count(owner, employee):
    shift = await employee.clock_in(clock_in_at=get_time("08:00"))
    await owner.force_close(shift, get_time("16:00"))
    await employee.create_movement("bank_deposit", "900", occurred_at=get_time("16:30"))
    shift = await employee.close_shift(
        shift, "100", balance_srd="1000", clock_out_at=get_time("17:00")
    )
    assert shift["difference_srd"] == "0.00"


@pytest.mark.parametrize("role", ["employee", "manager"])
async def test_queued_movement_arrives_after_the_shop_was_unassigned(owner, role):
    member = await owner.add_member(role)
    await member.clock_in()
    await owner.update_member(member, shop_ids=[])
    assert (await member.create_movement("cash_out", "5"))["needs_confirmation"]


async def test_manager_movement_before_a_colleagues_count_needs_no_confirmation(manager, employee):
    await manager.create_movement("cash_in", "100")
    await employee.work_shift("100")
    assert await manager.list_review_reasons() == []


async def test_manager_movement_during_their_own_shift_needs_confirmation(manager):
    await manager.clock_in()
    assert (await manager.create_movement("cash_out", "100"))["needs_confirmation"]


async def test_manager_movement_before_their_clock_in_needs_confirmation_once_they_count(manager):
    await manager.create_movement("cash_out", "100")
    await manager.work_shift("900", balance_srd="1000")
    assert await manager.list_review_reasons() == ["unconfirmed_movement"]


async def test_manager_cannot_confirm_their_own_movement(manager):
    await manager.clock_in()
    movement = await manager.create_movement("cash_out", "100")
    response = await manager.post(f"/cash-movements/{movement['id']}/confirm")
    assert read_error(response) == (422, "self_approval_forbidden")


async def test_manager_voids_their_unconfirmed_movement_before_their_count(manager):
    await manager.clock_in()
    movement = await manager.create_movement("cash_out", "100")
    assert read_json(await post_void(manager, movement))["voided"]


async def test_manager_cannot_void_a_movement_after_their_count(manager):
    shift = await manager.clock_in()
    movement = await manager.create_movement("cash_in", "100")
    await manager.close_shift(shift)
    assert read_error(await post_void(manager, movement)) == (422, "self_approval_forbidden")


async def test_manager_cannot_void_the_starting_cash_of_their_open_shift(owner, manager):
    movement = await owner.create_movement("cash_in", "500")
    await manager.clock_in()
    assert read_error(await post_void(manager, movement)) == (422, "self_approval_forbidden")


async def test_own_movement_needs_confirmation_when_the_manager_has_left(owner, manager):
    await manager.create_movement("cash_out", "500")
    shift = await manager.clock_in()
    await manager.post("/me/leave")
    await manager.close_shift(shift, balance_srd="500")
    assert await owner.list_review_reasons() == ["unconfirmed_movement"]
