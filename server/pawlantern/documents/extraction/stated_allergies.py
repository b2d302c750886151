"""Finds allergies that a document states in a field or a sentence."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain, pairwise

from pawlantern.documents.extraction.allergen_names import (
    DENIAL,
    KNOWN_ALLERGEN,
    SUSPICION,
    is_other_label,
    split_allergen_names,
)
from pawlantern.documents.extraction.patterns import compile_words, find_cell_below
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import Allergy

_FIELD_LABEL = re.compile(
    r"(?:^|(?<=[.:|] )|(?=[\w /&()]{0,40}[:?])\b)"
    r"(?:(?:known|confirmed|drug|food|medication|alerts?|warnings?|and|or)[ /&]*)*"
    r"(?:allerg(?:ies|y|ie[ëe]?n)|allergic(?=:)|alergias|adverse (?:drug )?reactions?|sensitivities"
    r"|(?:known|confirmed) allergens?)"
    r"(?: ?(?:/|&|and|or) ?(?:alerts?|sensitivities|intolerances|warnings?"
    r"|(?:adverse )?(?:drug )?reactions?)| alerts?| history| status| on file| ?\([^)]*\)(?=:))?"
    r"\s*(?:\??:|\?|$|\s[-–]\s)",
    re.IGNORECASE,
)
_ALLERGIC_TO = re.compile(
    r"\b(?:allergic(?: reactions?)?|allerg(?:y|ies)|hypersensitiv\w+|anaphyla\w+(?: reaction)?"
    r"|adverse (?:\w+ )?reactions?) ?(?:\bto\b:?|\(|include\b|(?=other than|except|apart from))"
    r"\s*(?=(?P<names>[^.;:!]+))",
    re.IGNORECASE,
)
# "Verdantis Allergy" and "Penicillin allergy" have one form, so this one needs a known allergen.
_NAMED_ALLERGY = re.compile(
    rf"\b(?P<names>(?:{KNOWN_ALLERGEN}(?:,? and |, | ?[/&] ?))*{KNOWN_ALLERGEN})"
    r"(?: protein| food)? ?(?:allerg(?:y|ies)|hypersensitivity)\b"
    r"(?! (?:panel|test|screen|diet|to\b))",
    re.IGNORECASE,
)
# These phrases also describe other things, so the name must be a known allergen.
_KNOWN_NAMES = rf"(?P<names>(?:{KNOWN_ALLERGEN}(?:,? and |, ))*{KNOWN_ALLERGEN})\b"
_INDIRECT_MENTIONS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"\b(?:previous|prior|severe|history of) reactions? to {_KNOWN_NAMES}",
        rf"\b{_KNOWN_NAMES}-allergic\b(?! \w)",
        rf"\ballergy (?:test\w*|panel) (?:was|is|came back) positive (?:for|to) {_KNOWN_NAMES}",
    )
]
_REASON_TO_AVOID = re.compile(
    rf"\b(?:avoid|not (?:give|feed|use)|no) {_KNOWN_NAMES}"
    r"\W+(?:(?:because|as|since) )?(?:s?he is )?allergic(?: to (?:it|them))?\W*$",
    re.IGNORECASE,
)
_LIST_ENTRY = re.compile(rf"(?:[-•*·+«»e]|\d[.)]) |(?={KNOWN_ALLERGEN}\b)", re.IGNORECASE)
_TABLE_HEADER = compile_words(r"^(?:allergen|substance|agent|drug|item)s?$")
_GENERAL_STATEMENT = compile_words(
    r"if|whether|unless|can|watch|monitor|signs of|risk|common\w*|some|many|pets|dogs|cats|animals"
    r"|patients|people|persons?|anyone|owner(?:['’]s \w+)? (?:is|has)|son|daughter|child|husband"
    r"|wife|partner|littermate|sibling|housemate|in case|test(?:ed|ing)? for|check for|such as"
    r"|contra-?indicat\w+"
)
_CLAUSE_BOUNDARY = re.compile(
    r"  |\b(?:but|however|although|though|because|while)\b|\b(?:as|since) (?=s?he\b)"
    r"|\band (?=(?:s?he )?(?:is|has)\b|an?\b|no\b)|, (?=s?he\b|no\b)",
    re.IGNORECASE,
)
_FOLLOW_UP_LABEL = re.compile(r"(?i)(?:if (?:yes|so)|please (?:list|specify))[\w, ]*[:?]")
_OPEN_LIST = re.compile(r"(?:,|\band|\bto)$")
_MAX_TABLE_ROW_DISTANCE = 3.6


def find_stated_allergies(rows: Sequence[Row]) -> list[Allergy]:
    lists = [*_iterate_field_values(rows), *_iterate_sentence_mentions(rows)]
    names = dict.fromkeys(name for text in lists for name in split_allergen_names(text))
    return [Allergy(name=name, is_from_blood_panel=False) for name in names]


def _iterate_field_values(rows: Sequence[Row]) -> Iterator[str]:
    for row_index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            for label in _FIELD_LABEL.finditer(cell.text):
                phrase = re.split(r"[.:;,]", cell.text[: label.start()])[-1].split()[-2:]
                if re.search(r"(?i)\bno\b", " ".join(phrase)) or any(map(SUSPICION.search, phrase)):
                    continue
                # "Any allergies?" is a form's question, and "Food allergy?" is a vet's doubt.
                if "?" in label[0] and not re.search(r"(?i)\b(?:any|known|have)\b", cell.text):
                    continue
                if follow_up := _find_follow_up(rows, row_index, cell):
                    yield follow_up
                elif cell.text[label.end() :].strip():
                    value = _join_wrapped_list(rows, row_index, cell)[label.end() :].strip()
                    yield re.sub(r"(?<![;,])\s\w+:.*", "", value)
                else:
                    yield from _find_field_value(rows, row_index, cell_index)


def _find_follow_up(rows: Sequence[Row], row_index: int, question: Cell) -> str | None:
    """Return the answer to "If yes, please list:" under a form's question about allergies."""
    below = find_cell_below(rows, row_index, question)
    label = _FOLLOW_UP_LABEL.match(below.text) if below else None
    return below.text[label.end() :] if below and label else None


def _join_wrapped_list(rows: Sequence[Row], row_index: int, cell: Cell) -> str:
    below = find_cell_below(rows, row_index, cell)
    is_open = _OPEN_LIST.search(cell.text) or cell.text.count("(") > cell.text.count(")")
    if below and (is_open or re.match(r"[a-z]{2}|\(", below.text)) and ":" not in below.text:
        return f"{cell.text} {below.text}"
    return cell.text


def _find_field_value(rows: Sequence[Row], row_index: int, cell_index: int) -> Iterator[str]:
    """Yield the cell beside a bare label or, under a header or heading, the cells below it."""
    cells = rows[row_index].cells
    label = cells[cell_index]
    beside = cells[cell_index + 1] if cell_index + 1 < len(cells) else None
    if beside and not _is_label(beside) and (label.text.endswith(":") or not _is_header(cells)):
        yield _join_wrapped_list(rows, row_index, beside)
        yield from _iterate_entries_below(rows, row_index, beside, needs_marker=True)
    else:
        yield from _iterate_entries_below(rows, row_index, label, needs_marker=False)


def _iterate_entries_below(
    rows: Sequence[Row], row_index: int, top: Cell, *, needs_marker: bool
) -> Iterator[str]:
    """Yield a list or a table's first column. A marker is a bullet or a known allergen."""
    is_table = False
    for index, row in enumerate(rows[row_index + 1 :], start=row_index + 1):
        cell = min(filter(top.shares_column, row.cells), key=top.measure_offset, default=None)
        distance = row.measure_line_distance(rows[index - 1])
        if cell is None or distance > (_MAX_TABLE_ROW_DISTANCE if needs_marker else 6):
            return
        if _TABLE_HEADER.search(cell.text) and len(row.cells) > 1:
            is_table = True
            continue
        marker = _LIST_ENTRY.match(cell.text)
        is_entry = marker or not needs_marker or (is_table and len(row.cells) > 1)
        if not is_entry or (_is_label(cell) and not marker):
            return
        is_excluded = SUSPICION.search(row.text) or re.search(
            r"(?i)\bneg|  [<>]?\d+\b(?!/)", row.text
        )
        if not (is_table and is_excluded):
            yield _join_wrapped_list(rows, index, cell)[marker.end() if marker else 0 :]
        needs_marker = True


def _is_label(cell: Cell) -> bool:
    name = re.split(r"[,(;]| [-–] ", re.sub(r"(?i)^yes\W+", "", cell.text))[0].strip()
    return cell.text.endswith(":") or (is_other_label(name) and not DENIAL.search(name))


def _is_header(cells: Sequence[Cell]) -> bool:
    return sum(map(_is_label, cells)) > (len(cells) + 1) / 2


def _iterate_sentence_mentions(rows: Sequence[Row]) -> Iterator[str]:
    for sentence in re.split(r"(?<=[.;!?])\s|\n", _unwrap_lines(rows)):
        if _GENERAL_STATEMENT.match(sentence):
            continue
        yield from (match["names"] for match in _REASON_TO_AVOID.finditer(sentence))
        for clause in _CLAUSE_BOUNDARY.split(sentence):
            for match in _ALLERGIC_TO.finditer(clause):
                if re.match(r"other than|except|apart from", match["names"]):
                    yield f"none {match['names']}"
                elif _is_finding(clause[: match.start()], clause[match.end() :]):
                    yield match["names"]
            patterns = (_NAMED_ALLERGY, *_INDIRECT_MENTIONS)
            for match in chain.from_iterable(pattern.finditer(clause) for pattern in patterns):
                if _is_finding(clause[: match.start()], clause[match.end() :]):
                    yield match["names"]


def _is_finding(before: str, after: str) -> bool:
    """Tell whether the words around a mention leave it a fact about this pet."""
    predicate = re.split(r"[,(]|\b(?:and (?:possibl|prob|susp|may|perh)|so |which |avoid)", after)[
        0
    ]
    is_retracted = (
        SUSPICION.search(predicate)
        or re.search(r"(?i)\?|\b(?:is|was|has|were) not|^\W*(?:no|none|negative)\b", predicate)
        or re.search(r"(?i)^ ?(?:is|are) (?:\w+ ){0,2}(?:common|rare|frequent)", after)
        or (after.startswith(" (") and SUSPICION.search(after.split(")")[0]))
    )
    subject = before.rpartition(": ")[2] if not SUSPICION.search(before) else before
    is_doubted = any(words.search(subject) for words in (DENIAL, SUSPICION, _GENERAL_STATEMENT))
    return not (is_doubted or is_retracted)


def _unwrap_lines(rows: Sequence[Row]) -> str:
    """Join a row to the previous one where it continues a sentence."""
    return rows[0].text + "".join(
        (" " if row.text[0].islower() or _OPEN_LIST.search(above.text) else "\n") + row.text
        for above, row in pairwise(rows)
    )
