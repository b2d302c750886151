"""Reads the words in a page image."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from PIL import Image
from threadpoolctl import threadpool_limits

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr import handwritten_dates, ink
from pawlantern.documents.ocr.decimal_points import restore_decimal_point
from pawlantern.documents.ocr.number_columns import reread_number_cells
from pawlantern.documents.ocr.page_cleanup import clean_page
from pawlantern.documents.ocr.recognition import Rendering, recognize_segments
from pawlantern.documents.ocr.segments import Segment, find_segments, is_upside_down

_FIRST_RENDERING = Rendering(height=28)
_SECOND_RENDERING = Rendering(height=24, stretch=1.25)
_MIN_UPRIGHT_CONFIDENCE = 60
_MIN_PAGE_CONFIDENCE = 35
_MIN_SETTLED_CONFIDENCE = 80
_MIN_PRINT_CONFIDENCE = 88
_MIN_TEXT_CONFIDENCE = 25
_HANDWRITING_CONFIDENCE = 50
_MAX_DATE_GLYPH_COUNT = 12
_MAX_SEGMENT_COUNT = 1200
_MAX_BLANK_CONTRAST = 60
_MAX_BLANK_INK_SHARE = 0.002

# One page is too small a job for the thread pools of OpenCV and BLAS to pay for themselves.
cv2.setNumThreads(1)
threadpool_limits(1)


def read_image_words(image: Image.Image) -> list[Word]:
    """Return the words of a grayscale `image`, whichever way up it is."""
    page = clean_page(np.asarray(image))
    if page is None:
        return []
    segments = _find_text_segments(page)
    if is_upside_down(segments):
        page = cv2.rotate(page, cv2.ROTATE_180)
        segments = _find_text_segments(page)
    words = recognize_segments(segments, _FIRST_RENDERING)
    if _measure_page_confidence(words) < _MIN_UPRIGHT_CONFIDENCE:
        rotated_segments = _find_text_segments(cv2.rotate(page, cv2.ROTATE_180))
        rotated_words = recognize_segments(rotated_segments, _FIRST_RENDERING)
        words = max(words, rotated_words, key=_measure_page_confidence)
    if _measure_page_confidence(words) < _MIN_PAGE_CONFIDENCE:
        return []
    _reread_unclear_segments(words)
    for segment, run in words.items():
        words[segment] = _correct_handwritten_date(segment, run) or restore_decimal_point(
            segment, run
        )
    reread_number_cells(words)
    return [word for run in words.values() if _is_text(run) for word in run]


def is_blank(image: Image.Image) -> bool:
    """Tell an empty page from a picture of something other than text."""
    pixels = np.asarray(image)
    darkest, lightest = np.percentile(pixels[::4, ::4], (1, 99))
    marks = ink.mask_ink(ink.flatten_illumination(pixels, max(pixels.shape) / 100))
    ink_share = cv2.countNonZero(marks) / marks.size
    return bool(lightest - darkest < _MAX_BLANK_CONTRAST and ink_share < _MAX_BLANK_INK_SHARE)


def _find_text_segments(page: ink.Pixels) -> list[Segment]:
    """Keep the longest segments, since fur or carpet can yield thousands of short ones."""
    segments = sorted(find_segments(page), key=lambda segment: -len(segment.glyphs))
    return segments[:_MAX_SEGMENT_COUNT]


def _reread_unclear_segments(words: dict[Segment, list[Word]]) -> None:
    unclear = [
        segment
        for segment, run in words.items()
        if min((word.confidence or 0 for word in run), default=0) < _MIN_SETTLED_CONFIDENCE
    ]
    for segment, run in recognize_segments(unclear, _SECOND_RENDERING).items():
        words[segment] = max(words[segment], run, key=_measure_confidence)


def _correct_handwritten_date(segment: Segment, run: Sequence[Word]) -> list[Word] | None:
    text = "".join(word.text for word in run)
    confidence = _measure_confidence(run)
    has_date_characters = "/" in text or (segment.is_irregular and any(map(str.isdigit, text)))
    is_illegible = bool(run) and confidence < _HANDWRITING_CONFIDENCE
    has_date_length = 4 <= len(segment.glyphs) <= _MAX_DATE_GLYPH_COUNT
    if not (has_date_length and (has_date_characters or is_illegible)):
        return None
    is_print = not segment.is_irregular and (
        confidence >= _MIN_PRINT_CONFIDENCE or len(segment.glyphs) == len(text)
    )
    has_letters = confidence >= _MIN_SETTLED_CONFIDENCE and sum(map(str.isalpha, text)) > 2
    is_unit = "/" in text and text.endswith("L")
    if is_print or has_letters or is_unit:
        return None
    written = handwritten_dates.read_handwritten_date(segment.pixels, text)
    if written is None:
        return None
    # Unless both readers agree, the confidence is low enough to have the owner check the date.
    confidence = confidence if written == text else _HANDWRITING_CONFIDENCE
    return [replace(run[0], text=written, right=run[-1].right, confidence=confidence)]


def _is_text(run: Sequence[Word]) -> bool:
    character_count = sum(character.isalnum() for word in run for character in word.text)
    digit_count = sum(character.isdigit() for word in run for character in word.text)
    return (
        character_count >= 3 or digit_count >= 2 or _measure_confidence(run) >= _MIN_TEXT_CONFIDENCE
    )


def _measure_page_confidence(words: dict[Segment, list[Word]]) -> float:
    return _measure_confidence([word for run in words.values() for word in run])


def _measure_confidence(words: Sequence[Word]) -> float:
    """Return the mean confidence per character."""
    length = sum(len(word.text) for word in words)
    return sum((word.confidence or 0) * len(word.text) for word in words) / max(length, 1)
