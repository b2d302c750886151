import asyncio
from io import BytesIO
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest

from dev.sample_documents import CLINIC_NAME, build_pdf
from pawlantern.account_data.deletion import purge_due_accounts
from pawlantern.documents.files import MAX_PAGE_COUNT, render_page_jpeg
from pawlantern.media.jobs import delete_unattached_uploads
from pawlantern.records.jobs import parse_record
from tests.support.files import build_jpeg, list_files

PLAIN_PAGES = [build_jpeg(color=color) for color in ("red", "green", "blue")]


@pytest.fixture
def report_pages(tmp_path):
    """The second page has no clinic, date or table header."""

    def render_page(*rows):
        path = tmp_path / "page.pdf"
        path.write_bytes(build_pdf(*rows))
        return render_page_jpeg(path)

    return [
        render_page(
            CLINIC_NAME,
            "Laboratory results: blood chemistry",
            "Collected: December 12, 2026",
            ("Test", "Result", "Units", "Reference range"),
            ("Creatinine", "1.2", "mg/dL", "0.5 - 1.8"),
        ),
        render_page(
            ("Glucose", "96", "mg/dL", "74 - 143"),
            ("Albumin", "3.4", "g/dL", "2.3 - 4.0"),
            "Allergies: chicken",
        ),
    ]


async def upload_pages(owner, pages):
    return [(await owner.upload_file(page))["id"] for page in pages]


def build_request(pet, media_ids):
    body = {"mediaId": media_ids[0], "additionalMediaIds": media_ids[1:]}
    return "POST", f"/pets/{pet['id']}/records", body


@pytest.fixture
async def media_ids(owner):
    return await upload_pages(owner, PLAIN_PAGES)


@pytest.fixture
async def record(owner, pet, media_ids):
    return await owner.request_json(*build_request(pet, media_ids))


async def test_pages_are_read_as_one_document(owner, pet, services, report_pages):
    record = await owner.request_json(*build_request(pet, await upload_pages(owner, report_pages)))
    await parse_record(services, UUID(record["id"]))
    record = await owner.get_json(f"/records/{record['id']}")
    item_names = [item["name"] for item in record["extracted"]["items"]]
    assert item_names == ["Creatinine", "Glucose", "Albumin"]
    assert (record["clinic"], record["allergies"]) == (CLINIC_NAME, ["chicken"])


async def test_retry_reads_every_page(owner, pet, services, report_pages):
    media_ids = await upload_pages(owner, report_pages)
    record = await owner.request_json(*build_request(pet, media_ids))
    last_page_path = services.media_storage.get_path(owner.user["id"], media_ids[-1])
    last_page_path.unlink()
    await parse_record(services, UUID(record["id"]))
    assert (await owner.get_json(f"/records/{record['id']}"))["parseStatus"] == "failed"

    last_page_path.write_bytes(report_pages[-1])
    await owner.post_json(f"/records/{record['id']}/parse")
    await parse_record(services, UUID(record["id"]))
    assert (await owner.get_json(f"/records/{record['id']}"))["allergies"] == ["chicken"]


async def test_originals_are_kept_unchanged_and_in_order(owner, services, clock, record):
    clock.advance_time(days=8)
    await delete_unattached_uploads(services)
    file_refs = [record["fileRef"], *record["additionalFileRefs"]]
    responses = [await owner.send_request("GET", file_ref["path"]) for file_ref in file_refs]
    assert [response.content for response in responses] == PLAIN_PAGES


async def test_concurrent_requests_give_one_record(owner, pet, media_ids):
    requests = (owner.request_json(*build_request(pet, media_ids)) for _ in range(3))
    assert len({record["id"] for record in await asyncio.gather(*requests)}) == 1


async def test_filing_a_later_page_again_returns_its_record(owner, pet, media_ids, record):
    assert (await owner.request_json(*build_request(pet, media_ids[-1:])))["id"] == record["id"]


@pytest.mark.usefixtures("record")
async def test_page_of_another_record_is_refused(owner, pet, media_ids):
    new_ids = await upload_pages(owner, PLAIN_PAGES[:1])
    request = build_request(pet, [*new_ids, media_ids[1]])
    assert await owner.request_error_code(*request) == "invalid_request"


async def test_repeated_page_is_refused(owner, pet, media_ids):
    assert await owner.request_error_code(*build_request(pet, media_ids * 2)) == "invalid_request"


async def test_pdf_among_the_pages_is_refused(owner, pet):
    media_ids = await upload_pages(owner, [build_jpeg(), build_pdf("text")])
    assert await owner.request_error_code(*build_request(pet, media_ids)) == "invalid_request"


async def test_page_of_another_user_is_not_found(owner, pet, media_ids, sign_in):
    other_ids = await upload_pages(await sign_in(), PLAIN_PAGES[:1])
    assert await owner.request_error_code(*build_request(pet, media_ids + other_ids)) == "not_found"


async def test_record_at_the_page_limit_is_filed(owner, pet):
    media_ids = await upload_pages(owner, [build_jpeg()] * MAX_PAGE_COUNT)
    record = await owner.request_json(*build_request(pet, media_ids))
    assert len(record["additionalFileRefs"]) == MAX_PAGE_COUNT - 1


async def test_record_over_the_page_limit_is_refused(owner, pet):
    media_ids = [str(uuid4()) for _ in range(MAX_PAGE_COUNT + 1)]
    assert await owner.request_error_code(*build_request(pet, media_ids)) == "invalid_request"


@pytest.mark.usefixtures("record")
async def test_export_holds_every_page(owner, media_ids):
    archive = ZipFile(BytesIO((await owner.send_request("GET", "/account/export")).content))
    assert [archive.read(f"files/{media_id}.jpg") for media_id in media_ids] == PLAIN_PAGES
    assert media_ids[-1] in archive.read("records.json").decode()


@pytest.mark.parametrize("path", ["/records/{id}", "/pets/{petId}"])
async def test_deletion_removes_every_page(owner, record, media_directory, path):
    assert len(list_files(media_directory)) == len(PLAIN_PAGES)
    await owner.request_json("DELETE", path.format(**record))
    assert list_files(media_directory) == []


@pytest.mark.usefixtures("record")
async def test_purge_removes_every_page(owner, services, clock, media_directory):
    await owner.post_json("/account/deletion")
    clock.advance_time(days=14)
    await purge_due_accounts(services)
    assert list_files(media_directory) == []
