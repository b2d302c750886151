from unittest.mock import Mock

import pytest
from sqlalchemy import update

from pawlantern.chat.models import Message
from tests.support.messages import EAR_PROBLEM, SEIZURE


@pytest.fixture
def fail_function(monkeypatch):
    def replace_with_failure(name):
        monkeypatch.setattr(f"pawlantern.chat.engine_fallback.{name}", Mock(side_effect=KeyError))

    return replace_with_failure


async def test_engine_failure_keeps_the_message(owner, pet, fail_function):
    fail_function("compose_turn")
    await owner.send_message(pet, EAR_PROBLEM)
    assert (await owner.list_messages(pet))[1]["text"] == EAR_PROBLEM


async def test_engine_failure_does_not_withhold_an_emergency(owner, pet, fail_function):
    fail_function("compose_turn")
    assert (await owner.send_message(pet, SEIZURE))["triage"] == "emergency"


async def test_failure_of_the_rules_too_offers_the_emergency_vet(owner, pet, fail_function):
    fail_function("compose_turn")
    fail_function("detect_emergency")
    answer = await owner.send_message(pet, SEIZURE)
    assert (answer["triage"], answer["offersEmergencyVet"]) == (None, True)


async def test_invalid_dialog_state_affects_only_one_answer(owner, pet, services):
    await owner.send_message(pet, EAR_PROBLEM)
    async with services.engine.begin() as connection:
        await connection.execute(update(Message).values(dialog_state={"step": "removed"}))
    answers = [await owner.send_message(pet, EAR_PROBLEM) for _ in range(2)]
    assert [answer["followUp"] is not None for answer in answers] == [False, True]
