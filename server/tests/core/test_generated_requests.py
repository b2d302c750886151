"""Requests generated from the OpenAPI document must never cause a server error."""

import json
from datetime import date

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from pawlantern.app import create_api
from tests.support.populated_account import populate_account

DOCUMENT = create_api().openapi()
EXTREME_VALUES = [
    *("", " ", "\x00", "a\x00b", "\ud800", "🐶" * 80, "a" * 5000, "%_\\", "{name}", "' OR 1=1"),
    *(0, -1, 2**31, 2**63, 10**400, 1e308, 1e-320, float("nan"), float("inf"), None, [], {}),
    *("0001-01-01", "9999-12-31", "2100-01-01", "0001-01-01T00:00:00+14:00"),
    *("1980-01-01T00:00:00Z", "2100-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"),
]


def get_body_schema(operation):
    content = operation.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_query_parameters(operation):
    return [item for item in operation.get("parameters", []) if item["in"] == "query"]


OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if get_body_schema(operation) or list_query_parameters(operation)
}


def resolve_references(schema):
    if isinstance(schema, list):
        return [resolve_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return resolve_references(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if schema.get("format") == "time":
        # JSON Schema's times have a UTC offset, and wall-clock times do not.
        return {"enum": ["00:00", "02:30", "23:59:59.999999", "09:00:00Z"]}
    resolved = {key: resolve_references(value) for key, value in schema.items()}
    return resolved | {"additionalProperties": False} if "properties" in schema else resolved


def generate_values(schema):
    return from_schema(resolve_references(schema), custom_formats={"uuid": st.uuids().map(str)})


@st.composite
def generate_input(draw, schema, ids):
    """A schema-valid object with the account's own ids, and often one extreme value."""
    value = draw(generate_values(schema))
    if not value:
        return value
    value = {key: ids.get(key, item) for key, item in value.items()}
    if "dueAt" in value:
        value["dueAt"] = f"{draw(st.dates(date(1980, 1, 1), date(2099, 12, 31)))}T09:00:00Z"
    if draw(st.booleans()):
        value[draw(st.sampled_from(sorted(value)))] = draw(st.sampled_from(EXTREME_VALUES))
    return value


@pytest.fixture
async def ids(owner, services):
    return await populate_account(owner, services)


@pytest.mark.parametrize("operation_name", OPERATIONS)
@settings(
    derandomize=True,
    max_examples=30,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_generated_request_causes_no_server_error(owner, ids, operation_name, data):
    method, path = operation_name.split()
    operation = OPERATIONS[operation_name]
    query_schema = {
        "type": "object",
        "properties": {item["name"]: item["schema"] for item in list_query_parameters(operation)},
    }
    query = data.draw(generate_input(query_schema, ids))
    body_schema = get_body_schema(operation)
    body = data.draw(generate_input(body_schema, ids)) if body_schema else None
    response = await owner.send_request(
        method,
        path.format(**ids),
        params={key: str(value).encode(errors="replace").decode() for key, value in query.items()},
        content=json.dumps(body),
        headers={"Content-Type": "application/json"},
    )
    assert response.status_code != 500
