"""Keeps the cash movement of an expense that was paid from the till equal to that expense."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import MovementType, ReconciliationCause
from kasklaar.models import CashMovement, Expense
from kasklaar.services.locks import lock_shops
from kasklaar.services.movement_records import add_movement, mark_movement_voided
from kasklaar.services.movement_rules import reject_void_of_own_float
from kasklaar.services.reconciliation import reconcile_next_count
from kasklaar.services.scope import Caller

# The app and the exports show a translation for this value.
EDITED_EXPENSE_VOID_REASON = "expense_edited"


async def add_expense_movement(
    session: AsyncSession, caller: Caller, expense: Expense, *, is_time_replaced: bool
) -> None:
    """Call with the expense's shop locked."""
    movement = _build_movement(expense)
    movement.needs_confirmation = is_time_replaced
    await add_movement(session, caller, movement)
    await reconcile_next_count(
        session, ReconciliationCause.LATE_MOVEMENT, movement.shop_id, movement.occurred_at
    )


async def update_expense_movement(session: AsyncSession, caller: Caller, expense: Expense) -> None:
    """Void and recreate the movement if an edit or void of `expense` changed the payment."""
    old_movement = await session.scalar(
        select(CashMovement).filter_by(expense_id=expense.id, voided=False)
    )
    is_paid = expense.paid_from_till and not expense.voided
    new_movement = _build_movement(expense) if is_paid else None
    if _get_payment(old_movement) == _get_payment(new_movement):
        return

    movements = [movement for movement in (old_movement, new_movement) if movement is not None]
    await lock_shops(session, *(movement.shop_id for movement in movements))
    if new_movement is not None:
        await add_movement(session, caller, new_movement)
    if old_movement is not None:
        # A replacement that awaits confirmation already brings the change to another's attention.
        if new_movement is None or not new_movement.needs_confirmation:
            await reject_void_of_own_float(session, caller, old_movement)
        reason = expense.void_reason or EDITED_EXPENSE_VOID_REASON
        await mark_movement_voided(session, old_movement, reason)
    # Reconciling after both changes gives an affected shift one adjustment instead of two.
    cause = (
        ReconciliationCause.VOIDED_MOVEMENT
        if expense.voided
        else ReconciliationCause.EDITED_EXPENSE
    )
    for movement in movements:
        await reconcile_next_count(session, cause, movement.shop_id, movement.occurred_at)


def _build_movement(expense: Expense) -> CashMovement:
    return CashMovement(
        shop_id=expense.shop_id,
        client_id=expense.client_id,
        movement_type=MovementType.EXPENSE,
        amount_srd=expense.amount_srd,
        note=expense.note,
        occurred_at=expense.paid_at,
        expense_id=expense.id,
    )


def _get_payment(movement: CashMovement | None) -> tuple[object, ...] | None:
    if movement is None:
        return None
    return movement.shop_id, movement.amount_srd, movement.occurred_at, movement.note
