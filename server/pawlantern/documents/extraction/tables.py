"""Recovers tables from the positions of cells. It knows nothing of what the columns mean."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from itertools import groupby, islice, pairwise

from pawlantern.documents.extraction.table_blocks import NEIGHBOR_COUNT, Block, find_blocks
from pawlantern.documents.extraction.table_headers import (
    MAX_HALF_LINE_DISTANCE,
    HeaderTest,
    match_labels,
    starts_with_figure,
)
from pawlantern.documents.layout import Cell, Row, Word

_MAX_NEIGHBOR_OFFSET = 20
# A multiple of the height of a capital letter.
_MAX_SPACE_WIDTH = 0.65


@dataclass(frozen=True)
class Column:
    """`cells` maps a row's index to its cell. `left` and `right` ignore cells that overflow."""

    cells: dict[int, Cell]
    left: float
    right: float
    label: Cell | None = None

    @property
    def label_text(self) -> str:
        return self.label.text if self.label else ""

    def overlaps(self, cell: Cell) -> bool:
        return self.left < cell.right and cell.left < self.right

    def measure_share(self, predicate: Callable[[Cell], object]) -> float:
        """Return the share of the cells for which `predicate` is true."""
        return sum(bool(predicate(cell)) for cell in self.cells.values()) / max(len(self.cells), 1)


# Columns from left to right.
Table = list[Column]


def find_tables(rows: Sequence[Row], is_header: HeaderTest) -> list[Table]:
    """Return every group of rows whose cells line up, with or without a header."""
    tables: list[Table] = []
    previous_labels: Sequence[Cell] = ()
    for block in find_blocks(rows, is_header):
        table = _build_columns(block, rows)
        if block.header:
            labeled = _label_columns(table, block.header.labels)
            if 2 * _count_labels(labeled) < len(table):
                # The headings of two sections side by side can pass for a header.
                labeled = max(labeled, _label_columns(table, previous_labels), key=_count_labels)
            else:
                previous_labels = block.header.labels
            table = labeled
        tables.append(table)
    return list(filter(None, tables))


def _build_columns(block: Block, rows: Sequence[Row]) -> Table:
    """Lone cells join the columns, but only vertically centered ones can form a column."""
    centered = {i: rows[i] for i in block.lone_cells if _is_between_lines(rows, i)}
    columns, loose = _cluster_cells(block.rows | centered)
    if not columns:
        return []
    loose += [(index, cell) for index, cell in block.lone_cells.items() if index not in centered]
    parts = [
        (i, _distribute_words(cell, columns, is_lone=i not in block.rows)) for i, cell in loose
    ]
    for index, row_parts in parts:
        for column, part in row_parts:
            _add_cell(column.cells, index, part)
    return [replace(column, cells=dict(sorted(column.cells.items()))) for column in columns]


def _is_between_lines(rows: Sequence[Row], index: int) -> bool:
    neighbors = (*rows[max(index - 1, 0) : index], *rows[index + 1 : index + 2])
    return any(rows[index].measure_line_distance(row) < MAX_HALF_LINE_DISTANCE for row in neighbors)


def _cluster_cells(rows: dict[int, Row]) -> tuple[Table, list[tuple[int, Cell]]]:
    """Return the columns, and (row index, cell) for each cell that spans several of them."""
    groups: list[dict[int, Cell]] = []
    spanning = []
    for index, cell in _sort_by_support(rows):
        matches = [g for g in groups if any(map(cell.overlaps, _get_neighbors(g, index)))]
        if len(matches) > 1:
            spanning.append((index, cell))
        elif matches:
            _add_cell(matches[0], index, cell)
        else:
            groups.append({index: cell})
    columns = [
        Column(group, min(c.left for c in group.values()), max(c.right for c in group.values()))
        for group in groups
    ]
    return sorted(columns, key=lambda column: column.left), spanning


def _sort_by_support(rows: dict[int, Row]) -> list[tuple[int, Cell]]:
    """Order the cells so that the most regular ones form the columns.

    Cells that line up with a neighboring row's come first, starting with the rows that have most.
    """
    indexes = sorted(rows)
    ranked = []
    for position, index in enumerate(indexes):
        nearby = (*indexes[max(position - 2, 0) : position], *indexes[position + 1 : position + 3])
        others = [other for neighbor in nearby for other in rows[neighbor].cells]
        cells = rows[index].cells
        is_stray = [not any(map(cell.is_aligned_with, others)) for cell in cells]
        row_rank = (-is_stray.count(False), -len(cells))
        ranked += [((stray, row_rank), index, c) for stray, c in zip(is_stray, cells, strict=True)]
    return [(index, cell) for _, index, cell in sorted(ranked, key=lambda entry: entry[0])]


def _get_neighbors(group: dict[int, Cell], index: int) -> list[Cell]:
    """Return the cells of the nearest rows, or any of `group` if it has none nearby."""
    indexes = (index + sign * step for step in range(_MAX_NEIGHBOR_OFFSET) for sign in (-1, 1))
    nearest = list(islice((group[i] for i in indexes if i in group), NEIGHBOR_COUNT))
    return nearest or list(islice(reversed(group.values()), NEIGHBOR_COUNT))


def _add_cell(group: dict[int, Cell], index: int, cell: Cell) -> None:
    if index in group:
        cell = Cell(tuple(sorted((*group[index].words, *cell.words), key=lambda word: word.left)))
    group[index] = cell


def _distribute_words(cell: Cell, columns: Table, *, is_lone: bool) -> list[tuple[Column, Cell]]:
    """Split a cell that spans columns if each part resembles its column, which no note does."""
    parts = _assign_words(cell, columns)
    first_column = parts[0][0]
    if not any(map(cell.shares_column, first_column.cells.values())):
        return []
    may_be_row = not is_lone or any(starts_with_figure(part) for _, part in parts)
    is_row = may_be_row and all(_resembles_column(part, column) for column, part in parts)
    is_phrase = any(_is_phrase(left, right) for (_, left), (_, right) in pairwise(parts))
    return parts if is_row and not is_phrase else [(first_column, cell)]


def _is_phrase(left: Cell, right: Cell) -> bool:
    """Detect words one space apart in OCR output, which often align with a column by chance."""
    is_text = not (starts_with_figure(left) or starts_with_figure(right))
    is_adjacent = right.left - left.right < _MAX_SPACE_WIDTH * left.height
    return left.is_from_ocr and is_text and is_adjacent


def _resembles_column(cell: Cell, column: Column) -> bool:
    aligned = filter(cell.is_aligned_with, column.cells.values())
    if not starts_with_figure(cell):
        # A form's labels, such as "Owner:", can stand above a table that has no header.
        return not all(starts_with_figure(c) or c.text.endswith(":") for c in aligned)
    return any(starts_with_figure(c) and len(cell.words) <= len(c.words) + 2 for c in aligned)


def _assign_words(cell: Cell, columns: Table) -> list[tuple[Column, Cell]]:
    spanned = [column for column in columns if column.overlaps(cell)] or columns

    def find_nearest(word: Word) -> Column:
        return max(spanned, key=lambda c: min(c.right, word.right) - max(c.left, word.left))

    return [(column, Cell(tuple(words))) for column, words in groupby(cell.words, find_nearest)]


def _label_columns(columns: Table, labels: Sequence[Cell]) -> Table:
    if not columns:
        return []
    parts = [part for label in labels for part in _split_label(label, columns)]
    matched = match_labels(parts, [(column.left, column.right) for column in columns])
    return [replace(column, label=label) for column, label in zip(columns, matched, strict=True)]


def _split_label(label: Cell, columns: Table) -> list[Cell]:
    """Split the labels of narrow columns that have run together."""
    parts = _assign_words(label, columns)
    is_over_each = all(column.overlaps(part) for column, part in parts)
    return [part for _, part in parts] if is_over_each else [label]


def _count_labels(table: Table) -> int:
    return sum(column.label is not None for column in table)
