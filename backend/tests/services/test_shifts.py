import pytest

from tests.support.api_user import assert_fields, create_client_id, read_error
from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def test_employee_lists_only_their_own_shifts(owner, employee):
    await owner.work_shift()
    shift = await employee.work_shift()
    assert await employee.list_items("/shifts") == [shift]


async def test_filter_on_a_shop_outside_the_scope_gives_an_empty_list(
    owner, manager, other_shop_id
):
    await owner.work_shift(shop_id=other_shop_id)
    assert await manager.list_items("/shifts", shop_id=other_shop_id) == []


async def test_status_filter_selects_flagged_shifts(owner):
    await owner.work_shift()
    flagged_shift = await owner.work_shift("100")
    assert await owner.list_items("/shifts", status="flagged") == [flagged_shift]


async def test_date_filter_uses_the_clock_in_in_suriname_time(owner):
    late_shift = await owner.work_hours("23:00", "23:59", day=10)
    await owner.work_hours("00:00", "01:00", day=11)
    assert await owner.list_items("/shifts", start_date="2025-09-10", end_date="2025-09-10") == [
        late_shift
    ]


async def test_review_removes_the_red_badge(manager, employee):
    shift = await employee.work_shift("100")
    assert_fields(
        await manager.submit(f"/shifts/{shift['id']}/review"),
        status="reviewed",
        reviewed_by=manager.member_id,
        has_discrepancy=False,
        review_reason=None,
    )


async def test_open_shift_cannot_be_reviewed(owner):
    shift = await owner.clock_in()
    assert read_error(await owner.post(f"/shifts/{shift['id']}/review")) == (
        422,
        "shift_still_open",
    )


@pytest.mark.parametrize("action", ["review", "adjustments", "force-close"])
async def test_manager_cannot_act_on_their_own_shift(manager, action):
    shift = await manager.work_shift()
    body = {
        "client_id": create_client_id(),
        "amount_srd": "5",
        "reason": "Recounted",
        "clock_out_at": get_time("20:00"),
    }
    response = await manager.post(f"/shifts/{shift['id']}/{action}", **body)
    assert read_error(response) == (422, "self_approval_forbidden")
