"""The server that Playwright starts: the API, the exported preview and routes for tests."""

import asyncio
import shutil
from argparse import ArgumentParser, Namespace
from decimal import Decimal
from pathlib import Path

import uvicorn
from fastapi import APIRouter, Response
from fastapi.staticfiles import StaticFiles

from dev.server.accounts import sign_in_without_code
from dev.server.app import create_local_app, get_media_directory
from dev.server.databases import drop_database, load_database_url, replace_database_name
from dev.server.demo.photos import draw_commission_sheet
from dev.server.mailers import InMemoryMailer
from dev.server.prepare_database import prepare_database
from kasklaar.adapters.mailer import Mail
from kasklaar.domain.periods import get_current_time
from kasklaar.routers.dependencies import RequestSession
from kasklaar.schemas.auth import CodeRequest, TokenResponse


def create_test_router(mailer: InMemoryMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")
    sample_photo = draw_commission_sheet("Centrum", get_current_time(), Decimal(2000), Decimal(150))

    @router.get("/mails")
    async def list_mails(recipient: str) -> list[Mail]:
        return mailer.list_mails(recipient)

    @router.post("/tokens")
    async def create_token(session: RequestSession, request: CodeRequest) -> TokenResponse:
        return TokenResponse(token=await sign_in_without_code(session, request.email))

    @router.get("/sample-photo")
    async def get_sample_photo() -> Response:
        return Response(sample_photo, media_type="image/jpeg")

    return router


def run_server(database_url: str, arguments: Namespace) -> None:
    prepare_database(database_url, with_demo_data=arguments.demo_data)
    mailer = InMemoryMailer()
    app = create_local_app(database_url, mailer)
    app.include_router(create_test_router(mailer))
    # Playwright exports the preview after it has started this server.
    app.mount("/", StaticFiles(directory=arguments.preview_directory, html=True, check_dir=False))
    uvicorn.run(app, host="127.0.0.1", port=arguments.port, log_level="warning")


def delete_data(database_url: str) -> None:
    asyncio.run(drop_database(database_url))
    shutil.rmtree(get_media_directory(database_url), ignore_errors=True)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--preview-directory", type=Path, required=True)
    parser.add_argument("--demo-data", action="store_true")
    parser.add_argument("--database", help="name of a database to keep, instead of a temporary one")
    arguments = parser.parse_args()

    database_name = arguments.database or f"kasklaar_e2e_{arguments.port}"
    database_url = replace_database_name(load_database_url(), database_name)
    if arguments.database:
        run_server(database_url, arguments)
        return
    # A run that was killed leaves its temporary database behind.
    delete_data(database_url)
    try:
        run_server(database_url, arguments)
    finally:
        delete_data(database_url)


if __name__ == "__main__":
    main()
