"""One whole turn of the built-in assistant, shared by chat, Live Check and the evaluation."""

from dataclasses import replace

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.assistant import answer_message, detect_emergency
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.history import find_profile_suggestions, link_history
from pawlantern.clinical.nutrition.chat_advice import add_food_advice
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import DialogState, OwnerMessage, Turn


def compose_turn(message: OwnerMessage, context: PetContext, state: DialogState | None) -> Turn:
    turn = answer_message(message, context, state)
    return finish_turn(apply_emergency_override(turn, message, context), message, context)


def apply_emergency_override(turn: Turn, message: OwnerMessage, context: PetContext) -> Turn:
    """Replace any lesser answer to a message that fires a red-flag rule."""
    if turn.answer.triage is TriageLevel.EMERGENCY:
        return turn
    return detect_emergency(message.text, context) or turn


def finish_turn(turn: Turn, message: OwnerMessage, context: PetContext) -> Turn:
    """Link a result to the pet's history and allergies, and offer stated facts for the profile."""
    if turn.answer.other_species is not None:
        return turn
    if turn.symptom_report is not None:
        turn = replace_answer(
            turn, link_history(turn.answer, turn.symptom_report.complaint, context)
        )
    report = turn.symptom_report
    turn = add_food_advice(turn, report.description if report else message.text, context)
    if turn.answer.triage is TriageLevel.EMERGENCY:
        return turn
    suggestions = find_profile_suggestions(message.text, context.patient)
    return replace_answer(turn, replace(turn.answer, profile_suggestions=suggestions))


def replace_answer(turn: Turn, answer: Answer) -> Turn:
    """Swap the answer, keeping the level of the symptom report equal to it."""
    report = turn.symptom_report
    if report is not None and answer.triage is not None:
        report = replace(report, level=answer.triage)
    return replace(turn, answer=answer, symptom_report=report)


def is_urgent(turn: Turn) -> bool:
    """Whether the answer is or suspects an emergency, so that nothing may delay or withhold it."""
    return turn.answer.triage is TriageLevel.EMERGENCY or turn.answer.offers_emergency_vet
