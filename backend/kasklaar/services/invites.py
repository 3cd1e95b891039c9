"""How an invite is sent and becomes a membership."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.mailer import Mailer
from kasklaar.domain.enums import Language, MemberStatus
from kasklaar.limits import INVITES_PER_ACCOUNT
from kasklaar.models import Account, Business, Member
from kasklaar.services.events import Event, publish_event
from kasklaar.services.mails import build_invite_mail
from kasklaar.services.rate_limits import consume_rate_limit
from kasklaar.services.scope import Caller


async def send_invite(
    session: AsyncSession, mailer: Mailer, caller: Caller, member: Member, language: Language
) -> None:
    await consume_rate_limit(session, INVITES_PER_ACCOUNT, caller.account_id)
    business = await session.get_one(Business, caller.business_id)
    await mailer.send_mail(build_invite_mail(member, business, language))


async def has_active_membership(session: AsyncSession, account: Account) -> bool:
    is_active = exists().where(Member.email == account.email, Member.status == MemberStatus.ACTIVE)
    return bool(await session.scalar(select(is_active)))


async def accept_invite(session: AsyncSession, locked_account: Account) -> None:
    """Activate the newest invite of an account that has no active membership."""
    if await has_active_membership(session, locked_account):
        return
    member = await session.scalar(
        select(Member)
        .where(Member.email == locked_account.email, Member.status == MemberStatus.INVITED)
        .order_by(Member.created_at.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )
    if member is not None:
        member.auth_user_id = locked_account.id
        member.status = MemberStatus.ACTIVE
        await publish_member_event(session, member, "member.joined")


async def publish_member_event(
    session: AsyncSession, member: Member, event_type: str, previous_shop_ids: Iterable[UUID] = ()
) -> None:
    event = Event(
        type=event_type,
        entity_id=member.id,
        business_id=member.business_id,
        shop_ids=list({*member.shop_ids, *previous_shop_ids}),
        member_id=member.id,
    )
    await publish_event(session, event)
