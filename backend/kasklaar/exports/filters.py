"""Selects the records that an export covers."""

from sqlalchemy import ColumnElement

from kasklaar.domain.periods import get_day_end, get_day_start
from kasklaar.models import CashMovement, Expense, Shift
from kasklaar.schemas.report import DateRangeQuery
from kasklaar.services.date_ranges import build_expense_date_filters, build_shift_date_filters
from kasklaar.services.scope import Caller, build_scope_filter


def build_export_filters(
    caller: Caller, query: DateRangeQuery, model: type[Shift | Expense | CashMovement]
) -> list[ColumnElement[bool]]:
    filters = [build_scope_filter(caller, model)]
    if query.shop_id is not None:
        filters.append(model.shop_id == query.shop_id)
    if model is Shift:
        return filters + build_shift_date_filters(query.start_date, query.end_date)
    if model is Expense:
        return filters + build_expense_date_filters(query.start_date, query.end_date)
    return [
        *filters,
        CashMovement.occurred_at >= get_day_start(query.start_date),
        CashMovement.occurred_at < get_day_end(query.end_date),
    ]
