"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import date, datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Integer, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.fields import CalendarDate, Timestamp
from kasklaar.services.filters import FilterShape
from kasklaar.services.rows import Parameters, Row, RowSelect, fetch_rows

# Validates each value of a cursor, by the Python type of its column.
VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(Timestamp),
    date: TypeAdapter(CalendarDate),
    UUID: TypeAdapter(UUID),
    bool: TypeAdapter(bool),
}


class PagedList:
    """`key_names` are the selected columns that order the list. Together they must be unique."""

    def __init__(self, select_rows: Callable[[FilterShape], RowSelect], *key_names: str) -> None:
        self._select_rows = select_rows
        self._key_names = key_names
        self._select_page = cache(self._build_page_statement)

    async def fetch_page(
        self, session: AsyncSession, shape: FilterShape, parameters: Parameters, query: PageQuery
    ) -> tuple[list[Row], str | None]:
        """Return the rows of the page and the cursor of the next one."""
        return self.split_page(
            await self.fetch_page_and_next_row(session, shape, parameters, query), query
        )

    async def fetch_page_and_next_row(
        self, session: AsyncSession, shape: FilterShape, parameters: Parameters, query: PageQuery
    ) -> list[Row]:
        """Fetch one row more than the page holds, which tells whether another page follows."""
        statement = self._select_page(shape, has_cursor=query.cursor is not None)
        cursor = {} if query.cursor is None else self._decode_cursor(statement, query.cursor)
        row_limit = {"row_limit": query.limit + 1}
        return await fetch_rows(session, statement, parameters | cursor | row_limit)

    def split_page(self, rows: list[Row], query: PageQuery) -> tuple[list[Row], str | None]:
        if len(rows) <= query.limit:
            return rows, None
        last_key = self.get_key(rows[query.limit - 1])
        return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()

    def get_key(self, row: Row) -> list[Any]:
        return [row[name] for name in self._key_names]

    def _build_page_statement(self, shape: FilterShape, *, has_cursor: bool) -> RowSelect:
        statement = self._select_rows(shape)
        columns = [statement.selected_columns[name] for name in self._key_names]
        if has_cursor:
            cursor = (bindparam(f"cursor_{column.key}", type_=column.type) for column in columns)
            statement = statement.where(tuple_(*columns) < tuple_(*cursor))
        return statement.order_by(*(column.desc() for column in columns)).limit(
            bindparam("row_limit", type_=Integer)
        )

    def _decode_cursor(self, statement: RowSelect, cursor: str) -> Parameters:
        columns = [statement.selected_columns[name] for name in self._key_names]
        try:
            key_values = from_json(urlsafe_b64decode(cursor))
            return {
                f"cursor_{column.key}": VALUE_ADAPTERS[column.type.python_type].validate_python(
                    value
                )
                for column, value in zip(columns, key_values, strict=True)
            }
        except (ValueError, TypeError) as error:
            raise RuleViolationError(
                ErrorCode.VALIDATION_ERROR, f"cursor={cursor!r} is not a next_cursor of this list"
            ) from error
