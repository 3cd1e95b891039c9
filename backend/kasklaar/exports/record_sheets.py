"""The workbook's sheets with one row per record: their queries and columns."""

from sqlalchemy import func, select

from kasklaar.domain.enums import ReviewReason
from kasklaar.domain.shift_totals import COINS_DENOMINATION
from kasklaar.exports.document import AnyRow, Document
from kasklaar.exports.photo_archive import get_receipt_file_name, get_sheet_file_name
from kasklaar.exports.sheet_fields import (
    Field,
    RecordSheet,
    build_amount_fields,
    build_decimal_field,
    build_text_field,
    build_time_field,
    read_column,
    read_translated,
)
from kasklaar.exports.sheet_writer import CellType, CellValue
from kasklaar.models import Adjustment, BanknoteCount, CashMovement, Expense, Member, Shift, Shop
from kasklaar.services.expense_movements import EDITED_EXPENSE_VOID_REASON
from kasklaar.services.filters import FilterShape
from kasklaar.services.rows import RowSelect
from kasklaar.services.uncounted_takings import COUNTED_TAKINGS_VOID_REASON

DENOMINATIONS = (500, 200, 100, 50, 20, 10, 5)
VOID_REASON_LABEL_KEYS: dict[str | None, str] = {
    EDITED_EXPENSE_VOID_REASON: "edited_expense",
    COUNTED_TAKINGS_VOID_REASON: "takings_counted",
}


def build_banknote_field(denomination: int) -> Field:
    return Field(
        "banknotes",
        CellType.INTEGER,
        10,
        lambda row, _document: (row.quantities or {}).get(str(denomination)),
        suffix=f" {denomination}",
    )


SHIFT_IDENTITY_FIELDS = [
    Field("slip_number", CellType.INTEGER, 10, read_column("slip_number")),
    Field("date", CellType.DATE, 12, read_column("work_date")),
    build_text_field("shop", "shop_name"),
    build_text_field("employee", "member_name"),
]


def select_shifts(shape: FilterShape) -> RowSelect:
    counts = select(BanknoteCount).where(BanknoteCount.shift_id == Shift.id)
    quantities = counts.with_only_columns(
        func.jsonb_object_agg(BanknoteCount.denomination, BanknoteCount.quantity)
    )
    coins = counts.with_only_columns(BanknoteCount.amount_srd).where(
        BanknoteCount.denomination == COINS_DENOMINATION
    )
    return (
        select(
            *Shift.__table__.columns,
            Shift.shop_name,
            Shift.member_name,
            quantities.scalar_subquery().label("quantities"),
            coins.scalar_subquery().label("coins_srd"),
        )
        .where(shape.build_condition(Shift))
        .order_by(Shift.clock_in_at, Shift.id)
    )


def describe_shift_status(row: AnyRow, document: Document) -> str:
    if row.force_closed and row.counted_at is None:
        return document.translate("not_counted")
    if row.review_reason == ReviewReason.EXPLAINED:
        return document.translate("explained")
    return document.translate("flagged" if row.has_discrepancy else row.status)


def read_sheet_file_name(row: AnyRow, _document: Document) -> str | None:
    return get_sheet_file_name(row.work_date, row.slip_number) if row.sheet_photo_id else None


SHIFT_SHEET = RecordSheet(
    "shifts",
    select_shifts,
    [
        *SHIFT_IDENTITY_FIELDS,
        build_time_field("clock_in", "clock_in_at"),
        build_time_field("clock_out", "clock_out_at"),
        Field("status", CellType.TEXT, 16, describe_shift_status),
        build_decimal_field("hours", "hours"),
        build_decimal_field("adjusted_hours", "adjusted_hours"),
        build_decimal_field("wage", "wage_at_shift_srd"),
        build_decimal_field("adjusted_labor_cost", "adjusted_labor_cost_srd"),
        build_decimal_field("commission", "commission_srd"),
        build_decimal_field("adjusted_commission", "adjusted_commission_srd"),
        build_decimal_field("opening_float", "opening_float_srd"),
        build_decimal_field("balance", "balance_srd"),
        build_decimal_field("expected_cash", "expected_cash_srd"),
        build_decimal_field("counted_cash", "counted_cash_srd"),
        build_decimal_field("difference", "difference_srd"),
        build_decimal_field("adjusted_difference", "adjusted_difference_srd"),
        *(build_banknote_field(denomination) for denomination in DENOMINATIONS),
        build_decimal_field("coins", "coins_srd"),
        Field("photo", CellType.TEXT, 28, read_sheet_file_name),
        build_text_field("note", "note", 40),
    ],
    printed_page_width=2,
)


def select_adjustments(shape: FilterShape) -> RowSelect:
    return (
        select(
            *Adjustment.__table__.columns,
            Adjustment.created_by_name,
            Shift.slip_number,
            Shift.work_date,
            Shift.shop_name,
            Shift.member_name,
        )
        .join_from(Adjustment, Shift)
        .where(shape.build_condition(Shift))
        .order_by(Shift.clock_in_at, Adjustment.created_at)
    )


ADJUSTMENT_SHEET = RecordSheet(
    "adjustments",
    select_adjustments,
    [
        *SHIFT_IDENTITY_FIELDS,
        Field("type", CellType.TEXT, 14, read_translated("adjustment_type")),
        build_decimal_field("amount", "amount_srd"),
        build_decimal_field("hours", "hours"),
        Field(
            "reason",
            CellType.TEXT,
            44,
            lambda row, document: document.describe_adjustment_reason(row),
        ),
        Field(
            "created_by",
            CellType.TEXT,
            22,
            lambda row, document: row.created_by_name or document.translate("automatic"),
        ),
        build_time_field("time", "created_at"),
    ],
)


def select_expenses(shape: FilterShape) -> RowSelect:
    return (
        select(
            *Expense.__table__.columns,
            Shop.name.label("shop_name"),
            Member.display_name.label("created_by_name"),
        )
        .join_from(Expense, Shop)
        .join_from(Expense, Member)
        .where(shape.build_condition(Expense))
        .order_by(Expense.date, Expense.created_at)
    )


def read_receipt_file_name(row: AnyRow, _document: Document) -> str | None:
    return get_receipt_file_name(row.date, row.id) if row.receipt_photo_id else None


EXPENSE_SHEET = RecordSheet(
    "expenses",
    select_expenses,
    [
        Field("date", CellType.DATE, 12, read_column("date")),
        build_text_field("shop", "shop_name"),
        Field("category", CellType.TEXT, 26, read_translated("category")),
        *build_amount_fields("amount_srd"),
        Field(
            "status",
            CellType.TEXT,
            12,
            lambda row, document: document.translate("voided" if row.voided else "booked"),
        ),
        Field(
            "paid_from_till",
            CellType.TEXT,
            12,
            lambda row, document: document.translate("yes" if row.paid_from_till else "no"),
        ),
        build_text_field("note", "note", 32),
        build_text_field("created_by", "created_by_name"),
        Field("photo", CellType.TEXT, 34, read_receipt_file_name),
        build_text_field("void_reason", "void_reason", 28),
    ],
    is_voided=lambda row: row.voided,
)


def select_movements(shape: FilterShape) -> RowSelect:
    return (
        select(
            *CashMovement.__table__.columns, CashMovement.shop_name, CashMovement.created_by_name
        )
        .where(shape.build_condition(CashMovement))
        .order_by(CashMovement.occurred_at, CashMovement.id)
    )


def describe_movement_status(row: AnyRow, document: Document) -> str:
    if row.voided:
        return document.translate("voided")
    return document.translate("unconfirmed" if row.needs_confirmation else "booked")


def describe_movement_void_reason(row: AnyRow, document: Document) -> CellValue:
    void_reason: str | None = row.void_reason
    label_key = VOID_REASON_LABEL_KEYS.get(void_reason)
    return void_reason if label_key is None else document.translate(label_key)


MOVEMENT_SHEET = RecordSheet(
    "cash_movements",
    select_movements,
    [
        build_time_field("time", "occurred_at"),
        build_text_field("shop", "shop_name"),
        Field("type", CellType.TEXT, 22, read_translated("movement_type")),
        *build_amount_fields("signed_amount_srd"),
        Field("status", CellType.TEXT, 16, describe_movement_status),
        build_text_field("note", "note", 32),
        build_text_field("created_by", "created_by_name"),
        Field("void_reason", CellType.TEXT, 34, describe_movement_void_reason),
    ],
    is_voided=lambda row: row.voided,
)
