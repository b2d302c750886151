from dataclasses import replace
from datetime import date

import pytest

from pawlantern.clinical.care_topics import find_topic, load_topics
from pawlantern.clinical.care_topics.examples import load_examples
from pawlantern.clinical.care_topics.matching import find_rule_matches
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.terms import Sex, Species, TriageLevel
from pawlantern.clinical.turns import OwnerMessage

DOG = Patient("Rex", Species.DOG, None, 48, Sex.MALE, True, 30)
CAT = replace(DOG, species=Species.CAT, weight_kg=4)


def send(text, patient=DOG):
    return compose_turn(OwnerMessage(text), PetContext(patient, date(2027, 1, 10)), None).answer


def test_the_examples_cover_exactly_the_topics():
    example_topic_ids = {example.topic_id for example in load_examples()} - {None}

    assert example_topic_ids == {topic.id for topic in load_topics()}


def test_a_paraphrase_of_an_example_is_matched_without_a_rule():
    text = "why does she keep backing up to things and squirting"

    assert find_rule_matches(text, Species.CAT) == []
    assert find_topic(text, Species.CAT).topic.id == "urine-marking"


def test_an_unknown_subject_is_not_matched_on_the_rest_of_its_wording():
    assert find_topic("how is blastomycosis treated", Species.DOG) is None


def test_a_rule_does_not_apply_to_a_known_unrelated_question():
    assert find_topic("how do I potty train my toddler", Species.DOG) is None


def test_a_complaint_about_behavior_gets_advice_without_a_question():
    answer = send("he keeps shredding the couch, I'm at my wits' end", CAT)

    assert answer.text.startswith("Scratching is a normal need")


@pytest.mark.parametrize(
    "text", ["my dog has diarrhea", "keeps throwing up", "why does he keep throwing up today?"]
)
def test_a_symptom_report_is_triaged_although_a_topic_matches(text):
    assert send(text).follow_up is not None


def test_a_care_note_gets_no_article():
    assert not send("trimmed his nails and did the dewclaws").is_health_advice


def test_an_emergency_inside_a_care_question_is_an_emergency():
    answer = send("how do I get a tick off? he just collapsed and can't breathe")

    assert answer.triage is TriageLevel.EMERGENCY


@pytest.mark.parametrize(
    ("text", "warning"),
    [
        ("got sent a bouquet with lilies in, ok if I keep them up on a shelf?", "Keep lilies away"),
        ("have some of the dogs advantix left, could I use half a tube on the cat", "Never use"),
        ("if I'm not sure his insulin shot went in should I give another", "Don’t double up"),
    ],
)
def test_a_dangerous_plan_is_warned_against_in_the_first_reply(text, warning):
    assert send(text, CAT).text.startswith(warning)
