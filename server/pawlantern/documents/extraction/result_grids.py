"""Turns a table with one column for each test, or a row of cards, into an ordinary table."""

from collections import defaultdict
from itertools import takewhile

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.result_labels import (
    Role,
    classify_label,
    find_label_unit,
    is_result_header,
)
from pawlantern.documents.extraction.result_tokens import TokenKind, get_cell_kind, tokenize_cell
from pawlantern.documents.extraction.table_headers import starts_with_figure
from pawlantern.documents.extraction.tables import Column, Table
from pawlantern.documents.layout import Cell, Row

_STUB_ROLES = (Role.RESULT, Role.CLASS, Role.UNIT, Role.RANGE)
_MAX_DETAIL_WORD_COUNT = 6


def is_grid_header(row: Row, following: Row | None) -> bool:
    """Detect a row of tests' names that has their results below it."""
    first, *others = row.cells
    detail_count = sum(_is_detail(cell) and not classify_label(cell) for cell in row.cells)
    if following is None or not others or 4 * detail_count >= len(row.cells):
        return False
    analyte_count = sum(find_analyte(_remove_unit(cell)) is not None for cell in others)
    if analyte_count >= 2 or _has_stub_label(following):
        return True
    is_card = find_analyte(first.text) and starts_with_figure(following.cells[0])
    has_units = all(map(_is_measurement, following.cells[:2]))
    return bool(analyte_count or is_card or has_units) and not is_result_header(row)


def transpose_table(table: Table) -> Table:
    """Make the labels a column of names, and each row a column under the row's first cell."""
    has_stub = table[0].measure_share(starts_with_figure) < 0.2
    stubs = table[0].cells if has_stub else {}
    names: dict[int, Cell] = {}
    # The new columns, by the index of their row or, for cards, of their line in a card.
    columns: dict[int, dict[int, Cell]] = defaultdict(dict)
    for position, test in enumerate(table[has_stub:]):
        if test.label is None:
            continue
        lines = list(test.cells.items())
        name_count = len(list(takewhile(lambda line: _continues_name(*line, stubs), lines)))
        name_lines = [test.label, *(cell for _, cell in lines[:name_count])]
        details = lines[name_count:]
        if not has_stub:
            details = list(enumerate(cell for _, cell in details))
        names[position] = Cell(tuple(word for line in name_lines for word in line.words))
        for index, cell in takewhile(lambda entry: _is_detail(entry[1]), details):
            columns[index][position] = cell
    others = (Column(columns[i], i + 1, i + 1, stubs.get(i)) for i in sorted(columns))
    return [Column(names, 0, 0), *others]


def _continues_name(index: int, cell: Cell, stubs: dict[int, Cell]) -> bool:
    """Tell a further line of a name, or the unit under it, from a row of the table."""
    is_row = classify_label(stubs.get(index)) in _STUB_ROLES
    return (
        not is_row
        and get_cell_kind(cell) in (TokenKind.OTHER, TokenKind.UNIT)
        and classify_label(cell) is not Role.RANGE
    )


def _has_stub_label(row: Row) -> bool:
    """Detect a row such as "Result  4.2  118  31"."""
    stub, *cells = row.cells
    is_stub = classify_label(stub) in _STUB_ROLES and len(stub.words) <= 2
    return (
        is_stub and len(cells) > 1 and all(_is_detail(c) and not classify_label(c) for c in cells)
    )


def _is_detail(cell: Cell) -> bool:
    """Tell a value, a range, a unit, a flag or a date from a name or a note."""
    kinds = [token.kind for token in tokenize_cell(cell)]
    is_range = TokenKind.RANGE in kinds or classify_label(cell) is Role.RANGE
    is_text = kinds[:1] == [TokenKind.OTHER] and not is_range
    return len(cell.words) <= _MAX_DETAIL_WORD_COUNT and not is_text


def _is_measurement(cell: Cell) -> bool:
    return [token.kind for token in tokenize_cell(cell)[:2]] == [TokenKind.NUMBER, TokenKind.UNIT]


def _remove_unit(cell: Cell) -> str:
    return Cell(cell.words[:-1]).text if find_label_unit(cell) else cell.text
