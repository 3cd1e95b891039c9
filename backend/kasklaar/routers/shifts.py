from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, AnyMember, Clock, RequestSession, SignedIn
from kasklaar.schemas.adjustment import AdjustmentCreate
from kasklaar.schemas.shift import (
    ClockInRequest,
    CloseShiftRequest,
    ForceCloseRequest,
    ShiftDetailResponse,
    ShiftPage,
    ShiftQuery,
    ShiftResponse,
)
from kasklaar.services import (
    adjustments,
    force_close,
    shift_closing,
    shift_details,
    shift_opening,
    shifts,
)

router = APIRouter(tags=["shifts"])


@router.post("/shifts", status_code=201)
async def clock_in(
    session: RequestSession, clock: Clock, caller: AnyMember, request: ClockInRequest
) -> ShiftResponse:
    return await shift_opening.clock_in(session, caller, clock, request)


@router.post("/shifts/close")
async def close_shift(
    session: RequestSession, clock: Clock, identity: SignedIn, request: CloseShiftRequest
) -> ShiftResponse:
    return await shift_closing.close_shift(session, identity, clock, request)


@router.get("/shifts")
async def list_shifts(
    session: RequestSession, caller: AnyMember, query: Annotated[ShiftQuery, Query()]
) -> ShiftPage:
    return await shifts.list_shifts(session, caller, query)


@router.get("/shifts/{shift_id}")
async def get_shift(
    session: RequestSession, caller: AnyMember, shift_id: UUID
) -> ShiftDetailResponse:
    return await shift_details.get_shift_detail(session, caller, shift_id)


@router.post("/shifts/{shift_id}/force-close")
async def force_close_shift(
    session: RequestSession, clock: Clock, caller: Admin, shift_id: UUID, request: ForceCloseRequest
) -> ShiftDetailResponse:
    return await force_close.force_close_shift(session, caller, clock, shift_id, request)


@router.post("/shifts/{shift_id}/review")
async def review_shift(
    session: RequestSession, caller: Admin, shift_id: UUID
) -> ShiftDetailResponse:
    return await shifts.review_shift(session, caller, shift_id)


@router.post("/shifts/{shift_id}/adjustments", status_code=201)
async def create_adjustment(
    session: RequestSession, caller: Admin, shift_id: UUID, request: AdjustmentCreate
) -> ShiftDetailResponse:
    return await adjustments.create_adjustment(session, caller, shift_id, request)
