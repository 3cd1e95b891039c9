"""A `cash_in` can substitute for the count of a force-closed shift, until that count arrives."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import CashMovement, Shift
from kasklaar.services.movement_records import mark_movement_voided
from kasklaar.services.opening_float import (
    MIN_UUID,
    calculate_opening_float,
    find_next_counted_shift,
)

# The app and the exports show a translation for this value.
COUNTED_TAKINGS_VOID_REASON = "takings_counted"


async def void_takings_of_shift(session: AsyncSession, shift: Shift, counted_at: datetime) -> None:
    """Call when force-closed `shift` gets its count, with its shop locked, and reconcile after."""
    next_shift = await find_next_counted_shift(session, shift.shop_id, counted_at, shift.client_id)
    if next_shift is None:
        return
    movements = await session.scalars(
        select(CashMovement).filter_by(
            shop_id=shift.shop_id,
            occurred_at=next_shift.counted_at,
            is_uncounted_takings=True,
            voided=False,
        )
    )
    for movement in movements:
        await mark_movement_voided(session, movement, COUNTED_TAKINGS_VOID_REASON)


async def void_takings_if_counted(session: AsyncSession, movement: CashMovement) -> None:
    """The count can reach the server before a movement that waited in the device queue."""
    opening_float = await calculate_opening_float(
        session, movement.shop_id, movement.occurred_at, MIN_UUID
    )
    if not opening_float.follows_uncounted_shift:
        await mark_movement_voided(session, movement, COUNTED_TAKINGS_VOID_REASON)
