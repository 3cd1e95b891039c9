import asyncio

import pytest

from tests.support.api_user import assert_fields, read_error

pytestmark = pytest.mark.usefixtures("clock")


async def test_deactivated_member_has_no_membership_in_me(owner, employee):
    await owner.update_member(employee, status="deactivated")
    assert_fields(await employee.fetch("/me"), member=None, business=None)


async def test_history_of_a_member_who_left_stays(owner, employee):
    await employee.work_shift()
    await employee.post("/me/leave")
    assert len(await owner.list_items("/shifts", member_id=employee.member_id)) == 1


async def test_reactivated_member_clocks_in_again(owner, employee):
    await owner.update_member(employee, status="deactivated")
    await owner.update_member(employee, status="active")
    assert (await employee.clock_in())["status"] == "open"


@pytest.mark.parametrize("change", [{"role": "manager"}, {"status": "deactivated"}])
async def test_last_owner_cannot_be_removed(owner, employee, change):
    response = await owner.patch(f"/members/{owner.member_id}", **change)
    assert read_error(response) == (422, "last_owner_required")


async def test_last_owner_cannot_leave_a_business_with_records(owner):
    await owner.create_expense()
    assert read_error(await owner.post("/me/leave")) == (422, "last_owner_required")


async def test_last_owner_leaves_an_empty_business(owner):
    assert (await owner.post("/me/leave")).status_code == 204


async def test_one_of_two_owners_who_leave_at_once_remains(owner, employee):
    second_owner = await owner.add_member("owner")
    responses = await asyncio.gather(owner.post("/me/leave"), second_owner.post("/me/leave"))
    assert sorted(response.status_code for response in responses) == [204, 422]


@pytest.mark.parametrize("change", [{"role": "manager"}, {"hourly_wage_srd": "51"}])
async def test_manager_cannot_change_a_role_or_wage(manager, employee, change):
    response = await manager.patch(f"/members/{employee.member_id}", **change)
    assert read_error(response) == (403, "forbidden")


async def test_manager_may_submit_an_unchanged_role_and_wage(manager, employee):
    member = await manager.update_member(
        employee, display_name="Ravi", role="employee", hourly_wage_srd="50"
    )
    assert member["display_name"] == "Ravi"


async def test_manager_cannot_change_their_own_assignments(manager, other_shop_id):
    response = await manager.patch(f"/members/{manager.member_id}", shop_ids=[other_shop_id])
    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("role", ["owner", "manager"])
async def test_manager_cannot_change_an_owner_or_another_manager(owner, manager, role):
    member = await owner.add_member(role)
    response = await manager.patch(f"/members/{member.member_id}", display_name="Changed")
    assert read_error(response) == (403, "forbidden")


async def test_manager_sees_only_their_own_shops_of_a_member(owner, manager, other_shop_id):
    await owner.add_member(shop_ids=[owner.shop_id, other_shop_id])
    assert (await manager.list_items("/members"))[0]["shop_ids"] == [owner.shop_id]


async def test_manager_edit_keeps_the_assignments_to_other_shops(owner, manager, other_shop_id):
    member = await owner.add_member(shop_ids=[owner.shop_id, other_shop_id])
    await manager.update_member(member, shop_ids=[])
    assert (await member.fetch("/me"))["member"]["shop_ids"] == [other_shop_id]
