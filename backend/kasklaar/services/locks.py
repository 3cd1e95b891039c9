"""Locks that last until the transaction ends.

To rule out deadlocks, a transaction takes them in this order: the caller's creation lock, an
expense, shops by id, the business. A change of members takes the member list, then an account.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Uuid, any_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Account, Business, CashMovement, CorrectionRequest, Shift, Shop
from kasklaar.services.rows import Row, execute_statement, fetch_rows
from kasklaar.services.scope import Caller, get_visible

ShopRecordT = TypeVar("ShopRecordT", Shift, CashMovement, CorrectionRequest)

ADVISORY_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))
LOCKED_SHOP = (
    select(Shop.id, Shop.name, Shop.active)
    .where(Shop.id == bindparam("shop_id"), Shop.business_id == bindparam("business_id"))
    .with_for_update(key_share=True)
    .subquery()
)
# The left side of the join runs first, which keeps the lock order.
CREATION_IN_SHOP_LOCK_STATEMENT = select(LOCKED_SHOP).outerjoin_from(
    ADVISORY_LOCK_STATEMENT.subquery(), LOCKED_SHOP, true()
)
SHOP_LOCK_STATEMENT = (
    select(Shop.id)
    .where(Shop.id == any_(bindparam("shop_ids", type_=ARRAY(Uuid))))
    .order_by(Shop.id)
    .with_for_update(key_share=True)
)


async def lock_record_creation(session: AsyncSession, caller: Caller) -> None:
    """Serialize one member's new records, so that a repeated `client_id` finds the first."""
    await _take_advisory_lock(session, caller.member_id)


async def lock_creation_in_shop(session: AsyncSession, caller: Caller, shop_id: UUID) -> Row | None:
    """Do `lock_record_creation` and `lock_shops` in one statement.

    Return the shop's name and `active`, or None if the caller's business has no such shop.
    """
    parameters = {
        "key": _derive_lock_key(caller.member_id),
        "shop_id": shop_id,
        "business_id": caller.business_id,
    }
    [shop] = await fetch_rows(session, CREATION_IN_SHOP_LOCK_STATEMENT, parameters)
    return None if shop["id"] is None else shop


async def lock_member_list(session: AsyncSession, caller: Caller) -> None:
    """Serialize changes to members. Closes do not wait for it, so it can span sending a mail."""
    await _take_advisory_lock(session, caller.business_id)


async def _take_advisory_lock(session: AsyncSession, record_id: UUID) -> None:
    await execute_statement(session, ADVISORY_LOCK_STATEMENT, {"key": _derive_lock_key(record_id)})


def _derive_lock_key(record_id: UUID) -> int:
    return int.from_bytes(record_id.bytes[:8], signed=True)


async def lock_shops(session: AsyncSession, *shop_ids: UUID) -> None:
    """Serialize changes to the shops' tills and shifts, so that none can miss another."""
    await execute_statement(session, SHOP_LOCK_STATEMENT, {"shop_ids": list(shop_ids)})


async def get_with_shop_lock(
    session: AsyncSession, caller: Caller, model: type[ShopRecordT], record_id: UUID
) -> ShopRecordT:
    shop_id = select(model.shop_id).where(
        model.id == record_id, model.business_id == caller.business_id
    )
    await session.execute(
        select(Shop.id).where(Shop.id == shop_id.scalar_subquery()).with_for_update(key_share=True)
    )
    return await get_visible(session, caller, model, record_id)


async def lock_business(session: AsyncSession, caller: Caller) -> Business:
    return await session.get_one(Business, caller.business_id, with_for_update={"key_share": True})


async def lock_account(session: AsyncSession, email: str) -> Account:
    """Serialize the activation of memberships: an address has one active membership at a time."""
    statement = select(Account).where(Account.email == email).with_for_update(key_share=True)
    return (await session.scalars(statement)).one()
