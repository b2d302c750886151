from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from pawlantern.core.client_ids import Creation
from pawlantern.core.schema import CalendarDate, Instant, Name, Schema, ShortText
from pawlantern.core.time_zones import TimeZoneName
from pawlantern.reminders.models import ReminderCategory
from pawlantern.reminders.schedule import Repeat


def sort_times_of_day(times: list[time]) -> list[time]:
    if any(time_of_day.tzinfo for time_of_day in times):
        raise ValueError("must be wall-clock times with no UTC offset")
    return sorted(set(times))


class ReminderFields(Schema):
    category: ReminderCategory
    title: Name
    dose: ShortText | None = Field(default=None, description="As prescribed, in the vet's words.")
    due_at: Instant
    repeat: Repeat = Repeat.NONE
    interval: int = Field(default=1, ge=1, le=365)
    times_of_day: Annotated[list[time], Field(max_length=12), AfterValidator(sort_times_of_day)] = (
        Field(
            default_factory=list,
            description="Defaults to the time of dueAt. Starts with the first at or after dueAt.",
        )
    )
    ends_on: CalendarDate | None = None
    time_zone: TimeZoneName | None = Field(default=None, description="Defaults to the device's.")

    @model_validator(mode="after")
    def check_times_of_day(self) -> Self:
        if self.repeat is Repeat.NONE and len(self.times_of_day) > 1:
            raise ValueError("several timesOfDay require a repeat other than none")
        return self


class ReminderCreation(ReminderFields, Creation):
    pet_id: UUID
    adds_chat_card: bool = False


class ReminderStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    CLEARED = "cleared"


class ReminderResponse(Schema):
    id: UUID
    pet_id: UUID
    series_id: UUID = Field(description="The id of the first occurrence.")
    category: ReminderCategory
    title: str
    dose: str | None
    due_at: datetime
    repeat: Repeat
    interval: int
    times_of_day: list[time]
    ends_on: date | None
    time_zone: str
    status: ReminderStatus = ReminderStatus.PENDING
    done_at: datetime | None
    is_skipped: bool
    last_given_at: datetime | None
    upcoming_occurrences: list[datetime] = Field(
        default_factory=list,
        description="Future times to notify at, which go on if this occurrence is ignored.",
    )
    created_at: datetime


class ReminderCompletion(Schema):
    is_skipped: bool = False
    done_at: Instant | None = Field(default=None, description="When it was marked, if offline.")


class CompletionResult(Schema):
    completed_reminder: ReminderResponse
    next_reminder: ReminderResponse | None
    was_done_on_another_device: bool


class TimeZoneUpdate(Schema):
    time_zone: TimeZoneName


class BoosterProposal(Schema):
    pet_id: UUID
    record_id: UUID
    vaccine_name: str
    due_on: date


class BoosterAnswer(Schema):
    vaccine_name: ShortText
    due_on: CalendarDate
    is_accepted: bool


class BoosterResult(Schema):
    reminder: ReminderResponse | None
