"""Turns a result row's tokens into its value, range, flag and allergy class."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from pawlantern.documents.extraction.patterns import count_letters, is_check_mark
from pawlantern.documents.extraction.result_labels import Role
from pawlantern.documents.extraction.result_rows import ResultRow
from pawlantern.documents.extraction.result_tokens import (
    NUMBER,
    Token,
    TokenKind,
    normalize_number,
    parse_number,
    tokenize_cell,
)
from pawlantern.documents.extraction.units import PER_FIELD, is_guessed_unit
from pawlantern.documents.layout import Cell
from pawlantern.documents.reading import ResultFlag

_QUALITATIVE_KINDS = (TokenKind.WORD, TokenKind.GRADE)
_VALUE_KINDS = (TokenKind.NUMBER, TokenKind.RANGE, *_QUALITATIVE_KINDS)
_MAX_DESCRIPTION_WORD_COUNT = 8
_MAX_WORD_COUNT_BEFORE_VALUE = 2


class Field(NamedTuple):
    """A token, with the role of its column if that is known."""

    token: Token
    role: Role | None


def tokenize_row(row: ResultRow) -> list[Field]:
    return [
        Field(token, role)
        for role, cell in row.cells
        if role not in (Role.PREVIOUS, Role.OTHER)
        for token in tokenize_cell(cell)
    ]


def choose_value(row: ResultRow, fields: Sequence[Field]) -> Token | None:
    """Take the result column's cell. Outside a table, take the first value that is no range."""
    if row.is_in_table:
        cells = row.get_cells(Role.RESULT)
        return _read_value(cells[0]) if cells and not is_check_mark(cells[0]) else None
    tokens = [field.token for field in fields]
    values = [token for token in tokens if token.kind in _VALUE_KINDS]
    is_count = any(PER_FIELD.search(token.text) for token in tokens)
    if values and values[0].kind is TokenKind.RANGE and not is_count:
        del values[0]
    if not values:
        return _find_misread_number(tokens)
    before = [t for t in tokens[: tokens.index(values[0])] if t.kind is TokenKind.OTHER]
    if sum(count_letters(token.text) > 3 for token in before) > _MAX_WORD_COUNT_BEFORE_VALUE:
        return None
    cell = next(cell for _, cell in row.cells if values[0].cell.words[0] in cell.words)
    return _read_value(cell) if values[0].kind in _QUALITATIVE_KINDS else values[0]


def remove_value(fields: Sequence[Field], value: Token) -> list[Field]:
    """Return the fields without `value`, which can consist of several words."""
    return [
        field
        for field in fields
        if field.token.kind in (TokenKind.UNIT, TokenKind.FLAG)
        or not set(field.token.cell.words) <= set(value.cell.words)
    ]


def _find_misread_number(tokens: Sequence[Token]) -> Token | None:
    """Return the letters that OCR gave for a number before a range and a unit."""
    kinds = [token.kind for token in tokens]
    is_result = kinds[:1] == [TokenKind.OTHER] and {TokenKind.RANGE, TokenKind.UNIT} <= set(kinds)
    is_short = kinds.count(TokenKind.OTHER) == 1
    return tokens[0] if is_result and is_short and tokens[0].cell.is_from_ocr else None


def _read_value(cell: Cell) -> Token | None:
    """Return the number that starts `cell`, or else its description, as in "Moderate rods"."""
    skipped_kinds = (TokenKind.FLAG, TokenKind.UNIT)
    tokens = [token for token in tokenize_cell(cell) if token.kind not in skipped_kinds]
    if not tokens:
        return None
    first = next((token for token in tokens if token.kind in _VALUE_KINDS), None)
    start, end = (cell.words.index(tokens[i].cell.words[i]) for i in (0, -1))
    description = Cell(cell.words[start : end + 1])
    is_number = first and first.kind not in _QUALITATIVE_KINDS
    # A word of one or two characters before a number is a flag or a speck.
    is_led_by_number = is_number and (first is tokens[0] or len(tokens[0].text) < 3)
    is_too_long = len(description.words) > _MAX_DESCRIPTION_WORD_COUNT
    if is_led_by_number or is_too_long or (first and cell.is_unclear):
        return first
    text = re.split(r"(?<=.)\(", description.text)[0].strip(" .*,;‘’'_|")
    kind = first.kind if first and not is_number else TokenKind.OTHER
    return Token(kind, text, description) if text else None


def find_unit(row: ResultRow, fields: Sequence[Field], value: Token | None) -> str | None:
    """Return a known unit, or else whatever a PDF has in the column of units."""
    if value and value.kind is TokenKind.GRADE and "(" in value.cell.text:
        # In "1+ (30 mg/dL)" the unit belongs to the number in parentheses.
        return None
    if not row.name.is_from_ocr and (cell := _find_unknown_unit(row)):
        return cell.text.strip("()[]").replace("μ", "µ")
    return next((token.text for token, _ in fields if token.kind is TokenKind.UNIT), None)


def has_unclear_unit(row: ResultRow, fields: Sequence[Field]) -> bool:
    """Tell whether OCR's text for the unit matches no known unit, or one only roughly."""
    texts = [token.cell.text for token, _ in fields if token.kind is TokenKind.UNIT]
    is_unclear = is_guessed_unit(texts[0]) if texts else _find_unknown_unit(row) is not None
    return row.name.is_from_ocr and is_unclear


def _find_unknown_unit(row: ResultRow) -> Cell | None:
    """Return unknown text in the column of units, or one word after the result's number."""
    for cell in row.get_cells(Role.UNIT):
        has_text = any(token.kind is TokenKind.OTHER for token in tokenize_cell(cell))
        if has_text and re.search(r"[^\W\d_]|%", cell.text) and cell.text.lower() != "n/a":
            return cell
    for cell in row.get_cells(Role.RESULT):
        kinds = [token.kind for token in tokenize_cell(cell)]
        last = Cell(cell.words[-1:])
        is_word = len(cell.words) == 2 and count_letters(last.text) > 1 and "(" not in last.text
        if (
            is_word
            and kinds == [TokenKind.NUMBER, TokenKind.OTHER]
            and not row.get_cells(Role.UNIT)
        ):
            return last
    return None


def join_verdicts(value: Token, details: Sequence[Field]) -> str:
    """Return the words that judge the result, but not the one that it is expected to be."""
    tokens = [t for t, role in details if role is not Role.RANGE or t.kind is TokenKind.FLAG]
    kinds = (TokenKind.FLAG, *_QUALITATIVE_KINDS)
    return " ".join(token.text for token in (value, *tokens) if token.kind in kinds)


def find_range(fields: Sequence[Field]) -> str:
    for token, role in fields:
        is_limit = token.text[0] in "<≤>≥" and role in (Role.RANGE, Role.RESULT, None)
        if token.kind is TokenKind.RANGE or is_limit:
            return token.text
    limits = [
        token.text
        for token, role in fields
        if token.kind is TokenKind.NUMBER and role in (Role.LIMIT, Role.RANGE)
    ]
    return "-".join(limits) if len(limits) == 2 else ""


def parse_range(text: str, analyte_id: str | None) -> tuple[float | None, float | None]:
    numbers = [parse_number(_ungroup(number, analyte_id)) for number in re.findall(NUMBER, text)]
    if text.startswith("-"):
        numbers[0] = -numbers[0]
    if len(numbers) == 2 and numbers[0] <= numbers[1]:
        return numbers[0], numbers[1]
    if len(numbers) == 1:
        return (None, numbers[0]) if text[0] in "<≤" else (numbers[0], None)
    return None, None


def format_value(token: Token, analyte_id: str | None) -> str:
    if token.kind is TokenKind.NUMBER:
        return normalize_number(_ungroup(token.text, analyte_id))
    if token.kind is TokenKind.RANGE:
        return "-".join(map(normalize_number, re.findall(NUMBER, token.text)))
    return re.sub(r"(?i)(?<=[a-z])(?=seen$|detected$)", " ", token.text)


def _ungroup(text: str, analyte_id: str | None) -> str:
    """Read "1,250" as thousands, except for specific gravity, which has three decimals."""
    is_grouped = re.fullmatch(r"[<>]?[1-9]\d{0,2}(?:,\d{3})+", text)
    return text.replace(",", "") if is_grouped and analyte_id != "urine_specific_gravity" else text


def parse_flag(fields: Sequence[Field]) -> ResultFlag | None:
    flag = next((token.text for token, _ in fields if token.kind is TokenKind.FLAG), None)
    if flag is None:
        return None
    return ResultFlag.LOW if flag[0] in "Ll↓▼" else ResultFlag.HIGH


def find_class(fields: Sequence[Field]) -> int | None:
    for index, (token, role) in enumerate(fields):
        follows_label = index > 0 and fields[index - 1].token.text.lower() == "class"
        if re.fullmatch(r"[0-6]", token.text) and (follows_label or role is Role.CLASS):
            return int(token.text)
    return None
