"""Fixtures on the PostgreSQL and Redis servers in DATABASE_URL and REDIS_URL.

Each pytest process creates its own database and job queue, and touches no development data.
"""

from dataclasses import replace
from uuid import UUID, uuid4

import httpx
import pytest
from pydantic import RedisDsn

from dev.api import create_dev_app
from dev.databases import drop_database, prepare_database, replace_database_name
from dev.mailer import ConsoleMailer
from dev.ports import find_free_port
from dev.services import build_dev_services
from dev.settings import DevSettings
from pawlantern.media.storage import MediaStorage
from pawlantern.records.jobs import parse_record
from pawlantern.tables import metadata
from tests.support.clock import FakeClock
from tests.support.owner import Owner
from tests.support.servers import serve_app


@pytest.fixture(scope="session")
async def settings():
    dev_settings = DevSettings(language_model_url=None, language_model_name=None)
    database_name = f"pawlantern_test_{uuid4().hex[:8]}"
    database_url = replace_database_name(dev_settings.database_url, database_name)
    await prepare_database(database_url)
    yield dev_settings.model_copy(update={"database_url": database_url})
    await drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_services(settings):
    services = build_dev_services(settings)
    yield services
    await services.redis.delete(settings.job_queue_name)
    await services.close_connections()


@pytest.fixture(scope="session")
def shared_app(shared_services):
    return create_dev_app(shared_services)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
async def services(shared_services, clock, media_directory):
    """Services with empty tables, queue and media directory. A test may replace an attribute."""
    async with shared_services.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    await shared_services.redis.delete(shared_services.settings.job_queue_name)
    return replace(
        shared_services,
        clock=clock,
        mailer=ConsoleMailer(),
        media_storage=MediaStorage(media_directory),
    )


@pytest.fixture
async def redis_outage(services):
    """Point the services at a closed loopback port."""
    redis_url = RedisDsn(f"redis://127.0.0.1:{find_free_port()}")
    offline = build_dev_services(services.settings.model_copy(update={"redis_url": redis_url}))
    for name in ("redis", "rate_limiter", "job_queue", "event_bus"):
        setattr(services, name, getattr(offline, name))
    yield
    await offline.close_connections()


@pytest.fixture
def app(shared_app, services):
    shared_app.state.services = services
    return shared_app


@pytest.fixture
async def client(app):
    # Rate limits count by client address, so each test has its own.
    transport = httpx.ASGITransport(app, client=(uuid4().hex, 0))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def socket_url(app):
    async with serve_app(app) as address:
        yield f"ws://{address}"


@pytest.fixture
def sign_in(client):
    async def sign_in_as(plan="family", email=None):
        body = {"email": email or f"{uuid4().hex}@example.com", "plan": plan}
        return Owner(client, (await client.post("/dev/login", json=body)).json())

    return sign_in_as


@pytest.fixture
async def owner(sign_in):
    """An owner on the Family plan."""
    return await sign_in()


@pytest.fixture
def change_plan(owner, sign_in):
    async def change_owner_plan(plan):
        await sign_in(plan, owner.user["email"])

    return change_owner_plan


@pytest.fixture
async def pet(owner):
    return await owner.create_pet(sex="female", ageEstimateMonths=60, neutered=True)


@pytest.fixture
def add_record(owner, pet, services):
    """File a document for `pet`, run its job, and return the record."""

    async def add_parsed_record(content):
        media = await owner.upload_file(content)
        record = await owner.post_json(f"/pets/{pet['id']}/records", {"mediaId": media["id"]})
        await parse_record(services, UUID(record["id"]))
        return await owner.get_json(f"/records/{record['id']}")

    return add_parsed_record
