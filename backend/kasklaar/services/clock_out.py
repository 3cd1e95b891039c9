"""What a close and a force-close share."""

from datetime import datetime

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.shift_totals import calculate_hours, calculate_labor_cost
from kasklaar.models import Shift
from kasklaar.services.rows import execute_statement

MARK_OVERLAPS_STATEMENT = (
    update(Shift)
    .where(
        Shift.member_id == bindparam("own_member_id"),
        Shift.clock_in_at < bindparam("end_time"),
        Shift.clock_out_at > bindparam("start_time"),
    )
    .values(overlapping=True)
    .returning(Shift.id)
)


async def mark_overlaps(session: AsyncSession, shift: Shift, clock_out_at: datetime) -> None:
    """Call while `shift` is open, so that it does not match itself."""
    overlapping_shifts = await execute_statement(
        session,
        MARK_OVERLAPS_STATEMENT,
        {
            "own_member_id": shift.member_id,
            "start_time": shift.clock_in_at,
            "end_time": clock_out_at,
        },
    )
    shift.overlapping = overlapping_shifts.first() is not None


def set_clock_out(shift: Shift, clock_out_at: datetime) -> None:
    shift.clock_out_at = clock_out_at
    shift.hours = calculate_hours(clock_out_at - shift.clock_in_at)
    shift.labor_cost_srd = calculate_labor_cost(shift.hours, shift.wage_at_shift_srd)
