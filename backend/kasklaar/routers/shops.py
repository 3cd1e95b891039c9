from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, AnyMember, Owner, RequestSession
from kasklaar.schemas.business import ShopCreate, ShopPage, ShopResponse, ShopUpdate
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.till import CashBookPage, OpeningFloatResponse
from kasklaar.services import cash_book, opening_float, shops

router = APIRouter(tags=["shops"])


@router.get("/shops")
async def list_shops(
    session: RequestSession, caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> ShopPage:
    return await shops.list_shops(session, caller, query)


@router.post("/shops", status_code=201)
async def create_shop(session: RequestSession, caller: Owner, request: ShopCreate) -> ShopResponse:
    return await shops.create_shop(session, caller, request)


@router.patch("/shops/{shop_id}")
async def update_shop(
    session: RequestSession, caller: Admin, shop_id: UUID, request: ShopUpdate
) -> ShopResponse:
    return await shops.update_shop(session, caller, shop_id, request)


@router.get("/shops/{shop_id}/opening-float")
async def get_opening_float(
    session: RequestSession, caller: AnyMember, shop_id: UUID
) -> OpeningFloatResponse:
    return await opening_float.get_current_opening_float(session, caller, shop_id)


@router.get("/shops/{shop_id}/cash-book")
async def get_cash_book(
    session: RequestSession, caller: Admin, shop_id: UUID, query: Annotated[PageQuery, Query()]
) -> CashBookPage:
    return await cash_book.get_cash_book(session, caller, shop_id, query)
