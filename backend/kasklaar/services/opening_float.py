"""What a shop's till should hold at a given time.

Counts are ordered by (`counted_at`, `client_id`), which does not depend on the order of arrival.
A movement at the same instant as a count comes before it.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.periods import get_current_time
from kasklaar.domain.shift_totals import ZERO
from kasklaar.models import CashMovement, Shift, Shop
from kasklaar.schemas.till import OpeningFloatResponse, PreviousCount
from kasklaar.services.scope import Caller, get_visible

COUNT_ORDER = tuple_(Shift.counted_at, Shift.client_id)
MIN_UUID = UUID(int=0)
MAX_UUID = UUID(int=2**128 - 1)


async def find_previous_count(
    session: AsyncSession, shop_id: UUID, before_time: datetime, before_client_id: UUID
) -> PreviousCount | None:
    result = await session.execute(
        select(Shift.counted_at, Shift.counted_cash_srd)
        .where(Shift.shop_id == shop_id, tuple_(before_time, before_client_id) > COUNT_ORDER)
        .order_by(Shift.counted_at.desc(), Shift.client_id.desc())
        .limit(1)
    )
    row = result.one_or_none()
    return None if row is None else PreviousCount.model_validate(row)


async def find_next_counted_shift(
    session: AsyncSession, shop_id: UUID, after_time: datetime, after_client_id: UUID | None = None
) -> Shift | None:
    """Return the first count after a movement, or after the count with `after_client_id`."""
    if after_client_id is None:
        is_later = Shift.counted_at >= after_time
    else:
        is_later = tuple_(after_time, after_client_id) < COUNT_ORDER
    return await session.scalar(
        select(Shift)
        .where(Shift.shop_id == shop_id, is_later)
        .order_by(Shift.counted_at, Shift.client_id)
        .limit(1)
    )


async def calculate_opening_float(
    session: AsyncSession, shop_id: UUID, counted_at: datetime, client_id: UUID = MAX_UUID
) -> OpeningFloatResponse:
    """Return the float of a count at `counted_at` by the shift with `client_id`.

    Without `client_id`, the count comes after every other count at that instant.
    """
    previous_count = await find_previous_count(session, shop_id, counted_at, client_id)
    statement = (
        select(
            CashMovement.id,
            CashMovement.client_id,
            CashMovement.movement_type,
            CashMovement.amount_srd,
            CashMovement.signed_amount_srd,
            CashMovement.occurred_at,
        )
        .where(
            CashMovement.shop_id == shop_id,
            CashMovement.occurred_at <= counted_at,
            ~CashMovement.voided,
        )
        .order_by(CashMovement.occurred_at, CashMovement.id)
    )
    counted_cash_srd = ZERO
    if previous_count is not None:
        statement = statement.where(CashMovement.occurred_at > previous_count.counted_at)
        counted_cash_srd = previous_count.counted_cash_srd
    movements = (await session.execute(statement)).all()
    return OpeningFloatResponse(
        opening_float_srd=counted_cash_srd + sum(row.signed_amount_srd for row in movements),
        previous_count=previous_count,
        movements=movements,
    )


async def has_uncounted_shift(
    session: AsyncSession, shop_id: UUID, previous_count: PreviousCount | None, end_time: datetime
) -> bool:
    """Tell whether a shift was force-closed without a count since `previous_count`."""
    uncounted_shift = exists().where(
        Shift.shop_id == shop_id,
        Shift.counted_at.is_(None),
        Shift.force_closed,
        Shift.clock_in_at < end_time,
    )
    if previous_count is not None:
        uncounted_shift = uncounted_shift.where(Shift.clock_out_at > previous_count.counted_at)
    return bool(await session.scalar(select(uncounted_shift)))


async def get_current_opening_float(
    session: AsyncSession, caller: Caller, shop_id: UUID
) -> OpeningFloatResponse:
    # A member who is unassigned during a shift still needs the float to close it.
    own_open_shift = exists().where(
        Shift.member_id == caller.member_id, Shift.shop_id == shop_id, Shift.clock_out_at.is_(None)
    )
    if caller.has_shop(shop_id) or not await session.scalar(select(own_open_shift)):
        await get_visible(session, caller, Shop, shop_id)
    now = get_current_time()
    opening_float = await calculate_opening_float(session, shop_id, now)
    opening_float.follows_uncounted_shift = await has_uncounted_shift(
        session, shop_id, opening_float.previous_count, now
    )
    return opening_float
