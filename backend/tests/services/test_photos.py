import asyncio

import pytest

from tests.support.api_user import create_client_id, read_error, read_json

pytestmark = pytest.mark.usefixtures("clock")


async def test_repeated_upload_returns_the_same_photo(employee):
    client_id = create_client_id()
    responses = await asyncio.gather(*(employee.post_photo(client_id=client_id) for _ in range(3)))
    assert len({read_json(response)["photo_id"] for response in responses}) == 1


async def test_client_id_of_a_colleague_does_not_return_their_photo(owner, employee):
    client_id = create_client_id()
    first, second = [
        read_json(await user.post_photo(client_id=client_id)) for user in (owner, employee)
    ]
    assert first != second


async def test_unattached_photo_is_visible_only_to_its_uploader(owner, employee):
    path = f"/media/{await employee.upload_photo()}"
    assert [(await user.get(path)).status_code for user in (employee, owner)] == [200, 404]


async def test_receipt_is_visible_to_the_manager_and_not_to_an_employee(owner, manager, employee):
    expense = await owner.create_expense(receipt_photo_id=await owner.upload_photo())
    path = f"/media/{expense['receipt_photo_id']}"
    assert [(await user.get(path)).status_code for user in (manager, employee)] == [200, 404]


async def test_photo_of_a_colleague_cannot_be_attached(owner, employee):
    body = await employee.build_close(
        await employee.clock_in(), sheet_photo_id=await owner.upload_photo()
    )
    assert read_error(await employee.post("/shifts/close", **body)) == (404, "not_found")
