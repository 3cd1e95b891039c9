from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, AnyMember, Clock, RequestSession
from kasklaar.schemas.cash_movement import (
    CashMovementCreate,
    CashMovementPage,
    CashMovementQuery,
    CashMovementResponse,
)
from kasklaar.schemas.common import ReasonRequest
from kasklaar.services import cash_movements

router = APIRouter(tags=["cash_movements"])


@router.get("/cash-movements")
async def list_cash_movements(
    session: RequestSession, caller: AnyMember, query: Annotated[CashMovementQuery, Query()]
) -> CashMovementPage:
    return await cash_movements.list_cash_movements(session, caller, query)


@router.post("/cash-movements", status_code=201)
async def create_cash_movement(
    session: RequestSession, clock: Clock, caller: AnyMember, request: CashMovementCreate
) -> CashMovementResponse:
    return await cash_movements.create_cash_movement(session, caller, clock, request)


@router.get("/cash-movements/{movement_id}")
async def get_cash_movement(
    session: RequestSession, caller: AnyMember, movement_id: UUID
) -> CashMovementResponse:
    return await cash_movements.get_cash_movement(session, caller, movement_id)


@router.post("/cash-movements/{movement_id}/void")
async def void_cash_movement(
    session: RequestSession, caller: Admin, movement_id: UUID, request: ReasonRequest
) -> CashMovementResponse:
    return await cash_movements.void_cash_movement(session, caller, movement_id, request.reason)


@router.post("/cash-movements/{movement_id}/confirm")
async def confirm_cash_movement(
    session: RequestSession, caller: Admin, movement_id: UUID
) -> CashMovementResponse:
    return await cash_movements.confirm_cash_movement(session, caller, movement_id)
