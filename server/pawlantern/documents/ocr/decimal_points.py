"""Puts back a decimal point that is visible on the page but that Tesseract skipped."""

import re
from dataclasses import replace

import cv2

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr.ink import mask_ink
from pawlantern.documents.ocr.segments import Segment

# Low enough to have the owner check the value.
_RESTORED_CONFIDENCE = 60


def restore_decimal_point(segment: Segment, words: list[Word]) -> list[Word]:
    """Correct the first word of `segment` if it is a number with a dot between two digits."""
    number = re.match(r"[<>$£€]?\d{2,6}(?![\d.,/:^-])", words[0].text) if words else None
    if not number:
        return words
    text = number[0]
    glyphs = sorted(box for box in segment.glyphs.tolist() if box[3] > 0.6 * segment.height)
    # A typewriter font's dot takes the width of a digit, and can be read as one.
    is_dot_read = len(words) == 1 and len(glyphs) == len(words[0].text) - 1
    glyph_count = len(text) - is_dot_read
    if len(glyphs) < glyph_count or any(box[2] > segment.height for box in glyphs[:glyph_count]):
        return words
    dots = find_baseline_dots(segment)
    for index in range(1, glyph_count):
        gap_start, gap_end = glyphs[index - 1][0] + glyphs[index - 1][2], glyphs[index][0]
        is_wide = gap_end - gap_start > 0.28 * segment.height
        if is_wide and text[index - 1].isdigit() and any(gap_start <= x <= gap_end for x in dots):
            # Three digits after the mark can be a group of thousands.
            if glyph_count - index == 3:
                return words
            restored = f"{text[:index]}.{words[0].text[index + is_dot_read :]}"
            return [replace(words[0], text=restored, confidence=_RESTORED_CONFIDENCE), *words[1:]]
    return words


def find_baseline_dots(segment: Segment) -> list[float]:
    _, _, boxes, centers = cv2.connectedComponentsWithStats(mask_ink(segment.pixels))
    return [
        segment.left + x
        for (x, y), height in zip(centers[1:].tolist(), boxes[1:, 3].tolist(), strict=True)
        if height < 0.45 * segment.height
        and abs(segment.top + y - segment.baseline) < 0.2 * segment.height
    ]
