"""Splits a row of a results table into a name and typed tokens."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import lru_cache

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import DIGIT_LOOKALIKES
from pawlantern.documents.extraction.units import match_unit
from pawlantern.documents.layout import Cell, Row, Word, join_text


class TokenKind(Enum):
    RANGE = auto()
    GRADE = auto()
    NUMBER = auto()
    FLAG = auto()
    WORD = auto()
    UNIT = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Token:
    kind: TokenKind
    text: str
    cell: Cell


NUMBER = r"(?:\d+(?:[.,]\d+)*|\.\d+)"
QUALITATIVE_WORDS = (
    r"(?:(?:very|strong(?:ly)?|weak(?:ly)?|high(?:ly)?|low|mild(?:ly)?|moderate(?:ly)?)\s*)?"
    r"(?:positive|pos\b)|negative|neg\b|borderline|equivocal|(?:not?n?e?\s*)?(?:detected|reactive)"
    r"|doubtful|indeterminate|bd?l\b|equiv\b|no\s*reacti\w+|non-reactive"
    r"|none(?:\s*(?:seen|found|observed))?|not\s*seen|no\s[a-z &]*(?:seen|found|growth|detected)"
    r"|trace|(?:ab)?normal|adequate|present|absent|rare|few|moderate|many|occasional|marked"
    r"|small|large|nil|tntc"
    r"|(?:(?:dark|pale|light)\s*)?(?:yellow|straw|amber|orange|colou?rless)"
    r"|opaque|(?:slightly\s*)?(?:cloudy|hazy|turbid)|clear"
)
_TOKEN_PATTERNS = {
    kind: re.compile(pattern, re.IGNORECASE)
    for kind, pattern in {
        TokenKind.RANGE: rf"-?{NUMBER}\s*(?:[-–—−~=]+\.?|to|\.\.)\s*{NUMBER}",
        TokenKind.GRADE: r"[1-4]\+(?!10)|\+{1,4}(?!\S)|[<>≤≥]? ?1:\d+",
        # Neither a power of ten in a unit, nor the start of a name such as "25-OH".
        TokenKind.NUMBER: rf"(?:[<>≤≥]=?\s*|-)?{NUMBER}"
        rf"(?!\d*\S{{0,2}}\d/|\d*(?:-[a-z]{{2}}|[a-z]{{1,2}}\d))",
        TokenKind.WORD: rf"(?:{QUALITATIVE_WORDS})(?![a-z])",
        TokenKind.FLAG: r"(?:(?:very\s*)?high|low|hi|lo|hh?|ll?|elevated|[↑↓▲▼])(?![a-z/])",
    }.items()
}
_MISREAD_NUMBER = re.compile(
    r"(?<![^\s(<>-])(?=\S*\d)(?!\d\d?:\d\d [AP]M|1:)"
    r"[\dOoIlSB§][\dOoIlSB§.,:]*[\dOoSB](?![^\s)-])"
)
_SPACED_UNIT = re.compile(
    r"(?i)(?:[x×] ?)?10 ?\S{1,3} ?/ ?\w+|(?:per |\w*/ ?)100 ?WBCs?|per \w+"
    r"|\S+ ?/ ?\S+|EA units|mm Hg"
)
_FILLER = re.compile(r"[\s()\[\]{}|*!_:;,'‘’\"“”=~-]+|\+(?=10\^|[a-z])|\.+(?!\d)|\.{2,}")


@lru_cache(maxsize=4096)
def tokenize_cell(cell: Cell) -> tuple[Token, ...]:
    """Return the tokens of `cell`. A cell with a date has none."""
    return () if find_printed_dates(cell.text) else tuple(_iterate_tokens(cell))


def get_cell_kind(cell: Cell) -> TokenKind | None:
    """Return the kind of the first token, passing over a flag before a value."""
    kinds = [token.kind for token in tokenize_cell(cell)]
    return next((kind for kind in kinds if kind is not TokenKind.FLAG), kinds[0] if kinds else None)


def contains_value(cell: Cell) -> bool:
    value_kinds = (TokenKind.NUMBER, TokenKind.WORD, TokenKind.GRADE)
    return any(token.kind in value_kinds for token in tokenize_cell(cell))


def parse_number(text: str) -> float:
    return float(normalize_number(text).lstrip("<>=≤≥"))


def normalize_number(text: str) -> str:
    """Write a number with a decimal point and no grouping. "1,052" is read as a decimal."""
    *groups, last = re.split(r"[.,]", text.replace(" ", ""))
    return f"{''.join(groups) or '0'}.{last}" if groups else last


def normalize_rows(rows: Sequence[Row]) -> Sequence[Row]:
    """Rejoin split ranges. With decimal commas, "1.240" becomes 1240 and "7,304" becomes 7.304."""
    rows = [replace(row, cells=tuple(_join_split_ranges(row.cells))) for row in rows]
    marks = re.findall(r"(?<![\d.,])\d+([.,])\d\d?(?![\d.,])", join_text(rows))
    if marks.count(",") <= 2 * marks.count(".") + 1:
        return rows
    return [
        replace(row, cells=tuple(Cell(tuple(map(_regroup_word, c.words))) for c in row.cells))
        for row in rows
    ]


def _regroup_word(word: Word) -> Word:
    swap = str.maketrans(".,", ",.")
    number = r"(?<![\d.,])[1-9]\d{0,2}[.,]\d{3}(?![\d.,])"
    return replace(word, text=re.sub(number, lambda match: match[0].translate(swap), word.text))


def _join_split_ranges(cells: Sequence[Cell]) -> list[Cell]:
    """Rejoin "4.0 - 7.8" where wide spaces made it two or three cells."""
    joined: list[Cell] = []
    for cell in cells:
        if joined and (
            (re.search(r"\d\s*[-–]$", joined[-1].text) and cell.text[0].isdigit())
            or (joined[-1].text[-1].isdigit() and re.fullmatch(r"[-–](?: [\d.,)]+)?", cell.text))
        ):
            joined[-1] = Cell(joined[-1].words + cell.words)
        else:
            joined.append(cell)
    return joined


def _iterate_tokens(cell: Cell) -> Iterator[Token]:
    text = _repair_digits(cell.text) if cell.is_from_ocr else cell.text
    text = text.replace("−", "-")
    # In OCR output a leading dash is more often a speck than a minus sign.
    is_negative = not cell.is_from_ocr and re.match(r"-\d", text)
    position = 0
    while position < len(text):
        if (position or not is_negative) and (filler := _FILLER.match(text, position)):
            position = filler.end()
            continue
        kind, value, end = _match_token(text, position, cell.is_from_ocr)
        yield Token(kind, value, cell.slice_text(position, end))
        position = end


def _match_token(text: str, position: int, is_from_ocr: bool) -> tuple[TokenKind, str, int]:
    word = text[position:].split()[0]
    spaced_unit = _SPACED_UNIT.match(text, position)
    for candidate in (spaced_unit[0] if spaced_unit else word, word):
        if unit := match_unit(candidate, is_from_ocr=is_from_ocr):
            return TokenKind.UNIT, unit, position + len(candidate)
    for kind, pattern in _TOKEN_PATTERNS.items():
        if match := pattern.match(text, position):
            return kind, match[0], match.end()
    return TokenKind.OTHER, word, position + len(word)


def _repair_digits(text: str) -> str:
    """Replace letters that OCR put inside numbers, keeping the length of `text`."""
    text = re.sub(r"[©@®](?=[.,]\d)", "0", text)
    return _MISREAD_NUMBER.sub(lambda match: match[0].translate(DIGIT_LOOKALIKES), text)
