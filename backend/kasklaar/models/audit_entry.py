from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.domain.enums import AuditAction, Entity
from kasklaar.models.base import BusinessId, CreationTime, MemberId, Record
from kasklaar.models.business import map_member_name

Snapshot = dict[str, str | bool | int | list[str] | None]


class AuditEntry(Record):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "business_id", "at", "id"),
        Index(None, "business_id", "entity", "at", "id"),
        Index(None, "member_id", "at", "id"),
    )

    business_id: Mapped[BusinessId]
    # The shops that the record belongs to. They decide which managers see the entry.
    shop_ids: Mapped[list[UUID]]
    entity: Mapped[Entity]
    entity_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[AuditAction]
    member_id: Mapped[MemberId] = mapped_column()
    at: Mapped[CreationTime]
    before: Mapped[Snapshot | None] = mapped_column(JSONB(none_as_null=True))
    after: Mapped[Snapshot] = mapped_column(JSONB)

    member_name: Mapped[str] = map_member_name(member_id)
