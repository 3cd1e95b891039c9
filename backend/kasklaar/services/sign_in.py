"""One-time sign-in codes and the lockout after failed attempts."""

import secrets
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.mailer import Mailer
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ErrorCode, TooManyRequestsError
from kasklaar.limits import CODE_REQUESTS_PER_EMAIL, CODE_REQUESTS_PER_IP
from kasklaar.models import Account, AuthSession, RateLimitCounter, SignInCode, SignInLockout
from kasklaar.schemas.auth import CodeRequest, VerifyRequest
from kasklaar.services.invites import accept_invite
from kasklaar.services.locks import lock_account
from kasklaar.services.mails import build_sign_in_mail
from kasklaar.services.rate_limits import consume_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=5)

# Takes the e-mail address and returns the code to send to it.
CodeGenerator = Callable[[str], str]


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def check_code_request(session: AsyncSession, email: str, client_address: str) -> None:
    await consume_rate_limit(session, CODE_REQUESTS_PER_IP, client_address)
    await consume_rate_limit(session, CODE_REQUESTS_PER_EMAIL, email)
    lockout = await session.get(SignInLockout, email)
    if lockout is not None:
        _reject_if_locked(lockout)


async def send_code(session: AsyncSession, mailer: Mailer, request: CodeRequest, code: str) -> None:
    """Replace the address's code. The mail goes first, so a mail failure keeps the old code."""
    code_hash = await to_thread.run_sync(pbkdf2_sha256.hash, code)
    await mailer.send_mail(build_sign_in_mail(request, code, CODE_LIFETIME))
    values = {"code_hash": code_hash, "expires_at": get_current_time() + CODE_LIFETIME}
    await session.execute(
        insert(SignInCode)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def redeem_code(session: AsyncSession, request: VerifyRequest) -> UUID | None:
    """Return the account id, or None for a wrong code: an exception would undo the count."""
    lockout = await _lock_attempts(session, request.email)
    _reject_if_locked(lockout)
    now = get_current_time()
    stored_code = await session.get(SignInCode, request.email)
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or not await to_thread.run_sync(pbkdf2_sha256.verify, request.code, stored_code.code_hash)
    ):
        lockout.failure_count = lockout.failure_count + 1 if lockout.expires_at > now else 1
        is_locked = lockout.failure_count >= MAX_FAILURE_COUNT
        lockout.expires_at = now + (LOCKOUT_DURATION if is_locked else CODE_LIFETIME)
        return None

    await session.delete(stored_code)
    await session.delete(lockout)
    await session.execute(insert(Account).values(email=request.email).on_conflict_do_nothing())
    account = await lock_account(session, request.email)
    await accept_invite(session, account)
    return account.id


async def delete_expired_rows(session: AsyncSession) -> None:
    for model in (SignInCode, SignInLockout, RateLimitCounter, AuthSession):
        await session.execute(delete(model).where(model.expires_at <= get_current_time()))


async def _lock_attempts(session: AsyncSession, email: str) -> SignInLockout:
    """Serialize the attempts of one address, so that parallel guesses are all counted."""
    result = await session.scalars(
        insert(SignInLockout)
        .values(email=email, failure_count=0, expires_at=get_current_time())
        .on_conflict_do_update(index_elements=[SignInLockout.email], set_={"email": email})
        .returning(SignInLockout)
    )
    return result.one()


def _reject_if_locked(lockout: SignInLockout) -> None:
    remaining_time = lockout.expires_at - get_current_time()
    if lockout.failure_count >= MAX_FAILURE_COUNT and remaining_time > timedelta():
        raise TooManyRequestsError(
            ErrorCode.SIGN_IN_LOCKED,
            f"email is locked after {MAX_FAILURE_COUNT} failed attempts",
            retry_after=remaining_time,
        )
