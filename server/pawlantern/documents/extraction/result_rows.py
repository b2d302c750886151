"""Finds each test's name and the cells that belong to it, in tables of either direction."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from pawlantern.documents.extraction.result_columns import Panel, build_panel, find_panels
from pawlantern.documents.extraction.result_grids import is_grid_header, transpose_table
from pawlantern.documents.extraction.result_labels import (
    IGE,
    Role,
    classify_label,
    find_label_unit,
    is_result_header,
)
from pawlantern.documents.extraction.table_headers import MAX_HALF_LINE_DISTANCE, starts_with_figure
from pawlantern.documents.extraction.table_lines import join_lines
from pawlantern.documents.extraction.tables import Column, Table, find_tables
from pawlantern.documents.layout import Cell, Row, Word

_DETAIL_ROLES = (Role.RANGE, Role.LIMIT, Role.UNIT, Role.PREVIOUS, Role.CLASS)


@dataclass(frozen=True)
class ResultRow:
    """`cells` has what follows the name, each with its column's role if that is known."""

    row_index: int
    name: Cell
    cells: Sequence[tuple[Role | None, Cell]]
    is_in_table: bool = False
    column_unit: str | None = None

    @property
    def words(self) -> set[Word]:
        return {*self.name.words, *(word for _, cell in self.cells for word in cell.words)}

    def get_cells(self, role: Role) -> list[Cell]:
        return [cell for cell_role, cell in self.cells if cell_role is role]


@dataclass(frozen=True)
class ResultTable:
    """`is_labeled` says that a header marks the table as one of results."""

    rows: Sequence[ResultRow]
    is_labeled: bool


def find_result_tables(rows: Sequence[Row], *, is_day_first: bool) -> Iterator[ResultTable]:
    """Yield the tables with one column for each test, and then those with one row for each."""
    for table in find_tables(rows, is_grid_header):
        if panel := build_panel(transpose_table(table), is_day_first=is_day_first):
            yield _build_result_table(panel, row_index=min(table[-1].cells))
    for table in find_tables(rows, is_result_header):
        for panel in find_panels(table, is_day_first=is_day_first):
            yield _build_result_table(_join_panel_lines(table, panel))


def _join_panel_lines(table: Table, panel: Panel) -> Panel:
    anchors = _find_anchors(panel)

    def join_column(column: Column) -> Column:
        cells = join_lines(table, column, anchors, is_name=column is panel.names)
        return replace(column, cells=cells)

    others = [(role, join_column(column)) for role, column in panel.others]
    return Panel(join_column(panel.names), join_column(panel.results), others)


def _find_anchors(panel: Panel) -> dict[int, Cell]:
    """Return one cell of each row. A line with only words may be the rest of another row's cell."""
    names = panel.names.cells
    anchors = {
        index: cell
        for role, column in panel.others
        for index, cell in column.cells.items()
        if role in _DETAIL_ROLES and index in names
    }
    for index, cell in panel.results.cells.items():
        is_beside_name = index in names and not (names[index].text[:2] + cell.text[:2]).islower()
        if is_beside_name or starts_with_figure(cell):
            anchors[index] = cell
    for index, cell in panel.results.cells.items():
        neighbors = (anchors[i] for i in (index - 1, index + 1) if i in anchors)
        distances = (abs(other.baseline - cell.baseline) / cell.height for other in neighbors)
        if cell.text[0].isupper() and all(d >= MAX_HALF_LINE_DISTANCE for d in distances):
            anchors.setdefault(index, cell)
    return anchors


def _holds_ige_classes(column: Column) -> bool:
    """Detect classes under a label that names only the antibody."""
    share = column.measure_share(lambda cell: re.fullmatch(r"[0-6]", cell.text))
    return share == 1 and bool(IGE.fullmatch(column.label_text))


def _build_result_table(panel: Panel, row_index: int | None = None) -> ResultTable:
    """`row_index` replaces the indexes of a transposed table, which count its columns."""
    columns = [(Role.RESULT, panel.results), *panel.others]
    result_role = classify_label(panel.results.label)
    if result_role is Role.CLASS or _holds_ige_classes(panel.results):
        columns.append((Role.CLASS, panel.results))
    unit = find_label_unit(panel.results.label)
    rows = [
        ResultRow(
            index if row_index is None else row_index,
            name,
            [(role, column.cells[index]) for role, column in columns if index in column.cells],
            is_in_table=True,
            column_unit=unit,
        )
        for index, name in panel.names.cells.items()
    ]
    has_name_label = classify_label(panel.names.label) is Role.NAME
    return ResultTable(rows, has_name_label or result_role in (Role.RESULT, Role.CLASS))
