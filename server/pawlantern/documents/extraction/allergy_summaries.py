"""Reads an allergy report that lists or checks allergens under a "Positive" heading."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.allergen_lexicon import starts_with_known_allergen
from pawlantern.documents.extraction.allergen_names import split_allergen_names
from pawlantern.documents.extraction.allergy_keys import parse_verdict
from pawlantern.documents.extraction.patterns import (
    LIST_MARKER,
    compile_words,
    is_check_mark,
    iterate_column,
)
from pawlantern.documents.layout import Row

_POSITIVE_HEADING = re.compile(
    r"(?:(?:(?:tested|strong(?:ly)?|high(?:ly)?|moderate(?:ly)?) )?positives?"
    r"(?: (?:allergens|foods|results|reactions|findings|to|for))?"
    r"|(?:foods|allergens|ingredients) to avoid)(?: \([^)]*\))?(?::|$)",
    re.IGNORECASE,
)
_POSITIVE_PHRASE = re.compile(
    r"(?<!if )(?<!not )\b(?:(?:tested|was|were|is|are) (?:strongly )?positive (?:for|to)"
    r"|(?<!no )elevated ige (?:\w+ ){0,3}?(?:to|for|against)) (?P<names>[^.;]+)",
    re.IGNORECASE,
)
_OTHER_HEADING = compile_words(
    r"negatives?|borderline|equivocal|positives?|key|notes?|comments?|safe|suitable|allowed"
    r"|recommend\w*|tolerated|no reaction"
)
_MAX_LIST_ROW_DISTANCE = 3.6


def find_summarized_allergens(rows: Sequence[Row]) -> list[str]:
    """Return the names under such headings. A list with no known allergen is a key or advice."""
    names: list[str] = []
    for row_index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            entries = _iterate_entries(rows, row_index, cell_index)
            listed = [name for entry in entries for name in split_allergen_names(entry)]
            if any(map(starts_with_known_allergen, listed)):
                names += listed
            for phrase in _POSITIVE_PHRASE.finditer(cell.text):
                if not re.search(
                    r"(?i)\b(?:if|who|that|when)\b[^.]*$", cell.text[: phrase.start()]
                ):
                    names += split_allergen_names(phrase["names"], accepts_unknown=False)
    return names


def _iterate_entries(rows: Sequence[Row], row_index: int, cell_index: int) -> Iterator[str]:
    cells = rows[row_index].cells
    heading = _POSITIVE_HEADING.match(cells[cell_index].text)
    if not heading:
        return
    if inline := cells[cell_index].text[heading.end() :].strip():
        yield inline
    elif cell_index == 0 and len(cells) == 2 and not _OTHER_HEADING.match(cells[1].text):
        yield cells[1].text
    elif len(cells) == 1 or sum(bool(_OTHER_HEADING.search(cell.text)) for cell in cells) > 1:
        previous = rows[row_index]
        for index, cell in iterate_column(rows, row_index, cells[cell_index]):
            row = rows[index]
            is_near = row.measure_line_distance(previous) < _MAX_LIST_ROW_DISTANCE
            if is_check_mark(cell):
                yield row.cells[0].text
            elif _OTHER_HEADING.search(cell.text) or (len(cells) == 1 and parse_verdict(row.text)):
                return
            elif cell.text[0].isdigit() and not LIST_MARKER.match(cell.text):
                continue
            elif is_near or index == row_index + 1:
                yield cell.text
                previous = row
