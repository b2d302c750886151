"""The count or the duration in a typed reply, such as "6 or 7 times" or "since Tuesday"."""

import calendar
import re
from datetime import date

from pawlantern.clinical.protocols import Option, Question
from pawlantern.clinical.protocols.models import QuantityUnit
from pawlantern.clinical.triage.reading import Reading

DIGITS_BY_WORD = {
    **{"once": "1", "twice": "2", "couple": "2", "few": "3", "several": "3", "dozen": "12"},
    **{"one": "1", "two": "2", "three": "3", "four": "4", "five": "5"},
    **{"six": "6", "seven": "7", "eight": "8", "nine": "9", "ten": "10"},
}
DAYS_BY_UNIT = {"hour": 1 / 24, "day": 1, "week": 7, "month": 30, "year": 365}
DAYS_BY_PHRASE = {"day before yesterday": 2, "yesterday": 1, "last night": 0.5, "this morning": 0}
WEEKDAYS = [name.lower() for name in calendar.day_name]
# A number, or the upper bound of a range. A time of day and a duration are not counts.
COUNT = re.compile(
    r"(?<!\bat )(?<!since )\b(?:\d+ (?:or |to )?)?(\d+)\b"
    r"(?! (?:(?:or |to )?\d|am\b|pm\b|min|hour|day|week|month))"
)
# "3 days", "a week", "last month" or "weeks", but not the rate in "3 times a day".
DURATION = re.compile(
    r"\b(?:(\d+(?:\.\d+)?) (?:of )?|(?<!times )(?<!\d )an? |last |(?=\w+s\b))"
    rf"({'|'.join(DAYS_BY_UNIT)})s?\b"
)
BARE_PLURAL_AMOUNT = 3


def parse_count(text: str) -> float | None:
    """Return the count in `text`, or None if it has none or several."""
    counts = COUNT.findall(text)
    return float(counts[0]) if len(counts) == 1 else None


def parse_days(text: str, today: date) -> float | None:
    """Return the longest duration in `text` in days, or None if it has none."""
    durations: list[float] = [days for phrase, days in DAYS_BY_PHRASE.items() if phrase in text]
    durations += [
        (today.weekday() - index) % 7 or 7 for index, name in enumerate(WEEKDAYS) if name in text
    ]
    for match in DURATION.finditer(text):
        default_amount = BARE_PLURAL_AMOUNT if match[0].endswith("s") else 1
        durations.append(float(match[1] or default_amount) * DAYS_BY_UNIT[match[2]])
    return max(durations, default=None)


def find_option_by_quantity(reading: Reading, question: Question, today: date) -> Option | None:
    """Return the last option of `question` whose `minimum` the quantity in the reply reaches."""
    if question.unit is None:
        return None
    text = " ".join(DIGITS_BY_WORD.get(token.word, token.word) for token in reading.tokens)
    quantity = parse_days(text, today) if question.unit is QuantityUnit.DAYS else parse_count(text)
    if quantity is None:
        return None
    options = (
        option
        for option in reversed(question.options)
        if option.minimum is not None and option.minimum <= quantity
    )
    return next(options, None)
