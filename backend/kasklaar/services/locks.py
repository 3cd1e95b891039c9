"""Locks that last until the transaction ends.

To rule out deadlocks, a transaction takes them in this order: the caller's creation lock, an
expense, shops by id, the business. A change of members takes the member list, then an account.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Account, Business, CashMovement, CorrectionRequest, Shift, Shop
from kasklaar.services.rows import execute_statement
from kasklaar.services.scope import Caller, get_visible

ShopRecordT = TypeVar("ShopRecordT", Shift, CashMovement, CorrectionRequest)

ADVISORY_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))
SHOP_LOCK_STATEMENT = (
    select(Shop.id)
    .where(Shop.id == any_(bindparam("shop_ids", type_=ARRAY(Uuid))))
    .order_by(Shop.id)
    .with_for_update(key_share=True)
)


async def lock_record_creation(session: AsyncSession, caller: Caller) -> None:
    """Serialize one member's new records, so that a repeated `client_id` finds the first."""
    await _take_advisory_lock(session, caller.member_id)


async def lock_member_list(session: AsyncSession, caller: Caller) -> None:
    """Serialize changes to members. Closes do not wait for it, so it can span sending a mail."""
    await _take_advisory_lock(session, caller.business_id)


async def _take_advisory_lock(session: AsyncSession, record_id: UUID) -> None:
    lock_key = int.from_bytes(record_id.bytes[:8], signed=True)
    await execute_statement(session, ADVISORY_LOCK_STATEMENT, {"key": lock_key})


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
