"""A pet's food allergies, and how an ingredient relates to each."""

import re
from dataclasses import dataclass
from enum import IntEnum

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import Patient, PetContext, RecordSource
from pawlantern.clinical.nutrition.matching import identify_ingredient
from pawlantern.clinical.nutrition.table import (
    Ingredient,
    SourceDisclosure,
    get_allergen_families,
    load_families,
)
from pawlantern.clinical.nutrition.words import get_phrase_key
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

LIST_SEPARATOR = re.compile(r"[,;/&+\n()]|\b(?:and|or|but)\b|(?=\bnot\b)")
# Allergy panels list "rye grass", "duck feathers" and "lamb's quarters" beside the foods.
NOT_FOOD = re.compile(
    r"pollen|grass\b(?![ -]fed)|dander|feather|wool|epitheli|mites?\b|\bweed|tree\b(?! nut)|quarter"
    r"|sorrel|malassezia|smut|sting|bite|saliva|\b(not|ok|okay|fine)\b"
)
FILLER = re.compile(r"\b(allerg\w+|intoleran\w+|sensitiv\w+|to)\b")
MAX_CITED_RECORD_COUNT = 2
DIET_TRIAL_STATEMENT = DataStatement(
    text="A blood test can be wrong about foods, so only a diet trial confirms a food allergy.",
    sources=("mueller-2017-food-allergy-tests",),
)


class Relation(IntEnum):
    """How an ingredient relates to an allergen, from the weakest link to the strongest."""

    RELATED_FOOD = 1
    FLAVORING = 2
    POSSIBLE_SOURCE = 3
    SOURCE = 4

    @property
    def is_conflict(self) -> bool:
        return self >= Relation.POSSIBLE_SOURCE


@dataclass(frozen=True)
class Allergy:
    allergen: str
    records: tuple[RecordSource, ...]
    # True when the only evidence on record is a blood panel.
    is_blood_test_result: bool

    def describe_finding(self, patient: Patient) -> str:
        verb = "tested positive for" if self.is_blood_test_result else "is allergic to"
        return f"{fill_placeholders('{name}', patient)} {verb} {self.allergen}."


@dataclass(frozen=True)
class AllergyMatch:
    allergy: Allergy
    relation: Relation


def parse_allergens(text: str) -> list[str]:
    """Return the allergens in an allergy as typed, such as "Beef & lamb" or "dairy products"."""
    allergens = []
    for name in LIST_SEPARATOR.split(text.lower()):
        if NOT_FOOD.search(name):
            continue
        ingredients = identify_ingredient(name).ingredients
        # A name that the table lacks can still be matched word for word on a label.
        typed_name = " ".join(FILLER.sub("", name).split())
        allergens += [item for entry in ingredients for item in entry.allergens] or [typed_name]
    return list(filter(None, allergens))


def collect_allergies(context: PetContext) -> list[Allergy]:
    """Merge the profile's allergies with those in the records."""
    records_by_allergen: dict[str, list[RecordSource]] = {
        allergen: [] for text in context.patient.allergies for allergen in parse_allergens(text)
    }
    diagnosed_allergens = set()
    for recorded in context.recorded_allergies:
        for allergen in parse_allergens(recorded.allergen):
            records_by_allergen.setdefault(allergen, []).append(recorded.source)
            if not recorded.is_blood_test_result:
                diagnosed_allergens.add(allergen)
    return [
        Allergy(
            allergen,
            tuple(dict.fromkeys(records))[:MAX_CITED_RECORD_COUNT],
            is_blood_test_result=bool(records) and allergen not in diagnosed_allergens,
        )
        for allergen, records in records_by_allergen.items()
    ]


def find_relation(ingredient: Ingredient, allergen: str) -> Relation | None:
    is_member = any(allergen in get_allergen_families(item) for item in ingredient.allergens)
    is_family = not get_allergen_families(allergen).isdisjoint(ingredient.allergens)
    disclosure = ingredient.group.source
    if not (is_member or is_family):
        is_related = disclosure is SourceDisclosure.NAMED and any(
            {allergen, ingredient.allergens[0]} <= set(family.related or ())
            for family in load_families()
        )
        return Relation.RELATED_FOOD if is_related else None
    if disclosure is SourceDisclosure.FLAVORING:
        return Relation.FLAVORING
    is_certain = disclosure is SourceDisclosure.NAMED or ingredient.allergens == (allergen,)
    return Relation.SOURCE if is_member and is_certain else Relation.POSSIBLE_SOURCE


def match_allergies(
    name: str, ingredients: tuple[Ingredient, ...], allergies: list[Allergy]
) -> list[AllergyMatch]:
    """Return the allergies that the food `name`, made of `ingredients`, touches, worst first."""
    matches = []
    for allergy in allergies:
        relations = [find_relation(ingredient, allergy.allergen) for ingredient in ingredients]
        if is_unlisted_allergen_in(name, allergy.allergen):
            relations.append(Relation.SOURCE)
        if relation := max(filter(None, relations), default=None):
            matches.append(AllergyMatch(allergy, relation))
    return sorted(matches, key=lambda match: match.relation, reverse=True)


def is_unlisted_allergen_in(name: str, allergen: str) -> bool:
    allergen_words = set(get_phrase_key(allergen))
    is_named = bool(allergen_words) and allergen_words <= set(get_phrase_key(name))
    if not is_named:
        return False
    identity = identify_ingredient(allergen)
    return bool(identity.unknown_words) and not identity.ingredients


def explain_match(match: AllergyMatch, name: str, patient: Patient) -> Statement:
    """Say why the food `name` matters for the allergy, citing the records that list it."""
    allergen = match.allergy.allergen
    finding = match.allergy.describe_finding(patient)
    is_obvious = set(get_phrase_key(allergen)) <= set(get_phrase_key(name))
    link = {
        Relation.SOURCE: "" if is_obvious else f"This is a source of {allergen}.",
        Relation.POSSIBLE_SOURCE: f"The source isn’t named, so it may contain {allergen}.",
        Relation.FLAVORING: f"The source isn’t named, so it may be {allergen}.",
        Relation.RELATED_FOOD: "This is a related food, and some pets react to both.",
    }[match.relation]
    return Statement(f"{finding} {link}".strip(), match.allergy.records)


def render_diet_trial_note(allergies: list[Allergy], patient: Patient) -> tuple[Statement, ...]:
    has_blood_test = any(allergy.is_blood_test_result for allergy in allergies)
    return render_statements([DIET_TRIAL_STATEMENT] if has_blood_test else [], patient)
