"""Measure the retake prompt on a directory of clear photos and on degraded copies of them.

Usage: python -m evaluation.photo_quality PHOTO_DIRECTORY
"""

import sys
from collections import Counter
from collections.abc import Callable
from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image, ImageFilter

from pawlantern.media.image_quality import measure_image_quality

SENSOR_NOISE_LEVEL = 3
GAMMA = 2.2


def defocus_photo(image: Image.Image) -> Image.Image:
    return image.filter(ImageFilter.GaussianBlur(max(image.size) * 0.008))


def shake_photo(image: Image.Image) -> Image.Image:
    """Smear the photo sideways by 4% of its width."""
    pixels = np.asarray(image, dtype=np.float32)
    length = round(image.width * 0.04)
    shifted = [pixels[:, offset : offset - length] for offset in range(length)]
    return Image.fromarray(np.mean(shifted, axis=0).astype(np.uint8))


def change_exposure(image: Image.Image, stops: float) -> Image.Image:
    return image.point(lambda level: min(255, round(level * 2 ** (stops / GAMMA))))


def add_glare(image: Image.Image) -> Image.Image:
    """Add a flash's hot spot, about a third of the photo wide, near the center."""
    rows, columns = np.linspace(-1, 1, image.height)[:, None], np.linspace(-1, 1, image.width)
    light = 500 * np.exp(-((rows - 0.1) ** 2 + columns**2) / 0.1)
    return Image.fromarray(np.clip(np.asarray(image) + light[..., None], 0, 255).astype(np.uint8))


def simulate_capture(image: Image.Image) -> Image.Image:
    noise = np.random.default_rng(0).normal(0, SENSOR_NOISE_LEVEL, (image.height, image.width, 1))
    buffer = BytesIO()
    pixels = np.clip(np.asarray(image) + noise, 0, 255).astype(np.uint8)
    Image.fromarray(pixels).save(buffer, "JPEG", quality=80)
    return Image.open(buffer)


VARIANTS: dict[str, Callable[[Image.Image], Image.Image]] = {
    "unchanged": lambda image: image,
    "2 stops darker": lambda image: change_exposure(image, -2),
    "defocused": defocus_photo,
    "shaken": shake_photo,
    "6 stops darker": lambda image: change_exposure(image, -6),
    "4 stops brighter": lambda image: change_exposure(image, 4),
    "glare": add_glare,
}


def print_report(photo_directory: Path) -> None:
    photos = [Image.open(path).convert("RGB") for path in sorted(photo_directory.iterdir())]
    for photo in photos:
        photo.thumbnail((640, 640))
    print(f"{len(photos)} photos")
    for name, change_photo in VARIANTS.items():
        problems = Counter(
            str(measure_image_quality(simulate_capture(change_photo(photo))).problem or "accepted")
            for photo in photos
        )
        print(f"{name:<18}{dict(problems.most_common())}")


if __name__ == "__main__":
    print_report(Path(sys.argv[1]))
