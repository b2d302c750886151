from dataclasses import replace
from datetime import date

import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.context import (
    Medication,
    Patient,
    PetContext,
    RecordedAllergy,
    RecordSource,
)
from pawlantern.clinical.protocols import (
    build_cannot_reach_vet_answer,
    build_triage_answer,
    get_protocol,
    get_questions,
    get_red_flag_checklist,
)
from pawlantern.clinical.terms import Sex, Species, TriageLevel, WeightUnit

TODAY = date(2027, 1, 10)
DOG = Patient("Luna", Species.DOG, "Beagle", 60, Sex.FEMALE, neutered=True, weight_kg=11.5)
CAT = Patient("Milo", Species.CAT, None, 40, Sex.MALE, neutered=True, weight_kg=4.2)
DIABETIC_DOG = replace(DOG, conditions=("Diabetes",))


def build_answer(complaint, patient=DOG, labels=(), minimum_level=TriageLevel.WAIT):
    options_by_label = {
        option.label: option
        for question in get_protocol(complaint).questions
        for option in question.options
    }
    options = [options_by_label[label] for label in labels]
    return build_triage_answer(complaint, options, PetContext(patient, TODAY), minimum_level)


def get_text(answer, kind):
    (section,) = [section for section in answer.sections if section.kind is kind]
    return " ".join(statement.text for statement in section.statements)


@pytest.mark.parametrize(
    ("complaint", "expected"),
    [
        ("bloat", "Luna needs a vet now."),
        ("ear-infection", "Luna should see a vet within 2 days."),
        ("missed-dose", "Luna should see a vet today."),
        ("single-vomit", "You can look after Luna at home for now."),
    ],
)
def test_answer_leads_with_the_verdict(complaint, expected):
    assert build_answer(complaint).text == expected


def test_complaint_without_a_protocol_is_never_safe_to_wait():
    assert build_answer("not-a-complaint").triage is TriageLevel.SOON


def test_wait_result_says_when_to_book_a_visit():
    assert "Book a visit if" in get_text(build_answer("mild-limp"), SectionKind.NEXT_STEPS)


def test_reply_shortens_the_window():
    assert build_answer("eye-infection", labels=["Yes, squinting or pawing"]).time_window == "Today"


def test_reply_switches_to_an_emergency():
    answer = build_answer("urinary-infection", CAT, ["Only drops, or nothing"])

    assert "blocked bladder" in get_text(answer, SectionKind.REASONS)


def test_most_urgent_reply_decides_the_result():
    answer = build_answer("single-vomit", labels=["On and off for days", "Quiet or off food"])

    assert answer.time_window == "Today"


def test_raised_result_drops_the_reassurance():
    answer = build_answer("single-vomit", labels=["Quiet or off food"])

    assert "passes by itself" not in get_text(answer, SectionKind.REASONS)


def test_reply_can_lower_the_level():
    answer = build_answer("missed-dose", labels=["Fleas, worms or a supplement"])

    assert answer.triage is TriageLevel.WAIT


def test_reply_cannot_lower_a_level_that_the_profile_raised():
    answer = build_answer("trembling", DIABETIC_DOG, ["Yes, and all else is normal"])

    assert answer.triage is TriageLevel.EMERGENCY


@pytest.mark.parametrize("minimum_level", list(TriageLevel))
@pytest.mark.parametrize(
    ("complaint", "labels"),
    [("single-vomit", []), ("missed-dose", ["Fleas, worms or a supplement"])],
)
def test_result_is_raised_to_the_minimum_level(complaint, labels, minimum_level):
    assert build_answer(complaint, DOG, labels, minimum_level).triage is minimum_level


@pytest.mark.parametrize(
    ("complaint", "patient"),
    [
        ("single-vomit", replace(DOG, age_months=2)),
        ("skipped-meal", DIABETIC_DOG),
        ("cough", replace(DOG, conditions=("mitral valve disease",))),
        ("eye-infection", replace(DOG, breed="Pug")),
        ("urinary-infection", CAT),
    ],
    ids=["age", "diabetes", "heart disease", "breed", "species"],
)
def test_profile_moves_the_visit_to_today(complaint, patient):
    assert build_answer(complaint, patient).time_window == "Today"


def test_breed_note_is_added_for_its_complaint():
    assert "Beagles are prone" in get_text(build_answer("ear-infection"), SectionKind.REASONS)


def test_known_epileptic_gets_the_duration_and_frequency_criteria():
    answer = build_answer("seizure", replace(DOG, conditions=("idiopathic epilepsy",)))

    assert "Over 5 minutes, or two in a day" in get_text(answer, SectionKind.REASONS)


@pytest.mark.parametrize(
    ("complaint", "expected"),
    [("bloat", "Give no food"), ("diabetic-crisis", "offer a small meal")],
)
def test_first_aid_is_specific_to_the_condition(complaint, expected):
    assert expected in get_text(build_answer(complaint), SectionKind.FIRST_AID)


@pytest.mark.parametrize(
    ("complaint", "expected"),
    [("toxin-chocolate", True), ("doubled-dose", True), ("fracture", False)],
)
def test_poison_line_is_offered_for_poisoning(complaint, expected):
    assert build_answer(complaint).offers_poison_line is expected


def test_emergency_summarizes_the_pet_for_the_vet():
    context = PetContext(
        replace(DIABETIC_DOG, allergies=("chicken",)),
        TODAY,
        weight_unit=WeightUnit.LB,
        medications=(Medication("Vetsulin", None, None),),
    )

    assert get_text(build_triage_answer("bloat", [], context), SectionKind.TELL_VET).endswith(
        "Beagle, spayed female, 5 years, 25.4 lb · allergic to chicken · has Diabetes"
        " · takes Vetsulin"
    )


def test_vet_summary_cites_the_record_of_a_positive_allergy_test():
    source = RecordSource("record-1", "Allergy panel", TODAY, "Beef: positive")
    context = PetContext(
        Patient(), TODAY, recorded_allergies=(RecordedAllergy("beef", True, source),)
    )

    summary = build_triage_answer("bloat", [], context).sections[-1].statements[-1]

    assert (summary.text, summary.sources) == ("Tested positive for beef", (source,))


def test_heat_question_is_asked_only_about_an_unspayed_female():
    spayed_questions = get_questions("thirst-weight-change", DOG)
    unspayed_questions = get_questions("thirst-weight-change", replace(DOG, neutered=False))

    added_texts = [entry.text for entry in unspayed_questions if entry not in spayed_questions]

    assert added_texts == ["Was {name} in heat in the last 4 months?"]


def test_checklist_lists_the_complaints_own_signs_before_the_common_ones():
    red_flag_ids = [entry.id for entry in get_red_flag_checklist("hairball", CAT)]

    assert red_flag_ids == ["breathing", "vomiting", "object", "collapse", "poison"]


def test_cannot_reach_vet_advice_still_says_when_to_go_now():
    answer = build_cannot_reach_vet_answer(PetContext(DOG, TODAY))

    assert "She struggles to breathe" in get_text(answer, SectionKind.GO_NOW)
