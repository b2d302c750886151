from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.core.database import JsonObject
from pawlantern.documents.reading import DocumentType
from pawlantern.pets.models import PetOwned

HAS_ALLERGIES = text("allergies <> '[]'::jsonb")
HAS_VACCINES = text("vaccines <> '[]'::jsonb")


class ParseStatus(StrEnum):
    PENDING = "pending"
    PARSED = "parsed"
    FAILED = "failed"


class ParseFailure(StrEnum):
    """`documents.errors.FailureCause`, plus a fault of the server rather than of the file."""

    CORRUPT = "corrupt"
    ENCRYPTED = "encrypted"
    BLANK = "blank"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_PIXELS = "too_many_pixels"
    READER_ERROR = "reader_error"


class Record(PetOwned):
    __tablename__ = "records"
    __table_args__ = (
        Index(None, "pet_id", "listed_on", "created_at", "id"),
        Index("ix_records_by_type", "pet_id", "type", "listed_on", "created_at", "id"),
        Index("ix_records_with_allergies", "pet_id", "listed_on", postgresql_where=HAS_ALLERGIES),
        Index("ix_records_with_vaccines", "pet_id", "listed_on", postgresql_where=HAS_VACCINES),
        Index(
            "ix_records_search",
            "field_text",
            "document_text",
            postgresql_using="gin",
            postgresql_ops={"field_text": "gin_trgm_ops", "document_text": "gin_trgm_ops"},
            # Records are seldom written, and a pending list would be scanned by every search.
            postgresql_with={"fastupdate": "off"},
        ),
        Index("ix_records_pending", "id", postgresql_where=text("parse_status = 'pending'")),
    )

    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    # The photos of the pages after the first, for a document photographed page by page.
    additional_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    type: Mapped[DocumentType] = mapped_column(default=DocumentType.OTHER)
    title: Mapped[str] = mapped_column(default="New record")
    record_date: Mapped[date | None]
    # `record_date`, or the day of upload when the document has no date.
    listed_on: Mapped[date]
    clinic: Mapped[str | None]
    weight_kg: Mapped[float | None]
    # Lists of the `documents.reading` models `Item`, `Vaccine` and `Allergy`.
    items: Mapped[list[JsonObject]] = mapped_column(default=list)
    vaccines: Mapped[list[JsonObject]] = mapped_column(default=list)
    allergies: Mapped[list[JsonObject]] = mapped_column(default=list)
    # The `ReviewReason` of each low-confidence scalar field, by attribute name.
    review_reasons: Mapped[JsonObject] = mapped_column(default=dict)
    # The attributes that the owner has set, which parsing again does not overwrite.
    edited_fields: Mapped[list[str]] = mapped_column(default=list)
    document_text: Mapped[str] = mapped_column(default="", deferred=True, deferred_raiseload=True)
    # The title, the clinic and the names in the lists, as the owner sees them.
    field_text: Mapped[str] = mapped_column(default="", deferred=True, deferred_raiseload=True)
    parse_status: Mapped[ParseStatus] = mapped_column(default=ParseStatus.PENDING)
    parse_failure: Mapped[ParseFailure | None]
    parse_attempt_count: Mapped[int] = mapped_column(default=0)
    # A worker renews this while it reads, so an expired lease means that the worker died.
    parse_lease_expires_at: Mapped[datetime | None]
    # Whether the assistant has yet to tell the chat what it read.
    is_chat_reply_due: Mapped[bool] = mapped_column(default=False)
    is_profile_offer_answered: Mapped[bool] = mapped_column(default=False)

    @property
    def media_ids(self) -> list[UUID]:
        return [self.media_id, *self.additional_media_ids]
