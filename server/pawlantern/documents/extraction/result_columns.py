"""Says what each column of a results table holds, from its cells and from its label."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.patterns import count_letters
from pawlantern.documents.extraction.result_labels import (
    IGE,
    IGG,
    Role,
    classify_label,
    find_label_unit,
    parse_label_date,
)
from pawlantern.documents.extraction.result_tokens import (
    TokenKind,
    contains_value,
    get_cell_kind,
    parse_number,
    tokenize_cell,
)
from pawlantern.documents.extraction.tables import Column, Table
from pawlantern.documents.extraction.units import PER_FIELD
from pawlantern.documents.layout import Cell

_MIN_VALUE_SHARE = 0.3
_MAJORITY_SHARE = 0.6
_MAX_NAME_WORD_COUNT = 6
_STATUS = re.compile(r"(?i)\W*(?:(?:ab)?normal|n|ok|wnl|high|low|hh?|ll?)?\W*")
_CODE = re.compile(r"\D{1,4}\d{2,}")
_MEASUREMENTS = {(TokenKind.NUMBER, TokenKind.UNIT), (TokenKind.NUMBER, TokenKind.RANGE)}

# A column, with its role if its label or its cells show one.
RoleColumn = tuple[Role | None, Column]


@dataclass(frozen=True)
class Panel:
    """One list of tests. A table can have several, side by side."""

    names: Column
    results: Column
    others: Sequence[RoleColumn]


def find_panels(table: Table, *, is_day_first: bool) -> list[Panel]:
    groups: list[Table] = [[]]
    for index, column in enumerate(table):
        if _starts_panel(groups[-1], column, table[index + 1 :]):
            groups.append([])
        groups[-1].append(column)
    return [panel for group in groups if (panel := build_panel(group, is_day_first=is_day_first))]


def build_panel(columns: Table, *, is_day_first: bool) -> Panel | None:
    names = _choose_name_column(columns)
    if names is None:
        return None
    details = [c for c in columns if c.left > names.left or (c is not names and _holds_status(c))]
    roles = _mark_limits([(_choose_role(column), column) for column in _drop_igg_columns(details)])
    results = _choose_result_column(roles, is_day_first)
    if results is None:
        return None
    others = [
        (Role.PREVIOUS if parse_label_date(c.label) and role is not Role.RANGE else role, c)
        for role, c in roles
        if c is not results
    ]
    return Panel(names, results, others)


def _drop_igg_columns(columns: Table) -> Table:
    """Keep the IgE results of a panel that has both antibodies, since IgG only shows exposure."""
    labels = [column.label_text for column in columns]
    if not any(map(IGE.search, labels)):
        return columns
    kept, is_igg = [], False
    for column, label in zip(columns, labels, strict=True):
        # "IgG" can head a group of columns, whose own labels repeat under "IgE".
        continues_group = is_igg and labels.count(label) > 1
        is_igg = bool(IGG.search(label) or continues_group) and not IGE.search(label)
        kept += [] if is_igg else [column]
    return kept


def _starts_panel(group: Table, column: Column, following: Table) -> bool:
    """Tell whether `column` is a second list of names, with results of its own."""
    may_be_names = classify_label(column.label) in (None, Role.NAME) or _count_analytes(column) > 1
    if not (may_be_names and _holds_names(column) and any(map(_holds_values, following))):
        return False
    names = _choose_name_column(group)
    return names is not None and any(c.left > names.left and _holds_values(c) for c in group)


def _choose_name_column(columns: Table) -> Column | None:
    """Prefer known analytes, then a label, then varied short text, to categories or notes."""
    value_columns = list(filter(_holds_values, columns))

    def rank_column(column: Column) -> tuple[bool, ...]:
        role = classify_label(column.label)
        following = [other for other in value_columns if other.left > column.left]
        texts = {c.text for c in column.cells.values() if len(c.words) <= _MAX_NAME_WORD_COUNT}
        return (
            bool(following),
            2 * _count_analytes(column) >= max(len(column.cells), 3),
            role is Role.NAME,
            role is None,
            _count_analytes(column) > 0,
            bool(following) and 2 * len(texts) >= len(following[0].cells),
        )

    return max(filter(_holds_names, columns), key=rank_column, default=None)


def _holds_names(column: Column) -> bool:
    role = classify_label(column.label)
    if _count_analytes(column) < 2:
        is_detail = role in (Role.RANGE, Role.UNIT, Role.INTERPRETATION, Role.PREVIOUS)
        if is_detail or (role is Role.RESULT and column.measure_share(contains_value) > 0.2):
            return False
    return column.measure_share(_is_name) > _MAJORITY_SHARE


def _is_name(cell: Cell) -> bool:
    if _MEASUREMENTS & set(pairwise(token.kind for token in tokenize_cell(cell))):
        return False
    is_text = get_cell_kind(cell) is TokenKind.OTHER and count_letters(cell.text) > 1
    return find_analyte(cell.text) is not None or (is_text and not _CODE.fullmatch(cell.text))


def _holds_values(column: Column) -> bool:
    kinds = (TokenKind.NUMBER, TokenKind.GRADE, TokenKind.WORD)
    has_values = column.measure_share(lambda cell: get_cell_kind(cell) in kinds) >= _MIN_VALUE_SHARE
    return has_values or classify_label(column.label) is Role.RESULT


def _holds_status(column: Column) -> bool:
    return column.measure_share(lambda cell: _STATUS.fullmatch(cell.text)) > 0.8


def _holds_notes(column: Column) -> bool:
    def is_note(cell: Cell) -> bool:
        return get_cell_kind(cell) is TokenKind.OTHER and len(cell.words) > 3

    return column.measure_share(is_note) >= 0.5


def _count_analytes(column: Column) -> int:
    return sum(find_analyte(cell.text) is not None for cell in column.cells.values())


def _get_commonest_kind(column: Column) -> TokenKind | None:
    kinds = Counter(filter(None, map(get_cell_kind, column.cells.values())))
    return kinds.most_common(1)[0][0] if kinds else None


def _holds_numbers(column: Column) -> bool:
    return _get_commonest_kind(column) is TokenKind.NUMBER


def _choose_role(column: Column) -> Role | None:
    """Let the cells decide where the label is unknown, missing or at odds with them."""
    role = classify_label(column.label)
    if _holds_status(column) and role is not Role.PREVIOUS:
        return Role.INTERPRETATION
    if _holds_notes(column) and role is not Role.RESULT:
        return Role.OTHER
    if _get_commonest_kind(column) is TokenKind.UNIT:
        return Role.UNIT
    is_range = column.measure_share(lambda c: get_cell_kind(c) is TokenKind.RANGE) > _MAJORITY_SHARE
    # A count under the microscope is a range too, such as "2-5 /HPF".
    has_counts = column.measure_share(lambda cell: PER_FIELD.search(cell.text)) > _MIN_VALUE_SHARE
    is_open = role in (None, Role.LIMIT, Role.UNIT) and not parse_label_date(column.label)
    if is_open and is_range and not has_counts:
        return Role.RANGE
    is_mislabeled = role in (Role.UNIT, Role.INTERPRETATION) and _holds_numbers(column)
    return None if is_mislabeled or role is Role.NAME else role


def _mark_limits(roles: list[RoleColumn]) -> list[RoleColumn]:
    """Find the two columns of a range that has no label: the first is lower in every row."""
    numeric = [c for role, c in roles if role in (None, Role.RESULT) and _holds_numbers(c)]
    for low, high in reversed(list(pairwise(numeric)) if len(numeric) > 2 else []):
        lows, highs = _get_numbers(low), _get_numbers(high)
        is_labeled = any(parse_label_date(c.label) or classify_label(c.label) for c in (low, high))
        if not is_labeled and all(lows[i] < highs[i] for i in lows.keys() & highs.keys()):
            return [(Role.LIMIT if c is low or c is high else role, c) for role, c in roles]
    return roles


def _get_numbers(column: Column) -> dict[int, float]:
    return {
        index: parse_number(token.text)
        for index, cell in column.cells.items()
        for token in tokenize_cell(cell)[:1]
        if token.kind is TokenKind.NUMBER
    }


def _choose_result_column(roles: Sequence[RoleColumn], is_day_first: bool) -> Column | None:
    """Take a labeled column, or the latest of several dated ones, or else the first with values."""
    roles = [(role, column) for role, column in roles if _holds_values(column)]
    candidates = [column for role, column in roles if role in (None, Role.RESULT)]
    dates = [(parse_label_date(c.label, is_day_first=is_day_first), c) for c in candidates]
    dated = [(day, column) for day, column in dates if day]
    undated = [column for day, column in dates if not day]
    if labeled := [column for column in undated if classify_label(column.label) is Role.RESULT]:
        # A panel with both "Result" and "Score" columns has its measurement in the second.
        scores = [c for c in undated if c in labeled or find_label_unit(c.label)]
        return next(filter(_holds_numbers, scores), labeled[0])
    if len(dated) > 1 or (dated and not any(c.label or c.left < dated[0][1].left for c in undated)):
        # Of two samples of one day, the later is on the right.
        return max(reversed(dated), key=lambda pair: pair[0])[1]
    # An unlabeled number after a column of verdicts is their reference or a class.
    scores = [c for c in undated if _holds_numbers(c) and (c.label or c is undated[0])]
    classes = [column for role, column in roles if role is Role.CLASS]
    verdicts = [column for role, column in roles if role is Role.INTERPRETATION]
    return next(iter((*scores, *undated, *classes, *verdicts)), None)
