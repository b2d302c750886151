"""Finds results outside tables: in lists, forms and sentences."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise, zip_longest

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import count_letters
from pawlantern.documents.extraction.result_labels import is_result_header
from pawlantern.documents.extraction.result_rows import ResultRow
from pawlantern.documents.extraction.result_tokens import (
    QUALITATIVE_WORDS,
    TokenKind,
    contains_value,
    get_cell_kind,
)
from pawlantern.documents.extraction.table_headers import starts_with_figure
from pawlantern.documents.layout import Cell, Row

# A number that is no part of a name, as the 25 of "25-OH" and the 4 of "4 hours post" are.
_VALUE_START = r"[<>]?\d(?![\d.]*(?:-[a-z]| ?(?:h|hrs?|hours?|min)\b))"
_LISTED_NAME = re.compile(
    r"(?:^|(?<=[;:.|•·] )|(?<=[\d)\]%Ll], )|(?<=\band ))(?:and )?"
    r"(?P<name>[%A-Za-z](?:[\w/()%#+ -]|[:,](?=\w)|, (?=[A-Z][a-z]+\b)){0,60}?:?) (?:= )?"
    rf"(?={_VALUE_START})"
)
_NAME_END = re.compile(
    rf"(?<=[\w)%#+-])(?:[\s.:=]*[\s:=]|\.{{2,}})(?={_VALUE_START}|(?:{QUALITATIVE_WORDS})\W*$)",
    re.IGNORECASE,
)
_LABEL_END = re.compile(r"(?<=\S)(?:\s*[:=]\s+|\s*\.{2,}\s*)")
_FIGURE_KINDS = (TokenKind.NUMBER, TokenKind.UNIT)
_MEASUREMENT = re.compile(r"\d[.,]\d|\d \S+/")
_FIELD_LABEL = re.compile(
    r"(?i)(?:result|value|(?:\w+ )?(?:range|interval|reference|units?)|ref\.?|normal):? "
)
# Distances are multiples of the height of a capital letter.
_MAX_FIELD_DISTANCE = 5
_MAX_PARAGRAPH_LINE_DISTANCE = 2.6


def find_listed_results(rows: Sequence[Row]) -> Iterator[ResultRow]:
    for index, cells in _join_continued_rows(rows).items():
        if is_result_header(rows[index]):
            continue
        for first, *rest in _split_side_by_side([p for cell in cells for p in _split_list(cell)]):
            name, values = _split_name(first, rest)
            yield ResultRow(index, name, [(None, cell) for cell in values])


def _join_continued_rows(rows: Sequence[Row]) -> dict[int, list[Cell]]:
    """Append the fields under a test's name to its row, and the lines of a list to its first."""
    joined = {0: list(rows[0].cells)}
    cells, is_in_form = joined[0], False
    for index, (previous, row) in enumerate(pairwise(rows), start=1):
        distance = row.measure_line_distance(previous)
        label = _FIELD_LABEL.match(row.text)
        is_next_field = bool(label) and (is_in_form or find_analyte(cells[0].text) is not None)
        is_in_form = distance < _MAX_FIELD_DISTANCE and (is_next_field or _is_field(previous, row))
        is_running_text = len(row.cells) == len(cells) == 1
        words = tuple(word for cell in row.cells for word in cell.words)
        if is_running_text and distance < _MAX_PARAGRAPH_LINE_DISTANCE and _is_list(cells[0]):
            cells[0] = Cell(cells[0].words + words)
        elif is_in_form:
            cells.append(Cell(words[len(label[0].split()) if label else 0 :]))
        else:
            cells = joined[index] = list(row.cells)
    return joined


def _is_field(above: Row, row: Row) -> bool:
    """Tell whether `row` has a value for a name that stands alone on the line above."""
    name, *others = above.cells
    has_value = _FIELD_LABEL.match(row.text) or starts_with_figure(row.cells[0])
    is_name = not others and not re.search(f" {_VALUE_START}", name.text)
    return bool(has_value) and is_name and name.shares_column(row.cells[0])


def _is_list(cell: Cell) -> bool:
    names = [match["name"] for match in _LISTED_NAME.finditer(cell.text)]
    known_count = sum(find_analyte(name) is not None for name in names)
    return known_count >= (1 if cell.text.count(";") >= len(names) - 1 > 0 else 2)


def _split_list(cell: Cell) -> list[Cell]:
    """Split a list such as "BUN 31 mg/dL, ALT 55 U/L" into a cell for each name and value."""
    if not _is_list(cell):
        return [cell]
    edges = {edge for match in _LISTED_NAME.finditer(cell.text) for edge in match.span("name")}
    parts = (cell.slice_text(*span) for span in pairwise(sorted({0, len(cell.text), *edges})))
    return [part for part in parts if part.words]


def _split_side_by_side(cells: Sequence[Cell]) -> list[list[Cell]]:
    """Split a row that has several tests, and drop marks or a category before a name."""
    groups: list[list[Cell]] = []
    for cell, following in zip_longest(cells, cells[1:]):
        name, values = _split_name(cell, [])
        is_known = find_analyte(name.text) and get_cell_kind(cell) not in _FIGURE_KINDS
        is_text = count_letters(cell.text) > 1 and not find_printed_dates(cell.text)
        is_next_test = (
            bool(groups)
            and any(map(contains_value, groups[-1]))
            and get_cell_kind(cell) is TokenKind.OTHER
            and any(map(contains_value, filter(None, (*values, following))))
            and not (_FIELD_LABEL.match(cell.text) or cell.is_unclear)
        )
        if is_known or (is_text and (is_next_test or not groups)):
            groups.append([cell])
        elif groups:
            groups[-1].append(cell)
    return groups


def _split_name(first: Cell, rest: Sequence[Cell]) -> tuple[Cell, list[Cell]]:
    """Return a row's name and its remaining cells, even if the name runs into the value."""
    text = first.text
    match = _LABEL_END.search(text)
    if not match or _MEASUREMENT.search(text[: match.start()]):
        match = _NAME_END.search(text)
    is_whole_name = rest and contains_value(rest[0]) and not re.search(r"\d[.,]\d|: ", text)
    if not match or is_whole_name or match.end() == len(text):
        return first, list(rest)
    name, value = first.slice_text(0, match.start()), first.slice_text(match.end(), len(text))
    if name.words[-1] is (word := value.words[0]):
        # A leader such as "ALT....55" leaves no space to split at.
        tail = text[match.end() :].split()[0]
        name = Cell((*name.words[:-1], replace(word, text=word.text.removesuffix(tail))))
        value = Cell((replace(word, text=tail), *value.words[1:]))
    return name, [value, *rest]
