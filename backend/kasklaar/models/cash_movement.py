from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.domain.enums import MovementType
from kasklaar.models.base import BusinessId, CreationTime, MemberId, Record, ShopId
from kasklaar.models.business import map_member_name, map_shop_name


class CashMovement(Record):
    """A movement that belongs to an expense or an adjustment carries that record's client id."""

    __tablename__ = "cash_movements"
    __table_args__ = (
        CheckConstraint("amount_srd > 0", name="positive_amount"),
        Index(
            "uq_cash_movements_client_id",
            "client_id",
            "created_by",
            unique=True,
            postgresql_where=text("expense_id IS NULL AND adjustment_id IS NULL"),
        ),
        Index(
            "ix_cash_movements_unconfirmed",
            "business_id",
            postgresql_where=text("needs_confirmation"),
        ),
        Index(None, "business_id", "occurred_at", "id"),
        Index(None, "shop_id", "occurred_at", "id"),
        Index(None, "created_by", "occurred_at", "id"),
    )

    business_id: Mapped[BusinessId]
    shop_id: Mapped[ShopId] = mapped_column()
    client_id: Mapped[UUID]
    movement_type: Mapped[MovementType]
    amount_srd: Mapped[Decimal]
    signed_amount_srd: Mapped[Decimal] = mapped_column(
        Computed(
            "CASE WHEN movement_type = 'cash_in' THEN amount_srd ELSE -amount_srd END",
            persisted=True,
        )
    )
    note: Mapped[str | None]
    occurred_at: Mapped[datetime]
    expense_id: Mapped[UUID | None] = mapped_column(ForeignKey("expenses.id"), index=True)
    adjustment_id: Mapped[UUID | None] = mapped_column(ForeignKey("adjustments.id"))
    is_uncounted_takings: Mapped[bool] = mapped_column(server_default="false")
    needs_confirmation: Mapped[bool] = mapped_column(server_default="false")
    confirmed_by: Mapped[MemberId | None]
    voided: Mapped[bool] = mapped_column(server_default="false")
    void_reason: Mapped[str | None]
    created_by: Mapped[MemberId] = mapped_column()
    created_at: Mapped[CreationTime]

    shop_name: Mapped[str] = map_shop_name(shop_id)
    created_by_name: Mapped[str] = map_member_name(created_by)
