"""Manual adjustments. They add to a shift's figures and never overwrite them."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AdjustmentType, AuditAction, MovementType, ReconciliationCause
from kasklaar.domain.shift_totals import ZERO
from kasklaar.errors import ErrorCode, RuleViolationError
from kasklaar.limits import MAX_HOURS_ADJUSTMENT
from kasklaar.models import Adjustment, CashMovement, Shift
from kasklaar.schemas.adjustment import AdjustmentCreate, CorrectionRequestCreate
from kasklaar.schemas.shift import ShiftDetailResponse
from kasklaar.services.audit import take_snapshot, write_audit_entry
from kasklaar.services.events import publish_change
from kasklaar.services.locks import get_with_shop_lock, lock_record_creation
from kasklaar.services.movement_records import add_movement
from kasklaar.services.reconciliation import reconcile_next_count
from kasklaar.services.scope import Caller, reject_self_approval
from kasklaar.services.shift_details import get_shift_detail
from kasklaar.services.shifts import reject_open_shift

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


async def create_adjustment(
    session: AsyncSession, caller: Caller, shift_id: UUID, request: AdjustmentCreate
) -> ShiftDetailResponse:
    await lock_record_creation(session, caller)
    adjustment = await session.scalar(
        select(Adjustment).filter_by(created_by=caller.member_id, client_id=request.client_id)
    )
    if adjustment is None:
        shift = await get_with_shop_lock(session, caller, Shift, shift_id)
        adjustment = await apply_adjustment(session, caller, shift, request)
    return await get_shift_detail(session, caller, adjustment.shift_id)


def validate_change(shift: Shift, request: CorrectionRequestCreate) -> Decimal:
    """Return the signed change, or raise if `shift` cannot take it."""
    reject_open_shift(shift)
    change = request.amount_srd or request.hours or ZERO
    match request.adjustment_type:
        case AdjustmentType.CASH:
            if shift.counted_at is None:
                raise RuleViolationError(
                    ErrorCode.SHIFT_NOT_COUNTED, f"shift_id={shift.id} has no difference to adjust"
                )
        case AdjustmentType.COMMISSION:
            _reject_negative("adjusted_commission_srd", shift.adjusted_commission_srd, change)
        case AdjustmentType.HOURS:
            _reject_negative("adjusted_hours", shift.adjusted_hours, change)
            if change > MAX_HOURS_ADJUSTMENT:
                raise RuleViolationError(
                    ErrorCode.VALIDATION_ERROR, f"hours={change} exceeds {MAX_HOURS_ADJUSTMENT}"
                )
    return change


def _reject_negative(field_name: str, current_value: Decimal | None, change: Decimal) -> None:
    new_value = (current_value or ZERO) + change
    if new_value < 0:
        raise RuleViolationError(
            ErrorCode.ADJUSTED_VALUE_NEGATIVE, f"{field_name} would become {new_value}"
        )


async def apply_adjustment(
    session: AsyncSession, caller: Caller, shift: Shift, request: AdjustmentCreate
) -> Adjustment:
    """Call with the shift's shop locked."""
    reject_self_approval(caller, shift.member_id)
    change = validate_change(shift, request)
    if request.affects_till and request.adjustment_type != AdjustmentType.CASH:
        raise RuleViolationError(
            ErrorCode.VALIDATION_ERROR,
            f"affects_till does not apply to adjustment_type={request.adjustment_type}",
        )
    before = take_snapshot(shift)
    adjustment = Adjustment(shift_id=shift.id, created_by=caller.member_id, **request.model_dump())
    session.add(adjustment)
    match request.adjustment_type:
        case AdjustmentType.CASH:
            shift.manual_adjustment_srd += change
        case AdjustmentType.COMMISSION:
            shift.commission_adjustment_srd += change
        case AdjustmentType.HOURS:
            shift.hours_adjustment += change
    await write_audit_entry(session, caller, shift, AuditAction.ADJUST, before)
    await publish_change(session, shift, "adjusted")

    if request.affects_till and shift.counted_at is not None:
        movement = CashMovement(
            shop_id=shift.shop_id,
            client_id=request.client_id,
            movement_type=MovementType.CASH_IN if change > 0 else MovementType.CASH_OUT,
            amount_srd=abs(change),
            note=request.reason,
            occurred_at=shift.counted_at + TIMESTAMP_RESOLUTION,
            adjustment_id=adjustment.id,
        )
        await add_movement(session, caller, movement)
        await reconcile_next_count(
            session, ReconciliationCause.LATE_MOVEMENT, shift.shop_id, movement.occurred_at
        )
    return adjustment
