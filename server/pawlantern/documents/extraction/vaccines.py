"""Pairs vaccines with the dates on which they were given and are due."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import (
    FUTURE_ROLES,
    DateMention,
    DateRole,
)
from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    count_letters,
    find_labeled_values,
)
from pawlantern.documents.extraction.vaccine_entries import (
    Entry,
    fill_date_column,
    share_heading_dates,
    share_reminders,
    share_visit_date,
)
from pawlantern.documents.extraction.vaccine_grids import iterate_grid_doses
from pawlantern.documents.extraction.vaccine_names import (
    NAME_END,
    TITLE_WORDS,
    VACCINE_WORDS,
    identify_diseases,
    is_not_a_dose,
    parse_vaccine_name,
    split_vaccine_names,
)
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason, Vaccine

_DECLINED = compile_words(r"declined|deferred|refused|not given")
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


def find_listed_vaccines(
    rows: Sequence[Row], mentions: Sequence[DateMention], today: date
) -> list[Vaccine]:
    """Read a vaccination card, history or certificate."""
    if doses := list(iterate_grid_doses(rows, mentions)):
        return [build_vaccine(*dose) for dose in doses]
    entries = _find_entries(rows, mentions)
    if not _is_rabies_certificate(rows):
        share_visit_date(rows, mentions, entries, today)
    share_heading_dates(rows, mentions, entries)
    fill_date_column(rows, entries)
    share_reminders(entries)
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
        if vaccines[0].due_on is None:
            vaccines = _read_certificate(rows, mentions, today) or vaccines
        # Such a form names only the product, such as "Imrab 3 TF", which tells an owner little.
        name = vaccines[0].name
        return [
            vaccines[0].model_copy(update={"name": name if "rabies" in name.lower() else "Rabies"})
        ]
    return [
        vaccine.model_copy(update={"name": name})
        for vaccine in dict.fromkeys(vaccines) or _read_certificate(rows, mentions, today)
        for name in split_vaccine_names(vaccine.name)
    ]


def build_vaccine(name: str, given: DateMention, due: DateMention | None) -> Vaccine:
    reason = given.review_reason or (due.review_reason if due else None)
    due_on = due.value if due else None
    return Vaccine(name=name, given_on=given.value, due_on=due_on, review_reason=reason)


def _find_entries(rows: Sequence[Row], mentions: Sequence[DateMention]) -> list[Entry]:
    """Give each date to the nearest name. A sticker or a wrapped cell offsets the two."""
    entries = [
        part for entry in _iterate_entries(rows) for part in _split_entry(rows, mentions, entry)
    ]
    for mention in mentions:
        if mention.role in SKIPPED_ROLES or not entries:
            continue
        row = rows[mention.row_index]
        if owner := (
            _find_preceding_name(entries, mention)
            or _find_card(entries, mention)
            or _find_date_stack(rows, entries, mention)
            or _find_block(rows, entries, mention)
        ):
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


def _split_entry(rows: Sequence[Row], mentions: Sequence[DateMention], entry: Entry) -> list[Entry]:
    """Split a row in which each of several vaccines is followed by its own dates."""
    if entry.name and all(mention.row_index != entry.row_index for mention in mentions):
        return _split_cards(rows[entry.row_index], entry)
    words = [word for cell in rows[entry.row_index].cells for word in cell.words]
    parts: list[Entry] = []
    start = 0
    for mention in (m for m in mentions if m.row_index == entry.row_index):
        end = words.index(mention.cell.words[0])
        name = parse_vaccine_name(" ".join(word.text for word in words[start:end]))
        if name and not (
            parts and identify_diseases(name) <= identify_diseases(parts[-1].name or "")
        ):
            parts.append(Entry(name, entry.row_index, left=words[start].left))
        start = end + len(mention.cell.words)
    is_prose = len(rows[entry.row_index].cells) == 1
    if entry.name and len(parts) == 1 and is_prose:
        return [replace(entry, left=parts[0].left)]
    return parts if entry.name and len(parts) > 1 else [entry]


def _split_cards(row: Row, entry: Entry) -> list[Entry]:
    """Split a row of "Vaccine:" fields, each of which heads a column of dates."""
    labels = [cell for cell in row.cells if _NAME_LABEL.match(cell.text)]
    names = [name for cell in row.cells if (name := parse_vaccine_name(cell.text))]
    if (
        len(names) < 2
        or len(labels) != len(names)
        or not identify_diseases(names[0]).isdisjoint(identify_diseases(names[1]))
    ):
        return [entry]
    return [
        Entry(name, entry.row_index, left=label.left)
        for name, label in zip(names, labels, strict=True)
    ]


def _find_card(entries: Sequence[Entry], mention: DateMention) -> Entry | None:
    """Return the entry above `mention`, where the nearest row of names has several."""
    above = [e for e in entries if 0 <= mention.row_index - e.row_index <= _MAX_BLOCK_ROW_COUNT]
    cards = [entry for entry in above if entry.row_index == above[-1].row_index]
    reached = [card for card in cards if card.left <= mention.cell.right]
    return reached[-1] if len(cards) > 1 and reached else None


def _find_preceding_name(entries: Sequence[Entry], mention: DateMention) -> Entry | None:
    """Return the entry before `mention` in reading order, in a row of several or in prose."""
    in_row = [entry for entry in entries if entry.row_index == mention.row_index]
    is_wrapped = in_row and mention.role is DateRole.DUE and mention.cell.left < in_row[0].left
    if len(in_row) < 2 and not is_wrapped:
        return None
    position = (mention.row_index, mention.cell.left)
    return next((e for e in reversed(entries) if (e.row_index, e.left) < position), None)


def _find_block(
    rows: Sequence[Row], entries: Sequence[Entry], mention: DateMention
) -> Entry | None:
    """Return the entry above a field such as "Next due: 3 Feb 2028", however near the next is."""
    is_field = ":" in rows[mention.row_index].text and mention.role is DateRole.DUE
    above = [e for e in entries if 0 <= mention.row_index - e.row_index <= _MAX_BLOCK_ROW_COUNT]
    if not (is_field and above) or any(m.role is DateRole.DUE for m in above[-1].dates):
        return None
    return above[-1]


def _find_date_stack(
    rows: Sequence[Row], entries: Sequence[Entry], mention: DateMention
) -> Entry | None:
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


def _iterate_entries(rows: Sequence[Row]) -> Iterator[Entry]:
    name_label: Cell | None = None
    # The vaccine whose name heads the current table of dates.
    heading: str | None = None
    for row_index, row in enumerate(rows):
        names = [name for cell in row.cells if (name := parse_vaccine_name(cell.text))]
        has_date = bool(find_printed_dates(row.text))
        if not has_date and not names and len(row.cells) > 1 and _DATE_LABEL.search(row.text):
            name_label = next((c for c in row.cells if _NAME_COLUMN.search(c.text)), None)
            above = rows[row_index - 1].text
            heading = above if row_index and parse_vaccine_name(above) == above else None
        elif names or not has_date:
            heading = None
        if (
            is_not_a_dose(row.cells[0].text)
            or _DECLINED.search(row.text)
            or row.text.startswith(("[ ]", "☐"))
        ):
            yield Entry(None, row_index)
        elif names:
            yield Entry(names[0], row_index)
        elif _OTHER_CARE.search(row.text):
            yield Entry(None, row_index)
        elif has_date and name_label and (name := _find_unknown_name(row, name_label)):
            yield Entry(name, row_index)
        elif has_date and heading and len(row.cells) > 1:
            yield Entry(heading, row_index)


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
    given, due = Entry(None, 0, dates).pair_dates(today)
    is_certificate = any(
        VACCINE_WORDS.search(title) or identify_diseases(title) for title in titles
    )
    if not (names and given and (is_certificate or given.role is DateRole.GIVEN)):
        return []
    return [build_vaccine(names[0], given, due)]
