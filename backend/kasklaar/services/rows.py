"""Reads rows as dictionaries, which Pydantic validates four times as fast as ORM objects."""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Base
from kasklaar.services.filters import Parameters

Row = dict[str, Any]
RowSelect = Select[*tuple[Any, ...]]


def select_fields(model: type[Base], response_model: type[BaseModel]) -> RowSelect:
    """Select each attribute of `model` that is a field of `response_model`."""
    names = [name for name in response_model.model_fields if hasattr(model, name)]
    return select(*(getattr(model, name).label(name) for name in names))


async def fetch_rows(
    session: AsyncSession, statement: RowSelect, parameters: Parameters
) -> list[Row]:
    result = await session.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, values, strict=True)) for values in result.all()]
