import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update

from dev.polling import wait_until
from dev.sample_documents import build_pdf
from pawlantern.jobs import run_jobs
from pawlantern.records.jobs import PARSE_LEASE, file_photo_if_document, parse_record
from pawlantern.records.models import Record
from tests.support.files import ALLERGY_NOTE, DOCUMENT_FIXTURES, build_jpeg


@pytest.fixture
async def pending_record(owner, pet):
    media = await owner.upload_file(build_pdf(*ALLERGY_NOTE))
    return await owner.post_json(f"/pets/{pet['id']}/records", {"mediaId": media["id"]})


@pytest.fixture
def run_worker_until_parsed(owner, services):
    async def run_worker(record):
        async def is_parsed():
            return (await owner.get_json(f"/records/{record['id']}"))["parseStatus"] == "parsed"

        worker = asyncio.create_task(run_jobs(services))
        try:
            return await wait_until(is_parsed)
        finally:
            worker.cancel()
            await asyncio.gather(worker, return_exceptions=True)

    return run_worker


async def simulate_killed_worker(services, attempt_count):
    lease_expiry = services.clock() + PARSE_LEASE
    async with services.engine.begin() as connection:
        await connection.execute(
            update(Record).values(
                parse_lease_expires_at=lease_expiry, parse_attempt_count=attempt_count
            )
        )


async def test_parsing_fills_the_fields(add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    fields = [record[name] for name in ("recordDate", "clinic", "allergies", "weightKg")]
    assert fields == ["2026-12-12", "Elm Street Veterinary Clinic", ["chicken"], 11.5]


async def test_worker_parses_a_queued_record(pending_record, run_worker_until_parsed):
    assert await run_worker_until_parsed(pending_record)


async def test_worker_recovers_a_job_that_redis_lost(
    services, pending_record, run_worker_until_parsed
):
    await services.redis.delete(services.settings.job_queue_name)
    assert await run_worker_until_parsed(pending_record)


@pytest.mark.usefixtures("redis_outage")
async def test_record_is_filed_while_redis_is_down(pending_record):
    assert pending_record["parseStatus"] == "pending"


async def test_leased_record_is_left_to_its_worker(owner, services, pending_record):
    await simulate_killed_worker(services, attempt_count=1)
    await parse_record(services, UUID(pending_record["id"]))
    assert (await owner.get_json(f"/records/{pending_record['id']}"))["parseStatus"] == "pending"


async def test_expired_lease_lets_another_worker_finish(owner, services, clock, pending_record):
    await simulate_killed_worker(services, attempt_count=1)
    clock.advance_time(minutes=1)
    await parse_record(services, UUID(pending_record["id"]))
    assert (await owner.get_json(f"/records/{pending_record['id']}"))["parseStatus"] == "parsed"


async def test_file_that_killed_three_workers_fails(owner, services, clock, pending_record):
    await simulate_killed_worker(services, attempt_count=3)
    clock.advance_time(minutes=1)
    await parse_record(services, UUID(pending_record["id"]))
    record = await owner.get_json(f"/records/{pending_record['id']}")
    assert record["parseFailure"] == "reader_error"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"%PDF-1.7 truncated", "corrupt"),
        (build_pdf("text", password="secret"), "encrypted"),
        (build_jpeg((800, 1000), "white"), "blank"),
    ],
    ids=["corrupt", "encrypted", "blank"],
)
async def test_unreadable_file_fails_with_its_cause_and_is_kept(owner, add_record, content, cause):
    record = await add_record(content)
    original = await owner.send_request("GET", record["fileRef"]["path"])
    assert (record["parseStatus"], record["parseFailure"]) == ("failed", cause)
    assert original.content == content


async def test_parsing_again_keeps_edits_and_adds_no_entry(owner, pet, services, add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    path = f"/records/{record['id']}"
    edited = await owner.request_json("PATCH", path, {"clinic": "Oak Vets", "allergies": []})
    await owner.post_json(f"{path}/parse")
    await parse_record(services, UUID(record["id"]))
    assert await owner.get_json(path) == edited
    assert len(await owner.list_timeline(pet)) == 1


async def test_document_in_chat_is_filed_and_explained(owner, pet, services):
    media = await owner.upload_file(build_pdf(*ALLERGY_NOTE))
    await owner.send_message(pet, "", attachmentIds=[media["id"]])
    [record] = (await owner.get_json(f"/pets/{pet['id']}/records"))["items"]
    await parse_record(services, UUID(record["id"]))
    reply = (await owner.list_messages(pet))[0]
    assert "allergy to chicken" in reply["text"]
    assert reply["citations"][0]["sourceRef"] == record["id"]


@pytest.mark.parametrize(
    ("content", "expected_count"),
    [((DOCUMENT_FIXTURES / "allergy-panel.png").read_bytes(), 1), (build_jpeg((800, 600)), 0)],
    ids=["document", "picture"],
)
async def test_chat_photo_is_filed_only_if_it_is_a_document(
    owner, pet, services, content, expected_count
):
    media = await owner.upload_file(content)
    await owner.send_message(pet, "", attachmentIds=[media["id"]])
    await file_photo_if_document(services, UUID(media["id"]))
    assert len((await owner.get_json(f"/pets/{pet['id']}/records"))["items"]) == expected_count


async def test_deleted_record_leaves_no_reading_in_the_chat(owner, pet, services):
    media = await owner.upload_file(build_pdf(*ALLERGY_NOTE))
    await owner.send_message(pet, "", attachmentIds=[media["id"]])
    [record] = (await owner.get_json(f"/pets/{pet['id']}/records"))["items"]
    await parse_record(services, UUID(record["id"]))
    await owner.request_json("DELETE", f"/records/{record['id']}")
    assert "chicken" not in str(await owner.list_messages(pet))
