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
_OWNER_LABEL = compile_words(r"^(?:owner|client|patient|pet|animal|breed|species|bill to):?$")
_PERSON = compile_words(r"dr|dvm|vmd|mrcvs|bvsc|mr|mrs|ms")
_NOT_AN_ENDING = re.compile(r"(?i)vet|animal|pet|doctor|canine|feline|cat|dog|.*:")
_ADDRESS = re.compile(r"\d+\w? [A-Z][a-z]+ |[a-z] \d+\w?,|\d{3}[- ]\d{3,4}")
_LETTERHEAD_ROW_COUNT = 4
_MAX_WRAP_DISTANCE = 3.5
_HEIGHT_TOLERANCE = 0.1
_FULL_NAME_SCORE = 2
_LABEL_BONUS = 2
_LETTERHEAD_BONUS = 1
_ADDRESS_BONUS = 0.3
_MIN_SCORE = 1.6


def find_clinic(rows: Sequence[Row], *, is_lab_report: bool) -> Cell | None:
    """Score each name by its words, its label and its position, and return the best.

    The referring practice ordered a lab report, but did not write a specialist's letter.
    """
    candidates = [
        (_score_candidate(rows, row_index, cell, name, is_lab_report), name)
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
        is_open = score_name(name.text) < _MIN_SCORE or re.search(
            r"(?i)(?:veterinary|&|and)$", name.text
        )
        is_near = 0 < measure_gap(line, below) < _MAX_WRAP_DISTANCE
        if row_index == 0 and is_near and _follows_practice_type(name, below):
            return Cell(name.words + below.words)
        is_ending = is_generic(below.text) and (
            score_name(name.text) < _FULL_NAME_SCORE or len(below.words) < 3
        )
        is_small = below.height < 0.85 * line.height and row_index >= _LETTERHEAD_ROW_COUNT
        is_label = is_small or _NOT_AN_ENDING.fullmatch(below.text)
        if not (is_open and is_near and is_ending) or is_label or _PERSON.match(name.text):
            break
        name, line = Cell(name.words + below.words), below
    return name


def _follows_practice_type(name: Cell, below: Cell) -> bool:
    """Detect a name that wraps after the type of practice, as "Tierklinik" over "Am Park"."""
    is_same_size = abs(below.height / name.height - 1) < _HEIGHT_TOLERANCE
    is_proper_name = list(iterate_name_spans(below.text)) == [(0, len(below.text))]
    is_other = _PERSON.search(below.text) or re.search(r"\d", below.text) or is_generic(below.text)
    return is_generic(name.text) and is_same_size and is_proper_name and not is_other


def _score_candidate(
    rows: Sequence[Row], row_index: int, cell: Cell, name: Cell, is_lab_report: bool
) -> float:
    """Return the score of the name's words, adjusted for what is printed around it."""
    word_score = score_name(format_clinic(name))
    lead_in = _find_lead_in(rows, row_index, cell, name)
    below = find_cell_below(rows, row_index, cell)
    following = f"{cell.text.partition(name.text)[2]}  {below.text if below else ''}"
    has_address = bool(_ADDRESS.search(following))
    is_letterhead = row_index < _LETTERHEAD_ROW_COUNT and not lead_in
    is_partial = word_score < _FULL_NAME_SCORE
    is_excluded = (
        (word_score == 0 and (_PERSON.search(name.text) or re.search(r"\d", name.text)))
        or (word_score < _MIN_SCORE and _OWNER_LABEL.search(lead_in))
        or (is_generic(name.text) and not (is_letterhead and has_address and len(name.words) > 2))
        # "Senior Pet Wellness" may be a report's title, and "Meridian Animal Health" a laboratory.
        or (re.search(r"(?i)(?:wellness|health)$", name.text) and not (has_address or lead_in))
        or (is_partial and is_letterhead and below and LABORATORY_WORDS.search(below.text))
    )
    if is_excluded:
        return 0
    if _OTHER_PRACTICE.search(lead_in) or (_REFERRER.search(lead_in) and not is_lab_report):
        # Another practice is the answer only if the document names none of its own.
        return min(word_score, _MIN_SCORE)
    score = word_score + 1 / (2 + row_index) + _ADDRESS_BONUS * has_address
    if _LABEL.search(lead_in) or _REFERRER.search(lead_in):
        # A label such as "Issued by" can also introduce a person.
        return score + _LABEL_BONUS if word_score else _MIN_SCORE * (len(name.words) > 1)
    is_headline = row_index == 0 or (below and cell.height > 1.1 * below.height)
    if is_letterhead and is_headline and (has_address or word_score):
        return score + (_ADDRESS_BONUS if is_lab_report and is_partial else _LETTERHEAD_BONUS)
    return score


def _find_lead_in(rows: Sequence[Row], row_index: int, cell: Cell, name: Cell) -> str:
    """Return the words before a name in its cell, else the label on its left or above it."""
    if before := " ".join(word.text for word in cell.words[: cell.words.index(name.words[0])]):
        return before
    cells = rows[row_index].cells
    above = find_cell_in_column(rows[row_index - 1], cell) if row_index else None
    for label in filter(None, (*cells[: cells.index(cell)][-1:], above)):
        is_label = label.text.endswith(":") or any(
            words.search(label.text) for words in (_LABEL, _REFERRER, _OTHER_PRACTICE, _OWNER_LABEL)
        )
        is_name = score_name(label.text) > 0 and len(label.words) > 2 and ":" not in label.text
        has_value = label is above and ":" in label.text.rstrip(":")
        if is_label and len(label.words) <= 3 and not (is_name or has_value):
            return label.text
    return ""
