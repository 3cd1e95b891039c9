"""A shop's counts and cash movements in time order, with the amount in the till after each."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import false, true
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.periods import get_local_date
from kasklaar.models import CashMovement, Shift
from kasklaar.schemas.cash_movement import CashMovementResponse
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.shift import ShiftResponse
from kasklaar.schemas.till import CashBookPage
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.opening_float import MIN_UUID, calculate_opening_float
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import Row, RowSelect, select_fields
from kasklaar.services.scope import Caller, check_shop_visible


def _select_counts(shape: FilterShape) -> RowSelect:
    return (
        select_fields(Shift, ShiftResponse)
        .add_columns(
            Shift.counted_at.label("occurred_at"),
            true().label("is_count"),
            Shift.client_id.label("tie_breaker"),
        )
        .where(shape.build_condition(Shift), Shift.counted_at.is_not(None))
    )


def _select_movements(shape: FilterShape) -> RowSelect:
    return (
        select_fields(CashMovement, CashMovementResponse)
        .add_columns(false().label("is_count"), CashMovement.id.label("tie_breaker"))
        .where(shape.build_condition(CashMovement))
    )


# The key repeats the order of opening_float.py: at one instant, movements come before counts.
KEY_NAMES = ("occurred_at", "is_count", "tie_breaker")
COUNT_LIST = PagedList(_select_counts, *KEY_NAMES)
MOVEMENT_LIST = PagedList(_select_movements, *KEY_NAMES)


async def get_cash_book(
    session: AsyncSession, caller: Caller, shop_id: UUID, query: PageQuery
) -> CashBookPage:
    shape, parameters = bind_filters(caller, shop_id=shop_id)
    # Merged here, because PostgreSQL sorts the shop's whole history for a UNION of the two.
    rows = await COUNT_LIST.fetch_page_and_next_row(session, shape, parameters, query)
    if len(rows) > query.limit:
        # The counts alone fill the page, so no movement before their first day can be on it.
        first_date = get_local_date(rows[-1]["occurred_at"])
        shape, parameters = bind_filters(caller, shop_id=shop_id, start_date=first_date)
    rows += await MOVEMENT_LIST.fetch_page_and_next_row(session, shape, parameters, query)
    if not rows:
        await check_shop_visible(session, caller, shop_id)
    rows.sort(key=COUNT_LIST.get_key, reverse=True)
    rows, next_cursor = COUNT_LIST.split_page(rows, query)

    entries: list[Row] = []
    running_amount_srd = None
    for row in reversed(rows):
        if row["is_count"]:
            running_amount_srd = row["counted_cash_srd"]
        else:
            if running_amount_srd is None:
                running_amount_srd = await _calculate_amount_before(session, row)
            if not row["voided"]:
                running_amount_srd += row["signed_amount_srd"]
        entries.append(
            {
                "id": row["id"],
                "occurred_at": row["occurred_at"],
                "running_amount_srd": running_amount_srd,
                "shift" if row["is_count"] else "movement": row,
            }
        )
    return CashBookPage(items=entries[::-1], next_cursor=next_cursor)


async def _calculate_amount_before(session: AsyncSession, movement: Row) -> Decimal:
    opening_float = await calculate_opening_float(
        session, movement["shop_id"], movement["occurred_at"], MIN_UUID
    )
    # The float includes every movement at that instant, also this one and those sorted after it.
    return opening_float.opening_float_srd - sum(
        part.signed_amount_srd
        for part in opening_float.movements
        if (part.occurred_at, part.id) >= (movement["occurred_at"], movement["id"])
    )
