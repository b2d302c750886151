"""The check-in, which asks how the pet is doing after an earlier result."""

import re

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.context import HistoryEntry, PetContext
from pawlantern.clinical.protocols import UNRECOGNIZED_COMPLAINT
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.conversation import reports_sign
from pawlantern.clinical.triage.interpretation import interpret_text
from pawlantern.clinical.triage.options import NOT_SURE, get_short_reply
from pawlantern.clinical.triage.questioning import add_preface, ask_checklist, ask_question
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.state import Dialog, Step
from pawlantern.clinical.turns import Turn
from pawlantern.clinical.wording import fill_placeholders

LABELS = ("Better", "Same", "Worse")
RESOLVED_REPLY = re.compile(r"it(\W?s| has)? (stopped|cleared( up)?)( now)?\W*", re.IGNORECASE)
RESOLVED_SIGN = re.compile(
    r"\bthe \w+ (has )?(stopped|cleared)\b|\bstopped (vomiting|throwing up|coughing|limping)\b",
    re.IGNORECASE,
)
BETTER_REPLIES = {
    TriageLevel.WAIT: "I’m glad {name} is doing better. If it comes back, tell me.",
    TriageLevel.SOON: (
        "I’m glad {name} is doing better. If it hasn’t fully cleared, or it comes back, "
        "a vet visit is still worth it."
    ),
}
SAME_REPLY = (
    "Since it hasn’t cleared, {name} should still see a vet. If you haven’t booked a visit yet, "
    "please call today. Tell me right away if anything gets worse."
)


def ask_check_in(entry: HistoryEntry, context: PetContext) -> Turn:
    dialog = Dialog(
        description=entry.title,
        complaint=entry.complaint or UNRECOGNIZED_COMPLAINT,
        minimum_level=TriageLevel.WAIT if entry.level is TriageLevel.WAIT else TriageLevel.SOON,
    )
    turn = ask_question(dialog, Step.CHECK_IN, "How is {name} doing now?", LABELS, context.patient)
    day = f"{entry.occurred_on:%B} {entry.occurred_on.day}"
    return add_preface(turn, f"I’m checking in about “{entry.title}” from {day}.")


def reports_only_improvement(reading: Reading, context: PetContext) -> bool:
    """Return False for "better, but now she has diarrhea", which is a new report."""
    is_better = reading.has_affirmed("REPLY_BETTER") or bool(RESOLVED_REPLY.fullmatch(reading.text))
    remaining_text = RESOLVED_SIGN.sub("", reading.text)
    return is_better and not reports_sign(interpret_text(remaining_text, context.patient))


def answer_check_in(dialog: Dialog, reading: Reading, context: PetContext) -> Turn | None:
    """Answer a reply to the check-in, or return None if the text is about something else."""
    patient = context.patient
    replied_dialog = dialog.add_reply(reading.text)
    if reading.has_affirmed("REPLY_WORSE"):
        worse_dialog = replied_dialog.update(
            description=f"{dialog.description}, now worse",
            minimum_level=TriageLevel.SOON,
            is_due_today=dialog.minimum_level is TriageLevel.SOON,
        )
        return add_preface(ask_checklist(worse_dialog, patient), "I’m sorry to hear that.")
    if reading.has_affirmed("REPLY_SAME") or get_short_reply(reading) == NOT_SURE:
        if dialog.minimum_level is TriageLevel.SOON:
            return Turn(Answer(fill_placeholders(SAME_REPLY, patient)))
        same_dialog = replied_dialog.update(
            description=f"{dialog.description}, not better yet", minimum_level=TriageLevel.SOON
        )
        return ask_checklist(same_dialog, patient)
    if reports_only_improvement(reading, context):
        return Turn(Answer(fill_placeholders(BETTER_REPLIES[dialog.minimum_level], patient)))
    return None
