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
from pawlantern.clinical.substances import Verdict, find_substances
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
    # The "oil" of "rosemary oil" or "corn oil" replaces a harmless source's rules.
    doubtful_groups = [group for group in source_groups if group.rating.severity > 0]
    groups = [*identity.part_groups, *doubtful_groups] if identity.part_groups else source_groups
    candidates = [rate_group(item, group, patient, concerns) for group in groups]
    if not identity.is_recognized:
        candidates.append(rate_unknown_name(item, patient))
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


def rate_unknown_name(item: LabelItem, patient: Patient) -> RatedIngredient:
    """Caution, unless the whole name is a poison that is no food, such as a medicine or a plant."""
    for match in find_substances(item.name, patient.species):
        if match.verdict is Verdict.TOXIC and match.end - match.start == len(item.name):
            reason = match.render_statements(patient)[0]
            return RatedIngredient(item, IngredientRating.AVOID, reason, is_toxic=True)
    return RatedIngredient(item, IngredientRating.CAUTION, NOT_RECOGNIZED)


def join_statements(first: Statement, second: Statement) -> Statement:
    return Statement(f"{first.text} {second.text}", first.sources + second.sources)
