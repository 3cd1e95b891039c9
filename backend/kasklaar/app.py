"""Assembles the application from the adapters that an entry point injects."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from kasklaar.adapters.mailer import Mailer
from kasklaar.adapters.media_store import MediaStore
from kasklaar.database import Database
from kasklaar.error_handlers import register_error_handlers
from kasklaar.limits import MAX_JSON_BODY_BYTES
from kasklaar.middleware.body_limit_response import BodyLimitResponseMiddleware
from kasklaar.middleware.no_store import NoStoreMiddleware
from kasklaar.resources import Resources
from kasklaar.routers import ROUTERS
from kasklaar.scheduler import Scheduler
from kasklaar.schemas.common import ErrorResponse
from kasklaar.services.auth_sessions import load_jwt_key
from kasklaar.services.event_hub import EventHub
from kasklaar.services.sign_in import CodeGenerator, generate_random_code


def create_app(
    *,
    database_url: str,
    jwt_secret: str,
    mailer: Mailer,
    media_store: MediaStore,
    generate_code: CodeGenerator = generate_random_code,
) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(
        database=Database(database_url),
        event_hub=EventHub(database_url),
        mailer=mailer,
        media_store=media_store,
        generate_code=generate_code,
        jwt_key=load_jwt_key(jwt_secret),
    )
    return app


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to describe the API."""
    app = FastAPI(
        title="Kasklaar",
        version="1.0.0",
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
        docs=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    listener = asyncio.create_task(resources.event_hub.listen_forever())
    scheduler = Scheduler(resources.database)
    scheduler.start()
    yield
    scheduler.stop()
    listener.cancel()
    await asyncio.wait([listener])
    await resources.database.engine.dispose()
