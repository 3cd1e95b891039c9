"""Limits on the cash movements of members who count the till themselves."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Role
from kasklaar.domain.request_clock import MAX_CLOCK_SKEW
from kasklaar.domain.shift_totals import MAX_SHIFT_DURATION
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.models import CashMovement, Shift
from kasklaar.schemas.till import OpeningFloatResponse
from kasklaar.services.opening_float import find_next_counted_shift
from kasklaar.services.scope import Caller, check_shop_visible, reject_self_approval
from kasklaar.services.shift_opening import find_open_shift

# Two requests of one phone can each be off by the uncorrected skew, in opposite directions.
CLOCK_IN_MARGIN = 2 * MAX_CLOCK_SKEW


async def resolve_time_in_own_shift(
    session: AsyncSession, caller: Caller, shop_id: UUID, occurred_at: datetime
) -> datetime:
    """Return the time to store, or raise if the caller had no shift at the shop then."""
    open_shift = await find_open_shift(session, caller)
    if open_shift is not None and open_shift.shop_id != shop_id:
        open_shift = None
    if open_shift is not None and open_shift.clock_in_at <= occurred_at:
        return occurred_at

    # After a force-close the member may have stayed at the till, with their count still queued.
    count_time = func.coalesce(Shift.counted_at, Shift.clock_in_at + MAX_SHIFT_DURATION)
    closed_shift = exists().where(
        Shift.member_id == caller.member_id,
        Shift.shop_id == shop_id,
        Shift.clock_in_at <= occurred_at,
        func.greatest(Shift.clock_out_at, count_time) >= occurred_at,
    )
    if await session.scalar(select(closed_shift)):
        return occurred_at

    # Clock correction can move a clock-in past a movement that was tapped after it.
    if open_shift is not None and (
        open_shift.time_replaced or open_shift.clock_in_at - occurred_at <= CLOCK_IN_MARGIN
    ):
        return open_shift.clock_in_at

    await check_shop_visible(session, caller, shop_id)
    raise RuleViolationError(
        ErrorCode.MOVEMENT_OUTSIDE_SHIFT,
        f"the caller had no shift at shop_id={shop_id} at occurred_at={occurred_at.isoformat()}",
    )


async def requires_confirmation(
    session: AsyncSession, caller: Caller, movement: CashMovement
) -> bool:
    if caller.role == Role.EMPLOYEE or not caller.has_shop(movement.shop_id):
        return True
    return await _find_affected_manager_shift(session, caller, movement) is not None


async def reject_void_of_own_float(
    session: AsyncSession, caller: Caller, movement: CashMovement
) -> None:
    """A void needs no confirmation, so a manager may not change their own float with one.

    Until they count, they may still void a movement that nobody has confirmed.
    """
    shift = await _find_affected_manager_shift(session, caller, movement)
    if shift is not None and (shift.counted_at is not None or not movement.needs_confirmation):
        reject_self_approval(caller, shift.member_id)


async def require_confirmation_of_own_movements(
    session: AsyncSession, manager_shift: Shift, opening_float: OpeningFloatResponse
) -> None:
    """Mark the movements in a manager's float that they recorded before they clocked in."""
    await session.execute(
        update(CashMovement)
        .where(
            CashMovement.id.in_([movement.id for movement in opening_float.movements]),
            CashMovement.created_by == manager_shift.member_id,
            CashMovement.confirmed_by.is_(None),
        )
        .values(needs_confirmation=True)
    )


async def _find_affected_manager_shift(
    session: AsyncSession, caller: Caller, movement: CashMovement
) -> Shift | None:
    """Return the calling manager's own shift whose float includes `movement`."""
    if caller.role != Role.MANAGER:
        return None
    shift = await find_next_counted_shift(session, movement.shop_id, movement.occurred_at)
    shift = shift or await find_open_shift(session, caller)
    if shift is None or (shift.member_id, shift.shop_id) != (caller.member_id, movement.shop_id):
        return None
    return shift
