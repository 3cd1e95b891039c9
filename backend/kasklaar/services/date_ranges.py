"""Date range validation."""

from datetime import date

from kasklaar.domain.periods import DateRange
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.limits import MAX_DATE_RANGE_DAYS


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
