"""Reading and reviewing shifts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, Role, ShiftStatus
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.models import Adjustment, BanknoteCount, CorrectionRequest, Shift
from kasklaar.schemas.adjustment import AdjustmentResponse, CorrectionRequestResponse
from kasklaar.schemas.shift import BanknoteCountResponse, ShiftDetailResponse, ShiftPage, ShiftQuery
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.date_ranges import build_shift_date_filters, check_date_order
from kasklaar.services.events import publish_change
from kasklaar.services.locks import get_with_shop_lock
from kasklaar.services.opening_float import find_previous_count, has_uncounted_shift
from kasklaar.services.pagination import Keyset
from kasklaar.services.scope import Caller, get_visible, reject_self_approval, select_visible

SHIFT_KEYSET = Keyset(Shift.clock_in_at, Shift.id)


async def list_shifts(session: AsyncSession, caller: Caller, query: ShiftQuery) -> ShiftPage:
    check_date_order(query.start_date, query.end_date)
    filters = query.model_dump(include={"shop_id", "member_id", "status"}, exclude_none=True)
    statement = (
        select_visible(caller, Shift)
        .filter_by(**filters)
        .where(*build_shift_date_filters(query.start_date, query.end_date))
    )
    rows = await session.scalars(SHIFT_KEYSET.select_page(statement, query))
    shifts, next_cursor = SHIFT_KEYSET.split_page(rows.all(), query)
    return ShiftPage(items=shifts, next_cursor=next_cursor)


async def get_shift_detail(
    session: AsyncSession, caller: Caller, shift_id: UUID
) -> ShiftDetailResponse:
    shift = await get_visible(session, caller, Shift, shift_id)
    detail = ShiftDetailResponse.model_validate(shift)
    detail.adjustments = await _list_adjustments(session, caller, shift)
    correction_requests = await session.scalars(
        select(CorrectionRequest)
        .filter_by(shift_id=shift.id)
        .order_by(CorrectionRequest.created_at)
    )
    detail.correction_requests = [
        CorrectionRequestResponse.model_validate(request) for request in correction_requests
    ]
    if shift.counted_at is not None:
        banknote_counts = await session.scalars(
            select(BanknoteCount)
            .filter_by(shift_id=shift.id)
            .order_by(BanknoteCount.denomination.desc())
        )
        detail.banknote_counts = [
            BanknoteCountResponse.model_validate(count) for count in banknote_counts
        ]
        previous_count = await find_previous_count(
            session, shift.shop_id, shift.counted_at, shift.client_id
        )
        detail.follows_uncounted_shift = await has_uncounted_shift(
            session, shift.shop_id, previous_count, shift.counted_at
        )
    return detail


async def _list_adjustments(
    session: AsyncSession, caller: Caller, shift: Shift
) -> list[AdjustmentResponse]:
    rows = await session.scalars(
        select(Adjustment)
        .filter_by(shift_id=shift.id)
        .order_by(Adjustment.created_at)
        .execution_options(populate_existing=True)
    )
    adjustments = [AdjustmentResponse.model_validate(row) for row in rows]
    if caller.role == Role.EMPLOYEE:
        for adjustment in adjustments:
            adjustment.created_by_name = None
    return adjustments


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
