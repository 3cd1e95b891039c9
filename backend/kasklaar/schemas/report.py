import datetime as dt
from uuid import UUID

from pydantic import BaseModel, Field

from kasklaar.domain.enums import ExpenseCategory, Period
from kasklaar.domain.shift_totals import ZERO
from kasklaar.schemas.common import ResponseModel
from kasklaar.schemas.fields import CalendarDate, FixedDecimal


class ShiftTotals(ResponseModel):
    """Commission, hours and labor cost include adjustments. Open shifts add nothing."""

    shift_count: int = 0
    commission_srd: FixedDecimal = ZERO
    difference_srd: FixedDecimal = ZERO
    adjusted_difference_srd: FixedDecimal = ZERO
    shortage_srd: FixedDecimal = ZERO
    overage_srd: FixedDecimal = ZERO
    hours: FixedDecimal = ZERO
    labor_cost_srd: FixedDecimal = ZERO


class Totals(ShiftTotals):
    expenses_srd: FixedDecimal = ZERO
    net_result_srd: FixedDecimal = ZERO


NO_TOTALS = Totals()


class ReportQuery(BaseModel):
    period: Period
    date: CalendarDate
    shop: UUID | None = None


class DailyTotals(ResponseModel):
    date: dt.date
    totals: Totals


class ShopTotals(ResponseModel):
    shop_id: UUID
    shop_name: str
    totals: Totals


class CategoryTotal(ResponseModel):
    category: ExpenseCategory
    expenses_srd: FixedDecimal


class RangeReport(ResponseModel):
    start_date: dt.date
    end_date: dt.date
    totals: Totals
    short_shift_count: int = Field(
        description="Shifts with an adjusted shortage above their tolerance."
    )
    daily_totals: list[DailyTotals] = Field(description="Every day of the period.")
    shop_totals: list[ShopTotals]
    category_totals: list[CategoryTotal] = Field(description="Highest first; none at 0.")


class ReportResponse(RangeReport):
    previous_net_result_srd: FixedDecimal = Field(description="Of the whole previous period.")


class DashboardShop(ShopTotals):
    open_shift_count: int = Field(description="Of any date.")
    closed_shift_count: int = Field(description="Of today.")
    flagged_shift_count: int = Field(description="Shifts of any date with `has_discrepancy`.")
    latest_flagged_shift_id: UUID | None
    last_counted_at: dt.datetime | None
    last_counted_cash_srd: FixedDecimal | None
    has_cash_entries: bool = Field(description="False until the first count or cash movement.")


class DashboardResponse(ResponseModel):
    date: dt.date
    totals: Totals
    shops: list[DashboardShop]


class DateRangeQuery(BaseModel):
    start_date: CalendarDate
    end_date: CalendarDate
    shop_id: UUID | None = None


class DailyDifference(ResponseModel):
    date: dt.date
    adjusted_difference_srd: FixedDecimal


class MemberTotals(ResponseModel):
    member_id: UUID
    member_name: str
    totals: ShiftTotals
    sunday_hours: FixedDecimal
    overtime_hours: FixedDecimal = Field(description="Hours above 8.5 on a day.")
    daily_differences: list[DailyDifference] = Field(description="Days with a count, in order.")


class StaffReportResponse(ResponseModel):
    start_date: dt.date
    end_date: dt.date
    totals: ShiftTotals
    members: list[MemberTotals] = Field(description="By name; only members with a shift.")


class PeriodHours(ResponseModel):
    start_date: dt.date
    shift_count: int
    hours: FixedDecimal


class HoursResponse(ResponseModel):
    """The caller's own hours in the past year, newest first; only periods with a shift."""

    weeks: list[PeriodHours]
    months: list[PeriodHours]
