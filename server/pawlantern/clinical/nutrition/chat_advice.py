"""Allergy conflicts in chat messages about food, by the same rules as a label scan."""

import re
from dataclasses import replace

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement, StatementTone
from pawlantern.clinical.assistant import is_symptom_report
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.nutrition.allergies import (
    Allergy,
    collect_allergies,
)
from pawlantern.clinical.nutrition.label import parse_label
from pawlantern.clinical.nutrition.matching import find_phrases
from pawlantern.clinical.nutrition.mentions import (
    FoodMention,
    explain_mentions,
    find_harmless_allergens,
    find_mentions,
    format_allergy_warning,
    is_conflict,
    match_foods,
)
from pawlantern.clinical.nutrition.scan import FoodAssessment, assess_food
from pawlantern.clinical.nutrition.summary import summarize_assessment
from pawlantern.clinical.questions import answer_question
from pawlantern.clinical.substances import Verdict, find_substances
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import Turn
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

# Tells "offer plain boiled chicken" from "the usual culprits are beef and chicken".
SUGGESTION_CUE = re.compile(r"\b(plain|boiled|(is|are) (safe|fine))\b", re.IGNORECASE)
MIN_LIST_ITEM_COUNT = 4
MIN_LIST_RECOGNIZED_SHARE = 0.75
NEXT_STEPS = (
    DataStatement.model_validate(
        {"do": "Choose another food, and read its whole ingredient list for hidden sources."}
    ),
    DataStatement.model_validate(
        {"do": "If {they} has had some, watch for itching, vomiting or diarrhea."}
    ),
)
GO_NOW = DataStatement(text="{their} face swells, or {they} has trouble breathing or collapses.")


def add_food_advice(turn: Turn, text: str, context: PetContext) -> Turn:
    """Flag the pet's allergens in `text`. A triage question or result is kept, and added to."""
    answer = turn.answer
    is_triage = turn.state is not None or answer.triage is not None
    is_replaceable = not is_triage or (answer.triage is None and is_only_ingredient_list(text))
    if is_replaceable and (food_answer := answer_food_question(text, context)):
        return Turn(food_answer if is_triage else keep_warnings(food_answer, answer))

    allergies = collect_allergies(context)
    if not is_triage and (corrected_answer := correct_approval(answer, text, context, allergies)):
        return Turn(corrected_answer)
    mentions = [item for item in find_mentions(text, context, allergies) if is_conflict(item)]
    statements = explain_mentions(mentions, context.patient)
    if answer.triage is TriageLevel.EMERGENCY:
        return replace(turn, answer=add_history(answer, statements, is_first=False))
    answer = remove_allergen_advice(answer, text, context, allergies)
    if mentions and answer.triage is None and not answer.offers_emergency_vet:
        answer = replace(
            answer, text=f"{format_allergy_warning(mentions, context.patient)} {answer.text}"
        )
    return replace(turn, answer=add_history(answer, statements, is_first=True))


def answer_food_question(text: str, context: PetContext) -> Answer | None:
    """Answer a pasted ingredient list, or a message about feeding one of the pet's allergens."""
    if is_ingredient_list(text) and (assessment := assess_food(text, context)):
        return answer_ingredient_list(assessment, context.patient)
    mentions = find_mentions(text, context, collect_allergies(context))
    mentions = [mention for mention in mentions if is_conflict(mention)] or mentions
    return answer_mentions(mentions, text, context.patient) if mentions else None


def correct_approval(
    answer: Answer, text: str, context: PetContext, allergies: list[Allergy]
) -> Answer | None:
    """Redo an answer that approves an allergen which `text` only named, as in "chicken-free"."""
    approved_foods = find_harmless_allergens(text, context.patient, allergies)
    mentions = list(filter(is_conflict, match_foods(answer.text, allergies)))
    if not (approved_foods and mentions):
        return None
    for match in reversed(approved_foods):
        text = text[: match.start] + text[match.end :]
    has_other_food = bool(find_substances(text, context.patient.species))
    other_answer = answer_question(text, context) if has_other_food else None
    return other_answer or answer_mentions(mentions, text, context.patient)


def answer_mentions(mentions: list[FoodMention], text: str, patient: Patient) -> Answer:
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
    return Answer(format_allergy_warning(mentions, patient), sections, is_health_advice=True)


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


def answer_ingredient_list(assessment: FoodAssessment, patient: Patient) -> Answer:
    """Report only what to avoid. The rating of every ingredient is the Nutrition tool's."""
    if assessment.verdict.is_rejected:
        return summarize_assessment(assessment, patient)
    text = (
        "I recognized nothing toxic in that list, and no conflict with the allergies on file for "
        "{name}. Nutrition, in the + menu, rates each ingredient."
    )
    return Answer(fill_placeholders(text, patient), is_health_advice=True)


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
        for match in find_harmless_allergens(text, context.patient, allergies)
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
