from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction
from kasklaar.domain.request_clock import RequestClock
from kasklaar.domain.shift_totals import ZERO
from kasklaar.errors import ConflictError, ErrorCode, NotFoundError
from kasklaar.limits import MAX_PAGE_SIZE
from kasklaar.models import Expense, Shop
from kasklaar.schemas.audit_entry import AuditEntryQuery
from kasklaar.schemas.expense import (
    ExpenseCreate,
    ExpenseDetailResponse,
    ExpensePage,
    ExpenseQuery,
    ExpenseResponse,
    ExpenseUpdate,
)
from kasklaar.services.audit import list_audit_entries, take_snapshot, write_audit_entry
from kasklaar.services.date_ranges import check_date_order
from kasklaar.services.events import Event, publish_change, publish_event
from kasklaar.services.expense_movements import add_expense_movement, update_expense_movement
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.locks import lock_creation_in_shop
from kasklaar.services.pagination import PagedList
from kasklaar.services.photos import check_own_photo
from kasklaar.services.rows import RowSelect, fetch_rows, select_fields
from kasklaar.services.scope import Caller, check_shop_visible, get_visible
from kasklaar.services.totals import select_expense_total

CLEARABLE_FIELDS = {"note", "receipt_photo_id"}
OWN_EXPENSE_QUERY = select_fields(Expense, ExpenseResponse).where(
    Expense.created_by == bindparam("member_id"), Expense.client_id == bindparam("client_id")
)


def _select_expenses(shape: FilterShape) -> RowSelect:
    return select_fields(Expense, ExpenseResponse).where(shape.build_condition(Expense))


def _select_expenses_with_total(shape: FilterShape) -> RowSelect:
    """In one statement, the total always matches the rows."""
    total = select_expense_total(shape).correlate(None).label("total_srd")
    return _select_expenses(shape).add_columns(total)


KEY_NAMES = ("date", "created_at", "id")
FIRST_PAGE_LIST = PagedList(_select_expenses_with_total, *KEY_NAMES)
LATER_PAGE_LIST = PagedList(_select_expenses, *KEY_NAMES)


async def list_expenses(session: AsyncSession, caller: Caller, query: ExpenseQuery) -> ExpensePage:
    check_date_order(query.start_date, query.end_date)
    shape, parameters = bind_filters(
        caller, start_date=query.start_date, end_date=query.end_date, shop_id=query.shop_id
    )
    if query.cursor is None:
        expenses, next_cursor = await FIRST_PAGE_LIST.fetch_page(session, shape, parameters, query)
        total_srd = expenses[0]["total_srd"] if expenses else ZERO
    else:
        expenses, next_cursor = await LATER_PAGE_LIST.fetch_page(session, shape, parameters, query)
        total_srd = None
    return ExpensePage(items=expenses, next_cursor=next_cursor, total_srd=total_srd)


async def get_expense_detail(
    session: AsyncSession, caller: Caller, expense_id: UUID
) -> ExpenseDetailResponse:
    expense = await get_visible(session, caller, Expense, expense_id)
    audit_query = AuditEntryQuery(entity_id=expense.id, limit=MAX_PAGE_SIZE)
    detail = ExpenseDetailResponse.model_validate(expense)
    detail.audit_entries = (await list_audit_entries(session, caller, audit_query)).items
    return detail


async def create_expense(
    session: AsyncSession, caller: Caller, clock: RequestClock, request: ExpenseCreate
) -> ExpenseResponse:
    shop = await lock_creation_in_shop(session, caller, request.shop_id)
    key = {"member_id": caller.member_id, "client_id": request.client_id}
    if stored_rows := await fetch_rows(session, OWN_EXPENSE_QUERY, key):
        return ExpenseResponse.model_validate(stored_rows[0])

    if shop is None or not caller.has_shop(request.shop_id):
        raise NotFoundError(Shop.__tablename__, request.shop_id)
    if request.receipt_photo_id is not None:
        await check_own_photo(session, caller.account_id, request.receipt_photo_id)
    payment_time = None
    if request.paid_from_till:
        payment_time = clock.resolve_time(
            "paid_at", request.paid_at, is_entered=request.is_time_entered
        )
    expense = Expense(
        business_id=caller.business_id,
        created_by=caller.member_id,
        paid_at=payment_time.value if payment_time else None,
        **request.model_dump(exclude={"paid_at", "is_time_entered"}),
    )
    session.add(expense)
    await session.flush()
    if payment_time is not None:
        await add_expense_movement(
            session, caller, expense, is_time_replaced=payment_time.is_replaced
        )
    await publish_change(session, expense, "created")
    return ExpenseResponse.model_validate(expense)


async def update_expense(
    session: AsyncSession,
    caller: Caller,
    clock: RequestClock,
    expense_id: UUID,
    request: ExpenseUpdate,
) -> ExpenseResponse:
    expense = await _lock_active_expense(session, caller, expense_id)
    await check_shop_visible(session, caller, request.shop_id)
    if (
        request.receipt_photo_id is not None
        and request.receipt_photo_id != expense.receipt_photo_id
    ):
        await check_own_photo(session, caller.account_id, request.receipt_photo_id)
    before = take_snapshot(expense)
    previous_shop_id = expense.shop_id

    for name, value in request.model_dump(exclude_unset=True, exclude={"paid_at"}).items():
        if value is not None or name in CLEARABLE_FIELDS:
            setattr(expense, name, value)
    if not expense.paid_from_till:
        expense.paid_at = None
    elif request.paid_at is not None:
        expense.paid_at = clock.resolve_entered_time("paid_at", request.paid_at)
    elif expense.paid_at is None:
        expense.paid_at = expense.created_at

    await update_expense_movement(session, caller, expense)
    await write_audit_entry(session, caller, expense, AuditAction.UPDATE, before)
    event = Event(
        type="expense.updated",
        entity_id=expense.id,
        business_id=expense.business_id,
        shop_ids=[expense.shop_id, previous_shop_id],
    )
    await publish_event(session, event)
    return ExpenseResponse.model_validate(expense)


async def void_expense(
    session: AsyncSession, caller: Caller, expense_id: UUID, reason: str
) -> ExpenseResponse:
    expense = await _lock_active_expense(session, caller, expense_id)
    before = take_snapshot(expense)
    expense.voided = True
    expense.void_reason = reason
    await update_expense_movement(session, caller, expense)
    await write_audit_entry(session, caller, expense, AuditAction.VOID, before)
    await publish_change(session, expense, "voided")
    return ExpenseResponse.model_validate(expense)


async def _lock_active_expense(session: AsyncSession, caller: Caller, expense_id: UUID) -> Expense:
    expense = await get_visible(session, caller, Expense, expense_id)
    await session.refresh(expense, with_for_update={"key_share": True})
    if expense.voided:
        raise ConflictError(ErrorCode.ALREADY_VOIDED, f"expense_id={expense.id} is voided")
    return expense
