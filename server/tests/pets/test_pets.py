import asyncio

import pytest

from dev.sample_documents import build_pdf
from tests.support.files import ALLERGY_NOTE, build_jpeg, list_files

MILO = {"name": "Milo", "species": "cat"}


async def test_weight_given_at_creation_becomes_a_weight_entry(owner):
    pet = await owner.create_pet(**MILO, weightKg=4.2)
    [entry] = (await owner.get_json(f"/pets/{pet['id']}/weights"))["items"]
    assert (entry["kg"], entry["measuredOn"]) == (4.2, "2027-01-10")


async def test_implausible_weight_saves_no_pet(owner):
    code = await owner.request_error_code("POST", "/pets", MILO | {"weightKg": 42})
    assert (code, await owner.get_json("/pets")) == ("weight_implausible", [])


async def test_future_birth_date_is_refused(owner):
    body = MILO | {"birthDate": "2027-01-11"}
    assert await owner.request_error_code("POST", "/pets", body) == "date_in_future"


async def test_estimated_age_grows(owner, pet, clock):
    clock.advance_time(days=185)
    assert (await owner.get_json(f"/pets/{pet['id']}"))["ageEstimateMonths"] == 66


async def test_birth_date_replaces_an_estimated_age(owner, pet):
    pet = await owner.request_json("PATCH", f"/pets/{pet['id']}", {"birthDate": "2026-01-10"})
    assert (pet["ageMonths"], pet["ageEstimateMonths"]) == (12, None)


async def test_update_changes_only_the_sent_fields(owner, pet):
    updated = await owner.request_json(
        "PATCH", f"/pets/{pet['id']}", {"allergies": ["Beef", "beef"]}
    )
    assert updated == pet | {"allergies": ["Beef"]}


async def test_nul_character_is_removed_from_a_name(owner):
    assert (await owner.create_pet(name="Mi\x00lo"))["name"] == "Milo"


@pytest.mark.parametrize("plan", ["free", "solo"])
async def test_concurrent_requests_cannot_exceed_the_pet_limit(sign_in, plan):
    owner = await sign_in(plan)
    responses = await asyncio.gather(*(owner.send_request("POST", "/pets", MILO) for _ in range(5)))
    assert sorted(response.status_code for response in responses) == [201, 402, 402, 402, 402]


async def test_restoring_respects_the_pet_limit(sign_in):
    owner = await sign_in("solo")
    pet = await owner.create_pet()
    await owner.post_json(f"/pets/{pet['id']}/archive")
    await owner.create_pet(**MILO)
    code = await owner.request_error_code("POST", f"/pets/{pet['id']}/restore")
    assert code == "pet_limit_reached"


async def test_archived_pet_is_read_only(owner, pet):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    code = await owner.request_error_code("PATCH", f"/pets/{pet['id']}", {"name": "Nova"})
    assert code == "pet_archived"


async def test_new_photo_deletes_the_previous_one(owner, pet):
    photos = [await owner.upload_file(build_jpeg()) for _ in range(2)]
    for photo in photos:
        await owner.request_json("PATCH", f"/pets/{pet['id']}", {"photoId": photo["id"]})
    responses = [await owner.send_request("GET", photo["path"]) for photo in photos]
    assert [response.status_code for response in responses] == [404, 200]


async def test_deleting_a_pet_deletes_its_files(owner, pet, add_record, media_directory):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    await owner.send_request("GET", f"{record['fileRef']['path']}/thumbnail")
    await owner.request_json("DELETE", f"/pets/{pet['id']}")
    assert list_files(media_directory) == []


async def test_saving_an_unchanged_age_estimate_does_not_stop_aging(owner, clock):
    path = f"/pets/{(await owner.create_pet(ageEstimateMonths=2))['id']}"
    clock.advance_time(days=25)
    await owner.request_json("PATCH", path, {"ageEstimateMonths": 2})
    clock.advance_time(days=10)
    assert (await owner.get_json(path))["ageMonths"] == 3
