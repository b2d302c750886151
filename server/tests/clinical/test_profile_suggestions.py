import pytest

from pawlantern.clinical.context import Patient
from pawlantern.clinical.history import find_profile_suggestions


def list_values(text, **patient_fields):
    return [item.value for item in find_profile_suggestions(text, Patient(**patient_fields))]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she’s allergic to chicken and beef", ["chicken", "beef"]),
        ("He is allergic to penicillin so we use something else", ["penicillin"]),
        ("Turns out Luna has a wheat allergy", ["wheat"]),
        ("she was diagnosed with early kidney disease last week", ["Kidney disease"]),
        ("my diabetic cat won't eat", ["Diabetes"]),
        ("he's epileptic", ["Epilepsy"]),
    ],
)
def test_stated_fact_is_offered(text, expected):
    assert list_values(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "is she allergic to chicken?",
        "she isn't allergic to chicken",
        "I'm allergic to cats",
        "could she have diabetes",
        "the vet ruled out kidney disease",
        "I'm worried he has cancer",
        "my last dog had lymphoma",
    ],
)
def test_question_denial_or_guess_is_not_offered(text):
    assert list_values(text) == []


def test_fact_in_the_profile_is_not_offered_again():
    text = "she is diabetic. she is allergic to beef"
    assert list_values(text, allergies=("Beef",), conditions=("diabetes mellitus",)) == []
