"""Reads the name of a test, and repairs it if OCR misread a known one."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Hamming
from rapidfuzz.utils import default_process

from pawlantern.clinical.lab_values import find_analyte, load_analytes
from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import clean_name, compile_words, count_letters
from pawlantern.documents.extraction.units import match_listed_unit
from pawlantern.documents.layout import Cell

_MAX_WORD_COUNT = 6
_MAX_WORD_COUNT_IN_TABLE = 10
_NOT_A_TEST = compile_words(
    r"^(?:(?:body )?weight|wt|age|page|patient|pet|owner|client|species|breed|sex|gender|tel|phone"
    r"|fax|accession|account|lab (?:ref|id|no)|date|dob|born|key|legend|class|scale|comments?"
    r"|notes?|range$|method|allergies|submitted|address|chart|status|operator|requisition"
    r"|analy[sz]er|software|interpretation|reference|printed|doctor|microchip|id|order|sample"
    r"|specimen|results?|scores?|negative|positive|borderline|equivocal|total$|subtotal|vat|tax"
    r"|gst|discount|animal$|name|(?:very|strong|high|weak|mild|moderate|low)(?:ly)?$)"
    r"|stage|lot|serial"
)
_NAME_WITH_UNIT = re.compile(
    r"(.+?),?(?: ?[(\[]([^()]+)[)\]]| (\S*/\S+|fL|pg|s|sec|mmHg|kPa))[:. ]*"
)
_MIN_FUZZY_LENGTH = 7
# Characters that OCR confuses get one spelling.
_LOOKALIKES = str.maketrans("i1|0e5$8", "lllocssb")
_MISREAD_NAMES = {"kk": "K", "14": "T4", "ege": "Egg", "com": "Corn", "ca": "Ca"}
# A bullet or an arrow before a name reads as one letter or digit.
_MARKER = re.compile(r"^[a-z\d] (?=[A-Z])")


def read_name(cell: Cell) -> tuple[str, str | None]:
    """Return the name, and the unit of one such as "ALT (U/L)"."""
    text, unit = _split_unit(cell)
    return _correct_name(clean_name(text)) if cell.is_from_ocr else clean_name(text), unit


def is_test_name(name: str, *, is_in_table: bool) -> bool:
    is_short = len(name.split()) <= (_MAX_WORD_COUNT_IN_TABLE if is_in_table else _MAX_WORD_COUNT)
    is_text = count_letters(name) > 0 and not find_printed_dates(name)
    return is_short and is_text and not _NOT_A_TEST.search(name)


def _split_unit(cell: Cell) -> tuple[str, str | None]:
    last_line = [
        word for word in cell.words if word.baseline > cell.words[-1].baseline - word.height
    ]
    unit = match_listed_unit(Cell(tuple(last_line)).text, is_from_ocr=cell.is_from_ocr)
    # Only on a line of its own is any unit one. In "Neutrophils %" the sign is part of the name.
    if unit not in (None, "ratio") and len(last_line) < len(cell.words):
        return Cell(cell.words[: -len(last_line)]).text, unit
    match = _NAME_WITH_UNIT.fullmatch(cell.text)
    unit = match_listed_unit(match[2] or match[3], is_from_ocr=cell.is_from_ocr) if match else None
    return (match[1], unit) if match and unit not in (None, "ratio") else (cell.text, None)


def _correct_name(name: str) -> str:
    """Return the known name that differs from `name` only as OCR's mistakes do, or else `name`."""
    name = _MARKER.sub("", name)
    if name.lower() in _MISREAD_NAMES and not (name.isupper() and find_analyte(name)):
        return _MISREAD_NAMES[name.lower()]
    is_long = len(name) >= _MIN_FUZZY_LENGTH
    match = process.extractOne(
        _fold_name(name), _index_names(), scorer=Hamming.distance, score_cutoff=int(is_long)
    )
    if match is None:
        return name
    known: str = match[2]
    if len(name) <= 2 and not name.isupper():
        return known
    # A longer or shorter name, such as a plural, is no misreading.
    is_misread = default_process(known) != default_process(name) and len(match[0]) == len(
        _fold_name(name)
    )
    if not is_misread or (find_analyte(name) and not is_long):
        return name
    return known.upper() if name.isupper() and len(name) > 2 else known


@cache
def _index_names() -> dict[str, str]:
    """Map each known name to its folded spelling."""
    analytes = load_analytes().values()
    names = (name for analyte in analytes for name in (analyte.name, *analyte.aliases))
    return {name: _fold_name(name) for name in names}


def _fold_name(name: str) -> str:
    return name.lower().replace("rn", "m").translate(_LOOKALIKES)
