"""A WebSocket client for a server in another process."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

EVENT_TIMEOUT_SECONDS = 30


@asynccontextmanager
async def subscribe_to_events(events_url, token, **connect_options):
    async with connect(events_url, proxy=None, **connect_options) as websocket:
        await websocket.send(json.dumps({"token": token}))
        await receive_event(websocket, "ready")
        yield websocket


async def receive_event(websocket, event_type):
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while (event := json.loads(await websocket.recv()))["type"] != event_type:
            pass
    return event
