from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, in its log records and its response, and logs the outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Stays bound after the request, because uvicorn logs an exception outside the app.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"].endswith("http.response.start"):
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            elif message["type"] == "websocket.accept":
                status_code = 101
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                method=scope.get("method", "GET"),
                # The template, because a client can put anything in a path or query.
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
