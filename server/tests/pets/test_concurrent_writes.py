import asyncio
from uuid import uuid4

import pytest

from dev.sample_documents import CLINIC_NAME, build_pdf
from tests.support.files import build_jpeg

RACE_COUNT = 5


async def race_with_deletion(owner, build_request):
    """Return the status codes of a write and a concurrent deletion of its pet, for several pets."""
    status_codes = set()
    for _ in range(RACE_COUNT):
        pet = await owner.create_pet()
        path, body = await build_request(owner, pet)
        responses = await asyncio.gather(
            owner.send_request("POST", path, body),
            owner.send_request("DELETE", f"/pets/{pet['id']}"),
        )
        status_codes |= {response.status_code for response in responses}
    return status_codes


async def build_message_request(owner, pet):
    photo = await owner.upload_file(build_jpeg())
    body = {"id": str(uuid4()), "text": "hello", "attachmentIds": [photo["id"]]}
    return f"/pets/{pet['id']}/messages", body


async def build_weight_request(_, pet):
    return f"/pets/{pet['id']}/weights", {"kg": 10, "measuredOn": "2027-01-10"}


async def build_completion_request(owner, pet):
    fields = {"category": "medication", "title": "Drops", "dueAt": "2027-01-10T09:00:00Z"}
    reminder = await owner.post_json("/reminders", fields | {"petId": pet["id"], "repeat": "daily"})
    return f"/reminders/{reminder['id']}/done", None


@pytest.mark.parametrize(
    "build_request", [build_message_request, build_weight_request, build_completion_request]
)
async def test_write_during_the_pets_deletion_succeeds_or_is_not_found(owner, build_request):
    assert await race_with_deletion(owner, build_request) <= {200, 201, 204, 404}


async def test_concurrent_weights_leave_the_latest_on_the_profile(owner, pet):
    path = f"/pets/{pet['id']}"
    await asyncio.gather(
        *(
            owner.post_json(f"{path}/weights", {"kg": day, "measuredOn": f"2027-01-{day:02}"})
            for day in range(9, 1, -1)
        )
    )
    assert (await owner.get_json(path))["weightKg"] == 9


async def test_concurrent_profile_offers_keep_every_allergy(owner, pet, add_record):
    allergens = ["beef", "chicken", "lamb"]
    records = [await add_record(build_pdf(CLINIC_NAME, f"Allergies: {name}")) for name in allergens]
    answer = {"acceptsAllergies": True, "acceptsWeight": False}
    await asyncio.gather(
        *(owner.post_json(f"/records/{record['id']}/profile-offer", answer) for record in records)
    )
    assert sorted((await owner.get_json(f"/pets/{pet['id']}"))["allergies"]) == allergens


async def test_concurrent_restores_of_one_pet_do_not_reach_the_limit(owner, pet, change_plan):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    await change_plan("solo")
    pets = await asyncio.gather(*(owner.post_json(f"/pets/{pet['id']}/restore") for _ in range(3)))
    assert {item["status"] for item in pets} == {"active"}
