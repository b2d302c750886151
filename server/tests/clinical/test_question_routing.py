from dataclasses import replace
from datetime import date

import pytest

from evaluation.case_files import CASE_DIRECTORY, load_cases
from evaluation.questions import answer_case, has_citation
from pawlantern.clinical.care_topics import find_topic, load_topics
from pawlantern.clinical.care_topics.examples import load_examples
from pawlantern.clinical.care_topics.matching import find_rule_matches
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.terms import Sex, Species, TriageLevel
from pawlantern.clinical.triage.conversation import SIGN_CONCEPTS
from pawlantern.clinical.triage.rule_data import load_rule_set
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


@pytest.mark.parametrize(
    "text",
    [
        "he gets hiccups all the time is that normal",
        "what can I put on his dry cracked paw pads",
        "I missed his heartgard by 2 weeks, is that bad",
        "whats megaesophagus",
    ],
)
def test_a_question_with_no_sign_of_illness_is_answered_at_once(text):
    assert send(text).is_health_advice


def test_a_dangerous_plan_with_no_exposure_gets_the_whole_answer():
    answer = send("got sent a bouquet with lilies in, ok if I keep them up on a shelf?", CAT)

    assert (answer.follow_up, answer.offers_poison_line) == (None, True)


def test_a_dangerous_plan_for_a_current_sign_is_warned_against_and_then_triaged():
    answer = send("he has been limping badly since yesterday, can I give him ibuprofen")

    assert answer.text.startswith("Don’t give Rex ibuprofen. Dogs and cats tolerate very little")
    assert answer.follow_up is not None


def test_every_sign_concept_is_defined():
    assert set(SIGN_CONCEPTS) <= {concept.name for concept in load_rule_set().concepts}


def test_at_least_95_percent_of_health_answers_to_owners_questions_have_a_citation():
    paths = CASE_DIRECTORY.glob("questions-*.jsonl")
    answers = [answer_case(case) for path in paths for case in load_cases(path)]
    is_cited = [has_citation(answer) for answer in answers if answer.is_health_advice]

    assert sum(is_cited) / len(is_cited) >= 0.95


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
