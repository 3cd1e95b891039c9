from functools import cache
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction
from kasklaar.models import Shop
from kasklaar.schemas.business import ShopCreate, ShopPage, ShopResponse, ShopUpdate
from kasklaar.schemas.common import PageQuery
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.events import Event, publish_event
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import Row, RowSelect, fetch_rows, select_fields
from kasklaar.services.scope import Caller, get_visible


def _select_shops(shape: FilterShape) -> RowSelect:
    statement = select_fields(Shop, ShopResponse).add_columns(Shop.created_at)
    return statement.where(shape.build_condition(Shop))


@cache
def _select_shops_by_name(shape: FilterShape) -> RowSelect:
    return _select_shops(shape).order_by(func.lower(Shop.name), Shop.id)


SHOP_LIST = PagedList(_select_shops, "created_at", "id")


async def list_shops(session: AsyncSession, caller: Caller, query: PageQuery) -> ShopPage:
    shops, next_cursor = await SHOP_LIST.fetch_page(session, *bind_filters(caller), query)
    return ShopPage(items=shops, next_cursor=next_cursor)


async def list_shops_by_name(
    session: AsyncSession, caller: Caller, shop_id: UUID | None = None
) -> list[Row]:
    """Return the caller's shops, or only the one with `shop_id`."""
    shape, parameters = bind_filters(caller, id=shop_id)
    return await fetch_rows(session, _select_shops_by_name(shape), parameters)


async def create_shop(session: AsyncSession, caller: Caller, request: ShopCreate) -> ShopResponse:
    shop = Shop(business_id=caller.business_id, name=request.name, active=request.active)
    session.add(shop)
    await write_audit_entry(session, caller, shop, AuditAction.CREATE, before=None)
    await _publish_shop_event(session, shop, "shop.created")
    return ShopResponse.model_validate(shop)


async def update_shop(
    session: AsyncSession, caller: Caller, shop_id: UUID, request: ShopUpdate
) -> ShopResponse:
    shop = await get_visible(session, caller, Shop, shop_id)
    before = take_snapshot(shop)
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(shop, name, value)
    await write_audit_entry(session, caller, shop, AuditAction.UPDATE, before)
    await _publish_shop_event(session, shop, "shop.updated")
    return ShopResponse.model_validate(shop)


async def _publish_shop_event(session: AsyncSession, shop: Shop, event_type: str) -> None:
    event = Event(
        type=event_type, entity_id=shop.id, business_id=shop.business_id, shop_ids=[shop.id]
    )
    await publish_event(session, event)
