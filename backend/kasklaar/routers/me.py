from fastapi import APIRouter

from kasklaar.routers.dependencies import AnyMember, AppResources, RequestSession, SignedIn
from kasklaar.schemas.me import MeResponse
from kasklaar.schemas.report import HoursResponse
from kasklaar.services import me, members, staff_report

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(
    session: RequestSession, resources: AppResources, identity: SignedIn
) -> MeResponse:
    """Also accepts a waiting invite when the account has no active membership."""
    if identity.caller is None:
        # A request that holds one connection while it waits for another can exhaust the pool.
        await session.close()
        async with resources.database.begin_transaction() as transaction:
            identity = await me.accept_waiting_invite(transaction, identity)
    return await me.get_me(session, identity)


@router.get("/me/hours")
async def get_own_hours(session: RequestSession, caller: AnyMember) -> HoursResponse:
    return await staff_report.get_own_hours(session, caller)


@router.post("/me/leave", status_code=204)
async def leave_business(session: RequestSession, caller: AnyMember) -> None:
    await members.leave_business(session, caller)
