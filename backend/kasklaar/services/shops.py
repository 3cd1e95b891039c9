from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction
from kasklaar.models import Shop
from kasklaar.schemas.business import ShopCreate, ShopPage, ShopResponse, ShopUpdate
from kasklaar.schemas.common import PageQuery
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.events import Event, publish_event
from kasklaar.services.pagination import Keyset
from kasklaar.services.scope import Caller, get_visible, select_visible

SHOP_KEYSET = Keyset(Shop.created_at, Shop.id)
SHOP_NAME_ORDER = (func.lower(Shop.name), Shop.id)


async def list_shops(session: AsyncSession, caller: Caller, query: PageQuery) -> ShopPage:
    rows = await session.scalars(SHOP_KEYSET.select_page(select_visible(caller, Shop), query))
    shops, next_cursor = SHOP_KEYSET.split_page(rows.all(), query)
    return ShopPage(items=shops, next_cursor=next_cursor)


async def list_shops_by_name(session: AsyncSession, caller: Caller) -> Sequence[Shop]:
    return (await session.scalars(select_visible(caller, Shop).order_by(*SHOP_NAME_ORDER))).all()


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
