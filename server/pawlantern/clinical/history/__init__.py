"""The use of a pet's stored history in answers."""

from pawlantern.clinical.history.links import link_history
from pawlantern.clinical.history.questions import answer_history_question
from pawlantern.clinical.history.suggestions import find_profile_suggestions

__all__ = ["answer_history_question", "find_profile_suggestions", "link_history"]
