"""Reads the labels over the columns of a results table."""

import re
from datetime import date
from enum import Enum, auto

from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.result_tokens import TokenKind, get_cell_kind, tokenize_cell
from pawlantern.documents.extraction.table_headers import starts_with_figure
from pawlantern.documents.extraction.units import match_unit
from pawlantern.documents.layout import Cell, Row


class Role(Enum):
    PREVIOUS = auto()
    # One end of the reference range.
    LIMIT = auto()
    RANGE = auto()
    CLASS = auto()
    INTERPRETATION = auto()
    RESULT = auto()
    UNIT = auto()
    # A method, a specimen, a code, a category or a comment.
    OTHER = auto()
    NAME = auto()


# The first match decides.
_LABELS = {
    Role.PREVIOUS: compile_words(
        r"prev\w*|prior|last|earlier|past|histor\w+|baseline|change|delta|vorwert|vorige"
        r"|ant[ée]rior\w*|ant[ée]rieur\w*"
    ),
    Role.LIMIT: compile_words(
        r"(?<!/)(?:low(?:er|est)?|high(?:er|est)?|upper|min(?:imum)?|max(?:imum)?|^from$|^to$)"
        r"(?!\W*(?:low|high))"
    ),
    Role.RANGE: compile_words(
        r"ref|r[ée]f[ée]ren\w+|ranges?|interval|expected|norma?le?s?|norm(?:wert|bereich)\w*"
        r"|cut-?off|limits?|target|usuelles|adult|healthy|^canine$|^feline$"
    ),
    Role.CLASS: compile_words(r"class|klasse|grade"),
    Role.INTERPRETATION: compile_words(
        r"interp\w*|flags?|status|reactivity|assessment|h/l|abn\w*|qualifier"
    ),
    Role.RESULT: compile_words(
        r"results?|values?|scores?|current|today|latest|levels?|findings?|conc(?:entration)?|s?ige"
        r"|measured|observed|reading|found|ergebnis|(?:mess)?wert|uitslag|r[ée]sulta\w+|ea units"
        r"|^absolute$|^mic|^your (?:pet|dog|cat)"
    ),
    Role.UNIT: compile_words(r"units?|uom|einheit|eenheid|unit[ée]s?|unidad\w*"),
    Role.OTHER: compile_words(
        r"method\w*|specimen|sample|code|date|comments?|notes?|remarks?|group|category|panel"
    ),
    Role.NAME: compile_words(
        r"tests?|analytes?|param[eè]t\w+|allergens?|assay|name|item|foods?|antigen|bepaling"
        r"|organisms?|parasites?|pathogens?|untersuchung|investigation|examination|determination"
        r"|procedure|component|description|substance|analys[ei]s?|extracts?"
    ),
}
# OCR reads the first letter of "IgE" as "l".
IGE = compile_words(r"s?[il]ge")
IGG = compile_words(r"s?[il]gg4?")
# Other tables have labels of the remaining roles too.
_DISTINCTIVE_ROLES = (Role.RESULT, Role.RANGE, Role.UNIT, Role.NAME, Role.CLASS)
_MAX_LABEL_WORD_COUNT = 5


def is_result_header(row: Row, following: Row | None = None) -> bool:
    first, *others = row.cells
    if not others or find_analyte(first.text) or any(map(_is_value, row.cells)):
        return False
    date_count = sum(bool(parse_label_date(c)) and not re.search(r"[a-z]:", c.text) for c in others)
    if date_count >= max(2, len(others) - 1) and ":" not in first.text:
        return True
    if following and len(following.cells) <= len(row.cells) > 2 and _is_result_row(following):
        return True
    plain = filter(_starts_with_label, row.cells)
    roles = [role for role in map(classify_label, plain) if role in _DISTINCTIVE_ROLES]
    label_count = date_count + sum(classify_label(cell) is not None for cell in row.cells)
    return bool(roles) and (label_count >= 2 or roles[0] in (Role.RESULT, Role.NAME))


def classify_label(label: Cell | None) -> Role | None:
    if label is None or len(label.words) > _MAX_LABEL_WORD_COUNT or label.text.endswith(":"):
        return None
    return next((role for role, words in _LABELS.items() if words.search(label.text)), None)


def find_label_unit(label: Cell | None) -> str | None:
    """Return a unit that is printed once for a whole column, as in "Score (EAU)"."""
    if label is None:
        return None
    words = label.text.split()
    parts = (words[-1], " ".join(words[-2:]), *re.split(r"[(,]", label.text))
    units = (match_unit(part, is_from_ocr=label.is_from_ocr) for part in parts)
    return next((unit for unit in units if unit and unit.lower() not in ("h/l", "ratio")), None)


def parse_label_date(label: Cell | None, *, is_day_first: bool = False) -> date | None:
    """Read the date over a cumulative report's column, which may name only the month."""
    if label is None:
        return None
    for printed in find_printed_dates(label.text) or find_printed_dates(f"1 {label.text}"):
        preferred = printed.day_first if is_day_first else printed.month_first
        return preferred or printed.day_first or printed.month_first
    return None


def _is_result_row(row: Row) -> bool:
    kinds = {token.kind for cell in row.cells for token in tokenize_cell(cell)}
    is_measured = {TokenKind.NUMBER, TokenKind.RANGE} <= kinds
    return is_measured and len(row.cells) > 2 and find_analyte(row.cells[0].text) is not None


def _starts_with_label(cell: Cell) -> bool:
    """False for "Heartworm antigen", which only has a word of a label."""
    return any(words.match(cell.text) for words in _LABELS.values())


def _is_value(cell: Cell) -> bool:
    is_qualitative = get_cell_kind(cell) in (TokenKind.WORD, TokenKind.GRADE)
    return starts_with_figure(cell) or (is_qualitative and not _starts_with_label(cell))
