"""Reads handwritten dates such as 17/09/25, which fill vaccination cards and defeat Tesseract.

The ink is cut into narrow slices. A beam search then groups the slices into the characters that
best match the digit shapes and also spell a date.
"""

import heapq
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
from rapidfuzz.distance import Levenshtein

from pawlantern.documents.ocr.digit_shapes import CHARACTERS, measure_distances
from pawlantern.documents.ocr.ink import WHITE, Pixels

_FIELD = r"(?:0?[1-9]|[12]\d|3[01])"
_DATE = re.compile(rf"{_FIELD}/{_FIELD}/(?:20)?[123]\d")
_DATE_PREFIX = re.compile(rf"(?:{_FIELD}/)?(?:{_FIELD}|0)?|{_FIELD}/{_FIELD}/(?:20)?(?:[123]\d?)?")
_BEAM_WIDTH = 40
# Lengths are multiples of the height of a digit.
_SLICE_WIDTH = 0.14
_MIN_SLICED_WIDTH = 0.45
_MAX_CHARACTER_WIDTH = 1.5
_MIN_CHARACTER_HEIGHT = 0.45
_MIN_SLASH_HEIGHT = 0.8
# Costs are in the unit of `measure_distances`.
_CUT_COST = 0.05
_JOIN_COST = 0.04
_DISAGREEMENT_COST = 0.025
_MAX_MEAN_COST = 0.125
_MAX_MEAN_COST_WITH_SLASHES = 0.16
_MAX_SINGLE_CHARACTER_DISTANCE = 0.07


@dataclass(frozen=True)
class _Slice:
    mask: Pixels
    component: int


def read_handwritten_date(pixels: Pixels, ocr_text: str) -> str | None:
    """Return the date written in `pixels`, or None if the ink does not resemble one.

    `ocr_text`, Tesseract's reading, decides between dates that match almost equally well.
    """
    mask = cv2.threshold(pixels, 0, WHITE, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU)[1]
    _, labels, boxes, centers = cv2.connectedComponentsWithStats(mask)
    heights = boxes[1:, 3]
    digit_height = float(np.median(heights[heights > 0.4 * heights.max()]))
    components = [
        label
        for label in np.argsort(centers[:, 0]).tolist()
        if label and boxes[label, 2:4].max() > 0.25 * digit_height
    ]
    slices = [
        _Slice(part, label)
        for label in components
        for part in _slice_component((labels == label).astype(np.uint8) * WHITE, digit_height)
    ]
    cost, text = min(
        _search_dates(slices, digit_height),
        key=lambda date: date[0] + _DISAGREEMENT_COST * Levenshtein.distance(date[1], ocr_text),
        default=(0, ""),
    )
    max_mean_cost = _MAX_MEAN_COST_WITH_SLASHES if ocr_text.count("/") == 2 else _MAX_MEAN_COST
    return text if text and cost / len(text) <= max_mean_cost else None


def _slice_component(mask: Pixels, digit_height: float) -> Iterator[Pixels]:
    left, _, width, _ = cv2.boundingRect(mask)
    is_wide = width > _MIN_SLICED_WIDTH * digit_height
    may_be_several = is_wide and measure_distances(mask).min() > _MAX_SINGLE_CHARACTER_DISTANCE
    slice_count = min(round(width / (_SLICE_WIDTH * digit_height)), width) if may_be_several else 1
    for start, end in pairwise(np.linspace(left, left + width, slice_count + 1).astype(int)):
        part = np.zeros_like(mask)
        part[:, start:end] = mask[:, start:end]
        yield part


def _search_dates(slices: Sequence[_Slice], digit_height: float) -> list[tuple[float, str]]:
    """Return (cost, text) for the cheapest dates that use every slice."""
    beams: list[list[tuple[float, str]]] = [[(0, "")], *([] for _ in slices)]
    for start in range(len(slices)):
        beam = heapq.nsmallest(_BEAM_WIDTH, beams[start])
        if not beam:
            continue
        for end, character, cost in _iterate_characters(slices, start, digit_height):
            beams[end] += [
                (total + cost, text + character)
                for total, text in beam
                if _DATE_PREFIX.fullmatch(text + character)
            ]
    return [(cost, text) for cost, text in beams[-1] if _DATE.fullmatch(text)]


def _iterate_characters(
    slices: Sequence[_Slice], start: int, digit_height: float
) -> Iterator[tuple[int, str, float]]:
    """Yield (end, character, cost) for the likely readings of each `slices[start:end]`."""
    mask = np.zeros_like(slices[start].mask)
    for end in range(start + 1, len(slices) + 1):
        mask = np.maximum(mask, slices[end - 1].mask)
        _, _, width, height = cv2.boundingRect(mask)
        if width > _MAX_CHARACTER_WIDTH * digit_height:
            return
        if height < _MIN_CHARACTER_HEIGHT * digit_height:
            continue
        is_cut = end < len(slices) and slices[end].component == slices[end - 1].component
        join_count = len({part.component for part in slices[start:end]}) - 1
        costs = measure_distances(mask) + _CUT_COST * is_cut + _JOIN_COST * join_count
        # Weighting by width keeps one wide, poor match from undercutting two good ones.
        costs *= max(1, width / (0.7 * digit_height))
        for index in np.argsort(costs)[:4]:
            character = CHARACTERS[index]
            min_height = _MIN_SLASH_HEIGHT if character in "/1" else _MIN_CHARACTER_HEIGHT
            shortfall = max(0, min_height - height / digit_height)
            yield end, character, float(costs[index] + shortfall / 2)
