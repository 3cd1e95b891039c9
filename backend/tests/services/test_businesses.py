import asyncio

import pytest

from tests.support.api_user import ApiUser, assert_fields, read_error

pytestmark = pytest.mark.usefixtures("clock")


async def test_creator_is_the_owner_of_one_shop(owner):
    me = await owner.fetch("/me")
    assert_fields(me["member"], role="owner", hourly_wage_srd="0.00", status="active")
    assert_fields(me["business"], currency="SRD", tolerance_srd="25.00")
    assert [shop["name"] for shop in me["shops"]] == ["Centrum"]


async def test_account_without_a_membership_reads_only_me(client, mailer):
    user = await ApiUser.sign_in(client, mailer)
    assert_fields(await user.fetch("/me"), member=None, business=None, shops=[])
    assert read_error(await user.get("/shops")) == (403, "forbidden")


async def test_double_submission_creates_one_business(client, mailer):
    user = await ApiUser.sign_in(client, mailer)
    responses = await asyncio.gather(
        *(user.post("/businesses", name="Palm", shop_name="Centrum") for _ in range(2))
    )
    assert sorted(map(read_error, responses)) == [(201, None), (409, "member_exists")]
