"""One member's timesheet as a PDF."""

from collections.abc import Sequence
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Language
from kasklaar.domain.shift_totals import ZERO
from kasklaar.exports.document import Document, convert_to_local_time, format_date
from kasklaar.exports.pdf_layout import PRIMARY_COLOR, SECONDARY_TEXT_COLOR, PdfLayout
from kasklaar.models import Adjustment, Shift
from kasklaar.schemas.report import MemberTotals, ShiftTotals
from kasklaar.services.filters import bind_range_query
from kasklaar.services.staff_report import get_staff_report
from kasklaar.services.totals import build_closed_shift_condition

SHIFT_COLUMNS = [
    ("date", 29, "LEFT"),
    ("shop", 27, "LEFT"),
    ("clock_in", 17, "RIGHT"),
    ("clock_out", 19, "RIGHT"),
    ("adjustment", 20, "RIGHT"),
    ("hours", 15, "RIGHT"),
    ("wage", 22, "RIGHT"),
    ("labor_cost", 23, "RIGHT"),
    ("difference", 23, "RIGHT"),
]
ADJUSTMENT_COLUMNS = [
    ("date", 29, "LEFT"),
    ("type", 22, "LEFT"),
    ("adjustment", 30, "RIGHT"),
    ("reason", 114, "LEFT"),
]
SWAP_SEPARATORS = str.maketrans(",.", ".,")


class TimesheetMember(NamedTuple):
    id: UUID
    display_name: str


async def write_timesheet(
    document: Document, member: TimesheetMember, path: Path, session: AsyncSession
) -> None:
    shape, parameters = bind_range_query(document.caller, document.query, member_id=member.id)
    condition = build_closed_shift_condition(shape)
    shifts = (
        await session.scalars(
            select(Shift).where(condition).order_by(Shift.clock_in_at), parameters
        )
    ).all()
    adjustments = await session.scalars(
        select(Adjustment)
        .join(Shift)
        .where(condition)
        .order_by(Shift.clock_in_at, Adjustment.created_at),
        parameters,
    )
    report = await get_staff_report(session, document.caller, document.query, member.id)

    translate = document.translate
    title = f"{translate('timesheet')} · {member.display_name}"
    pdf = PdfLayout(document, f"{title} · {document.describe_period()}")
    pdf.write_text(document.business_name, size=11, is_bold=True, color=PRIMARY_COLOR)
    pdf.write_text(title, size=20, is_bold=True)
    pdf.write_text(
        f"{translate('period')} {document.describe_period()} · {document.describe_shops()}",
        size=10,
        color=SECONDARY_TEXT_COLOR,
    )
    if not report.members:
        pdf.ln(8)
        pdf.write_text(translate("no_shifts"), size=11)
    else:
        [member_totals] = report.members
        pdf.write_key_figures(_build_key_figures(document, member_totals))
        pdf.write_table(
            SHIFT_COLUMNS,
            [_build_shift_row(document, shift) for shift in shifts],
            _build_total_row(document, member_totals.totals),
        )
        pdf.ln(2)
        pdf.write_text(translate("timesheet_note"), size=8, color=SECONDARY_TEXT_COLOR)
        _write_adjustments(pdf, document, shifts, adjustments.all())
    pdf.write_signature_lines([translate("employee_signature"), translate("employer_signature")])
    pdf.output(path)


def _format_number(document: Document, value: Decimal | None, *, is_signed: bool = False) -> str:
    number = value or ZERO
    text = f"{number:+,.2f}" if is_signed and number else f"{number:,.2f}"
    is_dutch = document.query.language == Language.NL
    return (text.translate(SWAP_SEPARATORS) if is_dutch else text).replace("-", "−")


def _describe_work_date(document: Document, shift: Shift) -> str:
    weekday = document.translate("weekdays").split()[shift.work_date.weekday()]
    return f"{weekday} {format_date(shift.work_date)}"


def _build_key_figures(document: Document, member: MemberTotals) -> dict[str, str]:
    translate = document.translate
    return {
        translate("shifts"): str(member.totals.shift_count),
        translate("hours"): _format_number(document, member.totals.hours),
        translate("sunday_hours"): _format_number(document, member.sunday_hours),
        translate("overtime_hours"): _format_number(document, member.overtime_hours),
        translate("labor_cost"): f"SRD {_format_number(document, member.totals.labor_cost_srd)}",
    }


def _build_shift_row(document: Document, shift: Shift) -> list[str]:
    hours_adjustment = _format_number(document, shift.hours_adjustment, is_signed=True)
    difference = _format_number(document, shift.adjusted_difference_srd, is_signed=True)
    return [
        _describe_work_date(document, shift),
        shift.shop_name,
        f"{convert_to_local_time(shift.clock_in_at):%H:%M}",
        f"{convert_to_local_time(shift.clock_out_at):%H:%M}" if shift.clock_out_at else "",
        hours_adjustment if shift.hours_adjustment else "",
        _format_number(document, shift.adjusted_hours),
        _format_number(document, shift.wage_at_shift_srd),
        _format_number(document, shift.adjusted_labor_cost_srd),
        difference if shift.counted_at else document.translate("not_counted"),
    ]


def _build_total_row(document: Document, totals: ShiftTotals) -> list[str]:
    text_by_column = {
        "date": document.translate("total"),
        "hours": _format_number(document, totals.hours),
        "labor_cost": _format_number(document, totals.labor_cost_srd),
        "difference": _format_number(document, totals.adjusted_difference_srd, is_signed=True),
    }
    return [text_by_column.get(label_key, "") for label_key, _, _ in SHIFT_COLUMNS]


def _write_adjustments(
    pdf: PdfLayout, document: Document, shifts: Sequence[Shift], adjustments: Sequence[Adjustment]
) -> None:
    if not adjustments:
        return
    shift_by_id = {shift.id: shift for shift in shifts}
    rows = [
        [
            _describe_work_date(document, shift_by_id[adjustment.shift_id]),
            document.translate(adjustment.adjustment_type),
            _format_number(document, adjustment.amount_srd or adjustment.hours, is_signed=True),
            document.describe_adjustment_reason(adjustment),
        ]
        for adjustment in adjustments
    ]
    pdf.write_heading(document.translate("adjustments"))
    pdf.write_table(ADJUSTMENT_COLUMNS, rows)
