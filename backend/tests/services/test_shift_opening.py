import asyncio

import pytest

from tests.support.api_user import assert_fields, create_client_id, read_error
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def post_clock_in(user, **fields):
    defaults = {"client_id": create_client_id(), "shop_id": user.shop_id}
    return await user.post("/shifts", **defaults | fields)


async def test_clock_in_stores_the_wage_and_a_provisional_float(owner, employee):
    await owner.create_movement("cash_in", "500")
    shift = await employee.clock_in()
    assert_fields(
        shift, status="open", wage_at_shift_srd="50.00", opening_float_srd="500.00", hours=None
    )


async def test_clock_in_at_the_instant_of_a_count_starts_from_that_count(owner, employee):
    await owner.work_hours("08:00", "14:00", "2500")
    shift = await employee.clock_in(clock_in_at=get_time("14:00"))
    assert shift["opening_float_srd"] == "2500.00"


async def test_concurrent_clock_ins_open_one_shift(employee):
    responses = await asyncio.gather(*(post_clock_in(employee) for _ in range(5)))
    assert sorted(map(read_error, responses)) == [(201, None)] + [(409, "open_shift_exists")] * 4


async def test_concurrent_duplicates_return_one_shift(employee):
    client_id = create_client_id()
    shifts = await asyncio.gather(*(employee.clock_in(client_id=client_id) for _ in range(5)))
    assert len({shift["id"] for shift in shifts}) == 1


async def test_duplicate_is_recognized_before_other_rules(owner, employee):
    shift = await employee.clock_in()
    await owner.update_member(employee, shop_ids=[])
    assert (await employee.clock_in(client_id=shift["client_id"]))["id"] == shift["id"]


async def test_client_id_of_a_colleague_does_not_return_their_shift(owner, employee):
    shift = await owner.clock_in()
    own_shift = await employee.clock_in(client_id=shift["client_id"])
    assert own_shift["member_id"] == employee.member_id


async def test_clock_in_is_refused_at_an_unassigned_shop(employee, other_shop_id):
    response = await post_clock_in(employee, shop_id=other_shop_id)
    assert read_error(response) == (422, "shop_not_assigned")


async def test_clock_in_is_refused_at_an_inactive_shop(owner):
    await owner.patch(f"/shops/{owner.shop_id}", active=False)
    assert read_error(await post_clock_in(owner)) == (422, "shop_inactive")


async def test_clock_in_in_the_future_enters_the_review_queue(owner):
    await owner.clock_in(clock_in_at=get_time("23:00"))
    assert await owner.list_review_reasons() == ["time_replaced"]


async def test_me_returns_the_open_shift_and_its_shop(employee):
    shift = await employee.clock_in()
    assert_fields(await employee.fetch("/me"), open_shift=shift, last_shop_id=employee.shop_id)
