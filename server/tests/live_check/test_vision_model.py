from base64 import b64encode

import pytest

from dev.polling import wait_until
from tests.support.frames import build_frame
from tests.support.messages import LEFT_EAR_PROBLEM

OBSERVATION = "The inside of the ear looks red."


@pytest.fixture
async def check(scripted_model, open_check):
    scripted_model.set_output(level=None, statements=[], photo_observation=OBSERVATION)
    async with open_check() as client:
        yield client


async def stall_model_on(check, model, text):
    async def has_request():
        return model.requests

    model.is_stalled = True
    await check.send_command(type="utterance", text=text)
    await wait_until(has_request)


async def test_observation_is_spoken(check):
    await check.send_frame(build_frame())
    assert (await check.send_utterance(LEFT_EAR_PROBLEM))["speech"].startswith(OBSERVATION)


async def test_observation_is_not_repeated(check):
    await check.send_frame(build_frame())
    await check.send_utterance(LEFT_EAR_PROBLEM)
    assert OBSERVATION not in (await check.send_utterance("Not sure"))["speech"]


async def test_observation_without_a_frame_is_dropped(check):
    assert OBSERVATION not in (await check.send_utterance(LEFT_EAR_PROBLEM))["speech"]


async def test_model_receives_the_best_frame_first(check, scripted_model):
    for variant in ("defocused", "unchanged", "6 stops darker"):
        await check.send_frame(build_frame(variant))
    await check.send_utterance(LEFT_EAR_PROBLEM)
    first_image = scripted_model.requests[-1]["messages"][1]["content"][1]
    assert first_image["image_url"]["url"].endswith(b64encode(build_frame()).decode())


async def test_red_flag_does_not_wait_for_a_stalled_model(check, scripted_model):
    await stall_model_on(check, scripted_model, LEFT_EAR_PROBLEM)
    assert (await check.send_utterance("she just collapsed"))["answer"]["triage"] == "emergency"


async def test_frames_get_hints_while_the_model_is_stalled(check, scripted_model):
    await stall_model_on(check, scripted_model, LEFT_EAR_PROBLEM)
    assert (await check.send_frame(build_frame()))["type"] == "hint"


async def test_ending_during_a_model_call_saves_the_utterance(check, scripted_model, owner, pet):
    await stall_model_on(check, scripted_model, LEFT_EAR_PROBLEM)
    await check.end_check()
    assert [entry["title"] for entry in await owner.list_timeline(pet)] == ["Ear problem"]


async def test_emergency_that_the_model_sees_is_saved_at_once(check, scripted_model, owner, pet):
    scripted_model.set_output(level="emergency", statements=[], photo_observation=None)
    await check.send_utterance(LEFT_EAR_PROBLEM)
    [entry] = await wait_until(lambda: owner.list_timeline(pet))
    assert entry["triage"] == "emergency"


async def test_refusal_is_reported(check, scripted_model):
    scripted_model.reply = {"refusal": "No."}
    assert (await check.send_utterance(LEFT_EAR_PROBLEM))["code"] == "assistant_unavailable"


async def test_retry_after_a_refusal_is_answered(check, scripted_model):
    scripted_model.reply = {"refusal": "No."}
    await check.send_utterance(LEFT_EAR_PROBLEM)
    scripted_model.set_output(level=None, statements=[], photo_observation=None)
    assert (await check.send_utterance(LEFT_EAR_PROBLEM))["aim"] == "Move closer to the left ear"
