from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, AnyMember, RequestSession
from kasklaar.schemas.adjustment import (
    CorrectionApproval,
    CorrectionRequestCreate,
    CorrectionRequestPage,
    CorrectionRequestQuery,
    CorrectionRequestResponse,
)
from kasklaar.schemas.common import ReasonRequest
from kasklaar.services import correction_requests

router = APIRouter(tags=["correction_requests"])


@router.get("/correction-requests")
async def list_correction_requests(
    session: RequestSession, caller: AnyMember, query: Annotated[CorrectionRequestQuery, Query()]
) -> CorrectionRequestPage:
    return await correction_requests.list_correction_requests(session, caller, query)


@router.post("/shifts/{shift_id}/correction-requests", status_code=201)
async def create_correction_request(
    session: RequestSession, caller: AnyMember, shift_id: UUID, request: CorrectionRequestCreate
) -> CorrectionRequestResponse:
    return await correction_requests.create_correction_request(session, caller, shift_id, request)


@router.post("/correction-requests/{request_id}/approve")
async def approve_correction_request(
    session: RequestSession, caller: Admin, request_id: UUID, approval: CorrectionApproval
) -> CorrectionRequestResponse:
    return await correction_requests.approve_correction_request(
        session, caller, request_id, approval
    )


@router.post("/correction-requests/{request_id}/reject")
async def reject_correction_request(
    session: RequestSession, caller: Admin, request_id: UUID, request: ReasonRequest
) -> CorrectionRequestResponse:
    return await correction_requests.reject_correction_request(
        session, caller, request_id, request.reason
    )
