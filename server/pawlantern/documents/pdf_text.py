"""Reads the words of a PDF page's text layer."""

import ctypes
import math
import re
import unicodedata
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import replace
from pathlib import Path

import pypdfium2

from pawlantern.documents.files import open_pdf_page
from pawlantern.documents.layout import Word

# A scan often carries a few words of real text, such as a scanner app's stamp or a fax header.
_MIN_WORD_COUNT_OVER_SCAN = 30
_MIN_SCAN_AREA_SHARE = 0.3
_MIN_ALPHANUMERIC_SHARE = 0.5
# A font's line box, divided into the parts below the baseline and up to a capital's top.
_DESCENT_SHARE = 0.2
_CAPITAL_SHARE = 0.6
# A share of the height of a capital letter.
_MAX_FRAGMENT_GAP = 0.12
_MAX_FONT_NAME_LENGTH = 128
# PDFium reports a hyphen at the end of a line as U+0002.
_LINE_END_HYPHEN = "\x02"

_Box = tuple[float, float, float, float]


def read_pdf_words(path: Path, page_index: int) -> list[Word] | None:
    """Return the page's words, or None if it has no usable text layer and needs OCR."""
    with open_pdf_page(path, page_index) as page, closing(page.get_textpage()) as text_page:
        words = _join_fragments(_iterate_words(text_page))
        if len(words) < _MIN_WORD_COUNT_OVER_SCAN and _contains_scan(page):
            return None
    text = "".join(word.text for word in words)
    is_legible = sum(map(str.isalnum, text)) > _MIN_ALPHANUMERIC_SHARE * len(text)
    return words if is_legible else None


def _contains_scan(page: pypdfium2.PdfPage) -> bool:
    images = page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
    bounds = (image.get_bounds() for image in images)
    area = sum((right - left) * (top - bottom) for left, bottom, right, top in bounds)
    return bool(area > _MIN_SCAN_AREA_SHARE * page.get_width() * page.get_height())


def _iterate_words(text_page: pypdfium2.PdfTextPage) -> Iterator[Word]:
    text = "".join(
        chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
        for index in range(text_page.count_chars())
    )
    for match in re.finditer(r"[^\s\x00\x02]+\x02?", text):
        angle = pypdfium2.raw.FPDFText_GetCharAngle(text_page, match.start())
        quarter_turns = round(angle / (math.pi / 2))
        is_watermark = abs(angle - quarter_turns * math.pi / 2) > math.radians(20)
        first, last = (
            _rotate_box(text_page.get_charbox(index, loose=True), quarter_turns)
            for index in (match.start(), match.end() - 1)
        )
        line_height = first[3] - first[1]
        if line_height > 0 and not is_watermark:
            yield Word(
                text=unicodedata.normalize("NFKC", match[0].replace(_LINE_END_HYPHEN, "-")),
                left=first[0],
                right=last[2],
                baseline=-(first[1] + _DESCENT_SHARE * line_height),
                height=_CAPITAL_SHARE * line_height,
                style=_read_style(text_page, match.start()),
            )


def _join_fragments(fragments: Iterable[Word]) -> list[Word]:
    """Rejoin a word that PDFium split with no visible gap, at a superscript or between letters."""
    words: list[Word] = []
    for fragment in fragments:
        last = words[-1] if words else None
        if (
            last
            and abs(fragment.left - last.right) < _MAX_FRAGMENT_GAP * last.height
            and abs(fragment.baseline - last.baseline) < last.height
        ):
            words[-1] = replace(last, text=last.text + fragment.text, right=fragment.right)
        else:
            words.append(fragment)
    return words


def _read_style(text_page: pypdfium2.PdfTextPage, index: int) -> str:
    """Return the font name and fill color of the character at `index`."""
    name = ctypes.create_string_buffer(_MAX_FONT_NAME_LENGTH)
    pypdfium2.raw.FPDFText_GetFontInfo(text_page, index, name, len(name), None)
    color = [ctypes.c_uint() for _ in "RGBA"]
    pypdfium2.raw.FPDFText_GetFillColor(text_page, index, *color)
    # An embedded subset's name starts with a tag such as "AAAAAB+".
    font = name.value.decode("latin-1").rpartition("+")[2]
    return f"{font} {[channel.value for channel in color]}"


def _rotate_box(box: _Box, quarter_turns: int) -> _Box:
    """Rotate (left, bottom, right, top) counterclockwise, which makes clockwise text level."""
    left, bottom, right, top = box
    for _ in range(quarter_turns % 4):
        left, bottom, right, top = -top, left, -bottom, right
    return left, bottom, right, top
