"""Turns exceptions into `{code, detail}` responses."""

from collections.abc import Mapping

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from kasklaar.errors import ApiError, ErrorCode

MAX_REPORTED_PROBLEM_COUNT = 10
# Connection, read-only server, transaction rollback, insufficient resources, shutdown, I/O.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25006", "40", "53", "57", "58")

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


def build_error_response(
    status_code: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(Exception)(handle_unexpected_error)
    # The mail and media adapters translate their own OSErrors, so the rest are the database's.
    for error_class in (DBAPIError, asyncpg.PostgresError, PoolTimeoutError, OSError):
        app.exception_handler(error_class)(handle_database_error)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= 500:
        logger.warning("dependency_unavailable", error_code=error.code, detail=error.detail)
    return build_error_response(error.status_code, error.code, error.detail, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    problems = [
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
    ]
    return build_error_response(422, ErrorCode.VALIDATION_ERROR, "; ".join(problems))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_HTTP_STATUS.get(error.status_code)
    if code is None:
        return build_error_response(422, ErrorCode.VALIDATION_ERROR, error.detail)
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    """An interrupted upload is routine on mobile data. Only the request log sees this response."""
    return build_error_response(400, ErrorCode.VALIDATION_ERROR, "request body is incomplete")


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    if not _is_transient(error):
        raise error
    logger.warning("database_unavailable", error_type=type(error).__name__)
    return build_error_response(
        503, ErrorCode.DATABASE_UNAVAILABLE, f"database failed with {type(error).__name__}"
    )


def _is_transient(error: Exception) -> bool:
    if not isinstance(error, DBAPIError) or error.connection_invalidated:
        return True
    return str(getattr(error.orig, "sqlstate", "")).startswith(TRANSIENT_SQLSTATE_PREFIXES)


async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(500, ErrorCode.INTERNAL_ERROR, f"unexpected {type(error).__name__}")
