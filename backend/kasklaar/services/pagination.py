"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date, datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.fields import CalendarDate, Timestamp

KeyColumn = ColumnElement[Any] | QueryableAttribute[Any]
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
RowT = TypeVar("RowT")

# Validates each value of a cursor, by the Python type of its column.
VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(Timestamp),
    date: TypeAdapter(CalendarDate),
    UUID: TypeAdapter(UUID),
    bool: TypeAdapter(bool),
}


class Keyset:
    """The columns that order a list. Together they must be unique."""

    def __init__(self, *columns: KeyColumn) -> None:
        self.columns = columns

    def select_page(self, statement: SelectT, query: PageQuery) -> SelectT:
        """Select one row more than the page holds, which tells whether another page follows."""
        if query.cursor is not None:
            statement = statement.where(tuple_(*self.columns) < self._decode_cursor(query.cursor))
        return statement.order_by(*(column.desc() for column in self.columns)).limit(
            query.limit + 1
        )

    def split_page(
        self, rows: Sequence[RowT], query: PageQuery
    ) -> tuple[Sequence[RowT], str | None]:
        """Return the rows of the page and the cursor of the next one."""
        if len(rows) <= query.limit:
            return rows, None
        last_row = rows[query.limit - 1]
        key_values = [getattr(last_row, str(column.key)) for column in self.columns]
        return rows[: query.limit], urlsafe_b64encode(to_json(key_values)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            key_values = from_json(urlsafe_b64decode(cursor))
            return tuple(
                VALUE_ADAPTERS[column.type.python_type].validate_python(value)
                for column, value in zip(self.columns, key_values, strict=True)
            )
        except (ValueError, TypeError) as error:
            raise RuleViolationError(
                ErrorCode.VALIDATION_ERROR, f"cursor={cursor!r} is not a next_cursor of this list"
            ) from error
