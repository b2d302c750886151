"""Amounts of money and their currency."""

import re
from decimal import Decimal

from pawlantern.documents.layout import Cell

_SYMBOL = r"(?:[A-Z]{0,2}\$|[£€§S]|USD|GBP|EUR|CAD|AUD|NZD|CHF)"
_AMOUNT = re.compile(
    rf"(?<![\w.,/])(?P<sign>[-−(]\s?)?{_SYMBOL}?\s?(?P<inner_sign>-)?"
    r"(?P<whole>\d{1,3}(?:[,.']\d{3})+|^\d{1,3} \d{3}(?=,)|\d+) ?[.,] ?(?P<cents>\d\d)"
    rf"\s?{_SYMBOL}?(?P<credit>-| ?CR)?\)?(?: ?[A-Z*])?[\s.,|_]*$"
)
# The first match decides, so countries that share the dollar sign come before the default.
_CURRENCY_CLUES = {
    "AUD": r"\b(?:AUD|ABN|Australia)\b|\b(?:NSW|VIC|QLD|SA|WA|TAS|ACT|NT),? \d{4}\b|\bAU?\$",
    "NZD": r"\b(?:NZD|New Zealand|NZ)\b",
    "CAD": r"\b(?:CAD|HST|PST|Canada)\b.*\d\.\d\d|\bCAD\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\bCA?\$",
    "CHF": r"\bCHF\b",
}
_SYMBOL_CLUES = {"USD": r"\$|\bUSD\b", "EUR": r"€|\bEUR\b", "GBP": r"£|\bGBP\b"}
_COUNTRY_CLUES = {
    "GBP": r"\b[A-Z]{1,2}\d[\dA-Z]? \d[A-Z]{2}\b",
    "USD": r"\b[A-Z]{2},? \d{5}\b|\d{3}\W{1,2}\d{3}-\d{4}",
    "EUR": r"\b(?:BTW|MwSt|TVA|IVA)\b|\d,\d\d\b",
}


def split_amount(cell: Cell) -> tuple[Cell, Decimal, Cell] | None:
    """Split a cell that ends in an amount into (words before it, amount, the amount's words)."""
    match = _AMOUNT.search(cell.text)
    if not match:
        return None
    amount = Decimal(f"{re.sub(r'[^0-9]', '', match['whole'])}.{match['cents']}")
    is_negative = match["sign"] or match["inner_sign"] or match["credit"]
    start = match.start() + len(match[0]) - len(match[0].lstrip())
    words = cell.slice_text(start, match.end())
    return Cell(cell.words[: -len(words.words)]), -amount if is_negative else amount, words


def infer_currency(text: str) -> str | None:
    counts = {code: len(re.findall(clue, text)) for code, clue in _SYMBOL_CLUES.items()}
    commonest = max(counts, key=lambda code: counts[code]) if any(counts.values()) else None
    if commonest in ("EUR", "GBP"):
        return commonest
    return _match_clue(_CURRENCY_CLUES, text) or commonest or _match_clue(_COUNTRY_CLUES, text)


def _match_clue(clues: dict[str, str], text: str) -> str | None:
    return next((code for code, clue in clues.items() if re.search(clue, text)), None)
