"""Date range validation and filters."""

from datetime import date

from sqlalchemy import ColumnElement

from kasklaar.domain.periods import DateRange, get_day_end, get_day_start
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.limits import MAX_DATE_RANGE_DAYS
from kasklaar.models import Expense, Shift


def check_date_order(start_date: date | None, end_date: date | None) -> None:
    if start_date is not None and end_date is not None and end_date < start_date:
        raise RuleViolationError(
            ErrorCode.VALIDATION_ERROR, f"end_date={end_date} is before start_date={start_date}"
        )


def validate_date_range(start_date: date, end_date: date) -> DateRange:
    check_date_order(start_date, end_date)
    date_range = DateRange(start_date, end_date)
    if date_range.day_count > MAX_DATE_RANGE_DAYS:
        raise RuleViolationError(
            ErrorCode.DATE_RANGE_TOO_LONG,
            f"start_date={start_date} to end_date={end_date} exceeds {MAX_DATE_RANGE_DAYS} days",
        )
    return date_range


def build_shift_date_filters(
    start_date: date | None, end_date: date | None
) -> list[ColumnElement[bool]]:
    """A shift counts toward the day of its clock-in."""
    filters = []
    if start_date is not None:
        filters.append(Shift.clock_in_at >= get_day_start(start_date))
    if end_date is not None:
        filters.append(Shift.clock_in_at < get_day_end(end_date))
    return filters


def build_expense_date_filters(
    start_date: date | None, end_date: date | None
) -> list[ColumnElement[bool]]:
    filters = []
    if start_date is not None:
        filters.append(Expense.date >= start_date)
    if end_date is not None:
        filters.append(Expense.date <= end_date)
    return filters
