"""The assessment of a whole ingredient list for one pet."""

from dataclasses import dataclass
from enum import StrEnum

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.care_topics.estimates import Estimate, build_estimate
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.nutrition.allergies import collect_allergies, render_diet_trial_note
from pawlantern.clinical.nutrition.concerns import ActiveConcern, find_concerns
from pawlantern.clinical.nutrition.label import parse_label
from pawlantern.clinical.nutrition.rating import RatedIngredient, mark_containers, rate_ingredient
from pawlantern.clinical.nutrition.table import IngredientRating
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

TOXIC_NOTE = DataStatement(
    text="If {name} has already eaten this, call your vet or a pet poison line now."
)
UNDECLARED_NOTE = DataStatement(
    text="Pet foods often contain things that the label doesn’t list, so watch for a reaction.",
    sources=("olivry-2018-label-discrepancies",),
)
TRANSITION_NOTE = DataStatement(
    text="If this food is new, spread the change over 4 to 7 days to make an upset less likely.",
    sources=("cline-2021-aaha-nutrition-guidelines",),
)


class FoodVerdict(StrEnum):
    SUITABLE = "suitable"
    CAUTION = "caution"
    UNSUITABLE = "unsuitable"
    TOXIC = "toxic"

    @property
    def is_rejected(self) -> bool:
        return self in (FoodVerdict.UNSUITABLE, FoodVerdict.TOXIC)


HEADLINES = {
    FoodVerdict.SUITABLE: "A good fit for {name}",
    FoodVerdict.CAUTION: "Some cautions for {name}",
    FoodVerdict.UNSUITABLE: "Not right for {name}",
    FoodVerdict.TOXIC: "Not safe for {name}",
}


@dataclass(frozen=True)
class FoodAssessment:
    verdict: FoodVerdict
    headline: str
    # Allergy conflicts first, then by falling severity, and otherwise in label order.
    ingredients: tuple[RatedIngredient, ...]
    notes: tuple[Statement, ...]


def assess_food(label_text: str, context: PetContext) -> FoodAssessment | None:
    """Rate the ingredients in `label_text`. Return None if it names no known ingredient."""
    allergies, concerns = collect_allergies(context), find_concerns(context)
    ingredients = [
        rate_ingredient(item, context.patient, allergies, concerns)
        for item in parse_label(label_text)
    ]
    ingredients = mark_containers(ingredients)
    verdict = decide_verdict(ingredients)
    has_known_ingredient = any(rated.item.identity.is_recognized for rated in ingredients)
    if not (verdict.is_rejected or has_known_ingredient):
        return None
    ingredients.sort(key=lambda rated: (not rated.conflicts, -rated.rating.severity))
    if verdict.is_rejected:
        notes = build_rejection_notes(ingredients, context)
    else:
        notes = build_feeding_notes(context, concerns, has_allergies=bool(allergies))
    headline = fill_placeholders(HEADLINES[verdict], context.patient)
    return FoodAssessment(verdict, headline, tuple(ingredients), notes)


def decide_verdict(ingredients: list[RatedIngredient]) -> FoodVerdict:
    ratings = {rated.rating for rated in ingredients}
    if any(rated.is_toxic for rated in ingredients):
        return FoodVerdict.TOXIC
    if IngredientRating.AVOID in ratings:
        return FoodVerdict.UNSUITABLE
    return FoodVerdict.CAUTION if IngredientRating.CAUTION in ratings else FoodVerdict.SUITABLE


def build_rejection_notes(
    ingredients: list[RatedIngredient], context: PetContext
) -> tuple[Statement, ...]:
    is_toxic = any(rated.is_toxic for rated in ingredients)
    allergies = [match.allergy for rated in ingredients for match in rated.conflicts]
    return (
        *render_statements([TOXIC_NOTE] if is_toxic else [], context.patient),
        *render_diet_trial_note(allergies, context.patient),
    )


def build_feeding_notes(
    context: PetContext, concerns: dict[str, ActiveConcern], *, has_allergies: bool
) -> tuple[Statement, ...]:
    notes = [active.concern.note for active in concerns.values() if active.concern.note]
    if has_allergies:
        notes.append(UNDECLARED_NOTE)
    # The formula needs an ideal weight, which an overweight pet's profile does not hold.
    calories = () if "overweight" in concerns else build_estimate(Estimate.CALORIES, context)
    return (*calories, *render_statements([*notes, TRANSITION_NOTE], context.patient))
