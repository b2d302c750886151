"""The answer to a message on which the clinical engine raises an exception."""

from contextlib import suppress

import structlog

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.assistant import detect_emergency
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.turns import DialogState, OwnerMessage, Turn

logger = structlog.get_logger()

FAILURE_ANSWER = Answer(
    "Something went wrong on my side, so I couldn’t check that. If this may be an emergency, "
    "contact a vet now. Otherwise, please try telling me in other words.",
    offers_emergency_vet=True,
)


def compose_turn_or_fallback(
    message: OwnerMessage, context: PetContext, state: DialogState | None
) -> Turn:
    """Return the engine's turn, else the red-flag rules' turn, else `FAILURE_ANSWER`.

    An exception would roll back the owner's message. The engine is deterministic, so each retry
    would fail too, as would every message of a dialog whose `state` causes the exception.
    """
    try:
        return compose_turn(message, context, state)
    except Exception as error:
        logger.error("engine_failed", exc_info=error)
    with suppress(Exception):
        if turn := detect_emergency(message.text, context):
            return turn
    return Turn(FAILURE_ANSWER)
