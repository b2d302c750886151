"""The built-in assistant: the entry points that turn an owner's message into an answer."""

from dataclasses import replace

from pawlantern.clinical.care_topics.question_forms import starts_as_question
from pawlantern.clinical.context import HistoryEntry, Patient, PetContext
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.triage.check_in import ask_check_in
from pawlantern.clinical.triage.conversation import (
    answer_conversation,
    find_care_answer,
    find_warning,
    reports_missed_treatment,
    summarize_warning,
)
from pawlantern.clinical.triage.interpretation import Interpretation, interpret_text
from pawlantern.clinical.triage.people import answer_person_at_risk
from pawlantern.clinical.triage.questioning import (
    add_preface,
    ask_checklist,
    ask_for_description,
    ask_intent,
    start_questions,
)
from pawlantern.clinical.triage.replies import answer_free_text, answer_tapped_label
from pawlantern.clinical.triage.results import report_red_flag
from pawlantern.clinical.triage.state import Dialog, Step, get_subject_context
from pawlantern.clinical.triage.subject import (
    continues_previous_subject,
    find_other_animal,
    names_pet,
)
from pawlantern.clinical.turns import DialogState, OwnerMessage, Turn

PHOTO_NOTICE = (
    "If that’s vet paperwork, I’ll read it and file it in a moment. "
    "I can’t see anything else in a photo, so I’m going by your words."
)
UNREADABLE_NOTICE = "I’m sorry, I couldn’t understand that, and I can only read English."


def answer_message(message: OwnerMessage, context: PetContext, state: DialogState | None) -> Turn:
    """Answer `message`. `state` is that of the previous turn in this chat, if it had one."""
    dialog = Dialog.model_validate(state) if state else None
    text = message.text.strip()
    if any(character.isalnum() for character in text):
        turn = answer_text(replace(message, text=text), context, dialog)
    else:
        turn = ask_for_description(Dialog(), context.patient)
    has_unseen_photo = message.has_photo and not message.is_photo_interpreted
    if has_unseen_photo and turn.answer.triage is not TriageLevel.EMERGENCY:
        return add_preface(turn, PHOTO_NOTICE)
    return turn


def detect_emergency(text: str, context: PetContext) -> Turn | None:
    """Return the emergency result if a red-flag rule fires on `text`."""
    interpretation, other_animal = interpret_for_subject(text, context, None)
    hit = interpretation.find_red_flag()
    if hit is None:
        return None
    dialog = Dialog(description=text, other_animal=other_animal)
    subject_context = get_subject_context(context, other_animal)
    turn = report_red_flag(dialog, hit, interpretation.reading, subject_context)
    return mark_other_species(turn, other_animal, context.patient)


def is_symptom_report(text: str) -> bool:
    interpretation = interpret_text(text, Patient())
    return interpretation.is_readable and interpretation.reports_symptom


def start_check_in(entry: HistoryEntry, context: PetContext) -> Turn:
    """Ask how the pet is doing after the symptom `entry`."""
    return ask_check_in(entry, context)


def interpret_for_subject(
    text: str, context: PetContext, current_animal: Species | None
) -> tuple[Interpretation, Species | None]:
    """Interpret `text` for its subject, and return the subject's species if it is not the pet."""
    interpretation = interpret_text(text, get_subject_context(context, current_animal).patient)
    other_animal = find_other_animal(interpretation.reading, context.patient) or current_animal
    if other_animal is not current_animal:
        interpretation = interpret_text(text, Patient(species=other_animal))
    return interpretation, other_animal


def mark_other_species(turn: Turn, other_animal: Species | None, pet: Patient) -> Turn:
    if other_animal in (None, pet.species):
        return turn
    return replace(turn, answer=replace(turn.answer, other_species=other_animal))


def answer_text(message: OwnerMessage, context: PetContext, dialog: Dialog | None) -> Turn:
    reading = interpret_text(message.text, context.patient).reading
    if answer := answer_person_at_risk(reading):
        return Turn(answer)
    if dialog and (turn := continue_dialog(dialog, message, context)):
        return mark_other_species(turn, dialog.other_animal, context.patient)
    is_describing = dialog is not None and dialog.step in (Step.DESCRIPTION, Step.INTENT)
    is_same_subject = is_describing or (
        not message.is_symptom_check and continues_previous_subject(reading, context.patient)
    )
    current_animal = dialog.other_animal if dialog and is_same_subject else None
    interpretation, other_animal = interpret_for_subject(message.text, context, current_animal)
    turn = answer_new_subject(
        replace(message, is_symptom_check=message.is_symptom_check or is_describing),
        interpretation,
        Dialog(description=message.text, other_animal=other_animal),
        get_subject_context(context, other_animal),
    )
    return mark_other_species(turn, other_animal, context.patient)


def continue_dialog(dialog: Dialog, message: OwnerMessage, context: PetContext) -> Turn | None:
    """Continue `dialog` with the reply `message`, or return None if it starts something new."""
    text = message.text
    subject_context = get_subject_context(context, dialog.other_animal)
    if turn := answer_tapped_label(dialog, text, subject_context):
        return turn
    is_finished = dialog.step in (Step.EMERGENCY, Step.RESULT)
    reply, other_animal = interpret_for_subject(text, context, dialog.other_animal)
    if other_animal is not dialog.other_animal:
        return None if is_finished else correct_subject(dialog, reply, other_animal, context)
    if other_animal and names_pet(reply.reading, context.patient):
        return None
    if is_finished and (
        (message.is_symptom_check and reply.reports_symptom) or reply.find_red_flag()
    ):
        return None
    if dialog.step not in (Step.DESCRIPTION, Step.INTENT, Step.EMERGENCY) and (
        turn := escalate_dialog(dialog, reply, subject_context)
    ):
        return turn
    if reply.find_red_flag():
        return None
    return answer_free_text(dialog, reply, subject_context)


def correct_subject(
    dialog: Dialog, reply: Interpretation, other_animal: Species | None, context: PetContext
) -> Turn | None:
    """Start the dialog again for `other_animal`, if `reply` is only "sorry, I meant my cat"."""
    is_correction = "CORRECTION" in reply.reading.index.matches and not reply.reports_symptom
    if not (is_correction and dialog.description) or "?" in reply.reading.text:
        return None
    subject_context = get_subject_context(context, other_animal)
    turn = answer_new_subject(
        OwnerMessage(dialog.description, is_symptom_check=True),
        interpret_text(dialog.description, subject_context.patient),
        Dialog(description=dialog.description, other_animal=other_animal),
        subject_context,
    )
    return mark_other_species(turn, other_animal, context.patient)


def escalate_dialog(dialog: Dialog, reply: Interpretation, context: PetContext) -> Turn | None:
    """Report a red flag in `reply`, or one that it completes, as "blood in it" after "vomiting"."""
    text = reply.reading.text
    description = f"{dialog.description}\n{text}"
    combined = interpret_text(description, context.patient)
    reply_start = len(combined.reading.tokens) - len(reply.reading.tokens)
    completed_hits = (
        hit for hit in combined.affirmed_hits if hit.match[0] < reply_start <= hit.match[-1]
    )
    if hit := reply.find_red_flag():
        reading = reply.reading
    elif hit := next(completed_hits, None):
        reading = combined.reading
    else:
        return None
    if dialog.step is not Step.RESULT:
        dialog = dialog.add_reply(text)
    return report_red_flag(dialog.update(description=description), hit, reading, context)


def answer_new_subject(
    message: OwnerMessage, interpretation: Interpretation, dialog: Dialog, context: PetContext
) -> Turn:
    if hit := interpretation.find_red_flag():
        return report_red_flag(dialog, hit, interpretation.reading, context)
    # The dictionary lacks many clinical words, as in "what is megacolon".
    is_english_question = starts_as_question(message.text) and not interpretation.may_report_symptom
    if not (interpretation.is_readable or is_english_question):
        dialog = dialog.update(minimum_level=TriageLevel.SOON)
        return add_preface(ask_checklist(dialog, context.patient), UNREADABLE_NOTICE)
    if interpretation.may_report_symptom:
        needs_triage = (
            message.is_symptom_check
            or reports_missed_treatment(interpretation)
            or interpretation.has_visit_sign
        )
        if not needs_triage and (care_answer := find_care_answer(interpretation, context)):
            return Turn(care_answer)
        if interpretation.reports_symptom:
            turn = start_questions(dialog, interpretation, context)
            warning = find_warning(interpretation, context) if turn.answer.triage is None else None
            return add_preface(turn, summarize_warning(warning)) if warning else turn
    if interpretation.is_intent_unclear(message.is_symptom_check):
        return ask_intent(dialog, context.patient)
    answer = answer_conversation(interpretation, context)
    if message.has_photo and not answer.is_health_advice:
        return ask_for_description(dialog.update(description=""), context.patient)
    return Turn(answer)
