"""Revocable session tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import MemberStatus
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ErrorCode, ForbiddenError, UnauthorizedError
from kasklaar.models import Account, AuthSession, Member
from kasklaar.services.events import SESSION_REVOKED, Event, publish_event
from kasklaar.services.rows import execute_statement
from kasklaar.services.scope import Caller

SESSION_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"

IDENTITY_QUERY = (
    select(
        AuthSession.expires_at,
        AuthSession.account_id,
        Account.email,
        Member.id.label("member_id"),
        Member.business_id,
        Member.display_name,
        Member.role,
        Member.shop_ids,
        Member.hourly_wage_srd,
    )
    .join_from(AuthSession, Account)
    .outerjoin(Member, (Member.auth_user_id == Account.id) & (Member.status == MemberStatus.ACTIVE))
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Identity:
    """A signed-in account. `caller` is None without an active membership."""

    session_id: UUID
    account_id: UUID
    email: str
    caller: Caller | None

    def require_caller(self) -> Caller:
        if self.caller is None:
            raise ForbiddenError(f"account_id={self.account_id} has no active membership")
        return self.caller


def load_jwt_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


async def create_token(session: AsyncSession, account_id: UUID, jwt_key: jwt.Key) -> str:
    auth_session = AuthSession(
        account_id=account_id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(auth_session)
    await session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, jwt_key, JWT_ALGORITHM)


def decode_session_id(token: str, jwt_key: jwt.Key) -> UUID:
    try:
        claims = jwt.decode(token, jwt_key, [JWT_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "token is not valid") from error
    return UUID(claims["sid"])


async def get_identity(session: AsyncSession, session_id: UUID) -> Identity:
    """Resolve a session in one query. Use extends its lifetime, at most once a day."""
    now = get_current_time()
    result = await execute_statement(session, IDENTITY_QUERY, {"session_id": session_id})
    row = result.one_or_none()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "token is expired or revoked")
    if row.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        await _renew_session(session, session_id, now + SESSION_LIFETIME)
    caller = None
    if row.member_id is not None:
        caller = Caller(
            account_id=row.account_id,
            member_id=row.member_id,
            business_id=row.business_id,
            display_name=row.display_name,
            role=row.role,
            shop_ids=row.shop_ids,
            hourly_wage_srd=row.hourly_wage_srd,
        )
    return Identity(session_id, row.account_id, row.email, caller)


async def _renew_session(session: AsyncSession, session_id: UUID, expires_at: datetime) -> None:
    """Skip a row that another request is renewing, because its transaction may be slow."""
    unlocked_id = select(AuthSession.id).filter_by(id=session_id).with_for_update(skip_locked=True)
    await session.execute(
        update(AuthSession).where(AuthSession.id.in_(unlocked_id)).values(expires_at=expires_at)
    )


async def revoke_session(session: AsyncSession, identity: Identity) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == identity.session_id))
    if identity.caller is not None:
        event = Event(
            type=SESSION_REVOKED,
            entity_id=identity.session_id,
            business_id=identity.caller.business_id,
            member_id=identity.caller.member_id,
        )
        await publish_event(session, event)
