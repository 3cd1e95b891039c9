from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Business, Member, Shift
from kasklaar.schemas.me import MeResponse
from kasklaar.services.auth_sessions import Identity, get_identity
from kasklaar.services.invites import accept_invite
from kasklaar.services.locks import lock_account
from kasklaar.services.shift_opening import find_open_shift
from kasklaar.services.shops import list_shops_by_name

LAST_SHOP_ID = (
    select(Shift.shop_id)
    .where(Shift.member_id == Member.id)
    .order_by(Shift.clock_in_at.desc())
    .limit(literal_column("1"))
    .scalar_subquery()
)
MEMBERSHIP_QUERY = (
    select(Member, Business, LAST_SHOP_ID)
    .join_from(Member, Business)
    .where(Member.id == bindparam("member_id"))
)


async def accept_waiting_invite(session: AsyncSession, identity: Identity) -> Identity:
    await accept_invite(session, await lock_account(session, identity.email))
    return await get_identity(session, identity.session_id)


async def get_me(session: AsyncSession, identity: Identity) -> MeResponse:
    caller = identity.caller
    if caller is None:
        return MeResponse(email=identity.email)

    result = await session.execute(MEMBERSHIP_QUERY, {"member_id": caller.member_id})
    member, business, shop_id = result.one()
    return MeResponse(
        email=identity.email,
        member=member,
        business=business,
        shops=await list_shops_by_name(session, caller),
        open_shift=await find_open_shift(session, caller),
        last_shop_id=shop_id,
    )
