from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from pawlantern.clinical.terms import TriageLevel
from pawlantern.core.pagination import Page
from pawlantern.core.schema import Schema
from pawlantern.timeline.models import TimelineKind


class TimelineEntryResponse(Schema):
    id: UUID = Field(description="The id of the weight, symptom, record, check, scan or reminder.")
    pet_id: UUID
    kind: TimelineKind
    occurred_on: date
    title: str
    detail: str | None
    triage: TriageLevel | None
    weight_kg: float | None
    media_id: UUID | None
    created_at: datetime


class TimelinePage(Page[TimelineEntryResponse]):
    hidden_entry_count: int = Field(description="Entries kept outside the plan's history window.")
