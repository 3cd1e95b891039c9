from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.mailer import Mailer
from kasklaar.domain.enums import AuditAction, MemberStatus, Role
from kasklaar.errors import ConflictError, ErrorCode, RuleViolationError
from kasklaar.models import Member
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.member import (
    InviteOptions,
    MemberCreate,
    MemberPage,
    MemberResponse,
    MemberUpdate,
)
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.invites import has_active_membership, publish_member_event, send_invite
from kasklaar.services.locks import lock_account, lock_member_list
from kasklaar.services.member_rules import (
    check_may_manage_role,
    check_may_update,
    check_owner_remains,
    resolve_shop_ids,
)
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import Row, RowSelect, select_fields
from kasklaar.services.scope import Caller, get_visible


def _select_members(shape: FilterShape) -> RowSelect:
    return select_fields(Member, MemberResponse).where(shape.build_condition(Member))


MEMBER_LIST = PagedList(_select_members, "created_at", "id")


def build_member_response(caller: Caller, member: Member | Row) -> MemberResponse:
    response = MemberResponse.model_validate(member)
    if caller.role != Role.OWNER:
        response.shop_ids = [shop_id for shop_id in response.shop_ids if caller.has_shop(shop_id)]
    return response


async def list_members(session: AsyncSession, caller: Caller, query: PageQuery) -> MemberPage:
    members, next_cursor = await MEMBER_LIST.fetch_page(session, *bind_filters(caller), query)
    items = [build_member_response(caller, member) for member in members]
    return MemberPage(items=items, next_cursor=next_cursor)


async def invite_member(
    session: AsyncSession, mailer: Mailer, caller: Caller, request: MemberCreate
) -> MemberResponse:
    check_may_manage_role(caller, request.role)
    shop_ids = await resolve_shop_ids(session, caller, request.shop_ids, current_ids=[])
    if caller.role == Role.MANAGER and not shop_ids:
        raise RuleViolationError(
            ErrorCode.VALIDATION_ERROR, "shop_ids is empty; a manager invites into their shops"
        )
    await lock_member_list(session, caller)
    member = await _find_by_email(session, caller, request.email)
    if member is None:
        member = Member(business_id=caller.business_id, email=request.email)
        session.add(member)
    elif not _is_withdrawn_invite(member):
        raise _build_duplicate_error()
    member.display_name = request.display_name
    member.role = request.role
    member.hourly_wage_srd = request.hourly_wage_srd
    member.shop_ids = [] if request.role == Role.OWNER else shop_ids
    member.status = MemberStatus.INVITED
    await write_audit_entry(session, caller, member, AuditAction.INVITE, before=None)
    await publish_member_event(session, member, "member.invited")
    await send_invite(session, mailer, caller, member, request.language)
    return build_member_response(caller, member)


async def update_member(
    session: AsyncSession, mailer: Mailer, caller: Caller, member_id: UUID, request: MemberUpdate
) -> MemberResponse:
    await lock_member_list(session, caller)
    member = await get_visible(session, caller, Member, member_id)
    check_may_update(caller, member, request)
    if request.status == "deactivated" or request.role not in (None, Role.OWNER):
        await check_owner_remains(session, member)
    before = take_snapshot(member)
    previous_shop_ids = member.shop_ids

    if request.email is not None and request.email != member.email:
        await _change_email(session, caller, member, request.email)
    if request.status is not None:
        member.status = await _resolve_status(session, member, MemberStatus(request.status))
    if request.shop_ids is not None:
        member.shop_ids = await resolve_shop_ids(session, caller, request.shop_ids, member.shop_ids)
    plain_fields = {"display_name", "role", "hourly_wage_srd"}
    for name, value in request.model_dump(include=plain_fields, exclude_none=True).items():
        setattr(member, name, value)
    if member.role == Role.OWNER:
        member.shop_ids = []

    await write_audit_entry(session, caller, member, AuditAction.UPDATE, before)
    await publish_member_event(session, member, "member.updated", previous_shop_ids)
    is_new_invite = (before["email"], before["status"]) != (member.email, member.status)
    if member.status == MemberStatus.INVITED and is_new_invite:
        await send_invite(session, mailer, caller, member, request.language)
    return build_member_response(caller, member)


async def resend_invite(
    session: AsyncSession, mailer: Mailer, caller: Caller, member_id: UUID, options: InviteOptions
) -> None:
    member = await get_visible(session, caller, Member, member_id)
    check_may_manage_role(caller, member.role)
    if member.status != MemberStatus.INVITED:
        raise ConflictError(
            ErrorCode.INVITE_NOT_PENDING, f"member_id={member.id} has status={member.status}"
        )
    await send_invite(session, mailer, caller, member, options.language)


async def leave_business(session: AsyncSession, caller: Caller) -> None:
    await lock_member_list(session, caller)
    member = await get_visible(session, caller, Member, caller.member_id)
    await check_owner_remains(session, member)
    before = take_snapshot(member)
    member.status = MemberStatus.DEACTIVATED
    await write_audit_entry(session, caller, member, AuditAction.LEAVE, before)
    await publish_member_event(session, member, "member.updated")


async def _find_by_email(session: AsyncSession, caller: Caller, email: str) -> Member | None:
    """Search the whole business, since an address is unique in it whatever the caller's shops."""
    return await session.scalar(
        select(Member).where(Member.business_id == caller.business_id, Member.email == email)
    )


def _is_withdrawn_invite(member: Member) -> bool:
    return member.status == MemberStatus.DEACTIVATED and member.auth_user_id is None


def _build_duplicate_error() -> ConflictError:
    return ConflictError(ErrorCode.MEMBER_EXISTS, "email belongs to a member of this business")


async def _change_email(session: AsyncSession, caller: Caller, member: Member, email: str) -> None:
    # The row lock keeps the invite from being accepted under the old address meanwhile.
    await session.refresh(member, with_for_update={"key_share": True})
    if member.auth_user_id is not None:
        raise ConflictError(
            ErrorCode.INVITE_NOT_PENDING, f"email is fixed: member_id={member.id} has signed in"
        )
    if not all(caller.has_shop(shop_id) for shop_id in member.shop_ids):
        raise RuleViolationError(
            ErrorCode.SHOP_NOT_ASSIGNED,
            f"email is fixed: member_id={member.id} is invited to a shop outside the caller's",
        )
    if await _find_by_email(session, caller, email) is not None:
        raise _build_duplicate_error()
    member.email = email


async def _resolve_status(
    session: AsyncSession, member: Member, requested_status: MemberStatus
) -> MemberStatus:
    if requested_status in (MemberStatus.DEACTIVATED, member.status):
        return requested_status
    if member.auth_user_id is None:
        return MemberStatus.INVITED
    account = await lock_account(session, member.email)
    if await has_active_membership(session, account):
        return MemberStatus.INVITED
    return MemberStatus.ACTIVE
