from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.domain.enums import AdjustmentType, CorrectionStatus, ReconciliationCause
from kasklaar.models.base import BusinessId, CreationTime, MemberId, Record, ShiftId, ShopId
from kasklaar.models.business import map_member_name

ONE_VALUE_SQL = "num_nonnulls(amount_srd, hours) = 1"


class Adjustment(Record):
    """An automatic adjustment has a `reconciliation_cause` and no creator or client id."""

    __tablename__ = "adjustments"
    __table_args__ = (
        UniqueConstraint("client_id", "created_by"),
        CheckConstraint(ONE_VALUE_SQL, name="one_value"),
    )

    shift_id: Mapped[ShiftId] = mapped_column(index=True)
    client_id: Mapped[UUID | None]
    adjustment_type: Mapped[AdjustmentType]
    amount_srd: Mapped[Decimal | None]
    hours: Mapped[Decimal | None]
    reason: Mapped[str]
    affects_till: Mapped[bool] = mapped_column(default=False)
    reconciliation_cause: Mapped[ReconciliationCause | None]
    created_by: Mapped[MemberId | None] = mapped_column()
    created_at: Mapped[CreationTime]

    created_by_name: Mapped[str | None] = map_member_name(created_by)


class CorrectionRequest(Record):
    __tablename__ = "correction_requests"
    __table_args__ = (
        UniqueConstraint("client_id", "member_id"),
        CheckConstraint(ONE_VALUE_SQL, name="one_value"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "member_id", "created_at", "id"),
        Index(None, "business_id", "status", "created_at", "id"),
    )

    business_id: Mapped[BusinessId]
    shop_id: Mapped[ShopId]
    shift_id: Mapped[ShiftId] = mapped_column(index=True)
    member_id: Mapped[MemberId]
    client_id: Mapped[UUID]
    adjustment_type: Mapped[AdjustmentType]
    amount_srd: Mapped[Decimal | None]
    hours: Mapped[Decimal | None]
    reason: Mapped[str]
    status: Mapped[CorrectionStatus] = mapped_column(default=CorrectionStatus.OPEN)
    created_at: Mapped[CreationTime]
    decided_by: Mapped[MemberId | None]
    decided_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]
    adjustment_id: Mapped[UUID | None] = mapped_column(ForeignKey("adjustments.id"))
