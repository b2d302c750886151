from dataclasses import replace

import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.context import Medication
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.triage.quantities import parse_count

WAIT, SOON, EMERGENCY = TriageLevel


@pytest.mark.parametrize(
    ("complaint", "reply", "expected_level"),
    [
        ("she has diarrhea", "since tuesday", SOON),
        ("she has diarrhea", "since saturday", WAIT),
        ("she has diarrhea", "5 days", SOON),
        ("she has diarrhea", "a week", SOON),
        ("she has diarrhea", "a couple hours", WAIT),
        ("she threw up", "2", WAIT),
        ("she threw up", "8", SOON),
        ("she's coughing", "I counted about 48 breaths a minute", EMERGENCY),
    ],
)
def test_typed_quantity_selects_the_option(chat, complaint, reply, expected_level):
    chat.send(complaint)
    chat.send(reply)

    assert chat.finish().triage is expected_level


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("like 6 or 7 times", 7), ("1 at 7 am", 1), ("for 3 days", None), ("2 then and 1 now", None)],
)
def test_count_is_the_only_number_that_is_not_a_time(text, expected_count):
    assert parse_count(text) == expected_count


def test_cat_without_food_since_yesterday_needs_a_vet_today(create_chat):
    chat = create_chat(species=Species.CAT)
    chat.send("she's not eating")
    chat.send("since yesterday morning")

    assert chat.finish().time_window == "Today"


@pytest.mark.parametrize("reply", ["thanks", "what do you mean?", "loads"])
def test_reply_that_matches_no_option_repeats_the_question(chat, reply):
    question = chat.send("she threw up").text

    assert chat.send(reply).text.endswith(question)


def test_question_is_repeated_only_once(chat):
    question = chat.send("she threw up").text
    chat.send("hmm")

    assert question not in chat.send("hmm").text


@pytest.mark.parametrize("reply", ["idk", "I don't know", "sorry, I'm really not sure"])
def test_typed_uncertainty_is_the_same_as_not_sure(create_chat, reply):
    typed_chat, tapped_chat = create_chat(), create_chat()
    typed_chat.send("she threw up")
    tapped_chat.send("she threw up")

    assert typed_chat.send(reply) == tapped_chat.send("Not sure")


@pytest.mark.parametrize("text", ["is it serious?", "how long should I wait?", "ok what now"])
def test_question_about_a_result_repeats_its_advice(chat, text):
    chat.send("she threw up once")
    chat.finish()

    kinds = [section.kind for section in chat.send(text).sections]

    assert kinds == [SectionKind.NEXT_STEPS, SectionKind.GO_NOW]


def test_corrected_animal_is_triaged_for_the_same_complaint(chat):
    chat.send("she's limping")
    chat.send("sorry wrong pet, it's my cat")

    assert chat.finish().other_species is Species.CAT


def test_addition_to_another_animals_result_stays_with_that_animal(chat):
    chat.send("my cat is sneezing")
    chat.finish()

    assert chat.send("she is also not eating").other_species is Species.CAT


def test_pets_name_ends_another_animals_subject(chat):
    chat.send("my cat is sneezing")
    chat.finish()

    assert chat.send("now Luna is limping").other_species is None


@pytest.mark.parametrize(("name", "expected_level"), [("Rimadyl", SOON), ("Apoquel", WAIT)])
def test_vomiting_needs_a_vet_only_on_an_anti_inflammatory(chat, name, expected_level):
    chat.context = replace(chat.context, medications=(Medication(name, None, None),))
    chat.send("she threw up once")

    assert chat.finish().triage is expected_level
