"""Finds each place where a document names a treatment, and whether it says that it was given."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.date_labels import classify_label
from pawlantern.documents.extraction.paragraphs import iterate_sentence_spans
from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    count_letters,
    find_cell_in_column,
    is_check_mark,
    iterate_cell_offsets,
    iterate_column,
    measure_gap,
    measure_row_gap,
)
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    is_running_text,
    iterate_name_spans,
    names_vaccine,
)
from pawlantern.documents.layout import Cell, Row, Word

_NOT_A_VACCINE = compile_words(
    r"test(?:s|ing|ed)?|tit(?:er|re)s?|snap|screen\w*|antigen|antibod\w+|pcr|elisa|serology|4dx"
    r"|igg|(?:felv|fiv|heartworm|hw) combo|(?:rabies|county|city) (?:tag|licen[sc]e)|diagnos\w+"
    r"|infection|treat(?:ed|ment)(?!:)|exposure|exposed|certificate fee"
)
_NOT_GIVEN = compile_words(
    r"declin\w+|deferred|refused|not (?:yet |been )*(?:given|administered|vaccinated|done)"
    r"|postponed|withheld|exempt\w*|cancell?ed|(?<!no\s)(?<!adverse\s)reaction to|negative|positive"
    r"|waive[rd]|did not|skipped|void(?:ed)?"
)
_GIVEN = compile_words(
    r"given|administered|received?|gave|vaccinated|boostered|boosted|immuni[sz]ed|today|done|got"
    r"|performed|updated|this visit|sq|sc|subcut\w*|^\[x\]|^[☑☒✓✔]"
)
_OWED = compile_words(
    r"(?:over)?due|never|not|will|should|next|last|previous\w*|up to date|current|if|reminders?"
    r"|recommend\w*|upcoming|coming up|discuss\w*|consider\w*|needs?|needed|must|required"
)
_OTHER_CARE = compile_words(
    r"\w*worm\w*|fleas?|ticks?|fa?ecal|exam\w*|dental|bravecto|nexgard|simparica|milbemax|drontal"
    r"|microchip\w*|parasite\w*|revolution|advocate|heartgard|pyrantel|panacur|blood\w*|spay|neuter"
)
_DATED_CARE = re.compile(rf"{_OTHER_CARE.pattern}(?=(?:[ :(-]+[a-z]+){{0,6}}[ :(-]+\d)", re.I)
_UNCHECKED_BOX = re.compile(r"(?:\[ ?\]|☐|\( \))\s*$")
_MISREAD_BOX = re.compile(r"[0OC][0OJ1I]? ")
_EXCLUDING_REMARK = re.compile(
    rf"(?i)(?:^|  )(?:owner |client |o )?(?:{_NOT_GIVEN.pattern}|[<>]?1:\d|[\d.,]+ \w+/[dm]?L\b)"
)
_ILLNESS_LEAD_IN = re.compile(
    r"(?i)\b(?:admitted|presented|ill|sick|hospitali[sz]ed)\b.* (?:with|for) $"
)
_EARLIER = compile_words(r"last (?:year|month|spring|visit)|in 20\d\d|ago|as a (?:puppy|kitten)")
_PACKAGE = re.compile(r"(?i)\b(?:package|bundle|plan|course)\b.*\d\.\d\d$")
_NO_CHARGE = compile_words(r"included|incl\.?|no charge|n/c|free")
_NAME_HEADER = compile_words(r"^(?:vaccine|vaccination$|immuni[sz]ation$|impfstoff|vaccin$)")
_NAME_FIELD = re.compile(r"vaccine(?: name| used| given)?: +(\S+(?: \S+){0,4})(?=  |$)", re.I)
_UNKNOWN_VACCINE = re.compile(r"(?!Next|Last|Date|First|Second|Annual)(?:[A-Z]\w+ ){1,3}[Vv]accine")
_LOT = compile_words(r"lot|batch|serial")
_CLAUSE_END = re.compile(r";|\b(?:but|however|while)\b|, (?=next|due|which)| and (?=(?:is|will) )")
_MAX_HEADING_GAP = 6


class Status(Enum):
    GIVEN = auto()
    # In a list or a table that does not say whether it was given.
    LISTED = auto()
    # A reminder, or a remark in running text. Only a date of its own makes it a dose.
    MENTIONED = auto()
    # A test, another treatment or a declined vaccine, whose dates belong to no dose.
    EXCLUDED = auto()


@dataclass(frozen=True)
class VaccineMention:
    """`offset` is the name's position in the text of its row."""

    name: str
    status: Status
    row_index: int
    offset: int
    cell: Cell


def find_vaccine_mentions(rows: Sequence[Row], charges: Mapping[Word, str]) -> list[VaccineMention]:
    """`charges` maps the last word of each charged row of an invoice to its description."""
    mentions: list[VaccineMention] = []
    doses = [name for name in charges.values() if _is_vaccine_charge(name)]
    # Beside named vaccines, "Health check and booster" is the fee for the visit.
    if any(map(names_vaccine, doses)):
        doses = [name for name in doses if names_vaccine(name) or name.lower().endswith("vaccine")]
    for row_index, row in enumerate(rows):
        if charge := charges.get(row.cells[-1].words[-1]):
            status = Status.GIVEN if charge in doses else Status.EXCLUDED
            cell = next((c for c in row.cells if charge[:4] in c.text), row.cells[0])
            name = re.split(r"(?i)\W+(?:next due|due|lot|batch)\b", charge)[0]
            mentions.append(VaccineMention(name, status, row_index, 0, cell))
        else:
            mentions += list(_iterate_known_names(rows, row_index)) or _find_other_name(
                rows, row_index
            )
    mentions = sorted(_expand_check_marks(rows, mentions), key=lambda m: (m.row_index, m.offset))
    return _extend_given_lists(rows, mentions)


def _extend_given_lists(
    rows: Sequence[Row], mentions: Sequence[VaccineMention]
) -> list[VaccineMention]:
    """Mark as given the names stacked under the one that ends "was vaccinated with ..."."""
    extended = list(mentions[:1])
    for mention in mentions[1:]:
        above = extended[-1]
        is_next_entry = (
            (above.status, mention.status) == (Status.GIVEN, Status.LISTED)
            and 0 < measure_gap(above.cell, mention.cell) < _MAX_HEADING_GAP
            and mention.row_index == above.row_index + 1
            and rows[above.row_index].text.endswith(above.name)
            and rows[mention.row_index].text.rstrip(".") == mention.name
            and mention.cell.is_aligned_with(above.cell)
        )
        extended.append(replace(mention, status=Status.GIVEN) if is_next_entry else mention)
    return extended


def _is_vaccine_charge(name: str) -> bool:
    is_visit = re.search(
        r"(?i)^(?:pre|consult\w* vacc|(?:vaccin\w+|booster) (?:exam|cons|admin))", name
    )
    is_vaccine = names_vaccine(name) or (VACCINE_WORDS.search(name) and not is_visit)
    is_excluded = _NOT_A_VACCINE.search(name) or _NOT_GIVEN.search(name)
    return bool(is_vaccine) and not (is_excluded or re.search(r"(?i)certificate|\btag\b", name))


def _iterate_known_names(rows: Sequence[Row], row_index: int) -> Iterator[VaccineMention]:
    cells = [(o, c) for o, c in iterate_cell_offsets(rows[row_index]) if names_vaccine(c.text)]
    if len(cells) > 1:
        # A column of diseases or of brands can repeat the column of vaccines.
        cells = [(o, c) for o, c in cells if _is_in_name_column(rows, row_index, c)] or cells
    for offset, cell in cells:
        for start, end in iterate_name_spans(cell.text):
            status = _find_status(rows, row_index, cell, (start, end))
            name = clean_name(cell.text[start:end])
            yield VaccineMention(
                name, status, row_index, offset + start, cell.slice_text(start, end)
            )
        for other in _DATED_CARE.finditer(cell.text):
            words = cell.slice_text(*other.span())
            yield VaccineMention(
                other[0], Status.EXCLUDED, row_index, offset + other.start(), words
            )


def _find_status(rows: Sequence[Row], row_index: int, cell: Cell, span: tuple[int, int]) -> Status:
    row = rows[row_index]
    before, after = _split_clause(cell.text, span)
    name = cell.text[slice(*span)]
    others = [other.text for other in row.cells if other is not cell]
    # In a row with one vaccine, the other cells describe it.
    remarks = "" if any(map(names_vaccine, others)) else "  ".join(others)
    previous = "".join(other.text for other in row.cells[: row.cells.index(cell)][-1:])
    is_unchecked = _UNCHECKED_BOX.search(before or previous) or (
        cell.is_from_ocr and _MISREAD_BOX.match(name)
    )
    if is_unchecked or _is_excluded(before, name, after) or _EXCLUDING_REMARK.search(remarks):
        return Status.EXCLUDED
    statement = before + re.split(r"[,-] *(?i:next|due)", re.sub(r"\(.*?\)", "", after))[0]
    if _GIVEN.search(statement) and not (_OWED.search(before) or _is_owed(statement)):
        return Status.MENTIONED if _EARLIER.search(statement) else Status.GIVEN
    if _NO_CHARGE.fullmatch(row.cells[-1].text) or re.search(r"(?i)(?<!due )\btoday\b", remarks):
        return Status.GIVEN
    is_overdue = re.search(r"(?i)overdue|never|due (?:now|soon|today)", f"{after} {remarks}")
    is_subject = re.match(r" (?:is|are|was|were|can|may|has|protects)\b", after)
    if is_overdue or is_subject or _OWED.search(before) or is_running_text(before):
        return Status.MENTIONED
    return _find_heading_status(rows, row_index, cell, previous)


def _is_excluded(before: str, name: str, after: str) -> bool:
    """Tell whether the name's own clause makes it a test, an illness or a declined dose."""
    phrase = re.split(r"[,|.]| and ", before)[-1] + name + re.split(r"[,|.(]| and |\d", after)[0]
    # In "Test negative, gave DHPP, owner declined Lyme", each verb governs up to the next.
    if verb := re.search(
        r"(?i)(?:^|, )(?:\w+ )?(?:gave|given|administered|received)\b[^,]*$", before
    ):
        before, after = verb[0], after.partition(",")[0]
    is_declined = _NOT_GIVEN.search(before + name + re.split(r"[,|] [A-Z]", after)[0])
    return bool(is_declined or _NOT_A_VACCINE.search(phrase) or _ILLNESS_LEAD_IN.search(before))


def _is_owed(statement: str) -> bool:
    given, owed = _GIVEN.search(statement), _OWED.search(statement)
    return bool(given and owed and owed.start() < given.start())


def _split_clause(text: str, span: tuple[int, int]) -> tuple[str, str]:
    """Return the words of a name's clause that come before and after it."""
    start, end = next(s for s in iterate_sentence_spans(text) if s[0] <= span[0] < s[1])
    before, after = text[start : span[0]], text[span[1] : end]
    clause = _CLAUSE_END.split(before)[-1]
    if not clause.strip():
        # In "Given: DHPP; Rabies", the label applies to each part.
        clause = before[: before.find(":") + 1]
    return clause, _CLAUSE_END.split(after)[0]


def _find_heading_status(rows: Sequence[Row], row_index: int, cell: Cell, label: str) -> Status:
    """Return what the label on the left, or the heading over a list, says of its vaccines."""
    headings = [label] if label.endswith(":") else []
    for index in range(row_index - 1, -1, -1):
        if len(headings) == 2 or measure_row_gap(rows, index + 1) > _MAX_HEADING_GAP:
            break
        row = rows[index]
        above = row.cells[0] if len(row.cells) == 1 else find_cell_in_column(row, cell)
        if above and not (names_vaccine(above.text) or _LOT.match(above.text)):
            is_due_heading = above is not row.cells[0] and re.search(r"(?i)due$", above.text)
            if find_printed_dates(row.text) and not is_due_heading:
                if len(row.cells) > 1 and not find_printed_dates(rows[row_index].text):
                    break
                continue
            if _PACKAGE.search(row.text):
                return Status.GIVEN
            headings.append(above.text)
            if len(row.cells) == 1:
                break
    for heading in headings:
        if _OWED.search(heading):
            return Status.MENTIONED
        if _NOT_GIVEN.search(heading):
            return Status.EXCLUDED
        if _GIVEN.search(heading):
            return Status.GIVEN
    return Status.LISTED


def _find_other_name(rows: Sequence[Row], row_index: int) -> list[VaccineMention]:
    """Return another treatment, or a brand that only its label shows to be a vaccine."""
    row = rows[row_index]
    for offset, cell in iterate_cell_offsets(row):
        is_treatment = _OTHER_CARE.search(cell.text) and not is_running_text(cell.text)
        if is_treatment and not (VACCINE_WORDS.search(row.text) or ":" in row.text):
            return [VaccineMention(cell.text, Status.EXCLUDED, row_index, offset, cell)]
        field = _NAME_FIELD.match(row.text, offset)
        is_listed = find_printed_dates(row.text) and (
            _UNKNOWN_VACCINE.fullmatch(cell.text) or _is_in_name_column(rows, row_index, cell)
        )
        if field or is_listed:
            name = clean_name(_LOT.split(field[1] if field else cell.text)[0])
            is_label = name.endswith(":") or (classify_label(name) and not field)
            is_generic = re.search(r"(?i)^(?:annual )?booster$|(?:vacc\w*|injection)$", name)
            is_legible = count_letters(name) >= 3 and not cell.is_unclear
            if is_legible and (is_generic or not is_label) and not find_printed_dates(name):
                is_excluded = _NOT_A_VACCINE.search(name) or _NOT_GIVEN.search(row.text)
                status = Status.EXCLUDED if is_excluded else Status.LISTED
                return [VaccineMention(name, status, row_index, offset, cell)]
    return []


def _is_in_name_column(rows: Sequence[Row], row_index: int, cell: Cell) -> bool:
    if len(rows[row_index].cells) == 1 or ":" in cell.text:
        return False
    for row in reversed(rows[:row_index]):
        if len(row.cells) > 1 and not (find_printed_dates(row.text) or re.search(r"\d", row.text)):
            header = min(row.cells, key=cell.measure_offset)
            is_aligned = header.measure_offset(cell) < 2 * cell.height
            if not names_vaccine(row.cells[0].text):
                is_table = not names_vaccine(row.text) and classify_label(row.text) is not None
                return is_table and is_aligned and bool(_NAME_HEADER.search(header.text))
    return False


def _expand_check_marks(
    rows: Sequence[Row], mentions: Sequence[VaccineMention]
) -> list[VaccineMention]:
    """Replace the names that head a grid's columns with a mention at each check mark."""
    marks: list[VaccineMention] = []
    for mention in mentions:
        row = rows[mention.row_index]
        if find_printed_dates(row.text) or len(row.cells) < 3:
            continue
        header = find_cell_in_column(row, mention.cell) or mention.cell
        for index, cell in iterate_column(rows, mention.row_index, header):
            if is_check_mark(cell) and header is not row.cells[0]:
                offset = next(o for o, c in iterate_cell_offsets(rows[index]) if c is cell)
                marks.append(replace(mention, row_index=index, offset=offset))
    headers = {mark.cell for mark in marks}
    header_rows = {mention.row_index for mention in mentions if mention.cell in headers}
    return [*(mention for mention in mentions if mention.row_index not in header_rows), *marks]
