"""The SQL behind every total, so that Dashboard, reports and exports agree."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    Subquery,
    func,
    literal_column,
    null,
    select,
    union_all,
)

from kasklaar.models import Expense, Shift
from kasklaar.services.filters import FilterShape
from kasklaar.services.rows import RowSelect

SQL_ZERO: ColumnElement[Decimal] = literal_column("0")


def sum_or_zero(expression: Any) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(expression), SQL_ZERO)


SHIFT_TOTAL_COLUMNS: list[Label[Any]] = [
    func.count().label("shift_count"),
    sum_or_zero(Shift.adjusted_commission_srd).label("commission_srd"),
    sum_or_zero(Shift.difference_srd).label("difference_srd"),
    sum_or_zero(Shift.adjusted_difference_srd).label("adjusted_difference_srd"),
    sum_or_zero(func.least(Shift.adjusted_difference_srd, SQL_ZERO)).label("shortage_srd"),
    sum_or_zero(func.greatest(Shift.adjusted_difference_srd, SQL_ZERO)).label("overage_srd"),
    sum_or_zero(Shift.adjusted_hours).label("hours"),
    sum_or_zero(Shift.adjusted_labor_cost_srd).label("labor_cost_srd"),
]


def build_closed_shift_condition(shape: FilterShape) -> ColumnElement[bool]:
    return shape.build_condition(Shift) & Shift.clock_out_at.is_not(None)


def select_figures(shape: FilterShape) -> Subquery:
    """One row per day and shop for shifts, and one per day, shop and category for expenses."""
    expense_figures = (
        select(
            Expense.date,
            Expense.shop_id,
            Expense.category,
            func.sum(Expense.amount_srd).label("expenses_srd"),
            *(SQL_ZERO.label(column.name) for column in SHIFT_TOTAL_COLUMNS),
        )
        .where(shape.build_condition(Expense), ~Expense.voided)
        .group_by(Expense.date, Expense.shop_id, Expense.category)
    )
    shift_figures = (
        select(Shift.work_date, Shift.shop_id, null(), SQL_ZERO, *SHIFT_TOTAL_COLUMNS)
        .where(build_closed_shift_condition(shape))
        .group_by(Shift.work_date, Shift.shop_id)
    )
    return union_all(expense_figures, shift_figures).subquery("figures")


def sum_shift_totals(figures: Subquery) -> list[Label[Decimal]]:
    """Return the columns of `ShiftTotals`, summed over rows that hold `SHIFT_TOTAL_COLUMNS`."""
    return [
        sum_or_zero(figures.c[column.name]).label(column.name) for column in SHIFT_TOTAL_COLUMNS
    ]


def select_totals(figures: Subquery) -> RowSelect:
    """Select the columns of `Totals`, summed over the rows of `select_figures`."""
    net_result = figures.c.commission_srd - figures.c.labor_cost_srd - figures.c.expenses_srd
    return select(
        *sum_shift_totals(figures),
        sum_or_zero(figures.c.expenses_srd).label("expenses_srd"),
        sum_or_zero(net_result).label("net_result_srd"),
    )
