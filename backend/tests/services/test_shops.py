import pytest

pytestmark = pytest.mark.usefixtures("clock")


async def test_owner_has_a_new_shop_at_once(owner, other_shop_id):
    assert [shop["name"] for shop in (await owner.fetch("/me"))["shops"]] == ["Centrum", "Noord"]


async def test_renamed_shop_shows_on_its_earlier_shifts(owner):
    shift = await owner.work_shift()
    await owner.patch(f"/shops/{owner.shop_id}", name="Zuid")
    assert (await owner.get_shift(shift))["shop_name"] == "Zuid"


async def test_shift_can_be_closed_after_its_shop_is_deactivated(owner):
    shift = await owner.clock_in()
    await owner.patch(f"/shops/{owner.shop_id}", active=False)
    assert (await owner.close_shift(shift))["status"] == "closed"
