"""The level and time window that follow from a complaint, the owner's replies and the profile."""

from collections.abc import Sequence
from dataclasses import dataclass

from pawlantern.clinical.context import Patient
from pawlantern.clinical.protocols.catalog import UNSPECIFIED_EMERGENCY, get_protocol
from pawlantern.clinical.protocols.models import Adjustment, Option, Protocol, TimeWindow
from pawlantern.clinical.terms import TriageLevel

RAISED_TO_SOON = Adjustment.model_validate(
    {"window": "2 days", "reason": "From what you describe, this is worth having checked."}
)


@dataclass(frozen=True)
class Assessment:
    protocol: Protocol
    level: TriageLevel
    window: TimeWindow | None
    # The replies and modifiers whose statements belong in the answer.
    adjustments: tuple[Adjustment, ...]


def get_modifiers(protocol: Protocol, patient: Patient) -> list[Adjustment]:
    return [modifier for modifier in protocol.modifiers if modifier.when.matches(patient)]


def get_urgency(protocol: Protocol) -> tuple[int, int]:
    return protocol.level.urgency, protocol.window.urgency if protocol.window else 0


def select_protocol(initial: Protocol, adjustments: Sequence[Adjustment]) -> Protocol:
    """Return the most urgent protocol that `adjustments` switch to, or `initial` if none does.

    A switch to a lower level is ignored when another adjustment asks for a visit.
    """
    targets = [get_protocol(entry.complaint) for entry in adjustments if entry.complaint]
    target = max(targets, key=get_urgency, default=initial)
    is_lower = target.level.urgency < initial.level.urgency
    return initial if is_lower and any(entry.window for entry in adjustments) else target


def select_window(protocol: Protocol, adjustments: Sequence[Adjustment]) -> TimeWindow | None:
    windows = [protocol.window, *(entry.window for entry in adjustments)]
    return max(filter(None, windows), key=lambda window: window.urgency, default=None)


def assess_complaint(
    complaint: str,
    options: Sequence[Option],
    patient: Patient,
    minimum_level: TriageLevel = TriageLevel.WAIT,
) -> Assessment:
    """Apply the chosen `options` and the patient's modifiers to the protocol of `complaint`."""
    initial = get_protocol(complaint)
    protocol = select_protocol(initial, [*options, *get_modifiers(initial, patient)])
    if protocol.level.urgency < min(minimum_level.urgency, initial.level.urgency):
        protocol = initial
    protocol = select_protocol(protocol, get_modifiers(protocol, patient))
    if minimum_level is TriageLevel.EMERGENCY and protocol.level is not minimum_level:
        protocol = get_protocol(UNSPECIFIED_EMERGENCY)

    modifiers = get_modifiers(protocol, patient)
    if protocol.level is TriageLevel.EMERGENCY:
        # The statements of `options` are home-care advice, which an emergency must not show.
        return Assessment(protocol, protocol.level, None, tuple(modifiers))

    adjustments = [*options, *modifiers]
    if minimum_level is TriageLevel.SOON and not select_window(protocol, adjustments):
        adjustments.append(RAISED_TO_SOON)
    window = select_window(protocol, adjustments)
    level = TriageLevel.SOON if window else TriageLevel.WAIT
    return Assessment(protocol, level, window, tuple(adjustments))
