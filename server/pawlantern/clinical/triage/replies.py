"""Continuing a dialog with the owner's reply to its last question."""

from dataclasses import replace
from datetime import date

from pawlantern.clinical.context import PetContext
from pawlantern.clinical.protocols import (
    UNRECOGNIZED_COMPLAINT,
    UNSPECIFIED_EMERGENCY,
    Option,
    Question,
    get_protocol,
)
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.after_emergency import answer_after_emergency
from pawlantern.clinical.triage.after_result import answer_after_result
from pawlantern.clinical.triage.check_in import answer_check_in
from pawlantern.clinical.triage.conversation import answer_conversation
from pawlantern.clinical.triage.interpretation import Interpretation, interpret_text
from pawlantern.clinical.triage.options import (
    NO,
    NONE_OF_THESE,
    NOT_SURE,
    NOT_WHAT_I_MEANT,
    YES,
    find_described_option,
    find_option_by_label_word,
    find_tapped_options,
    get_short_reply,
    is_bare_reply,
    is_label,
)
from pawlantern.clinical.triage.patterns import parse_pattern_list
from pawlantern.clinical.triage.quantities import find_option_by_quantity
from pawlantern.clinical.triage.questioning import (
    add_preface,
    advance_dialog,
    ask_confirmation,
    ask_for_description,
    get_checklist,
    get_open_questions,
    load_common_complaints,
    settle_known_questions,
    start_questions,
)
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.results import finish_as_emergency, report_red_flag
from pawlantern.clinical.triage.state import Dialog, Step
from pawlantern.clinical.turns import Turn

# A shorter reply is too little text for the classifier to find a new subject in.
MIN_NEW_SUBJECT_LENGTH = 4
MAX_BARE_REPLY_LENGTH = 4
CLEAR_COMPLAINT_SCORE = -0.3
CLARIFICATION_REQUEST = parse_pattern_list("what do/does you/that mean, i do not understand")
REPEAT_NOTICE = "So that I get this right, please pick the closest answer."


def answer_tapped_label(dialog: Dialog, text: str, context: PetContext) -> Turn | None:
    """Continue if `text` is one of the offered labels, which the red-flag rules must not read."""
    patient = context.patient
    replied_dialog = dialog.add_reply(text)
    is_dismissible = dialog.step is Step.EMERGENCY and dialog.possible_emergency
    if is_dismissible and is_label(text, NOT_WHAT_I_MEANT):
        turn = dismiss_red_flag(dialog, context)
        return replace(turn, retracts_previous_report=dialog.other_animal is None)
    if dialog.step is Step.CHECKLIST:
        if selected_options := find_tapped_options(text, get_checklist(dialog, patient)):
            complaint = selected_options[0].complaint or UNSPECIFIED_EMERGENCY
            return finish_as_emergency(replied_dialog, complaint, context)
        if is_label(text, NONE_OF_THESE):
            return clear_checklist(replied_dialog, context)
    if dialog.step is Step.QUESTION:
        if is_label(text, NOT_SURE) or is_label(text, NONE_OF_THESE):
            return choose_option(replied_dialog, None, context)
        for question in get_open_questions(dialog, patient)[:1]:
            if tapped := find_tapped_options(text, question.options):
                return choose_option(replied_dialog, tapped[-1], context)
    if dialog.step is Step.DESCRIPTION and (
        tapped := find_tapped_options(text, load_common_complaints())
    ):
        description = dialog.description or tapped[0].label
        dialog = dialog.update(description=description, complaint=tapped[0].complaint)
        return advance_dialog(dialog, context)
    return None


def dismiss_red_flag(dialog: Dialog, context: PetContext) -> Turn:
    """Read the description again, without the red flag that the owner says was a misreading."""
    dismissed_complaints = (*dialog.dismissed_complaints, dialog.possible_emergency or "")
    interpretation = interpret_text(dialog.description, context.patient)
    dialog = dialog.update(dismissed_complaints=dismissed_complaints, possible_emergency=None)
    if hit := interpretation.find_red_flag(dismissed_complaints):
        return report_red_flag(dialog, hit, interpretation.reading, context)
    turn = ask_for_description(Dialog(other_animal=dialog.other_animal), context.patient)
    return add_preface(turn, "Sorry, I misread that.")


def clear_checklist(dialog: Dialog, context: PetContext) -> Turn:
    dialog = dialog.update(is_checklist_cleared=True, possible_emergency=None)
    is_unrecognized = dialog.description and dialog.complaint == UNRECOGNIZED_COMPLAINT
    if is_unrecognized and not interpret_text(dialog.description, context.patient).is_readable:
        return ask_for_description(dialog, context.patient)
    return advance_dialog(dialog, context)


def choose_option(dialog: Dialog, option: Option | None, context: PetContext) -> Turn:
    labels = dict(dialog.labels_by_question)
    for question in get_open_questions(dialog, context.patient)[:1]:
        labels[question.text] = option.label if option else None
    return advance_dialog(dialog.update(labels_by_question=labels), context)


def is_new_subject(dialog: Dialog, reply: Interpretation, context: PetContext) -> bool:
    """Tell whether the reply leaves the dialog, for a question or for a corrected complaint."""
    if len(reply.reading.tokens) < MIN_NEW_SUBJECT_LENGTH:
        return False
    if reply.reading.index.find_matches(CLARIFICATION_REQUEST):
        return False
    if not reply.may_report_symptom:
        is_answer = get_short_reply(reply.reading) or states_quantity(
            dialog, reply.reading, context
        )
        return reply.topic != "small-talk" and not is_answer
    return "CORRECTION" in reply.reading.index.matches and names_other_complaint(dialog, reply)


def names_other_complaint(dialog: Dialog, reply: Interpretation) -> bool:
    complaint, score = reply.get_best_complaint(TriageLevel.SOON, TriageLevel.WAIT)
    same_complaints = (dialog.complaint, *get_protocol(dialog.complaint).related)
    return score >= CLEAR_COMPLAINT_SCORE and complaint not in same_complaints


def answer_intent(dialog: Dialog, reply: Interpretation, context: PetContext) -> Turn | None:
    """Return to the first message as a symptom or as a question, unless the reply is new text."""
    short_reply = get_short_reply(reply.reading)
    if short_reply is None or len(reply.reading.tokens) > MAX_BARE_REPLY_LENGTH:
        return None
    interpretation = interpret_text(dialog.description, context.patient)
    if short_reply == NO:
        return Turn(answer_conversation(interpretation, context))
    return start_questions(dialog.add_reply(reply.reading.text), interpretation, context)


def answer_confirmation(dialog: Dialog, reply: Interpretation, context: PetContext) -> Turn:
    """Continue only on a denial or a reassurance. Anything else is an emergency."""
    complaint = dialog.possible_emergency or UNSPECIFIED_EMERGENCY
    short_reply = get_short_reply(reply.reading)
    is_reassuring = short_reply is None and reply.reading.has_affirmed("ACTING_NORMAL")
    if short_reply != NO and not is_reassuring:
        # The reply may name the substance, which selects the first aid.
        toxins = (entry.complaint for entry in reply.reading.substances.values())
        toxin = next((entry for entry in toxins if entry.startswith("toxin-")), None)
        return finish_as_emergency(dialog, toxin or complaint, context)
    dismissed_complaints = (*dialog.dismissed_complaints, complaint)
    dialog = dialog.update(dismissed_complaints=dismissed_complaints, possible_emergency=None)
    if complaint == "cat-not-eating":
        # The question also asked about dullness, so "No" leaves the days without food standing.
        description = interpret_text(dialog.description, context.patient).reading
        dialog = settle_known_questions(dialog.update(complaint="reduced-appetite"), description)
    return advance_dialog(dialog, context)


def answer_checklist(dialog: Dialog, reply: Interpretation, context: PetContext) -> Turn:
    reading = reply.reading
    short_reply = get_short_reply(reading)
    if option := find_described_option(reading, get_checklist(dialog, context.patient)):
        return finish_as_emergency(dialog, option.complaint or UNSPECIFIED_EMERGENCY, context)
    if short_reply == YES:
        return finish_as_emergency(dialog, UNSPECIFIED_EMERGENCY, context)
    if short_reply == NOT_SURE:
        return clear_checklist(dialog.update(minimum_level=TriageLevel.SOON), context)
    if short_reply == NO or reading.has_affirmed("ACTING_NORMAL"):
        return clear_checklist(dialog, context)
    turn = advance_dialog(settle_known_questions(dialog, reading), context)
    return turn if turn.answer.triage else add_preface(turn, "I still need to check one thing.")


def find_typed_option(reading: Reading, question: Question, today: date) -> Option | None:
    options_by_first_word = {entry.label.split()[0].strip(","): entry for entry in question.options}
    return (
        find_described_option(reading, question.options)
        or options_by_first_word.get(get_short_reply(reading) or "")
        or find_option_by_quantity(reading, question, today)
        or find_option_by_label_word(reading, question.options)
    )


def states_quantity(dialog: Dialog, reading: Reading, context: PetContext) -> bool:
    """Tell whether the reply gives the count or the duration that the open question asks for."""
    if dialog.step is not Step.QUESTION or reading.is_question:
        return False
    questions = get_open_questions(dialog, context.patient)[:1]
    return any(find_option_by_quantity(reading, entry, context.today) for entry in questions)


def answer_protocol_question(dialog: Dialog, reading: Reading, context: PetContext) -> Turn:
    """Choose the option that the reply describes. If it describes none, ask again, once."""
    questions = get_open_questions(dialog, context.patient)
    if not questions:
        return advance_dialog(dialog, context)
    question = questions[0]
    option = find_typed_option(reading, question, context.today)
    dialog = settle_known_questions(dialog, reading)
    is_understood = (
        option is not None
        or question.text in dialog.labels_by_question
        or get_short_reply(reading) in (NO, NOT_SURE)
        or any(map(reading.has_affirmed, ("ACTING_NORMAL", "REPLY_BETTER")))
    )
    if not is_understood and question.text not in dialog.repeated_questions:
        dialog = dialog.update(repeated_questions=(*dialog.repeated_questions, question.text))
        return add_preface(advance_dialog(dialog, context), REPEAT_NOTICE)
    labels = dialog.labels_by_question | {question.text: option.label if option else None}
    return advance_dialog(dialog.update(labels_by_question=labels), context)


def add_detail(dialog: Dialog, reply: Interpretation, context: PetContext) -> Dialog:
    """Raise the minimum level if the description and the reply together are no longer mild."""
    combined = interpret_text(f"{dialog.description}. {reply.reading.text}", context.patient)
    is_mild = get_protocol(combined.complaint).level is TriageLevel.WAIT
    return (
        dialog if is_mild and reply.is_readable else dialog.update(minimum_level=TriageLevel.SOON)
    )


def answer_free_text(dialog: Dialog, reply: Interpretation, context: PetContext) -> Turn | None:
    """Continue with a typed reply, or return None if it starts something new."""
    reading = reply.reading
    is_long = len(reading.tokens) >= MIN_NEW_SUBJECT_LENGTH and not is_bare_reply(reading)
    is_alarming = is_long and reply.is_suspected_emergency
    if dialog.step is Step.DESCRIPTION:
        is_unsure = get_short_reply(reading) == NOT_SURE and not is_long
        return advance_dialog(dialog.add_reply(reading.text), context) if is_unsure else None
    if dialog.step is Step.EMERGENCY:
        return answer_after_emergency(dialog, reply, context)
    if dialog.step is Step.INTENT:
        return answer_intent(dialog, reply, context)
    if dialog.step is Step.CHECK_IN and not is_alarming:
        return answer_check_in(dialog, reading, context)
    if dialog.step is Step.RESULT:
        return answer_after_result(dialog, reading, context)
    if dialog.step is Step.CHECK_IN or is_new_subject(dialog, reply, context):
        return None

    dialog = dialog.add_reply(reading.text)
    if dialog.step is Step.CONFIRMATION:
        return answer_confirmation(dialog, reply, context)
    complaint = reply.possible_emergency if is_alarming else None
    if complaint and complaint not in dialog.dismissed_complaints:
        dialog = dialog.update(minimum_level=TriageLevel.SOON)
        return ask_confirmation(dialog, complaint, context.patient)
    if is_long:
        dialog = add_detail(dialog, reply, context)
    if dialog.step is Step.CHECKLIST:
        return answer_checklist(dialog, reply, context)
    return answer_protocol_question(dialog, reading, context)
