"""Groups the rows of a document into tables by the alignment of their cells."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import pairwise
from statistics import median

from pawlantern.documents.extraction.table_headers import Header, HeaderTest, find_headers
from pawlantern.documents.layout import Cell, Row, Word

# Rows are compared with their neighbors only, since the columns of a photo are seldom vertical.
NEIGHBOR_COUNT = 5
# Distances are multiples of the height of a capital letter.
_MAX_ROW_DISTANCE = 9
_DEFAULT_ROW_DISTANCE = 3.5
_MIN_ROW_DISTANCE = 2
_ROW_DISTANCE_TOLERANCE = 1.2
_MIN_GUTTER = 0.6
_MIN_GUTTER_IN_SPACES = 1.7


@dataclass
class Block:
    """The rows of one table, by index. A lone cell can be a heading, a note or a wrapped line."""

    header: Header | None
    rows: dict[int, Row] = field(default_factory=dict)
    lone_cells: dict[int, Cell] = field(default_factory=dict)


def find_blocks(rows: Sequence[Row], is_header: HeaderTest) -> Iterator[Block]:
    """Yield the tables between one header and the next. A table can continue on a later page."""
    rows = _split_at_gutters(rows)
    headers = find_headers(rows, is_header)
    ends = (*(header.start for header in headers), len(rows))
    for header, end in zip((None, *headers), ends, strict=True):
        yield from _group_rows(rows, range(header.end if header else 0, end), header)


def _split_at_gutters(rows: Sequence[Row]) -> list[Row]:
    """Split the cells of a tightly set PDF table where a gap is clearly wider than a space."""
    cells = (cell for row in rows for cell in row.cells if not cell.is_from_ocr)
    gaps = [(b.left - a.right) / a.height for cell in cells for a, b in pairwise(cell.words)]
    min_gutter = max(_MIN_GUTTER, _MIN_GUTTER_IN_SPACES * median(gaps or [0]))

    def is_gutter(word: Word, following: Word) -> bool:
        # A space of a typewriter font is as wide as its characters.
        max_space = 1.1 * (word.right - word.left) / len(word.text)
        min_width = max(min_gutter * max(word.height, following.height), max_space)
        return word.confidence is None and following.left - word.right > min_width

    def split_cell(cell: Cell) -> Iterator[Cell]:
        cuts = [i for i, pair in enumerate(pairwise(cell.words), start=1) if is_gutter(*pair)]
        return (Cell(cell.words[a:b]) for a, b in pairwise((0, *cuts, len(cell.words))))

    return [
        replace(row, cells=tuple(part for cell in row.cells for part in split_cell(cell)))
        for row in rows
    ]


def _group_rows(rows: Sequence[Row], indexes: range, header: Header | None) -> list[Block]:
    """A lone cell goes to the tables both above and below it, since either can own it."""
    blocks = [Block(header)]
    current = blocks[0]
    lone_cells: dict[int, Cell] = {}
    for index in indexes:
        row = rows[index]
        if len(row.cells) == 1:
            if re.search(r"\w", row.text):
                lone_cells[index] = current.lone_cells[index] = row.cells[0]
            continue
        candidates = (current, *reversed(blocks))
        block = next((block for block in candidates if _continues_block(block, rows, index)), None)
        if block is None:
            # One odd row under a header, such as a dated section heading, does not use it up.
            is_under_header = len(blocks) == 1 and len(current.rows) == 1
            block = Block(header if is_under_header else None)
            blocks.append(block)
        block.rows[index] = row
        block.lone_cells |= lone_cells
        current, lone_cells = block, {}
    return blocks


def _continues_block(block: Block, rows: Sequence[Row], index: int) -> bool:
    if not block.rows:
        return True
    row, indexes = rows[index], list(block.rows)
    distance = row.measure_line_distance(rows[indexes[-1]])
    if _MAX_ROW_DISTANCE < distance / (index - indexes[-1]) < float("inf"):
        return False
    cells = [cell for neighbor in indexes[-NEIGHBOR_COUNT:] for cell in rows[neighbor].cells]
    overlaps = [(cell, list(filter(cell.overlaps, cells))) for cell in row.cells]
    aligned_count = sum(any(map(cell.is_aligned_with, others)) for cell, others in overlaps)
    misaligned_count = sum(bool(others) for _, others in overlaps) - aligned_count
    recent_rows = rows[max(indexes[0], index - NEIGHBOR_COUNT - 1) : index]
    if distance < _MAX_ROW_DISTANCE and _is_evenly_spaced(recent_rows, row):
        # The rows of two tables side by side may have no column in common.
        return aligned_count >= misaligned_count
    return aligned_count >= 2 and aligned_count > misaligned_count


def _is_evenly_spaced(rows: Sequence[Row], following: Row) -> bool:
    distances = (above.measure_line_distance(below) for above, below in pairwise(rows))
    usual = max((d for d in distances if d < _MAX_ROW_DISTANCE), default=_DEFAULT_ROW_DISTANCE)
    max_distance = _ROW_DISTANCE_TOLERANCE * max(usual, _MIN_ROW_DISTANCE)
    return following.measure_line_distance(rows[-1]) < max_distance
