"""Rewrites results that are printed as a list or a form into the cells of a table row."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.units import match_unit
from pawlantern.documents.layout import Cell, Row

_LISTED_NAME = re.compile(r"(?:^|[,;:.] (?:and )?)(?P<name>[A-Za-z][\w/ -]*?:?) (?=[<>]?\d)")
_RESULT_LABEL = re.compile(r"(?i)(?:result|value):")
_DETAIL_LABEL = re.compile(r"(?i)(?:\w+ )?(?:range|interval|reference|units?):")


def tabulate_results(rows: Sequence[Row]) -> list[Row]:
    return [
        replace(row, cells=tuple(part for cell in row.cells for part in _split_list(cell)))
        for row in _join_result_fields(rows)
    ]


def move_name_unit(cells: Sequence[Cell]) -> Sequence[Cell]:
    """Move the unit of a name such as "ALT (U/L)" to the end of the row."""
    name, *rest = cells
    *words, last = name.words
    is_unit = last.text.startswith("(") and match_unit(last.text, is_from_ocr=name.is_from_ocr)
    return [Cell(tuple(words)), *rest, Cell((last,))] if words and rest and is_unit else cells


def _join_result_fields(rows: Sequence[Row]) -> list[Row]:
    """Append the "Result:" and "Reference range:" lines to the analyte's name above them."""
    joined: list[Row] = []
    is_in_form = False
    for row in rows:
        if is_in_form:
            label = _DETAIL_LABEL.match(row.text)
        else:
            is_under_name = joined and len(joined[-1].cells) == 1 and find_analyte(joined[-1].text)
            label = _RESULT_LABEL.match(row.text) if is_under_name else None
        is_in_form = label is not None
        if label:
            words = [word for cell in row.cells for word in cell.words][len(label[0].split()) :]
            if words:
                joined[-1] = replace(joined[-1], cells=(*joined[-1].cells, Cell(tuple(words))))
        else:
            joined.append(row)
    return joined


def _split_list(cell: Cell) -> list[Cell]:
    """Split a list such as "BUN 31 mg/dL, ALT 55 U/L" into a cell for each name and value."""
    names = [match for match in _LISTED_NAME.finditer(cell.text) if find_analyte(match["name"])]
    if len(names) < 2:
        return [cell]
    edges = {0, len(cell.text), *(edge for name in names for edge in name.span("name"))}
    parts = (cell.slice_text(*span) for span in pairwise(sorted(edges)))
    return [part for part in parts if part.words]
