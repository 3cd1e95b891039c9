from uuid import UUID

from pydantic import Field

from kasklaar.schemas.business import BusinessResponse, ShopResponse
from kasklaar.schemas.common import ResponseModel
from kasklaar.schemas.member import MemberResponse
from kasklaar.schemas.shift import ShiftResponse


class MeResponse(ResponseModel):
    email: str
    member: MemberResponse | None = Field(
        default=None, description="Null without an active membership."
    )
    business: BusinessResponse | None = None
    shops: list[ShopResponse] = Field(default=[], description="By name; inactive shops included.")
    open_shift: ShiftResponse | None = None
    last_shop_id: UUID | None = Field(default=None, description="Shop of the latest own shift.")
