"""The foods in a chat message that touch one of the pet's allergies."""

import re
from dataclasses import dataclass

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.nutrition.allergies import (
    Allergy,
    AllergyMatch,
    Relation,
    match_allergies,
    render_diet_trial_note,
)
from pawlantern.clinical.nutrition.matching import find_phrases
from pawlantern.clinical.nutrition.table import Ingredient
from pawlantern.clinical.phrases import join_words
from pawlantern.clinical.substances import SubstanceMatch, Verdict, find_substances
from pawlantern.clinical.wording import fill_placeholders

FEEDING_CUE = re.compile(
    r"\b(eat\w*|ate|feed\w*|fed|giv(e|ing)|gave|have|had|try\w*|foods?|diets?|kibbles?|treats?"
    r"|chews?|meals?|dinner|breakfast|snacks?|recipe|formula|flavou?r\w*|switch\w*|b(uy|ought)\w*"
    r"|safe|ok|okay|fine|alright|good|bad|healthy|allowed|suitable|ingredients?|contains?|drink\w*"
    r"|dr[au]nk|stole|lick\w*|got into|shar(e|ing)|offer\w*|add\w*|cook\w*|(what|how) about)\b",
    re.IGNORECASE,
)
# The owner names the allergy itself, which is not a plan to feed the allergen.
STATED_ALLERGY = re.compile(
    r"\b(allerg\w+|intoleran\w+|positive) (to|for) \w+(,? (and|or) \w+|, \w+(?=,| and| or))*"
    r"|\w+ (allerg(y|ies)|intolerance)",
    re.IGNORECASE,
)
MAX_BARE_MENTION_WORD_COUNT = 6


@dataclass(frozen=True)
class FoodMention:
    name: str
    match: AllergyMatch


def is_conflict(mention: FoodMention) -> bool:
    return mention.match.relation.is_conflict


def find_mentions(text: str, context: PetContext, allergies: list[Allergy]) -> list[FoodMention]:
    """Return the foods in `text` that touch an allergy, if the text is about feeding."""
    is_bare_mention = len(text.split()) <= MAX_BARE_MENTION_WORD_COUNT
    if not allergies or not (is_bare_mention or FEEDING_CUE.search(text)):
        return []
    if context.patient.name:
        # A pet called Peanut or Tuna is not a food.
        text = re.sub(rf"\b{re.escape(context.patient.name)}\b", ",", text)
    return match_foods(STATED_ALLERGY.sub(",", text), allergies)


def match_foods(text: str, allergies: list[Allergy]) -> list[FoodMention]:
    """Parts are ignored here, because "liver" and "heart" in a sentence are usually the pet's."""
    return [
        FoodMention(phrase.meaning.name, match)
        for phrase in find_phrases(text)
        if isinstance(phrase.meaning, Ingredient)
        for match in match_allergies(phrase.meaning.name, (phrase.meaning,), allergies)
    ]


def format_allergy_warning(mentions: list[FoodMention], patient: Patient) -> str:
    allergens = join_words(list(dict.fromkeys(item.match.allergy.allergen for item in mentions)))
    if not is_conflict(mentions[0]):
        return (
            f"{fill_placeholders('Take care, because of {name}’s', patient)} {allergens} allergy."
        )
    return f"{fill_placeholders('{name} should avoid foods with', patient)} {allergens}."


def explain_mentions(mentions: list[FoodMention], patient: Patient) -> tuple[Statement, ...]:
    """State each allergy once, by its strongest link to the message."""
    statements: dict[Allergy, Statement] = {}
    for mention in sorted(mentions, key=lambda item: item.match.relation, reverse=True):
        allergy = mention.match.allergy
        name, allergen = mention.name.capitalize(), allergy.allergen
        link = {
            Relation.SOURCE: "" if allergen in mention.name else f"{name} counts as {allergen}.",
            Relation.RELATED_FOOD: f"{name} is a related food, and some pets react to both.",
        }.get(mention.match.relation, f"{name} may contain {allergen}.")
        text = f"{allergy.describe_finding(patient)} {link}".strip()
        statements.setdefault(allergy, Statement(text, allergy.records))
    return (*statements.values(), *render_diet_trial_note(list(statements), patient))


def find_harmless_allergens(
    text: str, patient: Patient, allergies: list[Allergy]
) -> list[SubstanceMatch]:
    """Return the pet's allergens in `text` that the substance list calls safe for its species."""
    return [
        match
        for match in find_substances(text, patient.species)
        if match.verdict is Verdict.HARMLESS
        and any(map(is_conflict, match_foods(text[match.start : match.end], allergies)))
    ]
