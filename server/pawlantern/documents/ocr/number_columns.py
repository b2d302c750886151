"""Reads a short cell in a column of numbers again, as digits, if Tesseract took it for letters."""

import re
from dataclasses import replace

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr.recognition import Rendering, recognize_segments
from pawlantern.documents.ocr.segments import Segment

_DIGIT_RENDERING = Rendering(height=28, stretch=0.8, characters="0123456789.,")
_NUMBER = re.compile(r"\d+(?:[.,]\d+)?")
# A flag, a unit, a grade, a limit or a word such as "Neg" can stand among numbers.
_OTHER_VALUE = re.compile(r"[HL%]$|.*[+<>/$£€-]|[A-Za-z]{3}|.*\d ?[a-zA-Z]{1,2}$|(?:Na|Cl|K|BL)$")
_MAX_GLYPH_COUNT = 4
_NEIGHBOR_COUNT = 4
# Low enough to have the owner check the value.
_DIGIT_CONFIDENCE = 60


def reread_number_cells(words: dict[Segment, list[Word]]) -> None:
    texts = {segment: " ".join(word.text for word in run) for segment, run in words.items()}
    misread = [
        segment
        for segment, text in texts.items()
        if 1 < len(segment.glyphs) <= _MAX_GLYPH_COUNT
        and not (_NUMBER.fullmatch(text) or _OTHER_VALUE.match(text))
        and _is_among_numbers(segment, texts)
    ]
    for segment, run in recognize_segments(misread, _DIGIT_RENDERING).items():
        text = "".join(word.text for word in run).strip(".,")
        if _NUMBER.fullmatch(text) and sum(map(str.isdigit, text)) == len(segment.glyphs):
            word = replace(run[0], text=text, right=run[-1].right, confidence=_DIGIT_CONFIDENCE)
            words[segment] = [word]


def _is_among_numbers(segment: Segment, texts: dict[Segment, str]) -> bool:
    column = [s for s in texts if s.left < segment.right and segment.left < s.right]
    column.sort(key=lambda other: abs(other.baseline - segment.baseline))
    neighbors = column[1 : _NEIGHBOR_COUNT + 1]
    return sum(bool(_NUMBER.fullmatch(texts[other])) for other in neighbors) >= 2
