"""A member ends their own shift with a cash count."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasklaar.domain.enums import ReconciliationCause, Role
from kasklaar.domain.request_clock import RequestClock
from kasklaar.domain.shift_totals import (
    COINS_DENOMINATION,
    MAX_SHIFT_DURATION,
    calculate_cash_totals,
)
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError, RuleViolationError
from kasklaar.models import BanknoteCount, Business, Member, Photo, Shift, Shop
from kasklaar.schemas.shift import CloseShiftRequest, ShiftResponse
from kasklaar.services.auth_sessions import Identity
from kasklaar.services.clock_out import mark_overlaps, set_clock_out
from kasklaar.services.events import publish_change
from kasklaar.services.movement_rules import require_confirmation_of_own_movements
from kasklaar.services.opening_float import calculate_opening_float
from kasklaar.services.photos import IS_OWN_PHOTO
from kasklaar.services.reconciliation import reconcile_next_count, reverse_commission_adjustments
from kasklaar.services.rows import Row, execute_statement, fetch_rows
from kasklaar.services.uncounted_takings import void_takings_of_shift

IS_STORED_CLOSE = Shift.close_client_id == bindparam("close_client_id")
OTHER_SHIFT = aliased(Shift)
OWN_SHIFT_QUERY = (
    select(
        Shift,
        Member.role,
        IS_OWN_PHOTO,
        exists().where(
            OTHER_SHIFT.member_id == Shift.member_id, OTHER_SHIFT.clock_out_at > Shift.clock_in_at
        ),
        select(func.max(OTHER_SHIFT.counted_at))
        .where(OTHER_SHIFT.shop_id == Shift.shop_id)
        .scalar_subquery(),
    )
    .join_from(Shift, Member, Member.id == Shift.member_id)
    .where(
        Member.auth_user_id == bindparam("account_id"),
        IS_STORED_CLOSE | (Shift.client_id == bindparam("shift_client_id")),
    )
    .order_by(IS_STORED_CLOSE.desc().nulls_last())
    .limit(literal_column("1"))
)
OWN_SHOP_LOCK_STATEMENT = (
    select(Shop.id)
    .where(Shop.id == OWN_SHIFT_QUERY.with_only_columns(Shift.shop_id).scalar_subquery())
    .with_for_update(key_share=True)
)
SLIP_NUMBER_STATEMENT = (
    update(Business)
    .where(Business.id == bindparam("business_id"))
    .values(last_slip_number=Business.last_slip_number + 1)
    .returning(Business.last_slip_number, Business.tolerance_srd)
)
BANKNOTE_COUNT_STATEMENT = insert(BanknoteCount)


class CloseState(NamedTuple):
    """A row of `OWN_SHIFT_QUERY`. It spares a punctual close the queries for late arrivals."""

    shift: Shift
    member_role: Role
    is_own_photo: bool
    may_overlap: bool
    shop_last_counted_at: datetime | None


async def close_shift(
    session: AsyncSession, identity: Identity, clock: RequestClock, request: CloseShiftRequest
) -> ShiftResponse:
    """Store a cash count. It takes an `Identity` because a deactivated member may still close."""
    state = await _lock_own_shift(session, identity, request)
    shift = state.shift
    if shift.close_client_id == request.client_id:
        return ShiftResponse.model_validate(shift)
    if shift.counted_at is not None:
        identity.require_caller()
        raise ConflictError(ErrorCode.SHIFT_ALREADY_CLOSED, f"shift_id={shift.id} has a count")

    count_time = clock.resolve_tap_time(request.clock_out_at, not_before=shift.clock_in_at)
    if not shift.force_closed and count_time.value - shift.clock_in_at > MAX_SHIFT_DURATION:
        raise RuleViolationError(
            ErrorCode.SHIFT_TOO_LONG,
            f"clock_out_at={count_time.value.isoformat()} is more than 24 hours after "
            f"clock_in_at={shift.clock_in_at.isoformat()}",
        )
    if not state.is_own_photo:
        raise NotFoundError(Photo.__tablename__, request.sheet_photo_id)
    opening_float = await calculate_opening_float(
        session, shift.shop_id, count_time.value, shift.client_id
    )
    if state.member_role == Role.MANAGER:
        await require_confirmation_of_own_movements(session, shift, opening_float)
    slip_number, tolerance_srd = await _allocate_slip_number(session, shift.business_id)
    if not shift.force_closed:
        if state.may_overlap:
            await mark_overlaps(session, shift, count_time.value)
        set_clock_out(shift, count_time.value)

    _set_cash_count(shift, request, opening_float.opening_float_srd, tolerance_srd)
    shift.slip_number = slip_number
    shift.counted_at = count_time.value
    shift.close_received_at = clock.received_at
    shift.time_replaced = shift.time_replaced or count_time.is_replaced
    if shift.force_closed:
        reverse_commission_adjustments(session, shift)
        await void_takings_of_shift(session, shift, count_time.value)
    if banknote_counts := _build_banknote_counts(shift.id, request):
        await execute_statement(session, BANKNOTE_COUNT_STATEMENT, banknote_counts)
    if state.shop_last_counted_at is not None and state.shop_last_counted_at >= count_time.value:
        await reconcile_next_count(
            session,
            ReconciliationCause.LATE_COUNT,
            shift.shop_id,
            count_time.value,
            shift.client_id,
        )
    await publish_change(session, shift, "closed")
    return ShiftResponse.model_validate(shift)


async def _lock_own_shift(
    session: AsyncSession, identity: Identity, request: CloseShiftRequest
) -> CloseState:
    """Return the shift that this close already ended, or else the one that it names."""
    parameters = {
        "account_id": identity.account_id,
        "close_client_id": request.client_id,
        "shift_client_id": request.shift_client_id,
        "photo_id": request.sheet_photo_id,
    }
    if not await fetch_rows(session, OWN_SHOP_LOCK_STATEMENT, parameters):
        identity.require_caller()
        raise NotFoundError(Shift.__tablename__, request.shift_client_id)
    result = await session.execute(OWN_SHIFT_QUERY, parameters)
    return CloseState(*result.one())


async def _allocate_slip_number(session: AsyncSession, business_id: UUID) -> tuple[int, Decimal]:
    """Return the next slip number and the current tolerance. A rollback leaves no gap."""
    result = await execute_statement(session, SLIP_NUMBER_STATEMENT, {"business_id": business_id})
    slip_number, tolerance_srd = result.one()
    return slip_number, tolerance_srd


def _set_cash_count(
    shift: Shift, request: CloseShiftRequest, opening_float_srd: Decimal, tolerance_srd: Decimal
) -> None:
    totals = calculate_cash_totals(
        opening_float_srd=opening_float_srd,
        balance_srd=request.balance_srd,
        quantity_by_denomination={row.denomination: row.quantity for row in request.banknotes},
        coins_srd=request.coins_srd,
        tolerance_srd=tolerance_srd,
    )
    shift.close_client_id = request.client_id
    shift.opening_float_srd = opening_float_srd
    shift.tolerance_srd = tolerance_srd
    shift.commission_srd = request.commission_srd
    shift.balance_srd = request.balance_srd
    shift.sheet_photo_id = request.sheet_photo_id
    shift.note = request.note
    shift.expected_cash_srd = totals.expected_cash_srd
    shift.counted_cash_srd = totals.counted_cash_srd
    shift.difference_srd = totals.difference_srd
    shift.status = totals.status
    # A review of the force-closed shift did not cover these figures.
    shift.reviewed_by = None
    shift.reviewed_at = None


def _build_banknote_counts(shift_id: UUID, request: CloseShiftRequest) -> list[Row]:
    counts = [
        *(
            (row.denomination, row.quantity, Decimal(row.denomination * row.quantity))
            for row in request.banknotes
        ),
        (COINS_DENOMINATION, 0, request.coins_srd),
    ]
    return [
        {
            "shift_id": shift_id,
            "denomination": denomination,
            "quantity": quantity,
            "amount_srd": amount_srd,
        }
        for denomination, quantity, amount_srd in counts
        if amount_srd > 0
    ]
