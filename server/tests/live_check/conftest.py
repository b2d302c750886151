import json
from base64 import b64encode
from contextlib import asynccontextmanager

import pytest
from websockets import connect

from tests.language_model.conftest import scripted_model  # noqa: F401
from tests.support.messages import LEFT_EAR_PROBLEM


class LiveClient:
    def __init__(self, socket):
        self.socket = socket
        self.first_event = None

    async def send_command(self, **command):
        await self.socket.send(json.dumps(command))

    async def receive_event(self):
        return json.loads(await self.socket.recv())

    async def send_utterance(self, text):
        await self.send_command(type="utterance", text=text)
        return await self.receive_event()

    async def send_frame(self, jpeg, **fields):
        await self.send_command(type="frame", jpeg=b64encode(jpeg).decode(), **fields)
        return await self.receive_event()

    async def end_check(self):
        await self.send_command(type="end")
        return await self.receive_event()

    async def finish_ear_dialog(self):
        await self.send_utterance(LEFT_EAR_PROBLEM)
        await self.send_utterance("Itchy, but fine to touch")
        return await self.send_utterance("None of these")


@pytest.fixture
def open_check(socket_url, owner, pet, monkeypatch):
    monkeypatch.setattr("pawlantern.live_check.router.MIN_FRAME_INTERVAL_SECONDS", 0)

    @asynccontextmanager
    async def open_live_check(pet_id=pet["id"], query=""):
        async with connect(f"{socket_url}/pets/{pet_id}/live-check{query}", proxy=None) as socket:
            client = LiveClient(socket)
            await client.send_command(token=owner.token)
            client.first_event = await client.receive_event()
            yield client

    return open_live_check


@pytest.fixture
async def check(open_check):
    async with open_check() as client:
        yield client
