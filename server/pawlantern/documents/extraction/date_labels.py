"""Finds the label of a date, wherever the layout puts it, and the role that the label gives."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.paragraphs import iterate_sentence_spans
from pawlantern.documents.extraction.patterns import (
    compile_words,
    count_letters,
    find_cell_in_column,
    measure_gap,
    measure_row_gap,
)
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    names_vaccine,
    remove_vaccine_names,
)
from pawlantern.documents.layout import Cell, Row

_MAX_LABEL_WORD_COUNT = 6
_MAX_COLUMN_ROW_COUNT = 60
# Distances are multiples of the height of a capital letter.
_MAX_COLUMN_GAP = 12
_MAX_SECTION_GAP = 6
_MAX_WRAP_DISTANCE = 2.6
_MAX_COLUMN_OFFSET = 4
_MAX_HEIGHT_RATIO = 1.28


class DateRole(Enum):
    """The members are in order of precedence, for a label such as "Next vaccination date"."""

    UNRELATED = auto()
    LOT_EXPIRY = auto()
    DUE = auto()
    EXPIRY = auto()
    VALID_FROM = auto()
    PREVIOUS = auto()
    GIVEN = auto()
    VISIT = auto()
    RECEIVED = auto()
    ISSUED = auto()
    PLAIN = auto()
    UNLABELED = auto()


@dataclass(frozen=True)
class DateLabel:
    role: DateRole
    text: str = ""
    is_column_header: bool = False


_ROLE_WORDS = {
    DateRole.UNRELATED: compile_words(
        r"(?:date of )?birth\w*|born|d\.?o\.?b|geb\w*|naissance|nacimiento|print(?:ed)?|generated"
        r"|exported|downloaded|payment due|pay by|implant\w*|microchip\w*|(?<!due.)since"
        r"|(?:balance|amount|total) due|(?:tag|licen[sc]e) exp\w*|revised|rev"
        r"|manufactured|date of manufacture|mfg date|whelped|registered|adopted|updated|faxed"
    ),
    DateRole.LOT_EXPIRY: compile_words(
        r"(?:lot|serial|batch|vial|product)\W*(?:\w+\W+){0,2}exp\w*|exp\w* (?:date )?\W(?:of )?"
        r"(?:lot|serial|batch|vial)|exp|use by|discard\w*"
    ),
    DateRole.DUE: compile_words(
        r"(?:over)?due(?: date)?|next|(?:valid|good|current|protected) (?:to|thru|till)|until"
        r"|through$|re-?vacc?(?:inat\w*)?|renew\w*|re-?check|follow-?up|return|reminders?|repeat"
        r"|recalls?|^booster(?: date| on)?$|prochain\w*|rappel|n[äa]chste\w*|volgende|pr[óo]xim\w+"
        r"|upcoming|coming up|scheduled|needed|by$|before$|geldig tot|g[üu]ltig bis|vervaldatum"
        r"|f[äa]llig|jusqu\w*|hasta|ends?$|lapse[sd]|runs out|book|will|stop|suture removal"
        r"|revisit|(?:booked|planned|arranged) for"
    ),
    DateRole.EXPIRY: compile_words(r"expir\w+|(?:not valid|invalid|void) after"),
    DateRole.VALID_FROM: compile_words(
        r"(?:valid|protected|cover\w*|immun\w+|protection) (?:from|starts?|begins?)|effective"
        r"|g[üu]ltig ab|geldig vanaf|^from$"
    ),
    DateRole.PREVIOUS: compile_words(
        r"previous\w*|prior|prev|last (?:visit|result|seen|treat\w+|exam\w*|weigh\w*|test\w*)"
    ),
    DateRole.GIVEN: compile_words(
        r"(?:date )?(?:given|administered|vaccinated|immuni[sz]ed|injected|inoculated|done)|gave"
        r"|(?:vacc\w*|immuni\w+|dose|admin\w*|injection)\.? date|performed|impfdatum|boostered"
        r"|date of (?:last )?(?:vaccination|immuni\w+|dose|administration|injection)|^last$"
        r"|(?:1st|2nd|3rd|4th|first|second|third|last) (?:dose|vacc\w*|shot|injection|booster)"
        r"|dose \d|(?:received|had|got) (?!on\b).*\bon$"
    ),
    DateRole.VISIT: compile_words(
        r"visit(?:ed)?|(?:date )?coll(?:ect(?:ed|ion))?|(?:sampled?|specimen)(?! (?:rec|arriv))"
        r"|sampling|drawn?|taken|seen|service"
        r"|exam(?:ined|ination)?|consult(?:ation)?|admi(?:t|tted|ssion)|presented|appointment|saw"
        r"|(?<!veterinary\s)(?<!vet\s)surgery|encounter|attended|obtained"
        r"|check-?(?:ed )?in"
        r"|treat(?:ed|ment)|procedure|dos|\w*entnahme\w*|afname\w*|study"
    ),
    DateRole.RECEIVED: compile_words(
        r"received|rec'?v?d|rcvd|receipt|submitted|ordered|order date|arriv\w+|test(?:ed)? date"
        r"|tested"
    ),
    DateRole.ISSUED: compile_words(
        r"reported|report date|date of (?:report|result)|result(?:ed| date)|completed|finali[sz]ed"
        r"|issued?|signed|paid|payment|as of|(?:statement|certificate) date|released|befunddatum"
        r"|sent|verified|authori[sz]ed|approved|signature"
    ),
    DateRole.PLAIN: compile_words(
        r"(?:invoice )?dated?|tax point|\w*datum|fecha|run|discharged?|dispensed|filled|prescribed"
    ),
}
# A table's status cell, which can stand left of or above any of its dates.
_STATUS = compile_words(r"^(?:(?:over|past )due|due (?:soon|now)|up to date|not (?:given|due))$")


def classify_label(text: str) -> DateRole | None:
    label = text.strip(" :.-–—(,")
    return next((role for role, words in _ROLE_WORDS.items() if words.search(label)), None)


def find_inline_label(before: str, after: str) -> DateLabel | None:
    """Classify the words of a date's own cell, up to the previous and the next date."""
    if (suffix := re.match(r"\s*\(([^()\d]+)\)", after)) and (role := classify_label(suffix[1])):
        return DateLabel(role, suffix[1])
    # OCR reads a label's colon as a semicolon or a period.
    before = re.sub(r"^([A-Za-z ]{3,20})[;.] $", r"\1: ", before)
    start, _ = list(iterate_sentence_spans(f"{before}X"))[-1]
    clause = re.split(r"[|;•·]|: (?=.*\w)", remove_vaccine_names(before[start:]))[-1]
    words = clause.split()
    role = classify_label(" ".join(words[-3:]))
    if role in (None, DateRole.VISIT, DateRole.PLAIN, DateRole.EXPIRY, DateRole.RECEIVED):
        # "Next annual wellness visit on" is a due date, though its last words name a visit.
        wider_role = classify_label(" ".join(words[-9:]))
        is_decisive = wider_role in (DateRole.DUE, DateRole.LOT_EXPIRY, DateRole.GIVEN)
        role = wider_role if is_decisive else role or classify_label(clause)
    if role is DateRole.VISIT and re.search(
        r"(?i)\b(?:first|own vet|referring vet|history)\b", clause
    ):
        role = DateRole.PREVIOUS
    if role is DateRole.RECEIVED and (
        names_vaccine(before[start:]) or VACCINE_WORDS.search(clause)
    ):
        role = DateRole.GIVEN
    if role is None and re.fullmatch(r"(?i)\W*(?:and )?on\s*", clause):
        _, end = next(iterate_sentence_spans(after))
        is_dose = names_vaccine(after[:end]) and not re.search(r"\b(?:due|will)\b", after[:40])
        role = DateRole.GIVEN if is_dose else None
    return DateLabel(role, clause) if role else None


def find_neighbor_label(rows: Sequence[Row], row_index: int, cell: Cell) -> DateLabel | None:
    """Classify a date by the cell on its left, a caption, its column or its row's first cell."""
    cells = rows[row_index].cells[: rows[row_index].cells.index(cell)]
    left = _read_label(cells[-1]) if cells else None
    header = _find_caption(rows, row_index, cell) or _find_column_header(rows, row_index, cell)
    if left and header and not left.text.endswith(":"):
        if names_vaccine(rows[row_index].text) or find_printed_dates(cells[0].text):
            return header
        # "Wellness exam" on the left may be the name of a table's row.
        is_data = left.role is DateRole.VISIT and not _ROLE_WORDS[DateRole.PLAIN].search(left.text)
        if is_data:
            return header if header.role in (DateRole.DUE, DateRole.EXPIRY) else left
    row_labels = [c for c in cells if count_letters(c.text) > 2 and not find_printed_dates(c.text)]
    is_overdue = cells and _STATUS.search(cells[-1].text) and "due" in cells[-1].text.lower()
    if not (left or header) and is_overdue and len(find_printed_dates(rows[row_index].text)) == 1:
        return DateLabel(DateRole.DUE, cells[-1].text)
    return left or header or (_read_label(row_labels[-1]) if row_labels else None)


def is_in_reminder_list(rows: Sequence[Row], row_index: int, cell: Cell) -> bool:
    """Tell whether the list or table that holds `cell` has a heading such as "Reminders"."""
    undated_count = 0
    for index in range(row_index - 1, max(row_index - _MAX_COLUMN_ROW_COUNT, -1), -1):
        row = rows[index]
        if measure_row_gap(rows, index + 1) > _MAX_SECTION_GAP or undated_count > 1:
            return False
        if find_printed_dates(row.text) or names_vaccine(row.text):
            continue
        heading = find_cell_in_column(row, cell) if len(row.cells) > 1 else row.cells[0]
        is_sentence = row.text.endswith(".")
        if heading and not is_sentence and (len(row.cells) == 1 or heading is not row.cells[-1]):
            role = classify_label(heading.text)
            if role in (DateRole.DUE, DateRole.GIVEN):
                is_mixed = re.search(r"(?i)history|record|\band\b|&", heading.text)
                return role is DateRole.DUE and not is_mixed
        undated_count += 1
    return False


def _read_label(cell: Cell) -> DateLabel | None:
    is_label = len(cell.words) <= _MAX_LABEL_WORD_COUNT and not (
        find_printed_dates(cell.text) or _STATUS.search(cell.text)
    )
    role = classify_label(remove_vaccine_names(cell.text)) if is_label else None
    return DateLabel(role, cell.text) if role else None


def _find_caption(rows: Sequence[Row], row_index: int, cell: Cell) -> DateLabel | None:
    """Classify the small print under the line on which a form's date is written."""
    if row_index + 1 == len(rows) or find_printed_dates(rows[row_index + 1].text):
        return None
    caption = find_cell_in_column(rows[row_index + 1], cell)
    if caption is None or caption.height > 0.9 * cell.height or re.search(r"[:\d]", caption.text):
        return None
    max_gap = min(_MAX_WRAP_DISTANCE, 0.8 * measure_row_gap(rows, row_index))
    return _read_label(caption) if measure_gap(cell, caption) < max_gap else None


def _find_column_header(rows: Sequence[Row], row_index: int, cell: Cell) -> DateLabel | None:
    """Classify the first text above `cell` that is not in the body of its table."""
    for index in range(row_index - 1, max(row_index - _MAX_COLUMN_ROW_COUNT, -1), -1):
        if _MAX_COLUMN_GAP < measure_row_gap(rows, index + 1) < float("inf"):
            return None
        row = rows[index]
        above = find_cell_in_column(row, cell)
        if above is None:
            continue
        if dates := find_printed_dates(above.text):
            is_field = count_letters(above.text[: dates[0].start]) > 2
            if is_field or above.measure_offset(cell) > _MAX_COLUMN_OFFSET * cell.height:
                return None
            previous = row.cells[: row.cells.index(above)][-1:]
            if previous and previous[0].text.endswith(":"):
                return None
        elif not _is_body_cell(row, above):
            following = row.cells[row.cells.index(above) + 1 :][:1]
            is_sentence = len(above.words) > _MAX_LABEL_WORD_COUNT and above.text.endswith(".")
            if is_sentence or (following and find_printed_dates(following[0].text)):
                return None
            lines = _collect_header_lines(rows, index, _slice_header(above, rows[row_index], cell))
            if role := _classify_header(lines):
                return DateLabel(role, " ".join(lines), is_column_header=True)
            if not above.is_unclear:
                return None
    return None


def _is_body_cell(row: Row, cell: Cell) -> bool:
    """Tell whether `cell` is a table's entry, such as "Declined", "N/A" or an illegible date."""
    if count_letters(cell.text) < 3 or re.search(r"\d{3}", cell.text) or _STATUS.search(cell.text):
        return True
    if re.fullmatch(r"(?i)(?:(?:month|day|year|dd|mm|yyyy)\W*)+", cell.text):
        return True
    is_remark = not (names_vaccine(cell.text) or classify_label(cell.text))
    return is_remark and names_vaccine(row.cells[0].text)


def _slice_header(header: Cell, row: Row, cell: Cell) -> Cell:
    """Return the words over `cell`, where narrow gaps made several headers one cell."""
    columns = [other for other in row.cells if other.shares_column(header)]
    words = tuple(
        word
        for word in header.words
        if min(columns, key=lambda c: max(c.left - word.right, word.left - c.right)) is cell
    )
    return Cell(words) if words else header


def _collect_header_lines(rows: Sequence[Row], row_index: int, header: Cell) -> list[str]:
    """Return a header with the lines that it wraps from, as "Lot" over "expiry"."""
    lines = [header.text]
    for row in reversed(rows[max(row_index - 4, 0) : row_index]):
        above = find_cell_in_column(row, header)
        if above is None:
            continue
        is_line = 0 < measure_gap(above, header) <= _MAX_WRAP_DISTANCE and len(above.words) <= 3
        is_aligned = above.measure_offset(header) < header.height
        # A title, or the value of the field above, is larger or spans several columns.
        is_title = (
            above.height > _MAX_HEIGHT_RATIO * header.height
            or sum(map(above.shares_column, rows[row_index].cells)) > 1
        )
        is_data = re.search(r"\d\d", above.text) or names_vaccine(above.text)
        if is_title or is_data or not (is_line and is_aligned):
            break
        lines, header = [above.text, *lines], above
    return lines


def _classify_header(lines: Sequence[str]) -> DateRole | None:
    """A header for several dates, as "Vaccination date / Valid until", leaves them unlabeled."""
    parts = [part for line in lines for part in re.split(r"/|(?i:(?= valid ))", line)]
    if any(len(part.split()) > _MAX_LABEL_WORD_COUNT for part in parts):
        return None
    first, *others = map(classify_label, parts)
    is_dose = first in (DateRole.GIVEN, DateRole.VALID_FROM)
    if is_dose and {DateRole.DUE, DateRole.EXPIRY} & set(others):
        return DateRole.UNLABELED
    return classify_label(" ".join(lines))
