"""Finds the pet's weight, among the doses, product sizes and targets that share its units."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from enum import IntEnum, auto

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import DateMention
from pawlantern.documents.extraction.patterns import (
    compile_words,
    find_cell_in_column,
    measure_row_gap,
)
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import ReviewReason

_KILOGRAMS_PER_POUND = 0.45359237
_OUNCES_PER_POUND = 16
_MAX_WEIGHT_KG = 120
_MAX_LABEL_GAP = 5
_MAX_PHRASE_WORD_COUNT = 6
_UNIT = r"(?P<unit>k[gqa9]s?|kilo\w*|[l1i|]bs?|pounds?|#|g|grams)(?![a-z/\d])"
_QUANTITY = re.compile(
    r"(?<![\w.,/#$£€])(?P<number>\d{1,4}?(?:(?:[.,]| \. )\d{1,3}?)?)"
    rf"(?:[ .|-]*{_UNIT}(?:\W*(?P<ounces>\d+)\s*oz)?|(?=[.,]?$|  | [/|] ))",
    re.IGNORECASE,
)
_LABEL = compile_words(
    r"(?:body )?weight|weigh(?:s|ed|ing)|wt|wgt|bw|body mass|gewicht|poids|peso|^pounds|w(?= $)"
)
_LABEL_UNIT = re.compile(rf"(?<![a-z]){_UNIT}", re.IGNORECASE)
_NOT_THE_WEIGHT = re.compile(
    r"(?i)\b(?:ideal|target|goal|net|birth|should|adult|expected|max\w*|for (?:dogs|cats)|per)\b"
    r"|\b(?:over|under|up to|than|from|by|down|up|lost|gained|lose|loss|gain|change)(?: of)?\W*$"
    r"|\d ?(?:[-–]|to) ?$"
)
_EARLIER = compile_words(r"previous\w*|prior|prev|last")
_PRODUCT = re.compile(r"(?i)  \W?[\d,]+[.,]\d\d$|\b(?:bag|litter|food|diet|tablets?|chews?|pack)\b")
_SIGNALMENT = compile_words(
    r"canine|feline|dog|cat|neutered|spayed|male|female|patient|pet|animal|vitals|tpr|fs|mn"
    r"|kat|hond|katze|hund|chat|chien|gato|perro|\d+ (?:y|yrs?|years?)"
)


class _Evidence(IntEnum):
    """What marks a quantity as the weight, from the weakest to the strongest."""

    EARLIER_LABEL = auto()
    SIGNALMENT = auto()
    LABEL = auto()


@dataclass(frozen=True)
class Weight:
    kilograms: float
    review_reason: ReviewReason | None


def find_weight(rows: Sequence[Row], mentions: Sequence[DateMention]) -> Weight | None:
    """Return the best-labeled weight. Of a dated series, return the latest."""
    candidates = [
        (evidence, row_index, weight)
        for row_index in range(len(rows))
        for evidence, weight in _iterate_weights(rows, row_index)
        if 0 < weight.kilograms <= _MAX_WEIGHT_KG
    ]
    if not candidates:
        return None
    best = max(evidence for evidence, _, _ in candidates)
    weights = [
        (row_index, weight) for evidence, row_index, weight in candidates if evidence is best
    ]
    dates: dict[int, date] = {mention.row_index: mention.value for mention in reversed(mentions)}
    if all(row_index in dates for row_index, _ in weights):
        return max(weights, key=lambda entry: dates[entry[0]])[1]
    return weights[0][1]


def _iterate_weights(rows: Sequence[Row], row_index: int) -> Iterator[tuple[_Evidence, Weight]]:
    row = rows[row_index]
    for cell_index, cell in enumerate(row.cells):
        text = _mask_dates(cell.text)
        following = "".join(f"  {other.text}" for other in row.cells[cell_index + 1 :][:1])
        for match in _QUANTITY.finditer(text + following):
            if match.start() >= len(text):
                break
            phrase = _find_phrase(text[: match.start()])
            label = phrase if _LABEL.search(phrase) else _find_outer_label(rows, row_index, cell)
            is_range = re.match(r" ?[-–] ?\d", text[match.end() :]) and not label
            if is_range or _NOT_THE_WEIGHT.search(phrase) or _NOT_THE_WEIGHT.search(label):
                continue
            if evidence := _weigh_evidence(rows, row_index, match, phrase, label):
                is_unclear = cell.slice_text(*match.span("number")).is_unclear
                yield evidence, _build_weight(match, label, is_unclear)


def _mask_dates(text: str) -> str:
    """Blank out dates, postcodes ("TN38 5LB") and specks, keeping the length of `text`."""
    text = re.sub(r"(?<!\w)[.,](?=\d+[.,]\d)", " ", text)
    text = re.sub(r"(?<=[A-Z]\d )\d(?=LB|KG)|(?<=[A-Z]\d\d )\d(?=LB|KG)", "_", text)
    for printed in find_printed_dates(text):
        text = text[: printed.start].ljust(printed.end, "_") + text[printed.end :]
    return text


def _find_phrase(before: str) -> str:
    """Return the words that lead up to a quantity, within its field or clause."""
    clause = re.split(
        r";(?! $)|[|•·]|[a-z]{3}\. (?=[A-Z])|(?<=\d)(?: ?kg| ?lbs?)?(?:,| and) ", before
    )[-1]
    # In "dropped from 13 kg to 12 kg", the label also belongs to the second quantity.
    clause = re.sub(r"(?i)(?:from |down |up )(?:by )?[\d.,]+ ?\w+ to ", "", clause)
    if re.search(r"(?i)\d ?(?:kg|lb)", clause):
        clause = re.split(r"(?i)\d ?(?:kgs?|lbs?)", clause)[-1]
    return " ".join(clause.split(" ")[-_MAX_PHRASE_WORD_COUNT - 1 :])


def _find_outer_label(rows: Sequence[Row], row_index: int, cell: Cell) -> str:
    """Return a weight label on the left of `cell` or at the head of its column, else ""."""
    cells = rows[row_index].cells
    labels = [c for c in cells[: cells.index(cell)] if not find_printed_dates(c.text)][-1:]
    for index in range(row_index - 1, -1, -1):
        above = find_cell_in_column(rows[index], cell)
        if measure_row_gap(rows, index + 1) > _MAX_LABEL_GAP:
            break
        if above and not re.match(r"\W*(?:\d|$)", above.text):
            labels.append(above)
            break
    texts = (_mask_dates(label.text) for label in labels if len(label.words) <= 4)
    is_value = ":" not in cell.text and len(cell.words) <= _MAX_PHRASE_WORD_COUNT
    return next((t for t in texts if is_value and _LABEL.search(t) and not re.search(r"\d", t)), "")


def _weigh_evidence(
    rows: Sequence[Row], row_index: int, match: re.Match[str], phrase: str, label: str
) -> _Evidence | None:
    row = rows[row_index]
    if found := _LABEL.search(label):
        # Only a unit, a date or punctuation can lie between the label and a bare number.
        between = f"{label[found.end() :]} {'' if label is phrase else phrase}"
        is_direct = not re.search(r"[a-z\d]", _LABEL_UNIT.sub("", re.sub("BCS|in", "", between)))
        is_charge = _PRODUCT.search(row.text) and (not is_direct or re.search(r"[$£€]", row.text))
        if (match["unit"] or is_direct) and not (is_charge and ":" not in label):
            return _Evidence.EARLIER_LABEL if _EARLIER.search(label) else _Evidence.LABEL
        return None
    context = " ".join(other.text for other in rows[max(row_index - 1, 0) : row_index + 1])
    is_named_pet = re.search(r"[A-Z]\w+ \([A-Z]\D+, [\d.,]+ ?\w+[,)]", row.text)
    has_unit = re.match(r"(?i)kg|kilo|[l1i]b|pound", match["unit"] or "")
    is_pet = (is_named_pet or _SIGNALMENT.search(context)) and not _PRODUCT.search(row.text)
    return _Evidence.SIGNALMENT if has_unit and is_pet else None


def _build_weight(match: re.Match[str], label: str, is_unclear: bool) -> Weight:
    label_unit = _LABEL_UNIT.search(label)
    unit = (match["unit"] or (label_unit["unit"] if label_unit else "")).lower()
    number = float(match["number"].replace(",", ".").replace(" ", ""))
    if unit.startswith("g"):
        kilograms = float(re.sub(r"\D", "", match["number"])) / 1000
    elif not unit or unit.startswith("k"):
        kilograms = number
    else:
        kilograms = (number + int(match["ounces"] or 0) / _OUNCES_PER_POUND) * _KILOGRAMS_PER_POUND
    reason = ReviewReason.UNCLEAR_TEXT if is_unclear else None
    return Weight(round(kilograms, 2), reason if unit else ReviewReason.UNIT_MISSING)
