"""Reads medicines and their strengths from discharge notes and prescriptions."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.patterns import clean_name, compile_words, count_letters
from pawlantern.documents.extraction.result_tokens import NUMBER, normalize_number
from pawlantern.documents.extraction.table_lines import join_lines
from pawlantern.documents.extraction.tables import Column, find_tables
from pawlantern.documents.layout import Cell, Row, Word
from pawlantern.documents.reading import Item, ReviewReason

_STRENGTH = re.compile(
    rf"(?<![\w.,/-])(?P<value>{NUMBER})\s*"
    r"(?P<unit>(?:mg|mcg|[µμ]g|iu|units?|u(?=/))(?:\s?/\s?(?:m[l1i]|kg|g))?|%|m[l]|g)(?![a-z/])",
    re.IGNORECASE,
)
_NAME = re.compile(r"(?:[^\W\d][\w/'-]*[ ,:-]*){1,4}(?:\([^)]*\)[ ,:-]*)?$")
_LEAD_IN = re.compile(
    r"^.*\b(?:give|given|gave|start(?:ed)?(?: on)?|continue|administer(?:ed)?|prescribed"
    r"|recommend(?:ed)?|suggest|add(?:ed)?|begin|began|refill(?:ed)?|have"
    r"|increased?|reduced?|takes|taking"
    r"|dispensed?|received|rx|with|and|of|on|then|plus|medications?|medicine|drug|treatment)\b\W*",
    re.IGNORECASE,
)
# The words of a sentence or of an instruction.
_NOT_A_MEDICINE = compile_words(
    r"give|take|apply|inject|instill|feed|offer|draw|use|by|mouth|every|daily|weight|dose|strength"
    r"|qty|quantity|each|per|total|to|is|was|has|had|he|she|it|we|you|not|up|in|or|about|around"
    r"|approximately|at|for|the|vat|tax|discount|than|max\w*|lost|gained|weigh\w+|volume"
    r"|mg|ml|food|water|dehydrat\w+|pcv|spo2|^(?:tablets?|capsules?|chews?|directions)"
)
# "Famotidine: give 10 mg" and "Morning: give 10 mg" differ only in the ending of a drug's name.
_DOSE_LEAD_IN = re.compile(
    r"(\w{4}(?:ine?|ide|ole?|one|an|am|il|ant|fen|ib))(?: at(?: a dose of)?|\W+give)\W*$",
    re.IGNORECASE,
)
# The words of a cell that can stand between a name and its strength.
_FORM_OR_LABEL = compile_words(
    r"oral|chewable|flavou?red|eye|ear|ophthalmic|otic|topical|tablets?|tabs?|capsules?|caps?"
    r"|chews?|suspension|solution|liquid|injection|injectable|inj|drops|ointment|cream|strength"
    r"|concentration|dos(?:e|age)|form"
)
_NAME_SUFFIX = re.compile(
    r"(?i)(?:\b(?:(?:oral |chewable )?(?:tablets?|tabs?|capsules?|caps?)|strength)\b|[\s,:(–—-])+$"
)
_NAME_LABEL = compile_words(
    r"^(?:name of )?(?:medications?|medicines?|drugs?|products?|rx|treatments?)"
)
_MAX_NAME_ROW_DISTANCE = 4


def find_medications(rows: Sequence[Row], paragraphs: Sequence[Row]) -> list[Item]:
    """`rows` has the printed lines, and `paragraphs` the same text with wrapped lines joined."""
    items: dict[str, Item] = {}
    used_words: set[Word] = set()
    for before, cell, match in (*_iterate_table_strengths(rows), *_iterate_strengths(paragraphs)):
        strength = cell.slice_text(*match.span())
        if strength.words[0] not in used_words and (name := _parse_name(before)):
            used_words.add(strength.words[0])
            item = Item(
                name=name,
                value=normalize_number(re.sub(r",(?=\d{3})", "", match["value"])),
                unit=_format_unit(match["unit"]),
                review_reason=ReviewReason.UNCLEAR_TEXT if strength.is_unclear else None,
            )
            items.setdefault(name.lower(), item)
    return list(items.values())


def _iterate_strengths(rows: Sequence[Row]) -> Iterator[tuple[str, Cell, re.Match[str]]]:
    """Yield (the text that may end in a medicine's name, cell, match) for each strength."""
    for index, row in enumerate(rows):
        for cell_index, cell in enumerate(row.cells):
            start = 0
            for match in _STRENGTH.finditer(cell.text):
                texts = [cell.text[start : match.start()]]
                if not start:
                    texts += (other.text for other in reversed(row.cells[:cell_index]))
                    texts += _find_text_above(rows, index)
                start = match.end()
                names = (text for text in texts if count_letters(_FORM_OR_LABEL.sub("", text)))
                yield next(names, ""), cell, match


def _iterate_table_strengths(rows: Sequence[Row]) -> Iterator[tuple[str, Cell, re.Match[str]]]:
    """Yield (name, cell, match) for each row of a table that has a column of strengths."""
    for table in find_tables(rows, _is_header):
        names = next((column for column in table if _NAME_LABEL.search(column.label_text)), None)
        strengths = next(filter(_has_strength, table), None)
        if names and strengths and strengths is not names:
            anchors = {i: cell for i, cell in strengths.cells.items() if _STRENGTH.match(cell.text)}
            for index, name in join_lines(table, names, anchors).items():
                yield name.text, anchors[index], next(_STRENGTH.finditer(anchors[index].text))


def _has_strength(column: Column) -> bool:
    return any(_STRENGTH.search(cell.text) for cell in column.cells.values())


def _is_header(row: Row, _following: Row | None) -> bool:
    has_label = any(_NAME_LABEL.search(cell.text) for cell in row.cells)
    return has_label and len(row.cells) > 1 and not re.search(r"[\d:]", row.text)


def _find_text_above(rows: Sequence[Row], index: int) -> list[str]:
    """Return the line above a strength that starts its own line, as on a pharmacy label."""
    above = rows[index - 1]
    is_near = index > 0 and rows[index].measure_line_distance(above) < _MAX_NAME_ROW_DISTANCE
    is_name = len(above.cells) <= 2 and not _STRENGTH.search(above.text)
    return [above.cells[0].text] if is_near and is_name else []


def _parse_name(text: str) -> str | None:
    match = _NAME.search(_DOSE_LEAD_IN.sub(r"\1", _NAME_SUFFIX.sub("", text)))
    if not match:
        return None
    phrase = re.sub(r"^(?:.*[:,] (?=\w)|[eo] )", "", re.sub(r"\(.*", "", match[0]))
    name = re.sub(r"^(?:[a-z]+ )+(?=[A-Z][a-z]{3})", "", clean_name(_LEAD_IN.sub("", phrase)))
    return name if len(name) > 3 and not _NOT_A_MEDICINE.search(name) else None


def _format_unit(unit: str) -> str:
    return re.sub(r"m[l1i]$", "mL", unit.lower().replace(" ", "")).replace("iu", "IU")
