"""A member's request to adjust their own shift, and the decision on it."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, CorrectionStatus
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError
from kasklaar.models import CorrectionRequest, Shift
from kasklaar.schemas.adjustment import (
    AdjustmentCreate,
    CorrectionApproval,
    CorrectionRequestCreate,
    CorrectionRequestPage,
    CorrectionRequestQuery,
    CorrectionRequestResponse,
)
from kasklaar.services.adjustments import apply_adjustment, validate_change
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.events import publish_change
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.locks import get_with_shop_lock, lock_record_creation
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import RowSelect, select_fields
from kasklaar.services.scope import Caller, get_visible, reject_self_approval


def _select_requests(shape: FilterShape) -> RowSelect:
    return select_fields(CorrectionRequest, CorrectionRequestResponse).where(
        shape.build_condition(CorrectionRequest)
    )


REQUEST_LIST = PagedList(_select_requests, "created_at", "id")


async def list_correction_requests(
    session: AsyncSession, caller: Caller, query: CorrectionRequestQuery
) -> CorrectionRequestPage:
    shape, parameters = bind_filters(caller, status=query.status)
    requests, next_cursor = await REQUEST_LIST.fetch_page(session, shape, parameters, query)
    return CorrectionRequestPage(items=requests, next_cursor=next_cursor)


async def create_correction_request(
    session: AsyncSession, caller: Caller, shift_id: UUID, request: CorrectionRequestCreate
) -> CorrectionRequestResponse:
    await lock_record_creation(session, caller)
    stored_request = await session.scalar(
        select(CorrectionRequest).filter_by(member_id=caller.member_id, client_id=request.client_id)
    )
    if stored_request is not None:
        return CorrectionRequestResponse.model_validate(stored_request)

    shift = await get_visible(session, caller, Shift, shift_id)
    if shift.member_id != caller.member_id:
        raise NotFoundError(Shift.__tablename__, shift_id)
    validate_change(shift, request)
    correction = CorrectionRequest(
        business_id=shift.business_id,
        shop_id=shift.shop_id,
        shift_id=shift.id,
        member_id=caller.member_id,
        **request.model_dump(),
    )
    session.add(correction)
    await session.flush()
    await publish_change(session, correction, "created")
    return CorrectionRequestResponse.model_validate(correction)


async def approve_correction_request(
    session: AsyncSession, caller: Caller, request_id: UUID, approval: CorrectionApproval
) -> CorrectionRequestResponse:
    correction = await _lock_open_request(session, caller, request_id)
    before = take_snapshot(correction)
    shift = await get_visible(session, caller, Shift, correction.shift_id)
    adjustment_request = AdjustmentCreate.model_construct(
        client_id=uuid4(),
        adjustment_type=correction.adjustment_type,
        amount_srd=correction.amount_srd,
        hours=correction.hours,
        reason=correction.reason,
        affects_till=approval.affects_till,
    )
    adjustment = await apply_adjustment(session, caller, shift, adjustment_request)
    correction.adjustment_id = adjustment.id
    _set_decision(correction, caller, CorrectionStatus.APPROVED)
    await write_audit_entry(session, caller, correction, AuditAction.APPROVE, before)
    await publish_change(session, correction, "approved")
    return CorrectionRequestResponse.model_validate(correction)


async def reject_correction_request(
    session: AsyncSession, caller: Caller, request_id: UUID, reason: str
) -> CorrectionRequestResponse:
    correction = await _lock_open_request(session, caller, request_id)
    before = take_snapshot(correction)
    correction.rejection_reason = reason
    _set_decision(correction, caller, CorrectionStatus.REJECTED)
    await write_audit_entry(session, caller, correction, AuditAction.REJECT, before)
    await publish_change(session, correction, "rejected")
    return CorrectionRequestResponse.model_validate(correction)


async def _lock_open_request(
    session: AsyncSession, caller: Caller, request_id: UUID
) -> CorrectionRequest:
    correction = await get_with_shop_lock(session, caller, CorrectionRequest, request_id)
    reject_self_approval(caller, correction.member_id)
    if correction.status != CorrectionStatus.OPEN:
        raise ConflictError(
            ErrorCode.REQUEST_ALREADY_DECIDED,
            f"request_id={correction.id} has status={correction.status}",
        )
    return correction


def _set_decision(correction: CorrectionRequest, caller: Caller, status: CorrectionStatus) -> None:
    correction.status = status
    correction.decided_by = caller.member_id
    correction.decided_at = get_current_time()
