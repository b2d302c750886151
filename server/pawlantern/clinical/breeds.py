"""Dog and cat breeds, the names that owners type for them, and their cited health risks."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, Field

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.literature import PublicationId
from pawlantern.clinical.terms import Species

MAX_WORDS_IN_NAME = 6


class BreedGroup(StrEnum):
    TOY = "toy"
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    GIANT = "giant"
    FLAT_FACED = "flat-faced"
    DEEP_CHESTED = "deep-chested"
    LONG_BACKED = "long-backed"
    LONG_HAIRED = "long-haired"


class Breed(DataModel):
    name: str
    species: Species
    aliases: tuple[str, ...] = ()
    groups: tuple[BreedGroup, ...] = ()
    # Set only where appending "s" to `name` is wrong.
    plural: str | None = None

    @property
    def plural_name(self) -> str:
        return self.plural or f"{self.name}s"


@dataclass(frozen=True)
class BreedMatch:
    """A breed and the character span of its name in the searched text."""

    breed: Breed
    start: int
    end: int


@cache
def load_breeds() -> dict[str, Breed]:
    return {breed.name: breed for breed in load_entries("breeds/*-breeds.yaml", Breed)}


def check_breed_name(breed_name: str) -> str:
    if breed_name not in load_breeds():
        raise ValueError(f"breed_name {breed_name!r} is not in the breed list")
    return breed_name


BreedName = Annotated[str, AfterValidator(check_breed_name)]


class RiskNote(DataModel):
    """A cited health risk. `{breeds}` in `text` is replaced by the plural of the pet's breed."""

    breeds: tuple[BreedName, ...]
    complaints: tuple[str, ...] = ()
    text: str
    sources: tuple[PublicationId, ...] = Field(min_length=1)


@cache
def load_risk_notes() -> list[RiskNote]:
    return load_entries("breeds/risk-notes.yaml", RiskNote)


class Predisposition(DataModel):
    """`problems` completes the sentence "Beagles are prone to ..."."""

    breeds: tuple[BreedName, ...]
    problems: str


@cache
def load_predispositions() -> dict[str, str]:
    """Return the problems of each breed, by its name."""
    entries = load_entries("breeds/predispositions.yaml", Predisposition)
    return {name: entry.problems for entry in entries for name in entry.breeds}


def normalize_name(text: str) -> str:
    """Return the lower-case ASCII letters of `text`, so that spacing and accents do not matter."""
    return re.sub(r"[^a-z]", "", unicodedata.normalize("NFKD", text).lower())


@cache
def index_breeds_by_alias() -> dict[str, Breed]:
    breeds = load_breeds().values()
    return {normalize_name(breed.plural_name): breed for breed in breeds} | {
        normalize_name(alias): breed for breed in breeds for alias in (breed.name, *breed.aliases)
    }


def find_breed_matches(text: str, species: Species | None = None) -> list[BreedMatch]:
    """Return the breeds named in `text`, in order. The longest name at a position wins."""
    words = list(re.finditer(r"[^\W\d_]+", text))
    matches: list[BreedMatch] = []
    for index, first_word in enumerate(words):
        if matches and first_word.start() < matches[-1].end:
            continue
        for last_word in reversed(words[index : index + MAX_WORDS_IN_NAME]):
            alias = normalize_name(text[first_word.start() : last_word.end()])
            breed = index_breeds_by_alias().get(alias)
            if breed and species in (None, breed.species):
                matches.append(BreedMatch(breed, first_word.start(), last_word.end()))
                break
    return matches


def find_breed(text: str | None, species: Species | None = None) -> Breed | None:
    """Return the first breed named in `text`, such as the Labrador Retriever for "lab mix"."""
    matches = find_breed_matches(text or "", species)
    return matches[0].breed if matches else None


def get_risk_statements(breed: Breed, complaint: str | None = None) -> list[Statement]:
    """Return the breed's risk notes that are linked to `complaint`, or all of them for None."""
    return [
        Statement(note.text.format(breeds=breed.plural_name), note.sources)
        for note in load_risk_notes()
        if breed.name in note.breeds and (complaint is None or complaint in note.complaints)
    ]
