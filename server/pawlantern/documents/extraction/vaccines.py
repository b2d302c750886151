"""Pairs vaccines with the dates on which they were given and are due."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from datetime import date

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import (
    FUTURE_ROLES,
    DateMention,
    DateRole,
    choose_record_date,
)
from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    count_letters,
    find_labeled_values,
)
from pawlantern.documents.extraction.vaccine_grids import iterate_grid_doses
from pawlantern.documents.extraction.vaccine_names import (
    NAME_END,
    TITLE_WORDS,
    VACCINE_WORDS,
    identify_diseases,
    is_not_a_dose,
    parse_vaccine_name,
)
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason, Vaccine

_DECLINED = compile_words(r"declined|deferred|refused|not given")
_CERTIFIED = compile_words(
    r"(?:were|was|been|and) (?:given|administered|vaccinated)|date (?:of vaccination|vaccinated)"
    r"|vaccination date:|date (?:given|administered):"
)
_OTHER_CARE = compile_words(
    r"\w*worm\w*|fleas?|ticks?|fa?ecal|exam|dental|bravecto|nexgard|simparica|milbemax|drontal"
)
_NAME_LABEL = re.compile(r"(?:vaccine|product)(?:\s*(?:name|type|used|given))?\s*(?::|$)", re.I)
_NAME_COLUMN = compile_words(r"^(?:vaccine|vaccination$|immuni[sz]ation$)")
_DATE_LABEL = compile_words(r"date|given|due|administered|valid|expir\w+|print\w*|signed|born")
SKIPPED_ROLES = (DateRole.UNRELATED, DateRole.RECEIVED, DateRole.ISSUED)
_MAX_DATE_DISTANCE = 3.2
_MAX_BLOCK_ROW_COUNT = 6
_MAX_STACK_DISTANCE = 2.4


@dataclass
class _Entry:
    """A listed treatment with the dates printed beside it. `name` is None unless a vaccine."""

    name: str | None
    row_index: int
    dates: list[DateMention] = field(default_factory=list)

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


def find_listed_vaccines(
    rows: Sequence[Row], mentions: Sequence[DateMention], today: date
) -> list[Vaccine]:
    """Read a vaccination card, history or certificate."""
    if doses := list(iterate_grid_doses(rows, mentions)):
        return [build_vaccine(*dose) for dose in doses]
    entries = _find_entries(rows, mentions)
    _share_visit_date(rows, mentions, entries, today)
    _share_heading_dates(rows, mentions, entries)
    vaccines = []
    for entry in entries:
        given, due = entry.pair_dates(today)
        if entry.name and given:
            # One row can hold a whole course, whose due date follows its last dose.
            course = [m for m in entry.dates if m.role is DateRole.GIVEN and m.value <= today]
            course = list(dict.fromkeys(m for m in course if m.row_index == given.row_index))
            *earlier, given = sorted(course or [given], key=lambda mention: mention.value)
            vaccines += [build_vaccine(entry.name, dose, None) for dose in earlier]
            due = due if due and due.value > given.value else None
            vaccine = build_vaccine(entry.name, given, due)
            # A due date that is not after the dose means that one of the two was misread.
            if due is None and any(m.role is DateRole.DUE for m in entry.dates):
                vaccine = vaccine.model_copy(update={"review_reason": ReviewReason.UNCLEAR_TEXT})
            vaccines.append(vaccine)
    if len(vaccines) == 1 and _is_rabies_certificate(rows):
        # Such a form names only the product, such as "Imrab 3 TF", which tells an owner little.
        name = vaccines[0].name
        return [
            vaccines[0].model_copy(update={"name": name if "rabies" in name.lower() else "Rabies"})
        ]
    return list(dict.fromkeys(vaccines)) or _read_certificate(rows, mentions, today)


def build_vaccine(name: str, given: DateMention, due: DateMention | None) -> Vaccine:
    reason = given.review_reason or (due.review_reason if due else None)
    due_on = due.value if due else None
    return Vaccine(name=name, given_on=given.value, due_on=due_on, review_reason=reason)


def _share_visit_date(
    rows: Sequence[Row], mentions: Sequence[DateMention], entries: Sequence[_Entry], today: date
) -> None:
    """Give a certificate's one date, and its one due date, to the doses that it lists."""
    start = next((index for index, row in enumerate(rows) if _CERTIFIED.search(row.text)), None)
    visit = choose_record_date(mentions, today)
    if start is None or visit is None or _is_rabies_certificate(rows):
        return
    doses = [entry for entry in entries if entry.name and entry.row_index > start]
    if any(m.role not in FUTURE_ROLES and m is not visit for dose in doses for m in dose.dates):
        return
    due_dates = [mention for mention in mentions if mention.role is DateRole.DUE]
    is_shared = len(due_dates) == 1 and not identify_diseases(rows[due_dates[0].row_index].text)
    for dose in doses:
        if dose.dates or is_shared:
            dose.dates += [visit, *due_dates] if is_shared else [visit]


def _share_heading_dates(
    rows: Sequence[Row], mentions: Sequence[DateMention], entries: Sequence[_Entry]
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


def _find_entries(rows: Sequence[Row], mentions: Sequence[DateMention]) -> list[_Entry]:
    """Give each date to the nearest name. A sticker or a wrapped cell offsets the two."""
    entries = list(_iterate_entries(rows))
    for mention in mentions:
        if mention.role in SKIPPED_ROLES or not entries:
            continue
        row = rows[mention.row_index]
        if owner := _find_date_stack(rows, entries, mention) or _find_block(rows, entries, mention):
            owner.dates.append(mention)
            continue
        # A date on a line of its own, under a label or not, belongs to the name above it.
        entry = min(
            entries,
            key=lambda entry: (
                rows[entry.row_index].measure_line_distance(row)
                * (1.5 if entry.row_index > mention.row_index else 1)
            ),
        )
        distance = rows[entry.row_index].measure_line_distance(row)
        is_below = (
            0 < mention.row_index - entry.row_index <= 3 and distance < 3 * _MAX_DATE_DISTANCE
        )
        is_labeled = mention.role in (DateRole.GIVEN, DateRole.GIVEN_OR_DUE, *FUTURE_ROLES)
        if distance < _MAX_DATE_DISTANCE / 2 or (
            is_labeled and (is_below or distance < _MAX_DATE_DISTANCE)
        ):
            entry.dates.append(mention)
    return entries


def _find_block(
    rows: Sequence[Row], entries: Sequence[_Entry], mention: DateMention
) -> _Entry | None:
    """Return the entry above a field such as "Next due: 3 Feb 2028", however near the next is."""
    is_field = ":" in rows[mention.row_index].text and mention.role is DateRole.DUE
    above = [e for e in entries if 0 <= mention.row_index - e.row_index <= _MAX_BLOCK_ROW_COUNT]
    if not (is_field and above) or any(m.role is DateRole.DUE for m in above[-1].dates):
        return None
    return above[-1]


def _find_date_stack(
    rows: Sequence[Row], entries: Sequence[_Entry], mention: DateMention
) -> _Entry | None:
    """Return the entry whose box of dates, one above another, `mention` continues."""
    if mention.role is not DateRole.GIVEN_OR_DUE:
        return None
    row = rows[mention.row_index]
    for entry in entries:
        if entry.dates and entry.dates[-1].value <= mention.value:
            distance = rows[entry.dates[-1].row_index].measure_line_distance(row)
            if distance < _MAX_STACK_DISTANCE:
                return entry
    return None


def _iterate_entries(rows: Sequence[Row]) -> Iterator[_Entry]:
    name_label: Cell | None = None
    for row_index, row in enumerate(rows):
        names = [name for cell in row.cells if (name := parse_vaccine_name(cell.text))]
        has_date = bool(find_printed_dates(row.text))
        if not has_date and not names and len(row.cells) > 1 and _DATE_LABEL.search(row.text):
            name_label = next((c for c in row.cells if _NAME_COLUMN.search(c.text)), None)
        if is_not_a_dose(row.cells[0].text) or _DECLINED.search(row.text):
            yield _Entry(None, row_index)
        elif names:
            yield _Entry(names[0], row_index)
        elif _OTHER_CARE.search(row.text):
            yield _Entry(None, row_index)
        elif has_date and name_label and (name := _find_unknown_name(row, name_label)):
            yield _Entry(name, row_index)


def _find_unknown_name(row: Row, label: Cell) -> str | None:
    """Return the text under a "Vaccine" header, for a brand that `vaccine_names` lacks."""
    cell = min(row.cells, key=label.measure_offset)
    name = clean_name(NAME_END.split(cell.text)[0].strip())
    is_name = count_letters(name) >= 3 and not (cell.is_unclear or find_printed_dates(cell.text))
    is_aligned = label.measure_offset(cell) < 2 * cell.height
    is_label = _DATE_LABEL.search(cell.text) or cell.text.endswith(":") or is_not_a_dose(name)
    return name if is_name and is_aligned and not is_label else None


def _is_rabies_certificate(rows: Sequence[Row]) -> bool:
    texts = (cell.text for row in rows for cell in row.cells)
    return any(TITLE_WORDS.search(text) and "rabies" in text.lower() for text in texts)


def _read_certificate(
    rows: Sequence[Row], mentions: Sequence[DateMention], today: date
) -> list[Vaccine]:
    """Read a form for one dose, whose name and dates are in separate boxes."""
    titles = [cell.text for row in rows for cell in row.cells if TITLE_WORDS.search(cell.text)]
    products = [v.text for v in find_labeled_values(rows, _NAME_LABEL) if count_letters(v.text) > 2]
    names = [
        *(["Rabies"] if _is_rabies_certificate(rows) else []),
        *filter(None, map(parse_vaccine_name, products)),
        *(name for row in rows for cell in row.cells if (name := parse_vaccine_name(cell.text))),
    ]
    dates = [mention for mention in mentions if mention.role not in SKIPPED_ROLES]
    given, due = _Entry(None, 0, dates).pair_dates(today)
    is_certificate = any(
        VACCINE_WORDS.search(title) or identify_diseases(title) for title in titles
    )
    if not (names and given and (is_certificate or given.role is DateRole.GIVEN)):
        return []
    return [build_vaccine(names[0], given, due)]
