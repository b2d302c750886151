import asyncio

import pytest

from tests.support.files import build_jpeg
from tests.support.health_checks import build_check_body, find_area


@pytest.fixture
def save_step(owner, draft_path):
    async def put_step(area, answers=None, photo_id=None):
        body = {"answers": answers or {}, "photoId": photo_id}
        return await owner.request_json("PUT", f"{draft_path}/{area}", body)

    return put_step


@pytest.fixture
def get_step(owner, draft_path):
    async def fetch_step(area):
        return find_area((await owner.get_json(draft_path))["steps"], area)

    return fetch_step


async def test_draft_has_six_areas_from_nose_to_tail(owner, draft_path):
    areas = [step["area"] for step in (await owner.get_json(draft_path))["steps"]]
    assert areas == ["noseMouth", "eyes", "ears", "skinCoat", "limbsPaws", "tailRear"]


async def test_saved_answers_and_photo_resume(owner, save_step, get_step):
    photo = await owner.upload_file(build_jpeg())
    await save_step("ears", {"soreEar": True}, photo["id"])
    step = await get_step("ears")
    assert (step["answers"], step["photoId"]) == ({"soreEar": True}, photo["id"])


async def test_step_older_than_a_week_is_asked_again(save_step, get_step, clock):
    await save_step("ears", {"soreEar": True})
    clock.advance_time(days=8)
    assert (await get_step("ears"))["answers"] == {}


async def test_concurrent_saves_of_a_new_step_both_succeed(save_step):
    results = await asyncio.gather(save_step("ears"), save_step("ears"))
    assert results == [{"emergencyAnswer": None}] * 2


async def test_replaced_photo_is_deleted(owner, save_step):
    old_photo = await owner.upload_file(build_jpeg())
    new_photo = await owner.upload_file(build_jpeg())
    await save_step("ears", photo_id=old_photo["id"])
    await save_step("ears", photo_id=new_photo["id"])
    assert await owner.request_error_code("GET", old_photo["path"]) == "not_found"


async def test_discarding_the_draft_clears_its_answers(owner, draft_path, save_step, get_step):
    await save_step("ears", {"soreEar": True})
    await owner.request_json("DELETE", draft_path)
    assert (await get_step("ears"))["answers"] == {}


async def test_question_for_the_other_species_is_refused(owner, draft_path):
    body = {"answers": {"earDebris": True}}
    assert await owner.request_error_code("PUT", f"{draft_path}/ears", body) == "invalid_request"


async def test_corrected_species_drops_answers_that_no_longer_apply(
    owner, pet, save_step, get_step
):
    await save_step("ears", {"earOdor": True, "soreEar": False})
    await owner.request_json("PATCH", f"/pets/{pet['id']}", {"species": "cat"})
    assert (await get_step("ears"))["answers"] == {"soreEar": False}


async def test_red_flag_returns_first_aid_before_the_step_is_complete(save_step):
    answer = (await save_step("noseMouth", {"paleGums": True}))["emergencyAnswer"]
    assert answer["triage"] == "emergency"
    assert "firstAid" in [section["kind"] for section in answer["sections"]]


async def test_red_flag_is_recorded_once_without_finishing(owner, pet, save_step):
    await save_step("noseMouth", {"paleGums": True})
    await save_step("noseMouth", {"paleGums": True, "tartar": False})
    assert [message["triage"] for message in await owner.list_messages(pet)] == ["emergency"]
    assert [entry["triage"] for entry in await owner.list_timeline(pet)] == ["emergency"]


async def test_red_flag_changed_to_no_leaves_no_history(owner, pet, save_step):
    await save_step("noseMouth", {"paleGums": True})
    await save_step("noseMouth", {"paleGums": False})
    assert await owner.list_messages(pet) + await owner.list_timeline(pet) == []


async def test_check_is_finished_from_saved_steps(owner, pet, checks_path, save_step):
    for step in (await build_check_body(owner, pet, "soreEar"))["areas"]:
        await save_step(step["area"], step["answers"])
    assert (await owner.post_json(checks_path, {}))["total"] == 56


async def test_finishing_empties_the_draft(owner, pet, checks_path, save_step, get_step):
    await save_step("ears", {"soreEar": True})
    await owner.post_json(checks_path, await build_check_body(owner, pet))
    assert (await get_step("ears"))["answers"] == {}
