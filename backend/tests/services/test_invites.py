import asyncio
from unittest.mock import AsyncMock

import pytest

from kasklaar.errors import ErrorCode, ServiceUnavailableError
from tests.support.api_user import ApiUser, assert_fields, create_email, read_error, read_json

pytestmark = pytest.mark.usefixtures("clock")


async def post_invite(user, email, **fields):
    defaults = {"display_name": "Zoë", "role": "employee", "shop_ids": [user.shop_id]}
    return await user.post("/members", email=email, **defaults | fields)


@pytest.fixture
async def invite(owner):
    return read_json(await post_invite(owner, create_email()))


@pytest.fixture
async def other_owner(client, mailer):
    return await (await ApiUser.sign_in(client, mailer)).create_business("Other Retail")


@pytest.fixture
def send_mail(owner, inject_mailer):
    mailer = AsyncMock()
    inject_mailer(mailer)
    return mailer.send_mail


async def test_invite_sends_a_mail_that_names_the_business(mailer, invite):
    [mail] = mailer.list_mails(invite["email"])
    assert "Palm Retail" in mail.subject


async def test_name_stays_text_in_the_mail(owner, mailer):
    invite = read_json(await post_invite(owner, create_email(), display_name="<b>{name}</b>"))
    assert "&lt;b&gt;{name}" in mailer.list_mails(invite["email"])[0].html


async def test_sign_in_accepts_the_invite(client, mailer, invite):
    me = await (await ApiUser.sign_in(client, mailer, invite["email"])).fetch("/me")
    assert_fields(me["member"], id=invite["id"], status="active", display_name="Zoë")


async def test_address_is_unique_whatever_its_case_and_spaces(owner, invite):
    response = await post_invite(owner, f" {invite['email'].upper()} ")
    assert read_error(response) == (409, "member_exists")


async def test_concurrent_invites_create_one_member(owner):
    email = create_email()
    responses = await asyncio.gather(post_invite(owner, email), post_invite(owner, email))
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_invite_for_someone_active_elsewhere_reveals_nothing(other_owner, employee):
    await post_invite(other_owner, employee.email)
    assert (await employee.fetch("/me"))["business"]["name"] == "Palm Retail"
    assert_fields(
        (await other_owner.list_items("/members"))[0], status="invited", auth_user_id=None
    )


async def test_waiting_invite_activates_after_leaving(other_owner, employee):
    await post_invite(other_owner, employee.email)
    await employee.post("/me/leave")
    assert (await employee.fetch("/me"))["business"]["name"] == "Other Retail"


async def test_reactivating_someone_active_elsewhere_invites_them(owner, employee):
    await employee.post("/me/leave")
    await employee.create_business("Own Retail")
    former_member, _ = await owner.list_items("/members")
    response = await owner.patch(f"/members/{former_member['id']}", status="active")
    assert read_json(response)["status"] == "invited"


async def test_resend_sends_a_second_mail(owner, mailer, invite):
    await owner.post(f"/members/{invite['id']}/resend-invite")
    assert len(mailer.list_mails(invite["email"])) == 2


async def test_edited_address_gets_the_invite(owner, mailer, invite):
    email = create_email()
    await owner.patch(f"/members/{invite['id']}", email=email)
    assert len(mailer.list_mails(email)) == 1


async def test_accepted_invite_keeps_its_address(owner, employee):
    response = await owner.patch(f"/members/{employee.member_id}", email=create_email())
    assert read_error(response) == (409, "invite_not_pending")


async def test_accepted_invite_cannot_be_resent(owner, employee):
    response = await owner.post(f"/members/{employee.member_id}/resend-invite")
    assert read_error(response) == (409, "invite_not_pending")


async def test_withdrawn_invite_gives_no_membership(client, mailer, owner, invite):
    await owner.patch(f"/members/{invite['id']}", status="deactivated")
    assert (await ApiUser.sign_in(client, mailer, invite["email"])).member_id is None


async def test_manager_reinvites_a_withdrawn_address_into_their_own_shop(
    owner, manager, other_shop_id
):
    invite = read_json(await post_invite(owner, create_email(), shop_ids=[other_shop_id]))
    await owner.patch(f"/members/{invite['id']}", status="deactivated")
    read_json(await post_invite(manager, invite["email"], hourly_wage_srd="45"))
    assert_fields(
        (await owner.list_items("/members"))[0],
        status="invited",
        shop_ids=[manager.shop_id],
        hourly_wage_srd="45.00",
    )


@pytest.mark.parametrize("role", ["owner", "manager"])
async def test_manager_invites_only_employees(manager, role):
    assert read_error(await post_invite(manager, create_email(), role=role)) == (403, "forbidden")


async def test_manager_cannot_invite_into_another_shop(manager, other_shop_id):
    response = await post_invite(manager, create_email(), shop_ids=[other_shop_id])
    assert read_error(response) == (404, "not_found")


async def test_manager_cannot_redirect_an_invite_that_includes_another_shop(
    owner, manager, other_shop_id
):
    shop_ids = [owner.shop_id, other_shop_id]
    invite = read_json(await post_invite(owner, create_email(), shop_ids=shop_ids))
    response = await manager.patch(f"/members/{invite['id']}", email=create_email())
    assert read_error(response) == (422, "shop_not_assigned")


async def test_mail_failure_stores_no_invite(owner, send_mail):
    send_mail.side_effect = ServiceUnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP is down")
    assert read_error(await post_invite(owner, create_email())) == (503, "mail_unavailable")
    assert len(await owner.list_items("/members")) == 1


async def test_close_does_not_wait_for_an_invite_mail(owner, send_mail):
    async def close_shift_during_delivery(_mail):
        await asyncio.wait_for(asyncio.create_task(owner.work_shift()), 20)

    send_mail.side_effect = close_shift_during_delivery
    read_json(await post_invite(owner, create_email()))
    assert len(await owner.list_items("/shifts", status="closed")) == 1
