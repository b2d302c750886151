import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.triage.options import NOT_WHAT_I_MEANT


@pytest.fixture
def emergency(chat):
    chat.send("she's having a seizure")
    return chat


@pytest.mark.parametrize(
    "text",
    [
        "ok we're on our way",
        "what do I do if it happens again in the car",
        "she seems fine now",
        "can it wait till morning?",
    ],
)
def test_next_message_repeats_the_first_aid_with_the_vet_finder(emergency, text):
    answer = emergency.send(text)

    assert answer.offers_emergency_vet
    assert [section.kind for section in answer.sections] == [SectionKind.FIRST_AID]


def test_reminder_adds_no_second_symptom_report(emergency):
    emergency.send("she seems fine now")

    assert emergency.turn.symptom_report is None


def test_owner_who_cannot_pay_is_still_told_to_go(emergency):
    assert "still needs a vet now" in emergency.send("i can't afford a vet").text


def test_reminders_end_once_a_vet_has_seen_the_pet(emergency):
    assert not emergency.send("thanks, we're back from the vet").offers_emergency_vet


def test_new_symptom_check_starts_its_own_questions(emergency):
    assert emergency.send("vomiting", is_symptom_check=True).follow_up is not None


def test_reminder_offers_to_dismiss_an_emergency_that_a_rule_fired(chat):
    chat.send("she ate a bar of dark chocolate")
    chat.send("no wait it was carob, not chocolate")

    assert chat.labels == [NOT_WHAT_I_MEANT]
    assert chat.send(NOT_WHAT_I_MEANT).text.startswith("Sorry, I misread that.")


def test_reminder_offers_no_dismissal_of_a_sign_that_the_owner_selected(chat):
    chat.send("vomiting", is_symptom_check=True)
    chat.skip_to_checklist()
    chat.send(chat.labels[0])

    reminder = chat.send("she seems fine now")

    assert reminder.offers_emergency_vet
    assert reminder.follow_up is None
