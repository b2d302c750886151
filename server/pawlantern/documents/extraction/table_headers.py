"""Joins the lines of a table's header, and pairs its labels with the columns under them."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain, pairwise

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.layout import Cell, Row

# Distances are multiples of the height of a capital letter.
MAX_LINE_DISTANCE = 2.7
MAX_HALF_LINE_DISTANCE = 1.35
_MAX_LABEL_LINE_WORD_COUNT = 3
_FIGURE = re.compile(r"[^\w\s]{0,2} ?\d[\d.,]*(?![\w^/*])")
# A date or a unit under a label.
_LABEL_DETAIL = re.compile(r"^[\d(]|\S/\S|^%|^(?:fL|pg|s|sec|kPa|mmHg)$")
# A year, a time, or a day and a month.
_DATE_PART = re.compile(
    r"(?:19|20)\d\d$|\d\d?:\d\d|\d\d? (?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)$"
)

# The left and right edge of a column.
Extent = tuple[float, float]
# Takes a row and the next one, and tells whether the first is a header.
HeaderTest = Callable[[Row, Row | None], bool]


@dataclass(frozen=True)
class Header:
    """The labels printed in `rows[start:end]`, from left to right."""

    labels: Sequence[Cell]
    start: int
    end: int


def starts_with_figure(cell: Cell) -> bool:
    """Tell a number or an amount from a date, a time or a unit, which a header can have."""
    text = cell.text
    return bool(_FIGURE.match(text)) and not (_DATE_PART.match(text) or find_printed_dates(text))


def find_headers(rows: Sequence[Row], is_header: HeaderTest) -> list[Header]:
    headers: list[Header] = []
    is_header_row = list(map(is_header, rows, (*rows[1:], None)))
    for index, row in enumerate(rows):
        min_start = headers[-1].end if headers else 0
        if index < min_start or not is_header_row[index]:
            continue
        start, end = index, index + 1
        while start > min_start and _is_label_line(rows[start - 1], rows[start]):
            above = rows[start - 1].cells
            is_title = len(above) == 1 and above[0].left < row.cells[0].right
            if is_title or len(above) > len(row.cells):
                break
            start -= 1
        while end < len(rows) and _is_label_line(rows[end], rows[end - 1]):
            if not is_header_row[end] and (
                _is_body(rows[end], row) or _is_upper_line(rows[end : end + 3])
            ):
                break
            end += 1
        headers.append(Header(_join_labels(rows[start:end]), start, end))
    return headers


def match_labels(labels: Sequence[Cell], extents: Sequence[Extent]) -> list[Cell | None]:
    """Return each column's label: the most pairs that keep their order, and then the nearest.

    The nearest label alone is wrong where centered labels stand over right-aligned numbers.
    """

    @cache
    def match_rest(label_index: int, index: int) -> tuple[int, float, tuple[Cell | None, ...]]:
        """Return the count of columns without a label, the summed offset, and the labels."""
        if label_index == len(labels) or index == len(extents):
            return len(extents) - index, 0, (None,) * (len(extents) - index)
        count, offset, matched = match_rest(label_index, index + 1)
        options = [match_rest(label_index + 1, index), (count + 1, offset, (None, *matched))]
        label, (left, right) = labels[label_index], extents[index]
        if _may_label(label, extents, index):
            count, offset, matched = match_rest(label_index + 1, index + 1)
            offsets = (label.left - left, label.right - right)
            offset += min(*map(abs, offsets), abs(sum(offsets)) / 2)
            options.append((count, offset, (label, *matched)))
        return min(options, key=lambda option: option[:2])

    return list(match_rest(0, 0)[2])


def _may_label(label: Cell, extents: Sequence[Extent], index: int) -> bool:
    """Tell whether `label` is over the column, or in a gutter next to it."""
    left, right = extents[index]
    if label.left < right and left < label.right:
        return True
    is_after_previous = index == 0 or label.left > extents[index - 1][1]
    return is_after_previous and (index == len(extents) - 1 or label.right < extents[index + 1][0])


def _is_label_line(row: Row, neighbor: Row) -> bool:
    return row.measure_line_distance(neighbor) < MAX_LINE_DISTANCE and not any(
        len(cell.words) > _MAX_LABEL_LINE_WORD_COUNT
        or starts_with_figure(cell)
        or re.search(r":(?: |$)|[-=_]{4}", cell.text)
        for cell in row.cells
    )


def _is_body(row: Row, header: Row) -> bool:
    """Tell a section heading or a row of words from the second line of some of the labels."""
    detail_count = sum(bool(_LABEL_DETAIL.search(cell.text)) for cell in row.cells)
    if detail_count > max(len(row.cells) / 2, 1):
        return False
    first, first_label = row.cells[0], header.cells[0]
    is_full = first.left < first_label.right or len(row.cells) >= max(len(header.cells) - 1, 3)
    has_other_style = first.words[0].style != first_label.words[0].style
    return is_full or (has_other_style and not detail_count)


def _is_upper_line(rows: Sequence[Row]) -> bool:
    """Tell whether `rows` starts with the lines of a cell whose row has centered figures."""
    for above, row in pairwise(rows):
        if any(map(starts_with_figure, row.cells)):
            return row.measure_line_distance(above) < MAX_HALF_LINE_DISTANCE
        if len(row.cells) > 1 or not row.cells[0].is_aligned_with(above.cells[0]):
            break
    return False


def _join_labels(rows: Sequence[Row]) -> list[Cell]:
    labels: list[Cell] = []
    for row in rows:
        line = []
        for cell in chain.from_iterable(map(_split_dates, row.cells)):
            above = next(filter(cell.overlaps, labels), None)
            if above:
                labels.remove(above)
            line.append(Cell(above.words + cell.words) if above else cell)
        labels += line
    return sorted(labels, key=lambda label: label.left)


def _split_dates(cell: Cell) -> list[Cell]:
    """Split the dates of two narrow columns that have run together."""
    starts = [printed.start for printed in find_printed_dates(cell.text)[1:]]
    return [cell.slice_text(*span) for span in pairwise((0, *starts, len(cell.text)))]
