"""Reads the charged lines of an invoice, each with its line total."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.money import infer_currency, split_amount
from pawlantern.documents.extraction.patterns import clean_name, compile_words, count_letters
from pawlantern.documents.layout import Cell, Row, join_text
from pawlantern.documents.reading import Item, ReviewReason

_DESCRIPTION_LABEL = compile_words(
    r"description|details?|(?:item|service|product|treatment|procedure)s?(?! (?:code|no|date|#))"
    r"|particulars|transaction"
    r"|omschrijving|leistung|bezeichnung|beschreibung|d[ée]signation|concepto"
)
_TOTAL_LABEL = compile_words(
    r"total|totaal|amount|amt|ext(?:ended)?|gross|charges?|debit"
    r"|bedrag|betrag|gesamt|summe|montant|importe"
)
_PRICE_LABEL = compile_words(r"price|cost|fees?|net|prijs|preis|prix|qty|quantity")
_SUMMARY = compile_words(
    r"^(?:\w+\s+){0,2}(?:sub-? )?tota+l(?! (?:t4|protein|thyrox|hip|ear|bili))\w*"
    r"|^(?:\w+\.? ){0,2}(?:tax|vat|gst|hst|pst|qst|btw|mwst|ust|tva|iva)"
    r"|^net(?: amount)?$|^netto\w*|balance|amount (?:due|paid|payable|owing|tendered)|to pay"
    r"|(?:pre)?payments?|paid|(?:client|owner) portion|^remaining|^goods$|^charges$"
    r"|^(?:visa|master card|amex|discover|debit|credit|cash|card"
    r"|contactless|interac|eftpos|change(?: due| given)?$"
    r"|che(?:ck|que)(?: #| no|$)|rounding|deposit|due|tender\w*|care credit|outstanding|received)"
    r"|(?:brought|carried) forward|discount|savings|you saved|\w*summe|gesamt\w*|te betalen"
    r"|(?:rechnungs|end)betrag|^zzgl|^inkl|settled|à payer|base imponible"
)
# A service or product whose name has a word of `_SUMMARY`, such as "Total Health Profile".
_CHARGE = compile_words(
    r"(?:total|balance|care|due)(?! for)\b.*\b(?:panel|profile|screen|test|monitoring|count|diet"
    r"|food|chews?|shampoo|replacement|\d+ (?:mg|ml|lbs?|kg|oz))"
    r"|^(?:credit|debit|card)\b.*\b(?:fee|surcharge)"
)
_CREDIT = compile_words(
    r"credit|refund\w*|coupon|voucher|rebate|return\w*|adjust\w*|off|plan|promo\w*|less|insurance"
    r"|courtesy|loyalty|member\w*|waived|rabatt|korting"
)
_DECLINED = compile_words(r"declined")
_STAFF_OR_QUANTITY = compile_words(r"^dr|dvm|mrcvs|^qty|^quantity")
_TAX_LABEL = compile_words(r"^(?:tax|vat|gst|hst|btw|mwst|tva|iva)")
_LEADING_FIELDS = re.compile(r"^(?:\d+(?:\.\d+)? ?[xX×@] +|\d{1,2}(?:\.00?)? +(?=[A-Z][a-z]))")
_TRAILING_FIELDS = re.compile(r"(?:\s+(?:[xX×] ?\d+|\d+ ?@.*|[$£€]?\d+[.,]\d\d))+$")
_NOTE = re.compile(r"(?i):|\b(?:lot|batch|due|give|dr)\b")
_MAX_WRAP_DISTANCE = 2.4
_MIN_WRAPPED_LENGTH = 36
# After a total, a longer run of words that ends in an amount is a sentence of the terms.
_MAX_FOOTER_WORD_COUNT = 7


@dataclass(frozen=True)
class InvoiceLine:
    item: Item
    row_index: int


@dataclass(frozen=True)
class _Header:
    row_index: int
    description: Cell | None
    total: Cell | None


def find_invoice_lines(rows: Sequence[Row]) -> list[InvoiceLine]:
    currency = infer_currency(join_text(rows))
    header = _find_header(rows)
    lines: list[InvoiceLine] = []
    totals: list[Decimal] = []
    for row_index in range(header.row_index + 1 if header else 0, len(rows)):
        row = rows[row_index]
        found = _find_line_total(row, header)
        if found is None:
            continue
        amount, reason = found
        name = _find_description(rows, row_index, header)
        if amount < 0 and row.cells[0].is_from_ocr and not _CREDIT.search(row.text):
            # A speck before an amount reads as a minus sign.
            amount, reason = -amount, ReviewReason.UNCLEAR_TEXT
        is_payment = len(lines) > 1 and amount in totals and amount >= _sum_lines(lines)
        if is_payment or _is_summary(row, name, header):
            totals.append(amount)
        elif totals and len(row.cells) == 1 and len(row.cells[0].words) > _MAX_FOOTER_WORD_COUNT:
            continue
        elif name and amount >= 0 and not _DECLINED.search(row.text):
            item = Item(name=name, value=str(amount), unit=currency, review_reason=reason)
            lines.append(InvoiceLine(item, row_index))
    lines = _drop_group_totals(rows, lines)
    is_from_ocr = rows[0].cells[0].is_from_ocr
    return _mark_unbalanced(lines, totals) if is_from_ocr and totals else lines


def _drop_group_totals(rows: Sequence[Row], lines: Sequence[InvoiceLine]) -> list[InvoiceLine]:
    """Drop a heading such as "Pharmacy  62.00", whose amount sums the fuller rows below it."""
    charges = []
    for index, line in enumerate(lines):
        group: list[InvoiceLine] = []
        for below in lines[index + 1 :]:
            if len(rows[below.row_index].cells) <= len(rows[line.row_index].cells):
                break
            group.append(below)
            if _sum_lines(group) >= _sum_lines([line]):
                break
        if len(group) < 2 or _sum_lines(group) != _sum_lines([line]):
            charges.append(line)
    return charges


def _is_summary(row: Row, name: str, header: _Header | None) -> bool:
    """Tell a total, tax, discount or payment from a charge, by its words or its indentation."""
    if header and header.description and header.total:
        middle = (header.description.left + header.total.left) / 2
        if row.cells[0].left > max(middle, header.description.right):
            return True
    texts = (name, row.cells[0].text)
    return not _CHARGE.search(name) and any(_SUMMARY.search(clean_name(text)) for text in texts)


def _find_header(rows: Sequence[Row]) -> _Header | None:
    for row_index, row in enumerate(rows):
        if len(row.cells) < 2 or re.search(r"\d[.,]\d\d", row.text):
            continue
        descriptions = [cell for cell in row.cells if _DESCRIPTION_LABEL.search(cell.text)]
        totals = [cell for cell in row.cells[1:] if _TOTAL_LABEL.search(cell.text)]
        has_price = _PRICE_LABEL.search(row.text)
        if bool(descriptions) + bool(totals) + bool(has_price) >= 2:
            widest = max(descriptions, key=lambda cell: "desc" in cell.text.lower(), default=None)
            if not totals and _TAX_LABEL.search(row.cells[-1].text):
                totals = [cell for cell in row.cells[1:-1] if _PRICE_LABEL.search(cell.text)]
            return _Header(row_index, widest, totals[-1] if totals else None)
    return None


def _find_line_total(
    row: Row, header: _Header | None
) -> tuple[Decimal, ReviewReason | None] | None:
    """Return the amount under the total's header, else the rightmost one."""
    total_label = header.total if header else None
    amounts = [(split[1], split[2]) for cell in row.cells if (split := split_amount(cell))]
    in_column = [pair for pair in amounts if total_label and pair[1].shares_column(total_label)]
    last = row.cells[-1]
    whole = re.fullmatch(r"[$£€]? ?(\d{1,3}(?:,?\d{3})?)", last.text)
    is_under_total = total_label and not last.is_from_ocr and last.shares_column(total_label)
    has_symbol = re.fullmatch(r"[$£€] ?\d{1,3}(?:,\d{3})?", last.text)
    if whole and (has_symbol or is_under_total) and not in_column:
        is_doubtful = last.is_from_ocr and (amounts or len(whole[1]) > 2)
        return Decimal(
            whole[1].replace(",", "")
        ), ReviewReason.UNCLEAR_TEXT if is_doubtful else None
    digits = re.fullmatch(r"[$£€]? ?(\d+) ?(\d\d)", last.text)
    if not in_column and digits and last.is_from_ocr and (amounts or not last.text[0].isdigit()):
        return Decimal(f"{digits[1]}.{digits[2]}"), ReviewReason.DECIMAL_POINT_RESTORED
    if not amounts:
        return None
    amount, words = (in_column or amounts)[-1]
    return amount, ReviewReason.UNCLEAR_TEXT if words.is_unclear else None


def _find_description(rows: Sequence[Row], row_index: int, header: _Header | None) -> str:
    row = rows[row_index]
    label = header.description if header else None
    cell = _choose_description_cell(row, label)
    if cell is None:
        # A till receipt prints "2 @ 4.50   9.00" under the name.
        previous = rows[row_index - 1]
        is_name_row = row_index > 0 and len(previous.cells) == 1
        is_name_row = is_name_row and not split_amount(previous.cells[0])
        is_near = previous.measure_line_distance(row) < _MAX_WRAP_DISTANCE
        cell = _choose_description_cell(previous, label) if is_name_row and is_near else None
    if cell is None:
        return ""
    text = " ".join(filter(None, (cell.text, _find_continuation(rows, row_index, cell))))
    for printed in reversed(find_printed_dates(text)):
        text = text[: printed.start] + text[printed.end :]
    return clean_name(_TRAILING_FIELDS.sub("", _LEADING_FIELDS.sub("", text.strip())))


def _choose_description_cell(row: Row, label: Cell | None) -> Cell | None:
    cells = [split[0] if (split := split_amount(cell)) else cell for cell in row.cells]
    names = [
        cell
        for cell in cells
        if (count_letters(cell.text) >= 3 or find_analyte(cell.text))
        and not _STAFF_OR_QUANTITY.search(cell.text)
    ]
    if label:
        in_column = [cell for cell in names if cell.shares_column(label)]
        names = in_column or names
    return max(names, key=lambda cell: count_letters(cell.text), default=None)


def _find_continuation(rows: Sequence[Row], row_index: int, cell: Cell) -> str | None:
    """Return the second line of a wrapped name. A note or a heading is not one."""
    if row_index + 1 == len(rows):
        return None
    below = rows[row_index + 1]
    first = below.cells[0]
    # A line number can share the name's cell.
    offset = min(abs(first.left - word.left) for word in cell.words[:2])
    is_aligned = len(below.cells) == 1 and offset < cell.height
    is_near = below.measure_line_distance(rows[row_index]) < _MAX_WRAP_DISTANCE
    is_full = len(cell.text) >= _MIN_WRAPPED_LENGTH and first.height > 0.9 * cell.height
    is_fragment = (is_full or re.match(r"[a-z(\d]", first.text)) and not split_amount(first)
    is_fragment = is_fragment and not _NOTE.search(first.text)
    return first.text if is_aligned and is_near and is_fragment else None


def _sum_lines(lines: Sequence[InvoiceLine]) -> Decimal:
    return sum((Decimal(line.item.value) for line in lines), Decimal(0))


def _mark_unbalanced(lines: list[InvoiceLine], totals: Sequence[Decimal]) -> list[InvoiceLine]:
    """Mark every line if no printed total, with or without one tax or discount, is their sum."""
    line_sum = _sum_lines(lines)
    adjustments = (Decimal(0), *map(abs, totals))
    if line_sum == sum(totals[:-1]) or any(
        abs(abs(total) - line_sum) in adjustments for total in totals
    ):
        return lines
    update = {"review_reason": ReviewReason.DISAGREES_WITH_TOTAL}
    return [InvoiceLine(line.item.model_copy(update=update), line.row_index) for line in lines]
