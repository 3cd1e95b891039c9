from datetime import timedelta

import jwt
import pytest

from tests.support.api_user import ApiUser, read_error

pytestmark = pytest.mark.usefixtures("clock")


async def test_token_of_a_weekly_user_stays_valid(owner, clock):
    for _ in range(20):
        clock.shift(timedelta(weeks=1))
        assert (await owner.get("/me")).status_code == 200


async def test_unused_token_expires_after_90_days(owner, clock):
    clock.shift(timedelta(days=90))
    assert read_error(await owner.get("/me")) == (401, "invalid_token")


async def test_sign_out_revokes_only_its_own_token(client, mailer, owner):
    second_phone = await ApiUser.sign_in(client, mailer, owner.email)
    await owner.post("/auth/sign-out")
    assert [(await user.get("/me")).status_code for user in (owner, second_phone)] == [401, 200]


async def test_token_with_another_signature_is_refused(client, owner):
    key = jwt.Key.load("another-secret-of-at-least-32-characters", "HS256")
    signature = jwt.encode({"sid": "other"}, key, "HS256").rpartition(".")[2]
    token = f"{owner.token.rpartition('.')[0]}.{signature}"
    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert read_error(response) == (401, "invalid_token")
