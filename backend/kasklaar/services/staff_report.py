"""Hours and differences per member."""

from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlalchemy import Date, DateTime, bindparam, cast, extract, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Period
from kasklaar.domain.periods import ONE_DAY, get_current_date, get_day_start, get_period_range
from kasklaar.models import Member, Shift
from kasklaar.schemas.report import DateRangeQuery, HoursResponse, StaffReportResponse
from kasklaar.services.date_ranges import validate_date_range
from kasklaar.services.filters import FilterShape, bind_range_query
from kasklaar.services.rows import Row, RowSelect, fetch_rows
from kasklaar.services.scope import Caller, check_shop_visible
from kasklaar.services.totals import (
    SHIFT_TOTAL_COLUMNS,
    SQL_ZERO,
    build_closed_shift_condition,
    sum_or_zero,
    sum_shift_totals,
)

STANDARD_DAILY_HOURS = Decimal("8.5")
ISO_SUNDAY = 7
OWN_HOURS_HISTORY = 365 * ONE_DAY


async def get_staff_report(
    session: AsyncSession, caller: Caller, query: DateRangeQuery, member_id: UUID | None = None
) -> StaffReportResponse:
    """Report on every member with a shift in the caller's scope, or only on `member_id`."""
    date_range = validate_date_range(query.start_date, query.end_date)
    await check_shop_visible(session, caller, query.shop_id)
    shape, parameters = bind_range_query(caller, query, member_id=member_id)
    rows = await fetch_rows(session, _select_member_totals(shape), parameters)
    # The rollup's row for all members has member_id None.
    row_by_member_id = {row["member_id"]: row for row in rows}
    totals = row_by_member_id.pop(None)
    members = [
        row | {"totals": row, "daily_differences": _list_daily_differences(row)}
        for row in row_by_member_id.values()
    ]
    return StaffReportResponse(
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        totals=totals,
        members=sorted(members, key=lambda member: member["member_name"].casefold()),
    )


def _list_daily_differences(row: Row) -> list[Row]:
    return [
        {"date": day, "adjusted_difference_srd": difference}
        for day, difference in zip(row["dates"] or [], row["differences"] or [], strict=True)
    ]


@cache
def _select_member_totals(shape: FilterShape) -> RowSelect:
    days = (
        select(
            Shift.member_id,
            Shift.work_date,
            (func.count(Shift.counted_at) > 0).label("has_count"),
            *SHIFT_TOTAL_COLUMNS,
        )
        .where(build_closed_shift_condition(shape))
        .group_by(Shift.member_id, Shift.work_date)
        .subquery()
    )
    is_sunday = extract("isodow", days.c.work_date) == ISO_SUNDAY
    member_name = select(Member.display_name).where(Member.id == days.c.member_id).scalar_subquery()
    return select(
        days.c.member_id,
        member_name.label("member_name"),
        *sum_shift_totals(days),
        func.coalesce(func.sum(days.c.hours).filter(is_sunday), SQL_ZERO).label("sunday_hours"),
        sum_or_zero(func.greatest(days.c.hours - STANDARD_DAILY_HOURS, SQL_ZERO)).label(
            "overtime_hours"
        ),
        *(
            func.array_agg(column)
            .aggregate_order_by(days.c.work_date)
            .filter(days.c.has_count)
            .label(label)
            for label, column in [
                ("dates", days.c.work_date),
                ("differences", days.c.adjusted_difference_srd),
            ]
        ),
    ).group_by(func.rollup(days.c.member_id))


async def get_own_hours(session: AsyncSession, caller: Caller) -> HoursResponse:
    first_date = get_current_date() - OWN_HOURS_HISTORY
    first_week = get_period_range(Period.WEEK, first_date).start_date
    first_month = get_period_range(Period.MONTH, first_date).start_date
    start_time = get_day_start(min(first_week, first_month))
    parameters = {"member_id": caller.member_id, "start_time": start_time}
    rows = await fetch_rows(session, _select_own_hours(), parameters)
    # The earlier of the two start dates would add an incomplete period to the other list.
    return HoursResponse(
        weeks=[row for row in rows if row["is_week"] and row["start_date"] >= first_week],
        months=[row for row in rows if not row["is_week"] and row["start_date"] >= first_month],
    )


@cache
def _select_own_hours() -> RowSelect:
    work_date = cast(Shift.work_date, DateTime)
    week, month = (
        cast(func.date_trunc(literal_column(f"'{period}'"), work_date), Date)
        for period in (Period.WEEK, Period.MONTH)
    )
    start_date = func.coalesce(week, month).label("start_date")
    return (
        select(
            week.is_not(None).label("is_week"),
            start_date,
            func.count().label("shift_count"),
            func.sum(Shift.adjusted_hours).label("hours"),
        )
        .where(
            Shift.member_id == bindparam("member_id"),
            Shift.clock_out_at.is_not(None),
            Shift.clock_in_at >= bindparam("start_time"),
        )
        .group_by(func.grouping_sets(week, month))
        .order_by(start_date.desc())
    )
