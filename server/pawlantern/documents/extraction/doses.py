"""Tells which of a vaccine's dates are doses, and which is the due date of each."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from pawlantern.documents.extraction.date_labels import DateRole
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention
from pawlantern.documents.reading import ReviewReason, Vaccine

_DAYS_PER_HALF_YEAR = 182.625
_MAX_ANNIVERSARY_ERROR_DAYS = 2.5
_MAX_ONSET_DAYS = 31


@dataclass(eq=False)
class Dose:
    name: str
    given: DateMention
    due: DateMention | None = None
    # False where the date is the visit's or a heading's, and not printed with the name.
    has_own_date: bool = True
    is_inconsistent: bool = False

    def build_vaccine(self) -> Vaccine:
        reason = self.given.review_reason or (self.due.review_reason if self.due else None)
        return Vaccine(
            name=self.name,
            given_on=self.given.value,
            due_on=self.due.value if self.due else None,
            review_reason=ReviewReason.UNCLEAR_TEXT if self.is_inconsistent else reason,
        )


def pair_dates(name: str, dates: Sequence[DateMention], today: date) -> Iterator[Dose]:
    """Yield an entry's doses. A due date follows the dose in its row, else the latest before it."""
    given_dates = sorted(_select_given_dates(dates, today), key=lambda mention: mention.value)
    others = [mention for mention in dates if mention not in given_dates]
    given_rows = {mention.row_index for mention in given_dates}
    for given in given_dates:
        candidates = []
        for other in others:
            rivals = [m for m in given_dates if m.row_index == other.row_index] or given_dates
            earlier = [m for m in rivals if m.value < other.value] or rivals
            if earlier[-1] is given and (other.row_index in given_rows or rivals is given_dates):
                candidates.append(other)
        due = choose_due_date(given, candidates)
        # A due date that is not after the dose means that one of the two was misread.
        is_inconsistent = due is None and any(m.role is DateRole.DUE for m in candidates)
        yield Dose(name, given, due, is_inconsistent=is_inconsistent)


def _select_given_dates(dates: Sequence[DateMention], today: date) -> list[DateMention]:
    past = [m for m in dates if m.role not in FUTURE_ROLES and m.value <= today]
    if any(mention.role is DateRole.GIVEN for mention in past):
        return [m for m in past if m.role in (DateRole.GIVEN, DateRole.PREVIOUS)]
    if starts := [mention for mention in past if mention.role is DateRole.VALID_FROM]:
        # Protection starts on the day of the dose, or up to a month after it.
        others = [mention for mention in past if mention not in starts]
        return [
            next((m for m in others if 0 <= (start.value - m.value).days <= _MAX_ONSET_DAYS), start)
            for start in starts
        ]
    if any(mention.role in (DateRole.DUE, DateRole.EXPIRY) for mention in dates):
        return past
    # With no labels, the earliest date of a row or of a stack is the dose.
    row_indexes = [mention.row_index for mention in dates]
    is_stack = len(set(row_indexes)) == len(row_indexes)
    is_series = len(past) > 2 and len(set(row_indexes)) in (1, len(row_indexes))
    if is_stack and all(mention.role is DateRole.PLAIN for mention in past):
        return past
    if is_series and not any(mention.label.text for mention in past):
        return past
    earliest: dict[int | None, DateMention] = {}
    for mention in sorted(past, key=lambda mention: mention.value):
        earliest.setdefault(None if is_stack else mention.row_index, mention)
    return list(earliest.values())


def choose_due_date(given: DateMention, dates: Sequence[DateMention]) -> DateMention | None:
    """Prefer a due label, then an anniversary of the dose. A lot's expiry is seldom either."""
    later = [m for m in dates if m.value > given.value and m.role is not DateRole.VALID_FROM]
    labeled = [mention for mention in later if mention.role is DateRole.DUE]
    expiring = [mention for mention in later if mention.role is DateRole.EXPIRY]
    regular = [m for m in labeled or [*expiring, *later] if is_anniversary(given, m)]
    unlabeled = [mention for mention in later if mention.role is DateRole.UNLABELED]
    return next(iter(regular or labeled or expiring or unlabeled[::-1]), None)


def is_anniversary(given: DateMention, due: DateMention) -> bool:
    days = (due.value - given.value).days
    half_year_count = round(days / _DAYS_PER_HALF_YEAR)
    error = abs(days - half_year_count * _DAYS_PER_HALF_YEAR)
    is_usual = half_year_count in (2, 4, 6) or (
        half_year_count == 1 and due.role is not DateRole.LOT_EXPIRY
    )
    return is_usual and error <= _MAX_ANNIVERSARY_ERROR_DAYS
