"""Triage protocols: for each complaint, the level, the questions and the advice."""

from pawlantern.clinical.protocols.access_to_care import build_cannot_reach_vet_answer
from pawlantern.clinical.protocols.assessment import Assessment, assess_complaint
from pawlantern.clinical.protocols.catalog import (
    UNRECOGNIZED_COMPLAINT,
    UNSPECIFIED_EMERGENCY,
    get_protocol,
    get_questions,
    get_red_flag_checklist,
    load_protocols,
)
from pawlantern.clinical.protocols.models import Option, Protocol, Question, RedFlag
from pawlantern.clinical.protocols.triage_answer import build_triage_answer

__all__ = [
    "UNRECOGNIZED_COMPLAINT",
    "UNSPECIFIED_EMERGENCY",
    "Assessment",
    "Option",
    "Protocol",
    "Question",
    "RedFlag",
    "assess_complaint",
    "build_cannot_reach_vet_answer",
    "build_triage_answer",
    "get_protocol",
    "get_questions",
    "get_red_flag_checklist",
    "load_protocols",
]
