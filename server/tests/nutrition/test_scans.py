from io import BytesIO

import pytest
from PIL import Image, ImageDraw, ImageFont

from dev.sample_documents import build_pdf
from tests.support.files import ALLERGY_NOTE, build_jpeg

LABEL_LINES = (
    "Happy Hound Adult Recipe",
    "Ingredients: Lamb, brown rice, chicken",
    "fat, dried beet pulp, garlic powder.",
    "Guaranteed Analysis: Crude Protein 24%",
)


def build_label_photo():
    image = Image.new("RGB", (1200, 500), "white")
    font = ImageFont.load_default(48)
    ImageDraw.Draw(image).multiline_text(
        (60, 80), "\n".join(LABEL_LINES), "black", font, spacing=24
    )
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


@pytest.fixture
def scans_path(pet):
    return f"/pets/{pet['id']}/nutrition-scans"


@pytest.fixture
async def scan(owner, scans_path):
    body = {"ingredientsText": "Lamb, rice, onion", "productName": "Lamb dinner"}
    return await owner.post_json(scans_path, body)


async def test_saved_scan_is_returned_unchanged(owner, scan):
    assert await owner.get_json(f"/nutrition-scans/{scan['id']}") == scan


async def test_scans_are_listed_newest_first(owner, scans_path, scan, clock):
    clock.advance_time(minutes=1)
    newer_scan = await owner.post_json(scans_path, {"ingredientsText": "Duck"})
    assert (await owner.get_json(scans_path))["items"] == [newer_scan, scan]


async def test_scan_appears_in_the_timeline(owner, pet, scan):
    [entry] = await owner.list_timeline(pet)
    assert (entry["id"], entry["title"], entry["detail"]) == (
        scan["id"],
        "Lamb dinner",
        "Not safe for Luna",
    )


async def test_scan_appears_in_the_chat_with_a_card(owner, pet, scan):
    [message] = await owner.list_messages(pet)
    assert message["card"] == {
        "kind": "nutritionScan",
        "id": scan["id"],
        "title": "Lamb dinner",
        "detail": "1 avoid · 2 good",
    }


async def test_conflict_comes_first_and_cites_the_record(owner, scans_path, add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    scan = await owner.post_json(scans_path, {"ingredientsText": "Rice, poultry fat"})
    ingredient = scan["ingredients"][0]
    assert (ingredient["name"], ingredient["hasAllergyConflict"]) == ("Poultry fat", True)
    [index] = ingredient["citationIndexes"]
    assert scan["citations"][index - 1]["sourceRef"] == record["id"]


async def test_deleted_record_is_marked_removed(owner, scans_path, add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    scan = await owner.post_json(scans_path, {"ingredientsText": "Chicken"})
    await owner.request_json("DELETE", f"/records/{record['id']}")
    scan = await owner.get_json(f"/nutrition-scans/{scan['id']}")
    assert scan["citations"][0]["status"] == "removed"


async def test_chat_cites_the_record_on_the_free_plan(owner, pet, add_record, change_plan):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    await change_plan("free")
    answer = await owner.send_message(pet, "Is a chicken-based food ok for her?")
    assert answer["citations"][0]["sourceRef"] == record["id"]


async def test_deleting_removes_the_scan_its_entry_and_its_message(owner, pet, scans_path, scan):
    await owner.request_json("DELETE", f"/nutrition-scans/{scan['id']}")
    assert (await owner.get_json(scans_path))["items"] == []
    assert await owner.list_timeline(pet) == []
    assert await owner.list_messages(pet) == []


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({}, "invalid_request"),
        ({"ingredientsText": "  "}, "invalid_request"),
        ({"ingredientsText": "rice, " * 700}, "invalid_request"),
        ({"ingredientsText": "qwrt zxcv"}, "ingredients_not_recognized"),
    ],
)
async def test_unusable_label_is_refused(owner, scans_path, body, expected_code):
    assert await owner.request_error_code("POST", scans_path, body) == expected_code


async def test_free_plan_cannot_scan(owner, scans_path, change_plan):
    await change_plan("free")
    code = await owner.request_error_code("POST", scans_path, {"ingredientsText": "Lamb"})
    assert code == "premium_required"


async def test_free_plan_cannot_read_a_label(owner, change_plan):
    media = await owner.upload_file(build_jpeg())
    await change_plan("free")
    code = await owner.request_error_code("POST", "/label-readings", {"mediaId": media["id"]})
    assert code == "premium_required"


async def test_recent_scan_is_readable_after_a_downgrade(owner, scan, change_plan):
    await change_plan("free")
    assert await owner.get_json(f"/nutrition-scans/{scan['id']}") == scan


async def test_free_plan_hides_an_old_scan(owner, scans_path, scan, change_plan, clock):
    await change_plan("free")
    clock.advance_time(days=31)
    code = await owner.request_error_code("GET", f"/nutrition-scans/{scan['id']}")
    assert (code, (await owner.get_json(scans_path))["items"]) == ("outside_history_window", [])


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_owner_cannot_reach_a_scan(sign_in, scan, method):
    other_owner = await sign_in()
    code = await other_owner.request_error_code(method, f"/nutrition-scans/{scan['id']}")
    assert code == "not_found"


async def test_another_owner_cannot_read_a_photo(owner, sign_in):
    body = {"mediaId": (await owner.upload_file(build_jpeg()))["id"]}
    other_owner = await sign_in()
    assert await other_owner.request_error_code("POST", "/label-readings", body) == "not_found"


async def test_photo_is_read_into_editable_text(owner):
    media = await owner.upload_file(build_label_photo())
    reading = await owner.post_json("/label-readings", {"mediaId": media["id"]})
    expected_text = "Lamb, brown rice, chicken fat, dried beet pulp, garlic powder"
    assert reading["ingredientsText"] == expected_text


async def test_scan_reads_an_uploaded_label(owner, scans_path):
    media = await owner.upload_file(build_pdf(*LABEL_LINES))
    scan = await owner.post_json(scans_path, {"mediaId": media["id"]})
    assert scan["ingredients"][0]["name"] == "Garlic powder"


async def test_photo_with_no_text_is_refused(owner):
    body = {"mediaId": (await owner.upload_file(build_jpeg()))["id"]}
    assert await owner.request_error_code("POST", "/label-readings", body) == "label_unreadable"
