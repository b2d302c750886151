"""Turns a result row's tokens into its value, range, flag and allergy class."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.result_columns import Column
from pawlantern.documents.extraction.result_tokens import (
    NUMBER,
    Token,
    TokenKind,
    normalize_number,
    parse_number,
)
from pawlantern.documents.reading import ResultFlag


def find_range(tokens: Sequence[Token], columns: dict[Token, Column | None]) -> str:
    for token in tokens:
        is_limit = token.text[0] in "<≤>≥" and columns[token] in (Column.RANGE, None)
        if token.kind is TokenKind.RANGE or is_limit:
            return token.text
    limits = [
        token.text
        for token in tokens
        if token.kind is TokenKind.NUMBER
        and columns[token] in (Column.LOW, Column.HIGH, Column.RANGE)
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


def parse_flag(tokens: Sequence[Token]) -> ResultFlag | None:
    flag = next((token.text for token in tokens if token.kind is TokenKind.FLAG), None)
    if flag is None:
        return None
    return ResultFlag.LOW if flag[0] in "Ll↓▼" else ResultFlag.HIGH


def find_class(tokens: Sequence[Token], columns: dict[Token, Column | None]) -> int | None:
    for index, token in enumerate(tokens):
        follows_label = index > 0 and tokens[index - 1].text.lower() == "class"
        if re.fullmatch(r"[0-6]", token.text) and (follows_label or columns[token] is Column.CLASS):
            return int(token.text)
    return None
