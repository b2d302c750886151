"""Rejoins running text that wraps, so that a sentence, a list or a date lies in one cell."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from pawlantern.documents.extraction.patterns import LIST_MARKER, iterate_cell_offsets, measure_gap
from pawlantern.documents.layout import Cell, Row

# Distances are multiples of the height of a capital letter.
_MAX_LINE_DISTANCE = 2.9
_MIN_PHRASE_WORD_COUNT = 4
_MIN_FULL_LINE_WORD_COUNT = 8
_OPEN_END = re.compile(
    r"(?:\w[,/;]|\),|\s(?:[&|–-]|and|or))$|\([^)]*$"
    r"|(?:\S{2,} ){3}(?:to|on|of|for|with|by|the|an?|is|was|her|his|until|due|given|expires)$"
)
_BOXED_DATE = re.compile(r"(?<![^ ])\d\d?(?: */ *\d\d? */ *|  \d\d?  )20\d\d\b")
_FIELD_START = re.compile(r"[A-Z][\w/'’-]*(?: [\w/&]+){0,2}:")
_SENTENCE_END = re.compile(
    r"(?<!\b(?:Dr|Mr|Ms|St|No|no|Wt))(?<!\b(?:Mrs|Exp|exp))(?<!\.)(?<!^\d)[.!?] (?=[A-Z])"
    r"(?![A-Z][a-z]+ \d\d?, \d{4})"
)


def join_paragraphs(rows: Sequence[Row]) -> list[Row]:
    """Move each continuation line into the cell that it continues, column by column."""
    rows = [_join_date_boxes(row) for row in rows]
    cells_by_row: list[list[Cell]] = []
    # (last printed line, row index, cell index) of each paragraph that reaches the previous row.
    open_lines: list[tuple[Cell, int, int]] = []
    for row_index, row in enumerate(rows):
        cells_by_row.append([])
        open_lines = [
            line for line in open_lines if _is_next_line(rows[line[1]], line[0], row, row.cells[0])
        ]
        for cell in row.cells:
            above = [line for line in open_lines if line[0].shares_column(cell)]
            open_lines = [line for line in open_lines if line not in above]
            if len(above) == 1 and _is_continuation(above[0][0], cell, row, rows):
                _, start_index, cell_index = above[0]
                paragraph = cells_by_row[start_index][cell_index]
                cells_by_row[start_index][cell_index] = Cell(paragraph.words + cell.words)
            else:
                start_index, cell_index = row_index, len(cells_by_row[-1])
                cells_by_row[-1].append(cell)
            open_lines.append((cell, start_index, cell_index))
    return [
        replace(row, cells=tuple(cells))
        for row, cells in zip(rows, cells_by_row, strict=True)
        if cells
    ]


def iterate_sentence_spans(text: str) -> Iterator[tuple[int, int]]:
    start = 0
    for boundary in _SENTENCE_END.finditer(text):
        yield start, boundary.end()
        start = boundary.end()
    yield start, len(text)


def _join_date_boxes(row: Row) -> Row:
    """Make one cell of a date that a form prints in separate boxes."""
    spans = [match.span() for match in _BOXED_DATE.finditer(row.text)]
    cells: list[Cell] = []
    for offset, cell in iterate_cell_offsets(row):
        if any(start < offset < end for start, end in spans):
            cells[-1] = Cell(cells[-1].words + cell.words)
        else:
            cells.append(cell)
    return replace(row, cells=tuple(cells))


def _is_next_line(first_row: Row, line: Cell, row: Row, cell: Cell) -> bool:
    distance = measure_gap(line, cell)
    return first_row.page_index == row.page_index and distance < _MAX_LINE_DISTANCE


def _is_continuation(line: Cell, cell: Cell, row: Row, rows: Sequence[Row]) -> bool:
    is_same_line = measure_gap(line, cell) < 1
    spans_cells = sum(map(line.shares_column, row.cells)) > 1
    starts_entry = LIST_MARKER.match(cell.text) or _FIELD_START.match(cell.text)
    if is_same_line or spans_cells or starts_entry or line.text.endswith((":", "!", "?")):
        return False
    if _OPEN_END.search(line.text) and len(line.words) > 1:
        return True
    if len(line.words) < _MIN_PHRASE_WORD_COUNT or re.search(r"\w{4}\.$", line.text):
        return False
    if re.match(r"\(|[a-z]{2}|a ", cell.text):
        return True
    return _is_full_line(line, cell, rows)


def _is_full_line(line: Cell, cell: Cell, rows: Sequence[Row]) -> bool:
    """Tell whether `line` is running text with no room for the first word of `cell`."""
    is_running_text = len(line.words) >= _MIN_FULL_LINE_WORD_COUNT and (
        len(cell.words) >= _MIN_FULL_LINE_WORD_COUNT or re.search(r"[\w)]\.(?: |$)|^\d", cell.text)
    )
    has_sentence_words = re.search(r" (?:the|an?|is|was|and|to|of|with) |[,;|] .*[,;|] ", line.text)
    if not (is_running_text and has_sentence_words) or abs(line.left - cell.left) > 2 * line.height:
        return False
    if re.search(r" [a-z]+ [a-z]+$", line.text):
        return True
    neighbors = (other for row in rows for other in row.cells if abs(measure_gap(line, other)) < 5)
    margin = max(other.right for other in neighbors if abs(other.left - line.left) < line.height)
    return line.right + 2 * line.height + cell.words[0].right - cell.left > margin
