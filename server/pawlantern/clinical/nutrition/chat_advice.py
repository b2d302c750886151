"""Allergy conflicts in chat messages about food, by the same rules as a label scan."""

import re
from dataclasses import dataclass, replace

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement, StatementTone
from pawlantern.clinical.assistant import is_symptom_report
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.nutrition.allergies import (
    Allergy,
    AllergyMatch,
    Relation,
    collect_allergies,
    match_allergies,
    render_diet_trial_note,
)
from pawlantern.clinical.nutrition.label import parse_label
from pawlantern.clinical.nutrition.matching import find_phrases
from pawlantern.clinical.nutrition.scan import FoodAssessment, FoodVerdict, assess_food
from pawlantern.clinical.nutrition.table import Ingredient, IngredientRating
from pawlantern.clinical.phrases import join_words
from pawlantern.clinical.substances import Verdict, find_substances
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import Turn
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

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
# Tells "offer plain boiled chicken" from "the usual culprits are beef and chicken".
SUGGESTION_CUE = re.compile(r"\b(plain|boiled|(is|are) (safe|fine))\b", re.IGNORECASE)
MAX_BARE_MENTION_WORD_COUNT = 6
MIN_LIST_ITEM_COUNT = 4
MIN_LIST_RECOGNIZED_SHARE = 0.75
MAX_REASON_COUNT = 5
NEXT_STEPS = (
    DataStatement.model_validate(
        {"do": "Choose another food, and read its whole ingredient list for hidden sources."}
    ),
    DataStatement.model_validate(
        {"do": "If {they} has had some, watch for itching, vomiting or diarrhea."}
    ),
)
GO_NOW = DataStatement(text="{their} face swells, or {they} has trouble breathing or collapses.")


@dataclass(frozen=True)
class FoodMention:
    name: str
    match: AllergyMatch


def add_food_advice(turn: Turn, text: str, context: PetContext) -> Turn:
    """Flag the pet's allergens in `text`. A triage question or result is kept, and added to."""
    answer = turn.answer
    is_triage = turn.state is not None or answer.triage is not None
    is_replaceable = not is_triage or (answer.triage is None and is_only_ingredient_list(text))
    if is_replaceable and (food_answer := answer_food_question(text, context)):
        return Turn(food_answer if is_triage else keep_warnings(food_answer, answer))

    allergies = collect_allergies(context)
    mentions = [item for item in find_mentions(text, context, allergies) if is_conflict(item)]
    statements = explain_mentions(mentions, context.patient)
    if answer.triage is TriageLevel.EMERGENCY:
        return replace(turn, answer=add_history(answer, statements, is_first=False))
    answer = remove_allergen_advice(answer, text, context, allergies)
    if mentions and answer.triage is None and not answer.offers_emergency_vet:
        answer = replace(answer, text=f"{warn_about(mentions, context.patient)} {answer.text}")
    return replace(turn, answer=add_history(answer, statements, is_first=True))


def answer_food_question(text: str, context: PetContext) -> Answer | None:
    """Answer a pasted ingredient list, or a message about feeding one of the pet's allergens."""
    if is_ingredient_list(text) and (assessment := assess_food(text, context)):
        return answer_ingredient_list(assessment, context.patient)
    mentions = find_mentions(text, context, collect_allergies(context))
    mentions = [mention for mention in mentions if is_conflict(mention)] or mentions
    if not mentions:
        return None
    patient = context.patient
    hazards = [
        match.render_statements(patient)[0]
        for match in find_substances(text, patient.species)
        if match.verdict is not Verdict.HARMLESS
    ]
    reasons = (*explain_mentions(mentions, patient), *dict.fromkeys(hazards))
    next_steps = NEXT_STEPS if is_conflict(mentions[0]) else NEXT_STEPS[1:]
    sections = (
        Section(SectionKind.HISTORY, reasons),
        Section(SectionKind.NEXT_STEPS, render_statements(next_steps, patient)),
        Section(SectionKind.GO_NOW, render_statements([GO_NOW], patient)),
    )
    return Answer(warn_about(mentions, patient), sections, is_health_advice=True)


def is_ingredient_list(text: str) -> bool:
    if len(re.findall(r"[,;\n]", text)) < MIN_LIST_ITEM_COUNT - 1:
        return False
    items = parse_label(text)
    recognized_count = sum(item.identity.is_recognized for item in items)
    return recognized_count >= max(MIN_LIST_ITEM_COUNT, MIN_LIST_RECOGNIZED_SHARE * len(items))


def is_only_ingredient_list(text: str) -> bool:
    """False for "he vomited chicken, rice, peas, carrots", whose other words report a symptom."""
    other_words = " ".join(
        text[phrase.start : phrase.end] for phrase in find_phrases(text) if phrase.meaning is None
    )
    return is_ingredient_list(text) and not (other_words and is_symptom_report(other_words))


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


def warn_about(mentions: list[FoodMention], patient: Patient) -> str:
    allergens = join_words(list(dict.fromkeys(item.match.allergy.allergen for item in mentions)))
    if not is_conflict(mentions[0]):
        return (
            f"{fill_placeholders('Take care, because of {name}’s', patient)} {allergens} allergy."
        )
    return f"{fill_placeholders('{name} should avoid foods with', patient)} {allergens}."


def explain_mentions(mentions: list[FoodMention], patient: Patient) -> tuple[Statement, ...]:
    """State each allergy once, by its strongest link to the message."""
    statements = {}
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


def answer_ingredient_list(assessment: FoodAssessment, patient: Patient) -> Answer:
    """Report only what to avoid. The rating of every ingredient is the Nutrition tool's."""
    if assessment.verdict.is_rejected:
        return summarize_assessment(assessment)
    text = (
        "I recognized nothing toxic in that list, and no conflict with the allergies on file for "
        "{name}. Nutrition, in the + menu, rates each ingredient."
    )
    return Answer(fill_placeholders(text, patient), is_health_advice=True)


def summarize_assessment(assessment: FoodAssessment) -> Answer:
    """State the verdict with the ingredients that decided it."""
    reasons = [
        replace(rated.reason, text=f"{rated.item.name}: {rated.reason.text}")
        for rated in assessment.ingredients
        if rated.rating is IngredientRating.AVOID
    ]
    notes = assessment.notes if assessment.verdict.is_rejected else ()
    return Answer(
        f"{assessment.headline}.",
        (Section(SectionKind.HISTORY, (*reasons[:MAX_REASON_COUNT], *notes)),),
        is_health_advice=True,
        offers_poison_line=assessment.verdict is FoodVerdict.TOXIC,
    )


def keep_warnings(food_answer: Answer, replaced_answer: Answer) -> Answer:
    """Carry over the urgent advice of the answer that `food_answer` replaces."""
    go_now = tuple(item for item in replaced_answer.sections if item.kind is SectionKind.GO_NOW)
    sections = tuple(
        item for item in food_answer.sections if not go_now or item.kind is not SectionKind.GO_NOW
    )
    return replace(
        food_answer,
        sections=sections + go_now,
        offers_emergency_vet=replaced_answer.offers_emergency_vet,
        offers_poison_line=food_answer.offers_poison_line or replaced_answer.offers_poison_line,
    )


def remove_allergen_advice(
    answer: Answer, text: str, context: PetContext, allergies: list[Allergy]
) -> Answer:
    """Drop the statements that call an allergen safe, and reword those that suggest feeding it."""
    reassurances = {
        statement.text
        for match in find_substances(text, context.patient.species)
        if match.verdict is Verdict.HARMLESS
        and any(map(is_conflict, match_foods(text[match.start : match.end], allergies)))
        for statement in match.render_statements(context.patient)
    }
    sections = []
    for section in answer.sections:
        statements = tuple(
            replace_suggestion(statement, allergies, context.patient)
            for statement in section.statements
            if statement.text not in reassurances
        )
        sections.append(replace(section, statements=statements))
    return replace(answer, sections=tuple(sections))


def replace_suggestion(
    statement: Statement, allergies: list[Allergy], patient: Patient
) -> Statement:
    if not allergies or not SUGGESTION_CUE.search(statement.text):
        return statement
    for mention in filter(is_conflict, match_foods(statement.text, allergies)):
        allergy = mention.match.allergy
        finding = allergy.describe_finding(patient)
        text = f"{finding} Skip the usual {mention.name}, and ask your vet what to use instead."
        return Statement(text, allergy.records, StatementTone.AVOID)
    return statement


def add_history(answer: Answer, statements: tuple[Statement, ...], *, is_first: bool) -> Answer:
    """Open the history section with `statements`, and make it the first or the last section."""
    if not statements:
        return answer
    for section in answer.sections:
        if section.kind is SectionKind.HISTORY:
            # The general allergy link of a triage result would repeat `statements`.
            statements += tuple(item for item in section.statements if "allerg" not in item.text)
    history = Section(SectionKind.HISTORY, statements)
    others = [section for section in answer.sections if section.kind is not SectionKind.HISTORY]
    return replace(answer, sections=(history, *others) if is_first else (*others, history))
