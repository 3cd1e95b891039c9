from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from kasklaar.domain.enums import AdjustmentType, CorrectionStatus, ReconciliationCause
from kasklaar.schemas.common import Page, PageQuery, ResponseModel
from kasklaar.schemas.fields import AdjustmentReason, FixedDecimal, NonZeroAmount


class CorrectionRequestCreate(BaseModel):
    client_id: UUID
    adjustment_type: AdjustmentType = AdjustmentType.CASH
    amount_srd: NonZeroAmount | None = Field(default=None, description="Signed change.")
    hours: NonZeroAmount | None = Field(default=None, description="Signed change.")
    reason: AdjustmentReason

    @model_validator(mode="after")
    def check_value_matches_type(self) -> Self:
        if self.adjustment_type == AdjustmentType.HOURS:
            if self.hours is None or self.amount_srd is not None:
                raise ValueError("adjustment_type=hours takes hours and no amount_srd")
        elif self.amount_srd is None or self.hours is not None:
            raise ValueError(
                f"adjustment_type={self.adjustment_type} takes amount_srd and no hours"
            )
        return self


class AdjustmentCreate(CorrectionRequestCreate):
    affects_till: bool = False


class CorrectionApproval(BaseModel):
    affects_till: bool = False


class AdjustmentResponse(ResponseModel):
    id: UUID
    shift_id: UUID
    adjustment_type: AdjustmentType
    amount_srd: FixedDecimal | None
    hours: FixedDecimal | None
    reason: str
    affects_till: bool
    reconciliation_cause: ReconciliationCause | None = Field(
        description="Set on an automatic adjustment, whose `reason` is technical English."
    )
    created_by: UUID | None
    created_by_name: str | None = Field(description="Null for an employee and when automatic.")
    created_at: datetime


class CorrectionRequestQuery(PageQuery):
    status: CorrectionStatus | None = None


class CorrectionRequestResponse(ResponseModel):
    id: UUID
    client_id: UUID
    shift_id: UUID
    shop_id: UUID
    member_id: UUID
    adjustment_type: AdjustmentType
    amount_srd: FixedDecimal | None
    hours: FixedDecimal | None
    reason: str
    status: CorrectionStatus
    created_at: datetime
    decided_at: datetime | None
    rejection_reason: str | None
    adjustment_id: UUID | None


class CorrectionRequestPage(Page[CorrectionRequestResponse]):
    pass
