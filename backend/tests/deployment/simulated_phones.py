"""Clients that retry and reconnect as the app does."""

import asyncio
import json
import random
from contextlib import suppress
from typing import NamedTuple

import httpx
from websockets.exceptions import ConnectionClosed, InvalidMessage

from tests.support.api_user import create_jpeg
from tests.support.live_events import subscribe_to_events

RETRY_DELAY_SECONDS = (0.2, 1.0)


class RetryingTransport(httpx.AsyncHTTPTransport):
    """Repeats a request after a lost connection or a 503, and counts each in `retry_counts`."""

    def __init__(self, retry_counts, ssl_context):
        super().__init__(verify=ssl_context)
        self._retry_counts = retry_counts

    async def handle_async_request(self, request):
        await request.aread()
        while True:
            try:
                response = await super().handle_async_request(request)
                await response.aread()
            except httpx.TransportError as error:
                self._retry_counts[type(error).__name__] += 1
            else:
                if response.status_code != 503:
                    return response
                self._retry_counts["503"] += 1
            await asyncio.sleep(random.uniform(*RETRY_DELAY_SECONDS))


class AcknowledgedClose(NamedTuple):
    shift_id: str
    slip_number: int
    counted_cash_srd: int
    photo_id: str


def get_photo_size(counted_cash_srd):
    """Return dimensions that no other amount has, so that a photo identifies its close."""
    return (16 + counted_cash_srd % 100, 16 + counted_cash_srd // 100)


async def close_shifts(employee, amounts, acknowledged_closes):
    for amount in amounts:
        shift = await employee.clock_in()
        photo_id = await employee.upload_photo(create_jpeg(get_photo_size(amount)))
        shift = await employee.close_shift(shift, amount, sheet_photo_id=photo_id)
        acknowledged_closes.append(
            AcknowledgedClose(shift["id"], shift["slip_number"], amount, photo_id)
        )


class LiveDashboard:
    def __init__(self, events_url, owner):
        self.owner = owner
        self.is_subscribed = False
        self.subscription_count = 0
        self.closed_shift_ids = set()
        self._events_url = events_url

    async def listen_forever(self):
        while True:
            with suppress(OSError, ConnectionClosed, InvalidMessage):
                await self._receive_events()
            self.is_subscribed = False
            await asyncio.sleep(random.uniform(*RETRY_DELAY_SECONDS))

    async def _receive_events(self):
        async with subscribe_to_events(self._events_url, self.owner.token) as websocket:
            self.is_subscribed = True
            self.subscription_count += 1
            async for message in websocket:
                if (event := json.loads(message))["type"] == "shift.closed":
                    self.closed_shift_ids.add(event["entity_id"])
