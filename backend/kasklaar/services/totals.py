"""The SQL behind every total, so that Dashboard, reports and exports agree."""

from collections.abc import Mapping
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Subquery,
    func,
    literal_column,
    null,
    select,
    tuple_,
    union_all,
)

from kasklaar.models import Expense, Shift
from kasklaar.services.filters import FilterShape
from kasklaar.services.rows import RowSelect

SQL_ZERO: ColumnElement[Decimal] = literal_column("0.00")


def sum_or_zero(expression: Any) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(expression), SQL_ZERO)


SHIFT_TOTAL_COLUMNS: list[Label[Any]] = [
    func.count().label("shift_count"),
    func.count()
    .filter(Shift.adjusted_difference_srd < -Shift.tolerance_srd)
    .label("short_shift_count"),
    sum_or_zero(Shift.adjusted_commission_srd).label("commission_srd"),
    sum_or_zero(Shift.difference_srd).label("difference_srd"),
    sum_or_zero(Shift.adjusted_difference_srd).label("adjusted_difference_srd"),
    sum_or_zero(func.least(Shift.adjusted_difference_srd, SQL_ZERO)).label("shortage_srd"),
    sum_or_zero(func.greatest(Shift.adjusted_difference_srd, SQL_ZERO)).label("overage_srd"),
    sum_or_zero(Shift.adjusted_hours).label("hours"),
    sum_or_zero(Shift.adjusted_labor_cost_srd).label("labor_cost_srd"),
]

SHIFT_GROUPS = {"date": Shift.work_date, "shop_id": Shift.shop_id}
EXPENSE_GROUPS = {"date": Expense.date, "shop_id": Expense.shop_id, "category": Expense.category}


def build_closed_shift_condition(shape: FilterShape) -> ColumnElement[bool]:
    return shape.build_condition(Shift) & Shift.clock_out_at.is_not(None)


def build_booked_expense_condition(shape: FilterShape) -> ColumnElement[bool]:
    return shape.build_condition(Expense) & ~Expense.voided


def sum_shift_totals(sums: Subquery) -> list[Label[Decimal]]:
    """Sum each of `SHIFT_TOTAL_COLUMNS` over the rows of `sums`."""
    return [sum_or_zero(sums.c[column.name]).label(column.name) for column in SHIFT_TOTAL_COLUMNS]


@cache
def select_totals(shape: FilterShape, *group_names: str) -> RowSelect:
    """Select the columns of `Totals`, and those in `group_names`: date, shop_id or category.

    There is a row for each value of each group, in which the other groups are null, and a row for
    all records, in which every group is null.
    """
    expense_sums = _select_groups(EXPENSE_GROUPS, group_names).add_columns(
        sum_or_zero(Expense.amount_srd).label("expenses_srd"),
        *(SQL_ZERO.label(column.name) for column in SHIFT_TOTAL_COLUMNS),
    )
    shift_sums = _select_groups(SHIFT_GROUPS, group_names).add_columns(
        SQL_ZERO, *SHIFT_TOTAL_COLUMNS
    )
    sums = union_all(
        expense_sums.where(build_booked_expense_condition(shape)),
        shift_sums.where(build_closed_shift_condition(shape)),
    ).subquery("sums")
    groups = [sums.c[name] for name in group_names]
    return select(
        *groups,
        *sum_shift_totals(sums),
        sum_or_zero(sums.c.expenses_srd).label("expenses_srd"),
        sum_or_zero(_build_net_result(sums, sums.c.expenses_srd)).label("net_result_srd"),
    ).group_by(*groups)


def select_expense_total(shape: FilterShape) -> RowSelect:
    return select(sum_or_zero(Expense.amount_srd)).where(build_booked_expense_condition(shape))


@cache
def select_net_result(shape: FilterShape) -> RowSelect:
    """PostgreSQL skips the unused sums here, which it cannot in the UNION of `select_totals`."""
    shift_sums = select(*SHIFT_TOTAL_COLUMNS).where(build_closed_shift_condition(shape)).subquery()
    return select(_build_net_result(shift_sums, select_expense_total(shape).scalar_subquery()))


def _build_net_result(
    shift_sums: Subquery, expenses_srd: ColumnElement[Decimal]
) -> ColumnElement[Decimal]:
    return shift_sums.c.commission_srd - shift_sums.c.labor_cost_srd - expenses_srd


def _select_groups(
    columns: Mapping[str, SQLColumnExpression[Any]], group_names: tuple[str, ...]
) -> RowSelect:
    """A group that `columns` lacks is null in every row."""
    own_groups = [columns[name] for name in group_names if name in columns]
    labels = [(columns[name] if name in columns else null()).label(name) for name in group_names]
    return select(*labels).group_by(func.grouping_sets(tuple_(), *own_groups))
