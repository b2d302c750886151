"""What the summary for the vet reports, as plain values that need no database."""

from dataclasses import dataclass
from datetime import date

from pawlantern.clinical.context import PetContext, Weighing
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import QuestionAndReply
from pawlantern.documents.reading import Item


@dataclass(frozen=True)
class Symptom:
    reported_on: date
    title: str
    description: str
    level: TriageLevel


@dataclass(frozen=True)
class Complaint:
    symptom: Symptom
    time_window: str | None
    replies: tuple[QuestionAndReply, ...]


@dataclass(frozen=True)
class Prescription:
    name: str
    dose: str | None
    frequency: str
    last_given_on: date | None


@dataclass(frozen=True)
class LabReading:
    item: Item
    recorded_on: date


@dataclass(frozen=True)
class AbnormalResult:
    latest: LabReading
    previous: LabReading | None


@dataclass(frozen=True)
class VetSummary:
    """Each dated sequence is newest first."""

    context: PetContext
    birth_date: date | None
    owner_name: str
    vet_contact: str
    has_history_limit: bool
    complaint: Complaint | None
    prescriptions: tuple[Prescription, ...]
    symptoms: tuple[Symptom, ...]
    # The number of symptoms in the history window other than the complaint.
    symptom_count: int
    weighings: tuple[Weighing, ...]
    has_lab_reports: bool
    abnormal_results: tuple[AbnormalResult, ...]
