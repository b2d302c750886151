"""Reads a short cell in a column of numbers again, as digits, if its first reading is doubtful."""

import re
from dataclasses import replace

import numpy as np

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr.decimal_points import find_baseline_dots
from pawlantern.documents.ocr.ink import WHITE
from pawlantern.documents.ocr.recognition import Rendering, recognize_segments
from pawlantern.documents.ocr.segments import Segment

_DIGIT_RENDERING = Rendering(height=28, characters="0123456789")
_NUMBER = re.compile(r"\d+(?:[.,]\d+)?")
_SHORT_NUMBER = re.compile(r"\d+(?:[.,]\d\d?)?")
# A flag, a unit, a grade, a limit or a word such as "Neg" can stand among numbers.
_OTHER_VALUE = re.compile(r"[HL%]$|.*[+<>/:$£€-]|[A-Za-z]{3}|.*\d ?[a-zA-Z]{1,2}$|(?:Na|Cl|K|BL)$")
_MAX_GLYPH_COUNT = 5
_MIN_NUMBER_CONFIDENCE = 70
# A share of the text height.
_DIGIT_GAP = 0.12
_NEIGHBOR_COUNT = 4
# Low enough to have the owner check the value.
_DIGIT_CONFIDENCE = 60


def reread_number_cells(words: dict[Segment, list[Word]]) -> None:
    texts = {segment: " ".join(word.text for word in run) for segment, run in words.items()}
    digit_runs = {
        _remove_point(segment): segment
        for segment, text in texts.items()
        if 1 < len(segment.glyphs) <= _MAX_GLYPH_COUNT
        and _is_misread(segment, text, words[segment])
        and _is_among_numbers(segment, texts)
    }
    for digit_run, run in recognize_segments(list(digit_runs), _DIGIT_RENDERING).items():
        segment, digits = digit_runs[digit_run], "".join(word.text for word in run)
        if len(digits) == len(segment.glyphs):
            index = _count_whole_digits(segment)
            text = f"{digits[:index]}.{digits[index:]}".rstrip(".")
            left, right = segment.glyphs[:, 0].min(), segment.glyphs[:, [0, 2]].sum(axis=1).max()
            box = (float(left), float(right), segment.baseline, segment.height)
            words[segment] = [Word(text, *box, confidence=_DIGIT_CONFIDENCE)]


def _is_misread(segment: Segment, text: str, run: list[Word]) -> bool:
    has_point = _count_whole_digits(segment) < len(segment.glyphs)
    if _SHORT_NUMBER.fullmatch(text):
        return has_point and (run[0].confidence or 0) < _MIN_NUMBER_CONFIDENCE
    is_word = _OTHER_VALUE.match(text) and not (has_point and text.isalpha())
    return not (_NUMBER.fullmatch(text) or is_word)


def _count_whole_digits(segment: Segment) -> int:
    """Return the count of glyphs before the decimal point, or of all if there is none."""
    centers = segment.glyphs[:, 0] + segment.glyphs[:, 2] / 2
    counts = (int((centers < x).sum()) for x in find_baseline_dots(segment))
    # Three digits after the mark can be a group of thousands.
    return next((n for n in counts if n > 0 and 0 < len(centers) - n < 3), len(centers))


def _remove_point(segment: Segment) -> Segment:
    """Set the glyphs evenly, without the point, which makes Tesseract misread its neighbors."""
    gap = np.full((len(segment.pixels), round(_DIGIT_GAP * segment.height)), WHITE, np.uint8)
    parts = [gap]
    for left, _, width, _, _ in sorted(segment.glyphs.tolist()):
        start = left - segment.left
        parts += (segment.pixels[:, max(start - 1, 0) : start + width + 1], gap)
    return replace(segment, pixels=np.hstack(parts))


def _is_among_numbers(segment: Segment, texts: dict[Segment, str]) -> bool:
    column = [s for s in texts if s.left < segment.right and segment.left < s.right]
    column.sort(key=lambda other: abs(other.baseline - segment.baseline))
    neighbors = column[1 : _NEIGHBOR_COUNT + 1]
    return sum(bool(_NUMBER.fullmatch(texts[other])) for other in neighbors) >= 2
