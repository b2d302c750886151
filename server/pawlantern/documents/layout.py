"""Positioned words, grouped into rows and cells. PDF text and OCR output share this form."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Protocol, TypeVar

# Distances are multiples of the height of a capital letter.
_CELL_GAP = 1.3
_CELL_GAP_AFTER_COMMA = 3
_BASELINE_TOLERANCE = 0.6
_ALIGNMENT_TOLERANCE = 0.3
_OCR_ALIGNMENT_TOLERANCE = 1.5
_MIN_CLEAR_CONFIDENCE = 70


@dataclass(frozen=True)
class Word:
    """`baseline` grows down the page. `confidence` is 0-100, or None for a PDF's own text.

    `style` identifies the font and color of a PDF's own text.
    """

    text: str
    left: float
    right: float
    baseline: float
    height: float
    confidence: float | None = None
    style: str = ""


@dataclass(frozen=True)
class Cell:
    """Consecutive words with no column gap between them."""

    words: tuple[Word, ...]

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def left(self) -> float:
        return min(word.left for word in self.words)

    @cached_property
    def right(self) -> float:
        return max(word.right for word in self.words)

    @cached_property
    def height(self) -> float:
        return max(word.height for word in self.words)

    @property
    def baseline(self) -> float:
        return self.words[0].baseline

    @property
    def is_from_ocr(self) -> bool:
        return self.words[0].confidence is not None

    @property
    def is_unclear(self) -> bool:
        return any(
            word.confidence is not None and word.confidence < _MIN_CLEAR_CONFIDENCE
            for word in self.words
        )

    def slice_text(self, start: int, end: int) -> "Cell":
        """Return the words that `text[start:end]` touches."""
        words, offset = [], 0
        for word in self.words:
            if offset < end and offset + len(word.text) > start:
                words.append(word)
            offset += len(word.text) + 1
        return Cell(tuple(words))

    def measure_offset(self, other: "Cell") -> float:
        """Return how far two cells are from sharing a left edge, a right edge or a centre."""
        left_offset, right_offset = self.left - other.left, self.right - other.right
        return min(abs(left_offset), abs(right_offset), abs(left_offset + right_offset) / 2)

    def overlaps(self, other: "Cell") -> bool:
        return self.left < other.right and other.left < self.right

    def is_aligned_with(self, other: "Cell") -> bool:
        tolerance = _OCR_ALIGNMENT_TOLERANCE if self.is_from_ocr else _ALIGNMENT_TOLERANCE
        return self.measure_offset(other) < tolerance * self.height

    def shares_column(self, other: "Cell") -> bool:
        return self.left < other.right + self.height and other.left < self.right + self.height


@dataclass(frozen=True)
class Row:
    cells: tuple[Cell, ...]
    page_index: int

    @cached_property
    def text(self) -> str:
        """The cells' text, separated by two spaces."""
        return "  ".join(cell.text for cell in self.cells)

    @property
    def baseline(self) -> float:
        return self.cells[0].words[0].baseline

    def measure_line_distance(self, other: "Row") -> float:
        """Return the vertical distance in capital heights, which is infinite across pages."""
        if self.page_index != other.page_index:
            return float("inf")
        height = max(self.cells[0].height, other.cells[0].height)
        return abs(self.baseline - other.baseline) / height


class _TextBox(Protocol):
    @property
    def left(self) -> float: ...
    @property
    def right(self) -> float: ...
    @property
    def baseline(self) -> float: ...
    @property
    def height(self) -> float: ...


_Box = TypeVar("_Box", bound=_TextBox)


def group_lines(boxes: Iterable[_Box]) -> list[list[_Box]]:
    """Group boxes into lines, top to bottom.

    Each box is compared with the last box of a line, so a line can follow a curled page.
    """
    lines: list[list[_Box]] = []
    for box in sorted(boxes, key=lambda box: box.left):
        candidates = [line for line in lines if _continues_line(line[-1], box)]
        if candidates:
            min(candidates, key=lambda line: abs(line[-1].baseline - box.baseline)).append(box)
        else:
            lines.append([box])
    return sorted(lines, key=lambda line: line[0].baseline)


def _continues_line(last: _TextBox, box: _TextBox) -> bool:
    height = (last.height + box.height) / 2
    is_level = abs(last.baseline - box.baseline) <= _BASELINE_TOLERANCE * height
    return is_level and box.left >= (last.left + last.right) / 2


def build_rows(words: Iterable[Word], page_index: int) -> list[Row]:
    return [Row(_split_cells(line), page_index) for line in group_lines(words)]


def _split_cells(line: Sequence[Word]) -> tuple[Cell, ...]:
    groups = [[line[0]]]
    for word in line[1:]:
        previous = groups[-1][-1]
        max_gap = _CELL_GAP_AFTER_COMMA if previous.text.endswith(",") else _CELL_GAP
        if word.left - previous.right > max_gap * min(word.height, previous.height):
            groups.append([])
        groups[-1].append(word)
    return tuple(Cell(tuple(group)) for group in groups)


def join_text(rows: Iterable[Row]) -> str:
    return "\n".join(row.text for row in rows)
