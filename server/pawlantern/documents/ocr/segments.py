"""Finds runs of glyphs on a cleaned page.

Tesseract's own layout analysis drops short table cells and merges lines of unequal height, so
runs are found here and Tesseract only recognizes them.
"""

from dataclasses import dataclass, replace
from itertools import pairwise

import cv2
import numpy as np

from pawlantern.documents.ocr.ink import WHITE, Boxes, Pixels, make_kernel, mask_ink
from pawlantern.documents.ocr.page_cleanup import GLYPH_HEIGHT

_MIN_HEIGHT = 0.45 * GLYPH_HEIGHT
_MAX_HEIGHT = 5 * GLYPH_HEIGHT
_LEADING_PADDING = np.array((8, 4))
# Room for a final period or comma.
_TRAILING_PADDING = np.array((16, 8))
_MAX_PITCH_SAMPLE = 800


@dataclass(frozen=True, eq=False)
class Segment:
    """A run of glyphs. `pixels` has its top left corner at (`left`, `top`) on the page."""

    pixels: Pixels
    glyphs: Boxes
    left: int
    top: int
    baseline: float
    height: float

    @property
    def right(self) -> int:
        return self.left + int(self.pixels.shape[1])

    @property
    def is_irregular(self) -> bool:
        """Tell handwriting from print, whose glyphs mostly stand exactly on the baseline."""
        offsets = np.abs(self.glyphs[:, 1] + self.glyphs[:, 3] - self.baseline)
        return bool(np.mean(offsets > 0.06 * self.height) > 0.34)


def find_segments(page: Pixels) -> list[Segment]:
    _, labels, boxes, _ = cv2.connectedComponentsWithStats(mask_ink(page))
    width, height = boxes[:, 2], boxes[:, 3]
    is_glyph = (height >= _MIN_HEIGHT) & (height <= _MAX_HEIGHT) & (width < 12 * height)
    is_glyph &= (boxes[:, 4] > 0.1 * width * height) & (height < 14 * width)
    is_dash = (height < _MIN_HEIGHT) & (width > 1.5 * height) & (width > 5)
    is_dash &= (width < 1.5 * GLYPH_HEIGHT) & (height > 1)
    is_mark = (height < _MIN_HEIGHT) & (width < 1.5 * GLYPH_HEIGHT)
    is_glyph[0] = False

    run_ids = _link_runs(page.shape, boxes, is_glyph | is_dash, is_mark)
    # A comma sits too low to join its run, and must not be erased as another run's glyph.
    is_alone = np.bincount(run_ids)[run_ids] == 1
    is_mark |= is_alone & (height < 0.7 * GLYPH_HEIGHT) & (width < 0.5 * GLYPH_HEIGHT)
    is_glyph &= ~is_mark
    segments = []
    for run_id in np.unique(run_ids[is_glyph]):
        is_member = run_ids == run_id
        is_foreign = ~is_member & ~is_mark
        is_foreign[0] = False
        glyphs = boxes[is_member & is_glyph]
        segments.append(_crop_segment(page, labels, boxes[is_member], glyphs, is_foreign))
    return _equalize_heights([segment for segment in segments if _has_ink_contrast(segment)])


def _equalize_heights(segments: list[Segment]) -> list[Segment]:
    """Give body text one height, since a word with no tall letter measures too short."""
    body_height = float(np.median([segment.height for segment in segments] or [0]))
    return [
        replace(segment, height=body_height)
        if 0.7 < segment.height / body_height < 1.15
        else segment
        for segment in segments
    ]


def _link_runs(shape: tuple[int, ...], boxes: Boxes, is_linked: Boxes, is_mark: Boxes) -> Boxes:
    """Return each box's run number. Boxes join when their widened middle strips touch."""
    min_reach = max(0.6 * GLYPH_HEIGHT, 0.9 * _measure_fixed_pitch(boxes[is_linked]))
    strips = np.zeros((shape[0] // 2 + 1, shape[1] // 2 + 1), np.uint8)

    def draw_strip(left: int, right: int, top: int, bottom: int, reach: int) -> None:
        strips[top // 2 : bottom // 2 + 1, max(left - reach, 0) // 2 : (right + reach) // 2] = 1

    for left, top, width, height, _ in boxes[is_linked].tolist():
        reach, inset = max(min_reach, 0.6 * min(height, 2 * GLYPH_HEIGHT)), int(0.3 * height)
        draw_strip(left, left + width, top + inset, top + height - inset, int(reach))
    # A period or comma below the end of a strip extends it, so that "14. 2" stays one run.
    marks = boxes[is_mark & ~is_linked & (boxes[:, 4] > 6)]
    levels = np.maximum(marks[:, 1] - int(0.3 * GLYPH_HEIGHT), 0)
    is_attached = strips[levels // 2, marks[:, 0] // 2] > 0
    for (left, _, width, _, _), level in zip(marks[is_attached], levels[is_attached], strict=True):
        draw_strip(left, left + width, level, level, int(min_reach))
    runs = cv2.connectedComponents(strips)[1]
    centers = (boxes[:, :2] + boxes[:, 2:4] // 2) // 2
    return np.where(is_linked, runs[centers[:, 1], centers[:, 0]], 0)


def _measure_fixed_pitch(glyphs: Boxes) -> float:
    """Return the character spacing of a page in a typewriter font, whose spaces are wide, or 0."""
    centers = (glyphs[:, :2] + glyphs[:, 2:4] / 2)[:_MAX_PITCH_SAMPLE]
    offsets = centers[None] - centers[:, None]
    is_next = (offsets[..., 0] > 0) & (np.abs(offsets[..., 1]) < 0.4 * GLYPH_HEIGHT)
    steps = np.where(is_next, offsets[..., 0], np.inf).min(axis=1, initial=np.inf)
    steps = steps[steps < 1.5 * GLYPH_HEIGHT]
    pitch = float(np.median(steps)) if len(steps) else 0
    return pitch if pitch and np.mean(np.abs(steps - pitch) < 0.1 * pitch) > 0.75 else 0


def _crop_segment(
    page: Pixels, labels: Boxes, members: Boxes, glyphs: Boxes, is_foreign: Boxes
) -> Segment:
    left, top = np.maximum(members[:, :2].min(axis=0) - _LEADING_PADDING, 0)
    right, bottom = (members[:, :2] + members[:, 2:4]).max(axis=0) + _TRAILING_PADDING
    region = np.s_[top:bottom, left:right]
    foreign = cv2.dilate(
        is_foreign.take(labels[region]).astype(np.uint8) * WHITE, make_kernel(3, 3)
    )
    baseline = _compute_quantile(glyphs[:, 1] + glyphs[:, 3], 0.4)
    height = max(baseline - _compute_quantile(glyphs[:, 1], 0.1), 0.8 * GLYPH_HEIGHT)
    return Segment(cv2.max(page[region], foreign), glyphs, int(left), int(top), baseline, height)


def _compute_quantile(values: Boxes, share: float) -> float:
    """Equal to `np.quantile`, whose overhead on a few values dominates `find_segments`."""
    return float(np.interp(share * (len(values) - 1), np.arange(len(values)), np.sort(values)))


def _has_ink_contrast(segment: Segment) -> bool:
    """Tell print from the faint texture of a table top, a crease or the remains of a line."""
    is_sliver = segment.glyphs[:, 2].max() < 0.2 * segment.glyphs[:, 3].max()
    width, height, area = segment.glyphs[0, 2:]
    # A bullet, or the marker on a lab report's range bar.
    min_fill = 0.7 if width > 0.6 * height else 0.88
    is_blot = len(segment.glyphs) == 1 and area > min_fill * width * height
    return bool(segment.pixels.min() < 140 and not is_sliver and not is_blot)


def is_upside_down(segments: list[Segment]) -> bool:
    """Guess from alignment: in Latin text, neighbors share a bottom edge more often than a top."""
    balance = 0
    for segment in segments:
        glyphs = sorted(segment.glyphs.tolist())
        for (_, top, _, height, _), (_, next_top, _, next_height, _) in pairwise(glyphs):
            balance += abs(top + height - next_top - next_height) <= 2
            balance -= abs(top - next_top) <= 2
    return balance < 0
