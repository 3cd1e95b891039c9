from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kasklaar.domain.enums import Language, MemberStatus, Role
from kasklaar.domain.shift_totals import ZERO
from kasklaar.limits import MAX_SHOPS_PER_MEMBER
from kasklaar.schemas.common import Page, ResponseModel
from kasklaar.schemas.fields import Email, FixedDecimal, Name, NonNegativeAmount

ShopIds = Annotated[list[UUID], Field(max_length=MAX_SHOPS_PER_MEMBER)]


class InviteOptions(BaseModel):
    language: Language = Field(default=Language.NL, description="Language of the invite mail.")


class MemberCreate(InviteOptions):
    email: Email
    display_name: Name
    role: Role
    hourly_wage_srd: NonNegativeAmount = ZERO
    shop_ids: ShopIds = []


class MemberUpdate(InviteOptions):
    email: Email | None = Field(default=None, description="Editable until the invite is accepted.")
    display_name: Name | None = None
    role: Role | None = None
    hourly_wage_srd: NonNegativeAmount | None = None
    shop_ids: ShopIds | None = None
    status: Literal["active", "deactivated"] | None = Field(
        default=None,
        description="`deactivated` also withdraws an invite. `active` results in `invited` when "
        "the invite was never accepted or the address is active in another business.",
    )


class MemberResponse(ResponseModel):
    id: UUID
    business_id: UUID
    auth_user_id: UUID | None = Field(description="Null until the invite is accepted.")
    email: str
    display_name: str
    role: Role
    hourly_wage_srd: FixedDecimal
    shop_ids: list[UUID] = Field(description="Empty for an owner, who has every shop.")
    status: MemberStatus
    created_at: datetime


class MemberPage(Page[MemberResponse]):
    pass
