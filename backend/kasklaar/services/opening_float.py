"""What a shop's till should hold at a given time.

Counts are ordered by (`counted_at`, `client_id`), which does not depend on the order of arrival.
A movement at the same instant as a count comes before it.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Exists,
    SQLColumnExpression,
    Uuid,
    bindparam,
    exists,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasklaar.domain.periods import get_current_time
from kasklaar.domain.shift_totals import ZERO
from kasklaar.models import CashMovement, Shift, Shop
from kasklaar.schemas.till import FloatMovement, OpeningFloatResponse
from kasklaar.services.rows import RowSelect, fetch_rows, select_fields
from kasklaar.services.scope import Caller, check_shop_visible

MIN_UUID = UUID(int=0)
MAX_UUID = UUID(int=2**128 - 1)
MIN_TIME = literal_column("'-infinity'", DateTime(timezone=True))

SHOP_ID = bindparam("shop_id", type_=Uuid)
COUNTED_AT = bindparam("counted_at", type_=DateTime(timezone=True))
CLIENT_ID = bindparam("client_id", type_=Uuid)

TimeExpression = SQLColumnExpression[datetime] | SQLColumnExpression[datetime | None]


def select_previous_count(
    shop_id: SQLColumnExpression[UUID],
    counted_at: TimeExpression,
    client_id: SQLColumnExpression[UUID],
) -> RowSelect:
    count = aliased(Shift)
    return (
        select(count.counted_at, count.counted_cash_srd)
        .where(
            count.shop_id == shop_id,
            tuple_(count.counted_at, count.client_id) < tuple_(counted_at, client_id),
        )
        .order_by(count.counted_at.desc(), count.client_id.desc())
        .limit(literal_column("1"))
        .correlate_except(count)
    )


def build_uncounted_shift_check(
    shop_id: SQLColumnExpression[UUID],
    previous_counted_at: TimeExpression,
    end_time: TimeExpression,
) -> Exists:
    """Tell whether a shift was force-closed without a count since the previous count."""
    shift = aliased(Shift)
    return exists().where(
        shift.shop_id == shop_id,
        shift.counted_at.is_(None),
        shift.force_closed,
        shift.clock_in_at < end_time,
        shift.clock_out_at > func.coalesce(previous_counted_at, MIN_TIME),
    )


def _select_float_parts() -> RowSelect:
    """One row per movement since the previous count, or one row with a null `id` without any."""
    count = select_previous_count(SHOP_ID, COUNTED_AT, CLIENT_ID).subquery()
    movements = (
        select_fields(CashMovement, FloatMovement)
        .where(
            CashMovement.shop_id == SHOP_ID,
            CashMovement.occurred_at > func.coalesce(count.c.counted_at, MIN_TIME),
            CashMovement.occurred_at <= COUNTED_AT,
            ~CashMovement.voided,
        )
        .order_by(CashMovement.occurred_at)
        .lateral()
    )
    follows_uncounted_shift = build_uncounted_shift_check(SHOP_ID, count.c.counted_at, COUNTED_AT)
    return (
        select(count, movements, follows_uncounted_shift.label("follows_uncounted_shift"))
        .select_from(Shop)
        .outerjoin(count, true())
        .outerjoin(movements, true())
        .where(Shop.id == SHOP_ID)
        .order_by(movements.c.occurred_at, movements.c.id)
    )


FLOAT_PARTS_QUERY = _select_float_parts()
FIRST_COUNT_QUERY = (
    select(Shift)
    .where(Shift.shop_id == SHOP_ID)
    .order_by(Shift.counted_at, Shift.client_id)
    .limit(literal_column("1"))
)
COUNT_AFTER_MOVEMENT_QUERY = FIRST_COUNT_QUERY.where(Shift.counted_at >= COUNTED_AT)
COUNT_AFTER_COUNT_QUERY = FIRST_COUNT_QUERY.where(
    tuple_(Shift.counted_at, Shift.client_id) > tuple_(COUNTED_AT, CLIENT_ID)
)


async def find_next_counted_shift(
    session: AsyncSession, shop_id: UUID, after_time: datetime, after_client_id: UUID | None = None
) -> Shift | None:
    """Return the first count after a movement, or after the count with `after_client_id`."""
    return await session.scalar(
        COUNT_AFTER_MOVEMENT_QUERY if after_client_id is None else COUNT_AFTER_COUNT_QUERY,
        {"shop_id": shop_id, "counted_at": after_time, "client_id": after_client_id},
    )


async def calculate_opening_float(
    session: AsyncSession, shop_id: UUID, counted_at: datetime, client_id: UUID = MAX_UUID
) -> OpeningFloatResponse:
    """Return the float of a count at `counted_at` by the shift with `client_id`.

    Without `client_id`, the count comes after every other count at that instant.
    """
    parameters = {"shop_id": shop_id, "counted_at": counted_at, "client_id": client_id}
    rows = await fetch_rows(session, FLOAT_PARTS_QUERY, parameters)
    first_row = rows[0]
    movements = [row for row in rows if row["id"] is not None]
    counted_cash_srd = first_row["counted_cash_srd"] or ZERO
    return OpeningFloatResponse(
        opening_float_srd=counted_cash_srd + sum(row["signed_amount_srd"] for row in movements),
        previous_count=None if first_row["counted_at"] is None else first_row,
        movements=movements,
        follows_uncounted_shift=first_row["follows_uncounted_shift"],
    )


async def get_current_opening_float(
    session: AsyncSession, caller: Caller, shop_id: UUID
) -> OpeningFloatResponse:
    if caller.has_shop(shop_id) or not await _has_open_shift(session, caller, shop_id):
        await check_shop_visible(session, caller, shop_id)
    return await calculate_opening_float(session, shop_id, get_current_time())


async def _has_open_shift(session: AsyncSession, caller: Caller, shop_id: UUID) -> bool:
    """A member who is unassigned during a shift still needs the float to close it."""
    own_open_shift = exists().where(
        Shift.member_id == caller.member_id, Shift.shop_id == shop_id, Shift.clock_out_at.is_(None)
    )
    return bool(await session.scalar(select(own_open_shift)))
