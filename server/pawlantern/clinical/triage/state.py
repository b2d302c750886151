"""The dialog's memory between turns."""

from dataclasses import replace
from enum import StrEnum
from typing import Self

from pydantic import BaseModel, ConfigDict

from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.protocols import UNRECOGNIZED_COMPLAINT
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.turns import DialogState, QuestionAndReply


class Step(StrEnum):
    """What the assistant's last message asked for."""

    DESCRIPTION = "description"
    # Whether the message reports a symptom at all.
    INTENT = "intent"
    CONFIRMATION = "confirmation"
    QUESTION = "question"
    CHECKLIST = "checklist"
    CHECK_IN = "checkIn"
    # Nothing: the last message was a result.
    EMERGENCY = "emergency"
    RESULT = "result"


class Dialog(BaseModel):
    model_config = ConfigDict(frozen=True)

    step: Step = Step.DESCRIPTION
    # The text of the last question, with the pet's name filled in.
    question: str = ""
    description: str = ""
    complaint: str = UNRECOGNIZED_COMPLAINT
    minimum_level: TriageLevel = TriageLevel.WAIT
    # The species of the subject, when that is not this chat's pet.
    other_animal: Species | None = None
    # The emergency complaint that the confirmation, the checklist or the dismissal is about.
    possible_emergency: str | None = None
    dismissed_complaints: tuple[str, ...] = ()
    # The chosen option's label by question template. None settles a question with no option.
    labels_by_question: dict[str, str | None] = {}
    # True when the message was worrying, but named no sign to ask about directly.
    is_due_today: bool = False
    is_checklist_cleared: bool = False
    replies: tuple[QuestionAndReply, ...] = ()
    # The templates of the questions that were asked again, after a reply that matched no option.
    repeated_questions: tuple[str, ...] = ()
    # The number of messages since an emergency result.
    reminder_count: int = 0

    def update(self, **changes: object) -> Self:
        return self.model_copy(update=changes)

    def add_reply(self, reply: str) -> Self:
        return self.update(replies=(*self.replies, QuestionAndReply(self.question, reply)))

    def dump_state(self) -> DialogState:
        return self.model_dump(mode="json", exclude_defaults=True) | {"step": self.step.value}


def get_subject_context(context: PetContext, other_animal: Species | None) -> PetContext:
    """Return `context`, or for `other_animal` a context with no profile and no history."""
    if other_animal is None:
        return context
    blank_context = PetContext(Patient(species=other_animal), context.today)
    return replace(blank_context, weight_unit=context.weight_unit)
