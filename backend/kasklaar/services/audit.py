"""The audit log."""

from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import AuditAction, Entity, Role
from kasklaar.models import (
    AuditEntry,
    Business,
    CashMovement,
    CorrectionRequest,
    Expense,
    Member,
    Shift,
    Shop,
)
from kasklaar.models.audit_entry import Snapshot
from kasklaar.schemas.audit_entry import AuditEntryPage, AuditEntryQuery, AuditEntryResponse
from kasklaar.services.filters import FilterShape, bind_filters
from kasklaar.services.pagination import PagedList
from kasklaar.services.rows import RowSelect, select_fields
from kasklaar.services.scope import Caller

AuditedRecord = Business | Shop | Member | Shift | Expense | CashMovement | CorrectionRequest

ENTITY_BY_MODEL = {
    Business: Entity.BUSINESS,
    Shop: Entity.SHOP,
    Member: Entity.MEMBER,
    Shift: Entity.SHIFT,
    Expense: Entity.EXPENSE,
    CashMovement: Entity.CASH_MOVEMENT,
    CorrectionRequest: Entity.CORRECTION_REQUEST,
}

# The fields that an action can change, and those that identify the record to a reader.
SNAPSHOT_FIELDS = {
    Entity.BUSINESS: ["name", "tolerance_srd"],
    Entity.SHOP: ["name", "active"],
    Entity.MEMBER: ["display_name", "email", "role", "hourly_wage_srd", "shop_ids", "status"],
    Entity.SHIFT: [
        "member_name",
        "shop_id",
        "work_date",
        "status",
        "clock_out_at",
        "adjusted_difference_srd",
        "adjusted_commission_srd",
        "adjusted_hours",
    ],
    Entity.EXPENSE: [
        "shop_id",
        "date",
        "category",
        "amount_srd",
        "note",
        "receipt_photo_id",
        "paid_from_till",
        "paid_at",
        "voided",
        "void_reason",
    ],
    Entity.CASH_MOVEMENT: [
        "shop_id",
        "movement_type",
        "amount_srd",
        "occurred_at",
        "needs_confirmation",
        "voided",
        "void_reason",
    ],
    Entity.CORRECTION_REQUEST: [
        "shop_id",
        "shift_id",
        "adjustment_type",
        "amount_srd",
        "hours",
        "reason",
        "status",
        "rejection_reason",
    ],
}


def _select_entries(shape: FilterShape) -> RowSelect:
    return select_fields(AuditEntry, AuditEntryResponse).where(shape.build_condition(AuditEntry))


AUDIT_LIST = PagedList(_select_entries, "at", "id")


def take_snapshot(record: AuditedRecord) -> Snapshot:
    field_names = SNAPSHOT_FIELDS[ENTITY_BY_MODEL[type(record)]]
    return {name: to_jsonable_python(getattr(record, name)) for name in field_names}


async def write_audit_entry(
    session: AsyncSession,
    caller: Caller,
    record: AuditedRecord,
    action: AuditAction,
    before: Snapshot | None,
) -> None:
    """Flush `record` and log its change since `before`. An update without a change logs nothing."""
    await session.flush()
    after = take_snapshot(record)
    if action == AuditAction.UPDATE and after == before:
        return
    session.add(
        AuditEntry(
            business_id=caller.business_id,
            shop_ids=list(
                {*_get_shop_ids(record), *map(UUID, _get_snapshot_shop_ids(before or {}))}
            ),
            entity=ENTITY_BY_MODEL[type(record)],
            entity_id=record.id,
            action=action,
            member_id=caller.member_id,
            before=before,
            after=after,
        )
    )


def _get_shop_ids(record: AuditedRecord) -> list[UUID]:
    match record:
        case Business():
            return []
        case Shop():
            return [record.id]
        case Member():
            return record.shop_ids
        case _:
            return [record.shop_id]


def _get_snapshot_shop_ids(snapshot: Snapshot) -> list[str]:
    shop_ids = snapshot.get("shop_ids")
    if isinstance(shop_ids, list):
        return shop_ids
    shop_id = snapshot.get("shop_id")
    return [shop_id] if isinstance(shop_id, str) else []


def _hide_other_shops(snapshot: Snapshot, own_shop_ids: set[str]) -> Snapshot:
    visible_ids = [
        shop_id for shop_id in _get_snapshot_shop_ids(snapshot) if shop_id in own_shop_ids
    ]
    if "shop_ids" in snapshot:
        return {**snapshot, "shop_ids": visible_ids}
    if "shop_id" in snapshot and not visible_ids:
        return {**snapshot, "shop_id": None}
    return snapshot


async def list_audit_entries(
    session: AsyncSession, caller: Caller, query: AuditEntryQuery
) -> AuditEntryPage:
    shape, parameters = bind_filters(
        caller, entity_id=query.entity_id, entity=query.entity, member_id=query.member_id
    )
    entries, next_cursor = await AUDIT_LIST.fetch_page(session, shape, parameters, query)
    if caller.role != Role.OWNER:
        own_shop_ids = {str(shop_id) for shop_id in caller.shop_ids}
        for entry in entries:
            entry["before"] = entry["before"] and _hide_other_shops(entry["before"], own_shop_ids)
            entry["after"] = _hide_other_shops(entry["after"], own_shop_ids)
    return AuditEntryPage(items=entries, next_cursor=next_cursor)
