"""The messages that follow an emergency result, while the owner is getting to a vet."""

from dataclasses import replace

from pawlantern.clinical.answers import Answer, SectionKind
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.protocols import build_cannot_reach_vet_answer, build_triage_answer
from pawlantern.clinical.triage.conversation import find_care_answer
from pawlantern.clinical.triage.interpretation import Interpretation
from pawlantern.clinical.triage.options import NOT_WHAT_I_MEANT
from pawlantern.clinical.triage.results import create_follow_up
from pawlantern.clinical.triage.state import Dialog
from pawlantern.clinical.turns import Turn
from pawlantern.clinical.wording import fill_placeholders

MAX_REMINDER_COUNT = 5
REMINDER = "{name} still needs a vet now, even if {they} seems better."
ON_THE_WAY = "Good, keep going. Here’s what to do until you get there."


def build_reminder(dialog: Dialog, reply: Interpretation, context: PetContext) -> Answer:
    reading, patient = reply.reading, context.patient
    reminder = fill_placeholders(REMINDER, patient)
    if reading.has_affirmed("CANNOT_AFFORD") or reply.topic == "cannot-reach-vet":
        answer = build_cannot_reach_vet_answer(context)
        steps = tuple(entry for entry in answer.sections if entry.kind is SectionKind.NEXT_STEPS)
        return replace(answer, text=f"{answer.text} {reminder}", sections=steps)
    is_on_the_way = "ON_THE_WAY" in reading.index.matches
    is_about_emergency = is_on_the_way or "DELAY" in reading.index.matches
    if not is_about_emergency and (care_answer := find_care_answer(reply, context)):
        return replace(care_answer, offers_emergency_vet=True)
    result = build_triage_answer(dialog.complaint, (), context)
    return Answer(
        ON_THE_WAY if is_on_the_way else reminder,
        tuple(section for section in result.sections if section.kind is SectionKind.FIRST_AID),
        is_health_advice=True,
        offers_emergency_vet=True,
        offers_poison_line=result.offers_poison_line,
    )


def answer_after_emergency(
    dialog: Dialog, reply: Interpretation, context: PetContext
) -> Turn | None:
    """Return a reminder of the emergency, or None once a vet has seen the pet or it has died."""
    is_over = any(map(reply.reading.has_affirmed, ("SEEN_BY_VET", "BEREAVEMENT")))
    if is_over or dialog.reminder_count >= MAX_REMINDER_COUNT:
        return None
    dialog = dialog.update(reminder_count=dialog.reminder_count + 1)
    answer = build_reminder(dialog, reply, context)
    # Only an emergency that a red-flag rule fired can be dismissed.
    if dialog.possible_emergency:
        answer = replace(answer, follow_up=create_follow_up([NOT_WHAT_I_MEANT]))
    return Turn(answer, dialog.dump_state())
