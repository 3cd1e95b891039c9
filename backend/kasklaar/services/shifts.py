"""Listing and reviewing shifts."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, ShiftStatus
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.models import Shift
from kasklaar.schemas.shift import ShiftDetailResponse, ShiftPage, ShiftQuery, ShiftResponse
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.date_ranges import check_date_order
from kasklaar.services.events import publish_change
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.locks import get_with_shop_lock
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import RowSelect, select_fields
from kasklaar.services.scope import Caller, reject_self_approval
from kasklaar.services.shift_details import get_shift_detail


def _select_shifts(shape: FilterShape) -> RowSelect:
    return select_fields(Shift, ShiftResponse).where(shape.build_condition(Shift))


SHIFT_LIST = PagedList(_select_shifts, "clock_in_at", "id")


async def list_shifts(session: AsyncSession, caller: Caller, query: ShiftQuery) -> ShiftPage:
    check_date_order(query.start_date, query.end_date)
    shape, parameters = bind_filters(caller, **query.model_dump(exclude={"cursor", "limit"}))
    shifts, next_cursor = await SHIFT_LIST.fetch_page(session, shape, parameters, query)
    return ShiftPage(items=shifts, next_cursor=next_cursor)


def reject_open_shift(shift: Shift) -> None:
    if shift.status == ShiftStatus.OPEN:
        raise RuleViolationError(ErrorCode.SHIFT_STILL_OPEN, f"shift_id={shift.id} is open")


async def review_shift(
    session: AsyncSession, caller: Caller, shift_id: UUID
) -> ShiftDetailResponse:
    shift = await get_with_shop_lock(session, caller, Shift, shift_id)
    reject_self_approval(caller, shift.member_id)
    reject_open_shift(shift)
    if shift.status != ShiftStatus.REVIEWED or shift.changed_since_review:
        before = take_snapshot(shift)
        shift.status = ShiftStatus.REVIEWED
        shift.reviewed_by = caller.member_id
        shift.reviewed_at = get_current_time()
        shift.changed_since_review = False
        await write_audit_entry(session, caller, shift, AuditAction.REVIEW, before)
        await publish_change(session, shift, "reviewed")
    return await get_shift_detail(session, caller, shift.id)
