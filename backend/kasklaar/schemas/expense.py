import datetime as dt
from uuid import UUID

from pydantic import BaseModel, Field

from kasklaar.domain.enums import ExpenseCategory
from kasklaar.schemas.audit_entry import AuditEntryResponse
from kasklaar.schemas.common import Page, PageQuery, ResponseModel
from kasklaar.schemas.fields import CalendarDate, FixedDecimal, Note, PositiveAmount, Timestamp


class ExpenseCreate(BaseModel):
    client_id: UUID
    shop_id: UUID
    date: CalendarDate
    category: ExpenseCategory
    amount_srd: PositiveAmount
    note: Note = None
    receipt_photo_id: UUID | None = None
    paid_from_till: bool = False
    paid_at: Timestamp | None = None
    is_time_entered: bool = Field(
        default=False, description="The user picked `paid_at`: no clock correction applies."
    )


class ExpenseUpdate(BaseModel):
    """An omitted field keeps its value. Null clears `note` and `receipt_photo_id`."""

    shop_id: UUID | None = None
    date: CalendarDate | None = None
    category: ExpenseCategory | None = None
    amount_srd: PositiveAmount | None = None
    note: Note = None
    receipt_photo_id: UUID | None = None
    paid_from_till: bool | None = None
    paid_at: Timestamp | None = None


class ExpenseQuery(PageQuery):
    shop_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class ExpenseResponse(ResponseModel):
    id: UUID
    client_id: UUID
    business_id: UUID
    shop_id: UUID
    date: dt.date
    category: ExpenseCategory
    amount_srd: FixedDecimal
    note: str | None
    receipt_photo_id: UUID | None
    paid_from_till: bool
    paid_at: dt.datetime | None
    voided: bool
    void_reason: str | None
    created_by: UUID
    created_at: dt.datetime
    updated_at: dt.datetime


class ExpenseDetailResponse(ExpenseResponse):
    audit_entries: list[AuditEntryResponse] = Field(default=[], description="Newest first.")


class ExpensePage(Page[ExpenseResponse]):
    total_srd: FixedDecimal | None = Field(
        description="Sum of all non-voided expenses that match the filters. First page only."
    )
