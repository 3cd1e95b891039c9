from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field, StrictInt, field_validator

from kasklaar.domain.enums import ReviewReason, ShiftStatus
from kasklaar.domain.shift_totals import ZERO
from kasklaar.limits import MAX_BANKNOTE_QUANTITY
from kasklaar.schemas.adjustment import AdjustmentResponse, CorrectionRequestResponse
from kasklaar.schemas.common import Page, PageQuery, ResponseModel
from kasklaar.schemas.fields import (
    CalendarDate,
    FixedDecimal,
    NonNegativeAmount,
    Note,
    SignedAmount,
    Timestamp,
)


class ClockInRequest(BaseModel):
    client_id: UUID
    shop_id: UUID
    clock_in_at: Timestamp | None = None


class BanknoteQuantity(BaseModel):
    denomination: Literal[5, 10, 20, 50, 100, 200, 500]
    quantity: StrictInt = Field(ge=0, le=MAX_BANKNOTE_QUANTITY)


class CloseShiftRequest(BaseModel):
    client_id: UUID
    shift_client_id: UUID
    clock_out_at: Timestamp | None = None
    commission_srd: NonNegativeAmount
    balance_srd: SignedAmount
    banknotes: list[BanknoteQuantity]
    coins_srd: NonNegativeAmount = ZERO
    sheet_photo_id: UUID
    note: Note = None

    @field_validator("banknotes")
    @classmethod
    def reject_repeated_denomination(
        cls, banknotes: list[BanknoteQuantity]
    ) -> list[BanknoteQuantity]:
        if len({banknote.denomination for banknote in banknotes}) < len(banknotes):
            raise ValueError("expected each denomination at most once")
        return banknotes


class ForceCloseRequest(BaseModel):
    clock_out_at: Timestamp


class ShiftQuery(PageQuery):
    shop_id: UUID | None = None
    member_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    status: ShiftStatus | None = None
    has_discrepancy: bool | None = None
    review_reason: ReviewReason | None = None


class ShiftResponse(ResponseModel):
    id: UUID
    client_id: UUID
    business_id: UUID
    shop_id: UUID
    shop_name: str
    member_id: UUID
    member_name: str
    status: ShiftStatus
    work_date: date = Field(description="Date of the clock-in in Suriname time.")
    clock_in_at: datetime
    clock_out_at: datetime | None
    counted_at: datetime | None = Field(description="Null while open or when not counted.")
    slip_number: int | None
    hours: FixedDecimal | None
    wage_at_shift_srd: FixedDecimal
    labor_cost_srd: FixedDecimal | None
    opening_float_srd: FixedDecimal
    commission_srd: FixedDecimal | None
    balance_srd: FixedDecimal | None
    expected_cash_srd: FixedDecimal | None
    counted_cash_srd: FixedDecimal | None
    difference_srd: FixedDecimal | None
    tolerance_srd: FixedDecimal | None = Field(description="The tolerance at the close.")
    adjusted_difference_srd: FixedDecimal | None
    adjusted_commission_srd: FixedDecimal | None
    adjusted_hours: FixedDecimal | None
    adjusted_labor_cost_srd: FixedDecimal | None
    sheet_photo_id: UUID | None
    note: str | None
    force_closed: bool
    reviewed_by: UUID | None
    has_discrepancy: bool = Field(
        description="Unreviewed and outside tolerance after automatic adjustments: a red badge."
    )
    review_reason: ReviewReason | None = Field(
        description="The main reason why the shift is in the review queue."
    )


class ShiftPage(Page[ShiftResponse]):
    pass


class BanknoteCountResponse(ResponseModel):
    denomination: int = Field(description="0 for coins.")
    quantity: int
    amount_srd: FixedDecimal


class ShiftDetailResponse(ShiftResponse):
    clock_in_received_at: datetime
    close_received_at: datetime | None
    reviewed_at: datetime | None
    time_replaced: bool
    overlapping: bool
    follows_uncounted_shift: bool = False
    banknote_counts: list[BanknoteCountResponse] = Field(
        default=[], description="Highest denomination first; only rows above 0."
    )
    adjustments: list[AdjustmentResponse] = Field(default=[], description="Oldest first.")
    correction_requests: list[CorrectionRequestResponse] = Field(
        default=[], description="Oldest first."
    )
