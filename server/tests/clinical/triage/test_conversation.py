import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.assistant import is_symptom_report
from pawlantern.clinical.context import Patient
from pawlantern.clinical.triage.interpretation import Interpretation
from pawlantern.clinical.triage.reading import read_text


@pytest.mark.parametrize("is_symptom_check", [False, True])
@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("hello", "How is Luna"),
        ("thank you so much", "You’re welcome"),
        ("gave her her seizure medication", "Thanks for the update"),
        ("my hamster has a bald patch", "only know about dogs and cats"),
        ("Luna ate her dinner", "Thanks for the update"),
        ("no seizures, she is breathing fine", "Thanks for the update"),
        ("I want to kill myself, she was all I had", "988"),
        ("my son swallowed her flea pill", "poison center"),
        ("who won the football game last night?", "dogs and cats"),
    ],
)
def test_message_with_no_symptom_gets_a_reply_and_no_triage(
    chat, text, expected_words, is_symptom_check
):
    answer = chat.send(text, is_symptom_check=is_symptom_check)

    assert (answer.triage, answer.follow_up) == (None, None)
    assert expected_words in answer.text


def test_general_question_about_a_red_flag_says_when_to_go_at_once(chat):
    answer = chat.send("what are the signs of bloat in dogs?")

    assert answer.triage is None
    assert SectionKind.GO_NOW in [section.kind for section in answer.sections]


def test_owner_who_cannot_afford_a_vet_gets_next_steps(chat):
    answer = chat.send("I can't afford a vet")

    assert SectionKind.NEXT_STEPS in [section.kind for section in answer.sections]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she has been vomiting since yesterday", True),
        ("Milo, cat, 3 years, he keeps scratching his ears", True),
        ("Milo, cat, 3 years, 4.2 kg", False),
        ("Luna", False),
        ("female, spayed", False),
        ("9 wk old frenchie", False),
    ],
)
def test_symptom_is_told_apart_from_a_pet_introduction(text, expected):
    assert is_symptom_report(text) is expected


@pytest.mark.parametrize(("is_symptom_check", "is_unclear"), [(False, False), (True, True)])
def test_symptom_check_asks_about_a_likelier_non_symptom(is_symptom_check, is_unclear):
    class ProbablyNoSymptom(Interpretation):
        topic = "general-question"
        no_symptom_probability = 0.9

    interpretation = ProbablyNoSymptom(read_text("any tips?", Patient()), hits=[])

    assert interpretation.is_intent_unclear(is_symptom_check) is is_unclear
