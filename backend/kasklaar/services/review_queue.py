"""Everything that waits for an owner's or manager's decision."""

from datetime import timedelta

from sqlalchemy import Subquery, Text, cast, func, literal, null, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import ReviewReason
from kasklaar.domain.periods import get_current_time
from kasklaar.models import CashMovement, CorrectionRequest, Member, Shift, Shop
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.review_queue import ReviewQueuePage
from kasklaar.services.pagination import Keyset
from kasklaar.services.scope import Caller, build_scope_filter

LONG_OPEN_DURATION = timedelta(hours=12)


async def get_review_queue(
    session: AsyncSession, caller: Caller, query: PageQuery
) -> ReviewQueuePage:
    items = _select_items(caller)
    keyset = Keyset(items.c.occurred_at, items.c.entity_id)
    statement = (
        select(items, Shop.name.label("shop_name"), Member.display_name.label("member_name"))
        .join(Shop, Shop.id == items.c.shop_id)
        .join(Member, Member.id == items.c.member_id)
    )
    result = await session.execute(keyset.select_page(statement, query))
    rows, next_cursor = keyset.split_page(result.all(), query)
    counts = await session.execute(
        select(func.count(), func.count().filter(items.c.reason_code == ReviewReason.FLAGGED))
    )
    total_count, discrepancy_count = counts.one()
    return ReviewQueuePage(
        items=rows,
        next_cursor=next_cursor,
        total_count=total_count,
        discrepancy_count=discrepancy_count,
    )


def _select_items(caller: Caller) -> Subquery:
    is_open_too_long = Shift.clock_out_at.is_(None) & (
        Shift.clock_in_at < get_current_time() - LONG_OPEN_DURATION
    )
    shifts = select(
        Shift.id.label("entity_id"),
        func.coalesce(Shift.review_reason, ReviewReason.OPEN_TOO_LONG).label("reason_code"),
        Shift.clock_in_at.label("occurred_at"),
        Shift.shop_id,
        Shift.member_id,
        Shift.id.label("shift_id"),
        Shift.adjusted_difference_srd.label("amount_srd"),
        Shift.adjusted_hours.label("hours"),
        cast(null(), Text).label("movement_type"),
        cast(null(), Text).label("adjustment_type"),
    ).where(
        build_scope_filter(caller, Shift), or_(Shift.review_reason.is_not(None), is_open_too_long)
    )
    movements = select(
        CashMovement.id,
        literal(ReviewReason.UNCONFIRMED_MOVEMENT.value),
        CashMovement.occurred_at,
        CashMovement.shop_id,
        CashMovement.created_by,
        null(),
        CashMovement.signed_amount_srd,
        null(),
        CashMovement.movement_type,
        null(),
    ).where(build_scope_filter(caller, CashMovement), CashMovement.needs_confirmation)
    correction_requests = select(
        CorrectionRequest.id,
        literal(ReviewReason.CORRECTION_REQUESTED.value),
        CorrectionRequest.created_at,
        CorrectionRequest.shop_id,
        CorrectionRequest.member_id,
        CorrectionRequest.shift_id,
        CorrectionRequest.amount_srd,
        CorrectionRequest.hours,
        null(),
        CorrectionRequest.adjustment_type,
    ).where(build_scope_filter(caller, CorrectionRequest), CorrectionRequest.decided_at.is_(None))
    return union_all(shifts, movements, correction_requests).subquery("review_items")
