"""Foods, plants, medicines, chemicals and objects that pets swallow, and how dangerous each is."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Annotated

from pydantic import BeforeValidator, Field

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import Patient
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import DataStatement, render_statements

WORD = re.compile(r"[^\W_]+(?:['’][^\W_]+)?")
MIN_COMPOUND_PART_LENGTH = 3
# Words of one name may be separated by these characters only, so no name spans two clauses.
NAME_SEPARATORS = " -&'’"


class Verdict(StrEnum):
    HARMLESS = "harmless"
    # An irritant, harmful only in quantity, or a medicine that vets also prescribe.
    CAUTION = "caution"
    # Swallowing it is an emergency.
    TOXIC = "toxic"


class SubstanceKind(StrEnum):
    FOOD = "food"
    PLANT = "plant"
    MEDICINE = "medicine"
    CHEMICAL = "chemical"
    OBJECT = "object"


def split_names(value: object) -> object:
    return [name.strip() for name in value.split(",")] if isinstance(value, str) else value


Names = Annotated[tuple[str, ...], BeforeValidator(split_names), Field(min_length=1)]


class SubstanceGroup(DataModel):
    """Substances that share a hazard. Each is a display name, then its aliases, comma-separated."""

    id: str
    kind: SubstanceKind
    dog: Verdict
    cat: Verdict
    # The triage complaint when the verdict is not harmless.
    complaint: str | None = None
    statements: tuple[DataStatement, ...] = Field(min_length=1)
    substances: tuple[Names, ...]

    def get_verdict(self, species: Species | None) -> Verdict:
        """Return the verdict for `species`, or the worse of the two for None."""
        if species is None:
            return max(self.dog, self.cat, key=list(Verdict).index)
        return self.dog if species is Species.DOG else self.cat


@dataclass(frozen=True)
class Substance:
    name: str
    group: SubstanceGroup


@dataclass(frozen=True)
class SubstanceMatch:
    """A substance, the character span of its name in the text, and its verdict for the species."""

    substance: Substance
    start: int
    end: int
    verdict: Verdict

    @property
    def complaint(self) -> str:
        group = self.substance.group
        if group.complaint and self.verdict is not Verdict.HARMLESS:
            return group.complaint
        is_plant = group.kind is SubstanceKind.PLANT
        return "harmless-plant-exposure" if is_plant else "harmless-ingestion"

    def render_statements(self, patient: Patient) -> tuple[Statement, ...]:
        return render_statements(self.substance.group.statements, patient)


class LookAlikes(DataModel):
    """Phrases that contain a substance's name but mean something else, such as "chocolate lab"."""

    phrases: Names


@cache
def load_substance_groups() -> list[SubstanceGroup]:
    return load_entries("substances/*.yaml", SubstanceGroup)


def normalize_word(word: str) -> str:
    return word.lower().replace("'", "").replace("’", "")


def split_words(name: str) -> tuple[str, ...]:
    return tuple(normalize_word(word) for word in WORD.findall(name))


def list_inflections(name: str) -> list[tuple[str, ...]]:
    """Return the words of `name` as written, in the plural, and run together."""
    *words, last_word = split_words(name)
    forms = [last_word, f"{last_word}s"]
    if last_word.endswith(("o", "s", "ch", "sh")):
        forms.append(f"{last_word}es")
    elif last_word.endswith("y"):
        forms.append(f"{last_word[:-1]}ies")
    inflections = [(*words, form) for form in forms]
    # Owners run two-word names together, as in "ratbait".
    is_compound = len(words) == 1 and min(len(words[0]), len(last_word)) >= MIN_COMPOUND_PART_LENGTH
    return inflections + [(words[0] + form,) for form in forms if is_compound]


@cache
def index_substances() -> dict[tuple[str, ...], Substance | None]:
    """Map the words of each name to its substance, and those of each look-alike to None."""
    index: dict[tuple[str, ...], Substance | None] = {}
    for group in load_substance_groups():
        for names in group.substances:
            substance = Substance(names[0], group)
            index |= {words: substance for name in names for words in list_inflections(name)}
    for look_alikes in load_entries("substance-look-alikes.yaml", LookAlikes):
        index |= {words: None for name in look_alikes.phrases for words in list_inflections(name)}
    return index


@cache
def index_name_lengths() -> dict[str, int]:
    """Map each word that starts a name to the word count of the longest such name."""
    return {words[0]: len(words) for words in sorted(index_substances(), key=len)}


def find_names(text: str) -> Iterator[tuple[int, int, Substance | None]]:
    """Yield the span and the substance of the longest name that starts at each word of `text`."""
    index, name_lengths = index_substances(), index_name_lengths()
    tokens = list(WORD.finditer(text))
    words = [normalize_word(token[0]) for token in tokens]
    for position, word in enumerate(words):
        for stop in range(min(position + name_lengths.get(word, 0), len(words)), position, -1):
            key = tuple(words[position:stop])
            start, end = tokens[position].start(), tokens[stop - 1].end()
            if key in index and not WORD.sub("", text[start:end]).strip(NAME_SEPARATORS):
                yield start, end, index[key]
                break


def find_substances(text: str, species: Species | None) -> list[SubstanceMatch]:
    """Return the substances that `text` mentions, in order. The longest name at a position wins.

    A harmless name gives way to one that overlaps its end, as in "cooked chicken bones".
    """
    matches: list[SubstanceMatch] = []
    consumed_end = 0
    for start, end, substance in find_names(text):
        if start < consumed_end:
            follows_harmless = (
                matches
                and matches[-1].end == consumed_end
                and matches[-1].verdict is Verdict.HARMLESS
            )
            if end <= consumed_end or not follows_harmless:
                continue
            matches.pop()
        consumed_end = end
        if substance:
            matches.append(
                SubstanceMatch(substance, start, end, substance.group.get_verdict(species))
            )
    return matches
