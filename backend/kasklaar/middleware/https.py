from ipaddress import ip_address

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kasklaar.error_handlers import build_error_response
from kasklaar.errors import ErrorCode

HSTS_HEADER_VALUE = "max-age=31536000"
RESPONSE_START_TYPES = {"http.response.start", "websocket.accept"}


class HttpsMiddleware:
    """Refuses plain HTTP and WebSocket connections except from loopback, and sends HSTS.

    Uvicorn has already replaced the scheme and the client with what a proxy in
    FORWARDED_ALLOW_IPS reports.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] in RESPONSE_START_TYPES:
                message.setdefault("headers", [])
                MutableHeaders(scope=message)["Strict-Transport-Security"] = HSTS_HEADER_VALUE
            await send(message)

        if scope.get("scheme") in ("https", "wss"):
            await self.app(scope, receive, send_with_hsts)
        elif scope["type"] == "lifespan" or _is_from_loopback(scope):
            await self.app(scope, receive, send)
        else:
            # Not 403, on which the app signs out, and no redirect, which would hide the mistake.
            detail = f"scheme={scope['scheme']} is accepted only from loopback"
            await build_error_response(400, ErrorCode.HTTPS_REQUIRED, detail)(scope, receive, send)


def _is_from_loopback(scope: Scope) -> bool:
    host, _port = scope.get("client") or ("", 0)
    try:
        return ip_address(host.removeprefix("::ffff:")).is_loopback
    except ValueError:
        return False
