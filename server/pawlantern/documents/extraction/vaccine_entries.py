"""A listed treatment, and the dates that it takes from elsewhere on the page."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from itertools import pairwise

from pawlantern.documents.extraction.dates import (
    FUTURE_ROLES,
    DateMention,
    DateRole,
    choose_record_date,
)
from pawlantern.documents.extraction.patterns import (
    compile_words,
)
from pawlantern.documents.extraction.vaccine_names import (
    identify_diseases,
)
from pawlantern.documents.layout import Row

_OWED = compile_words(r"(?:over)?due|never")
_CERTIFIED = compile_words(
    r"(?:were|was|been|and) (?:given|administered|vaccinated)|date (?:of vaccination|vaccinated)"
    r"|vaccination date:|date (?:given|administered):"
)


@dataclass
class Entry:
    """A listed treatment with the dates printed beside it. `name` is None unless a vaccine."""

    name: str | None
    row_index: int
    dates: list[DateMention] = field(default_factory=list)
    # Where the entry starts, in a row that holds several.
    left: float = 0

    def pair_dates(self, today: date) -> tuple[DateMention | None, DateMention | None]:
        """Return (given, due). Of two dates with no labels, the earlier is the dose."""
        dates = sorted(self.dates, key=lambda mention: mention.value)
        past = [m for m in dates if m.role not in FUTURE_ROLES and m.value <= today]
        labeled = [m for m in past if m.role is DateRole.GIVEN]
        given = next(iter(labeled or past), None)
        later = [m for m in dates if given is None or m.value > given.value]
        # An expiry date counts only where no due date is printed, since it may be the lot's.
        due = [m for m in later if m.role is DateRole.DUE] or later
        return given, due[-1] if due else None


def share_visit_date(
    rows: Sequence[Row], mentions: Sequence[DateMention], entries: Sequence[Entry], today: date
) -> None:
    """Give a certificate's one date, and its one due date, to the doses that it lists."""
    start = next((index for index, row in enumerate(rows) if _CERTIFIED.search(row.text)), None)
    visit = choose_record_date(mentions, today)
    if start is None or visit is None:
        return
    doses = [entry for entry in entries if entry.name and entry.row_index > start]
    if any(m.role not in FUTURE_ROLES and m is not visit for dose in doses for m in dose.dates):
        return
    due_dates = [mention for mention in mentions if mention.role is DateRole.DUE]
    is_shared = len(due_dates) == 1 and not identify_diseases(rows[due_dates[0].row_index].text)
    for dose in doses:
        if dose.dates or is_shared:
            dose.dates += [visit, *due_dates] if is_shared else [visit]


def share_heading_dates(
    rows: Sequence[Row], mentions: Sequence[DateMention], entries: Sequence[Entry]
) -> None:
    """In a history with one dated heading a visit, give each dose the date of its heading."""
    headings = [m for m in mentions if rows[m.row_index].text == m.cell.text]
    doses = [entry for entry in entries if entry.name]
    if len(headings) < 2 or not doses or headings[0].row_index != doses[0].row_index - 1:
        return
    for dose in doses:
        own_dates = [m for m in dose.dates if m not in headings]
        if all(m.role in FUTURE_ROLES for m in own_dates):
            heading = [m for m in headings if m.row_index < dose.row_index][-1]
            dose.dates = [replace(heading, role=DateRole.GIVEN), *own_dates]


def fill_date_column(rows: Sequence[Row], entries: Sequence[Entry]) -> None:
    """Repeat the date in a table's first column for a row that lacks only that date."""
    for above, entry in pairwise(entries):
        row = rows[entry.row_index]
        if not above.name or entry.row_index != above.row_index + 1 or _OWED.search(row.text):
            continue
        for given in above.dates:
            first, *others = rows[given.row_index].cells
            is_blank = first == given.cell and first.right < row.cells[0].left
            is_later = all(m.role in FUTURE_ROLES and m.value > given.value for m in entry.dates)
            if is_blank and is_later and len(others) == len(row.cells):
                entry.dates.append(given)


def share_reminders(entries: Sequence[Entry]) -> None:
    """Give a due date from a separate list of reminders to the latest dose of its vaccine."""
    dated = [entry for entry in entries if entry.name and entry.dates]
    reminders = [e for e in dated if all(mention.role is DateRole.DUE for mention in e.dates)]
    for reminder in reminders:
        diseases = identify_diseases(reminder.name or "")
        doses = [
            entry
            for entry in dated
            if entry not in reminders and diseases & identify_diseases(entry.name or "")
        ]
        latest = max(doses, key=lambda dose: min(m.value for m in dose.dates), default=None)
        if latest and len(latest.dates) == 1:
            latest.dates += reminder.dates
