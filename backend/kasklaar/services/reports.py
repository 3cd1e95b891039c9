from dataclasses import asdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.periods import DateRange, get_period_range, get_previous_period_range
from kasklaar.errors import NotFoundError
from kasklaar.models import Shop
from kasklaar.schemas.report import NO_TOTALS, RangeReport, ReportQuery, ReportResponse
from kasklaar.services.filters import bind_filters
from kasklaar.services.rows import fetch_rows, fetch_value
from kasklaar.services.scope import Caller
from kasklaar.services.shops import list_shops_by_name
from kasklaar.services.totals import select_net_result, select_totals


async def get_report(session: AsyncSession, caller: Caller, query: ReportQuery) -> ReportResponse:
    date_range = get_period_range(query.period, query.date)
    report = await get_range_report(session, caller, date_range, query.shop)
    previous_range = get_previous_period_range(query.period, query.date)
    shape, parameters = bind_filters(caller, **asdict(previous_range), shop_id=query.shop)
    previous_net_result_srd = await fetch_value(session, select_net_result(shape), parameters)
    return ReportResponse(**dict(report), previous_net_result_srd=previous_net_result_srd)


async def get_range_report(
    session: AsyncSession, caller: Caller, date_range: DateRange, shop_id: UUID | None
) -> RangeReport:
    shops = await list_shops_by_name(session, caller, shop_id)
    if shop_id is not None and not shops:
        raise NotFoundError(Shop.__tablename__, shop_id)

    shape, parameters = bind_filters(caller, **asdict(date_range), shop_id=shop_id)
    rows = await fetch_rows(
        session, select_totals(shape, "date", "shop_id", "category"), parameters
    )
    row_by_date = {row["date"]: row for row in rows if row["date"]}
    row_by_shop_id = {row["shop_id"]: row for row in rows if row["shop_id"]}
    category_rows = [row for row in rows if row["category"]]
    [total_row] = (row for row in rows if not (row["date"] or row["shop_id"] or row["category"]))

    return RangeReport(
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        totals=total_row,
        short_shift_count=total_row["short_shift_count"],
        daily_totals=[
            {"date": day, "totals": row_by_date.get(day, NO_TOTALS)}
            for day in date_range.list_dates()
        ],
        shop_totals=[
            {
                "shop_id": shop["id"],
                "shop_name": shop["name"],
                "totals": row_by_shop_id.get(shop["id"], NO_TOTALS),
            }
            for shop in shops
            if shop["active"] or shop["id"] in row_by_shop_id
        ],
        category_totals=sorted(category_rows, key=lambda row: row["expenses_srd"], reverse=True),
    )
