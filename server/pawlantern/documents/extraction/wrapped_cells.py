"""Rejoins the table cells of a text PDF that wrap onto a second line."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.layout import Cell, Row

# Distances are multiples of the height of a capital letter.
_MAX_LINE_DISTANCE = 2.4
_MAX_HALF_LINE_DISTANCE = 1.3
_MAX_COLUMN_PADDING = 2.5
_MIN_TABLE_CELL_COUNT = 3


def join_wrapped_cells(rows: Sequence[Row]) -> list[Row]:
    """Return one row for each table row. OCR positions are too rough, so those rows stay."""
    joined: list[Row] = []
    for row in rows:
        if not joined or row.cells[0].is_from_ocr:
            joined.append(row)
        elif len(joined) > 1 and _is_centered(joined[-2], joined[-1], row):
            middle = joined.pop()
            cells = (*_append_line(joined[-1], row).cells, *middle.cells)
            joined[-1] = replace(middle, cells=tuple(sorted(cells, key=lambda cell: cell.left)))
        elif _is_second_line(joined[-1], row):
            joined[-1] = _append_line(joined[-1], row)
        else:
            joined.append(row)
    return joined


def _is_centered(top: Row, middle: Row, bottom: Row) -> bool:
    """Tell whether `middle` has the one-line cells of a row with two-line cells around them."""
    distance = max(map(middle.measure_line_distance, (top, bottom)))
    return (
        distance < _MAX_HALF_LINE_DISTANCE
        and all(_find_first_line(top, cell) for cell in bottom.cells)
        and not any(a.shares_column(b) for a in middle.cells for b in top.cells)
        and ":" not in bottom.text
    )


def _is_second_line(above: Row, row: Row) -> bool:
    if len(above.cells) < _MIN_TABLE_CELL_COUNT or len(row.cells) > 1:
        return False
    (cell,) = row.cells
    is_note = ":" in cell.text or find_printed_dates(cell.text)
    if is_note or row.measure_line_distance(above) > _MAX_LINE_DISTANCE:
        return False
    for first_line, neighbor in pairwise(above.cells):
        if first_line is _find_first_line(above, cell):
            # A line wraps only if the next word does not fit before the next column.
            word_width = cell.words[0].right - cell.left
            limit = neighbor.left - _MAX_COLUMN_PADDING * cell.height
            return first_line.right + word_width > limit and cell.right < neighbor.left
    return False


def _find_first_line(row: Row, second_line: Cell) -> Cell | None:
    """Return the cell of `row` that is aligned with `second_line` and has its font size."""
    cell = min(row.cells, key=second_line.measure_offset)
    is_aligned = second_line.measure_offset(cell) < cell.height / 2
    return cell if is_aligned and abs(second_line.height / cell.height - 1) < 0.05 else None


def _append_line(above: Row, row: Row) -> Row:
    words = {_find_first_line(above, cell): cell.words for cell in row.cells}
    return replace(above, cells=tuple(Cell(c.words + words.get(c, ())) for c in above.cells))
