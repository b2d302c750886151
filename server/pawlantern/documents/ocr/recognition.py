"""Runs Tesseract over the segments of a page."""

import io
import os
import subprocess
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from pawlantern.documents.layout import Word, group_lines
from pawlantern.documents.ocr.ink import WHITE, Pixels
from pawlantern.documents.ocr.segments import Segment

_TIMEOUT_SECONDS = 120
_MARGIN = 16
# With a gap near a space's width, Tesseract mistakes real spaces for letter spacing.
_SEGMENT_GAP = 70
# A word belongs to the nearest segment, and seldom to one on another line.
_DISTANCE_WEIGHTS = (1, 10)
# The pixels of width that a gap must have for each pixel between it and a word's estimated end.
_GAP_DISTANCE_WEIGHT = 0.15
# Tesseract refuses an image with a side over 32,767 pixels.
_MAX_SHEET_SIDE = 30_000


@dataclass(frozen=True)
class Rendering:
    """How segments are drawn for Tesseract. Different renderings make different mistakes."""

    height: int
    stretch: float = 1
    # The only characters to recognize, or "" for all.
    characters: str = ""


@dataclass(frozen=True)
class _Placement:
    segment: Segment
    pixels: Pixels
    left: int
    top: int


def recognize_segments(
    segments: Sequence[Segment], rendering: Rendering
) -> dict[Segment, list[Word]]:
    """Return each segment's words in page coordinates."""
    readings: dict[Segment, list[tuple[str, float]]] = {segment: [] for segment in segments}
    if placements := list(_place_segments(segments, rendering)):
        sheet = _draw_sheet(placements)
        starts = np.array([(placement.left, placement.top) for placement in placements])
        ends = starts + [placement.pixels.shape[::-1] for placement in placements]
        for text, x, y, confidence in _run_tesseract(sheet, rendering.characters):
            offsets = np.maximum(starts - (x, y), (x, y) - ends).clip(min=0)
            placement = placements[(offsets @ _DISTANCE_WEIGHTS).argmin()]
            readings[placement.segment].append((text, confidence))
    return {segment: list(_locate_words(segment, run)) for segment, run in readings.items()}


def _locate_words(segment: Segment, readings: Sequence[tuple[str, float]]) -> Iterator[Word]:
    """Divide the segment at its widest gaps, since Tesseract's word boxes can overlap."""
    boxes = segment.glyphs[np.argsort(segment.glyphs[:, 0])]
    lefts, rights = boxes[:, 0], np.maximum.accumulate(boxes[:, 0] + boxes[:, 2])
    gap_widths, gap_centers = lefts[1:] - rights[:-1], (lefts[1:] + rights[:-1]) / 2
    left, end = float(lefts[0]), float(rights[-1])
    remaining_length = len(" ".join(text for text, _ in readings))
    for text, confidence in readings:
        right = next_left = min(left + (end - left) * (len(text) + 0.5) / remaining_length, end)
        remaining_length -= len(text) + 1
        scores = gap_widths - _GAP_DISTANCE_WEIGHT * np.abs(gap_centers - right)
        scores[gap_centers <= left] = -np.inf
        if remaining_length > 0 and len(scores) and scores.max() > 0:
            right, next_left = float(rights[scores.argmax()]), float(lefts[scores.argmax() + 1])
        yield Word(text, left, right, segment.baseline, segment.height, confidence)
        # A gap inside a run, as around a dash, must not split its cell.
        left = min(next_left, right + segment.height)


def _place_segments(segments: Sequence[Segment], rendering: Rendering) -> Iterator[_Placement]:
    """Set each line's segments side by side, at one text height and on one baseline."""
    top = _MARGIN
    for line in group_lines(segments):
        scales = [rendering.height / segment.height for segment in line]
        ascents = [
            round((segment.baseline - segment.top) * scale)
            for segment, scale in zip(line, scales, strict=True)
        ]
        left, bottom = _MARGIN, top
        for segment, scale, ascent in zip(line, scales, ascents, strict=True):
            pixels = cv2.resize(
                cv2.normalize(segment.pixels, segment.pixels.copy(), 0, WHITE, cv2.NORM_MINMAX),
                None,
                fx=scale * rendering.stretch,
                fy=scale,
                interpolation=cv2.INTER_CUBIC if scale > 1 else cv2.INTER_AREA,
            )
            placement = _Placement(segment, pixels, left, top + max(ascents) - ascent)
            left += pixels.shape[1] + _SEGMENT_GAP
            bottom = max(bottom, placement.top + pixels.shape[0])
            if max(left, bottom) < _MAX_SHEET_SIDE:
                yield placement
        top = bottom + _MARGIN


def _draw_sheet(placements: Sequence[_Placement]) -> Pixels:
    height = max(placement.top + placement.pixels.shape[0] for placement in placements)
    width = max(placement.left + placement.pixels.shape[1] for placement in placements)
    sheet = np.full((height + _MARGIN, width + _MARGIN), WHITE, np.uint8)
    for placement in placements:
        height, width = placement.pixels.shape
        region = np.s_[
            placement.top : placement.top + height, placement.left : placement.left + width
        ]
        sheet[region] = placement.pixels
    return sheet


def _run_tesseract(sheet: Pixels, characters: str) -> Iterator[tuple[str, float, float, float]]:
    """Yield (text, center x, center y, confidence) for each word."""
    image = io.BytesIO()
    Image.fromarray(sheet).save(image, "PPM")
    command = ["tesseract", "stdin", "stdout", "--psm", "6", "--dpi", "300"]
    command += ["-c", "tessedit_do_invert=0", "-c", f"tessedit_char_whitelist={characters}"]
    result = subprocess.run(
        [*command, "tsv"],
        input=image.getvalue(),
        capture_output=True,
        check=True,
        timeout=_TIMEOUT_SECONDS,
        # Tesseract's threads busy-wait, which multiplies its CPU time on a loaded machine.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    )
    for line in result.stdout.decode().splitlines()[1:]:
        *_, left, top, width, height, confidence, text = line.split("\t")
        if text.strip():
            x, y = int(left) + int(width) / 2, int(top) + int(height) / 2
            yield text.strip(), x, y, float(confidence)
