import asyncio
import threading
from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from dev.sample_documents import build_pdf
from pawlantern.clinical.conversation import compose_turn
from tests.support.files import ALLERGY_NOTE, build_jpeg
from tests.support.messages import EAR_PROBLEM, SEIZURE


@pytest.fixture
async def reach_rate_limit(owner, pet, monkeypatch):
    monkeypatch.setattr("pawlantern.chat.turns.MESSAGE_LIMIT", RateLimitItemPerHour(1))
    await owner.send_message(pet, "hello")


def build_body(text):
    return {"id": str(uuid4()), "text": text}


async def test_seizure_is_an_emergency_at_once(owner, pet):
    answer = await owner.send_message(pet, SEIZURE)
    assert (answer["triage"], answer["offersEmergencyVet"]) == ("emergency", True)


async def test_symptom_check_asks_before_it_triages(owner, pet):
    answer = await owner.send_message(pet, "vomiting", tool="symptom")
    assert answer["triage"] is None
    assert answer["followUp"]["options"]


async def test_result_cites_a_described_publication(owner, pet):
    answer = await owner.run_symptom_check(pet, EAR_PROBLEM)
    assert answer["citations"][0]["publication"]["journal"]


async def test_result_is_saved_as_a_symptom_entry(owner, pet):
    answer = await owner.send_message(pet, SEIZURE)
    [entry] = await owner.list_timeline(pet)
    symptom = await owner.get_json(f"/symptoms/{entry['id']}")
    assert (symptom["description"], symptom["message"]) == (SEIZURE, answer)


async def test_symptom_entry_has_only_the_photo_sent_with_its_report(owner, pet):
    earlier_photo, photo = [await owner.upload_file(build_jpeg()) for _ in range(2)]
    await owner.send_message(pet, "thank you", attachmentIds=[earlier_photo["id"]])
    await owner.send_message(pet, SEIZURE, attachmentIds=[photo["id"]])
    [entry] = await owner.list_timeline(pet)
    assert (await owner.get_json(f"/symptoms/{entry['id']}"))["attachments"] == [photo]


async def test_correction_removes_the_symptom_entry(owner, pet):
    answer = await owner.send_message(pet, SEIZURE)
    await owner.send_message(pet, answer["followUp"]["options"][0]["label"])
    assert await owner.list_timeline(pet) == []


async def test_another_animal_stays_out_of_the_history(owner, pet):
    answer = await owner.send_message(pet, "my cat is straining to pee and nothing comes out")
    assert (answer["triage"], answer["otherSpecies"]) == ("emergency", "cat")
    assert await owner.list_timeline(pet) == []


async def test_concurrent_sends_of_one_id_store_one_exchange(owner, pet):
    path, body = f"/pets/{pet['id']}/messages", build_body(SEIZURE)
    first, *others = await asyncio.gather(*(owner.post_json(path, body) for _ in range(5)))
    assert others == [first] * 4
    assert (len(await owner.list_messages(pet)), len(await owner.list_timeline(pet))) == (2, 1)


async def test_message_id_of_another_user_is_not_found(owner, pet, sign_in):
    body = build_body("hello")
    await owner.post_json(f"/pets/{pet['id']}/messages", body)
    other_owner = await sign_in()
    path = f"/pets/{(await other_owner.create_pet())['id']}/messages"
    assert await other_owner.request_error_code("POST", path, body) == "not_found"


async def test_message_over_the_limit_is_refused_with_the_limit(owner, pet):
    response = await owner.send_request(
        "POST", f"/pets/{pet['id']}/messages", build_body("a" * 4001)
    )
    assert "4000" in response.json()["message"]


@pytest.mark.usefixtures("reach_rate_limit")
async def test_rate_limit_refuses_an_ordinary_message(owner, pet):
    code = await owner.request_error_code("POST", f"/pets/{pet['id']}/messages", build_body("hi"))
    assert code == "rate_limited"


@pytest.mark.usefixtures("reach_rate_limit")
async def test_rate_limit_never_withholds_an_emergency(owner, pet):
    assert (await owner.send_message(pet, SEIZURE))["triage"] == "emergency"


async def test_archived_pet_takes_no_ordinary_message(owner, pet):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    code = await owner.request_error_code("POST", f"/pets/{pet['id']}/messages", build_body("hi"))
    assert (code, await owner.list_messages(pet)) == ("pet_archived", [])


async def test_archived_pet_still_gets_emergency_help(owner, pet):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    assert (await owner.send_message(pet, SEIZURE))["triage"] == "emergency"


async def test_free_plan_hides_messages_outside_its_window(owner, pet, clock, change_plan):
    await owner.send_message(pet, "hello")
    await change_plan("free")
    clock.advance_time(days=31)
    assert await owner.list_messages(pet) == []


async def test_unknown_attachment_refuses_an_ordinary_message(owner, pet):
    body = build_body("hello") | {"attachmentIds": [str(uuid4())]}
    assert (
        await owner.request_error_code("POST", f"/pets/{pet['id']}/messages", body) == "not_found"
    )


async def test_unknown_attachment_never_withholds_an_emergency(owner, pet):
    answer = await owner.send_message(pet, SEIZURE, attachmentIds=[str(uuid4())])
    assert answer["triage"] == "emergency"


async def test_emergency_is_stored_without_another_pets_attachment(owner, pet):
    photo = await owner.upload_file(build_jpeg())
    await owner.send_message(await owner.create_pet(), "", attachmentIds=[photo["id"]])
    await owner.send_message(pet, SEIZURE, attachmentIds=[photo["id"]])
    assert [message["attachments"] for message in await owner.list_messages(pet)] == [[], []]


async def test_question_about_another_pets_record_is_not_found(owner, add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    path = f"/pets/{(await owner.create_pet())['id']}/messages"
    body = build_body("What does this record mean?") | {"recordId": record["id"]}
    assert await owner.request_error_code("POST", path, body) == "not_found"


async def test_other_requests_are_served_while_the_engine_works(owner, pet, monkeypatch):
    is_started, is_released = threading.Event(), threading.Event()

    def compose_turn_after_release(*arguments):
        is_started.set()
        assert is_released.wait(timeout=30)
        return compose_turn(*arguments)

    monkeypatch.setattr("pawlantern.chat.engine_fallback.compose_turn", compose_turn_after_release)
    turn = asyncio.create_task(owner.send_message(pet, "hello"))
    await asyncio.to_thread(is_started.wait, 30)
    await owner.get_json("/me")
    is_released.set()
    assert (await turn)["text"]
