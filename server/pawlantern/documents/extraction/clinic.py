"""Finds the practice's name, which is not the laboratory's."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.patterns import (
    clean_name,
    compile_words,
    count_letters,
    find_cell_below,
    find_labeled_values,
)
from pawlantern.documents.layout import Cell, Row

_LABEL = re.compile(
    r"(?:(?:submitting|requesting|ordering|issuing|veterinary|vet)\s*)?"
    r"(?:clinic|practice|hospital|facility|account|praxis|praktijk)(?:\s*name)?\s*(?::|$)"
    r"|(?:(?:submitted|requested|ordered|issued|sent|dispensed|administered)\s*(?:by|at)"
    r"|submitter|einsender)\b:?",
    re.IGNORECASE,
)
_ANIMAL_WORDS = compile_words(
    r"veterinar\w+|vets?|animals?|pets?|cats?|feline|canine|paws?|companion|spca|humane"
    r"|dieren\w+|\w*tier(?:arzt|klinik|praxis|ärzt)\w*|v[ée]t[ée]rinaires?|vetcare|petcare"
)
_PREMISES_WORDS = compile_words(
    r"hospital|clinic|cent(?:er|re)|surgery|surgeons|practice|care|group|associates|services"
    r"|specialists|referrals|partners|society|vets|veterinary$|vet$|doctors|\w*klini\w+|\w*praxis"
    r"|\w*praktijk|clinique|cl[íi]nica|cabinet|dierenarts\w*|vetcare|petcare|health|wellness|er|emergency"
    r"|dentistry|dermatology|cardiology|oncology|medicine"
)
_LABORATORY_WORDS = compile_words(
    r"labs?|labor\w*|diagnostics?|pathology|idexx|antech|insurance|college|school"
)
_NOT_A_NAME = compile_words(
    r"invoice|receipt|certificate|records?|reports?|results?|instructions|summary|history|card"
    r"|statement|estimate|passport|panel|profile|exam\w*|fee|consult\w*|signature|stamp|please"
    r"|your|our|is|are|was|vaccin\w+|page|name|notes?|plan|owner|patient|client|species|home care"
    r"|veterinary surgeon|urinalysis|chemistry|h\w+matology|prescription|rechnung|factuur|discharge"
    r"|after|before"
)
_PERSON = compile_words(r"dr|dvm|vmd|mrcvs|bvsc|mr|mrs|ms")
_OTHER_PRACTICE = compile_words(r"referring|referred by|regular vet\w*|primary care|previous|rdvm")
_PREFIX = re.compile(
    r"^(?:.*:(?=.*\w)|.*\b(?i:choosing|visiting|trusting|call|contact)\b"
    r"|(?:.*\b[a-z]+ |\w+ |^)(?:[Ff]rom|at|by|to)\b)\s*"
)
_SEPARATOR = re.compile(
    r"\s*(?:[,|•·!(]|\s[-–—*+]\s|\s(?:at |on )?(?=[\d(])|\s(?=to |today|for (?:your|an?) )"
    r"|\s(?=#\d)|\s(?=[A-Z]\w+: [\d(])"
    r"|\b(?:Tel|Phone|Ph)\b|\.\s*$)\s*"
)
_MAX_NAME_WORD_COUNT = 8
_LETTERHEAD_ROW_COUNT = 4
_ADDRESS = re.compile(r"\d+\w? [A-Z][a-z]+ |[a-z] \d+\w?,|\d{3}[- ]\d{3,4}")


def find_clinic(rows: Sequence[Row]) -> Cell | None:
    """Return a labeled practice, else the text most like a practice's name, else the letterhead."""
    for value in find_labeled_values(rows, _LABEL):
        for name in _split_names(value):
            if _score_name(name.text) > 0:
                return name
    candidates = [
        (score + 1 / (1 + row_index) - bool(_OTHER_PRACTICE.search(row.text)), name)
        for row_index, row in enumerate(rows)
        for cell in row.cells
        for name in _split_names(_join_wrapped_name(rows, row_index, cell))
        if (score := _score_name(name.text)) > (1 if row_index >= _LETTERHEAD_ROW_COUNT else 0)
    ]
    if candidates:
        return max(candidates, key=lambda candidate: candidate[0])[1]
    return _find_plain_name(rows)


def format_clinic(name: Cell) -> str:
    text = clean_name(_PREFIX.sub("", name.text))
    return " ".join(map(str.capitalize, text.split())) if text.isupper() else text


def _split_names(cell: Cell) -> list[Cell]:
    """Return the parts of a cell that has a label, an address or a greeting around a name."""
    names, start = [], 0
    for end, next_start in [*(m.span() for m in _SEPARATOR.finditer(cell.text)), (None, 0)]:
        part = cell.text[start:end]
        prefix = _PREFIX.match(part)
        name = cell.slice_text(start + (prefix.end() if prefix else 0), start + len(part))
        if count_letters(name.text) >= 4:
            names.append(name)
        start = next_start
    return names


def _join_wrapped_name(rows: Sequence[Row], row_index: int, cell: Cell) -> Cell:
    """Join a letterhead such as "Oak Ridge" over "Animal Hospital"."""
    is_joinable = row_index < _LETTERHEAD_ROW_COUNT or cell.text.endswith(("Veterinary", "Animal"))
    below = find_cell_below(rows, row_index, cell) if is_joinable else None
    if below and _is_generic(below.text) and not _NOT_A_NAME.search(cell.text):
        is_complete = _PREMISES_WORDS.search(cell.text) and _ANIMAL_WORDS.search(cell.text)
        if not is_complete or cell.text.endswith("Veterinary"):
            return Cell(cell.words + below.words)
    return cell


def _is_generic(text: str) -> bool:
    remainder = _ANIMAL_WORDS.sub("", _PREMISES_WORDS.sub("", text))
    return remainder != text and count_letters(re.sub(r"(?i)medical|emergency", "", remainder)) < 3


def _score_name(text: str) -> int:
    """Count the kinds of word, animal and premises, that mark `text` as a practice's name."""
    if not _is_name(text) or _is_generic(text):
        return 0
    return bool(_ANIMAL_WORDS.search(text)) + bool(_PREMISES_WORDS.search(clean_name(text)))


def _is_name(text: str) -> bool:
    words = text.split()
    lower_case_count = sum(word[0].islower() and len(word) > 3 for word in words)
    is_excluded = _NOT_A_NAME.search(text) or _LABORATORY_WORDS.search(text)
    return len(words) <= _MAX_NAME_WORD_COUNT and lower_case_count <= 1 and not is_excluded


def _find_plain_name(rows: Sequence[Row]) -> Cell | None:
    """Find a name with no veterinary word in it: a labeled one, or a letterhead over an address."""
    values = [value for value in find_labeled_values(rows, _LABEL) if ":" not in value.text]
    for row_index, row in enumerate(rows[:_LETTERHEAD_ROW_COUNT]):
        for cell in row.cells:
            below = find_cell_below(rows, row_index, cell)
            if below and _ADDRESS.search(below.text) and cell.height > 1.1 * below.height:
                values.append(cell)
    names = (
        name for value in values if not _PERSON.search(value.text) for name in _split_names(value)
    )
    return next((name for name in names if _is_name(name.text) and " " in name.text), None)
