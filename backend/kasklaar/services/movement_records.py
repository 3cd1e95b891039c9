"""Stores and voids a cash movement, for each service that changes a till."""

from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import CashMovement
from kasklaar.services.events import publish_change
from kasklaar.services.movement_rules import (
    requires_confirmation,
)
from kasklaar.services.scope import Caller


async def add_movement(session: AsyncSession, caller: Caller, movement: CashMovement) -> None:
    """Store `movement` in the caller's name. Call with its shop locked, and reconcile after."""
    movement.business_id = caller.business_id
    movement.created_by = caller.member_id
    if not movement.needs_confirmation:
        movement.needs_confirmation = await requires_confirmation(session, caller, movement)
    session.add(movement)
    await session.flush()
    await publish_change(session, movement, "created")


async def mark_movement_voided(session: AsyncSession, movement: CashMovement, reason: str) -> None:
    """Call with the movement's shop locked, and reconcile after."""
    movement.voided = True
    movement.void_reason = reason
    movement.needs_confirmation = False
    await publish_change(session, movement, "voided")
