"""Automatic adjustments, for figures that a late arrival has made wrong."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AdjustmentType, ReconciliationCause, ShiftStatus
from kasklaar.domain.shift_totals import ZERO
from kasklaar.models import Adjustment, Shift
from kasklaar.services.events import publish_change
from kasklaar.services.opening_float import calculate_opening_float, find_next_counted_shift


async def reconcile_next_count(
    session: AsyncSession,
    cause: ReconciliationCause,
    shop_id: UUID,
    after_time: datetime,
    after_client_id: UUID | None = None,
) -> None:
    """Make the next count's automatic adjustments sum to (stored float - correct float).

    Call with the shop locked. Later counts start from that count's cash, so they stay right.
    """
    shift = await find_next_counted_shift(session, shop_id, after_time, after_client_id)
    if shift is None or shift.counted_at is None:
        return
    correct_float = await calculate_opening_float(
        session, shop_id, shift.counted_at, shift.client_id
    )
    float_error_srd = shift.opening_float_srd - correct_float.opening_float_srd
    amount_srd = float_error_srd - shift.automatic_adjustment_srd
    if amount_srd == 0:
        return
    session.add(
        Adjustment(
            shift_id=shift.id,
            adjustment_type=AdjustmentType.CASH,
            amount_srd=amount_srd,
            reconciliation_cause=cause,
            reason=f"{cause}: the correct opening float is {correct_float.opening_float_srd}",
        )
    )
    shift.automatic_adjustment_srd = float_error_srd
    shift.changed_since_review = shift.status == ShiftStatus.REVIEWED
    await publish_change(session, shift, "adjusted")


def reverse_commission_adjustments(session: AsyncSession, shift: Shift) -> None:
    """Call when a force-closed shift gets its count, whose commission they had substituted for."""
    if shift.commission_adjustment_srd == 0:
        return
    cause = ReconciliationCause.LATE_COMMISSION
    session.add(
        Adjustment(
            shift_id=shift.id,
            adjustment_type=AdjustmentType.COMMISSION,
            amount_srd=-shift.commission_adjustment_srd,
            reconciliation_cause=cause,
            reason=f"{cause}: the close has commission_srd={shift.commission_srd}",
        )
    )
    shift.commission_adjustment_srd = ZERO
