"""Runs the WebSocket on a real server on loopback."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from kasklaar.routers import events
from tests.support.api_user import ApiUser

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
async def events_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/events"
        server.should_exit = True
        await task


@pytest.fixture
async def open_socket(events_url):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(events_url, proxy=None))


@pytest.fixture
def subscribe_user(open_socket):
    async def subscribe(user):
        websocket = await open_socket()
        await websocket.send(json.dumps({"token": user.token}))
        assert await receive_message(websocket) == {"type": "ready"}
        return websocket

    return subscribe


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(websocket)
    return closure.value.rcvd.code


async def list_event_types(websocket, owner):
    """Return what arrived so far. A change to the business, which everyone gets, marks the end."""
    await owner.patch(f"/businesses/{owner.business_id}", name="Renamed")
    event_types = []
    while (message := await receive_message(websocket))["type"] != "business.updated":
        event_types.append(message["type"])
    return event_types


async def test_owner_receives_a_close(subscribe_user, owner, employee):
    shift = await employee.clock_in()
    websocket = await subscribe_user(owner)
    await employee.close_shift(shift)
    assert await receive_message(websocket) == {
        "type": "shift.closed",
        "entity_id": shift["id"],
        "shop_id": shift["shop_id"],
    }


@pytest.mark.parametrize(
    ("role", "is_same_shop", "expected_types"),
    [
        ("manager", True, ["shift.opened", "shift.closed", "expense.created"]),
        ("manager", False, []),
        ("employee", True, ["opening_float.changed"]),
        ("employee", False, []),
    ],
)
async def test_member_receives_only_their_scope(
    subscribe_user, owner, other_shop_id, role, is_same_shop, expected_types
):
    member = await owner.add_member(
        role, shop_ids=[owner.shop_id if is_same_shop else other_shop_id]
    )
    websocket = await subscribe_user(member)
    await owner.work_shift()
    await owner.create_expense()
    assert await list_event_types(websocket, owner) == expected_types


async def test_employee_receives_changes_to_their_own_shift(subscribe_user, owner, employee):
    shift = await employee.work_shift()
    websocket = await subscribe_user(employee)
    await owner.adjust_shift(shift, amount_srd="5")
    assert "shift.adjusted" in await list_event_types(websocket, owner)


async def test_other_business_receives_nothing(subscribe_user, client, mailer, owner):
    other_owner = await (await ApiUser.sign_in(client, mailer)).create_business()
    websocket = await subscribe_user(other_owner)
    await owner.work_shift()
    assert await list_event_types(websocket, other_owner) == []


async def test_unassigned_manager_stops_receiving_the_shop(subscribe_user, owner, manager):
    websocket = await subscribe_user(manager)
    await owner.update_member(manager, shop_ids=[])
    await owner.create_expense()
    assert "expense.created" not in await list_event_types(websocket, owner)


async def test_deactivation_closes_the_socket(subscribe_user, owner, employee):
    websocket = await subscribe_user(employee)
    await owner.update_member(employee, status="deactivated")
    assert await receive_close_code(websocket) == 4403


async def test_sign_out_closes_the_socket(subscribe_user, owner):
    websocket = await subscribe_user(owner)
    await owner.post("/auth/sign-out")
    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "not JSON", b"binary"])
async def test_first_message_without_a_valid_token_closes_the_socket(open_socket, message):
    websocket = await open_socket()
    await websocket.send(message)
    assert await receive_close_code(websocket) == 4401


async def test_silent_client_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(events, "WEBSOCKET_AUTHENTICATION_TIMEOUT", timedelta())
    assert await receive_close_code(await open_socket()) == 1008
