from fastapi import APIRouter

from kasklaar.routers.dependencies import (
    AnyMember,
    AutocommitSession,
    SignedIn,
    Transaction,
)
from kasklaar.schemas.me import MeResponse
from kasklaar.schemas.report import (
    HoursResponse,
)
from kasklaar.services import (
    me,
    members,
    staff_report,
)

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(session: Transaction, identity: SignedIn) -> MeResponse:
    """Also accepts a waiting invite when the account has no active membership."""
    return await me.get_me(session, identity)


@router.get("/me/hours")
async def get_own_hours(session: AutocommitSession, caller: AnyMember) -> HoursResponse:
    return await staff_report.get_own_hours(session, caller)


@router.post("/me/leave", status_code=204)
async def leave_business(session: Transaction, caller: AnyMember) -> None:
    await members.leave_business(session, caller)
