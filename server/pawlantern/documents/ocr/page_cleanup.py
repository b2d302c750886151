"""Turns a photo or scan into level black text of a standard size on white."""

import cv2
import numpy as np

from pawlantern.documents.ocr import geometry, ink
from pawlantern.documents.ocr.ink import Pixels

GLYPH_HEIGHT = 22
_MIN_GLYPH_COUNT = 8
_MAX_GLYPH_SAMPLE = 4000
_MAX_OUTPUT_PIXEL_COUNT = 12_000_000


def clean_page(image: Pixels) -> Pixels | None:
    """Return the text area of `image`, possibly upside down, or None if it has no glyphs."""
    if min(image.shape) < GLYPH_HEIGHT:
        return None
    if ink.is_light_on_dark(image):
        image = cv2.bitwise_not(image)
    glyphs = ink.find_glyphs(ink.flatten_illumination(image, max(image.shape) / 100))
    rectification = np.eye(3)
    height, width = image.shape
    bounds = np.array([(0, 0), (width, 0), (width, height), (0, height)])
    corners = geometry.find_paper_corners(image)
    if corners is not None:
        outline = corners.astype(np.float32)
        depths = [cv2.pointPolygonTest(outline, xy, True) for xy in geometry.get_centers(glyphs)]
        is_inside = np.array(depths) > max(image.shape) / 150
        if not _is_text_outside(image, glyphs, is_inside):
            glyphs, rectification = glyphs[is_inside], geometry.compute_rectification(corners)
            bounds = corners
    if len(glyphs) < _MIN_GLYPH_COUNT:
        return None

    glyphs = glyphs[:: 1 + len(glyphs) // _MAX_GLYPH_SAMPLE]
    glyph_size = _measure_glyph_size(glyphs)
    centers = geometry.get_centers(glyphs)
    text_centers = centers[glyphs[:, 2:4].max(axis=1) > 0.6 * glyph_size]
    leveling = geometry.compute_leveling(
        geometry.transform_points(text_centers, rectification), glyph_size
    )
    page = _warp_text_area(image, leveling @ rectification, text_centers, bounds, glyph_size)
    page = ink.invert_dark_bands(page, GLYPH_HEIGHT)
    return ink.erase_table_lines(ink.flatten_illumination(page, GLYPH_HEIGHT), GLYPH_HEIGHT)


def _is_text_outside(image: Pixels, glyphs: ink.Boxes, is_inside: Pixels) -> bool:
    """Detect an outline that is a panel on the page: the marks outside it are on paper too."""
    lightest = np.array([image[y : y + h, x : x + w].max() for x, y, w, h in glyphs.tolist()])
    if not is_inside.any():
        return True
    is_on_paper = lightest >= np.percentile(lightest[is_inside], 25)
    return bool((is_on_paper & ~is_inside).sum() > 0.15 * is_inside.sum())


def _measure_glyph_size(glyphs: ink.Boxes) -> float:
    """Return the median long side, weighted by that side so that specks count for little."""
    sides = glyphs[:, 2:4].max(axis=1)
    return float(np.median(np.repeat(sides, np.minimum(sides, 20))))


def _warp_text_area(
    image: Pixels,
    transform: geometry.Transform,
    centers: geometry.Points,
    bounds: geometry.Points,
    glyph_size: float,
) -> Pixels:
    # The margin keeps light-on-dark letterheads, whose glyphs are not among the centers.
    margin = 14 * glyph_size
    points = geometry.transform_points(centers, transform)
    origin = points.min(axis=0) - margin
    end = points.max(axis=0) + margin
    # Only the sides stop at the paper's edge, since a dark letterhead can pass for the table top.
    edges = geometry.transform_points(bounds, transform)[:, 0]
    origin[0] = max(origin[0], min(edges.min(), points[:, 0].min()))
    end[0] = min(end[0], max(edges.max(), points[:, 0].max()))
    size = end - origin
    scale = min(GLYPH_HEIGHT / glyph_size, np.sqrt(_MAX_OUTPUT_PIXEL_COUNT / size.prod()))
    framing = np.array([(scale, 0, -scale * origin[0]), (0, scale, -scale * origin[1]), (0, 0, 1)])
    if scale < 0.7:
        image = cv2.GaussianBlur(image, (0, 0), 0.4 / scale)
    return cv2.warpPerspective(
        image,
        framing @ transform,
        (int(size[0] * scale), int(size[1] * scale)),
        flags=cv2.INTER_CUBIC,
        borderValue=float(np.median(image[::8, ::8])),
    )
