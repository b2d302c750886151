"""Typesets a layout as a text PDF.

A layout's `page` is a list of lines. `|` separates cells, and a line may start with:

    @ 15 90 190r    column positions in millimeters (r: right-aligned, c: centered)
    # title         * bold         = light text on a dark band         + boxed row
    ---             a rule         >>> a page break

A cell that starts with `/~` is handwritten. `{name}`, `[value]` and `~unit~` mark a true item.
"""

import re
from dataclasses import dataclass
from pathlib import Path

from fpdf import FPDF

_MARGIN = 12
_LINE_STYLES = ("# ", "* ", "= ", "+ ")
_HANDWRITING_MARK = "/~"


@dataclass(frozen=True)
class Style:
    regular_font: Path
    bold_font: Path
    handwriting_font: Path
    font_size: float
    line_spacing: float


def find_marked_items(page: str, default_unit: str | None) -> list[dict[str, str | None]]:
    items = []
    for line in page.splitlines():
        for match in re.finditer(r"\{(.+?)\}[^{]*?\[(.+?)\](?:[^{]*?~(.+?)~)?", line):
            value = re.sub(r",(?=\d{3}\b)|\.(?=\d{3},)", "", match[2]).replace(",", ".")
            items.append({"name": match[1], "value": value, "unit": match[3] or default_unit})
    return items


def typeset_page(page: str, style: Style) -> bytes:
    pdf = FPDF(format="A4")
    pdf.add_font("body", fname=style.regular_font)
    pdf.add_font("body", "B", fname=style.bold_font)
    pdf.add_font("handwriting", fname=style.handwriting_font)
    pdf.add_page()
    columns, top = ["15"], 15.0
    for line in page.splitlines():
        if line.startswith("@"):
            columns = line.split()[1:]
        elif line == ">>>":
            pdf.add_page()
            top = 15
        elif line == "---":
            pdf.line(_MARGIN, top + 0.5, pdf.w - _MARGIN, top + 0.5)
            top += 1.5
        else:
            top += _draw_line(pdf, line, columns, top, style)
    return bytes(pdf.output())


def _draw_line(pdf: FPDF, line: str, columns: list[str], top: float, style: Style) -> float:
    """Draw one line and return its height."""
    marker = line[0] if line.startswith(_LINE_STYLES) else ""
    size = style.font_size * (1.6 if marker == "#" else 1)
    height = size / pdf.k * (style.line_spacing + (0.6 if marker in ("=", "+") else 0))
    if _HANDWRITING_MARK in line:
        height *= 1.6
    if marker == "=":
        pdf.set_fill_color(30, 80, 120)
        pdf.rect(_MARGIN, top, pdf.w - 2 * _MARGIN, height, "F")
    if marker == "+":
        pdf.rect(_MARGIN, top, pdf.w - 2 * _MARGIN, height)
        for column in filter(str.isdigit, columns[1:]):
            pdf.line(int(column) - 2, top, int(column) - 2, top + height)
    for column, cell in zip(columns, line[len(marker) :].split("|"), strict=False):
        text = re.sub(r"/~|[{}\[\]~]", "", cell).strip()
        if _HANDWRITING_MARK in cell:
            pdf.set_font("handwriting", size=size * 1.4)
            pdf.set_text_color(25, 40, 130)
        else:
            pdf.set_font("body", "B" if marker in ("#", "*", "=") else "", size)
            pdf.set_text_color(255 if marker == "=" else 20)
        shift = {"r": 1, "c": 0.5}.get(column[-1], 0) * pdf.get_string_width(text)
        pdf.text(int(column.rstrip("rc")) - shift, top + height / 2 + 0.35 * size / pdf.k, text)
    return height
