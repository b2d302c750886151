from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.clinical.terms import TriageLevel
from pawlantern.pets.models import PetOwned


class TimelineKind(StrEnum):
    WEIGHT = "weight"
    SYMPTOM = "symptom"
    RECORD = "record"
    HEALTH_CHECK = "healthCheck"
    NUTRITION_SCAN = "nutritionScan"
    LIVE_CHECK = "liveCheck"
    REMINDER = "reminder"


class TimelineEntry(PetOwned):
    """The one-line form of a row of another table. It has the `id` and `created_at` of that row."""

    __tablename__ = "timeline_entries"
    __table_args__ = (
        Index(None, "pet_id", "occurred_on", "created_at", "id"),
        Index("ix_timeline_entries_by_kind", "pet_id", "kind", "occurred_on", "created_at", "id"),
        Index(None, "pet_id", "created_at"),
    )

    kind: Mapped[TimelineKind]
    occurred_on: Mapped[date]
    title: Mapped[str]
    detail: Mapped[str | None]
    triage: Mapped[TriageLevel | None]
    complaint: Mapped[str | None]
    weight_kg: Mapped[float | None]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
