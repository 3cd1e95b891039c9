from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field

from kasklaar.errors import ErrorCode
from kasklaar.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kasklaar.schemas.fields import Reason

ItemT = TypeVar("ItemT")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ResponseModel):
    code: ErrorCode
    detail: str


class PageQuery(BaseModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ReasonRequest(BaseModel):
    reason: Reason


class HealthResponse(ResponseModel):
    status: str
