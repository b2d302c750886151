import pytest
from pydantic import ValidationError

from pawlantern.clinical.answers import Statement, StatementTone
from pawlantern.clinical.context import Patient
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.wording import (
    DataStatement,
    KnownCondition,
    PatientCondition,
    fill_placeholders,
    has_condition,
    render_statements,
)


@pytest.mark.parametrize(
    ("patient", "expected"),
    [
        (Patient(name="Rex", sex=Sex.MALE), "He eats. Give him his food."),
        (Patient(name="Luna", sex=Sex.FEMALE), "She eats. Give her her food."),
        (Patient(name="Pip"), "Pip eats. Give them their food."),
        (Patient(species=Species.CAT), "Your cat eats. Give them their food."),
        (Patient(), "Your pet eats. Give them their food."),
    ],
)
def test_pronouns_agree_with_a_singular_verb(patient, expected):
    assert fill_placeholders("{they} eats. Give {them} {their} food.", patient) == expected


def test_only_a_placeholder_that_starts_a_sentence_is_capitalized():
    text = fill_placeholders("Watch {name}. {name} may rest.", Patient())

    assert text == "Watch your pet. Your pet may rest."


def test_braces_in_a_name_are_kept_as_text():
    assert fill_placeholders("Rest {name}.", Patient(name="{they}")) == "Rest {they}."


def test_unknown_placeholder_is_rejected():
    with pytest.raises(ValidationError, match="unknown placeholders"):
        DataStatement.model_validate("Rest {pet}.")


def test_unknown_source_is_rejected():
    with pytest.raises(ValidationError, match="not in the bibliography"):
        DataStatement.model_validate({"text": "Rest.", "sources": ["missing-2020"]})


def test_shorthand_key_sets_the_tone():
    statement = DataStatement.model_validate({"avoid": "No drops."})

    assert render_statements([statement], Patient()) == (
        Statement("No drops.", tone=StatementTone.AVOID),
    )


def test_statement_is_omitted_when_its_condition_fails():
    statement = DataStatement.model_validate({"text": "Purr.", "when": {"species": "cat"}})

    assert render_statements([statement], Patient(species=Species.DOG)) == ()


def test_source_about_another_species_is_not_cited():
    statement = DataStatement.model_validate(
        {"text": "Faints.", "sources": ["miller-1999-dog-syncope", "ferasin-2022-cat-syncope"]}
    )

    (rendered,) = render_statements([statement], Patient(species=Species.CAT))

    assert rendered.sources == ("ferasin-2022-cat-syncope",)


@pytest.mark.parametrize(
    ("condition", "patient", "expected"),
    [
        ({"under_age_months": 3}, Patient(age_months=0), True),
        ({"under_age_months": 3}, Patient(age_months=3), False),
        ({"under_age_months": 3}, Patient(), False),
        ({"min_age_months": 72}, Patient(age_months=72), True),
        ({"neutered": False}, Patient(neutered=False), True),
        ({"neutered": False}, Patient(), False),
        ({"senior": True}, Patient(species=Species.DOG, age_months=120), True),
        ({"senior": True}, Patient(species=Species.CAT, age_months=120), False),
        ({"breed_groups": ["flat-faced"]}, Patient(breed="frenchie"), True),
        ({"breed_groups": ["flat-faced"]}, Patient(breed="Beagle"), False),
        ({"species": "cat", "sex": "male"}, Patient(species=Species.CAT), False),
    ],
)
def test_condition_matches_only_known_values(condition, patient, expected):
    assert PatientCondition.model_validate(condition).matches(patient) is expected


@pytest.mark.parametrize(
    ("text", "condition", "expected"),
    [
        ("Diabetic", KnownCondition.DIABETES, True),
        ("diabetes insipidus", KnownCondition.DIABETES, False),
        ("CKD stage 2", KnownCondition.KIDNEY, True),
        ("adrenal tumor", KnownCondition.KIDNEY, False),
        ("heart murmur", KnownCondition.HEART, True),
        ("gallbladder sludge", KnownCondition.URINARY, False),
    ],
)
def test_condition_is_recognized_in_free_text(text, condition, expected):
    assert has_condition(Patient(conditions=(text,)), condition) is expected
