"""Development entry: `uvicorn --factory dev.server.app:create_development_app`."""

import logging
from pathlib import Path

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.accounts import JWT_SECRET
from dev.server.databases import get_database_name, load_database_url
from dev.server.demo.business import DEMO_CODE, DEMO_MEMBERS
from dev.server.mailers import ConsoleMailer
from kasklaar.adapters.disk_media_store import DiskMediaStore
from kasklaar.adapters.mailer import Mailer
from kasklaar.app import create_app
from kasklaar.services.sign_in import generate_random_code

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def get_media_directory(database_url: str) -> Path:
    return DATA_DIRECTORY / "media" / get_database_name(database_url)


def generate_code(email: str) -> str:
    is_demo_account = any(member.email == email for member in DEMO_MEMBERS)
    return DEMO_CODE if is_demo_account else generate_random_code(email)


def create_local_app(database_url: str, mailer: Mailer) -> FastAPI:
    return create_app(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        mailer=mailer,
        media_store=DiskMediaStore(get_media_directory(database_url)),
        generate_code=generate_code,
    )


def hide_info_logs() -> None:
    """Keep request and job records from scrolling the QR code and the mails out of view."""
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))


def create_development_app() -> FastAPI:
    hide_info_logs()
    app = create_local_app(load_database_url(), ConsoleMailer())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
