"""Repeat rules, in wall-clock time so that daylight saving and travel keep the hour."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

LAST_SCHEDULED_DATE = date(2099, 12, 30)
# A dose given this shortly before a scheduled time is that dose, given early.
EARLY_DOSE_WINDOW = timedelta(hours=2)


class Repeat(StrEnum):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


# Each period, with its greatest length in days.
PERIODS = {
    Repeat.DAILY: (relativedelta(days=1), 1),
    Repeat.WEEKLY: (relativedelta(weeks=1), 7),
    Repeat.MONTHLY: (relativedelta(months=1), 31),
    Repeat.YEARLY: (relativedelta(years=1), 366),
}


def convert_to_instant(local_time: datetime, time_zone: ZoneInfo) -> datetime:
    """A time that daylight saving skips moves forward. A repeated time is its first pass."""
    return local_time.replace(tzinfo=time_zone, fold=0).astimezone(UTC)


def convert_to_local_time(instant: datetime, time_zone: ZoneInfo) -> datetime:
    return instant.astimezone(time_zone).replace(tzinfo=None)


@dataclass(frozen=True)
class Schedule:
    # Every date is counted from this one, so that Jan 31 gives Feb 28 and then Mar 31.
    starts_on: date
    times_of_day: tuple[time, ...]
    repeat: Repeat
    interval: int
    ends_on: date | None
    time_zone: ZoneInfo

    def iterate_local_times(self, start: datetime) -> Iterator[datetime]:
        """Yield the wall-clock time of each occurrence at or after the instant `start`."""
        previous_instant = start - timedelta.resolution
        first_date = convert_to_local_time(start, self.time_zone).date() - timedelta(days=1)
        for day in self._iterate_dates(first_date):
            for time_of_day in self.times_of_day:
                local_time = datetime.combine(day, time_of_day)
                instant = convert_to_instant(local_time, self.time_zone)
                if instant > previous_instant:
                    previous_instant = instant
                    yield local_time

    def find_next_local_time(
        self, due_at: datetime, done_at: datetime, *, is_skipped: bool = False
    ) -> datetime | None:
        """Return the occurrence after a completion. Occurrences missed meanwhile are dropped."""
        local_times = self.iterate_local_times(max(due_at, done_at) + timedelta.resolution)
        next_local_time = next(local_times, None)
        if next_local_time is None or is_skipped:
            return next_local_time
        time_to_next = convert_to_instant(next_local_time, self.time_zone) - done_at
        latest_due = next(self.iterate_local_times(done_at - time_to_next))
        is_next_the_nearest = latest_due == next_local_time and done_at > due_at
        if is_next_the_nearest and time_to_next <= EARLY_DOSE_WINDOW:
            return next(local_times, None)
        return next_local_time

    def _iterate_dates(self, first_date: date) -> Iterator[date]:
        """Yield the scheduled dates, skipping most of those before `first_date`."""
        if self.repeat is Repeat.NONE:
            yield self.starts_on
            return
        period, max_period_days = PERIODS[self.repeat]
        first_index = (first_date - self.starts_on).days // (max_period_days * self.interval)
        for index in count(max(0, first_index)):
            day = self.starts_on + period * (index * self.interval)
            if day > min(self.ends_on or date.max, LAST_SCHEDULED_DATE):
                return
            yield day
