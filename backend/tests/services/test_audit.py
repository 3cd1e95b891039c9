import pytest

from tests.support.api_user import assert_fields

pytestmark = pytest.mark.usefixtures("clock")


async def test_tolerance_change_names_its_author_and_values(owner):
    await owner.patch(f"/businesses/{owner.business_id}", tolerance_srd="10")
    [entry] = await owner.list_items("/audit-entries")
    assert_fields(entry, entity="business", action="update", member_id=owner.member_id)
    assert (entry["before"]["tolerance_srd"], entry["after"]["tolerance_srd"]) == ("25.00", "10.00")


async def test_changes_to_members_and_shops_are_audited(owner, employee):
    await owner.update_member(employee, hourly_wage_srd="60")
    await owner.patch(f"/shops/{owner.shop_id}", name="Zuid")
    await employee.post("/me/leave")
    entries = await owner.list_items("/audit-entries")
    assert [(entry["entity"], entry["action"]) for entry in entries] == [
        ("member", "leave"),
        ("shop", "update"),
        ("member", "update"),
        ("member", "invite"),
    ]


async def test_adjustment_entry_holds_the_new_result(owner):
    shift = await owner.work_shift()
    await owner.adjust_shift(shift, amount_srd="5")
    [entry] = await owner.list_items("/audit-entries", entity_id=shift["id"])
    assert entry["after"]["adjusted_difference_srd"] == "5.00"


async def test_entries_are_filtered_by_person_and_kind(owner, manager):
    await owner.patch(f"/shops/{owner.shop_id}", name="Zuid")
    await manager.patch(f"/shops/{owner.shop_id}", name="West")
    await manager.add_member()
    [entry] = await owner.list_items("/audit-entries", entity="shop", member_id=manager.member_id)
    assert entry["after"]["name"] == "West"


async def test_manager_does_not_learn_of_other_shops(owner, manager, other_shop_id):
    await owner.add_member(shop_ids=[owner.shop_id, other_shop_id])
    expense = await owner.create_expense(shop_id=other_shop_id)
    await owner.patch(f"/expenses/{expense['id']}", shop_id=owner.shop_id)
    response = await manager.get("/audit-entries")
    assert expense["id"] in response.text
    assert other_shop_id not in response.text


async def test_manager_sees_the_removal_of_a_member_from_their_shop(manager, employee):
    await manager.update_member(employee, shop_ids=[])
    entry = (await manager.list_items("/audit-entries"))[0]
    assert (entry["before"]["shop_ids"], entry["after"]["shop_ids"]) == ([manager.shop_id], [])
