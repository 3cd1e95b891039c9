from typing import Annotated

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, RequestSession
from kasklaar.schemas.audit_entry import AuditEntryPage, AuditEntryQuery
from kasklaar.services import audit

router = APIRouter(tags=["audit_entries"])


@router.get("/audit-entries")
async def list_audit_entries(
    session: RequestSession, caller: Admin, query: Annotated[AuditEntryQuery, Query()]
) -> AuditEntryPage:
    return await audit.list_audit_entries(session, caller, query)
