"""Reads the charged lines of an invoice, each with its line total."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import partial
from itertools import accumulate, takewhile

from pawlantern.documents.extraction.invoice_columns import DESCRIPTION_LABEL
from pawlantern.documents.extraction.invoice_entries import Entry, find_entries
from pawlantern.documents.extraction.money import infer_currency
from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.layout import Row, Word, join_text
from pawlantern.documents.reading import UNREADABLE_VALUE, Item, ReviewReason

_TOTAL = compile_words(r"(?:sub-? )?tota+l\w*|\w*summe|gesamt\w*|(?:rechnungs|end)betrag")
_SUMMARY = compile_words(
    r"^(?:[\w'’]+\s+){0,3}(?:sub-? )?tota+l(?! (?:t4|protein|thyrox|hip|ear|bili))\w*"
    r"|^(?:\w+\.? ){0,2}(?:tax|vat|gst|hst|pst|qst|btw|mwst|ust|tva|iva)"
    r"|^net(?: amount)?$|^netto\w*|balance|amount (?:due|paid|payable|owing|tendered)|to pay"
    r"|(?:pre)?payments?|paid|(?:client|owner) portion|^remaining|^owing|^goods$|^(?:please )?pay"
    r"|^(?:(?:current|today's|new) )?charges$|^current(?: \d+ days)*$"
    r"|^(?:visa|master card|amex|discover|debit|credit|cash|card"
    r"|contactless|interac|eftpos|change(?: due| given)?$"
    r"|che(?:ck|que)(?: #| no|$)|rounding|deposit|due|tender\w*|care credit|outstanding|received)"
    r"|(?:brought|carried) forward|discount|savings?|you saved|\w*summe|gesamt\w*|te betalen"
    r"|(?:rechnungs|end)betrag|^zzgl|^inkl|settled|à payer|base imponible"
)
# A service or product whose name has a word of `_SUMMARY`, such as "Total Health Profile".
_CHARGE = compile_words(
    r"(?:total|balance|care|due)(?! for)\b.*\b(?:panel|profile|screen|test|monitoring|count|diet"
    r"|food|chews?|shampoo|supplement|replacement|\d+ (?:mg|ml|lbs?|kg|oz))"
    r"|^(?:credit|debit|card)\b.*\b(?:fee|surcharge)"
)
_CREDIT = compile_words(
    r"credit|refund\w*|coupon|voucher|rebate|return\w*|adjust\w*|off|plan|promo\w*|less|insurance"
    r"|courtesy|loyalty|member\w*|waived|rabatt|korting"
)
_PERCENTAGE = re.compile(r"(\d+(?:[.,]\d+)?) ?%")
_ROUNDING_ERROR = Decimal("0.02")


@dataclass(frozen=True)
class InvoiceLine:
    """`last_word` ends the printed row that has the line's amount."""

    item: Item
    last_word: Word


def find_invoice_lines(rows: Sequence[Row]) -> list[InvoiceLine]:
    is_from_ocr = rows[0].cells[0].is_from_ocr
    entries = [_correct_sign(entry) if is_from_ocr else entry for entry in find_entries(rows)]
    charges, summaries = _separate_charges(_drop_group_headings(entries))
    totals = [summary.amount for summary in summaries]
    is_unbalanced = is_from_ocr and totals and not _is_balanced(charges, totals)
    currency = infer_currency(join_text(rows))
    lines = []
    for charge in charges:
        value = UNREADABLE_VALUE if charge.is_unreadable else str(charge.amount)
        reason = ReviewReason.DISAGREES_WITH_TOTAL if is_unbalanced else charge.review_reason
        item = Item(name=charge.name, value=value, unit=currency, review_reason=reason)
        lines.append(InvoiceLine(item, rows[charge.row_index].cells[-1].words[-1]))
    return lines


def _correct_sign(entry: Entry) -> Entry:
    """Undo OCR's reading of a speck before an amount as a minus sign."""
    is_credit = _CREDIT.search(entry.name) or _SUMMARY.search(entry.name) or entry.is_outside_table
    if entry.amount >= 0 or is_credit:
        return entry
    return replace(entry, amount=-entry.amount, review_reason=ReviewReason.UNCLEAR_TEXT)


def _drop_group_headings(entries: Sequence[Entry]) -> list[Entry]:
    """Drop a heading such as "Pharmacy  62.00", whose amount sums the rows below it."""
    kept = []
    for index, entry in enumerate(entries):
        group = takewhile(partial(_is_subordinate, entry), entries[index + 1 :])
        is_heading = entry.amount in accumulate(below.amount for below in group)
        if (
            not is_heading
            or _has_summary_name(entry)
            or entry.amount in _sum_tails(entries[:index])
        ):
            kept.append(entry)
    return kept


def _is_subordinate(summary: Entry, entry: Entry) -> bool:
    """Tell whether `summary` is set like a heading or subtotal of `entry`: bolder or sparser."""
    is_bolder = summary.is_bold and not entry.is_bold
    return (is_bolder or summary.detail_count < entry.detail_count) and not _has_summary_name(entry)


def _separate_charges(entries: Sequence[Entry]) -> tuple[list[Entry], list[Entry]]:
    """Return the charges, and the totals, taxes, discounts and payments."""
    charges: list[Entry] = []
    summaries: list[Entry] = []
    # Rows that look like charges. The summary row after them decides whether they are.
    pending: list[Entry] = []
    verified = _find_verified_charges(entries)
    for entry in (*entries, None):
        if entry and (entry in verified or not _is_summary(entry, [*charges, *pending], summaries)):
            pending.append(entry)
            continue
        if not charges or _continues_charges(pending, charges, summaries, entry):
            charges += pending
        else:
            summaries += pending
        pending = []
        summaries += [entry] if entry else []
    return charges, summaries


def _find_verified_charges(entries: Sequence[Entry]) -> list[Entry]:
    """Return the rows above the first named total if they add up to it, without a tax rate."""
    leading = list(takewhile(lambda entry: not _has_summary_name(entry), entries))
    is_balanced = [entry.amount for entry in entries[len(leading) :][:1]] == [_sum_amounts(leading)]
    return [
        entry
        for entry in leading
        if is_balanced
        and entry.amount > 0
        and entry.name
        and not (entry.is_outside_table or "%" in entry.name)
    ]


def _is_summary(entry: Entry, charges: Sequence[Entry], summaries: Sequence[Entry]) -> bool:
    """Tell a total, tax, discount or payment from a charge, by its words, cells and arithmetic."""
    if entry.amount < 0 or entry.is_outside_table or not entry.name:
        return True
    if charges and entry.label not in ("", charges[0].label):
        # A table of payments or of tax rates.
        return not DESCRIPTION_LABEL.search(entry.label) or _has_summary_name(entry)
    if _has_summary_name(entry):
        # With a quantity or a date, "Total Care Plan" is a charge, but "Payment" is not.
        is_product = _TOTAL.search(entry.name) or not _SUMMARY.match(entry.name)
        is_product = is_product and not _SUMMARY.fullmatch(entry.name)
        return not (entry.is_complete and is_product) or entry.amount in _sum_tails(charges)
    return (
        bool(charges and entry.amount)
        and not entry.is_complete
        and _is_derived(entry, charges, summaries)
    )


def _is_derived(entry: Entry, charges: Sequence[Entry], summaries: Sequence[Entry]) -> bool:
    """Tell whether the amount of a row with an unknown name is computed from the rows above."""
    charge_sum = _sum_amounts(charges)
    rates = [Decimal(rate.replace(",", ".")) / 100 for rate in _PERCENTAGE.findall(entry.name)]
    if any(abs(rate * charge_sum - entry.amount) <= _ROUNDING_ERROR for rate in rates):
        return True
    if _is_subordinate(entry, charges[-1]) and entry.amount in _sum_tails(charges):
        return True
    adjustments = [other.amount for other in _get_summaries_after(charges, summaries)]
    totals = [abs(amount) for amount in adjustments if abs(amount) >= charge_sum]
    adjusted_sum = charge_sum + sum(amount for amount in adjustments if amount != charge_sum)
    # Two charges of a short invoice often add up to a third by chance.
    return len(charges) > (1 if adjustments else 2) and entry.amount in (adjusted_sum, *totals)


def _has_summary_name(entry: Entry) -> bool:
    return bool(_SUMMARY.search(entry.name)) and not _CHARGE.search(entry.name)


def _continues_charges(
    run: Sequence[Entry],
    charges: Sequence[Entry],
    summaries: Sequence[Entry],
    following: Entry | None,
) -> bool:
    """Tell whether `run`, which comes after a summary row, is more charges or more summary."""
    if any(entry.is_complete for entry in run):
        return True
    if following and following.amount == _sum_amounts(run) and _TOTAL.search(following.name):
        return True
    has_details = any(charge.is_complete for charge in charges)
    between = _get_summaries_after(charges, summaries)
    if not any(summary.amount >= charges[-1].amount for summary in between):
        # Only a discount or a tax on one line came between.
        return following is not None or not has_details
    if following is None or has_details:
        return False
    sums = (_sum_amounts(run), _sum_amounts([*charges, *run]))
    return bool(_TOTAL.search(following.name)) or following.amount in sums


def _get_summaries_after(charges: Sequence[Entry], summaries: Sequence[Entry]) -> list[Entry]:
    return [summary for summary in summaries if summary.row_index > charges[-1].row_index]


def _sum_tails(entries: Sequence[Entry]) -> Iterator[Decimal]:
    """Yield the sum of the last entry, of the last two, and so on."""
    return accumulate(entry.amount for entry in reversed(entries))


def _sum_amounts(entries: Sequence[Entry]) -> Decimal:
    return sum((entry.amount for entry in entries), Decimal(0))


def _is_balanced(charges: Sequence[Entry], totals: Sequence[Decimal]) -> bool:
    """Tell whether a printed total, with or without one tax or discount, is the charges' sum."""
    charge_sum = _sum_amounts(charges)
    adjustments = (Decimal(0), *map(abs, totals))
    return charge_sum == sum(totals[:-1]) or any(
        abs(abs(total) - charge_sum) in adjustments for total in totals
    )
