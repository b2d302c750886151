from datetime import date

import pytest

from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.health_check import (
    BodyArea,
    assess_area,
    find_weakest_area,
    load_rubrics,
    summarize_check,
)
from pawlantern.clinical.terms import Species, TriageLevel

DOG = Patient(name="Luna", species=Species.DOG, age_months=60)
CAT = Patient(name="Milo", species=Species.CAT, age_months=60)
QUESTIONS = [
    pytest.param(area, question, patient, id=f"{question.id}-{patient.species}")
    for area, rubric in load_rubrics().items()
    for patient in (DOG, CAT)
    for question in rubric.select_questions(patient)
]


def assess_yes_answers(area, *question_ids, patient=DOG):
    return assess_area(area, dict.fromkeys(question_ids, True), patient)


def test_area_without_findings_scores_ten():
    assert assess_area(BodyArea.EARS, {"soreEar": False}, DOG).score == 10


def test_each_finding_subtracts_its_points():
    assert assess_yes_answers(BodyArea.EARS, "earOdor", "earScratching").score == 5


def test_score_stops_at_zero():
    assert assess_yes_answers(BodyArea.EYES, "squinting", "redEye", "cherryEye").score == 0


def test_red_flag_scores_zero():
    assert assess_yes_answers(BodyArea.NOSE_MOUTH, "paleGums").score == 0


def test_weakest_area_is_the_most_urgent_before_the_lowest():
    eyes = assess_yes_answers(BodyArea.EYES, "squinting")
    mouth = assess_yes_answers(BodyArea.NOSE_MOUTH, "soreGums", "tartar")
    assert find_weakest_area([mouth, eyes]) is eyes


def test_symptom_text_names_only_the_most_urgent_finding():
    assessment = assess_yes_answers(BodyArea.SKIN_COAT, "lump", "skinSores", "fleas")
    assert assessment.symptom_text == "Luna has sores or red patches on the skin."


def test_summary_asks_for_one_visit_and_lists_the_other_findings():
    mouth = assess_yes_answers(BodyArea.NOSE_MOUTH, "tartar")
    ears = assess_yes_answers(BodyArea.EARS, "earOdor")
    answer = summarize_check([mouth, ears], PetContext(DOG, date(2027, 1, 10)))
    assert [statement.text for statement in answer.sections[-1].statements] == [
        "Have a vet look at the ears within 2 days.",
        "Mention the rest too: tartar or bad breath.",
    ]


def test_source_about_dogs_is_not_cited_for_a_cat():
    [note] = assess_yes_answers(BodyArea.EARS, "soreEar", patient=CAT).background
    assert note.sources == ()


@pytest.mark.parametrize(("area", "question", "patient"), QUESTIONS)
def test_every_yes_leads_to_an_emergency_or_a_time_window(area, question, patient):
    assessment = assess_yes_answers(area, question.id, patient=patient)
    answer = summarize_check([assessment], PetContext(patient, date(2027, 1, 10)))
    assert (answer.triage is TriageLevel.EMERGENCY) == question.is_red_flag
    assert (assessment.window is None) == question.is_red_flag
