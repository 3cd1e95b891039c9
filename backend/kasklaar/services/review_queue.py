"""Everything that waits for an owner's or manager's decision."""

from datetime import timedelta

from sqlalchemy import Subquery, Text, bindparam, cast, func, literal, null, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import CorrectionStatus, ReviewReason
from kasklaar.domain.periods import get_current_time
from kasklaar.models import CashMovement, CorrectionRequest, Member, Shift, Shop
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.review_queue import ReviewQueuePage
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import RowSelect
from kasklaar.services.scope import Caller

LONG_OPEN_DURATION = timedelta(hours=12)


def _select_items(shape: FilterShape) -> Subquery:
    is_open_too_long = Shift.clock_out_at.is_(None) & (
        Shift.clock_in_at < bindparam("long_open_time")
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
    ).where(shape.build_condition(Shift), or_(Shift.review_reason.is_not(None), is_open_too_long))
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
    ).where(shape.build_condition(CashMovement), CashMovement.needs_confirmation)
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
    ).where(
        shape.build_condition(CorrectionRequest), CorrectionRequest.status == CorrectionStatus.OPEN
    )
    return union_all(shifts, movements, correction_requests).subquery("review_items")


def _select_queue(shape: FilterShape) -> RowSelect:
    """Each row also has the counts of the whole queue."""
    items = _select_items(shape)
    is_flagged = items.c.reason_code == ReviewReason.FLAGGED
    queue = select(
        items,
        func.count().over().label("total_count"),
        func.count().filter(is_flagged).over().label("discrepancy_count"),
    ).subquery()
    shop_name = select(Shop.name).where(Shop.id == queue.c.shop_id)
    member_name = select(Member.display_name).where(Member.id == queue.c.member_id)
    return select(queue, shop_name.label("shop_name"), member_name.label("member_name"))


REVIEW_LIST = PagedList(_select_queue, "occurred_at", "entity_id")


async def get_review_queue(
    session: AsyncSession, caller: Caller, query: PageQuery
) -> ReviewQueuePage:
    shape, parameters = bind_filters(caller)
    parameters["long_open_time"] = get_current_time() - LONG_OPEN_DURATION
    rows, next_cursor = await REVIEW_LIST.fetch_page(session, shape, parameters, query)
    count_rows = rows
    if not rows and query.cursor is not None:
        count_rows = await REVIEW_LIST.fetch_page_and_next_row(
            session, shape, parameters, PageQuery(limit=1)
        )
    return ReviewQueuePage(
        items=rows,
        next_cursor=next_cursor,
        total_count=count_rows[0]["total_count"] if count_rows else 0,
        discrepancy_count=count_rows[0]["discrepancy_count"] if count_rows else 0,
    )
