from uuid import UUID

from fastapi import APIRouter

from kasklaar.routers.dependencies import Owner, RequestSession, SignedIn
from kasklaar.schemas.business import BusinessCreate, BusinessResponse, BusinessUpdate
from kasklaar.services import businesses

router = APIRouter(tags=["businesses"])


@router.post("/businesses", status_code=201)
async def create_business(
    session: RequestSession, identity: SignedIn, request: BusinessCreate
) -> BusinessResponse:
    return await businesses.create_business(session, identity, request)


@router.patch("/businesses/{business_id}")
async def update_business(
    session: RequestSession, caller: Owner, business_id: UUID, request: BusinessUpdate
) -> BusinessResponse:
    return await businesses.update_business(session, caller, business_id, request)
