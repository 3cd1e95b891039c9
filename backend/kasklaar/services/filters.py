"""Splits a request's filters into the shape of its SQL and the values that are bound to it.

Building a statement costs more than running it. The frequent statements are therefore built once
for each shape, with `bindparam` placeholders, and kept by `functools.cache`. No row is cached.
"""

from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, and_, bindparam

from kasklaar.domain.enums import Role
from kasklaar.domain.periods import get_day_end, get_day_start
from kasklaar.models import CashMovement, Expense, Shift
from kasklaar.schemas.report import DateRangeQuery
from kasklaar.services.rows import Parameters
from kasklaar.services.scope import Caller, ScopedRecord, get_scope_condition

# A shift counts toward the day of its clock-in.
TIME_COLUMNS = {Shift: Shift.clock_in_at, CashMovement: CashMovement.occurred_at}
# These values are written into the SQL, because a rare one needs another plan than a common one.
LITERAL_FILTERS = {"status", "has_discrepancy", "review_reason"}


class FilterShape(NamedTuple):
    role: Role
    filter_names: tuple[str, ...]

    def build_condition(self, model: type[ScopedRecord]) -> ColumnElement[bool]:
        """Select the records of `model` that the caller may see and that match every filter."""
        filters = (_build_filter(model, name) for name in self.filter_names)
        return and_(get_scope_condition(self.role, model), *filters)


def bind_filters(
    caller: Caller, *, start_date: date | None = None, end_date: date | None = None, **columns: Any
) -> tuple[FilterShape, Parameters]:
    """The dates are inclusive, and `columns` must be equal. A filter that is None is left out."""
    filters = {"start_date": start_date, "end_date": end_date, **columns}
    values = {name: value for name, value in filters.items() if value is not None}
    times = {
        "start_time": start_date and get_day_start(start_date),
        "end_time": end_date and get_day_end(end_date),
    }
    return FilterShape(caller.role, tuple(values)), caller.scope_parameters | values | times


def bind_range_query(
    caller: Caller, query: DateRangeQuery, **columns: Any
) -> tuple[FilterShape, Parameters]:
    return bind_filters(
        caller,
        start_date=query.start_date,
        end_date=query.end_date,
        shop_id=query.shop_id,
        **columns,
    )


def _build_filter(model: type[ScopedRecord], name: str) -> ColumnElement[bool]:
    match name:
        case "start_date" if model is Expense:
            return Expense.date >= bindparam("start_date")
        case "end_date" if model is Expense:
            return Expense.date <= bindparam("end_date")
        case "start_date":
            return TIME_COLUMNS[model] >= bindparam("start_time")
        case "end_date":
            return TIME_COLUMNS[model] < bindparam("end_time")
    is_equal: ColumnElement[bool] = getattr(model, name) == bindparam(
        name, literal_execute=name in LITERAL_FILTERS
    )
    return is_equal
