"""Which animal a message is about, and whether it says that anything is wrong."""

from collections.abc import Iterable

from pawlantern.clinical.context import Patient
from pawlantern.clinical.terms import Species
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.scope import Scope

OPENING_LENGTH = 20
CONTINUATION_WORDS = frozenset({"also", "too", "now", "still", "again", "actually"})


def find_other_animal(reading: Reading, pet: Patient) -> Species | None:
    """Return the species of the message's subject, if that is not `pet`.

    The subject is the first animal that the text refers to. A message that names `pet` is about it.
    """
    matches = reading.index.matches
    if "ANIMAL_PHRASE" not in matches or pet.species is None or names_pet(reading, pet):
        return None
    phrase = matches["ANIMAL_PHRASE"][0]
    noun = phrase[-1]

    def includes_noun(concept: str) -> bool:
        return any(noun in match for match in matches.get(concept, ()))

    follows_pronoun = any(match[0] < noun for match in matches.get("PET_PRONOUN", ()))
    if follows_pronoun or includes_noun("BYSTANDER_ANIMAL"):
        return None
    species = Species.CAT if includes_noun("CAT_WORD") else Species.DOG
    return species if species is not pet.species or includes_noun("SECOND_ANIMAL") else None


def is_about_unsupported_species(reading: Reading) -> bool:
    """Tell whether the subject is a pet such as "my hamster", with no dog or cat in the text."""
    matches = reading.index.matches
    pet_name = (reading.patient.name or "").lower()
    if "OTHER_ANIMAL" not in matches or {"CAT_WORD", "DOG_WORD", pet_name} & matches.keys():
        return False
    start = matches["OTHER_ANIMAL"][0][0]
    earlier_subjects = (*matches.get("PET_PRONOUN", ()), *matches.get("MOUTHED", ()))
    return all(match[0] > start for match in earlier_subjects)


def opens_with_death(reading: Reading) -> bool:
    """Tell whether the text opens with a pet's death, and mentions no animal that is alive."""
    matches = reading.index.matches
    return "SURVIVING_ANIMAL" not in matches and any(
        match[0] < OPENING_LENGTH
        and reading.scopes.get_scope(match) in (Scope.AFFIRMED, Scope.PAST)
        for match in matches.get("BEREAVEMENT", ())
    )


def names_pet(reading: Reading, pet: Patient) -> bool:
    return (pet.name or "").lower() in reading.index.matches


def continues_previous_subject(reading: Reading, pet: Patient) -> bool:
    """Tell whether the text adds to the last result without naming an animal: "she also limps"."""
    matches = reading.index.matches
    names_animal = "ANIMAL_PHRASE" in matches or names_pet(reading, pet)
    return not names_animal and not CONTINUATION_WORDS.isdisjoint(matches)


def consists_of(reading: Reading, symbols: Iterable[str]) -> bool:
    """Tell whether every token of `reading` is part of a match of one of `symbols`."""
    matches = (match for symbol in symbols for match in reading.index.matches.get(symbol, ()))
    return len({index for match in matches for index in match}) == len(reading.tokens)


def is_only_reassurance(reading: Reading) -> bool:
    """Tell whether the text holds nothing but phrases such as "no seizures, breathing fine"."""
    pet_name = (reading.patient.name or "").lower()
    symbols = ("REASSURANCE", "DENIAL_FILLER", "STATEMENT_START", pet_name)
    return "REASSURANCE" in reading.index.matches and consists_of(reading, symbols)
