from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import ShiftStatus
from kasklaar.domain.request_clock import RequestClock
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError, RuleViolationError
from kasklaar.models import Shift, Shop
from kasklaar.schemas.shift import ClockInRequest, ShiftResponse
from kasklaar.services.events import Event, publish_event
from kasklaar.services.locks import lock_creation_in_shop
from kasklaar.services.opening_float import calculate_opening_float
from kasklaar.services.rows import Row, fetch_rows, select_fields
from kasklaar.services.scope import Caller

IS_OWN_SHIFT = Shift.member_id == bindparam("member_id")
OPEN_SHIFT_QUERY = select(Shift).where(IS_OWN_SHIFT, Shift.clock_out_at.is_(None))
STORED_OR_OPEN_SHIFT_QUERY = select_fields(Shift, ShiftResponse).where(
    IS_OWN_SHIFT, (Shift.client_id == bindparam("client_id")) | Shift.clock_out_at.is_(None)
)
INSERT_STATEMENT = insert(Shift).returning(*Shift.__table__.columns)


async def find_open_shift(session: AsyncSession, caller: Caller) -> Shift | None:
    return await session.scalar(OPEN_SHIFT_QUERY, {"member_id": caller.member_id})


async def clock_in(
    session: AsyncSession, caller: Caller, clock: RequestClock, request: ClockInRequest
) -> ShiftResponse:
    shop = await lock_creation_in_shop(session, caller, request.shop_id)
    key = {"member_id": caller.member_id, "client_id": request.client_id}
    rows = await fetch_rows(session, STORED_OR_OPEN_SHIFT_QUERY, key)
    for row in rows:
        if row["client_id"] == request.client_id:
            return ShiftResponse.model_validate(row)

    if shop is None:
        raise NotFoundError(Shop.__tablename__, request.shop_id)
    _check_shop_available(caller, shop)
    if rows:
        raise ConflictError(ErrorCode.OPEN_SHIFT_EXISTS, f"shift_id={rows[0]['id']} is still open")

    clock_in_time = clock.resolve_tap_time(request.clock_in_at)
    opening_float = await calculate_opening_float(session, request.shop_id, clock_in_time.value)
    values = {
        "business_id": caller.business_id,
        "shop_id": request.shop_id,
        "member_id": caller.member_id,
        "client_id": request.client_id,
        "clock_in_at": clock_in_time.value,
        "clock_in_received_at": clock.received_at,
        "time_replaced": clock_in_time.is_replaced,
        "wage_at_shift_srd": caller.hourly_wage_srd,
        "opening_float_srd": opening_float.opening_float_srd,
        "status": ShiftStatus.OPEN,
    }
    [row] = await fetch_rows(session, INSERT_STATEMENT, values)
    shift = ShiftResponse(**row, shop_name=shop["name"], member_name=caller.display_name)
    event = Event(
        type="shift.opened",
        entity_id=shift.id,
        business_id=shift.business_id,
        shop_ids=[shift.shop_id],
        member_id=shift.member_id,
    )
    await publish_event(session, event)
    return shift


def _check_shop_available(caller: Caller, shop: Row) -> None:
    if not caller.has_shop(shop["id"]):
        raise RuleViolationError(
            ErrorCode.SHOP_NOT_ASSIGNED, f"shop_id={shop['id']} is not assigned to the caller"
        )
    if not shop["active"]:
        raise RuleViolationError(ErrorCode.SHOP_INACTIVE, f"shop_id={shop['id']} is inactive")
