"""The bookkeeper's workbook, and its two sheets of totals."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession
from xlsxwriter import Workbook

from kasklaar.domain.periods import DateRange
from kasklaar.exports.document import Document
from kasklaar.exports.record_sheets import (
    ADJUSTMENT_SHEET,
    EXPENSE_SHEET,
    MOVEMENT_SHEET,
    SHIFT_SHEET,
)
from kasklaar.exports.sheet_fields import RecordSheet
from kasklaar.exports.sheet_writer import CellType, CellValue, Column, RowStyle, SheetWriter
from kasklaar.schemas.report import ShiftTotals
from kasklaar.services.filters import bind_range_query
from kasklaar.services.reports import get_range_report
from kasklaar.services.staff_report import get_staff_report

ROWS_PER_FETCH = 500
NAME_WIDTH = 30
AMOUNT_WIDTH = 16

# Field of `Totals` by label key.
SUMMARY_FIELDS = {
    "commission": "commission_srd",
    "labor_cost": "labor_cost_srd",
    "expenses": "expenses_srd",
    "net_result": "net_result_srd",
    "hours": "hours",
    "difference": "difference_srd",
    "adjusted_difference": "adjusted_difference_srd",
    "shortage": "shortage_srd",
    "overage": "overage_srd",
}
MEMBER_FIELDS = {
    key: SUMMARY_FIELDS[key]
    for key in ("hours", "labor_cost", "commission", "adjusted_difference", "shortage", "overage")
}


async def write_workbook(document: Document, path: Path, session: AsyncSession) -> None:
    # constant_memory writes each finished row to disk.
    with Workbook(path, {"constant_memory": True, "tmpdir": path.parent}) as workbook:
        workbook.set_properties({"title": f"{document.business_name} {document.describe_period()}"})
        await _write_summary(session, document, SheetWriter(workbook, document, "summary"))
        for sheet in (SHIFT_SHEET, ADJUSTMENT_SHEET, EXPENSE_SHEET, MOVEMENT_SHEET):
            writer = SheetWriter(workbook, document, sheet.title_key, sheet.printed_page_width)
            await _write_records(session, document, sheet, writer)
        await _write_hours(session, document, SheetWriter(workbook, document, "hours_per_employee"))


def _build_total_columns(document: Document, name_key: str, keys: list[str]) -> list[Column]:
    return [
        Column(document.translate(name_key), CellType.TEXT, NAME_WIDTH),
        Column(document.translate("shifts"), CellType.INTEGER, AMOUNT_WIDTH),
        *(Column(document.translate(key), CellType.DECIMAL, AMOUNT_WIDTH) for key in keys),
    ]


def _list_total_values(name: str, totals: ShiftTotals, fields: dict[str, str]) -> list[CellValue]:
    return [name, totals.shift_count, *(getattr(totals, field) for field in fields.values())]


async def _write_summary(session: AsyncSession, document: Document, writer: SheetWriter) -> None:
    query, translate = document.query, document.translate
    report = await get_range_report(
        session, document.caller, DateRange(query.start_date, query.end_date), query.shop_id
    )
    writer.write_line(document.business_name, is_title=True)
    writer.write_line(f"{document.describe_period()} · {document.describe_shops()}")
    writer.write_line(document.describe_generation())
    writer.write_line(translate("currency_note"))
    writer.write_line()

    writer.write_header(_build_total_columns(document, "shop", list(SUMMARY_FIELDS)))
    for shop in report.shop_totals:
        writer.write_row(_list_total_values(shop.shop_name, shop.totals, SUMMARY_FIELDS))
    writer.write_row(
        _list_total_values(translate("total"), report.totals, SUMMARY_FIELDS), RowStyle.TOTAL
    )
    writer.write_line()

    writer.write_header(
        [
            Column(translate("category"), CellType.TEXT, NAME_WIDTH),
            Column(translate("expenses"), CellType.DECIMAL, AMOUNT_WIDTH),
        ]
    )
    for category in report.category_totals:
        writer.write_row([translate(category.category), category.expenses_srd])
    writer.write_row([translate("total"), report.totals.expenses_srd], RowStyle.TOTAL)


async def _write_records(
    session: AsyncSession, document: Document, sheet: RecordSheet, writer: SheetWriter
) -> None:
    writer.write_header(
        [
            Column(document.translate(field.label_key) + field.suffix, field.cell_type, field.width)
            for field in sheet.fields
        ]
    )
    shape, parameters = bind_range_query(document.caller, document.query)
    result = await session.stream(sheet.select_rows(shape), parameters)
    async for rows in result.partitions(ROWS_PER_FETCH):
        for row in rows:
            style = RowStyle.VOIDED if sheet.is_voided(row) else RowStyle.PLAIN
            writer.write_row([field.read_value(row, document) for field in sheet.fields], style)
    writer.freeze_and_filter()


async def _write_hours(session: AsyncSession, document: Document, writer: SheetWriter) -> None:
    report = await get_staff_report(session, document.caller, document.query)
    label_keys = [*MEMBER_FIELDS, "sunday_hours", "overtime_hours"]
    writer.write_header(_build_total_columns(document, "employee", label_keys))
    for member in report.members:
        values = _list_total_values(member.member_name, member.totals, MEMBER_FIELDS)
        writer.write_row([*values, member.sunday_hours, member.overtime_hours])
    writer.freeze_and_filter()
