"""Reads the words in a page image."""

from collections.abc import Sequence

import cv2
import numpy as np
from PIL import Image

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr import ink
from pawlantern.documents.ocr.page_cleanup import clean_page
from pawlantern.documents.ocr.recognition import Rendering, recognize_segments
from pawlantern.documents.ocr.segments import Segment, find_segments, is_upside_down

_FIRST_RENDERING = Rendering(height=28)
_SECOND_RENDERING = Rendering(height=24, stretch=1.25)
_MIN_UPRIGHT_CONFIDENCE = 60
_MIN_SETTLED_CONFIDENCE = 80
_MIN_TEXT_CONFIDENCE = 25
_MAX_SEGMENT_COUNT = 1200
_MAX_BLANK_CONTRAST = 60
_MAX_BLANK_INK_SHARE = 0.002

# One page is too small a job for OpenCV's thread pool to pay for itself.
cv2.setNumThreads(1)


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
    _reread_unclear_segments(words)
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


def _is_text(run: Sequence[Word]) -> bool:
    character_count = sum(character.isalnum() for word in run for character in word.text)
    return character_count >= 3 or _measure_confidence(run) >= _MIN_TEXT_CONFIDENCE


def _measure_page_confidence(words: dict[Segment, list[Word]]) -> float:
    return _measure_confidence([word for run in words.values() for word in run])


def _measure_confidence(words: Sequence[Word]) -> float:
    """Return the mean confidence per character."""
    length = sum(len(word.text) for word in words)
    return sum((word.confidence or 0) * len(word.text) for word in words) / max(length, 1)
