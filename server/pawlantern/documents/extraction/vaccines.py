"""Pairs vaccines with the dates on which they were given and are due."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date

from rapidfuzz import fuzz, utils

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention, DateRole
from pawlantern.documents.extraction.invoices import InvoiceLine
from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    count_letters,
    find_labeled_values,
)
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    identify_diseases,
    is_named_vaccine,
    is_not_a_dose,
)
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason, Vaccine

_NAME_END = re.compile(
    r"[:;|]|\s[-–—]\s(?!\d ?y)|\(?\b(?:lot|batch|serial|exp|given|administered|was|were|is|on|due"
    r"|next|today|date)\b",
    re.IGNORECASE,
)
_NAME_LEAD_IN = re.compile(
    r".*(?:\b(?:against|received|gave|given|administered|her|his|the|for|with)\s|:\s*)",
    re.IGNORECASE,
)
_DECLINED = compile_words(r"declined|deferred|refused|not given")
_OTHER_CARE = compile_words(
    r"\w*worm\w*|fleas?|ticks?|fa?ecal|exam|dental|bravecto|nexgard|simparica|milbemax|drontal"
)
_NAME_LABEL = re.compile(r"(?:vaccine|product)(?:\s*(?:name|type|used|given))?\s*(?::|$)", re.I)
_NAME_COLUMN = compile_words(r"^(?:vaccine|vaccination$|immuni[sz]ation$)")
_DATE_LABEL = compile_words(r"date|given|due|administered|valid|expir\w+|print\w*|signed|born")
_TITLE = compile_words(r"certificate|record|proof|history|card")
_GIVEN_WORDS = compile_words(r"given|administered|received|gave|vaccinated|boostered")
_NOT_GIVEN_WORDS = compile_words(r"due|not|will|should|next|last|previous\w*|up to date|if")
_SKIPPED_ROLES = (DateRole.UNRELATED, DateRole.RECEIVED, DateRole.ISSUED)
_MAX_DATE_DISTANCE = 3.2
_MAX_NAME_WORD_COUNT = 8
_MIN_NAME_SIMILARITY = 85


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
    vaccines = []
    for entry in _find_entries(rows, mentions):
        given, due = entry.pair_dates(today)
        if entry.name and given:
            vaccine = _build_vaccine(entry.name, given, due)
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


def find_billed_vaccines(
    rows: Sequence[Row],
    mentions: Sequence[DateMention],
    lines: Sequence[InvoiceLine],
    visit: DateMention,
) -> list[Vaccine]:
    """Return the vaccines charged on an invoice, with due dates from its reminders."""
    vaccines = []
    for line in lines:
        name = line.item.name
        is_generic = VACCINE_WORDS.search(name) and not re.search(
            r"(?i)^(?:pre|vaccin\w+ (?:exam|cons))", name
        )
        if is_named_vaccine(name) or (is_generic and not is_not_a_dose(name)):
            line_dates = (m for m in mentions if m.row_index == line.row_index)
            given = next((m for m in line_dates if m.role not in FUTURE_ROLES), visit)
            vaccines.append(
                _build_vaccine(name, given, _find_reminder(rows, mentions, name, given))
            )
    return vaccines


def find_narrated_vaccines(
    rows: Sequence[Row], mentions: Sequence[DateMention], visit: DateMention
) -> list[Vaccine]:
    """Return the doses that visit notes report with no date, as in "Rabies given today"."""
    vaccines = []
    for row in rows:
        for sentence in re.split(r"[.;]\s|, (?=next|due)", row.text):
            if _GIVEN_WORDS.search(sentence) and not _NOT_GIVEN_WORDS.search(sentence):
                for name in filter(None, map(_parse_name, re.split(r",| and ", sentence))):
                    due = _find_reminder(rows, mentions, name, visit)
                    vaccines.append(_build_vaccine(name, visit, due))
    return vaccines


def _build_vaccine(name: str, given: DateMention, due: DateMention | None) -> Vaccine:
    reason = given.review_reason or (due.review_reason if due else None)
    due_on = due.value if due else None
    return Vaccine(name=name, given_on=given.value, due_on=due_on, review_reason=reason)


def _find_entries(rows: Sequence[Row], mentions: Sequence[DateMention]) -> list[_Entry]:
    """Give each date to the nearest name. A sticker or a wrapped cell offsets the two."""
    entries = list(_iterate_entries(rows))
    for mention in mentions:
        if mention.role in _SKIPPED_ROLES or not entries:
            continue
        row = rows[mention.row_index]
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
        is_labeled = mention.role in (DateRole.GIVEN, *FUTURE_ROLES)
        if distance < _MAX_DATE_DISTANCE / 2 or (
            is_labeled and (is_below or distance < _MAX_DATE_DISTANCE)
        ):
            entry.dates.append(mention)
    return entries


def _iterate_entries(rows: Sequence[Row]) -> Iterator[_Entry]:
    name_label: Cell | None = None
    for row_index, row in enumerate(rows):
        names = [name for cell in row.cells if (name := _parse_name(cell.text))]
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
    name = clean_name(_NAME_END.split(cell.text)[0].strip())
    is_name = count_letters(name) >= 3 and not (cell.is_unclear or find_printed_dates(cell.text))
    is_aligned = label.measure_offset(cell) < 2 * cell.height
    is_label = _DATE_LABEL.search(cell.text) or cell.text.endswith(":") or is_not_a_dose(name)
    return name if is_name and is_aligned and not is_label else None


def _parse_name(text: str) -> str | None:
    """Return the vaccine's name in a cell or phrase, without dates, labels or a lot number."""
    for printed in reversed(find_printed_dates(text)):
        text = f"{text[: printed.start]}|{text[printed.end :]}"
    for part in _NAME_END.split(text):
        name = clean_name(_NAME_LEAD_IN.sub("", part).strip())
        is_short = len(name.split()) <= _MAX_NAME_WORD_COUNT
        if is_short and is_named_vaccine(name) and not _TITLE.search(name):
            return name
    return None


def _is_rabies_certificate(rows: Sequence[Row]) -> bool:
    texts = (cell.text for row in rows for cell in row.cells)
    return any(_TITLE.search(text) and "rabies" in text.lower() for text in texts)


def _read_certificate(
    rows: Sequence[Row], mentions: Sequence[DateMention], today: date
) -> list[Vaccine]:
    """Read a form for one dose, whose name and dates are in separate boxes."""
    titles = [cell.text for row in rows for cell in row.cells if _TITLE.search(cell.text)]
    products = [v.text for v in find_labeled_values(rows, _NAME_LABEL) if count_letters(v.text) > 2]
    names = [
        *(["Rabies"] if _is_rabies_certificate(rows) else []),
        *filter(None, map(_parse_name, products)),
        *(name for row in rows for cell in row.cells if (name := _parse_name(cell.text))),
    ]
    dates = [mention for mention in mentions if mention.role not in _SKIPPED_ROLES]
    given, due = _Entry(None, 0, dates).pair_dates(today)
    is_certificate = any(
        VACCINE_WORDS.search(title) or identify_diseases(title) for title in titles
    )
    if not (names and given and (is_certificate or given.role is DateRole.GIVEN)):
        return []
    return [_build_vaccine(names[0], given, due)]


def _find_reminder(
    rows: Sequence[Row], mentions: Sequence[DateMention], name: str, given: DateMention
) -> DateMention | None:
    """Return the later date printed for the same vaccine, else for "the next vaccination"."""
    diseases = identify_diseases(name)
    generic = None
    for mention in mentions:
        if mention.value <= given.value or mention.role in _SKIPPED_ROLES:
            continue
        text = _get_reminder_text(rows, mentions, mention)
        if is_not_a_dose(text):
            continue
        similarity = fuzz.partial_ratio(name, text, processor=utils.default_process)
        named = identify_diseases(text)
        if diseases & named or (
            not named and count_letters(text) > 8 and similarity >= _MIN_NAME_SIMILARITY
        ):
            return mention
        if VACCINE_WORDS.search(text) and not named:
            generic = generic or mention
    return generic


def _get_reminder_text(
    rows: Sequence[Row], mentions: Sequence[DateMention], mention: DateMention
) -> str:
    """Return the words that belong to a date, in a row that may list several reminders."""
    words = [word for cell in rows[mention.row_index].cells for word in cell.words]
    edges = [m.cell.left for m in mentions if m.row_index == mention.row_index]
    left = mention.cell.left
    if len(edges) == 1:
        return rows[mention.row_index].text
    if words[0].left == edges[0]:
        end = min((edge for edge in edges if edge > left), default=float("inf"))
        return " ".join(word.text for word in words if left <= word.left < end)
    start = max((edge for edge in edges if edge < left), default=float("-inf"))
    return " ".join(word.text for word in words if start < word.left < left)
