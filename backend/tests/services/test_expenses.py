import asyncio

import pytest

from tests.support.api_user import assert_fields, create_client_id, read_error, read_json
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def post_void(user, expense):
    return await user.post(f"/expenses/{expense['id']}/void", reason="Entered twice")


async def test_concurrent_duplicates_are_booked_once(owner):
    fields = {"client_id": create_client_id(), "paid_from_till": True}
    await asyncio.gather(owner.create_expense(**fields), owner.create_expense(**fields))
    assert (await owner.fetch("/expenses"))["total_srd"] == "300.00"
    assert await owner.get_opening_float() == "-300.00"


async def test_voided_expense_stays_listed_outside_the_totals(owner):
    await post_void(owner, await owner.create_expense())
    page = await owner.fetch("/expenses")
    assert_fields(page["items"][0], voided=True, void_reason="Entered twice")
    assert (page["total_srd"], (await owner.get_month_totals())["expenses_srd"]) == ("0.00", "0.00")


async def test_voided_expense_cannot_be_edited(owner):
    expense = await owner.create_expense()
    await post_void(owner, expense)
    response = await owner.patch(f"/expenses/{expense['id']}", amount_srd="1")
    assert read_error(response) == (409, "already_voided")


async def get_audited_change(user, expense, field_name):
    [entry] = (await user.fetch(f"/expenses/{expense['id']}"))["audit_entries"]
    return entry["action"], entry["before"][field_name], entry["after"][field_name]


async def test_edit_is_audited_with_before_and_after(owner):
    expense = await owner.create_expense()
    await owner.patch(f"/expenses/{expense['id']}", amount_srd="250")
    assert await get_audited_change(owner, expense, "amount_srd") == ("update", "300.00", "250.00")


async def test_void_is_audited_with_before_and_after(owner):
    expense = await owner.create_expense()
    await post_void(owner, expense)
    assert await get_audited_change(owner, expense, "voided") == ("void", False, True)


async def test_edit_without_a_change_is_not_audited(owner):
    fields = {"amount_srd": "300", "paid_from_till": True, "paid_at": get_time("10:00")}
    expense = await owner.create_expense(**fields)
    read_json(await owner.patch(f"/expenses/{expense['id']}", **fields))
    assert await owner.list_items("/audit-entries") == []


async def test_null_clears_the_note_and_keeps_the_amount(owner):
    expense = await owner.create_expense(note="Paper")
    response = await owner.patch(f"/expenses/{expense['id']}", note=None, amount_srd=None)
    assert_fields(read_json(response), note=None, amount_srd="300.00")


async def test_total_covers_all_pages_of_the_filtered_list(owner, other_shop_id):
    for day, amount_srd in [(1, "1"), (2, "20"), (3, "300"), (4, "4000")]:
        await owner.create_expense(amount_srd, date=f"2025-09-0{day}")
    await owner.create_expense("7", date="2025-09-02", shop_id=other_shop_id)
    page = await owner.fetch(
        "/expenses", shop_id=owner.shop_id, start_date="2025-09-02", end_date="2025-09-03", limit=1
    )
    assert page["total_srd"] == "320.00"


async def test_manager_cannot_move_an_expense_to_another_shop(manager, other_shop_id):
    expense = await manager.create_expense()
    response = await manager.patch(f"/expenses/{expense['id']}", shop_id=other_shop_id)
    assert read_error(response) == (404, "not_found")


async def test_expense_leaves_the_till_alone_by_default(owner):
    await owner.create_expense()
    assert await owner.get_opening_float() == "0.00"


@pytest.mark.parametrize(
    ("change", "expected_float", "expected_net_result"),
    [
        ({}, "700.00", "-300.00"),
        ({"amount_srd": "250"}, "750.00", "-250.00"),
        ({"paid_from_till": False}, "1000.00", "-300.00"),
    ],
)
async def test_till_expense_moves_float_and_net_result(
    owner, change, expected_float, expected_net_result
):
    await owner.work_shift("1000")
    expense = await owner.create_expense(paid_from_till=True)
    read_json(await owner.patch(f"/expenses/{expense['id']}", **change))
    assert await owner.get_opening_float() == expected_float
    assert (await owner.get_month_totals())["net_result_srd"] == expected_net_result


async def test_void_of_a_till_expense_voids_its_movement(owner):
    await post_void(owner, await owner.create_expense(paid_from_till=True))
    assert [movement["voided"] for movement in await owner.list_items("/cash-movements")] == [True]


async def test_movement_of_an_expense_cannot_be_voided_by_itself(owner):
    await owner.create_expense(paid_from_till=True)
    [movement] = await owner.list_items("/cash-movements")
    response = await owner.post(f"/cash-movements/{movement['id']}/void", reason="Wrong")
    assert read_error(response) == (422, "movement_linked_to_expense")


async def test_payment_before_an_earlier_count_explains_its_shortage(owner):
    shift = await owner.work_hours("08:00", "16:00", "700", balance_srd="1000")
    await owner.create_expense(paid_from_till=True, paid_at=get_time("12:00"))
    assert (await owner.get_shift(shift))["adjusted_difference_srd"] == "0.00"


async def test_edit_after_the_count_adds_one_adjustment(owner):
    expense = await owner.create_expense(paid_from_till=True)
    shift = await owner.work_shift("750", balance_srd="1000")
    await owner.patch(f"/expenses/{expense['id']}", amount_srd="250")
    [adjustment] = (await owner.get_shift(shift))["adjustments"]
    assert_fields(adjustment, amount_srd="-50.00", reconciliation_cause="edited_expense")


async def test_expenses_moved_between_shops_at_once_do_not_deadlock(owner, other_shop_id):
    first = await owner.create_expense("300", paid_from_till=True)
    second = await owner.create_expense("20", paid_from_till=True, shop_id=other_shop_id)
    await asyncio.gather(
        owner.patch(f"/expenses/{first['id']}", shop_id=other_shop_id),
        owner.patch(f"/expenses/{second['id']}", shop_id=owner.shop_id),
    )
    assert await owner.get_opening_float() == "-20.00"


async def test_manager_edit_that_changes_their_own_count_needs_confirmation(owner, manager):
    expense = await owner.create_expense(paid_from_till=True)
    await manager.work_shift("600", balance_srd="1000")
    read_json(await manager.patch(f"/expenses/{expense['id']}", amount_srd="400"))
    assert "unconfirmed_movement" in await owner.list_review_reasons()


async def test_manager_cannot_void_a_till_expense_of_their_own_count(owner, manager):
    expense = await owner.create_expense(paid_from_till=True)
    await manager.work_shift("700", balance_srd="1000")
    assert read_error(await post_void(manager, expense)) == (422, "self_approval_forbidden")


async def test_movement_follows_the_edited_note_of_its_expense(owner):
    expense = await owner.create_expense(paid_from_till=True, note="Paper")
    await owner.patch(f"/expenses/{expense['id']}", note="Ink")
    movements = await owner.list_items("/cash-movements")
    assert [movement["note"] for movement in movements if not movement["voided"]] == ["Ink"]
