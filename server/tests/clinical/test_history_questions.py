from dataclasses import replace
from datetime import date

import pytest

from pawlantern.clinical.context import (
    HistoryEntry,
    LabResult,
    Medication,
    Patient,
    PetContext,
    RecordSource,
    Vaccination,
    Weighing,
)
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.history.recall import is_recall_question
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.turns import OwnerMessage

LUNA = Patient("Luna", Species.DOG, "Beagle", 76, Sex.FEMALE, True, 12.4, allergies=("beef",))
LAB_REPORT = RecordSource("record-1", "Lab results", date(2026, 12, 1), "")
CONTEXT = PetContext(
    LUNA,
    date(2027, 1, 10),
    recent_entries=(HistoryEntry("record", date(2026, 11, 3), "Invoice", "Dental cleaning"),),
    lab_results=(
        LabResult("Creatinine", "creatinine", "2.1", "mg/dL", "high", LAB_REPORT),
        LabResult("ALT", "alt", "55", "U/L", None, LAB_REPORT),
    ),
    medications=(
        Medication("Apoquel", None, date(2027, 1, 10)),
        Medication("NexGard", None, date(2026, 12, 15)),
    ),
    weighings=(
        Weighing(12.4, date(2027, 1, 3)),
        Weighing(12.0, date(2026, 12, 1)),
        Weighing(11.8, date(2026, 10, 5)),
        Weighing(11.2, date(2026, 7, 1)),
    ),
)


def list_facts(text, context=CONTEXT):
    answer = compose_turn(OwnerMessage(text), context, None).answer
    return [statement.text for section in answer.sections for statement in section.statements]


@pytest.mark.parametrize(
    "text",
    [
        "What is Luna allergic to?",
        "did I give her apoquel today",
        "has she had diarrhea before",
        "when’s the next booster due",
    ],
)
def test_a_question_about_what_is_on_file_is_a_recall(text):
    assert is_recall_question(text, LUNA)


@pytest.mark.parametrize(
    "text",
    [
        "what can dogs be allergic to",
        "has she had this before? she can't stand up",
        "did I give her too much insulin",
    ],
)
def test_a_request_for_advice_or_a_new_report_is_not_a_recall(text):
    assert not is_recall_question(text, LUNA)


def test_allergies_come_from_the_profile_and_not_from_an_article():
    assert list_facts("does Luna have any allergies") == ["The profile lists beef."]


def test_a_named_month_selects_its_weighing():
    [fact] = list_facts("what did she weigh in October?")

    assert fact.endswith("since Oct 5, 2026, when it was 11.8 kg.")


def test_an_organ_selects_its_lab_values():
    assert list_facts("what were her liver numbers") == ["Dec 1, 2026: ALT was 55 U/L."]


def test_flea_treatment_selects_the_flea_product():
    facts = list_facts("when did she last have her flea treatment")

    assert facts == ["NexGard was last marked as given on Dec 15, 2026."]


def test_a_procedure_is_found_in_the_timeline():
    assert list_facts("when was her dental?") == ["Nov 3, 2026: Invoice (Dental cleaning)."]


@pytest.mark.parametrize(
    "text",
    [
        "is her bloodwork ok?",
        "are Luna's labs normal",
        "do her blood results look good?",
        "how are her kidneys doing?",
    ],
)
def test_a_question_about_lab_work_states_the_flagged_value_with_its_record(text):
    [section] = compose_turn(OwnerMessage(text), CONTEXT, None).answer.sections
    [statement] = section.statements

    assert "Creatinine was high at 2.1 mg/dL" in statement.text
    assert statement.sources == (LAB_REPORT,)


@pytest.mark.parametrize(
    "text", ["I think she might be allergic to chicken", "I suspect Luna is allergic to chicken"]
)
def test_a_suspected_allergy_gets_the_food_allergy_guidance(text):
    assert "elimination diet" in compose_turn(OwnerMessage(text), CONTEXT, None).answer.text


@pytest.mark.parametrize("text", ["are her shots up to date?", "does she need any vaccines soon?"])
def test_vaccine_status_comes_from_the_records(text):
    rabies = Vaccination("Rabies", date(2026, 3, 1), date(2027, 3, 1), LAB_REPORT)

    facts = list_facts(text, replace(CONTEXT, vaccinations=(rabies,)))

    assert facts == ["Rabies was given on Mar 1, 2026, with the next dose due on Mar 1, 2027."]


def test_a_question_about_the_weight_trend_compares_weighings():
    assert list_facts("is she losing weight?")[0].startswith("That is up 0.4 kg")
