from datetime import datetime
from uuid import UUID

from pydantic import Field

from kasklaar.domain.enums import AuditAction, Entity
from kasklaar.models.audit_entry import Snapshot
from kasklaar.schemas.common import Page, PageQuery, ResponseModel


class AuditEntryQuery(PageQuery):
    entity_id: UUID | None = None
    entity: Entity | None = None
    member_id: UUID | None = None


class AuditEntryResponse(ResponseModel):
    id: UUID
    entity: Entity
    entity_id: UUID
    action: AuditAction
    member_id: UUID
    member_name: str
    at: datetime
    before: Snapshot | None = Field(description="Null when the action created the record.")
    after: Snapshot


class AuditEntryPage(Page[AuditEntryResponse]):
    pass
