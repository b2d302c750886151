from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.clinical.terms import TriageLevel
from pawlantern.core.database import JsonObject
from pawlantern.pets.models import PetOwned


class Role(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class Tool(StrEnum):
    CHAT = "chat"
    SYMPTOM = "symptom"
    LIVE = "live"
    CHECK_360 = "check360"
    NUTRITION = "nutrition"
    RECORD = "record"
    ADD_PET = "addPet"


class Message(PetOwned):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "pet_id", "sequence"),)

    # Orders the conversation, because timestamps can tie.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[Role]
    text: Mapped[str]
    tool: Mapped[Tool | None]
    attachment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Unique, so that a message has one answer however often it is sent.
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    # An assistant message's `AnswerContent`, without its text.
    content: Mapped[JsonObject | None]
    # A `MessageCard`.
    card: Mapped[JsonObject | None]
    dialog_state: Mapped[JsonObject | None]


class SymptomEntry(PetOwned):
    __tablename__ = "symptom_entries"
    __table_args__ = (Index(None, "pet_id", "created_at"),)

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    complaint: Mapped[str]
    title: Mapped[str]
    description: Mapped[str]
    triage: Mapped[TriageLevel]
    # The follow-up questions with the owner's replies, as `QuestionAndReply` objects.
    replies: Mapped[list[JsonObject]]
    # When the assistant asked how the pet is doing.
    checked_in_at: Mapped[datetime | None]
