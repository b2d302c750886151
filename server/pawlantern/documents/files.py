"""File types, limits and page images. Light enough for the API process to import."""

import io
import math
import threading
import warnings
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from enum import StrEnum
from functools import partial
from pathlib import Path
from typing import Literal

import pillow_heif
import pypdfium2
from PIL import Image, ImageOps
from PIL.ExifTags import Base

from pawlantern.documents.errors import DocumentError, FailureCause

MAX_PIXEL_COUNT = 60_000_000
MAX_PAGE_COUNT = 50
SIGNATURE_LENGTH = 1024
THUMBNAIL_SIDE = 480
PAGE_IMAGE_SIDE = 2200

_JPEG_QUALITY = 85
_STRIP_HEIGHT = 256
_HEIC_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx")
# PDFium is not thread-safe, even across different documents.
# Image decoding shares the lock, since two of the largest images at once need about 1 GB.
_DECODER_LOCK = threading.RLock()

pillow_heif.register_heif_opener()
# The C library keeps Pillow's default 16 MB blocks for each thread, and returns larger ones.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]


class FileType(StrEnum):
    """An accepted file type. The value is its media type."""

    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"
    PDF = "application/pdf"


def detect_file_type(header: bytes) -> FileType | None:
    """Return the type of a file from its first `SIGNATURE_LENGTH` bytes, or None if unaccepted."""
    if header.startswith(b"\xff\xd8\xff"):
        return FileType.JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return FileType.PNG
    if header[4:8] == b"ftyp":
        brands = header[8 : int.from_bytes(header[:4])]
        return FileType.HEIC if any(brand in brands for brand in _HEIC_BRANDS) else None
    return FileType.PDF if b"%PDF-" in header[:SIGNATURE_LENGTH] else None


def is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        return detect_file_type(file.read(SIGNATURE_LENGTH)) is FileType.PDF


def count_pages(path: Path) -> int:
    """Return the page count (1 for an image) and check the limits, without decoding pixels."""
    if is_pdf(path):
        with _open_pdf(path) as document:
            return len(document)
    with _open_image(path):
        return 1


def render_page_jpeg(path: Path, page_index: int = 0, max_side: int = PAGE_IMAGE_SIDE) -> bytes:
    """Return a page as an upright JPEG with no metadata, at most `max_side` pixels long."""
    image = load_page_image(path, page_index, max_side, "RGB")
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=_JPEG_QUALITY)
    return output.getvalue()


def load_page_image(
    path: Path, page_index: int, max_side: int, mode: Literal["L", "RGB"]
) -> Image.Image:
    """Decode a page with its EXIF orientation applied and transparency filled with white."""
    if is_pdf(path):
        with open_pdf_page(path, page_index) as page:
            _check_embedded_images(page)
            bitmap = page.render(scale=max_side / max(page.get_size()), grayscale=mode == "L")
            with closing(bitmap):
                rendered: Image.Image = bitmap.to_pil().convert(mode)
                return rendered
    with _DECODER_LOCK, _open_image(path) as source, closing(source):
        return _decode_image(path, source, max_side, mode)


@contextmanager
def open_pdf_page(path: Path, page_index: int) -> Iterator[pypdfium2.PdfPage]:
    """Open one page. Closing the document after each page frees PDFium's image cache."""
    with _open_pdf(path) as document, closing(document[page_index]) as page:
        yield page


def _open_strips(
    path: Path, source: Image.Image, max_side: int, mode: str
) -> Callable[[int, int], Image.Image]:
    """Return a function that gives the pixel rows from `top` to `bottom`."""
    if source.format == "HEIF":
        # Loading a HEIC file through Pillow would make a second full-size copy.
        return partial(_read_heic_strip, pillow_heif.open_heif(path))
    source.draft(mode, (max_side // 2, max_side // 2))
    return partial(_crop_strip, source)


def _crop_strip(source: Image.Image, top: int, bottom: int) -> Image.Image:
    return source.crop((0, top, source.width, bottom))


def _read_heic_strip(source: pillow_heif.HeifFile, top: int, bottom: int) -> Image.Image:
    data = source.data[top * source.stride : bottom * source.stride]
    size = (source.size[0], bottom - top)
    return Image.frombytes(source.mode, size, data, "raw", source.mode, source.stride)


def _decode_image(path: Path, source: Image.Image, max_side: int, mode: str) -> Image.Image:
    read_strip = _open_strips(path, source, max_side, mode)
    factor = max(1, max(source.size) // max_side)
    image = Image.new(mode, [math.ceil(side / factor) for side in source.size], "white")
    # Converting in strips avoids a second full-size copy, which is 240 MB at the pixel limit.
    for top in range(0, image.height, _STRIP_HEIGHT):
        bottom = min((top + _STRIP_HEIGHT) * factor, source.height)
        strip = read_strip(top * factor, bottom)
        if strip.mode == "I;16":
            strip = strip.point(lambda level: level / 256)
        strip = strip.convert("RGBA" if source.has_transparency_data else mode).reduce(factor)
        image.paste(strip, (0, top), strip if strip.mode == "RGBA" else None)
    image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    image.getexif()[Base.Orientation] = source.getexif().get(Base.Orientation, 1)
    return ImageOps.exif_transpose(image)


@contextmanager
def _open_pdf(path: Path) -> Iterator[pypdfium2.PdfDocument]:
    try:
        with _DECODER_LOCK, closing(pypdfium2.PdfDocument(path)) as document:
            if len(document) > MAX_PAGE_COUNT:
                message = f"page count {len(document)} exceeds {MAX_PAGE_COUNT}"
                raise DocumentError(FailureCause.TOO_MANY_PAGES, message)
            yield document
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (
            pypdfium2.raw.FPDF_ERR_PASSWORD,
            pypdfium2.raw.FPDF_ERR_SECURITY,
        )
        cause = FailureCause.ENCRYPTED if is_encrypted else FailureCause.CORRUPT
        raise DocumentError(cause, str(error)) from error


@contextmanager
def _open_image(path: Path) -> Iterator[Image.Image]:
    with path.open("rb") as file:
        try:
            with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
                image = Image.open(file, formats=("JPEG", "PNG", "HEIF"))
            _check_pixel_count(*image.size)
            yield image
        except Image.DecompressionBombError as error:
            raise DocumentError(FailureCause.TOO_MANY_PIXELS, str(error)) from error
        # Pillow and libheif report damaged data with any of these.
        except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
            raise DocumentError(FailureCause.CORRUPT, str(error)) from error


def _check_embedded_images(page: pypdfium2.PdfPage) -> None:
    for image in page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]):
        _check_pixel_count(*image.get_px_size())


def _check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        message = f"image size {width}x{height} exceeds {MAX_PIXEL_COUNT} pixels"
        raise DocumentError(FailureCause.TOO_MANY_PIXELS, message)
