"""A shop's counts and cash movements in time order, with the amount in the till after each."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import false, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import CashMovement, Shift, Shop
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.till import CashBookEntry, CashBookPage
from kasklaar.services.opening_float import MIN_UUID, calculate_opening_float
from kasklaar.services.pagination import Keyset
from kasklaar.services.scope import Caller, get_visible

# The key repeats the order of opening_float.py: at one instant, movements come before counts.
TILL_ENTRIES = union_all(
    select(
        Shift.id,
        Shift.shop_id,
        Shift.counted_at.label("occurred_at"),
        true().label("is_count"),
        Shift.client_id.label("tie_breaker"),
    ).where(Shift.counted_at.is_not(None)),
    select(
        CashMovement.id, CashMovement.shop_id, CashMovement.occurred_at, false(), CashMovement.id
    ),
).subquery("till_entries")
ENTRY_KEYSET = Keyset(
    TILL_ENTRIES.c.occurred_at, TILL_ENTRIES.c.is_count, TILL_ENTRIES.c.tie_breaker
)


async def get_cash_book(
    session: AsyncSession, caller: Caller, shop_id: UUID, query: PageQuery
) -> CashBookPage:
    await get_visible(session, caller, Shop, shop_id)
    statement = select(TILL_ENTRIES).where(TILL_ENTRIES.c.shop_id == shop_id)
    result = await session.execute(ENTRY_KEYSET.select_page(statement, query))
    rows, next_cursor = ENTRY_KEYSET.split_page(result.all(), query)
    entry_ids = [row.id for row in rows]
    shifts = await session.scalars(select(Shift).where(Shift.id.in_(entry_ids)))
    movements = await session.scalars(select(CashMovement).where(CashMovement.id.in_(entry_ids)))
    shift_by_id = {shift.id: shift for shift in shifts}
    movement_by_id = {movement.id: movement for movement in movements}

    entries: list[CashBookEntry] = []
    running_amount_srd = None
    for row in reversed(rows):
        shift, movement = shift_by_id.get(row.id), movement_by_id.get(row.id)
        if shift is not None:
            running_amount_srd = shift.counted_cash_srd
        elif movement is not None:
            if running_amount_srd is None:
                running_amount_srd = await _calculate_amount_before(session, movement)
            if not movement.voided:
                running_amount_srd += movement.signed_amount_srd
        entries.append(
            CashBookEntry(
                id=row.id,
                occurred_at=row.occurred_at,
                running_amount_srd=running_amount_srd,
                shift=shift,
                movement=movement,
            )
        )
    return CashBookPage(items=entries[::-1], next_cursor=next_cursor)


async def _calculate_amount_before(session: AsyncSession, movement: CashMovement) -> Decimal:
    opening_float = await calculate_opening_float(
        session, movement.shop_id, movement.occurred_at, MIN_UUID
    )
    # The float includes every movement at that instant, also this one and those sorted after it.
    return opening_float.opening_float_srd - sum(
        part.signed_amount_srd
        for part in opening_float.movements
        if (part.occurred_at, part.id) >= (movement.occurred_at, movement.id)
    )
