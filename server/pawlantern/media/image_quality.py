"""Whether a photo is clear enough to look at. It says nothing about what the photo shows.

The thresholds are measured by `python -m evaluation.photo_quality`.
"""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np
from numpy.typing import NDArray
from PIL import Image

# Every image is measured at this size, so that one set of thresholds fits photos and frames.
ANALYSIS_SIDE = 256
TILE_COUNT_PER_SIDE = 4
# The squared gradient, in gray levels, that sensor noise and JPEG artifacts alone can produce.
NOISE_ENERGY = 6.0
CLIPPED_LEVEL = 250

MIN_HIGHLIGHT_LEVEL = 55
MIN_SHARPNESS = 0.9
MAX_CLIPPED_FRACTION = 0.45
MAX_GLARE_FRACTION = 0.22


class PhotoProblem(StrEnum):
    DARK = "dark"
    OVEREXPOSED = "overexposed"
    GLARE = "glare"
    BLURRED = "blurred"


@dataclass(frozen=True)
class ImageQuality:
    # The 95th percentile of brightness, 0 to 255. Unlike the mean, it is high for a black coat in
    # good light.
    highlight_level: float
    # The share of pure white pixels in the whole image, and in its central quarter.
    clipped_fraction: float
    glare_fraction: float
    sharpness: float

    @property
    def problem(self) -> PhotoProblem | None:
        """The first thing to fix. Bad light comes before blur, because it also hides detail."""
        if self.highlight_level < MIN_HIGHLIGHT_LEVEL:
            return PhotoProblem.DARK
        if self.clipped_fraction > MAX_CLIPPED_FRACTION:
            return PhotoProblem.OVEREXPOSED
        if self.glare_fraction > MAX_GLARE_FRACTION:
            return PhotoProblem.GLARE
        return PhotoProblem.BLURRED if self.sharpness < MIN_SHARPNESS else None


def measure_image_quality(image: Image.Image) -> ImageQuality:
    """Measure an image of any mode whose sides are at least about `ANALYSIS_SIDE` pixels."""
    small_image = image.convert("L").resize((ANALYSIS_SIDE, ANALYSIS_SIDE), reducing_gap=3)
    pixels = np.asarray(small_image, dtype=np.float32)
    is_clipped = pixels >= CLIPPED_LEVEL
    center = slice(ANALYSIS_SIDE // 4, -ANALYSIS_SIDE // 4)
    return ImageQuality(
        highlight_level=float(np.percentile(pixels, 95)),
        clipped_fraction=float(is_clipped.mean()),
        glare_fraction=float(is_clipped[center, center].mean()),
        sharpness=_measure_sharpness(pixels),
    )


def _measure_sharpness(pixels: NDArray[np.float32]) -> float:
    """Return the ratio of curvature to gradient energy in the sharpest tiles.

    A ratio does not depend on contrast. Tiles allow a sharp subject on a blurred background. The
    weakest of four directions counts, because camera shake blurs along only one.
    """
    middle = pixels[1:-1, 1:-1]
    neighbor_pairs = (
        (pixels[1:-1, :-2], pixels[1:-1, 2:]),
        (pixels[:-2, 1:-1], pixels[2:, 1:-1]),
        (pixels[:-2, :-2], pixels[2:, 2:]),
        (pixels[:-2, 2:], pixels[2:, :-2]),
    )
    ratios = [
        _get_tile_energies(before - 2 * middle + after)
        / (_get_tile_energies(after - middle) + NOISE_ENERGY)
        for before, after in neighbor_pairs
    ]
    return float(np.percentile(np.min(ratios, axis=0), 80))


def _get_tile_energies(values: NDArray[np.float32]) -> NDArray[np.float32]:
    """Return the mean square of each tile of the square array `values`."""
    tile_side = len(values) // TILE_COUNT_PER_SIDE
    side = tile_side * TILE_COUNT_PER_SIDE
    tiles = values[:side, :side].reshape(TILE_COUNT_PER_SIDE, tile_side, -1, tile_side)
    energies: NDArray[np.float32] = np.square(tiles).mean(axis=(1, 3))
    return energies
