from datetime import datetime
from uuid import UUID

from pydantic import Field

from kasklaar.domain.enums import AdjustmentType, MovementType, ReviewReason
from kasklaar.schemas.common import Page, ResponseModel
from kasklaar.schemas.fields import FixedDecimal


class ReviewItem(ResponseModel):
    entity_id: UUID = Field(description="A shift, cash movement or correction request.")
    reason_code: ReviewReason
    occurred_at: datetime
    shop_id: UUID
    shop_name: str
    member_id: UUID
    member_name: str
    shift_id: UUID | None = Field(description="Null for a cash movement.")
    amount_srd: FixedDecimal | None = Field(
        description="The adjusted difference, the signed movement or the requested change."
    )
    hours: FixedDecimal | None = Field(description="The shift's hours or the requested change.")
    movement_type: MovementType | None
    adjustment_type: AdjustmentType | None


class ReviewQueuePage(Page[ReviewItem]):
    total_count: int
    discrepancy_count: int = Field(description="Items with `reason_code` `flagged`.")
