from dataclasses import asdict
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.periods import DateRange, get_period_range, get_previous_period_range
from kasklaar.models import Shop
from kasklaar.schemas.business import ShopResponse
from kasklaar.schemas.report import (
    CategoryTotal,
    DailyTotals,
    RangeReport,
    ReportQuery,
    ReportResponse,
    ShopTotals,
    Totals,
)
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.rows import RowSelect, fetch_rows
from kasklaar.services.scope import Caller, get_visible
from kasklaar.services.shops import list_shops_by_name
from kasklaar.services.totals import select_totals

NO_TOTALS = Totals()


async def get_report(session: AsyncSession, caller: Caller, query: ReportQuery) -> ReportResponse:
    date_range = get_period_range(query.period, query.date)
    report = await get_range_report(session, caller, date_range, query.shop)
    previous_range = get_previous_period_range(query.period, query.date)
    shape, parameters = bind_filters(caller, **asdict(previous_range), shop_id=query.shop)
    previous_net_result_srd = await session.scalar(_select_net_result(shape), parameters)
    return ReportResponse(**dict(report), previous_net_result_srd=previous_net_result_srd)


async def get_range_report(
    session: AsyncSession, caller: Caller, date_range: DateRange, shop_id: UUID | None
) -> RangeReport:
    if shop_id is None:
        shops = await list_shops_by_name(session, caller)
    else:
        shops = [ShopResponse.model_validate(await get_visible(session, caller, Shop, shop_id))]

    shape, parameters = bind_filters(caller, **asdict(date_range), shop_id=shop_id)
    totals = NO_TOTALS
    totals_by_date = dict.fromkeys(date_range.list_dates(), NO_TOTALS)
    totals_by_shop_id = {}
    category_totals = []
    statement = select_totals(shape, "date", "shop_id", "category")
    for row in await fetch_rows(session, statement, parameters):
        if row["date"] is not None:
            totals_by_date[row["date"]] = Totals.model_validate(row)
        elif row["shop_id"] is not None:
            totals_by_shop_id[row["shop_id"]] = Totals.model_validate(row)
        elif row["category"] is not None:
            category_totals.append(CategoryTotal.model_validate(row))
        else:
            totals = Totals.model_validate(row)

    return RangeReport(
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        totals=totals,
        daily_totals=[DailyTotals(date=day, totals=value) for day, value in totals_by_date.items()],
        shop_totals=[
            ShopTotals(
                shop_id=shop.id,
                shop_name=shop.name,
                totals=totals_by_shop_id.get(shop.id, NO_TOTALS),
            )
            for shop in shops
            if shop.active or shop.id in totals_by_shop_id
        ],
        category_totals=sorted(category_totals, key=lambda item: item.expenses_srd, reverse=True),
    )


@cache
def _select_net_result(shape: FilterShape) -> RowSelect:
    """PostgreSQL skips the sums that the net result does not need."""
    return select(select_totals(shape).subquery().c.net_result_srd)
