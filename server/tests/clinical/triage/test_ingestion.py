import pytest

from pawlantern.clinical.context import Patient
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.triage.ingestion import names_unfamiliar_object
from pawlantern.clinical.triage.reading import read_text

HARMLESS_WORDS = {"a", "some", "of", "napkin"}


def is_unfamiliar(text):
    return names_unfamiliar_object(read_text(text, Patient(species=Species.DOG)), HARMLESS_WORDS)


@pytest.mark.parametrize("text", ["she ate some of a figurine", "she drank from a carboy"])
def test_object_outside_the_harmless_words_is_unfamiliar(text):
    assert is_unfamiliar(text)


@pytest.mark.parametrize(
    "text",
    ["she ate a napkin", "she ate a napkin off the sideboard", "she ate an enormous carrot"],
)
def test_harmless_or_listed_object_is_familiar(text):
    assert not is_unfamiliar(text)


def test_unfamiliar_object_does_not_end_in_wait_without_an_answer(chat):
    chat.send("she ate a little bit of a figurine, acting normal", is_symptom_check=True)

    assert chat.finish().triage is not TriageLevel.WAIT


@pytest.mark.parametrize(
    "text",
    [
        "my amlodipine was on the table and now the bottle is in pieces on her bed",
        "found grandma's pill organizer chewed under the couch",
        "she swallowed one of my trazodone",
    ],
)
def test_raided_medicine_is_an_emergency(chat, text):
    assert chat.send(text).triage is TriageLevel.EMERGENCY
