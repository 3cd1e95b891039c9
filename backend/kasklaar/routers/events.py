"""The WebSocket that tells a phone which records changed."""

import asyncio
from contextlib import suppress

import asyncpg
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kasklaar.errors import ApiError, ErrorCode, UnauthorizedError
from kasklaar.limits import WEBSOCKET_AUTHENTICATION_TIMEOUT
from kasklaar.resources import Resources
from kasklaar.routers.dependencies import AppResources, authenticate_token
from kasklaar.schemas.event import SubscribeMessage
from kasklaar.services.events import build_message, may_change_access
from kasklaar.services.scope import Caller

router = APIRouter()

PING_INTERVAL_SECONDS = 25
# An API error closes the socket with 4000 plus its HTTP status: 4401 or 4403.
CLOSE_CODE_OFFSET = 4000


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            await _forward_until_disconnected(websocket, resources, token)
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code)
        except (OSError, SQLAlchemyError, asyncpg.PostgresError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(WEBSOCKET_AUTHENTICATION_TIMEOUT.total_seconds()):
            message = await websocket.receive()
    except TimeoutError:
        # Not 4401: on a slow connection the token may be valid, and the app must not drop it.
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        raise WebSocketDisconnect(status.WS_1008_POLICY_VIOLATION) from None
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return SubscribeMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "first message has no token") from error


async def _forward_until_disconnected(
    websocket: WebSocket, resources: Resources, token: str
) -> None:
    tasks = [
        asyncio.create_task(_forward_events(websocket, resources, token)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _forward_events(websocket: WebSocket, resources: Resources, token: str) -> None:
    async def authenticate_caller() -> Caller:
        return (await authenticate_token(resources, token)).require_caller()

    business_id = (await authenticate_caller()).business_id
    async with resources.event_hub.subscribe(business_id) as queue:
        # Read again, because a change of access before the subscription raised no event here.
        caller = await authenticate_caller()
        await websocket.send_json({"type": "ready"})
        while caller.business_id == business_id:
            try:
                event = await asyncio.wait_for(queue.get(), PING_INTERVAL_SECONDS)
            except TimeoutError:
                await websocket.send_json({"type": "ping"})
                continue
            if event is None:
                break
            if may_change_access(event, caller):
                caller = await authenticate_caller()
            if message := build_message(event, caller):
                await websocket.send_text(message.model_dump_json())
    await websocket.close(status.WS_1012_SERVICE_RESTART)
