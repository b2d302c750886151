"""Text helpers that the extractors share."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.layout import Cell, Row

DIGIT_LOOKALIKES = str.maketrans("OoIl|SB§:", "00111585.")
# OCR reads a bullet as "e", "o", "+" or a guillemet.
LIST_MARKER = re.compile(r"(?:[-–•*·+«»▪■●◦>eo]|\d\d?[.)]|\[.?\]|[☐☑☒✓✔]) ")
_MAX_LABEL_DISTANCE = 5
_MAX_TABLE_ROW_DISTANCE = 7


def compile_words(alternatives: str) -> re.Pattern[str]:
    """Compile `alternatives` to match whole words in any case.

    A space in it is optional in the text, because OCR drops narrow spaces.
    """
    pattern = alternatives.replace(" ", r"\s*")
    return re.compile(rf"(?<![^\W\d_])(?:{pattern})(?![^\W\d_])", re.IGNORECASE)


def count_letters(text: str) -> int:
    return sum(map(str.isalpha, text))


def clean_name(text: str) -> str:
    """Remove list markers, dot leaders and stray marks, and repair OCR's "Ibs" and "lyr"."""
    text = re.sub(r"^\[[xX]\]", "", text)
    text = re.sub(r"^\W*(?:\d{1,2}[.)]\s+)?(?=[%#\w])", lambda m: re.sub("[^%#]", "", m[0]), text)
    text = re.sub(r"\bIb(?=s?\b)", "lb", text).replace("’", "'")
    text = re.sub(r"\b[lI](?= ?(?:yr|year)\b)", "1", text)
    return re.sub(r"\s*\.{2,}.*|[^\w)%+#]+$", "", text)


def measure_gap(above: Cell, below: Cell) -> float:
    """Return the capital heights from the last line of `above` to the first line of `below`."""
    distance = below.words[0].baseline - above.words[-1].baseline
    return distance / max(above.height, below.height)


def measure_row_gap(rows: Sequence[Row], row_index: int) -> float:
    """Return the gap above a row in capital heights, which is infinite at the top of a page."""
    above, row = rows[row_index - 1], rows[row_index]
    if row_index == 0 or above.page_index != row.page_index:
        return float("inf")
    return abs(min(measure_gap(cell, row.cells[0]) for cell in above.cells))


def iterate_cell_offsets(row: Row) -> Iterator[tuple[int, Cell]]:
    """Yield each cell with its offset in `row.text`."""
    offset = 0
    for cell in row.cells:
        yield offset, cell
        offset += len(cell.text) + 2


def find_cell_in_column(row: Row, cell: Cell) -> Cell | None:
    return min(filter(cell.shares_column, row.cells), key=cell.measure_offset, default=None)


def find_cell_below(rows: Sequence[Row], row_index: int, label: Cell) -> Cell | None:
    for row in rows[row_index + 1 : row_index + 3]:
        is_near = row.measure_line_distance(rows[row_index]) <= _MAX_LABEL_DISTANCE
        if is_near and (cell := find_cell_in_column(row, label)):
            return cell
    return None


def iterate_column(rows: Sequence[Row], row_index: int, header: Cell) -> Iterator[tuple[int, Cell]]:
    """Yield (row index, cell) for the cells under `header`, down to the end of its table."""
    for index, row in enumerate(rows[row_index + 1 :], start=row_index + 1):
        if row.measure_line_distance(rows[index - 1]) > _MAX_TABLE_ROW_DISTANCE:
            return
        for cell in filter(header.shares_column, row.cells):
            if min(rows[row_index].cells, key=cell.measure_offset) is header:
                yield index, cell


def ends_with_amount(row: Row) -> bool:
    """Tell whether the last cell of a row of several is an amount, as on an invoice."""
    return bool(re.search(r"  \W?[\d,]+[.,]\d\d$", row.text))


def is_check_mark(cell: Cell) -> bool:
    return bool(re.fullmatch(r"[xX×✓✔√☑☒●•]{1,2}|(?i:yes)", cell.text))


def find_labeled_values(rows: Sequence[Row], label: re.Pattern[str]) -> Iterator[Cell]:
    """Yield what may be the value of each `label`: the rest of its cell, else its neighbors."""
    for row_index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            match = label.match(cell.text)
            if not match:
                continue
            remainder = cell.text[match.end() :].lstrip(" :.")
            if remainder:
                yield cell.slice_text(len(cell.text) - len(remainder), len(cell.text))
                continue
            yield from row.cells[cell_index + 1 : cell_index + 2]
            if below := find_cell_below(rows, row_index, cell):
                yield below
