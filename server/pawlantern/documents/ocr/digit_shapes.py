"""Scores a glyph against the common ways of writing each digit and the slash by hand."""

from dataclasses import dataclass
from functools import cache
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from pawlantern.documents.ocr.ink import WHITE, Pixels

# Each variant lists its pen strokes, separated by commas. A stroke is a curve through "xy" control
# points on a 10 by 10 grid with y pointing down. A repeated point is a sharp corner.
_VARIANTS = {
    "0": (
        "40 10 04 19 69 74 60 30",
        "30 03 08 49 77 73 50",
        "50 12 08 39 66 61 31",
        "20 05 19 69 73 61",
    ),
    "1": ("00 09", "00 19", "10 09", "03 30 30 39", "05 60 60 49", "12 30 30 39,09 69"),
    "2": (
        "02 20 60 63 09 09 79",
        "01 30 61 45 08 19 78",
        "01 40 52 18 29 87",
        "02 30 30 25 18 39 76",
        "12 30 71 56 19 07 26 59 79",
        "00 60 60 09 09 79",
    ),
    "3": (
        "01 30 61 53 24 24 65 68 39 08",
        "00 60 60 24 24 64 68 39 08",
        "11 50 62 34 34 75 58 09",
        "02 20 51 43 24 24 55 68 39 19",
    ),
    "4": (
        "50 06 06 76,50 59",
        "10 05 05 75,51 59",
        "30 06 06 76,53 49",
        "00 04 25 54,60 59",
        "60 06 06 85,63 49",
    ),
    "5": (
        "60 10 10 04 04 43 66 49 08",
        "70 11 11 14 14 54 67 39 08",
        "80 20 20 13 55 58 29 07",
        "60 01 01 04 44 66 48 19",
    ),
    "6": (
        "50 12 07 29 68 65 34 06",
        "40 04 08 39 67 55 26 18",
        "60 23 07 19 58 56 16",
        "61 30 03 08 49 76 44 15",
        "20 04 08 48 75 53 35 39",
    ),
    "7": (
        "00 70 70 29",
        "00 60 60 39,15 75",
        "02 00 00 60 60 34 29",
        "01 50 50 49",
        "01 60 60 29,05 64",
    ),
    "8": (
        "40 00 03 66 69 09 06 63 60 30",
        "51 20 02 56 49 09 16 70",
        "30 10 13 34 53 50 30,34 05 09 69 65 34",
        "60 21 23 56 39 08 25 62 60",
        "50 21 23 45 48 19 07 34 61 50",
        "30 00 04 34 64 60 30,34 04 09 69 64 34",
    ),
    "9": (
        "61 30 01 04 44 61 61 59",
        "62 40 01 04 45 62 62 67 39 08",
        "50 10 03 24 51 51 39",
        "40 11 03 34 61 40 62 56 29",
        "60 20 02 14 43 60 60 65 48 19",
    ),
    "/": ("50 09", "30 09", "70 09", "40 25 09"),
}
CHARACTERS = tuple(_VARIANTS)
_SAMPLES_PER_VARIANT = 50
_CENTER_COUNT = 700
_CLASSIFIER_WEIGHT = 0.06
_SIDE = 32
_DIRECTIONS = np.linspace(0, np.pi, 6, endpoint=False, dtype=np.float32)[:, None, None]
# Gaussian weights that pool the pixels of a row or a column into six zones.
_ZONE_OFFSETS = np.arange(_SIDE) - np.linspace(5, _SIDE - 6, 6)[:, None]
_POOLING = np.exp(-0.5 * (_ZONE_OFFSETS / 2.2) ** 2).astype(np.float32)

Vector = NDArray[Any]


@dataclass(frozen=True)
class _Model:
    """Synthetic samples by character, and a kernel ridge classifier fitted to them."""

    samples: Vector
    centers: Vector
    weights: Vector
    first_sample_indexes: Vector


def measure_distances(mask: Pixels) -> Vector:
    """Return the distance, from 0 to about 1, between the glyph and each of `CHARACTERS`.

    The nearest sample says whether the glyph is a digit at all, and the classifier separates
    digits that look alike.
    """
    model, features = _fit_model(), _extract_features(mask)
    similarities = np.maximum.reduceat(model.samples @ features, model.first_sample_indexes)
    scores = np.clip(_apply_kernel(features, model.centers) @ model.weights, 0, 1)
    distances: Vector = 1 - similarities + _CLASSIFIER_WEIGHT * (1 - scores)
    return distances


@cache
def _fit_model() -> _Model:
    random = np.random.default_rng(0)
    variants = [
        (label, variant)
        for label, character in enumerate(CHARACTERS)
        for variant in _VARIANTS[character] * _SAMPLES_PER_VARIANT
    ]
    labels = np.array([label for label, _ in variants])
    samples = np.array([_extract_features(_draw_variant(v, random)) for _, v in variants])
    centers = random.choice(samples, _CENTER_COUNT, replace=False)
    design = _apply_kernel(samples, centers).astype(float)
    penalty = 0.1 * _apply_kernel(centers, centers) + 1e-4 * np.eye(_CENTER_COUNT)
    targets = np.eye(len(CHARACTERS))[labels]
    weights = np.linalg.solve(design.T @ design + penalty, design.T @ targets)
    return _Model(samples, centers, weights, np.unique(labels, return_index=True)[1])


def _apply_kernel(features: Vector, centers: Vector) -> Vector:
    similarities: Vector = np.exp(4 * (features @ centers.T - 1))
    return similarities


def _draw_variant(variant: str, random: np.random.Generator) -> Pixels:
    """Draw `variant` with a random width, slant, pen and displacement of its control points."""
    canvas = np.zeros((80, 80), np.uint8)
    is_line = len(variant.split()) <= 3
    spread = 0.25 if is_line else 1
    width, slant = random.uniform(0.7, 1.15), random.normal(-0.06, 0.12) * spread
    displacement = random.normal(0, 0.45 * spread, (10, 10, 2))
    thickness = int(random.integers(2, 7))
    for stroke in variant.split(","):
        grid = np.array([(int(point[0]), int(point[1])) for point in stroke.split()])
        points = (grid + displacement[grid[:, 0], grid[:, 1]]) @ ((width, 0), (slant, 1))
        curve = _round_corners(_round_corners(points)) * 4.5 + 18
        cv2.polylines(canvas, [curve.astype(np.int32)], False, WHITE, thickness)
    return canvas


def _round_corners(points: Vector) -> Vector:
    """Apply one step of Chaikin's corner cutting."""
    starts, ends = points[:-1], points[1:]
    cuts = np.stack((0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends), axis=1)
    return np.vstack((points[:1], cuts.reshape(-1, 2), points[-1:]))


def _extract_features(mask: Pixels) -> Vector:
    """Return a unit vector of edge strength by direction and position."""
    left, top, width, height = cv2.boundingRect(mask)
    # Narrow glyphs are widened only partly, so that a 1 stays distinct from a slash.
    scaled_width = max(2, round(24 * min(width / height, 1) ** 0.6))
    canvas = np.zeros((_SIDE, _SIDE), np.float32)
    offset = (_SIDE - scaled_width) // 2
    canvas[4:28, offset : offset + scaled_width] = cv2.resize(
        mask[top : top + height, left : left + width],
        (scaled_width, 24),
        interpolation=cv2.INTER_AREA,
    )
    blurred = cv2.GaussianBlur(canvas, (0, 0), 1)
    x_gradient, y_gradient = (cv2.Sobel(blurred, -1, x, 1 - x, ksize=1) for x in (1, 0))
    magnitude, angle = cv2.cartToPolar(x_gradient, y_gradient)
    alignment = np.square(np.square(np.square(np.cos(angle - _DIRECTIONS))))
    pooled = _POOLING @ (magnitude * alignment) @ _POOLING.T
    features: Vector = pooled.ravel() ** 0.7
    return features / float(np.linalg.norm(features))
