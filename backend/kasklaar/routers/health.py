from fastapi import APIRouter
from sqlalchemy import select

from kasklaar.routers.dependencies import RequestSession
from kasklaar.schemas.common import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: RequestSession) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
