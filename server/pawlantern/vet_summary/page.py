"""The summary's page: its fonts, colors, footer and text elements."""

import unicodedata
from collections.abc import Sequence
from typing import cast

from fpdf import FPDF, FontFace, XPos, YPos
from fpdf.fonts import TTFFont

from pawlantern.assets import ASSETS_DIRECTORY

Color = tuple[int, int, int]

FONT_FAMILY = "Inter"
MISSING_GLYPH = "□"

# The app's design tokens in the light theme.
TEXT = (15, 42, 51)
TEXT_MUTED = (80, 105, 117)
PRIMARY = (12, 84, 104)
HERO = (9, 63, 79)
BORDER = (218, 229, 232)
DANGER = (192, 38, 45)
WARNING = (138, 83, 0)
SUCCESS = (0, 113, 90)

# Font sizes are in points, and every other length is in millimeters.
BODY_SIZE = 9.5
CAPTION_SIZE = 8
MARGIN = 16
FOOTER_HEIGHT = 20
LINE_HEIGHT_PER_POINT = 0.48

# The column widths of a table of labels and values.
LABEL_COLUMN_WEIGHTS = (17, 83)

Cell = str | tuple[str, FontFace]


def emphasize_text(text: str, color: Color = TEXT) -> Cell:
    return text, FontFace(emphasis="BOLD", color=color)


def mute_text(text: str) -> Cell:
    return text, FontFace(color=TEXT_MUTED)


class SummaryPage(FPDF):
    def __init__(self, paper_size: str, pet_name: str) -> None:
        super().__init__(format=paper_size)
        self.pet_name = pet_name
        self.add_font(FONT_FAMILY, "", ASSETS_DIRECTORY / "Inter-Regular.ttf")
        self.add_font(FONT_FAMILY, "B", ASSETS_DIRECTORY / "Inter-SemiBold.ttf")
        # By default, fpdf2 replaces "{nb}" in any text with the page count.
        self.alias_nb_pages("")
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, FOOTER_HEIGHT)
        self.c_margin = 0
        self.add_page()

    def normalize_text(self, text: str) -> str:
        """Put `text` on one line, and limit it to the font's glyphs. fpdf2 calls this for all text.

        A letter of another script becomes `MISSING_GLYPH`. Other characters are dropped.
        """
        glyphs = cast(TTFFont, self.current_font).cmap
        characters = []
        for character in unicodedata.normalize("NFC", text):
            if character.isspace():
                characters.append(" ")
            elif ord(character) in glyphs and character.isprintable():
                characters.append(character)
            elif character.isalnum():
                characters.append(MISSING_GLYPH)
        return " ".join("".join(characters).split())

    def footer(self) -> None:
        self.set_y(-FOOTER_HEIGHT + 5)
        self.use_style(7, TEXT_MUTED)
        self.cell(text=f"Patient: {self.pet_name}")
        self.cell(0, text=f"Page {self.page_no()}", align="R")
        self.ln(3.5)
        self.cell(
            text="Reported by the owner or read automatically from their documents. "
            "Pawlantern’s advice is automated, and is not a diagnosis."
        )

    def use_style(self, size: float, color: Color = TEXT, *, is_bold: bool = False) -> None:
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)

    def add_text(
        self, text: str, size: float = BODY_SIZE, color: Color = TEXT, *, is_bold: bool = False
    ) -> None:
        self.use_style(size, color, is_bold=is_bold)
        line_height = size * LINE_HEIGHT_PER_POINT
        self.multi_cell(0, line_height, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def add_note(self, text: str) -> None:
        self.ln(1.2)
        self.add_text(text, CAPTION_SIZE, TEXT_MUTED)

    def add_heading(self, title: str, content_height: float = 14) -> None:
        """Start a new page first, unless `content_height` also fits under the heading."""
        self.ln(5)
        if self.will_page_break(7 + content_height):
            self.add_page()
        self.add_text(title, 11.5, PRIMARY, is_bold=True)
        self.set_draw_color(PRIMARY)
        self.set_line_width(0.3)
        self.line(self.l_margin, self.y + 0.6, self.w - self.r_margin, self.y + 0.6)
        self.ln(1.4)

    def add_table(
        self,
        rows: Sequence[Sequence[Cell]],
        column_weights: Sequence[int],
        headings: Sequence[str] = (),
    ) -> None:
        self.use_style(BODY_SIZE)
        self.set_draw_color(BORDER)
        self.set_line_width(0.2)
        with self.table(
            borders_layout="HORIZONTAL_LINES",
            col_widths=tuple(column_weights),
            first_row_as_headings=bool(headings),
            headings_style=FontFace(size_pt=CAPTION_SIZE, color=TEXT_MUTED),
            line_height=BODY_SIZE * LINE_HEIGHT_PER_POINT,
            padding=(1, 3, 1, 0),
            text_align="LEFT",
            v_align="TOP",
        ) as table:
            if headings:
                table.row(headings)
            for cells in rows:
                row = table.row()
                for cell in cells:
                    text, style = (cell, None) if isinstance(cell, str) else cell
                    row.cell(text, style=style)
