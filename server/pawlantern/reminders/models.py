from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, ForeignKey, Index, Time, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.pets.models import PetOwned
from pawlantern.reminders.schedule import Repeat, Schedule, convert_to_instant


class ReminderCategory(StrEnum):
    MEDICATION = "medication"
    BOOSTER = "booster"
    CHECKUP = "checkup"


class Reminder(PetOwned):
    """One occurrence. Completing it adds the next, so a series has at most one pending row."""

    __tablename__ = "reminders"
    __table_args__ = (Index(None, "pet_id", "done_at"),)

    series_id: Mapped[UUID] = mapped_column(index=True)
    # Unique, so that an occurrence has one successor.
    previous_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reminders.id", ondelete="SET NULL"), unique=True
    )
    category: Mapped[ReminderCategory]
    title: Mapped[str]
    dose: Mapped[str | None]
    starts_on: Mapped[date]
    times_of_day: Mapped[list[time]] = mapped_column(ARRAY(Time))
    repeat: Mapped[Repeat]
    interval: Mapped[int]
    ends_on: Mapped[date | None]
    time_zone: Mapped[str]
    due_local_time: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    last_given_at: Mapped[datetime | None]
    # None while pending.
    done_at: Mapped[datetime | None]
    done_by_session_id: Mapped[UUID | None]
    is_skipped: Mapped[bool] = mapped_column(default=False)

    @property
    def due_at(self) -> datetime:
        return convert_to_instant(self.due_local_time, ZoneInfo(self.time_zone))

    @property
    def schedule(self) -> Schedule:
        return Schedule(
            starts_on=self.starts_on,
            times_of_day=tuple(self.times_of_day),
            repeat=self.repeat,
            interval=self.interval,
            ends_on=self.ends_on,
            time_zone=ZoneInfo(self.time_zone),
        )


class BoosterDecision(PetOwned):
    """A proposed booster that the owner accepted or dismissed, so that it is proposed once."""

    __tablename__ = "booster_decisions"
    __table_args__ = (UniqueConstraint("pet_id", "vaccine_key", "due_on"),)

    vaccine_key: Mapped[str]
    due_on: Mapped[date]
