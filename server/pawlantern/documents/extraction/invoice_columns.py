"""Finds an invoice table's columns of names and of line totals, by their cells and labels."""

import re
from collections.abc import Sequence
from decimal import Decimal
from itertools import pairwise

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.money import is_amount, parse_amount, split_amount
from pawlantern.documents.extraction.patterns import clean_name, compile_words, count_letters
from pawlantern.documents.extraction.table_headers import starts_with_figure
from pawlantern.documents.extraction.tables import Column, Table
from pawlantern.documents.layout import Cell, Row

DESCRIPTION_LABEL = compile_words(
    r"desc\w*|details?|(?:item|service|product|treatment|procedure)s?(?! (?:code|no|date|type|#))"
    r"|particulars|transaction|activity|omschrijving|leistung|bezeichnung|beschreibung"
    r"|d[ée]signation|concepto"
)
QUANTITY_LABEL = compile_words(r"qty|quantity|units|aantal|menge|anzahl|qt[ée]|cantidad")
_OTHER_TEXT_LABEL = compile_words(
    r"staff|provider|doctor|vet|clinician|by|patient|pet|animal|category|type|dep\w+|code|date"
    r"|notes?|comments?|status|ref\w*"
)
_TOTAL_LABEL = compile_words(
    r"(?:sub)?total|totaal|amount|amt|ext(?:ended|ension)?|gross|incl?|charge[sd]?|debits?|billed"
    r"|bedrag|betrag|gesamt\w*|summe|brutto|montant|importe"
)
_PRICE_LABEL = compile_words(r"price|cost|fees?|net|rate|each|value|prijs|\w*preis|prix|precio")
_NOT_A_TOTAL_LABEL = compile_words(
    r"^(?!.*\b(?:incl?|ex(?:cl)?|with|after)\b)(?:\w+\s)?(?:tax|vat|gst|hst|btw|mwst|tva|iva"
    r"|disc\w*|sav\w+|paid|payments?|credits?|balance|running|unit|qty|quantity|covered|insur\w+)"
)
_FIGURE_LABELS = (_TOTAL_LABEL, _PRICE_LABEL, QUANTITY_LABEL)
_LABELS = (*_FIGURE_LABELS, DESCRIPTION_LABEL, _NOT_A_TOTAL_LABEL, _OTHER_TEXT_LABEL)
_SUMMARY_WORD = compile_words(r"(?:sub)?total|amount|due|pay")
_STAFF_OR_QUANTITY = compile_words(
    r"^dr|dvm|mrcvs|^qty|^quantity|^[\d.,]+ (?:\w+ )?[@x×] [$£€]?\d.*"
)
_LEADING_FIELDS = re.compile(r"^(?:\d+(?:[.,]\d+)? ?[xX×@] +|\d{1,2}(?:\.00?)? +(?=[A-Z][a-zA-Z]))")
_TRAILING_FIELDS = re.compile(r"(?:\s+(?:[xX×] ?\d+|\d+ ?@.*|[$£€]?\d+[.,]\d\d))+$")
_MAX_LABEL_WORD_COUNT = 4
_MIN_CELL_SHARE = 0.3


def is_invoice_header(row: Row, _following: Row | None) -> bool:
    cells = [c for c in row.cells if len(c.words) <= _MAX_LABEL_WORD_COUNT and ":" not in c.text]
    label_count = sum(any(label.search(cell.text) for label in _LABELS) for cell in cells)
    return (
        label_count >= 2
        and any(label.search(row.text) for label in _FIGURE_LABELS)
        and not any(starts_with_figure(cell) or split_amount(cell) for cell in row.cells)
    )


def is_name(cell: Cell) -> bool:
    split = split_amount(cell)
    text = _remove_leading_fields(split[0].text if split else cell.text)
    is_text = count_letters(text) >= 3 or find_analyte(text) is not None
    return is_text and not _STAFF_OR_QUANTITY.search(text)


def is_quantity(cell: Cell) -> bool:
    """Detect a line such as "2 @ 4.50", which a receipt prints under a name."""
    has_word = re.search(r"[^\W\d]\w", _remove_leading_fields(cell.text))
    return not has_word or bool(_STAFF_OR_QUANTITY.search(cell.text))


def format_name(cell: Cell) -> str:
    return clean_name(_TRAILING_FIELDS.sub("", _remove_leading_fields(cell.text)))


def holds_amounts(column: Column) -> bool:
    """Whole numbers count as amounts only under a label that says so."""
    is_labeled = _TOTAL_LABEL.search(column.label_text) or _PRICE_LABEL.search(column.label_text)
    return column.measure_share(parse_amount if is_labeled else is_amount) > _MIN_CELL_SHARE


def choose_name_column(table: Table) -> Column | None:
    """Prefer a labeled column, and then the one with the most distinct text beside amounts."""
    amount_columns = list(filter(holds_amounts, table))
    amount_rows = {index for column in amount_columns for index in _get_amounts(column)}

    def rank_column(column: Column) -> tuple[int, ...]:
        cells = (cell for i, cell in column.cells.items() if {i, i + 1} & amount_rows)
        return (
            any(amounts.left > column.left for amounts in amount_columns),
            "desc" in column.label_text.lower(),
            bool(DESCRIPTION_LABEL.search(column.label_text)),
            not _OTHER_TEXT_LABEL.search(column.label_text),
            sum(map(count_letters, {cell.text for cell in cells if is_name(cell)})),
        )

    candidates = (column for column in table if column.measure_share(is_name) > _MIN_CELL_SHARE)
    return max(candidates, key=rank_column, default=None) if amount_columns else None


def cut_side_panel(table: Table, names: Column) -> Table:
    """Drop the columns of a summary that is printed to the right of the charges."""
    for index, column in enumerate(table):
        is_after_charges = any(c.left > names.left and holds_amounts(c) for c in table[:index])
        is_summary = (
            column.measure_share(is_name) > 0.5
            and any(_SUMMARY_WORD.search(cell.text) for cell in column.cells.values())
            and min(column.cells) <= min(names.cells) + 3
        )
        has_total_label = any(_TOTAL_LABEL.search(other.label_text) for other in table[index:])
        if is_after_charges and is_summary and not has_total_label:
            return table[:index]
    return table


def choose_total_column(table: Table, names: Column) -> Column | None:
    """Take the last column of large amounts that is no tax, discount or running balance."""
    columns = [column for column in table if column is not names and holds_amounts(column)]
    columns = [column for column in columns if column.left > names.left] or columns
    columns = [c for c in columns if not _NOT_A_TOTAL_LABEL.search(c.label_text)] or columns
    columns = [column for column in columns if not _is_running_balance(column, columns)]
    if labeled := [column for column in columns if _TOTAL_LABEL.search(column.label_text)]:
        return labeled[-1]
    # The amounts of a summary under the table can stand in a column of their own.
    first_index = min((min(column.cells) for column in columns), default=0)
    columns = [c for c in columns if c.label or min(c.cells) <= first_index + 2]
    sums = [sum(map(abs, _get_amounts(column).values())) for column in columns]
    large = [column for column, total in zip(columns, sums, strict=True) if 2 * total >= max(sums)]
    return large[-1] if large else None


def _get_amounts(column: Column) -> dict[int, Decimal]:
    return {i: amount[0] for i, cell in column.cells.items() if (amount := parse_amount(cell))}


def _is_running_balance(column: Column, columns: Sequence[Column]) -> bool:
    steps = {i: b - a for (_, a), (i, b) in pairwise(_get_amounts(column).items()) if a}
    others = (_get_amounts(other) for other in columns if other is not column)
    return any(
        sum(amounts.get(index) == step for index, step in steps.items()) > max(len(steps) / 2, 1)
        for amounts in others
    )


def _remove_leading_fields(text: str) -> str:
    for printed in reversed(find_printed_dates(text)):
        text = text[: printed.start] + text[printed.end :]
    return _LEADING_FIELDS.sub("", text.strip())
