from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pawlantern.chat.models import Role, Tool
from pawlantern.clinical.answers import FollowUp, ProfileSuggestion, SectionKind, StatementTone
from pawlantern.clinical.pet_intake import PetDraft
from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.turns import QuestionAndReply
from pawlantern.core.pagination import Page
from pawlantern.core.schema import LongText, Schema
from pawlantern.media.schemas import MediaRef

MAX_ATTACHMENT_COUNT = 5


class CitationKind(StrEnum):
    LITERATURE = "literature"
    RECORD = "record"


class CitationStatus(StrEnum):
    AVAILABLE = "available"
    REMOVED = "removed"
    OUTSIDE_HISTORY_WINDOW = "outsideHistoryWindow"


class PublicationDetails(Schema):
    authors: list[str]
    authors_complete: bool = Field(description='When false, show "et al." after the authors.')
    journal: str
    year: int
    url: str | None


class Citation(Schema):
    index: int = Field(description="Starts at 1.")
    kind: CitationKind
    label: str = Field(description="The chip's text.")
    title: str
    source_ref: str = Field(description="A publication id or a record id.")
    excerpt: str = Field(description="For literature, a summary and not a quotation.")
    status: CitationStatus = CitationStatus.AVAILABLE
    publication: PublicationDetails | None = None


class AnswerStatement(Schema):
    text: str
    tone: StatementTone
    citation_indexes: list[int]


class AnswerSection(Schema):
    kind: SectionKind
    statements: list[AnswerStatement]


class AnswerContent(Schema):
    text: str = Field(description="The whole message as plain text.")
    lead_text: str = Field(default="", description="An answer's text without its sections.")
    photo_observation: str | None = Field(default=None, description="What a vision model saw.")
    sections: list[AnswerSection] = Field(default_factory=list)
    citations: list[Citation] = Field(default_factory=list)
    triage: TriageLevel | None = None
    time_window: str | None = None
    follow_up: FollowUp | None = None
    trigger_quote: str | None = Field(default=None, description="Words that fired a red flag.")
    is_general_guidance: bool = Field(default=False, description="Health advice with no citation.")
    offers_emergency_vet: bool = False
    offers_poison_line: bool = False
    other_species: Species | None = Field(
        default=None, description="Set when the message was about another animal than this pet."
    )
    profile_suggestions: list[ProfileSuggestion] = Field(default_factory=list)


class CardKind(StrEnum):
    RECORD = "record"
    REMINDER = "reminder"
    HEALTH_CHECK = "healthCheck"
    NUTRITION_SCAN = "nutritionScan"


class MessageCard(Schema):
    """A link from the chat to something that a tool saved."""

    kind: CardKind
    id: UUID
    title: str
    detail: str | None = None


class MessageResponse(AnswerContent):
    id: UUID
    pet_id: UUID
    role: Role
    tool: Tool | None
    attachments: list[MediaRef]
    reply_to_id: UUID | None
    card: MessageCard | None
    created_at: datetime


class MessagePage(Page[MessageResponse]):
    pass


class MessageCreation(Schema):
    id: UUID = Field(description="Chosen by the client. Sending it again repeats nothing.")
    text: LongText = Field(description='Empty with tool "symptom" opens Symptom Check.')
    tool: Tool | None = None
    attachment_ids: Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)] = Field(
        default_factory=list
    )
    record_id: UUID | None = Field(default=None, description="The record that is asked about.")


class MessageExchange(Schema):
    user_message: MessageResponse
    assistant_message: MessageResponse


class CheckIn(Schema):
    message: MessageResponse | None = Field(description="Null when no check-in is due.")


class SymptomResponse(Schema):
    id: UUID
    pet_id: UUID
    message_id: UUID
    title: str
    description: str
    triage: TriageLevel
    replies: list[QuestionAndReply]
    attachments: list[MediaRef] = Field(description="The photos that the owner sent or showed.")
    message: MessageResponse
    created_at: datetime


class PetDraftRequest(Schema):
    text: LongText
    draft: PetDraft | None = None


class PetDraftResponse(Schema):
    draft: PetDraft
    reply_text: str
    follow_up: FollowUp | None
    is_complete: bool = Field(description="True when no question is left.")
    triage: TriageLevel | None = Field(description='"emergency" or null.')
    emergency_answer: AnswerContent | None
    has_symptom: bool = Field(
        description="When true, send this text as a message once the pet is saved."
    )
