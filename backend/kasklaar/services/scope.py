"""Decides which records a member may see. Every query on a business record starts here."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, exists, false, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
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
from kasklaar.services.rows import RowSelect, fetch_value

ScopedRecord = Shop | Member | Shift | Expense | CashMovement | CorrectionRequest | AuditEntry
ScopedT = TypeVar(
    "ScopedT", Shop, Member, Shift, Expense, CashMovement, CorrectionRequest, AuditEntry
)

# `Caller.scope_parameters` has the values of these placeholders.
BUSINESS_ID = bindparam("scope_business_id", type_=Uuid)
MEMBER_ID = bindparam("scope_member_id", type_=Uuid)
SHOP_ID_LIST = bindparam("scope_shop_id_list", type_=Uuid, expanding=True)
SHOP_ID_ARRAY = bindparam("scope_shop_id_array", type_=ARRAY(Uuid))


@dataclass(frozen=True)
class Caller:
    """The active member who sent the request."""

    account_id: UUID
    member_id: UUID
    business_id: UUID
    display_name: str
    role: Role
    shop_ids: list[UUID]
    hourly_wage_srd: Decimal

    def has_shop(self, shop_id: UUID) -> bool:
        return self.role == Role.OWNER or shop_id in self.shop_ids

    @property
    def scope_parameters(self) -> dict[str, object]:
        return {
            BUSINESS_ID.key: self.business_id,
            MEMBER_ID.key: self.member_id,
            SHOP_ID_LIST.key: self.shop_ids,
            SHOP_ID_ARRAY.key: self.shop_ids,
        }


@cache
def get_scope_condition(role: Role, model: type[ScopedRecord]) -> ColumnElement[bool]:
    """Execute a statement that has this condition with `Caller.scope_parameters`."""
    in_business = model.business_id == BUSINESS_ID
    match role:
        case Role.OWNER:
            return in_business
        case Role.MANAGER:
            return in_business & _build_manager_condition(model)
        case Role.EMPLOYEE:
            return in_business & _build_employee_condition(model)


def _build_manager_condition(model: type[ScopedRecord]) -> ColumnElement[bool]:
    if issubclass(model, Shop):
        return Shop.id.in_(SHOP_ID_LIST)
    if issubclass(model, Member):
        return or_(
            Member.id == MEMBER_ID,
            Member.role == Role.OWNER,
            Member.shop_ids.overlap(SHOP_ID_ARRAY),
        )
    if issubclass(model, AuditEntry):
        shares_shop: ColumnElement[bool] = AuditEntry.shop_ids.overlap(SHOP_ID_ARRAY)
        return shares_shop
    return model.shop_id.in_(SHOP_ID_LIST)


def _build_employee_condition(model: type[ScopedRecord]) -> ColumnElement[bool]:
    if issubclass(model, Shop):
        return Shop.id.in_(SHOP_ID_LIST)
    if issubclass(model, Member):
        return Member.id == MEMBER_ID
    if issubclass(model, Shift | CorrectionRequest):
        return model.member_id == MEMBER_ID
    if issubclass(model, CashMovement):
        return CashMovement.created_by == MEMBER_ID
    return false()


@cache
def _select_by_id(role: Role, model: type[ScopedT]) -> Select[ScopedT]:
    return (
        select(model)
        .where(get_scope_condition(role, model), model.id == bindparam("id"))
        .execution_options(populate_existing=True)
    )


async def get_visible(
    session: AsyncSession, caller: Caller, model: type[ScopedT], record_id: UUID
) -> ScopedT:
    """Read the record afresh. One outside the caller's scope is reported like an unknown id."""
    statement: Select[ScopedT] = _select_by_id(caller.role, model)
    record = await session.scalar(statement, caller.scope_parameters | {"id": record_id})
    if record is None:
        raise NotFoundError(model.__tablename__, record_id)
    return record


@cache
def _select_shop_visibility(role: Role) -> RowSelect:
    return select(exists().where(get_scope_condition(role, Shop), Shop.id == bindparam("id")))


async def check_shop_visible(session: AsyncSession, caller: Caller, shop_id: UUID | None) -> None:
    """Raise NotFoundError for a shop outside the scope. None stands for no particular shop."""
    # Only shops of the member's own business can be assigned.
    if shop_id is None or shop_id in caller.shop_ids:
        return
    statement = _select_shop_visibility(caller.role)
    if not await fetch_value(session, statement, caller.scope_parameters | {"id": shop_id}):
        raise NotFoundError(Shop.__tablename__, shop_id)


def require_role(caller: Caller, *allowed_roles: Role) -> None:
    if caller.role not in allowed_roles:
        raise ForbiddenError(f"role={caller.role} is not one of {', '.join(allowed_roles)}")


def reject_self_approval(caller: Caller, subject_member_id: UUID) -> None:
    if caller.role == Role.MANAGER and subject_member_id == caller.member_id:
        raise RuleViolationError(
            ErrorCode.SELF_APPROVAL_FORBIDDEN,
            f"the record belongs to the calling manager, member_id={caller.member_id}",
        )
