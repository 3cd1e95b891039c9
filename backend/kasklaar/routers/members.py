from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from anyio import Semaphore
from fastapi import APIRouter, Depends, Query

from kasklaar.routers.dependencies import Admin, AppResources, RequestSession
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.member import (
    InviteOptions,
    MemberCreate,
    MemberPage,
    MemberResponse,
    MemberUpdate,
)
from kasklaar.services import members

router = APIRouter(tags=["members"])

MAIL_SEMAPHORE = Semaphore(3)


async def limit_mail_requests() -> AsyncIterator[None]:
    """An invite is mailed within its transaction, so a slow SMTP server could take the pool."""
    async with MAIL_SEMAPHORE:
        yield


# A route's `dependencies` run first, so a request that waits here holds no connection.
MAIL_DEPENDENCIES = [Depends(limit_mail_requests, scope="function")]


@router.get("/members")
async def list_members(
    session: RequestSession, caller: Admin, query: Annotated[PageQuery, Query()]
) -> MemberPage:
    return await members.list_members(session, caller, query)


@router.post("/members", status_code=201, dependencies=MAIL_DEPENDENCIES)
async def invite_member(
    session: RequestSession, resources: AppResources, caller: Admin, request: MemberCreate
) -> MemberResponse:
    return await members.invite_member(session, resources.mailer, caller, request)


@router.patch("/members/{member_id}", dependencies=MAIL_DEPENDENCIES)
async def update_member(
    session: RequestSession,
    resources: AppResources,
    caller: Admin,
    member_id: UUID,
    request: MemberUpdate,
) -> MemberResponse:
    return await members.update_member(session, resources.mailer, caller, member_id, request)


@router.post("/members/{member_id}/resend-invite", status_code=204, dependencies=MAIL_DEPENDENCIES)
async def resend_invite(
    session: RequestSession,
    resources: AppResources,
    caller: Admin,
    member_id: UUID,
    options: InviteOptions,
) -> None:
    await members.resend_invite(session, resources.mailer, caller, member_id, options)
