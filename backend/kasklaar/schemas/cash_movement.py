from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kasklaar.domain.enums import MovementType
from kasklaar.schemas.common import Page, PageQuery, ResponseModel
from kasklaar.schemas.fields import FixedDecimal, Note, PositiveAmount, Timestamp


class CashMovementCreate(BaseModel):
    client_id: UUID
    shop_id: UUID
    movement_type: Literal["cash_in", "cash_out", "bank_deposit"]
    amount_srd: PositiveAmount
    note: Note = None
    occurred_at: Timestamp | None = None
    is_time_entered: bool = Field(
        default=False, description="The user picked `occurred_at`: no clock correction applies."
    )
    is_uncounted_takings: bool = Field(
        default=False,
        description="The takings of a force-closed shift, with the next count's `counted_at` as "
        "`occurred_at`. The server voids the movement if that shift gets a count of its own.",
    )


class CashMovementQuery(PageQuery):
    shop_id: UUID | None = None


class CashMovementResponse(ResponseModel):
    id: UUID
    client_id: UUID
    shop_id: UUID
    shop_name: str
    movement_type: MovementType
    amount_srd: FixedDecimal
    signed_amount_srd: FixedDecimal = Field(description="Negative when cash leaves the till.")
    note: str | None
    occurred_at: datetime
    expense_id: UUID | None
    adjustment_id: UUID | None
    needs_confirmation: bool
    confirmed_by: UUID | None
    voided: bool
    void_reason: str | None
    created_by: UUID
    created_by_name: str
    created_at: datetime


class CashMovementPage(Page[CashMovementResponse]):
    pass
