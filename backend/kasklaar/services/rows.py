"""Runs statements that need no ORM objects.

Rows come back as dictionaries, which Pydantic validates four times as fast as ORM objects.
"""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel
from sqlalchemy import CursorResult, Executable, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Base

Parameters = dict[str, Any]
Row = dict[str, Any]
RowSelect = Select[*tuple[Any, ...]]


def select_fields(model: type[Base], response_model: type[BaseModel]) -> RowSelect:
    """Select each attribute of `model` that is a field of `response_model`."""
    names = [name for name in response_model.model_fields if hasattr(model, name)]
    return select(*(getattr(model, name).label(name) for name in names))


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Parameters | Sequence[Parameters]
) -> CursorResult[*tuple[Any, ...]]:
    """Flush as `session.execute` does, but skip its processing of the statement and each row."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Parameters
) -> list[Row]:
    result = await execute_statement(session, statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, values, strict=True)) for values in result.all()]


async def fetch_value(session: AsyncSession, statement: RowSelect, parameters: Parameters) -> Any:
    return (await execute_statement(session, statement, parameters)).scalar_one()
