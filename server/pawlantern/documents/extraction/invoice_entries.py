"""Finds the rows of an invoice that have an amount: charges, totals, taxes and payments alike."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from pawlantern.documents.extraction import invoice_columns
from pawlantern.documents.extraction.invoice_columns import DESCRIPTION_LABEL, QUANTITY_LABEL
from pawlantern.documents.extraction.money import is_amount, parse_amount, split_amount
from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.table_headers import starts_with_figure
from pawlantern.documents.extraction.table_lines import join_lines
from pawlantern.documents.extraction.tables import Column, Table, find_tables
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason

_DECLINED = compile_words(r"declined")
_SUMMARY_LABEL = compile_words(
    r"(?:\w+\.? )?(?:(?:sub-? ?)?total|balance|amount due|tax|vat|gst|hst):?$"
)
_MONEY_SIGN = re.compile(r"[$£€]|(?i:total)")
_FIGURE_BEFORE_TEXT = re.compile(
    r"(?:[$£€]?[\d,.]+[.,]\d\d|\d+[/.-]\d+[/.-]\d+) (?![A-Z]{1,3}$)(?:[A-Z]|\d+[A-Za-z])"
)
# A sentence of the terms, such as "Returned checks are subject to a fee of $25.00".
_PROSE_END = compile_words(r"(?:of|from|is|are|was|costs?|at|for|to|about|only|over|saved?)$")


@dataclass(frozen=True)
class Entry:
    """A row with an amount, which is 0 if `is_unreadable`."""

    row_index: int
    name: str
    amount: Decimal
    review_reason: ReviewReason | None
    is_unreadable: bool
    is_bold: bool
    # The label over the name.
    label: str
    # The cells that mark a charge in this table, such as a quantity or a date, and whether the row
    # has them all. A table of only names and amounts has no complete row.
    detail_count: int
    is_complete: bool
    # A summary's names stand in another column than the charges' names.
    is_outside_table: bool


def find_entries(rows: Sequence[Row]) -> list[Entry]:
    tabulated: dict[int, Entry] = {}
    labeled: dict[int, Entry] = {}
    for table in find_tables(list(map(_separate_figures, rows)), invoice_columns.is_invoice_header):
        labels = " ".join(column.label_text for column in table)
        has_charge_labels = DESCRIPTION_LABEL.search(labels) or QUANTITY_LABEL.search(labels)
        (labeled if has_charge_labels else tabulated).update(_read_table(table))
    if labeled:
        entries = {i: entry for i, entry in tabulated.items() if i > min(labeled)} | labeled
    else:
        listed = _read_list(rows)
        untabulated_count = sum(len(rows[i].cells) <= 2 for i in listed.keys() - tabulated.keys())
        has_money_sign = any(_MONEY_SIGN.search(rows[index].text) for index in listed)
        entries = listed if has_money_sign and untabulated_count >= len(tabulated) else tabulated
    return [entries[index] for index in sorted(entries) if not _DECLINED.search(rows[index].text)]


def _separate_figures(row: Row) -> Row:
    """Give each number a cell of its own, where a typewriter font's spacing hides the columns."""
    cells: list[Cell] = []
    for cell in row.cells:
        if cells and _has_lost_point(cells[-1], cell):
            cells[-1] = Cell(cells[-1].words + cell.words)
        elif len(row.cells) > 1 and _FIGURE_BEFORE_TEXT.match(cell.text):
            cells += (Cell(cell.words[:1]), Cell(cell.words[1:]))
        else:
            cells.append(cell)
    return replace(row, cells=tuple(cells))


def _has_lost_point(whole: Cell, cents: Cell) -> bool:
    is_near = cents.is_from_ocr and cents.left - whole.right < 2 * cents.height
    return is_near and bool(re.fullmatch(r"\W?[\d,]+\.? \d\d", f"{whole.text} {cents.text}"))


def _read_table(table: Table) -> dict[int, Entry]:
    if names := invoice_columns.choose_name_column(table):
        table = invoice_columns.cut_side_panel(table, names)
        if totals := invoice_columns.choose_total_column(table, names):
            return {entry.row_index: entry for entry in _iterate_entries(table, names, totals)}
    return {}


def _read_list(rows: Sequence[Row]) -> dict[int, Entry]:
    """Read lines that end in an amount, such as "Nail trim: $18.00", as a table's two columns."""
    left = min(row.cells[0].left for row in rows)
    right = max(row.cells[-1].right for row in rows)
    names, totals = Column({}, left, right), Column({}, right, right)
    for index, row in enumerate(rows):
        line = Cell(tuple(word for cell in row.cells for word in cell.words))
        split = split_amount(line)
        if split and not _PROSE_END.search(split[0].text):
            line, amount, words = split
            totals.cells[index] = Cell((replace(words.words[-1], text=str(amount)),))
        if line.words:
            names.cells[index] = line
    entries = _iterate_entries([names, totals], names, totals)
    return {entry.row_index: entry for entry in entries}


def _iterate_entries(table: Table, names: Column, totals: Column) -> Iterator[Entry]:
    others = [column for column in table if column is not names and column is not totals]
    amounts = {
        index: parsed
        for index, cell in totals.cells.items()
        if (totals.label or cell.is_from_ocr or is_amount(cell)) and (parsed := parse_amount(cell))
    }
    details = _find_detail_columns(others, sorted(amounts))
    unread = _find_unread_rows(names, totals, others, details) - amounts.keys()
    anchors = _find_anchors(names, totals, others) | {i: names.cells[i] for i in unread}
    lines = {
        i: c
        for i, c in names.cells.items()
        if i not in anchors or not invoice_columns.is_quantity(c)
    }
    joined = join_lines(table, replace(names, cells=lines), anchors)
    summary_indexes = _find_summary_rows(others)
    middle = (names.left + totals.left) / 2
    for index in (*amounts, *unread):
        amount, reason = amounts.get(index, (Decimal(0), ReviewReason.UNCLEAR_TEXT))
        detail_count = sum(index in column.cells for column in details)
        is_complete = 0 < detail_count == len(details)
        texts = [c.cells[index] for c in others if index in c.cells]
        texts = list(filter(invoice_columns.is_name, texts))
        is_sparse = 2 * detail_count <= len(details)
        # A list of reminders can stand under the names, level with the summary.
        is_summary = index in summary_indexes and (is_sparse or names.label is None)
        is_beside = bool(texts) and (is_summary or (is_sparse and index not in names.cells))
        name = texts[-1] if is_beside else joined.get(index)
        yield Entry(
            row_index=index,
            name=invoice_columns.format_name(name) if name else "",
            amount=amount,
            review_reason=reason,
            is_unreadable=index in unread,
            is_bold=name is not None and "bold" in name.words[0].style.lower(),
            label=names.label_text.lower(),
            detail_count=detail_count,
            is_complete=is_complete,
            is_outside_table=is_beside or bool(name and names.left < middle < name.left),
        )


def _find_summary_rows(columns: Sequence[Column]) -> set[int]:
    """Return the rows labeled as a total or a tax. A column with only "GST" holds tax codes."""
    return {
        index
        for column in columns
        if any("total" in cell.text.lower() for cell in column.cells.values())
        for index, cell in column.cells.items()
        if _SUMMARY_LABEL.match(cell.text)
    }


def _find_anchors(names: Column, totals: Column, others: Sequence[Column]) -> dict[int, Cell]:
    """Return a cell of each table row, including a payment's and one marked "Included"."""
    anchors = {
        index: cell
        for column in filter(invoice_columns.holds_amounts, others)
        for index, cell in column.cells.items()
        if index in names.cells and split_amount(cell)
    }
    return anchors | {i: c for i, c in totals.cells.items() if i in names.cells or parse_amount(c)}


def _find_detail_columns(columns: Sequence[Column], indexes: Sequence[int]) -> list[Column]:
    """Return the columns that the charges fill and a subtotal does not, as far as there are any."""
    filled = [
        column
        for column in columns
        if column.cells.keys() & indexes[:2]
        and 2 * len(column.cells.keys() & indexes) >= min(len(indexes), 3)
    ]
    without_amounts = [
        column
        for column in filled
        if QUANTITY_LABEL.search(column.label_text) or not invoice_columns.holds_amounts(column)
    ]
    return without_amounts or filled


def _find_unread_rows(
    names: Column, totals: Column, others: Sequence[Column], details: Sequence[Column]
) -> set[int]:
    """Return the rows in OCR output that look like charges, whether or not they have a total."""
    payments = [c for c in others if c.left > totals.left and invoice_columns.holds_amounts(c)]
    return {
        index
        for index, name in names.cells.items()
        if name.is_from_ocr
        and min(totals.cells, default=0) - 1 <= index < max(totals.cells, default=0)
        and all(index in column.cells for column in details)
        and any(starts_with_figure(column.cells[index]) for column in details)
        and not any(index in column.cells for column in payments)
    }
