"""Look-up of protocols, follow-up questions and red flags by complaint."""

from functools import cache

from pawlantern.clinical.context import Patient
from pawlantern.clinical.data_files import load_entries
from pawlantern.clinical.protocols.models import Protocol, Question, RedFlag

UNRECOGNIZED_COMPLAINT = "unrecognized"
UNSPECIFIED_EMERGENCY = "unspecified-emergency"
# The red flags on every checklist, after the protocol's own.
COMMON_RED_FLAG_IDS = ("breathing", "collapse", "poison")


@cache
def load_protocols() -> dict[str, Protocol]:
    return {entry.complaint: entry for entry in load_entries("protocols/*.yaml", Protocol)}


@cache
def load_red_flags() -> dict[str, RedFlag]:
    return {entry.id: entry for entry in load_entries("red-flags.yaml", RedFlag)}


def get_protocol(complaint: str) -> Protocol:
    """Return the protocol of `complaint`, or the fallback protocol if it has none."""
    protocols = load_protocols()
    return protocols.get(complaint, protocols[UNRECOGNIZED_COMPLAINT])


def get_questions(complaint: str, patient: Patient) -> list[Question]:
    """Return the complaint's questions that apply to `patient`, most important first."""
    return [entry for entry in get_protocol(complaint).questions if entry.when.matches(patient)]


def select_red_flags(red_flag_ids: tuple[str, ...], patient: Patient) -> list[RedFlag]:
    red_flags = (load_red_flags()[red_flag_id] for red_flag_id in dict.fromkeys(red_flag_ids))
    return [red_flag for red_flag in red_flags if red_flag.when.matches(patient)]


def get_red_flag_checklist(complaint: str, patient: Patient) -> list[RedFlag]:
    """Return the emergency signs that the owner must rule out before a "wait" result."""
    return select_red_flags(get_protocol(complaint).red_flags + COMMON_RED_FLAG_IDS, patient)
