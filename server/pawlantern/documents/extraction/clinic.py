"""Finds the practice's name, which is not the laboratory's or another practice's."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.clinic_names import (
    LABORATORY_WORDS,
    is_generic,
    iterate_name_spans,
    score_name,
)
from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    find_cell_below,
    find_cell_in_column,
    measure_gap,
)
from pawlantern.documents.layout import Cell, Row

_LABEL = re.compile(
    r"(?:\b(?:clinic|practice|hospital|facility|account|praxis|praktijk|surgery)(?:\s*name)?"
    r"|\b(?:submitted|requested|ordered|issued|sent|dispensed|administered|vaccinated)\s*(?:by|at)"
    r"|submitter|einsender|report to|stamp)\W*(?:\d+\W*)?$",
    re.IGNORECASE,
)
_REFERRER = compile_words(r"referring|referred by|rdvm")
_OTHER_PRACTICE = compile_words(
    r"regular|primary|previous|after[- ]?hours|out[- ]of[- ]hours|emergencies|in an emergency|cc"
    r"|cop(?:y|ied) to|refer(?:red|ral)? to|transferred|member of|part of|registered in"
)
_PERSON = compile_words(r"dr|dvm|vmd|mrcvs|bvsc|mr|mrs|ms")
_ADDRESS = re.compile(r"\d+\w? [A-Z][a-z]+ |[a-z] \d+\w?,|\d{3}[- ]\d{3,4}")
_LETTERHEAD_ROW_COUNT = 4
_MAX_WRAP_DISTANCE = 3.5
_LABEL_BONUS = 2
_MIN_SCORE = 1.7


def find_clinic(rows: Sequence[Row], *, is_lab_report: bool) -> Cell | None:
    """Score each name by its words, its label and its position, and return the best.

    The referring practice ordered a lab report, but did not write a specialist's letter.
    """
    candidates = [
        (
            score_name(format_clinic(name))
            + _score_context(rows, row_index, cell, name, is_lab_report),
            name,
        )
        for row_index, cell, name in _iterate_names(rows)
    ]
    score, name = max(candidates, key=lambda candidate: candidate[0], default=(0, None))
    return name if score >= _MIN_SCORE else None


def format_clinic(name: Cell) -> str:
    text = clean_name(name.text.rstrip(")"))
    return " ".join(map(str.capitalize, text.split())) if text.isupper() else text


def _iterate_names(rows: Sequence[Row]) -> Iterator[tuple[int, Cell, Cell]]:
    """Yield (row index, cell, name). A name continues over the lines that only complete it."""
    for row_index, row in enumerate(rows):
        for cell in row.cells:
            for start, end in iterate_name_spans(cell.text):
                name = cell.slice_text(start, end)
                if not cell.text[end:].strip():
                    name = _join_wrapped_name(rows, row_index, name)
                yield row_index, cell, name


def _join_wrapped_name(rows: Sequence[Row], row_index: int, name: Cell) -> Cell:
    """Join "Oak Ridge" over "Animal Hospital", but not a whole name over its slogan."""
    line = name
    for row in rows[row_index + 1 : row_index + 4]:
        below = find_cell_in_column(row, line)
        if below is None:
            continue
        is_open = score_name(name.text) < 1.5 or re.search(r"(?i)(?:veterinary|&|and)$", name.text)
        is_near = 0 < measure_gap(line, below) < _MAX_WRAP_DISTANCE
        is_ending = is_generic(below.text) and (score_name(name.text) < 2 or len(below.words) < 3)
        if not (is_open and is_near and is_ending) or _PERSON.match(name.text):
            break
        name, line = Cell(name.words + below.words), below
    return name


def _score_context(
    rows: Sequence[Row], row_index: int, cell: Cell, name: Cell, is_lab_report: bool
) -> float:
    lead_in = _find_lead_in(rows, row_index, cell, name)
    below = find_cell_below(rows, row_index, cell)
    is_letterhead = row_index < _LETTERHEAD_ROW_COUNT and not lead_in.endswith(":")
    has_address = bool(below and _ADDRESS.search(below.text))
    is_plain = score_name(name.text) == 0
    if is_plain and (_PERSON.search(name.text) or re.search(r"\d|:", name.text)):
        return 0
    score = 1 / (2 + row_index) + 0.3 * has_address
    if is_generic(name.text) and not (is_letterhead and has_address and len(name.words) > 2):
        return score - 2
    if _OTHER_PRACTICE.search(lead_in) or (_REFERRER.search(lead_in) and not is_lab_report):
        # Another practice is the answer only if the document names none of its own.
        return _MIN_SCORE - 2
    if _LABEL.search(lead_in) or _REFERRER.search(lead_in):
        return score + _LABEL_BONUS * (not is_plain or len(name.words) > 1)
    if (
        is_letterhead
        and below
        and LABORATORY_WORDS.search(below.text)
        and score_name(name.text) < 2
    ):
        return score - 1
    is_headline = row_index == 0 or (below and cell.height > 1.1 * below.height)
    if is_letterhead and is_headline and name.words == cell.words[: len(name.words)]:
        # With no address, "Senior Pet Wellness" may be the title of a report.
        is_title = is_plain or re.search(r"(?i)(?:wellness|health)$", name.text)
        is_laboratory = is_lab_report and score_name(name.text) < 2
        bonus = 1 if has_address else 0.9 * (not is_title)
        score += min(bonus, 0.3) if is_laboratory else bonus
    return score


def _find_lead_in(rows: Sequence[Row], row_index: int, cell: Cell, name: Cell) -> str:
    """Return the words before a name in its cell, else the label on its left or above it."""
    if before := " ".join(word.text for word in cell.words[: cell.words.index(name.words[0])]):
        return before
    cells = rows[row_index].cells
    above = find_cell_in_column(rows[row_index - 1], cell) if row_index else None
    for label in filter(None, (*cells[: cells.index(cell)][-1:], above)):
        is_label = label.text.endswith(":") or any(
            words.search(label.text) for words in (_LABEL, _REFERRER, _OTHER_PRACTICE)
        )
        is_name = score_name(label.text) > 0 and len(label.words) > 2 and ":" not in label.text
        has_value = label is above and ":" in label.text.rstrip(":")
        if is_label and len(label.words) <= 3 and not (is_name or has_value):
            return label.text
    return ""
