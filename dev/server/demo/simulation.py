"""Runs scheduled actions in time order, each with the server's clock set to its time."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime, time, timedelta
from functools import partial
from heapq import heappop, heappush
from io import BytesIO
from itertools import count
from random import Random
from typing import Concatenate, ParamSpec
from uuid import UUID, uuid4

import time_machine
from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dev.server.demo.business import DemoMember, DemoShop
from kasklaar.adapters.media_store import MediaStore
from kasklaar.domain.periods import SURINAME_TIME_ZONE, get_current_time
from kasklaar.domain.request_clock import RequestClock
from kasklaar.schemas.photo import PhotoUpload
from kasklaar.services.auth_sessions import Identity
from kasklaar.services.photos import store_photo
from kasklaar.services.scope import Caller

DAY_COUNT = 60

Arguments = ParamSpec("Arguments")


class Simulation:
    """All actions share the transaction of `connection`, so an interrupted run stores nothing."""

    def __init__(self, connection: AsyncConnection, media_store: MediaStore) -> None:
        self.end_time = get_current_time().astimezone(SURINAME_TIME_ZONE)
        self.random = Random(1)
        self.identities: dict[DemoMember, Identity] = {}
        self.shop_ids: dict[DemoShop, UUID] = {}
        self._connection = connection
        self._media_store = media_store
        self._sequence = count()
        self._actions: list[tuple[datetime, int, partial[Awaitable[object]]]] = []

    @property
    def clock(self) -> RequestClock:
        return RequestClock(received_at=get_current_time())

    def get_time(self, days_ago: int, hour: int, minute: int = 0) -> datetime:
        day = self.end_time.date() - timedelta(days=days_ago)
        return datetime.combine(day, time(hour, minute), SURINAME_TIME_ZONE)

    def get_caller(self, member: DemoMember) -> Caller:
        return self.identities[member].require_caller()

    def schedule_action(
        self,
        start_time: datetime,
        action: Callable[Concatenate["Simulation", Arguments], Awaitable[object]],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> None:
        """An action whose `start_time` is in the future is dropped."""
        if start_time <= self.end_time:
            entry = (start_time, next(self._sequence), partial(action, self, *args, **kwargs))
            heappush(self._actions, entry)

    async def run_actions(self) -> None:
        with time_machine.travel(self.end_time.timestamp()) as traveller:
            while self._actions:
                start_time, _, action = heappop(self._actions)
                traveller.move_to(start_time.timestamp())
                await action()

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        async with AsyncSession(self._connection, expire_on_commit=False) as session:
            yield session
            await session.commit()

    async def upload_photo(self, member: DemoMember, content: bytes) -> UUID:
        upload = PhotoUpload(client_id=uuid4(), file=UploadFile(BytesIO(content)))
        account_id = self.identities[member].account_id
        async with self.open_session() as session:
            return (await store_photo(session, self._media_store, account_id, upload)).photo_id
