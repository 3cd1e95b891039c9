"""Who may change what about a member."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import MemberStatus, Role
from kasklaar.errors import ErrorCode, ForbiddenError, NotFoundError, RuleViolationError
from kasklaar.models import CashMovement, Expense, Member, Shift, Shop
from kasklaar.schemas.member import MemberUpdate
from kasklaar.services.scope import Caller
from kasklaar.services.shops import list_shops_by_name


def check_may_manage_role(caller: Caller, role: Role) -> None:
    if caller.role != Role.OWNER and role != Role.EMPLOYEE:
        raise ForbiddenError(f"role={caller.role} cannot manage a member with role={role}")


def check_may_update(caller: Caller, member: Member, request: MemberUpdate) -> None:
    if caller.role == Role.OWNER:
        return
    owner_only_fields = ["role", "hourly_wage_srd"]
    if member.id == caller.member_id:
        owner_only_fields.append("status")
        if request.shop_ids is not None and set(request.shop_ids) != set(member.shop_ids):
            raise ForbiddenError("role=manager cannot change their own shop_ids")
    else:
        check_may_manage_role(caller, member.role)
    for name in owner_only_fields:
        if getattr(request, name) not in (None, getattr(member, name)):
            raise ForbiddenError(f"role=manager cannot change {name}")


async def resolve_shop_ids(
    session: AsyncSession, caller: Caller, requested_ids: list[UUID], current_ids: list[UUID]
) -> list[UUID]:
    """Return the new assignment. Shops outside the caller's scope stay as they are."""
    kept_ids = {shop_id for shop_id in current_ids if not caller.has_shop(shop_id)}
    visible_ids = {shop["id"] for shop in await list_shops_by_name(session, caller)}
    unknown_ids = set(requested_ids) - visible_ids - kept_ids
    if unknown_ids:
        raise NotFoundError(Shop.__tablename__, min(unknown_ids))
    return sorted(kept_ids.union(requested_ids))


async def check_owner_remains(session: AsyncSession, member: Member) -> None:
    """Call with the member list locked, before `member` stops being an active owner."""
    if member.role != Role.OWNER or member.status != MemberStatus.ACTIVE:
        return
    other_members = exists().where(Member.business_id == member.business_id, Member.id != member.id)
    has_other_owner = other_members.where(
        Member.role == Role.OWNER, Member.status == MemberStatus.ACTIVE
    )
    is_in_use = or_(
        other_members.where(Member.status != MemberStatus.DEACTIVATED),
        *(
            exists().where(model.business_id == member.business_id)
            for model in (Shift, Expense, CashMovement)
        ),
    )
    if await session.scalar(select(is_in_use & ~has_other_owner)):
        raise RuleViolationError(
            ErrorCode.LAST_OWNER_REQUIRED, f"member_id={member.id} is the last active owner"
        )
