from datetime import datetime
from uuid import UUID

from pydantic import Field

from kasklaar.domain.enums import MovementType
from kasklaar.schemas.cash_movement import CashMovementResponse
from kasklaar.schemas.common import Page, ResponseModel
from kasklaar.schemas.fields import FixedDecimal
from kasklaar.schemas.shift import ShiftResponse


class PreviousCount(ResponseModel):
    counted_at: datetime
    counted_cash_srd: FixedDecimal


class FloatMovement(ResponseModel):
    id: UUID
    client_id: UUID
    movement_type: MovementType
    amount_srd: FixedDecimal
    signed_amount_srd: FixedDecimal
    occurred_at: datetime


class OpeningFloatResponse(ResponseModel):
    """Employees read this too, so it names no colleague."""

    opening_float_srd: FixedDecimal
    previous_count: PreviousCount | None
    movements: list[FloatMovement] = Field(description="Since the previous count, oldest first.")
    follows_uncounted_shift: bool = False


class CashBookEntry(ResponseModel):
    """Exactly one of `shift` (a cash count) and `movement` is set."""

    id: UUID
    occurred_at: datetime
    running_amount_srd: FixedDecimal = Field(description="Cash in the till after this entry.")
    shift: ShiftResponse | None = None
    movement: CashMovementResponse | None = None


class CashBookPage(Page[CashBookEntry]):
    pass
