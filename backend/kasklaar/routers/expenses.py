from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, Clock, RequestSession
from kasklaar.schemas.common import ReasonRequest
from kasklaar.schemas.expense import (
    ExpenseCreate,
    ExpenseDetailResponse,
    ExpensePage,
    ExpenseQuery,
    ExpenseResponse,
    ExpenseUpdate,
)
from kasklaar.services import expenses

router = APIRouter(tags=["expenses"])


@router.get("/expenses")
async def list_expenses(
    session: RequestSession, caller: Admin, query: Annotated[ExpenseQuery, Query()]
) -> ExpensePage:
    return await expenses.list_expenses(session, caller, query)


@router.post("/expenses", status_code=201)
async def create_expense(
    session: RequestSession, clock: Clock, caller: Admin, request: ExpenseCreate
) -> ExpenseResponse:
    return await expenses.create_expense(session, caller, clock, request)


@router.get("/expenses/{expense_id}")
async def get_expense(
    session: RequestSession, caller: Admin, expense_id: UUID
) -> ExpenseDetailResponse:
    return await expenses.get_expense_detail(session, caller, expense_id)


@router.patch("/expenses/{expense_id}")
async def update_expense(
    session: RequestSession, clock: Clock, caller: Admin, expense_id: UUID, request: ExpenseUpdate
) -> ExpenseResponse:
    return await expenses.update_expense(session, caller, clock, expense_id, request)


@router.post("/expenses/{expense_id}/void")
async def void_expense(
    session: RequestSession, caller: Admin, expense_id: UUID, request: ReasonRequest
) -> ExpenseResponse:
    return await expenses.void_expense(session, caller, expense_id, request.reason)
