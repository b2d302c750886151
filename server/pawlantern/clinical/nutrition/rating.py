"""The rating of one ingredient for one pet."""

from dataclasses import dataclass, replace

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import Patient
from pawlantern.clinical.nutrition.allergies import (
    Allergy,
    AllergyMatch,
    explain_match,
    match_allergies,
)
from pawlantern.clinical.nutrition.concerns import ActiveConcern
from pawlantern.clinical.nutrition.label import LabelItem
from pawlantern.clinical.nutrition.table import IngredientGroup, IngredientRating, Judgment
from pawlantern.clinical.substances import SubstanceKind, Verdict, find_substances
from pawlantern.clinical.wording import DataStatement, render_statements

NOT_RECOGNIZED = Statement("Not recognized. Check the spelling, or ask your vet about it.")


@dataclass(frozen=True)
class RatedIngredient:
    item: LabelItem
    rating: IngredientRating
    reason: Statement
    is_toxic: bool = False
    is_supplement: bool = False
    conflicts: tuple[AllergyMatch, ...] = ()


def rate_ingredient(
    item: LabelItem, patient: Patient, allergies: list[Allergy], concerns: dict[str, ActiveConcern]
) -> RatedIngredient:
    rated = rate_without_allergies(item, patient, concerns)
    matches = match_allergies(item.name, item.identity.ingredients, allergies)
    if not matches:
        return rated
    reason = explain_match(matches[0], item.name, patient)
    conflicts = tuple(match for match in matches if match.relation.is_conflict)
    if not conflicts:
        is_good = rated.rating is IngredientRating.GOOD
        return replace(rated, rating=IngredientRating.CAUTION, reason=reason) if is_good else rated
    if rated.is_toxic:
        reason = join_statements(rated.reason, reason)
    return replace(rated, rating=IngredientRating.AVOID, reason=reason, conflicts=conflicts)


def rate_without_allergies(
    item: LabelItem, patient: Patient, concerns: dict[str, ActiveConcern]
) -> RatedIngredient:
    """Take the worst rating among the groups that the name touches. A part wins a tie."""
    identity = item.identity
    source_groups = [ingredient.group for ingredient in identity.ingredients]
    # A part replaces a harmless source, so "corn oil" is rated as a fat and not as a starch.
    doubtful_groups = [group for group in source_groups if group.rating.severity > 0]
    groups = [*identity.part_groups, *doubtful_groups] if identity.part_groups else source_groups
    candidates = [rate_group(item, group, patient, concerns) for group in groups]
    candidates += rate_other_hazards(item, patient)
    if not identity.is_recognized:
        candidates.append(RatedIngredient(item, IngredientRating.CAUTION, NOT_RECOGNIZED))
    return max(candidates, key=lambda rated: (rated.rating.severity, rated.is_toxic))


def rate_group(
    item: LabelItem, group: IngredientGroup, patient: Patient, concerns: dict[str, ActiveConcern]
) -> RatedIngredient:
    rule = next(
        (
            rule
            for rule in group.rules
            if rule.species in (None, patient.species) and rule.concern in (None, *concerns)
        ),
        None,
    )
    judgment: Judgment = rule or group
    [reason] = render_statements(
        [DataStatement(text=judgment.reason, sources=judgment.sources)], patient
    )
    if rule and rule.concern and rule.rating is not IngredientRating.GOOD:
        reason = join_statements(concerns[rule.concern].finding, reason)
    return RatedIngredient(item, judgment.rating, reason, group.is_toxic, group.is_supplement)


def rate_other_hazards(item: LabelItem, patient: Patient) -> list[RatedIngredient]:
    """Rate the poisonous plants and medicines among the words that the table does not know."""
    return [
        RatedIngredient(
            item,
            IngredientRating.AVOID if match.verdict is Verdict.TOXIC else IngredientRating.CAUTION,
            match.render_statements(patient)[0],
            is_toxic=match.verdict is Verdict.TOXIC,
        )
        for match in find_substances(item.name, patient.species)
        if match.verdict is not Verdict.HARMLESS
        and match.substance.group.kind is not SubstanceKind.OBJECT
        and any(match.start <= word.start < match.end for word in item.identity.unknown_words)
    ]


def mark_containers(ingredients: list[RatedIngredient]) -> list[RatedIngredient]:
    """Rate "peanut butter (peanuts, xylitol)" as "avoid" too, and not only its xylitol."""
    avoided_names = {
        rated.item.parent_name: rated.item.name.lower()
        for rated in ingredients
        if rated.rating is IngredientRating.AVOID
    }
    return [
        replace(rated, rating=IngredientRating.AVOID, reason=Statement(f"Contains {name}."))
        if rated.rating is not IngredientRating.AVOID
        and (name := avoided_names.get(rated.item.name))
        else rated
        for rated in ingredients
    ]


def join_statements(first: Statement, second: Statement) -> Statement:
    return Statement(f"{first.text} {second.text}", first.sources + second.sources)
