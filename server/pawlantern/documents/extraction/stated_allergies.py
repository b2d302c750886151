"""Finds allergies that a document states in a field or a sentence."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.patterns import compile_words, find_cell_below
from pawlantern.documents.layout import Cell, Row
from pawlantern.documents.reading import Allergy

_FIELD_LABEL = re.compile(
    r"(?<!no )(?<!no known )(?:^|(?<=[.:|] )|(?=[\w /]{0,32}:)\b)"
    r"(?:(?:known|drug|food|medication)[ /]*)*"
    r"(?:allerg(?:ies|y|ie[ëe]?n)|adverse (?:drug )?reactions?|sensitivities)"
    r"(?: ?(?:/|&|and) ?(?:alerts?|sensitivities|(?:adverse )?reactions?|warnings?)| alerts?)?"
    r"\s*(?::|$|\s[-–]\s)",
    re.IGNORECASE,
)
_ALLERGIC_TO = re.compile(
    r"\b(?:allergic(?: reactions?)?|allerg(?:y|ies)|hypersensitiv\w+|anaphyla\w+(?: reaction)?"
    r"|adverse (?:\w+ )?reactions?) ?(?:to\b|\()\s*(?P<names>[^.;:!]+)",
    re.IGNORECASE,
)
# "Verdantis Allergy" and "Penicillin allergy" have one form, so this one needs a known allergen.
_ALLERGEN = (
    r"(?:chicken|poultry|beef|lamb|pork|turkey|duck|rabbit|venison|fish|salmon|tuna|shellfish|eggs?"
    r"|dairy|milk|lactose|wheat|gluten|grains?|corn|soya?|rice|barley|oats?|potato|peas?|peanuts?"
    r"|(?:grass |tree )?pollen|grass|(?:house )?dust mites?|mou?ld|(?:bee|wasp)(?: stings?)?|latex"
    r"|sulfa|sulph?onamides?|sulfonamides?|nsaids?|ce[fp]\w+|\w+(?:cillin|mycin|floxacin|cycline"
    r"|profen|oxicam|azole|caine|ectin|laner)s?|clavamox|convenia|rimadyl|metacam|morphine)"
)
_NAMED_ALLERGY = re.compile(
    rf"\b(?P<names>(?:{_ALLERGEN}(?:,? and |, | ?[/&] ?))*{_ALLERGEN})"
    r"(?: protein)? ?allerg(?:y|ies)\b"
    r"(?! (?:panel|test|screen|diet|to\b))",
    re.IGNORECASE,
)
_LIST_ENTRY = re.compile(rf"[-•*·+«»e] |(?={_ALLERGEN}\b)", re.IGNORECASE)
_NOT_A_FINDING = compile_words(
    r"no|not|none|nil|never|denies|without|negative|nk[df]?a|n/a|unknown|if|whether|unless|may"
    r"|might|can|could|possibl[ey]|suspect\w*|rul(?:ed?|ing) out|r/o|watch|monitor|signs of|risk"
    r"|common\w*|some|many|pets|dogs|cats|animals|\w+n['’]t|owner(?:['’]s \w+)? is|son|daughter"
    r"|child|husband|wife|unlikely|differentials?|keine|geen"
)
_NOT_AN_ALLERGEN = compile_words(
    r"^(?:an?|the|this|these|any|his|her|its|of|for|and|or|with|has|known|food|foods|drugs?|skin"
    r"|seasonal|environmental|medications?|contact|yes|other|see \w+|\w+ (?:file|record)|reported"
    r"|noted|recorded|listed|true|severe|mild|confirmed|chronic|owner|patient|pet|client|breed|sex"
    r"|weight|species|age|dob|date|diagnosis|history|vaccines?|plan|alerts?|colou?r|microchip)$"
)
_TRAILING_REMARK = re.compile(
    r"\s(?:[-–—]|in|on|at|as|since|with|which|so|but|after|that|per|was|is|has|confirmed|causes?"
    r"|caused|diagnosed|do|please|avoid|should|must)(?:\s.*|$)",
    re.IGNORECASE,
)
_INSTRUCTION = compile_words(r"^(?:so|do|please|avoid|should|must|which|but|we|he|she|it|use|feed)")
_REACTION = compile_words(r"hives|swelling|vomiting|rash|itch\w*|diarrh\w+|pruritus|urticaria")
_MAX_NAME_WORD_COUNT = 3


def find_stated_allergies(rows: Sequence[Row]) -> list[Allergy]:
    lists = [*_iterate_field_values(rows), *_iterate_sentence_mentions(rows)]
    names = dict.fromkeys(name for text in lists for name in _split_names(text))
    return [Allergy(name=name, is_from_blood_panel=False) for name in names]


def _iterate_field_values(rows: Sequence[Row]) -> Iterator[str]:
    for row_index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            for label in _FIELD_LABEL.finditer(cell.text):
                if re.search(r"(?i)\bno\b[^.]*$", cell.text[: label.end()]):
                    continue
                if remainder := cell.text[label.end() :].strip():
                    yield re.sub(r"\s\w+:.*", "", remainder)
                else:
                    yield from _find_field_value(rows, row_index, cell_index)


def _find_field_value(rows: Sequence[Row], row_index: int, cell_index: int) -> Iterator[str]:
    """Yield the cell beside a bare label or, under a header or heading, the cells below it."""
    cells = rows[row_index].cells
    label = cells[cell_index]
    beside = cells[cell_index + 1] if cell_index + 1 < len(cells) else None
    if beside and not _is_label(beside) and (label.text.endswith(":") or not _is_header(cells)):
        yield beside.text
        return
    for index in range(row_index, len(rows) - 1):
        below = find_cell_below(rows, index, label)
        entry = _LIST_ENTRY.match(below.text) if below else None
        if below is None or _is_label(below) or (index > row_index and not entry):
            return
        yield below.text[entry.end() :] if entry else below.text


def _is_label(cell: Cell) -> bool:
    return cell.text.endswith(":") or bool(_NOT_AN_ALLERGEN.search(cell.text))


def _is_header(cells: Sequence[Cell]) -> bool:
    return len(cells) > 2 and all(_is_label(c) or _FIELD_LABEL.search(c.text) for c in cells[:2])


def _iterate_sentence_mentions(rows: Sequence[Row]) -> Iterator[str]:
    for sentence in re.split(r"(?<=[.;!?])\s|\n", _unwrap_lines(rows)):
        for match in _ALLERGIC_TO.finditer(sentence):
            if not _is_doubted(sentence, match.start()):
                yield match["names"].split("  ")[0]
        for match in _NAMED_ALLERGY.finditer(sentence):
            if not _is_doubted(sentence, match.end()):
                yield match["names"]


def _is_doubted(sentence: str, position: int) -> bool:
    clause = re.split(r"  |\bbut\b", sentence[:position])[-1]
    is_retracted = re.search(
        r"(?i)ruled out|unlikely|suspected|not confirmed|\?", sentence[position:]
    )
    return bool(_NOT_A_FINDING.search(clause) or is_retracted)


def _unwrap_lines(rows: Sequence[Row]) -> str:
    """Join a row to the previous one where it continues a sentence."""
    return "".join((" " if row.text[0].islower() else "\n") + row.text for row in rows)


def _split_names(text: str) -> Iterator[str]:
    if re.search(r"(?i)allergic|allerg\w+ to", text):
        return
    first_sentence = re.split(r"\.(?:\s|$)", re.sub(r"\(.*?\)|\)(?:.*)", "", text))[0]
    for part in re.split(r"[,;/&+]|\b(?:and|or)\b", first_sentence.lower().replace("n/a", "none")):
        if _INSTRUCTION.search(part.strip()) or _NOT_A_FINDING.search(
            _TRAILING_REMARK.sub("", part)
        ):
            return
        name = _TRAILING_REMARK.sub("", part.strip())
        name = re.sub(r"^(?:the|an?|both|also) | (?:protein|allergy)$", "", name).strip(" -*•:")
        is_name = re.fullmatch(r"[^\W\d]{3}[\w' -]*", name) and not _REACTION.search(name)
        is_short = len(name.split()) <= _MAX_NAME_WORD_COUNT
        if is_name and is_short and not _NOT_AN_ALLERGEN.search(name):
            yield name
