import pytest

from tests.support.times import get_time

pytestmark = pytest.mark.usefixtures("clock")


async def list_running_amounts(user, page_size):
    entries = await user.list_items(f"/shops/{user.shop_id}/cash-book", limit=page_size)
    return [entry["running_amount_srd"] for entry in reversed(entries)]


@pytest.mark.parametrize("page_size", [1, 2, 50])
async def test_running_amount_follows_counts_and_movements(owner, page_size):
    await owner.create_movement("cash_in", "500", occurred_at=get_time("07:00"))
    await owner.work_hours("08:00", "12:00", "2510")
    await owner.create_movement("bank_deposit", "2000", occurred_at=get_time("13:00"))
    voided = await owner.create_movement("cash_out", "70", occurred_at=get_time("14:00"))
    await owner.submit(f"/cash-movements/{voided['id']}/void", reason="Entered twice")
    await owner.create_expense("10", paid_from_till=True)
    assert await list_running_amounts(owner, page_size) == [
        "500.00",
        "2510.00",
        "510.00",
        "510.00",
        "500.00",
    ]


@pytest.mark.parametrize("page_size", [1, 3])
async def test_movements_at_the_instant_of_a_count_precede_it(owner, page_size):
    await owner.work_hours("08:00", "12:00", "290")
    for _ in range(3):
        await owner.create_movement("cash_in", "100", occurred_at=get_time("12:00"))
    assert await list_running_amounts(owner, page_size) == ["100.00", "200.00", "300.00", "290.00"]


@pytest.mark.parametrize("page_size", [1, 2])
async def test_page_of_counts_from_several_days_skips_no_movement(owner, page_size):
    for day in (10, 11, 12):
        await owner.create_movement("cash_in", "5", occurred_at=get_time("22:00", day))
        await owner.work_hours("22:30", "23:30", f"{day}0", day=day)
    assert await list_running_amounts(owner, page_size) == [
        "5.00",
        "100.00",
        "105.00",
        "110.00",
        "115.00",
        "120.00",
    ]
