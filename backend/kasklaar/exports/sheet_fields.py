"""Describes a sheet with one row per record."""

from collections.abc import Callable
from dataclasses import dataclass

from kasklaar.exports.document import AnyRow, Document
from kasklaar.exports.sheet_writer import CellType, CellValue
from kasklaar.services.filters import FilterShape
from kasklaar.services.rows import RowSelect

ValueReader = Callable[[AnyRow, Document], CellValue]


@dataclass(frozen=True)
class Field:
    label_key: str
    cell_type: CellType
    width: int
    read_value: ValueReader
    suffix: str = ""


@dataclass(frozen=True)
class RecordSheet:
    title_key: str
    select_rows: Callable[[FilterShape], RowSelect]
    fields: list[Field]
    is_voided: Callable[[AnyRow], bool] = lambda _row: False
    printed_page_width: int = 1


def read_column(name: str) -> ValueReader:
    return lambda row, _document: getattr(row, name)


def read_translated(name: str) -> ValueReader:
    return lambda row, document: document.translate(getattr(row, name))


def build_text_field(label_key: str, column_name: str, width: int = 22) -> Field:
    return Field(label_key, CellType.TEXT, width, read_column(column_name))


def build_decimal_field(label_key: str, column_name: str) -> Field:
    return Field(label_key, CellType.DECIMAL, 14, read_column(column_name))


def build_time_field(label_key: str, column_name: str) -> Field:
    return Field(label_key, CellType.DATE_TIME, 17, read_column(column_name))


def build_amount_fields(column_name: str) -> list[Field]:
    """Put a voided amount in a column of its own, so that summing `amount` gives the total."""
    return [
        Field(
            "amount",
            CellType.DECIMAL,
            14,
            lambda row, _document: None if row.voided else getattr(row, column_name),
        ),
        Field(
            "voided_amount",
            CellType.DECIMAL,
            14,
            lambda row, _document: getattr(row, column_name) if row.voided else None,
        ),
    ]
