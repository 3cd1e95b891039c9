from typing import Annotated

from fastapi import APIRouter, Query

from kasklaar.routers.dependencies import Admin, RequestSession
from kasklaar.schemas.common import PageQuery
from kasklaar.schemas.report import (
    DashboardResponse,
    DateRangeQuery,
    ReportQuery,
    ReportResponse,
    StaffReportResponse,
)
from kasklaar.schemas.review_queue import ReviewQueuePage
from kasklaar.services import dashboard, reports, review_queue, staff_report

router = APIRouter(tags=["reports"])


@router.get("/dashboard")
async def get_dashboard(session: RequestSession, caller: Admin) -> DashboardResponse:
    return await dashboard.get_dashboard(session, caller)


@router.get("/review-queue")
async def get_review_queue(
    session: RequestSession, caller: Admin, query: Annotated[PageQuery, Query()]
) -> ReviewQueuePage:
    return await review_queue.get_review_queue(session, caller, query)


@router.get("/reports")
async def get_report(
    session: RequestSession, caller: Admin, query: Annotated[ReportQuery, Query()]
) -> ReportResponse:
    return await reports.get_report(session, caller, query)


@router.get("/reports/staff")
async def get_staff_report(
    session: RequestSession, caller: Admin, query: Annotated[DateRangeQuery, Query()]
) -> StaffReportResponse:
    return await staff_report.get_staff_report(session, caller, query)
