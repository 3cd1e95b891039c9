"""Live events: how they are published and who receives them."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Entity, Role
from kasklaar.models import CashMovement, CorrectionRequest, Expense, Shift
from kasklaar.schemas.event import EventMessage
from kasklaar.services.rows import execute_statement
from kasklaar.services.scope import Caller

EVENT_CHANNEL = "kasklaar_events"
SESSION_REVOKED = "session.revoked"
OPENING_FLOAT_CHANGED = "opening_float.changed"

NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload", type_=Text)))


class Event(BaseModel):
    """`type` is `<entity>.<verb>`. `member_id` is the member whom the record belongs to."""

    type: str
    entity_id: UUID
    business_id: UUID
    shop_ids: list[UUID] = []
    member_id: UUID | None = None

    @property
    def entity(self) -> str:
        return self.type.partition(".")[0]


async def publish_event(session: AsyncSession, event: Event) -> None:
    """PostgreSQL delivers the event to every server process when the transaction commits."""
    await execute_statement(session, NOTIFY_STATEMENT, {"payload": event.model_dump_json()})


async def publish_change(
    session: AsyncSession, record: Shift | Expense | CashMovement | CorrectionRequest, verb: str
) -> None:
    member_id: UUID | None
    match record:
        case Shift():
            entity, member_id = Entity.SHIFT, record.member_id
        case CorrectionRequest():
            entity, member_id = Entity.CORRECTION_REQUEST, record.member_id
        case CashMovement():
            entity, member_id = Entity.CASH_MOVEMENT, record.created_by
        case Expense():
            entity, member_id = Entity.EXPENSE, None
    event = Event(
        type=f"{entity}.{verb}",
        entity_id=record.id,
        business_id=record.business_id,
        shop_ids=[record.shop_id],
        member_id=member_id,
    )
    await publish_event(session, event)


def may_change_access(event: Event, caller: Caller) -> bool:
    is_access_event = event.type == SESSION_REVOKED or event.entity == Entity.MEMBER
    return is_access_event and event.member_id == caller.member_id


def build_message(event: Event, caller: Caller) -> EventMessage | None:
    """Return what `caller`, a member of the event's business, may learn of `event`."""
    if event.type == SESSION_REVOKED:
        return None
    shop_id = next((shop_id for shop_id in event.shop_ids if caller.has_shop(shop_id)), None)
    sees_shop_records = shop_id is not None and caller.role == Role.MANAGER
    if (
        caller.role == Role.OWNER
        or sees_shop_records
        or event.member_id == caller.member_id
        or event.entity == Entity.BUSINESS
        or (event.entity == Entity.SHOP and shop_id is not None)
    ):
        return EventMessage(type=event.type, entity_id=event.entity_id, shop_id=shop_id)
    changes_float = event.type == "shift.closed" or event.entity == Entity.CASH_MOVEMENT
    if changes_float and shop_id is not None:
        return EventMessage(type=OPENING_FLOAT_CHANGED, entity_id=shop_id, shop_id=shop_id)
    return None
