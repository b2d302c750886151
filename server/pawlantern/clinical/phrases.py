"""English formatting of lists, counts and dates in answers."""

from collections.abc import Sequence
from datetime import date

ORDINAL_WORDS = (
    "first",
    "second",
    "third",
    "fourth",
    "fifth",
    "sixth",
    "seventh",
    "eighth",
    "ninth",
)


def join_words(words: Sequence[str]) -> str:
    """Join as in "a, b and c"."""
    return " and ".join(filter(None, [", ".join(words[:-1]), *words[-1:]]))


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_ordinal(number: int) -> str:
    if number <= len(ORDINAL_WORDS):
        return ORDINAL_WORDS[number - 1]
    is_teen = number % 100 in (11, 12, 13)
    suffix = "th" if is_teen else {1: "st", 2: "nd", 3: "rd"}.get(number % 10, "th")
    return f"{number}{suffix}"
