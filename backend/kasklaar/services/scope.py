"""Decides which records a member may see. Every query on a business record starts here."""

from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Role
from kasklaar.errors import ErrorCode, ForbiddenError, NotFoundError, RuleViolationError
from kasklaar.models import (
    AuditEntry,
    CashMovement,
    CorrectionRequest,
    Expense,
    Member,
    Shift,
    Shop,
)

ScopedRecord = Shop | Member | Shift | Expense | CashMovement | CorrectionRequest | AuditEntry
ScopedT = TypeVar(
    "ScopedT", Shop, Member, Shift, Expense, CashMovement, CorrectionRequest, AuditEntry
)


@dataclass(frozen=True)
class Caller:
    """The active member who sent the request."""

    account_id: UUID
    member_id: UUID
    business_id: UUID
    role: Role
    shop_ids: list[UUID]
    hourly_wage_srd: Decimal

    def has_shop(self, shop_id: UUID) -> bool:
        return self.role == Role.OWNER or shop_id in self.shop_ids


def build_scope_filter(caller: Caller, model: type[ScopedRecord]) -> ColumnElement[bool]:
    in_business = model.business_id == caller.business_id
    match caller.role:
        case Role.OWNER:
            return in_business
        case Role.MANAGER:
            return in_business & _build_manager_filter(caller, model)
        case Role.EMPLOYEE:
            return in_business & _build_employee_filter(caller, model)


def _build_manager_filter(caller: Caller, model: type[ScopedRecord]) -> ColumnElement[bool]:
    if issubclass(model, Shop):
        return Shop.id.in_(caller.shop_ids)
    if issubclass(model, Member):
        return or_(
            Member.id == caller.member_id,
            Member.role == Role.OWNER,
            Member.shop_ids.overlap(caller.shop_ids),
        )
    if issubclass(model, AuditEntry):
        shares_shop: ColumnElement[bool] = AuditEntry.shop_ids.overlap(caller.shop_ids)
        return shares_shop
    return model.shop_id.in_(caller.shop_ids)


def _build_employee_filter(caller: Caller, model: type[ScopedRecord]) -> ColumnElement[bool]:
    if issubclass(model, Shop):
        return Shop.id.in_(caller.shop_ids)
    if issubclass(model, Member):
        return Member.id == caller.member_id
    if issubclass(model, Shift | CorrectionRequest):
        return model.member_id == caller.member_id
    if issubclass(model, CashMovement):
        return CashMovement.created_by == caller.member_id
    return false()


def select_visible(caller: Caller, model: type[ScopedT]) -> Select[ScopedT]:
    return select(model).where(build_scope_filter(caller, model))


async def get_visible(
    session: AsyncSession, caller: Caller, model: type[ScopedT], record_id: UUID
) -> ScopedT:
    """Read the record afresh. One outside the caller's scope is reported like an unknown id."""
    statement = select_visible(caller, model).where(model.id == record_id)
    record = await session.scalar(statement.execution_options(populate_existing=True))
    if record is None:
        raise NotFoundError(model.__tablename__, record_id)
    return record


async def check_visible_if_given(
    session: AsyncSession, caller: Caller, model: type[ScopedT], record_id: UUID | None
) -> None:
    """Raise NotFoundError when an optional id names a record outside the scope."""
    if record_id is not None:
        await get_visible(session, caller, model, record_id)


def require_role(caller: Caller, *allowed_roles: Role) -> None:
    if caller.role not in allowed_roles:
        raise ForbiddenError(f"role={caller.role} is not one of {', '.join(allowed_roles)}")


def reject_self_approval(caller: Caller, subject_member_id: UUID) -> None:
    if caller.role == Role.MANAGER and subject_member_id == caller.member_id:
        raise RuleViolationError(
            ErrorCode.SELF_APPROVAL_FORBIDDEN,
            f"the record belongs to the calling manager, member_id={caller.member_id}",
        )
