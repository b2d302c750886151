"""Reads lab results: chemistry, blood counts, urinalysis and allergy panels."""

import re
from bisect import bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import replace

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.allergen_names import split_allergen_names
from pawlantern.documents.extraction.allergy_panels import mentions_allergy_test
from pawlantern.documents.extraction.date_formats import infer_date_order
from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.result_items import LabResult, read_result
from pawlantern.documents.extraction.result_labels import Role
from pawlantern.documents.extraction.result_lists import find_listed_results
from pawlantern.documents.extraction.result_rows import ResultRow, find_result_tables
from pawlantern.documents.extraction.result_tokens import normalize_rows
from pawlantern.documents.extraction.units import match_listed_unit
from pawlantern.documents.layout import Cell, Row, Word, join_text
from pawlantern.documents.reading import UNREADABLE_VALUE

_MAX_HEADING_WORD_COUNT = 6
_URINE_HEADING = compile_words(r"urin\w+|sediment|dipstick")
_BLOOD_HEADING = compile_words(
    r"(?<!urine\s)\w*chemistry(?!\sstrip)|h\w{1,2}matology|cbc|blood count|endocrin\w+|serum"
)
_PHONE_NUMBER = re.compile(r"\(\d{3}\) ?\d{3}-\d{4}|\d{3}-\d{3}-\d{4}")
# "Scores are in EA units", "Units: kU/L".
_STATED_UNIT = re.compile(
    r"(?i)(?:\b(?:results?|scores?|values?|levels?|reported|expressed|measured)\b[\w ]{0,20}? "
    r"(?:in|as) |\bunits?: +)(?:[a-z ]+\()?(?=((\S+)(?: units)?))"
)

_Reading = tuple[ResultRow, LabResult]


def find_lab_results(rows: Sequence[Row]) -> list[LabResult]:
    """Read the tables first, and then whatever text they left, line by line."""
    rows = normalize_rows(rows)
    text = join_text(rows)
    headings = {i: cells for i, row in enumerate(rows) if (cells := _find_section_headings(row))}
    is_panel = mentions_allergy_test(text)
    used_words: set[Word] = set()

    def read_rows(result_rows: Iterable[ResultRow]) -> list[_Reading]:
        return [
            (row, _mark_allergen(result) if is_panel else result)
            for row in result_rows
            if used_words.isdisjoint(row.words)
            and not _PHONE_NUMBER.search(rows[row.row_index].text)
            and (result := read_result(row, is_urine=_is_in_urinalysis(row, headings)))
        ]

    readings: list[_Reading] = []
    for table in find_result_tables(rows, is_day_first=infer_date_order(text).is_day_first):
        found = read_rows(table.rows)
        if found := found if table.is_labeled else _select_unlabeled(found):
            readings += found
            # A test with only a previous result must not be read again as a list.
            used_words.update(*(row.words for row in table.rows if row.get_cells(Role.PREVIOUS)))
            used_words.update(*(row.words for row, r in found if r.item.value != UNREADABLE_VALUE))
    listed = [(row, r) for row, r in read_rows(find_listed_results(rows)) if r.is_evident]
    listed_names = {row.name for row, _ in listed}
    readings = [reading for reading in readings if reading[0].name not in listed_names] + listed
    readings.sort(key=lambda reading: reading[0].row_index)
    results = list(dict.fromkeys(result for _, result in readings))
    return _add_stated_unit(results, text, is_from_ocr=rows[0].cells[0].is_from_ocr)


def _mark_allergen(result: LabResult) -> LabResult:
    """In an allergy report, a known allergen with a bare score is a result."""
    names = list(split_allergen_names(result.item.name, accepts_unknown=False))
    is_allergen = names == [result.item.name.lower()] and result.item.unit != "%"
    return replace(result, is_evident=True) if is_allergen and _is_score(result) else result


def _select_unlabeled(readings: Sequence[_Reading]) -> list[_Reading]:
    """Keep the evident results of a table with no known header, and the rows among them."""
    evident = sorted(row.row_index for row, result in readings if result.is_evident)
    if len(readings) < 2 or 3 * len(evident) < len(readings):
        return []
    return [
        (row, result)
        for row, result in readings
        if evident[0] <= row.row_index <= evident[-1]
        or (result.has_value and (result.item.unit or result.item.range_high))
        or (result.has_value and row.row_index in (evident[0] - 1, evident[-1] + 1))
    ]


def _find_section_headings(row: Row) -> list[Cell]:
    return [
        cell
        for cell in row.cells
        if len(cell.words) <= _MAX_HEADING_WORD_COUNT
        and (_BLOOD_HEADING.search(cell.text) or _URINE_HEADING.search(cell.text))
        and not find_analyte(cell.text)
    ]


def _is_in_urinalysis(row: ResultRow, headings: dict[int, list[Cell]]) -> bool:
    """Go by the nearest heading above. Of two side by side, take the one over this table."""
    indexes = list(headings)
    if not (count_above := bisect_right(indexes, row.row_index)):
        return False
    right = max(word.right for word in row.words)
    cells = headings[indexes[count_above - 1]]
    heading = max(cells, key=lambda cell: (cell.left < right, cell.left))
    return not _BLOOD_HEADING.search(heading.text)


def _add_stated_unit(results: list[LabResult], text: str, *, is_from_ocr: bool) -> list[LabResult]:
    """Give a panel's scores the unit that only a note names."""
    if any(result.item.unit for result in results if not result.item.analyte_id):
        return results
    phrases = (phrase for match in _STATED_UNIT.finditer(text) for phrase in match.groups())
    units = (match_listed_unit(phrase, is_from_ocr=is_from_ocr) for phrase in phrases)
    update = {"unit": next(filter(None, units), None)}
    return [
        replace(result, item=result.item.model_copy(update=update)) if _is_score(result) else result
        for result in results
    ]


def _is_score(result: LabResult) -> bool:
    item = result.item
    is_number = re.fullmatch(r"[<>]?[\d.]+", item.value) is not None
    return is_number and not item.analyte_id and item.value != str(result.allergy_class)
