"""Checks derived from the route table, so that a new route is covered without a new test."""

import json
import re
from uuid import uuid4

import pytest
from fastapi.routing import APIWebSocketRoute
from websockets import ConnectionClosed, connect

from pawlantern.app import ROUTERS, create_api
from tests.support.populated_account import populate_account

PUBLIC_PATHS = {
    "/health/live",
    "/health/ready",
    "/auth/email/start",
    "/auth/email/verify",
    "/auth/google",
}
OPERATIONS = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
SOCKET_PATHS = [
    route.path
    for router in ROUTERS
    for route in router.routes
    if isinstance(route, APIWebSocketRoute)
]


def build_body(ids):
    """A body that is valid for every route, because routes ignore the keys they do not know."""
    return {
        "id": str(uuid4()),
        "petId": ids["petId"],
        "mediaId": ids["mediaId"],
        "text": "hello",
        "ingredientsText": "Lamb",
        "kg": 10,
        "measuredOn": "2027-01-01",
        "category": "checkup",
        "title": "Check-up",
        "dueAt": "2027-02-01T09:00:00Z",
        "dueOn": "2027-02-01",
        "vaccineName": "Rabies",
        "isAccepted": True,
        "acceptsAllergies": True,
        "acceptsWeight": True,
    }


def fill_path(path):
    return re.sub(r"\{\w+Id\}", str(uuid4()), path).format(pageNumber=1, area="ears")


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_route_rejects_a_request_without_a_token(client, method, path):
    body = build_body({"petId": str(uuid4()), "mediaId": str(uuid4())})
    assert (await client.request(method, fill_path(path), json=body)).status_code == 401


@pytest.mark.parametrize("path", SOCKET_PATHS)
async def test_socket_rejects_an_invalid_token(socket_url, path):
    async with connect(f"{socket_url}{fill_path(path)}", proxy=None) as socket:
        await socket.send(json.dumps({"token": "invalid"}))
        with pytest.raises(ConnectionClosed, match="4401"):
            await socket.recv()


async def test_no_route_accepts_another_users_id_in_its_path(owner, sign_in, services):
    ids = await populate_account(await sign_in(), services)
    statuses = {
        (method, path): (
            await owner.send_request(method, path.format(**ids), build_body(ids))
        ).status_code
        for method, path in OPERATIONS
        if "{" in path
    }
    assert {operation: status for operation, status in statuses.items() if status != 404} == {}


@pytest.mark.parametrize(
    ("method", "path", "field_name", "id_name"),
    [
        ("POST", "/reminders", "petId", "petId"),
        ("POST", "/label-readings", "mediaId", "mediaId"),
        ("GET", "/reminders?petId={foreign_id}", "petId", "petId"),
        ("POST", "/subscription/active-pet", "petId", "petId"),
        ("POST", "/pets/{own_id}/records", "mediaId", "mediaId"),
        ("PATCH", "/pets/{own_id}", "photoId", "mediaId"),
        ("POST", "/pets/{own_id}/messages", "attachmentIds", "mediaId"),
        ("POST", "/pets/{own_id}/messages", "recordId", "recordId"),
    ],
)
async def test_route_rejects_another_users_id_in_its_input(
    owner, pet, sign_in, services, method, path, field_name, id_name
):
    ids = await populate_account(await sign_in(), services)
    value = [ids[id_name]] if field_name.endswith("Ids") else ids[id_name]
    path = path.format(own_id=pet["id"], foreign_id=ids[id_name])
    body = build_body(ids) | {field_name: value}
    assert await owner.request_error_code(method, path, body) == "not_found"
