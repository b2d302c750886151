import json
from contextlib import asynccontextmanager
from unittest.mock import patch

import pytest
from websockets import ConnectionClosed, connect

from pawlantern.core.logging import configure_logging


@asynccontextmanager
async def open_events(socket_url, token):
    async with connect(f"{socket_url}/events", proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        yield socket


async def read_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await socket.recv()
    return closure.value.rcvd.code


async def test_change_on_one_device_reaches_another(owner, socket_url):
    async with open_events(socket_url, owner.token) as socket:
        await socket.recv()
        pet = await owner.create_pet()
        event = json.loads(await socket.recv())
    assert event == {"type": "change", "resources": ["pets"], "petId": pet["id"]}


async def test_another_users_change_is_not_delivered(owner, sign_in, socket_url):
    async with open_events(socket_url, owner.token) as socket:
        await socket.recv()
        await (await sign_in()).create_pet()
        pet = await owner.create_pet()
        assert json.loads(await socket.recv())["petId"] == pet["id"]


async def test_sign_out_closes_the_socket(owner, socket_url):
    async with open_events(socket_url, owner.token) as socket:
        await socket.recv()
        await owner.post_json("/auth/sign-out")
        assert await read_close_code(socket) == 4401


async def test_late_token_does_not_sign_the_owner_out(socket_url, monkeypatch):
    monkeypatch.setattr("pawlantern.events.sockets.AUTHENTICATION_TIMEOUT_SECONDS", 0)
    async with connect(f"{socket_url}/events", proxy=None) as socket:
        assert await read_close_code(socket) == 1008


@pytest.mark.usefixtures("redis_outage")
async def test_redis_outage_asks_the_client_to_reconnect_later(owner, socket_url):
    async with open_events(socket_url, owner.token) as socket:
        assert await read_close_code(socket) == 1013


async def test_socket_failure_is_logged_without_its_message(owner, socket_url, capsys):
    configure_logging()
    with patch("pawlantern.events.router.authenticate_socket", side_effect=KeyError("private")):
        async with open_events(socket_url, owner.token) as socket:
            assert await read_close_code(socket) == 1011
    log = capsys.readouterr().out
    assert ("KeyError" in log, "private" in log) == (True, False)
