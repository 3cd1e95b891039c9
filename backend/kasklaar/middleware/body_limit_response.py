from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kasklaar.error_handlers import build_error_response
from kasklaar.errors import ErrorCode
from kasklaar.limits import MAX_JSON_BODY_BYTES, MAX_PHOTO_BODY_BYTES


class BodyLimitResponseMiddleware:
    """Gives the plain-text 413 of Starlette's body limit the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                detail = (
                    f"body exceeds {MAX_JSON_BODY_BYTES} bytes of JSON or "
                    f"{MAX_PHOTO_BODY_BYTES} bytes of upload"
                )
                response = build_error_response(413, ErrorCode.BODY_TOO_LARGE, detail)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and (b"content-type", b"application/json") not in message["headers"]
    )
