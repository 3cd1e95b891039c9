from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kasklaar.schemas.common import Page, ResponseModel
from kasklaar.schemas.fields import FixedDecimal, Name, NonNegativeAmount


class BusinessCreate(BaseModel):
    name: Name
    shop_name: Name
    display_name: Name | None = Field(
        default=None, description="The owner's name. Defaults to the start of the e-mail address."
    )


class BusinessUpdate(BaseModel):
    name: Name | None = None
    tolerance_srd: NonNegativeAmount | None = None


class BusinessResponse(ResponseModel):
    id: UUID
    name: str
    currency: str
    tolerance_srd: FixedDecimal
    created_at: datetime


class ShopCreate(BaseModel):
    name: Name
    active: bool = True


class ShopUpdate(BaseModel):
    name: Name | None = None
    active: bool | None = None


class ShopResponse(ResponseModel):
    id: UUID
    business_id: UUID
    name: str
    active: bool


class ShopPage(Page[ShopResponse]):
    pass
