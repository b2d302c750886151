"""The ingredient table in `data/nutrition`, indexed by phrase."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from pydantic import model_validator

from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.literature import PublicationId
from pawlantern.clinical.nutrition.words import get_phrase_key
from pawlantern.clinical.substances import Names
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import Template


class IngredientRating(StrEnum):
    GOOD = "good"
    CAUTION = "caution"
    AVOID = "avoid"

    @property
    def severity(self) -> int:
        return list(IngredientRating).index(self)


class SourceDisclosure(StrEnum):
    NAMED = "named"
    UNNAMED = "unnamed"
    FLAVORING = "flavoring"


class Origin(StrEnum):
    MEAT = "meat"
    SEAFOOD = "seafood"
    OTHER = "other"


class WordRole(StrEnum):
    DESCRIPTOR = "descriptor"
    NOT_FOOD = "not-food"


class Judgment(DataModel):
    rating: IngredientRating
    reason: Template
    sources: tuple[PublicationId, ...] = ()


class RatingRule(Judgment):
    concern: str | None = None
    species: Species | None = None


class IngredientRow(DataModel):
    names: Names
    allergens: tuple[str, ...]

    @model_validator(mode="before")
    @classmethod
    def expand_shorthand(cls, value: str | dict[str, str]) -> dict[str, object]:
        if isinstance(value, str):
            return {"names": value, "allergens": value.split(",")[:1]}
        [(allergens, names)] = value.items()
        return {"names": names, "allergens": allergens.split(" + ")}


class IngredientGroup(Judgment):
    id: str
    source: SourceDisclosure = SourceDisclosure.NAMED
    is_toxic: bool = False
    is_supplement: bool = False
    rules: tuple[RatingRule, ...] = ()
    ingredients: tuple[IngredientRow, ...] = ()


class Part(DataModel):
    names: Names
    groups: dict[Origin, str | None]
    alone: str


class WordList(DataModel):
    role: WordRole
    phrases: Names


class AllergenFamily(DataModel):
    name: str
    members: Names
    related: Names | None = None


@dataclass(frozen=True)
class Ingredient:
    name: str
    allergens: tuple[str, ...]
    group: IngredientGroup

    @property
    def origin(self) -> Origin:
        families = get_allergen_families(self.allergens[0])
        return next((origin for origin in Origin if origin in families), Origin.OTHER)

    @property
    def is_common_allergen(self) -> bool:
        """Whether this is a named food that belongs to an allergen family, or is egg or dairy."""
        allergen = self.allergens[0]
        is_listed = len(get_allergen_families(allergen)) > 1 or allergen in ("egg", "dairy")
        return is_listed and self.group.source is SourceDisclosure.NAMED

    def is_kind_of(self, other: "Ingredient") -> bool:
        return other.name in get_allergen_families(self.allergens[0])


Meaning = Ingredient | Part | WordRole


@cache
def load_groups() -> dict[str, IngredientGroup]:
    groups = load_entries("nutrition/ingredients/*.yaml", IngredientGroup)
    return {group.id: group for group in groups}


@cache
def load_families() -> list[AllergenFamily]:
    return load_entries("nutrition/allergens.yaml", AllergenFamily)


@cache
def get_allergen_families(allergen: str) -> frozenset[str]:
    """Return `allergen` and every family that contains it, directly or not."""
    parents = [family.name for family in load_families() if allergen in family.members]
    return frozenset([allergen]).union(*map(get_allergen_families, parents))


def list_phrases() -> list[tuple[str, Meaning]]:
    phrases: list[tuple[str, Meaning]] = []
    for word_list in load_entries("nutrition/words.yaml", WordList):
        phrases += ((phrase, word_list.role) for phrase in word_list.phrases)
    for part in load_entries("nutrition/parts.yaml", Part):
        phrases += ((name, part) for name in part.names)
    for group in load_groups().values():
        for row in group.ingredients:
            ingredient = Ingredient(row.names[0], row.allergens, group)
            phrases += ((name, ingredient) for name in row.names)
    return phrases


@cache
def index_phrases() -> dict[tuple[str, ...], Meaning]:
    index: dict[tuple[str, ...], Meaning] = {}
    for phrase, meaning in list_phrases():
        if index.setdefault(get_phrase_key(phrase), meaning) != meaning:
            raise ValueError(f"phrase {phrase!r} has two meanings in the ingredient table")
    return index


def get_ingredient(name: str) -> Ingredient:
    meaning = index_phrases().get(get_phrase_key(name))
    if not isinstance(meaning, Ingredient):
        raise KeyError(f"name {name!r} is not an ingredient")
    return meaning
