"""An owner or manager ends a forgotten shift, without a count."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, ShiftStatus
from kasklaar.domain.request_clock import RequestClock
from kasklaar.errors import ConflictError, ErrorCode, RuleViolationError
from kasklaar.models import Shift
from kasklaar.schemas.shift import ForceCloseRequest, ShiftDetailResponse
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.clock_out import mark_overlaps, set_clock_out
from kasklaar.services.events import publish_change
from kasklaar.services.locks import get_with_shop_lock
from kasklaar.services.scope import Caller, reject_self_approval
from kasklaar.services.shift_details import get_shift_detail


async def force_close_shift(
    session: AsyncSession,
    caller: Caller,
    clock: RequestClock,
    shift_id: UUID,
    request: ForceCloseRequest,
) -> ShiftDetailResponse:
    shift = await get_with_shop_lock(session, caller, Shift, shift_id)
    reject_self_approval(caller, shift.member_id)
    if shift.status != ShiftStatus.OPEN:
        raise ConflictError(
            ErrorCode.SHIFT_ALREADY_CLOSED, f"shift_id={shift.id} has status={shift.status}"
        )
    clock_out_at = clock.resolve_entered_time("clock_out_at", request.clock_out_at)
    if clock_out_at < shift.clock_in_at:
        raise RuleViolationError(
            ErrorCode.VALIDATION_ERROR,
            f"clock_out_at={clock_out_at.isoformat()} is before "
            f"clock_in_at={shift.clock_in_at.isoformat()}",
        )
    before = take_snapshot(shift)
    await mark_overlaps(session, shift, clock_out_at)
    set_clock_out(shift, clock_out_at)
    shift.status = ShiftStatus.CLOSED
    shift.force_closed = True
    await write_audit_entry(session, caller, shift, AuditAction.FORCE_CLOSE, before)
    await publish_change(session, shift, "force_closed")
    return await get_shift_detail(session, caller, shift.id)
