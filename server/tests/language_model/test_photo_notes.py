import asyncio
from uuid import UUID

import pytest

from pawlantern.health_checks.jobs import add_photo_notes
from tests.support.files import build_jpeg
from tests.support.health_checks import find_area, finish_check


@pytest.fixture
async def check(owner, pet, scripted_model):
    photo = await owner.upload_file(build_jpeg())
    return await finish_check(owner, pet, "earOdor", photo_ids={"ears": photo["id"]})


@pytest.fixture
def run_job(owner, services, check):
    async def run_and_reload():
        await add_photo_notes(services, UUID(check["id"]))
        return await owner.get_json(f"/health-checks/{check['id']}")

    return run_and_reload


async def test_model_adds_a_note_and_changes_nothing_else(scripted_model, check, run_job):
    scripted_model.set_output(note="The inner ear looks pink.", score=1)
    find_area(check["areas"], "ears")["photoNote"] = "The inner ear looks pink."
    assert await run_job() == check


@pytest.mark.parametrize(
    "reply",
    [{"content": "not json"}, {"refusal": "No."}, {"content": '{"note": "Give 2 tablets."}'}],
)
async def test_unusable_reply_leaves_the_check_unchanged(scripted_model, check, run_job, reply):
    scripted_model.reply = reply
    assert await run_job() == check


async def test_no_connection_is_held_during_the_model_call(scripted_model, services, run_job):
    scripted_model.is_stalled = True
    job = asyncio.create_task(run_job())
    while not scripted_model.requests:  # noqa: ASYNC110
        await asyncio.sleep(0.01)
    connection_count = services.engine.pool.checkedout()
    scripted_model.is_stalled = False
    await job
    assert connection_count == 0
