"""Write `openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from pawlantern.app import create_api
from pawlantern.events.schemas import ChangeEvent, ReadyEvent, SocketAuthentication
from pawlantern.live_check.schemas import LiveCheckCommand, LiveCheckEvent

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# OpenAPI cannot describe a WebSocket, so its messages are added as plain schemas.
SOCKET_MESSAGES: list[tuple[type[BaseModel], JsonSchemaMode]] = [
    (SocketAuthentication, "validation"),
    (ReadyEvent, "serialization"),
    (ChangeEvent, "serialization"),
    (LiveCheckCommand, "validation"),
    (LiveCheckEvent, "serialization"),
]


def build_openapi_json() -> str:
    document = create_api().openapi()
    _, schemas = models_json_schema(SOCKET_MESSAGES, ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] = schemas["$defs"] | document["components"]["schemas"]
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(build_openapi_json(), encoding="utf-8")
