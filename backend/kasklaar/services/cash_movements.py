"""Cash that enters or leaves a till apart from sales."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, MovementType, ReconciliationCause, Role
from kasklaar.domain.request_clock import RequestClock
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError, RuleViolationError
from kasklaar.models import CashMovement, Shop
from kasklaar.schemas.cash_movement import (
    CashMovementCreate,
    CashMovementPage,
    CashMovementQuery,
    CashMovementResponse,
)
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.events import publish_change
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.locks import get_with_shop_lock, lock_creation_in_shop
from kasklaar.services.movement_records import add_movement, mark_movement_voided
from kasklaar.services.movement_rules import (
    reject_void_of_own_float,
    resolve_time_in_own_shift,
)
from kasklaar.services.pagination import PagedList
from kasklaar.services.reconciliation import reconcile_next_count
from kasklaar.services.rows import RowSelect, fetch_rows, select_fields
from kasklaar.services.scope import Caller, get_visible, reject_self_approval
from kasklaar.services.uncounted_takings import void_takings_if_counted


def _select_movements(shape: FilterShape) -> RowSelect:
    return select_fields(CashMovement, CashMovementResponse).where(
        shape.build_condition(CashMovement)
    )


MOVEMENT_LIST = PagedList(_select_movements, "occurred_at", "id")
OWN_MOVEMENT_QUERY = select_fields(CashMovement, CashMovementResponse).where(
    CashMovement.created_by == bindparam("member_id"),
    CashMovement.client_id == bindparam("client_id"),
    CashMovement.expense_id.is_(None),
    CashMovement.adjustment_id.is_(None),
)


async def list_cash_movements(
    session: AsyncSession, caller: Caller, query: CashMovementQuery
) -> CashMovementPage:
    shape, parameters = bind_filters(caller, shop_id=query.shop_id)
    movements, next_cursor = await MOVEMENT_LIST.fetch_page(session, shape, parameters, query)
    return CashMovementPage(items=movements, next_cursor=next_cursor)


async def get_cash_movement(
    session: AsyncSession, caller: Caller, movement_id: UUID
) -> CashMovementResponse:
    movement = await get_visible(session, caller, CashMovement, movement_id)
    return CashMovementResponse.model_validate(movement)


async def create_cash_movement(
    session: AsyncSession, caller: Caller, clock: RequestClock, request: CashMovementCreate
) -> CashMovementResponse:
    shop = await lock_creation_in_shop(session, caller, request.shop_id)
    key = {"member_id": caller.member_id, "client_id": request.client_id}
    if stored_rows := await fetch_rows(session, OWN_MOVEMENT_QUERY, key):
        return CashMovementResponse.model_validate(stored_rows[0])

    if shop is None:
        raise NotFoundError(Shop.__tablename__, request.shop_id)
    movement_time = clock.resolve_time(
        "occurred_at", request.occurred_at, is_entered=request.is_time_entered
    )
    occurred_at = movement_time.value
    # The own shift suffices, so a queued movement arrives also after the shop was unassigned.
    if caller.role == Role.EMPLOYEE or not caller.has_shop(request.shop_id):
        occurred_at = await resolve_time_in_own_shift(session, caller, request.shop_id, occurred_at)
    movement = CashMovement(
        shop_id=request.shop_id,
        client_id=request.client_id,
        movement_type=MovementType(request.movement_type),
        amount_srd=request.amount_srd,
        note=request.note,
        occurred_at=occurred_at,
        is_uncounted_takings=request.is_uncounted_takings,
        needs_confirmation=movement_time.is_replaced,
        shop_name=shop["name"],
        created_by_name=caller.display_name,
    )
    await add_movement(session, caller, movement)
    if movement.is_uncounted_takings:
        await void_takings_if_counted(session, movement)
    await reconcile_next_count(
        session, ReconciliationCause.LATE_MOVEMENT, movement.shop_id, movement.occurred_at
    )
    return CashMovementResponse.model_validate(movement)


async def void_cash_movement(
    session: AsyncSession, caller: Caller, movement_id: UUID, reason: str
) -> CashMovementResponse:
    movement = await get_with_shop_lock(session, caller, CashMovement, movement_id)
    if movement.expense_id is not None:
        raise RuleViolationError(
            ErrorCode.MOVEMENT_LINKED_TO_EXPENSE,
            f"movement_id={movement.id} is voided through expense_id={movement.expense_id}",
        )
    _reject_voided(movement)
    await reject_void_of_own_float(session, caller, movement)
    before = take_snapshot(movement)
    await mark_movement_voided(session, movement, reason)
    await write_audit_entry(session, caller, movement, AuditAction.VOID, before)
    await reconcile_next_count(
        session, ReconciliationCause.VOIDED_MOVEMENT, movement.shop_id, movement.occurred_at
    )
    return CashMovementResponse.model_validate(movement)


async def confirm_cash_movement(
    session: AsyncSession, caller: Caller, movement_id: UUID
) -> CashMovementResponse:
    movement = await get_with_shop_lock(session, caller, CashMovement, movement_id)
    reject_self_approval(caller, movement.created_by)
    _reject_voided(movement)
    if movement.needs_confirmation:
        before = take_snapshot(movement)
        movement.needs_confirmation = False
        movement.confirmed_by = caller.member_id
        await write_audit_entry(session, caller, movement, AuditAction.CONFIRM, before)
        await publish_change(session, movement, "confirmed")
    return CashMovementResponse.model_validate(movement)


def _reject_voided(movement: CashMovement) -> None:
    if movement.voided:
        raise ConflictError(ErrorCode.ALREADY_VOIDED, f"movement_id={movement.id} is voided")
