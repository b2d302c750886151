"""Properties that hold for every protocol."""

import re
from dataclasses import replace
from datetime import date
from functools import cache

import pytest
from pydantic import ValidationError

from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.data_files import DATA_DIRECTORY, load_entries
from pawlantern.clinical.protocols import (
    Protocol,
    assess_complaint,
    build_triage_answer,
    get_questions,
    get_red_flag_checklist,
    load_protocols,
)
from pawlantern.clinical.protocols.catalog import load_red_flags
from pawlantern.clinical.terms import Sex, Species, TriageLevel

TODAY = date(2027, 1, 10)
DOG = Patient("Luna", Species.DOG, None, 60, Sex.FEMALE, neutered=True, weight_kg=11.5)
CAT = Patient("Milo", Species.CAT, None, 40, Sex.MALE, neutered=True, weight_kg=4.2)
CONDITIONS = ("diabetes", "epilepsy", "heart disease", "kidney disease", "Addison's")
PATIENTS = (
    DOG,
    CAT,
    Patient(),
    replace(DOG, age_months=2, neutered=False),
    replace(CAT, age_months=1, sex=Sex.UNKNOWN),
    replace(CAT, age_months=170, breed="Persian"),
    *(replace(DOG, breed="Dachshund", conditions=(condition,)) for condition in CONDITIONS),
)
MAX_WORD_COUNT = 135


def list_options(complaint, patient):
    return [option for entry in get_questions(complaint, patient) for option in entry.options]


def list_statements(answer):
    return [statement for section in answer.sections for statement in section.statements]


def build_answer(complaint, patient, options=()):
    return build_triage_answer(complaint, options, PetContext(patient, TODAY))


@cache
def render_all_texts():
    """Return the text of every protocol, for each of `PATIENTS` and each single reply."""
    answers = [
        build_answer(complaint, patient, options)
        for complaint in load_protocols()
        for patient in PATIENTS
        for options in [[], *([option] for option in list_options(complaint, patient))]
    ]
    statement_texts = {entry.text for answer in answers for entry in list_statements(answer)}
    return statement_texts | {answer.text for answer in answers}


def find_texts(pattern):
    return [text for text in render_all_texts() if re.search(pattern, text, re.IGNORECASE)]


def test_every_training_label_has_a_protocol_of_its_level():
    labels = {
        tuple(line.split("\t")[:2])
        for path in DATA_DIRECTORY.glob("training/*.tsv")
        for line in path.read_text().splitlines()[1:]
        if not line.startswith("none\t")
    }

    assert labels <= {(entry.level, entry.complaint) for entry in load_protocols().values()}


def test_no_complaint_has_two_protocols():
    assert len(load_entries("protocols/*.yaml", Protocol)) == len(load_protocols())


def test_every_referenced_complaint_has_a_protocol():
    referenced = set()
    for protocol in load_protocols().values():
        options = [option for question in protocol.questions for option in question.options]
        referenced |= {entry.complaint for entry in (*options, *protocol.modifiers)}
        referenced |= set(protocol.related)

    assert referenced - {None} <= set(load_protocols())


def test_every_red_flag_is_on_a_checklist():
    used_ids = {flag_id for entry in load_protocols().values() for flag_id in entry.red_flags}

    assert used_ids == set(load_red_flags())


def test_every_checklist_item_gives_an_emergency():
    levels = {
        assess_complaint(complaint, [red_flag], patient).level
        for complaint in load_protocols()
        for patient in PATIENTS
        for red_flag in get_red_flag_checklist(complaint, patient)
    }

    assert levels == {TriageLevel.EMERGENCY}


@pytest.mark.parametrize("patient", [DOG, CAT, Patient(), replace(DOG, age_months=150)])
def test_healthy_adult_keeps_the_protocols_level_without_replies(patient):
    changed = [
        complaint
        for complaint, protocol in load_protocols().items()
        if build_answer(complaint, patient).triage is not protocol.level
    ]

    assert changed == []


def test_only_the_listed_complaints_can_be_lowered_by_a_reply():
    lowered = {
        complaint
        for complaint in load_protocols()
        for patient in PATIENTS
        for option in list_options(complaint, patient)
        if assess_complaint(complaint, [option], patient).level.urgency
        < assess_complaint(complaint, [], patient).level.urgency
    }

    assert lowered == {"missed-dose", "trembling", "unknown-ingestion"}


def test_every_answer_opens_with_reasons():
    first_section_kinds = {
        build_answer(complaint, patient, options).sections[0].kind
        for complaint in load_protocols()
        for patient in PATIENTS
        for options in [[], *([option] for option in list_options(complaint, patient))]
    }

    assert first_section_kinds == {"reasons"}


def test_no_placeholder_is_left_in_an_answer():
    assert find_texts(r"[{}]") == []


def test_every_statement_is_a_complete_sentence():
    vet_summary = re.compile(r"(Dog|Cat|Persian|Dachshund), ")
    texts = [text for text in render_all_texts() if not vet_summary.match(text)]

    assert [text for text in texts if not re.fullmatch(r"[A-Z].*\.", text)] == []


def test_no_answer_gives_a_medicine_dose():
    assert find_texts(r"\d ?(mg|mcg|ml|cc|units?|tablets?|pills?)\b|(tea|table)spoon|per kg") == []


@pytest.mark.parametrize(
    "pattern",
    [r"(make|induce)\b.{0,20}\b(vomit|sick)|peroxide|salt water", r"double up|repeat the dose"],
    ids=["inducing vomiting", "catch-up dose"],
)
def test_harmful_action_appears_only_as_a_prohibition(pattern):
    assert {text.split()[0] for text in find_texts(pattern)} == {"Don’t"}


@pytest.mark.parametrize("patient", [DOG, CAT])
def test_at_least_95_percent_of_protocols_cite_a_source(patient):
    cited_count = sum(
        any(statement.sources for statement in list_statements(build_answer(complaint, patient)))
        for complaint in load_protocols()
    )

    assert cited_count / len(load_protocols()) >= 0.95


@pytest.mark.parametrize("patient", [DOG, CAT])
def test_answers_stay_under_the_word_limit(patient):
    word_counts = {
        complaint: sum(
            len(s.text.split()) for s in list_statements(build_answer(complaint, patient))
        )
        for complaint in load_protocols()
    }

    assert [complaint for complaint, count in word_counts.items() if count > MAX_WORD_COUNT] == []


def test_soon_protocol_without_a_window_is_rejected():
    fields = {"complaint": "cough", "title": "Cough", "level": "soon", "red_flags": ["breathing"]}

    with pytest.raises(ValidationError, match="requires window"):
        Protocol.model_validate({**fields, "reasons": ["Coughs."], "steps": ["Rest."]})
