import asyncio

import pytest

from tests.support.api_user import assert_fields, read_error

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def shift(employee):
    return await employee.work_hours("08:00", "16:00")


@pytest.fixture
async def correction(employee, shift):
    return await employee.request_correction(shift, adjustment_type="hours", hours="1")


async def test_open_request_is_in_the_review_queue(owner, correction):
    [item] = await owner.list_items("/review-queue")
    assert_fields(
        item, entity_id=correction["id"], reason_code="correction_requested", hours="1.00"
    )


async def test_repeated_request_returns_the_stored_one(employee, shift, correction):
    repeated = await employee.request_correction(
        shift, client_id=correction["client_id"], amount_srd="5"
    )
    assert repeated == correction


async def test_approval_creates_the_adjustment(manager, employee, shift, correction):
    await manager.submit(f"/correction-requests/{correction['id']}/approve")
    shift = await employee.get_shift(shift)
    assert shift["adjusted_hours"] == "9.00"
    assert_fields(
        shift["correction_requests"][0],
        status="approved",
        adjustment_id=shift["adjustments"][0]["id"],
    )


async def test_employee_sees_the_rejection_and_its_reason(owner, employee, correction):
    await owner.submit(f"/correction-requests/{correction['id']}/reject", reason="Shop was shut")
    [outcome] = await employee.list_items("/correction-requests")
    assert_fields(outcome, status="rejected", rejection_reason="Shop was shut", adjustment_id=None)


async def test_concurrent_approvals_adjust_once(owner, manager, shift, correction):
    path = f"/correction-requests/{correction['id']}/approve"
    responses = await asyncio.gather(owner.post(path), manager.post(path))
    assert sorted(map(read_error, responses)) == [(200, None), (409, "request_already_decided")]
    assert (await owner.get_shift(shift))["adjusted_hours"] == "9.00"


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_manager_cannot_decide_their_own_request(manager, action):
    correction = await manager.request_correction(await manager.work_shift(), amount_srd="5")
    response = await manager.post(f"/correction-requests/{correction['id']}/{action}", reason="No")
    assert read_error(response) == (422, "self_approval_forbidden")


async def test_approval_of_a_miscount_can_affect_the_till(owner, employee, shift):
    correction = await employee.request_correction(shift, amount_srd="100")
    await owner.submit(f"/correction-requests/{correction['id']}/approve", affects_till=True)
    assert await owner.get_opening_float() == "100.00"
