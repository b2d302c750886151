"""Finds the pet's weight."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from pawlantern.documents.extraction.patterns import compile_words, find_cell_below
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason

_KILOGRAMS_PER_POUND = 0.45359237
_OUNCES_PER_POUND = 16
_MAX_WEIGHT_KG = 120
_LABEL = compile_words(r"(?:body )?weight|weigh(?:s|ed|ing)|wt|wgt|bw|gewicht|poids|peso")
_OTHER_WEIGHT = re.compile(r"(?:ideal|target|goal|previous|prior|net|birth)\W*$", re.IGNORECASE)
_UNIT = r"(?P<unit>kgs?|kilo\w*|[l1I|]bs?|pounds?|#|g)(?![a-z])"
_WEIGHT = re.compile(
    rf"(?P<number>\d{{1,4}}?(?:[.,]\d{{1,3}}?)?)[\s-]*(?:{_UNIT}(?:\W*(?P<ounces>\d+)\s*oz)?|$)",
    re.IGNORECASE,
)
_LABEL_SUFFIX = re.compile(
    rf"\s*(?:(?:\(|in ){_UNIT}\)?)?"
    r"(?:\d\d?[/.-]\d\d?[/.-]\d{2,4}|\W|today|was|is|of|at|visit|on|in|about|now|admission"
    r"|presentation|discharge|stable|recorded|approximately)*",
    re.IGNORECASE,
)
_SIGNALMENT = compile_words(
    r"canine|feline|dog|cat|neutered|spayed|male|female|patient|pet|animal"
    r"|kat|hond|katze|hund|chat|chien|gato|perro"
)
_UNLABELED_WEIGHT = re.compile(
    r"(?:^|[,(|•·/;] ?|(?<!\d)\s[-–] |\) |\ban? )(\d[\d.,]*[ -]?(?i:kg|[l1I]b|pound))"
)
_PRODUCT = re.compile(
    r"\d\s*-\s*\d[\d.]*\s*(?:kg|lb)|\d\.\d\d$|\b(?:up to|over|under)", re.IGNORECASE
)


@dataclass(frozen=True)
class Weight:
    kilograms: float
    review_reason: ReviewReason | None


def find_weight(rows: Sequence[Row]) -> Weight | None:
    """Return a labeled weight, else one in the patient's description. Never a product's size."""
    for cell, start, label_unit in _iterate_candidates(rows):
        match = _WEIGHT.match(cell.text, start)
        if not match:
            continue
        unit = (match["unit"] or label_unit or "").lower()
        kilograms = _convert_to_kilograms(match, unit)
        if 0 < kilograms <= _MAX_WEIGHT_KG:
            is_unclear = cell.slice_text(*match.span("number")).is_unclear
            reason = ReviewReason.UNCLEAR_TEXT if is_unclear else None
            return Weight(round(kilograms, 2), reason if unit else ReviewReason.UNIT_MISSING)
    return None


def _iterate_candidates(rows: Sequence[Row]) -> Iterator[tuple[Cell, int, str | None]]:
    """Yield (cell, offset at which a weight may start, unit printed in the label)."""
    for row_index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            for label in _LABEL.finditer(cell.text):
                suffix = _LABEL_SUFFIX.match(cell.text, label.end())
                if not suffix or _OTHER_WEIGHT.search(cell.text[: label.start()]):
                    continue
                yield cell, suffix.end(), suffix["unit"]
                if suffix.end() == len(cell.text):
                    below = find_cell_below(rows, row_index, cell)
                    for neighbor in filter(None, (*row.cells[cell_index + 1 :][:1], below)):
                        yield neighbor, 0, suffix["unit"]
    for above, row in pairwise([rows[0], *rows]):
        is_named_pet = re.search(r"[A-Z]\w+ \([A-Z]\D+, [\d.,]+ ?\w+[,)]", row.text)
        if (is_named_pet or _SIGNALMENT.search(f"{above.text} {row.text}")) and not _PRODUCT.search(
            row.text
        ):
            for cell in row.cells:
                for match in _UNLABELED_WEIGHT.finditer(cell.text):
                    yield cell, match.start(1), None


def _convert_to_kilograms(match: re.Match[str], unit: str) -> float:
    number = float(match["number"].replace(",", "."))
    if unit == "g":
        return number / 1000
    if not unit or unit.startswith("k"):
        return number
    return (number + int(match["ounces"] or 0) / _OUNCES_PER_POUND) * _KILOGRAMS_PER_POUND
