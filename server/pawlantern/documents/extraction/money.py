"""Amounts of money and their currency."""

import re
from decimal import Decimal

from pawlantern.documents.layout import Cell
from pawlantern.documents.reading import ReviewReason

_SYMBOL = r"(?:[A-Z]{0,2}\$|[£€§S]|USD|GBP|EUR|CAD|AUD|NZD|CHF)"
_AMOUNT = re.compile(
    rf"(?:(?<![\w.,/])|(?<=\.\.))(?P<sign>[-−(]\s?)?{_SYMBOL}?\s?(?P<inner_sign>-)?"
    r"(?P<whole>\d{1,3}(?:[,.']\d{3})+|^\d{1,3} \d{3}(?=,)|\d+) ?[.,] ?(?P<cents>\d\d)"
    rf"\s?{_SYMBOL}?(?P<credit>-| ?CR)?\)?(?: ?[A-Z*])?[\s.,|_]*$"
)
_WHOLE_AMOUNT = re.compile(
    rf"{_SYMBOL}? ?(?P<whole>\d+(?:[,. :-]\d{{2,3}})?)(?:[.,]-?)? ?{_SYMBOL}?"
)
# The first match decides, so countries that share the dollar sign come before the default.
_CURRENCY_CLUES = {
    "AUD": r"\b(?:AUD|ABN|Australia)\b|\b(?:NSW|VIC|QLD|SA|WA|TAS|ACT|NT),? \d{4}\b|\bAU?\$",
    "NZD": r"\b(?:NZD|New Zealand|NZ)\b",
    "CAD": (
        r"\b(?:CAD|HST|PST|Canada)\b.*\d\.\d\d|\b(?:CAD|(?i:interac))\b|\bCA?\$"
        r"|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b"
        r"|\b(?:AB|BC|MB|NB|NL|NS|ON|PE|QC|SK),? +[A-Z][\dOI][A-Z] ?[\dOI][A-Z][\dOI]\b"
    ),
    "CHF": r"\bCHF\b",
}
_SYMBOL_CLUES = {"USD": r"\$|\bUSD\b", "EUR": r"€|\bEUR\b", "GBP": r"£|\bGBP\b"}
_COUNTRY_CLUES = {
    "GBP": r"\b[A-Z]{1,2}\d[\dA-Z]? \d[A-Z]{2}\b",
    "USD": r"\b[A-Z]{2},? \d{5}\b|, [a-zA-Z]{2} \d{5}\b|\d{3}\W{1,3}\d{3}-\d{4}",
    "EUR": r"\b(?:BTW|MwSt|TVA|IVA)\b|\d,\d\d\b",
}


def split_amount(cell: Cell) -> tuple[Cell, Decimal, Cell] | None:
    """Split a cell that ends in an amount into (words before it, amount, the amount's words)."""
    match = _AMOUNT.search(cell.text)
    if not match:
        return None
    amount = Decimal(f"{re.sub(r'[^0-9]', '', match['whole'])}.{match['cents']}")
    # In "Exam - $50.00" the dash only separates, and in "Exam ($50.00)" so do the parentheses.
    name = cell.text[: match.start()]
    is_separator = name and match["sign"] in ("- ", "(") and not name.endswith(": ")
    is_negative = (match["sign"] and not is_separator) or match["inner_sign"] or match["credit"]
    start = match.start() + len(match[0]) - len(match[0].lstrip())
    words = cell.slice_text(start, match.end())
    return Cell(cell.words[: -len(words.words)]), -amount if is_negative else amount, words


def is_amount(cell: Cell) -> bool:
    """Tell an amount by its cents or by its currency sign."""
    return bool(
        split_amount(cell) or (_WHOLE_AMOUNT.fullmatch(cell.text) and re.search("[$£€]", cell.text))
    )


def parse_amount(cell: Cell) -> tuple[Decimal, ReviewReason | None] | None:
    """Read a cell in a column of amounts, where a whole number is an amount too."""
    if split := split_amount(cell):
        return split[1], ReviewReason.UNCLEAR_TEXT if split[2].is_unclear else None
    if not (match := _WHOLE_AMOUNT.fullmatch(cell.text)):
        return None
    if not cell.is_from_ocr and re.search(r"[:-]", match["whole"]):
        return None
    digits = re.sub(r"\D", "", match["whole"])
    if cell.is_from_ocr and len(digits) > 2:
        return Decimal(f"{digits[:-2]}.{digits[-2:]}"), ReviewReason.DECIMAL_POINT_RESTORED
    return Decimal(digits), ReviewReason.UNCLEAR_TEXT if cell.is_from_ocr else None


def infer_currency(text: str) -> str | None:
    counts = {code: len(re.findall(clue, text)) for code, clue in _SYMBOL_CLUES.items()}
    commonest = max(counts, key=lambda code: counts[code]) if any(counts.values()) else None
    if commonest in ("EUR", "GBP"):
        return commonest
    return _match_clue(_CURRENCY_CLUES, text) or commonest or _match_clue(_COUNTRY_CLUES, text)


def _match_clue(clues: dict[str, str], text: str) -> str | None:
    return next((code for code, clue in clues.items() if re.search(clue, text)), None)
