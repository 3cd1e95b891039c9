from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import ShiftStatus
from kasklaar.domain.request_clock import RequestClock
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError, RuleViolationError
from kasklaar.models import Shift, Shop
from kasklaar.schemas.shift import ClockInRequest, ShiftResponse
from kasklaar.services.events import publish_change
from kasklaar.services.locks import lock_record_creation
from kasklaar.services.opening_float import calculate_opening_float
from kasklaar.services.scope import Caller


async def find_open_shift(session: AsyncSession, caller: Caller) -> Shift | None:
    return await session.scalar(
        select(Shift).where(Shift.member_id == caller.member_id, Shift.clock_out_at.is_(None))
    )


async def clock_in(
    session: AsyncSession, caller: Caller, clock: RequestClock, request: ClockInRequest
) -> ShiftResponse:
    await lock_record_creation(session, caller)
    stored_shift = await session.scalar(
        select(Shift).filter_by(member_id=caller.member_id, client_id=request.client_id)
    )
    if stored_shift is not None:
        return ShiftResponse.model_validate(stored_shift)

    await _check_shop(session, caller, request)
    open_shift = await find_open_shift(session, caller)
    if open_shift is not None:
        raise ConflictError(ErrorCode.OPEN_SHIFT_EXISTS, f"shift_id={open_shift.id} is still open")

    clock_in_time = clock.resolve_tap_time(request.clock_in_at)
    opening_float = await calculate_opening_float(session, request.shop_id, clock_in_time.value)
    shift = Shift(
        business_id=caller.business_id,
        shop_id=request.shop_id,
        member_id=caller.member_id,
        client_id=request.client_id,
        clock_in_at=clock_in_time.value,
        clock_in_received_at=clock.received_at,
        time_replaced=clock_in_time.is_replaced,
        wage_at_shift_srd=caller.hourly_wage_srd,
        opening_float_srd=opening_float.opening_float_srd,
        status=ShiftStatus.OPEN,
    )
    session.add(shift)
    await session.flush()
    await session.refresh(shift)
    await publish_change(session, shift, "opened")
    return ShiftResponse.model_validate(shift)


async def _check_shop(session: AsyncSession, caller: Caller, request: ClockInRequest) -> None:
    shop = await session.get(Shop, request.shop_id)
    if shop is None or shop.business_id != caller.business_id:
        raise NotFoundError(Shop.__tablename__, request.shop_id)
    if not caller.has_shop(shop.id):
        raise RuleViolationError(
            ErrorCode.SHOP_NOT_ASSIGNED, f"shop_id={shop.id} is not assigned to the caller"
        )
    if not shop.active:
        raise RuleViolationError(ErrorCode.SHOP_INACTIVE, f"shop_id={shop.id} is inactive")
