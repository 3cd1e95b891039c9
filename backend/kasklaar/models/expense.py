import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.domain.enums import ExpenseCategory
from kasklaar.domain.periods import get_current_time
from kasklaar.models.base import BusinessId, CreationTime, MemberId, PhotoId, Record, ShopId

LIST_ORDER = ("date", "created_at", "id")
TOTAL_COLUMNS = ("category", "amount_srd", "voided")


class Expense(Record):
    __tablename__ = "expenses"
    __table_args__ = (
        UniqueConstraint("client_id", "created_by"),
        CheckConstraint("amount_srd > 0", name="positive_amount"),
        CheckConstraint("paid_from_till = (paid_at IS NOT NULL)", name="payment_time"),
        # The included columns let a total be summed from the index alone.
        Index(None, "business_id", *LIST_ORDER, postgresql_include=["shop_id", *TOTAL_COLUMNS]),
        Index(None, "shop_id", *LIST_ORDER, postgresql_include=["business_id", *TOTAL_COLUMNS]),
    )

    business_id: Mapped[BusinessId]
    shop_id: Mapped[ShopId]
    client_id: Mapped[UUID]
    date: Mapped[dt.date]
    category: Mapped[ExpenseCategory]
    amount_srd: Mapped[Decimal]
    note: Mapped[str | None]
    receipt_photo_id: Mapped[PhotoId | None] = mapped_column(index=True)
    paid_from_till: Mapped[bool] = mapped_column(server_default="false")
    paid_at: Mapped[dt.datetime | None]
    voided: Mapped[bool] = mapped_column(server_default="false")
    void_reason: Mapped[str | None]
    created_by: Mapped[MemberId]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)
