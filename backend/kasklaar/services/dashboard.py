from functools import cache

from sqlalchemy import exists, func, literal_column, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Role
from kasklaar.domain.periods import get_current_date
from kasklaar.models import CashMovement, Shift, Shop
from kasklaar.schemas.report import NO_TOTALS, DashboardResponse, Totals
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.rows import RowSelect, fetch_rows
from kasklaar.services.scope import Caller, get_scope_condition
from kasklaar.services.totals import select_totals


async def get_dashboard(session: AsyncSession, caller: Caller) -> DashboardResponse:
    today = get_current_date()
    shape, parameters = bind_filters(caller, start_date=today, end_date=today)
    *shop_rows, total_row = await fetch_rows(session, _select_dashboard(shape), parameters)
    shops = [
        row | {"totals": row if row["has_totals"] else NO_TOTALS}
        for row in shop_rows
        if row["active"]
        or row["has_totals"]
        or row["open_shift_count"]
        or row["flagged_shift_count"]
    ]
    return DashboardResponse(date=today, totals=total_row, shops=shops)


@cache
def _select_dashboard(shape: FilterShape) -> RowSelect:
    """Select a row for each shop, by name, and a last row with the totals of all shops.

    In one statement, a shift that is closed meanwhile counts as either open or closed.
    """
    shops = _select_shop_states(shape.role).subquery()
    totals = select_totals(shape, "shop_id").subquery()
    return (
        select(
            shops,
            *(totals.c[name] for name in Totals.model_fields),
            totals.c.shop_id.is_not(None).label("has_totals"),
            func.coalesce(totals.c.shift_count, 0).label("closed_shift_count"),
        )
        .join_from(shops, totals, shops.c.shop_id == totals.c.shop_id, full=True)
        .order_by(func.lower(shops.c.shop_name).nulls_last(), shops.c.shop_id)
    )


def _select_shop_states(role: Role) -> RowSelect:
    open_shifts = (
        select(Shift.shop_id, func.count().label("shift_count"))
        .where(get_scope_condition(role, Shift), Shift.clock_out_at.is_(None))
        .group_by(Shift.shop_id)
        .subquery()
    )
    newest_first_ids = func.array_agg(aggregate_order_by(Shift.id, Shift.clock_in_at.desc()))
    flagged_shifts = (
        select(
            Shift.shop_id, func.count().label("shift_count"), newest_first_ids[1].label("latest_id")
        )
        .where(get_scope_condition(role, Shift), Shift.has_discrepancy)
        .group_by(Shift.shop_id)
        .subquery()
    )
    last_count = (
        select(Shift.counted_at, Shift.counted_cash_srd)
        .where(Shift.shop_id == Shop.id, Shift.counted_at.is_not(None))
        .order_by(Shift.counted_at.desc(), Shift.client_id.desc())
        .limit(literal_column("1"))
        .lateral()
    )
    has_movement = exists().where(CashMovement.shop_id == Shop.id, ~CashMovement.voided)
    return (
        select(
            Shop.id.label("shop_id"),
            Shop.name.label("shop_name"),
            Shop.active,
            func.coalesce(open_shifts.c.shift_count, 0).label("open_shift_count"),
            func.coalesce(flagged_shifts.c.shift_count, 0).label("flagged_shift_count"),
            flagged_shifts.c.latest_id.label("latest_flagged_shift_id"),
            last_count.c.counted_at.label("last_counted_at"),
            last_count.c.counted_cash_srd.label("last_counted_cash_srd"),
            (last_count.c.counted_at.is_not(None) | has_movement).label("has_cash_entries"),
        )
        .select_from(Shop)
        .outerjoin(open_shifts, open_shifts.c.shop_id == Shop.id)
        .outerjoin(flagged_shifts, flagged_shifts.c.shop_id == Shop.id)
        .outerjoin(last_count, true())
        .where(get_scope_condition(role, Shop))
    )
