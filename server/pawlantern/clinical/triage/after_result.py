"""The owner's questions about a "wait" or "soon" result, such as "is it serious?"."""

import re

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.protocols import get_protocol
from pawlantern.clinical.protocols.triage_answer import build_go_now_signs
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.state import Dialog
from pawlantern.clinical.turns import Turn
from pawlantern.clinical.wording import fill_placeholders, render_statements

# Matched against the whole message, so that a question with a subject of its own is not caught.
RESULT_QUESTION = re.compile(
    r"((ok|okay|so|but|and|thanks) )*("
    r"why( is that)?|are you sure|what now|what (else )?(do|can|should) (i|we) do"
    r"|is (it|this|that) (serious|bad|urgent|dangerous|an emergency)"
    r"|(should|do) (i|we) (need to )?(worry|be worried|(go to|see|call) (a|the) vet)"
    r"|does s?he (really )?need (to see )?(a|the) vet|(will|is) s?he (going to )?be (ok|okay)"
    r"|can (it|this) wait|how long (should|can|do) (i|we) wait"
    r"|what (should|do) (i|we) (watch|look)( out)? for|what (can|should) (i|we) feed (him|her)"
    r")( (now|then|at home|for (him|her)|in the meantime))*"
)
# The level is not repeated, because the history or a language model may have raised it.
OPENING = (
    "My answer above still stands, unless something has changed. "
    "Here’s how to look after {name} in the meantime, and when to go at once."
)


def answer_after_result(dialog: Dialog, reading: Reading, context: PetContext) -> Turn | None:
    """Repeat the result's advice, or return None if the message is about something else."""
    if not RESULT_QUESTION.fullmatch(" ".join(token.word for token in reading.tokens)):
        return None
    protocol, patient = get_protocol(dialog.complaint), context.patient
    sections = (
        Section(SectionKind.NEXT_STEPS, render_statements(protocol.steps, patient)),
        Section(SectionKind.GO_NOW, build_go_now_signs(protocol.red_flags, patient)),
    )
    answer = Answer(fill_placeholders(OPENING, patient), sections, is_health_advice=True)
    return Turn(answer, dialog.dump_state())
