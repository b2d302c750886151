"""Decides which lines of a table's column belong to which of its rows."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from pawlantern.documents.extraction.table_headers import MAX_HALF_LINE_DISTANCE, MAX_LINE_DISTANCE
from pawlantern.documents.extraction.tables import Column, Table
from pawlantern.documents.layout import Cell

# Distances are multiples of the height of a capital letter.
_MAX_NAME_ABOVE_DISTANCE = 3.6
_OCR_DISTANCE_ERROR = 0.2
# The lines of one cell are evenly spaced. A larger distance includes the padding between rows.
_LINE_DISTANCE_TOLERANCE = 1.12
_MIN_FULL_LINE_SHARE = 0.75
_NOTE = re.compile(r"(?i):(?!\d|$)|^[-*•>] |\.\.|\b(?:lot|batch|due|give|dr|qty|refills?)\b")
_SENTENCE_OR_LEADER = re.compile(r"[a-z]{4}[.!]$|\.\.")
_HEADING = re.compile(r"[A-Z]\w*(?:ology|hemistry|alysis)|Electrolytes|Pharmacy|Diagnostics")
_FRAGMENT_START = re.compile(r"[a-z]{2}|[(&/+#]|[\d.-]+ ?[a-z]{1,4}$")
_FRAGMENT_END = re.compile(r"(?:[,/&(+-]|\b(?:and|or|of|with|for|by|per|to|in))$|\([^)]*$")


@dataclass(frozen=True)
class _Metrics:
    """`right` is the end of the column's longest line, and `limit` the start of the next column.

    `line_distance` is the smallest distance between two lines, and `row_distance` between two rows.
    """

    right: float
    limit: float
    line_distance: float
    row_distance: float


def join_lines(
    table: Table, column: Column, anchors: Mapping[int, Cell], *, is_name: bool = True
) -> dict[int, Cell]:
    """Return the text of `column` for each table row, with its wrapped lines and without notes.

    `anchors` maps the index of each table row to a cell that has one line, such as its amount.
    """
    # A receipt prints a name on the line above its amount.
    reach = _MAX_NAME_ABOVE_DISTANCE if is_name else MAX_HALF_LINE_DISTANCE
    lines = list(column.cells.values())
    positions = {index: position for position, index in enumerate(column.cells)}
    # The position of one line of each table row -> the row's index.
    seeds = {
        positions[line_index]: index
        for index in sorted(anchors)
        if (line_index := _find_seed_line(column.cells, anchors, index, reach)) is not None
    }
    if not seeds:
        return {}
    metrics = _measure_column(table, column, sorted(seeds))
    links = [_is_wrapped(upper, lower, metrics) for upper, lower in pairwise(lines)]
    _cut_links(links, lines, sorted(seeds), metrics)
    joined = {}
    for seed, index in seeds.items():
        start = end = seed
        while start > 0 and links[start - 1]:
            start -= 1
        while end < len(links) and links[end]:
            end += 1
        joined[index] = _join_cells(lines[start : end + 1])
    return joined


def _find_seed_line(
    lines: Mapping[int, Cell], anchors: Mapping[int, Cell], index: int, reach: float
) -> int | None:
    """Return the index of a line that certainly belongs to the row, if the column has one."""
    anchor = anchors[index]

    def measure_offset(line_index: int) -> float:
        return (anchor.baseline - lines[line_index].baseline) / anchor.height

    def is_free(line_index: int) -> bool:
        line = lines[line_index]
        distance = min(abs(line.baseline - anchor.baseline), MAX_HALF_LINE_DISTANCE * line.height)
        neighbors = (anchors[i] for i in range(line_index - 2, line_index + 3) if i in anchors)
        is_claimed = any(abs(other.baseline - line.baseline) < distance for other in neighbors)
        return line_index not in anchors and not is_claimed

    free = [i for i in range(index - 3, index + 4) if i in lines and is_free(i)]
    previous_anchor = max((i for i in range(index - 3, index) if i in anchors), default=-1)
    above = [i for i in free if i > previous_anchor and 0 < measure_offset(i) < reach][-1:]
    if above and measure_offset(above[0]) < MAX_HALF_LINE_DISTANCE:
        return above[0]
    if index not in lines:
        below = (i for i in free if 0 < -measure_offset(i) < MAX_HALF_LINE_DISTANCE)
        return next(iter((*above, *below)), None)
    # The anchor's own line can be a small note under the name.
    is_note = above and lines[index].height < 0.9 * min(anchor.height, lines[above[0]].height)
    return above[0] if is_note and measure_offset(above[0]) < MAX_LINE_DISTANCE else index


def _measure_column(table: Table, column: Column, seeds: Sequence[int]) -> _Metrics:
    lines = list(column.cells.values())
    right = max(lines[seed].right for seed in seeds)
    following = [other for other in table if other.left > column.left][:1]
    edges = [box.left for other in following for box in (other, other.label) if box]
    limit = min((edge for edge in edges if edge > column.right), default=right)
    distances = {
        position: _measure_distance(upper, lower)
        for position, (upper, lower) in enumerate(pairwise(lines))
        if lower.baseline > upper.baseline
    }
    line_distances = [d for i, d in distances.items() if _has_same_font(lines[i], lines[i + 1])]
    row_distances = [distances[a] for a, b in pairwise(seeds) if b == a + 1 and a in distances]
    return _Metrics(
        right=max([right, *(line.right for line in lines if line.right < limit)]),
        limit=limit,
        line_distance=min(line_distances, default=0),
        row_distance=min(row_distances, default=max(distances.values(), default=0)),
    )


def _is_wrapped(upper: Cell, lower: Cell, metrics: _Metrics) -> bool:
    """Tell whether `lower` continues `upper`: a line wraps only if the next word does not fit."""
    distance = _measure_distance(upper, lower)
    error = _OCR_DISTANCE_ERROR if upper.is_from_ocr else 0
    max_distance = min(MAX_LINE_DISTANCE, _LINE_DISTANCE_TOLERANCE * metrics.line_distance + error)
    overflows = upper.right > max(metrics.right, metrics.limit) + upper.height
    overflows = overflows and not _is_broken(upper, lower)
    if not 0 < distance <= max_distance or overflows or not _may_continue(upper, lower):
        return False
    is_in_cell = _is_in_cell(upper, lower, metrics)
    if _FRAGMENT_END.search(upper.text) or (is_in_cell and _FRAGMENT_START.match(lower.text)):
        return True
    end = upper.right + upper.height + lower.words[0].right - lower.left
    is_near_limit = end - upper.left > _MIN_FULL_LINE_SHARE * (metrics.limit - upper.left)
    return end > metrics.right and (is_in_cell or is_near_limit or _is_broken(upper, lower))


def _is_in_cell(upper: Cell, lower: Cell, metrics: _Metrics) -> bool:
    """Tell whether two lines are closer than two rows are."""
    error = 2 * _OCR_DISTANCE_ERROR if upper.is_from_ocr else 0
    return _LINE_DISTANCE_TOLERANCE * _measure_distance(upper, lower) + error < metrics.row_distance


def _may_continue(upper: Cell, lower: Cell) -> bool:
    # A line number or a quantity can share the first line's cell, and indent the second.
    starts = (Cell(upper.words[skip:]) for skip in range(min(3, len(upper.words))))
    is_aligned = any(map(lower.is_aligned_with, starts))
    is_aligned = is_aligned or (_is_broken(upper, lower) and lower.overlaps(upper))
    is_note = _NOTE.search(lower.text) or _SENTENCE_OR_LEADER.search(upper.text)
    is_heading = _HEADING.fullmatch(upper.text) or _HEADING.fullmatch(lower.text)
    return is_aligned and _has_same_font(upper, lower) and not (is_note or is_heading)


def _cut_links(
    links: list[bool], lines: Sequence[Cell], seeds: Sequence[int], metrics: _Metrics
) -> None:
    """Break each chain that reaches from one row to the next. `links[i]` joins line i to i + 1."""
    gaps = [range(above, below) for above, below in pairwise(seeds)]
    downward_count = sum(links[gap[0]] for gap in gaps if len(gap) > 1)
    upward_count = sum(links[gap[-1]] for gap in gaps if len(gap) > 1)
    downward_count += any(links[seeds[-1] : seeds[-1] + 1])
    upward_count += seeds[0] > 0 and links[seeds[0] - 1]
    direction = -1 if upward_count > downward_count else 1
    for gap in gaps:
        if all(links[position] for position in gap):
            cut = max(gap, key=lambda i: (not _is_broken(lines[i], lines[i + 1]), direction * i))
            links[cut] = False
    if upward_count == 1 and not downward_count:
        # One full line above a row is more often a heading than the start of a name.
        for seed in filter(None, seeds):
            pair = lines[seed - 1], lines[seed]
            links[seed - 1] &= _is_broken(*pair) or _is_in_cell(*pair, metrics)


def _measure_distance(upper: Cell, lower: Cell) -> float:
    return (lower.baseline - upper.baseline) / upper.height


def _is_broken(upper: Cell, lower: Cell) -> bool:
    """Tell whether the wording shows a break in the middle of a phrase."""
    return bool(_FRAGMENT_START.match(lower.text) or _FRAGMENT_END.search(upper.text))


def _has_same_font(upper: Cell, lower: Cell) -> bool:
    last, first = upper.words[-1], lower.words[0]
    tolerance = 0.2 if upper.is_from_ocr else 0.05
    return last.style == first.style and abs(first.height / last.height - 1) < tolerance


def _join_cells(lines: Sequence[Cell]) -> Cell:
    words = list(lines[0].words)
    for first, *rest in (line.words for line in lines[1:]):
        if re.search(r"\w[-/]$", words[-1].text):
            words[-1] = replace(words[-1], text=words[-1].text + first.text)
        else:
            words.append(first)
        words += rest
    return Cell(tuple(words))
