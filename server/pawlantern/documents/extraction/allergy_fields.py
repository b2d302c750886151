"""Finds the allergies in a labeled field, a list under a heading or a table of reactions."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise

from pawlantern.documents.extraction.allergen_lexicon import (
    find_known_allergens,
    starts_with_known_allergen,
)
from pawlantern.documents.extraction.allergen_names import (
    CATEGORY_LABEL,
    DENIAL,
    SUSPICION,
    is_other_label,
    split_allergen_names,
)
from pawlantern.documents.extraction.patterns import (
    LIST_MARKER,
    compile_words,
    find_cell_below,
    find_cell_in_column,
    measure_row_gap,
)
from pawlantern.documents.layout import Cell, Row

_TOPIC = (
    r"(?:allerg(?:ies|y|ie[ëe]?n?|y ?\(ies\))|allergic(?: to(?: the following(?: \w+)?)?|(?=:"
    r"| [-–] ))"
    r"|alergias?|(?:adverse|drug|food|medication|vaccine) (?:drug |food )?reactions?|adrs?"
    r"|sensitivit(?:ies|y)"
    r"|hypersensitivities|(?:known|confirmed) (?:\w+ )?allergens?"
    r"|allergens? (?=identified|confirmed|to avoid)(?:to )?\w+)"
)
_LABEL = re.compile(
    rf"\b{_TOPIC}(?: ?(?:/|&|,|and|or) ?(?:\w+ ){{0,2}}?\w+(?= ?[:/]|$)"
    r"| (?:alerts?|history|status|on (?:file|record)|list|info\w*|note[sd]?|recorded|warning)\b"
    r"| ?\([^)]*\)(?=:|$))*",
    re.IGNORECASE,
)
_DELIMITER = re.compile(r"\s*(?:\??:|\?|[*!|]+|[-–—=>]+ |$)[\s*!]*")
_QUALIFIERS = re.compile(
    r"(?:\W|\b(?:known|confirmed|documented|recorded|reported|current|active|drug|food|medication"
    r"|environmental|medical|patient|pet|alerts?|warnings?|and|or|other|previous|important)\b)*",
    re.IGNORECASE,
)
# A field for other facts as well, in which only a known allergen is one.
_MIXED_LABEL = compile_words(
    r"conditions?|needs|problems?|(?<!allergy.)notes?|cautions?|(?<!allergy.)warnings?|issues?"
    r"|vaccine reactions?"
    r"|alerts? [/&] \w+|\w+ [/&] alerts?"
)
_OTHER_SUBJECT = compile_words(
    r"no|(?:owner|client|family|handler)(?:['’]s)?|common|side effects|about|for"
)
_CULTURE = compile_words(r"culture|susceptib\w+|resistant|antibiotic sensitiv\w+|isolate")
_GENERAL_REMARK = compile_words(
    r"common\w*|main causes?|are the|can be|(?:in|many|some) (?:dogs|cats|pets)"
)
_TOPIC_FIELD = compile_words(r"reason|complaint|services?|department|visit type|problem|concern")
_QUESTION = compile_words(r"any|known|have|is your")
_FOLLOW_UP_LABEL = re.compile(r"(?i)(?:if (?:yes|so)|please (?:list|specify))[\w, ]*[:?]")
_OPTION = re.compile(r"(?i)\[x\]|[☒☑]|(?:list|details?|specify|if yes[\w, ]*):")
_NEXT_FIELD = re.compile(r"(?<![;,.:)\]☒☐]) (?:[A-Z]\w+ [a-z]+|[A-Za-z]\w+):.*")
_NAME_HEADER = compile_words(
    r"^(?:allergen|allergy|substance|agent|drug|item|trigger)s?(?: ?/.*)?$"
)
_REACTION_HEADER = compile_words(r"^(?:severity|signs|symptoms|(?:\w+ )?reactions?|status)$")
_PANEL_VALUE = re.compile(r"(?i)\bneg|\bpos|  [<>]?\d+(?:[.,]\d+)?(?: |$)|\+|no reaction|tolerat")
# Distances are multiples of the height of a capital letter.
_MAX_FIRST_ENTRY_GAP = 6
_MAX_ENTRY_GAP = 4.2


def iterate_field_allergens(rows: Sequence[Row]) -> Iterator[str]:
    for row_index, row in enumerate(rows):
        yield from _read_table(rows, row_index)
        for cell in row.cells:
            for label in _LABEL.finditer(cell.text):
                if _is_field_label(rows, row, cell, label):
                    yield from _read_field(rows, row_index, cell, label)


def _is_field_label(rows: Sequence[Row], row: Row, cell: Cell, label: re.Match[str]) -> bool:
    before, after = cell.text[: label.start()], cell.text[label.end() :]
    phrase = re.split(r"[.:;,|]", before)[-1]
    delimiter = _DELIMITER.match(after)
    lead_in = " ".join(phrase.split()[-2:])
    if _OTHER_SUBJECT.search(lead_in) or SUSPICION.search(lead_in):
        return False
    is_culture = "sensitiv" in label[0].lower() and "allerg" not in cell.text.lower()
    if is_culture and any(_CULTURE.search(other.text) for other in rows):
        return False
    if "?" in after[:30] and not after.lstrip().startswith(":"):
        # "Any allergies?" is a form's question, and "Food allergy?" is a vet's doubt.
        return bool(_QUESTION.search(cell.text)) or label[0].lower() == "allergies"
    if delimiter is None:
        # OCR drops colons.
        is_label = not before.strip() or _QUALIFIERS.fullmatch(before)
        return bool(is_label) and starts_with_known_allergen(after.lstrip(" .;,"))
    if ":" in delimiter[0]:
        return not (DENIAL.search(phrase) and "allergic" in label[0].lower())
    previous = "".join(other.text for other in row.cells[: row.cells.index(cell)][-1:])
    return bool(_QUALIFIERS.fullmatch(phrase)) and not _TOPIC_FIELD.search(before or previous)


def _read_field(
    rows: Sequence[Row], row_index: int, cell: Cell, label: re.Match[str]
) -> Iterator[str]:
    after = cell.text[label.end() :]
    question = re.match(r"[^:?]{0,30}\?", after) if not after.startswith(":") else None
    delimiter = question or _DELIMITER.match(after)
    value = after[delimiter.end() :].strip() if delimiter else after.lstrip(" .;,")
    is_strong = not delimiter or not re.search(r"[-–—]", delimiter[0]) or label[0].isupper()
    is_mixed = _MIXED_LABEL.search(cell.text[: label.end()].rpartition(":")[2])
    accepts_unknown = bool(is_strong or label.start() == 0) and not is_mixed
    cells = rows[row_index].cells
    beside = next(iter(cells[cells.index(cell) + 1 :]), None)
    below = find_cell_below(rows, row_index, cell)
    if below and (follow_up := _FOLLOW_UP_LABEL.match(below.text)):
        lines = [below.text[follow_up.end() :]]
    elif value:
        lines = [_NEXT_FIELD.sub("", value), *_iterate_lines_below(rows, row_index, cell, value)]
    elif beside and _is_value_beside(cells, cell, beside, below):
        lines = [beside.text, *_iterate_lines_below(rows, row_index, beside, beside.text)]
    else:
        lines = list(_iterate_lines_below(rows, row_index, cell, None))
    for previous, other in pairwise(cells[cells.index(cell) :]):
        is_answer = _FOLLOW_UP_LABEL.fullmatch(previous.text)
        lines += [other.text] if is_answer or _OPTION.match(other.text) else []
    if re.search(r"(?i)vaccine reactions?$", label[0]):
        lines = [re.sub(r"(?i)^(\w+)(?! vacc)\b", r"\1 vaccine", line) for line in lines]
    for line in _join_split_names(lines):
        if _GENERAL_REMARK.search(line):
            return
        yield from split_allergen_names(line, accepts_unknown=accepts_unknown)


def _iterate_lines_below(
    rows: Sequence[Row], row_index: int, top: Cell, first_line: str | None
) -> Iterator[str]:
    """Yield the lines of the list that `top` heads, or that starts with its `first_line`."""
    previous = top if first_line else None
    for index, row in enumerate(rows[row_index + 1 :], start=row_index + 1):
        cell = find_cell_in_column(row, top)
        if measure_row_gap(rows, index) > (_MAX_ENTRY_GAP if previous else _MAX_FIRST_ENTRY_GAP):
            return
        if cell is None:
            # A row of the page's other column can lie between two lines of the list.
            if index > row_index + 1 and find_cell_in_column(rows[index - 1], top) is None:
                return
            continue
        marker = LIST_MARKER.match(cell.text)
        text = cell.text[marker.end() if marker and marker[0][0] not in "[☐" else 0 :]
        has_own_label = first_line and any(
            other.shares_column(label)
            for other in row.cells[: row.cells.index(cell)][-1:]
            for label in rows[row_index].cells[: rows[row_index].cells.index(top) + 1][-2:]
        )
        # A bullet flush with "Allergies: beef" starts the next point of the notes.
        is_next_point = first_line and ":" in top.text and cell.left < top.left + top.height
        if has_own_label or not (
            (marker and not is_next_point) or _is_list_line(text, cell, previous, top)
        ):
            return
        remarks = [other.text for other in row.cells[row.cells.index(cell) + 1 :][:2]]
        is_doubted = any(SUSPICION.match(remark.lstrip("(")) for remark in remarks)
        yield "" if is_doubted else text
        if DENIAL.match(text) and not re.search(r"(?i)drug|food|nkda", text):
            return
        previous = cell


def _is_list_line(text: str, cell: Cell, previous: Cell | None, top: Cell) -> bool:
    if re.search(r"(?i)\d\s*(?:mg|ml)\b|\d\.\d\d$", text):
        return False
    if CATEGORY_LABEL.match(text) and not re.match(r"(?i)medic|vacc|other|contact", text):
        return previous is not top or top.left < cell.left or "allerg" in text.lower()
    # A sentence is left to the reader of sentences.
    if re.search(r"(?i)^\w+(?: \w+)? (?:is|was|has|were|will)\b|\bdiet for\b", text):
        return False
    if previous is None:
        return not _is_label(cell)
    if previous is top and cell.left < top.left + top.height and ":" in top.text:
        # Flush with the label, the line is a new field unless it only lists more allergens.
        remainder = text
        for match in find_known_allergens(text):
            remainder = remainder.replace(match[0], "")
        return "," in top.text and not re.search(r"\w{4}", re.sub(r"\(.*?\)", "", remainder))
    is_alike = (
        abs(cell.left - previous.left) < cell.height
        and abs(cell.height / previous.height - 1) < 0.08
        and cell.text.isupper() == previous.text.isupper()
    )
    is_value_column = previous is top and len(cell.words) <= 2 and not _is_label(cell)
    return starts_with_known_allergen(text) or (is_alike and is_value_column and ":" not in text)


def _join_split_names(lines: Sequence[str]) -> list[str]:
    """Rejoin a name that wraps, as "Timothy" over "Grass"."""
    joined: list[str] = []
    for line in lines:
        text = f"{joined[-1]} {line}" if joined else ""
        matches = [] if ":" in line else find_known_allergens(text)
        if any(match.start() < len(joined[-1]) < match.end() for match in matches):
            joined[-1] = text
        else:
            joined.append(line)
    return joined


def _read_table(rows: Sequence[Row], row_index: int) -> Iterator[str]:
    """Read a table of allergens and their reactions, which is not a panel of test results."""
    cells = rows[row_index].cells
    header = next((cell for cell in cells if _NAME_HEADER.search(cell.text)), None)
    if header is None or not any(_REACTION_HEADER.search(cell.text) for cell in cells):
        return
    heading = rows[row_index - 1].text if row_index else ""
    if not _LABEL.search(heading) and not re.search(r"(?i)allerg", header.text):
        return
    result_count = 0
    for index, row in enumerate(rows[row_index + 1 :], start=row_index + 1):
        cell = min(row.cells, key=header.measure_offset)
        if measure_row_gap(rows, index) > _MAX_FIRST_ENTRY_GAP or _is_label(row.cells[0]):
            return
        if len(row.cells) == 1 and cell.shares_column(header):
            return
        if _PANEL_VALUE.search(re.sub(r"\d{4}", "", row.text)):
            result_count += 1
        elif cell.shares_column(header) and not SUSPICION.search(row.text):
            # After test results, a row with no value may be a group's heading or the key's header.
            yield from split_allergen_names(cell.text, accepts_unknown=result_count < 2)


def _is_label(cell: Cell) -> bool:
    name = re.split(r"[,(;]| [-–] ", re.sub(r"(?i)^yes\W+", "", cell.text))[0].strip()
    has_value = CATEGORY_LABEL.match(name) and not name.endswith(":")
    if starts_with_known_allergen(name) or DENIAL.search(name) or has_value:
        return False
    return ":" in name or is_other_label(name)


def _is_value_beside(cells: Sequence[Cell], label: Cell, beside: Cell, below: Cell | None) -> bool:
    """Tell whether a form prints the value beside `label`, and not under it."""
    if _is_answer(beside) and not _is_label(beside):
        return True
    if below and below.measure_offset(label) < label.height:
        is_larger = below.height > 1.2 * max(label.height, beside.height)
        if is_larger or (_is_answer(below) and not _is_label(below)):
            return False
    is_header = sum(map(_is_label, cells)) > (len(cells) + 1) / 2
    return not _is_label(beside) and (label.text.endswith(":") or not is_header)


def _is_answer(cell: Cell) -> bool:
    return starts_with_known_allergen(cell.text) or bool(DENIAL.match(cell.text))
