import asyncio
import json

import pytest
from fastapi import FastAPI, Request

from pawlantern.language_model.client import LanguageModel
from tests.support.servers import serve_app


class ScriptedModel:
    """A Chat Completions server whose next reply a test sets."""

    def __init__(self):
        self.requests = []
        self.reply = {"content": "{}"}
        self.is_stalled = False
        self.app = FastAPI()
        self.app.post("/v1/chat/completions")(self.complete_chat)

    def set_output(self, **output):
        self.reply = {"content": json.dumps(output)}

    def get_last_data(self):
        return json.loads(self.requests[-1]["messages"][1]["content"][0]["text"])

    async def complete_chat(self, request: Request):
        self.requests.append(await request.json())
        while self.is_stalled:  # noqa: ASYNC110
            await asyncio.sleep(0.05)
        return {"choices": [{"finish_reason": "stop", "message": self.reply}]}


@pytest.fixture
async def scripted_model(services):
    model = ScriptedModel()
    async with serve_app(model.app) as address:
        model.url = f"http://{address}/v1"
        client = LanguageModel(model.url, "scripted", has_vision=True)
        services.language_model = client
        yield model
        model.is_stalled = False
        await client.close_connections()
