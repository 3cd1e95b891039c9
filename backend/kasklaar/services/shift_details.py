"""One shift with its banknotes, adjustments and correction requests."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Role
from kasklaar.errors import NotFoundError
from kasklaar.models import Adjustment, BanknoteCount, CorrectionRequest, Shift
from kasklaar.schemas.adjustment import AdjustmentResponse, CorrectionRequestResponse
from kasklaar.schemas.shift import BanknoteCountResponse, ShiftDetailResponse
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.opening_float import build_uncounted_shift_check, select_previous_count
from kasklaar.services.rows import RowSelect, fetch_rows, select_fields
from kasklaar.services.scope import Caller

ADJUSTMENTS_QUERY = (
    select_fields(Adjustment, AdjustmentResponse)
    .where(Adjustment.shift_id == bindparam("id"))
    .order_by(Adjustment.created_at)
)
CORRECTION_REQUESTS_QUERY = (
    select_fields(CorrectionRequest, CorrectionRequestResponse)
    .where(CorrectionRequest.shift_id == bindparam("id"))
    .order_by(CorrectionRequest.created_at)
)


async def get_shift_detail(
    session: AsyncSession, caller: Caller, shift_id: UUID
) -> ShiftDetailResponse:
    """Take one query for a shift without adjustments or correction requests, as most are."""
    shape, parameters = bind_filters(caller, id=shift_id)
    rows = await fetch_rows(session, _select_shift(shape), parameters)
    if not rows:
        raise NotFoundError(Shift.__tablename__, shift_id)
    [shift] = rows
    shift["banknote_counts"] = [
        dict(zip(BanknoteCountResponse.model_fields, values, strict=True))
        for values in shift["banknote_values"]
    ]
    if shift["has_correction_requests"]:
        shift["correction_requests"] = await fetch_rows(
            session, CORRECTION_REQUESTS_QUERY, parameters
        )
    if shift["has_adjustments"]:
        shift["adjustments"] = await fetch_rows(session, ADJUSTMENTS_QUERY, parameters)
    detail = ShiftDetailResponse.model_validate(shift)
    if caller.role == Role.EMPLOYEE:
        for adjustment in detail.adjustments:
            adjustment.created_by_name = None
    return detail


@cache
def _select_shift(shape: FilterShape) -> RowSelect:
    banknote = func.row(
        *(getattr(BanknoteCount, name) for name in BanknoteCountResponse.model_fields)
    )
    banknote_values = (
        select(banknote)
        .where(BanknoteCount.shift_id == Shift.id)
        .order_by(BanknoteCount.denomination.desc())
        .scalar_subquery()
    )
    previous = select_previous_count(Shift.shop_id, Shift.counted_at, Shift.client_id).lateral()
    follows_uncounted_shift = build_uncounted_shift_check(
        Shift.shop_id, previous.c.counted_at, Shift.counted_at
    )
    return (
        select_fields(Shift, ShiftDetailResponse)
        .add_columns(
            func.array(banknote_values).label("banknote_values"),
            follows_uncounted_shift.label("follows_uncounted_shift"),
            exists().where(Adjustment.shift_id == Shift.id).label("has_adjustments"),
            exists().where(CorrectionRequest.shift_id == Shift.id).label("has_correction_requests"),
        )
        .outerjoin_from(Shift, previous, true())
        .where(shape.build_condition(Shift))
    )
