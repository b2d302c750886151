import pytest
from pydantic import PostgresDsn
from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.ports import find_free_port
from pawlantern.core.database import create_engine
from pawlantern.core.logging import configure_logging
from tests.support.files import build_jpeg


@pytest.fixture
def start_database_outage(services):
    def point_at_closed_port():
        url = PostgresDsn(f"postgresql://127.0.0.1:{find_free_port()}/unused")
        services.session_factory = async_sessionmaker(create_engine(url))

    return point_at_closed_port


async def test_database_outage_gives_a_typed_error(owner, start_database_outage):
    start_database_outage()
    assert await owner.request_error_code("GET", "/me") == "service_unavailable"


async def test_database_outage_fails_readiness_but_not_liveness(client, start_database_outage):
    start_database_outage()
    responses = [await client.get("/health/ready"), await client.get("/health/live")]
    assert [response.status_code for response in responses] == [503, 204]


async def test_requests_resume_after_the_database_drops_its_connections(owner, settings):
    engine = create_engine(settings.database_url)
    async with engine.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )
    await engine.dispose()
    assert (await owner.get_json("/me"))["id"] == owner.user["id"]


@pytest.mark.usefixtures("redis_outage")
async def test_redis_outage_is_reported_but_keeps_the_process_ready(client):
    assert (await client.get("/health/ready")).json() == {"isRedisAvailable": False}


@pytest.mark.usefixtures("redis_outage")
async def test_triage_works_while_redis_is_down(owner, pet):
    assert (await owner.run_symptom_check(pet, "her ear smells"))["triage"] == "soon"


async def test_media_disk_failure_gives_a_typed_error(owner, media_directory):
    media_directory.write_text("a file in place of the directory")
    code = await owner.request_error_code("POST", "/media", files={"file": build_jpeg()})
    assert code == "service_unavailable"


async def test_request_log_holds_the_request_id_and_no_user_data(owner, pet, capsys):
    configure_logging()
    capsys.readouterr()
    path = f"/pets/{pet['id']}/records"
    response = await owner.send_request("GET", path, params={"search": "private"})
    log = capsys.readouterr().out
    assert response.headers["X-Request-Id"] in log
    assert not any(secret in log for secret in ("private", owner.token, owner.user["email"]))


async def test_file_missing_from_the_disk_gives_a_typed_error(owner, services):
    media = await owner.upload_file(build_jpeg())
    services.media_storage.delete_files(owner.user["id"], media["id"])
    assert await owner.request_error_code("GET", media["path"]) == "service_unavailable"


async def test_json_response_is_not_cacheable(owner):
    assert (await owner.send_request("GET", "/me")).headers["Cache-Control"] == "no-store"
