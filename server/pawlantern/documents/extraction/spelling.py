"""Repairs OCR's usual confusions in the words on which allergies and vaccines depend."""

import re
from collections.abc import Sequence
from dataclasses import replace

from pawlantern.documents.layout import Cell, Row, Word

_VOCABULARY = (
    "allergy allergies allergic allergen allergens reaction reactions positive negative borderline"
    " equivocal penicillin amoxicillin ampicillin cephalexin cefalexin cefovecin carprofen"
    " meloxicam"
    " enrofloxacin metronidazole doxycycline clindamycin ivermectin sulfonamides chicken beef lamb"
    " wheat corn rice milk dairy salmon venison rabbit duck pork barley fish pollen mite mites"
    " vaccine vaccines vaccination vaccinated rabies bordetella leptospirosis distemper parvovirus"
    " influenza leukemia nobivac versican eurican canigen tricat imrab given administered weight"
    " veterinary animal hospital clinic collected invoice"
)
_SPECK = re.compile(
    r"^[_‘]+(?=\w\w)|^\.(?=[a-zA-Z]{2})|^\|(?=20\d\d)|(?<=[^\W_]{2})_+$|(?<=\w[,:])[.,]$"
)
_LOOKALIKES = str.maketrans("i1|!0c5", "lllloes")
# The Australian vaccines "C5" and "F5" are too short for OCR to tell "5" from "S".
_MISREAD_CODE = re.compile(r"(?i)[cf][s$§]")
_CODE_COLUMN = re.compile(r"(?i)[cf][3-7s$§]|vaccin(?:e|ation)s?(?: type| given)?")


def _fold(word: str) -> str:
    return word.lower().replace("rn", "m").replace("vv", "w").translate(_LOOKALIKES)


_WORDS_BY_SHAPE = {_fold(word): word for word in _VOCABULARY.split()}


def repair_spelling(rows: Sequence[Row]) -> list[Row]:
    """Correct "Penicil1in", "Rables" and "due_". The text of a PDF is left as printed."""
    return [
        replace(row, cells=tuple(_repair_cell(cell, rows, index) for cell in row.cells))
        if row.cells[0].is_from_ocr
        else row
        for index, row in enumerate(rows)
    ]


def _repair_cell(cell: Cell, rows: Sequence[Row], row_index: int) -> Cell:
    """Outside a column of vaccines, "FS" is a spayed female."""
    if _MISREAD_CODE.fullmatch(cell.text):
        above = (c for row in reversed(rows[:row_index]) for c in row.cells if c.overlaps(cell))
        if _CODE_COLUMN.fullmatch(next(above, Cell(())).text):
            return Cell((replace(cell.words[0], text=f"{cell.text[0].upper()}5"),))
    return Cell(tuple(map(_repair_word, cell.words)))


def _repair_word(word: Word) -> Word:
    word = replace(word, text=_SPECK.sub("", word.text))
    match = re.fullmatch(r"([(\"']*)(\w[\w|!]*\w)([).,:;!?]*)", word.text)
    spelling = _WORDS_BY_SHAPE.get(_fold(match[2])) if match else None
    if match is None or spelling is None or spelling == match[2].lower():
        return word
    capital_count = sum(map(str.isupper, match[2]))
    if capital_count > len(spelling) / 2:
        spelling = spelling.upper()
    elif not match[2][0].islower():
        spelling = spelling.capitalize()
    return replace(word, text=f"{match[1]}{spelling}{match[3]}")
