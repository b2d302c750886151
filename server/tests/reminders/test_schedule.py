from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice, pairwise
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from pawlantern.reminders.schedule import (
    Repeat,
    Schedule,
    convert_to_instant,
    convert_to_local_time,
)

NEW_YORK = ZoneInfo("America/New_York")
ZONE_NAMES = [
    "UTC",
    "America/New_York",
    "America/Santiago",
    "Europe/London",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
REPEATS = [Repeat.DAILY, Repeat.WEEKLY, Repeat.MONTHLY, Repeat.YEARLY]

seeded = settings(derandomize=True, deadline=None, max_examples=200)
times_of_day = st.builds(time, st.integers(0, 23), st.sampled_from([0, 30]))


def generate_schedules(repeats=REPEATS, times=times_of_day):
    return st.builds(
        Schedule,
        starts_on=st.dates(date(2024, 1, 1), date(2029, 12, 31)),
        times_of_day=st.sets(times, min_size=1, max_size=3).map(sorted).map(tuple),
        repeat=st.sampled_from(repeats),
        interval=st.integers(1, 3),
        ends_on=st.none(),
        time_zone=st.sampled_from(ZONE_NAMES).map(ZoneInfo),
    )


def build_schedule(starts_on, repeat, times=(time(9),), interval=1, ends_on=None):
    return Schedule(starts_on, times, repeat, interval, ends_on, NEW_YORK)


def list_local_times(schedule, count, start=datetime(2020, 1, 1, tzinfo=UTC)):
    return list(islice(schedule.iterate_local_times(start), count))


def list_dates(schedule, count):
    return [str(local_time.date()) for local_time in list_local_times(schedule, count)]


def list_instants(schedule, count):
    return [
        convert_to_instant(item, schedule.time_zone) for item in list_local_times(schedule, count)
    ]


def find_next(schedule, due, done):
    instants = [datetime.fromisoformat(text).replace(tzinfo=NEW_YORK) for text in (due, done)]
    return f"{schedule.find_next_local_time(*instants):%Y-%m-%d %H:%M}"


def test_monthly_from_january_31_returns_to_the_31st():
    schedule = build_schedule(date(2027, 1, 31), Repeat.MONTHLY)
    assert list_dates(schedule, 3) == ["2027-01-31", "2027-02-28", "2027-03-31"]


def test_yearly_from_february_29_returns_to_the_leap_day():
    schedule = build_schedule(date(2028, 2, 29), Repeat.YEARLY)
    assert list_dates(schedule, 5)[1::3] == ["2029-02-28", "2032-02-29"]


def test_interval_and_end_date_bound_the_series():
    schedule = build_schedule(
        date(2027, 1, 15), Repeat.MONTHLY, interval=3, ends_on=date(2027, 7, 15)
    )
    assert list_dates(schedule, 9) == ["2027-01-15", "2027-04-15", "2027-07-15"]


def test_daily_keeps_its_hour_across_daylight_saving():
    schedule = build_schedule(date(2027, 3, 13), Repeat.DAILY)
    assert [instant.hour for instant in list_instants(schedule, 2)] == [14, 13]


def test_skipped_hour_moves_forward_for_that_day_only():
    schedule = build_schedule(date(2027, 3, 14), Repeat.DAILY, (time(2, 30),))
    assert [item.astimezone(NEW_YORK).hour for item in list_instants(schedule, 2)] == [3, 2]


def test_completion_five_days_late_skips_the_missed_days():
    schedule = build_schedule(date(2027, 1, 5), Repeat.DAILY)
    assert find_next(schedule, "2027-01-05 09:00", "2027-01-10 15:00") == "2027-01-11 09:00"


def test_late_completion_just_before_a_dose_counts_as_that_dose():
    schedule = build_schedule(date(2027, 1, 5), Repeat.DAILY)
    assert find_next(schedule, "2027-01-05 09:00", "2027-01-10 08:50") == "2027-01-11 09:00"


def test_punctual_completion_keeps_a_dose_that_follows_closely():
    schedule = build_schedule(date(2027, 1, 5), Repeat.DAILY, (time(8), time(10)))
    assert find_next(schedule, "2027-01-05 08:00", "2027-01-05 08:20") == "2027-01-05 10:00"


@seeded
@given(generate_schedules())
def test_occurrences_strictly_increase(schedule):
    assert all(earlier < later for earlier, later in pairwise(list_instants(schedule, 20)))


@seeded
@given(generate_schedules([Repeat.DAILY], times_of_day.filter(lambda item: item.hour >= 4)))
def test_daytime_occurrences_keep_their_wall_clock_time_all_year(schedule):
    instants = list_instants(schedule, 370)
    wall_times = {convert_to_local_time(item, schedule.time_zone).time() for item in instants}
    assert wall_times == set(schedule.times_of_day)


@seeded
@given(generate_schedules([Repeat.MONTHLY, Repeat.YEARLY]))
def test_day_of_month_never_drifts(schedule):
    for item in list_local_times(schedule, 14):
        assert item.day == min(schedule.starts_on.day, monthrange(item.year, item.month)[1])


@seeded
@given(generate_schedules(), st.integers(0, 15))
def test_starting_midway_gives_the_same_series(schedule, index):
    start = list_instants(schedule, 16)[index]
    midway = [
        convert_to_instant(item, schedule.time_zone)
        for item in list_local_times(schedule, 3, start)
    ]
    assert midway == list_instants(schedule, 19)[index : index + 3]


@seeded
@given(generate_schedules(), st.timedeltas(timedelta(days=-30), timedelta(days=800)))
def test_next_occurrence_is_after_both_the_due_time_and_the_completion(schedule, delay):
    [due_at] = list_instants(schedule, 1)
    next_local_time = schedule.find_next_local_time(due_at, due_at + delay)
    assert convert_to_instant(next_local_time, schedule.time_zone) > max(due_at, due_at + delay)
