"""Writes typed, formatted cells to a worksheet, row by row."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

from xlsxwriter import Workbook
from xlsxwriter.format import Format

from kasklaar.exports.document import Document, convert_to_local_time

CellValue = str | int | Decimal | date | None

A4_PAPER = 9
HEADER_HEIGHT = 32


class CellType(Enum):
    TEXT = auto()
    INTEGER = auto()
    DECIMAL = auto()
    DATE = auto()
    DATE_TIME = auto()


class Column(NamedTuple):
    label: str
    cell_type: CellType
    width: int


class RowStyle(Enum):
    PLAIN = auto()
    VOIDED = auto()
    TOTAL = auto()


CELL_FORMATS: dict[CellType, dict[str, object]] = {
    CellType.TEXT: {"indent": 1},
    CellType.INTEGER: {"num_format": "0"},
    CellType.DECIMAL: {"num_format": "#,##0.00"},
    CellType.DATE: {"num_format": "dd-mm-yyyy"},
    CellType.DATE_TIME: {"num_format": "dd-mm-yyyy hh:mm"},
}
ROW_FORMATS: dict[RowStyle, dict[str, object]] = {
    RowStyle.PLAIN: {},
    RowStyle.VOIDED: {"font_color": "#53636F", "font_strikeout": True},
    RowStyle.TOTAL: {"bold": True, "bg_color": "#DCECFA"},
}
HEADER_FORMAT: dict[str, object] = {
    "bold": True,
    "font_color": "#FFFFFF",
    "bg_color": "#0071AE",
    "text_wrap": True,
    "valign": "top",
}


class SheetWriter:
    def __init__(
        self, workbook: Workbook, document: Document, title_key: str, printed_page_width: int = 1
    ) -> None:
        self._workbook = workbook
        self._sheet = workbook.add_worksheet(document.translate(title_key))
        self._sheet.set_landscape()
        self._sheet.set_paper(A4_PAPER)
        self._sheet.fit_to_pages(printed_page_width, 0)
        self._sheet.set_footer(f"&L{document.describe_generation()}&C&A&R&P / &N")
        self._column_formats: dict[RowStyle, list[Format]] = {}
        self._row_index = 0

    def write_line(self, text: str = "", *, is_title: bool = False) -> None:
        font = {"bold": True, "font_size": 16} if is_title else {"font_color": "#53636F"}
        self._sheet.write_string(self._row_index, 0, text, self._workbook.add_format(font))
        self._row_index += 1

    def write_header(self, columns: Sequence[Column]) -> None:
        self._column_formats = {
            style: [
                self._workbook.add_format(CELL_FORMATS[column.cell_type] | row_format)
                for column in columns
            ]
            for style, row_format in ROW_FORMATS.items()
        }
        self._sheet.set_row(self._row_index, HEADER_HEIGHT)
        for index, column in enumerate(columns):
            alignment = "left" if column.cell_type == CellType.TEXT else "right"
            header_format = self._workbook.add_format(
                HEADER_FORMAT | CELL_FORMATS[column.cell_type] | {"align": alignment}
            )
            self._sheet.set_column(index, index, column.width)
            self._sheet.write_string(self._row_index, index, column.label, header_format)
        self._row_index += 1

    def write_row(self, values: Sequence[CellValue], style: RowStyle = RowStyle.PLAIN) -> None:
        cells = zip(values, self._column_formats[style], strict=True)
        for index, (value, cell_format) in enumerate(cells):
            if isinstance(value, str):
                self._sheet.write_string(self._row_index, index, value, cell_format)
            elif isinstance(value, datetime):
                local_time = convert_to_local_time(value).replace(tzinfo=None, microsecond=0)
                self._sheet.write_datetime(self._row_index, index, local_time, cell_format)
            elif isinstance(value, date):
                self._sheet.write_datetime(self._row_index, index, value, cell_format)
            elif value is not None:
                self._sheet.write_number(self._row_index, index, value, cell_format)
        self._row_index += 1

    def freeze_and_filter(self) -> None:
        """Call last, on a sheet that is one table with its header in the first row."""
        self._sheet.freeze_panes(1, 0)
        self._sheet.repeat_rows(0)
        column_count = len(self._column_formats[RowStyle.PLAIN])
        self._sheet.autofilter(0, 0, self._row_index - 1, column_count - 1)
