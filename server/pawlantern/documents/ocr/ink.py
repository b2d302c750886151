"""Separates ink from paper, shadows, colored bands and table lines."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# 8-bit grayscale. OpenCV's annotations do not carry the element type.
Pixels = NDArray[Any]
# One row of (left, top, width, height) per connected component, in some followed by its area.
Boxes = NDArray[Any]

INK_LEVEL = 175
WHITE = 255
_MIN_GLYPH_SIDE = 6
_MAX_BAND_BRIGHTNESS = 0.72


def make_kernel(width: float, height: float) -> Pixels:
    return np.ones((int(height) | 1, int(width) | 1), np.uint8)


def flatten_illumination(image: Pixels, stroke_width: float) -> Pixels:
    """Divide by the paper's local brightness. Marks wider than `stroke_width` count as paper."""
    smoothed = cv2.blur(image, (3, 3))
    paper = cv2.morphologyEx(smoothed, cv2.MORPH_CLOSE, make_kernel(stroke_width, stroke_width))
    return cv2.divide(image, paper, scale=WHITE)


def mask_ink(flattened: Pixels) -> Pixels:
    return cv2.threshold(flattened, INK_LEVEL, WHITE, cv2.THRESH_BINARY_INV)[1]


def find_glyphs(flattened: Pixels) -> Boxes:
    """Return the boxes of the marks that have the size and shape of a character."""
    # Tracing outlines is several times faster than labeling every pixel of a sparse page.
    contours = cv2.findContours(mask_ink(flattened), cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]
    outlines = [contour for contour in contours if cv2.contourArea(contour, oriented=True) <= 0]
    boxes = np.array([cv2.boundingRect(outline) for outline in outlines], int).reshape(-1, 4)
    long_side, short_side = boxes[:, 2:4].max(axis=1), boxes[:, 2:4].min(axis=1)
    is_glyph = (
        (long_side >= _MIN_GLYPH_SIDE)
        & (long_side < max(flattened.shape) / 12)
        & (long_side < 4 * short_side)
    )
    glyphs: Boxes = boxes[is_glyph]
    return glyphs


def is_light_on_dark(image: Pixels) -> bool:
    """Detect a food bag or a dark-mode screenshot, where most marks are lighter than the ground."""
    scale = 800 / max(image.shape)
    reduced = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    contrast = reduced.astype(np.int16) - cv2.medianBlur(reduced, 31)
    return bool((contrast > 40).sum() > 3 * (contrast < -40).sum() + 100)


def invert_dark_bands(image: Pixels, glyph_height: float) -> Pixels:
    """Redraw light text on a dark band, as in letterheads and table headers, as dark on light."""
    reach = image.shape[0] // 5
    padded = cv2.copyMakeBorder(
        image, reach, reach, 0, 0, cv2.BORDER_CONSTANT, value=float(np.median(image[::8, ::8]))
    )
    reduced = cv2.resize(padded, None, fx=0.25, fy=0.25, interpolation=cv2.INTER_AREA)
    closed = cv2.morphologyEx(reduced, cv2.MORPH_CLOSE, make_kernel(1, reach / 4))
    paper = cv2.resize(closed, padded.shape[::-1])[reach:-reach]
    is_dark = cv2.compare(image, cv2.convertScaleAbs(paper, alpha=_MAX_BAND_BRIGHTNESS), cv2.CMP_LT)
    solid = cv2.morphologyEx(is_dark, cv2.MORPH_OPEN, make_kernel(glyph_height, glyph_height / 6))
    result = image.copy()
    for contour in cv2.findContours(solid, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]:
        left, top, width, height = cv2.boundingRect(contour)
        if width < 4 * glyph_height or height < 1.3 * glyph_height:
            continue
        region = np.s_[top : top + height, left : left + width]
        hull = np.zeros((height, width), np.uint8)
        cv2.fillConvexPoly(hull, cv2.convexHull(contour) - (left, top), WHITE)
        if is_dark[region][hull > 0].mean() > 0.65 * WHITE:
            _invert_band(result[region], paper[region], hull)
    return result


def _invert_band(band: Pixels, paper: Pixels, hull: Pixels) -> None:
    brightness = band / np.maximum(paper, 1)
    interior = cv2.erode(hull, make_kernel(7, 7), borderValue=0) > 0
    band_level = np.median(brightness[hull > 0])
    lightness = np.clip((brightness - band_level) / max(1 - band_level, 0.1), 0, 1)
    has_dark_text = (brightness[interior] < 0.6 * band_level).sum() > (
        lightness[interior] > 0.5
    ).sum()
    if not has_dark_text:
        band[hull > 0] = (paper * (1 - lightness * interior))[hull > 0]


def erase_table_lines(flattened: Pixels, glyph_height: float) -> Pixels:
    # Thin lines are fainter than text, so they get a more lenient threshold.
    marks = cv2.threshold(flattened, 215, WHITE, cv2.THRESH_BINARY_INV)[1]
    horizontal = cv2.morphologyEx(marks, cv2.MORPH_OPEN, make_kernel(4 * glyph_height, 1))
    vertical = cv2.morphologyEx(marks, cv2.MORPH_OPEN, make_kernel(1, 2 * glyph_height))
    # A blurred word's serifs and a handwritten 1 are straight runs too, but short and isolated.
    runs = cv2.bitwise_or(horizontal, vertical)
    for contour in cv2.findContours(runs, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
        _, _, width, height = cv2.boundingRect(contour)
        is_hole = cv2.contourArea(contour, oriented=True) > 0
        if width < 9 * glyph_height and height < 4.5 * glyph_height and not is_hole:
            cv2.drawContours(runs, [contour], 0, 0, cv2.FILLED)
    return cv2.max(flattened, cv2.dilate(runs, make_kernel(3, 3)))
