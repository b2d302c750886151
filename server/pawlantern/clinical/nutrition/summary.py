"""A food assessment as a chat answer."""

from dataclasses import replace

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import Patient
from pawlantern.clinical.nutrition.allergies import Allergy, Relation
from pawlantern.clinical.nutrition.scan import FoodAssessment, FoodVerdict
from pawlantern.clinical.nutrition.table import IngredientRating
from pawlantern.clinical.phrases import join_words

# More would push the verdict off the screen. The scan itself lists every ingredient.
MAX_NAMED_INGREDIENT_COUNT = 4


def summarize_assessment(assessment: FoodAssessment, patient: Patient) -> Answer:
    """State the verdict with the allergies and the ingredients that decided it."""
    allergies = dict.fromkeys(
        match.allergy for rated in assessment.ingredients for match in rated.conflicts
    )
    conflicts = tuple(describe_conflict(allergy, assessment, patient) for allergy in allergies)
    hazards = [
        replace(rated.reason, text=f"{rated.item.name}: {rated.reason.text}")
        for rated in sorted(assessment.ingredients, key=lambda rated: not rated.is_toxic)
        if rated.is_toxic or (rated.rating is IngredientRating.AVOID and not rated.conflicts)
    ]
    notes = assessment.notes if assessment.verdict.is_rejected else ()
    sections = (
        Section(SectionKind.HISTORY, conflicts),
        Section(SectionKind.REASONS, (*hazards[:MAX_NAMED_INGREDIENT_COUNT], *notes)),
    )
    return Answer(
        f"{assessment.headline}.",
        tuple(section for section in sections if section.statements),
        is_health_advice=True,
        offers_poison_line=assessment.verdict is FoodVerdict.TOXIC,
    )


def describe_conflict(allergy: Allergy, assessment: FoodAssessment, patient: Patient) -> Statement:
    sentences = [allergy.describe_finding(patient)]
    for relation, opening in (
        (Relation.SOURCE, "This food lists"),
        (Relation.POSSIBLE_SOURCE, f"There may be {allergy.allergen} in the"),
    ):
        names = [
            rated.item.name.lower()
            for rated in assessment.ingredients
            for match in rated.conflicts
            if (match.allergy, match.relation) == (allergy, relation)
        ]
        if names:
            sentences.append(f"{opening} {join_words(names[:MAX_NAMED_INGREDIENT_COUNT])}.")
    return Statement(" ".join(sentences), allergy.records)
