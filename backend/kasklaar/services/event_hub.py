"""Distributes PostgreSQL notifications to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import structlog

from kasklaar.database import CONNECT_TIMEOUT_SECONDS, open_connection
from kasklaar.services.events import EVENT_CHANNEL, Event

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = structlog.get_logger()

# None ends a subscription: events may have been missed, so the client must reconnect and refetch.
EventQueue = asyncio.Queue[Event | None]


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._is_listening = asyncio.Event()
        self._queues_by_business: defaultdict[UUID, set[EventQueue]] = defaultdict(set)

    @asynccontextmanager
    async def subscribe(self, business_id: UUID) -> AsyncIterator[EventQueue]:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            while not self._is_listening.is_set():
                await self._is_listening.wait()
        queue = EventQueue()
        self._queues_by_business[business_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_business[business_id].remove(queue)
            if not self._queues_by_business[business_id]:
                del self._queues_by_business[business_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # Whatever the driver raises, this process must not stay without live events.
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            self._is_listening.clear()
            for queues in self._queues_by_business.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url, CONNECT_TIMEOUT_SECONDS)
        is_terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        try:
            await connection.add_listener(EVENT_CHANNEL, self._dispatch_notification)
            self._is_listening.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
                # Raises on a closed connection, and on one that the network dropped silently.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        event = Event.model_validate_json(str(payload))
        for queue in self._queues_by_business.get(event.business_id, ()):
            queue.put_nowait(event)
