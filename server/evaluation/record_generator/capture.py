"""Simulates the ways in which owners capture a paper document."""

import io
from pathlib import Path

import cv2
import numpy as np
import pypdfium2
from numpy.random import Generator
from PIL import Image

from pawlantern.documents.ocr.ink import Pixels

_PHOTO_WIDTH, _PHOTO_HEIGHT = 2016, 2688


def save_text_pdf(pdf: bytes, stem: Path, _random: Generator) -> None:
    stem.with_suffix(".pdf").write_bytes(pdf)


def save_screenshot(pdf: bytes, stem: Path, random: Generator) -> None:
    pages = _render_pages(pdf, dpi=random.uniform(130, 170))
    Image.fromarray(np.vstack(pages)).save(stem.with_suffix(".png"))


def save_scan(pdf: bytes, stem: Path, random: Generator) -> None:
    scans = [_scan_page(page, random) for page in _render_pages(pdf, dpi=200)]
    scans[0].save(stem.with_suffix(".pdf"), save_all=True, append_images=scans[1:], resolution=200)


def save_photo(pdf: bytes, stem: Path, random: Generator) -> None:
    """Save a shadowed, rotated photo in perspective. Several pages become a scan instead."""
    page, *other_pages = _render_pages(pdf, dpi=250)
    if other_pages:
        save_scan(pdf, stem, random)
        return
    photo = _place_on_table(page, random) * _build_shadow(random)[..., None]
    photo = cv2.GaussianBlur(photo, (0, 0), random.uniform(0.6, 1.2))
    photo = photo + 3 * random.standard_normal(photo.shape, np.float32)
    rotated = np.rot90(photo.clip(0, 255).astype(np.uint8), int(random.integers(4)))
    Image.fromarray(rotated).save(stem.with_suffix(".jpg"), quality=75)


def _render_pages(pdf: bytes, dpi: float) -> list[Pixels]:
    document = pypdfium2.PdfDocument(io.BytesIO(pdf))
    return [np.array(page.render(scale=dpi / 72).to_pil().convert("RGB")) for page in document]


def _scan_page(page: Pixels, random: Generator) -> Image.Image:
    tilted = Image.fromarray(page).convert("L")
    tilted = tilted.rotate(random.uniform(-2.5, 2.5), Image.Resampling.BICUBIC, fillcolor=255)
    pixels = np.array(tilted)
    for x, y in random.integers(0, pixels.shape[::-1], (300, 2)).tolist():
        cv2.circle(pixels, (x, y), 1, 110, cv2.FILLED)
    blurred = cv2.GaussianBlur(pixels, (0, 0), 0.7) * 0.95 + random.normal(0, 4, pixels.shape)
    return Image.fromarray(blurred.clip(0, 255).astype(np.uint8))


def _place_on_table(page: Pixels, random: Generator) -> Pixels:
    size = (_PHOTO_WIDTH, _PHOTO_HEIGHT)
    grain = cv2.resize(random.normal(1, 0.1, (6, 250)).astype(np.float32), size)
    table = grain[..., None] * (random.uniform(50, 200) * np.array((1, 0.85, 0.7), np.float32))
    square = np.array([(0, 0), (1, 0), (1, 1), (0, 1)])
    # A small margin puts some of the paper's corners outside the picture.
    margin = random.uniform(0.02, 0.12)
    corners = (margin + square * (1 - 2 * margin) + random.uniform(-0.04, 0.04, (4, 2))) * size
    transform = cv2.getPerspectiveTransform(
        (square * page.shape[1::-1]).astype(np.float32), corners.astype(np.float32)
    )
    paper = (page * 0.85 + 20).astype(np.float32)
    crease = int(random.uniform(0.3, 0.5) * len(paper))
    paper[crease : crease + 40] *= np.linspace(0.86, 1, 40, dtype=np.float32)[:, None, None]
    return cv2.warpPerspective(paper, transform, size, table, borderMode=cv2.BORDER_TRANSPARENT)


def _build_shadow(random: Generator) -> Pixels:
    y, x = np.mgrid[:_PHOTO_HEIGHT, :_PHOTO_WIDTH].astype(np.float32)
    angle = random.uniform(0, 2 * np.pi)
    distance = (x - 1000) * np.cos(angle) + (y - 900) * np.sin(angle)
    edge = (1 + np.tanh(distance / random.uniform(30, 200))) / 2
    shadow: Pixels = (1 - random.uniform(0.25, 0.55) * edge).astype(np.float32)
    return shadow
