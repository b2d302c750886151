"""The structure of an assistant answer, before its sources are numbered as citations."""

from dataclasses import dataclass
from enum import StrEnum

from pawlantern.clinical.context import RecordSource
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.core.schema import Schema


class SectionKind(StrEnum):
    """The role of a group of statements. The app chooses the heading and the icons from it."""

    REASONS = "reasons"
    HISTORY = "history"
    FIRST_AID = "firstAid"
    NEXT_STEPS = "nextSteps"
    GO_NOW = "goNow"
    TELL_VET = "tellVet"


class StatementTone(StrEnum):
    NEUTRAL = "neutral"
    DO = "do"
    AVOID = "avoid"
    CALL = "call"


@dataclass(frozen=True)
class Statement:
    """One or two sentences. Each source is a publication id or a record that supports them."""

    text: str
    sources: tuple[str | RecordSource, ...] = ()
    tone: StatementTone = StatementTone.NEUTRAL


@dataclass(frozen=True)
class Section:
    kind: SectionKind
    statements: tuple[Statement, ...]


class FollowUpKind(StrEnum):
    CHOICE = "choice"
    CHECKLIST = "checklist"


class FollowUpOption(Schema):
    label: str


class FollowUp(Schema):
    """The tappable answers to the question in a message's text. A label is sent back as text."""

    kind: FollowUpKind
    options: list[FollowUpOption]


class ProfileField(StrEnum):
    ALLERGIES = "allergies"
    CONDITIONS = "conditions"


class ProfileSuggestion(Schema):
    field: ProfileField
    value: str


@dataclass(frozen=True)
class Answer:
    # The opening sentence or the question. A triage result may leave it to its sections.
    text: str
    sections: tuple[Section, ...] = ()
    triage: TriageLevel | None = None
    # Set for level "soon", as in "Today" or "Within 1–2 days".
    time_window: str | None = None
    follow_up: FollowUp | None = None
    # What a vision model saw in the attached photos. The built-in engine never sets it.
    photo_observation: str | None = None
    # The owner's words that fired a red-flag rule.
    trigger_quote: str | None = None
    # False for greetings, questions to the owner and refusals, which need no citation.
    is_health_advice: bool = False
    # Shows "Find emergency vet" on an answer whose level is not emergency.
    offers_emergency_vet: bool = False
    offers_poison_line: bool = False
    # Set when the message was about another animal than this chat's pet.
    other_species: Species | None = None
    profile_suggestions: tuple[ProfileSuggestion, ...] = ()
