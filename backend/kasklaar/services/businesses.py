from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, MemberStatus, Role
from kasklaar.domain.shift_totals import ZERO
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError
from kasklaar.limits import MAX_NAME_LENGTH
from kasklaar.models import Business, Member, Shop
from kasklaar.schemas.business import BusinessCreate, BusinessResponse, BusinessUpdate
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.auth_sessions import Identity
from kasklaar.services.events import Event, publish_event
from kasklaar.services.invites import has_active_membership
from kasklaar.services.locks import lock_account, lock_business
from kasklaar.services.scope import Caller


async def create_business(
    session: AsyncSession, identity: Identity, request: BusinessCreate
) -> BusinessResponse:
    account = await lock_account(session, identity.email)
    if await has_active_membership(session, account):
        raise ConflictError(
            ErrorCode.MEMBER_EXISTS, f"account_id={account.id} has an active membership"
        )
    business = Business(name=request.name)
    session.add(business)
    await session.flush()
    owner = Member(
        business_id=business.id,
        auth_user_id=account.id,
        email=account.email,
        display_name=request.display_name or _derive_display_name(account.email),
        role=Role.OWNER,
        hourly_wage_srd=ZERO,
        shop_ids=[],
        status=MemberStatus.ACTIVE,
    )
    session.add_all([owner, Shop(business_id=business.id, name=request.shop_name)])
    return BusinessResponse.model_validate(business)


def _derive_display_name(email: str) -> str:
    local_part = email.partition("@")[0]
    return local_part.replace(".", " ").title()[:MAX_NAME_LENGTH]


async def update_business(
    session: AsyncSession, caller: Caller, business_id: UUID, request: BusinessUpdate
) -> BusinessResponse:
    if business_id != caller.business_id:
        raise NotFoundError(Business.__tablename__, business_id)
    business = await lock_business(session, caller)
    before = take_snapshot(business)
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(business, name, value)
    await write_audit_entry(session, caller, business, AuditAction.UPDATE, before)
    await publish_event(
        session, Event(type="business.updated", entity_id=business.id, business_id=business.id)
    )
    return BusinessResponse.model_validate(business)
