import asyncio
from uuid import uuid4

import pytest

from tests.support.health_checks import build_check_body

CLIENT_ID = str(uuid4())
PET = {"name": "Milo", "species": "cat", "weightKg": 4}
WEIGHT = {"kg": 11, "measuredOn": "2027-01-01"}
SCAN = {"ingredientsText": "Lamb"}
REMINDER = {"category": "checkup", "title": "Check-up", "dueAt": "2027-02-01T09:00:00Z"}
CREATIONS = {
    "/pets": PET,
    "/pets/{petId}/weights": WEIGHT,
    "/pets/{petId}/nutrition-scans": SCAN,
    "/pets/{petId}/health-checks": {},
    "/reminders": REMINDER,
}


async def create_row(owner, pet, path, **fields):
    body = CREATIONS[path] | {"clientId": CLIENT_ID, "petId": pet["id"]} | fields
    if path.endswith("health-checks"):
        body |= await build_check_body(owner, pet)
    return await owner.post_json(path.format(petId=pet["id"]), body)


@pytest.mark.parametrize("path", CREATIONS)
async def test_concurrent_retries_return_the_same_row(owner, pet, path):
    first, second = await asyncio.gather(*(create_row(owner, pet, path) for _ in range(2)))
    assert first == second


@pytest.mark.parametrize("path", CREATIONS)
async def test_requests_without_a_client_id_each_add_a_row(owner, pet, path):
    rows = [await create_row(owner, pet, path, clientId=None) for _ in range(2)]
    assert rows[0]["id"] != rows[1]["id"]


@pytest.mark.parametrize("path", CREATIONS)
async def test_another_users_ids_are_treated_as_unused(owner, pet, sign_in, path):
    other_owner = await sign_in()
    foreign_id = (await create_row(other_owner, await other_owner.create_pet(), path))["id"]
    rows = [await create_row(owner, pet, path, clientId=key) for key in (CLIENT_ID, foreign_id)]
    assert foreign_id not in [row["id"] for row in rows]


async def test_one_client_id_names_a_separate_row_in_each_table(owner, pet):
    await create_row(owner, pet, "/pets/{petId}/weights")
    await create_row(owner, pet, "/pets/{petId}/nutrition-scans")
    assert len(await owner.list_timeline(pet)) == 2


async def test_retried_pet_does_not_exceed_the_pet_limit(sign_in):
    owner = await sign_in("free")
    pets = [await owner.create_pet(clientId=CLIENT_ID) for _ in range(2)]
    assert pets[0] == pets[1]


async def test_retried_pet_saves_its_corrected_weight_once(owner):
    await owner.create_pet(clientId=CLIENT_ID, weightKg=11)
    pet = await owner.create_pet(clientId=CLIENT_ID, weightKg=12)
    assert [entry["weightKg"] for entry in await owner.list_timeline(pet)] == [12]


async def test_retried_scan_of_a_corrected_label_replaces_the_first(owner, pet):
    await create_row(owner, pet, "/pets/{petId}/nutrition-scans")
    await create_row(owner, pet, "/pets/{petId}/nutrition-scans", productName="Lamb dinner")
    assert [item["card"]["title"] for item in await owner.list_messages(pet)] == ["Lamb dinner"]
