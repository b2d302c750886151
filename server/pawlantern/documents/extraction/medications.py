"""Reads medicines and their strengths from discharge notes and prescriptions."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.patterns import clean_name, compile_words
from pawlantern.documents.extraction.result_tokens import NUMBER, normalize_number
from pawlantern.documents.layout import Row
from pawlantern.documents.reading import Item, ReviewReason

_STRENGTH = re.compile(
    rf"(?<![\w.,/-])(?P<value>{NUMBER})\s*"
    r"(?P<unit>(?:mg|mcg|[µμ]g|iu|units?|u(?=/))(?:\s?/\s?(?:m[l1i]|kg|g))?|%|m[l]|g)(?![a-z/])",
    re.IGNORECASE,
)
_NAME = re.compile(r"(?:[^\W\d][\w/'-]*[ ,:-]*){1,4}(?:\([^)]*\)[ ,:-]*)?$")
_LEAD_IN = re.compile(
    r"^.*\b(?:give|given|gave|start(?:ed)?(?: on)?|continue|administer(?:ed)?|prescribed"
    r"|recommend(?:ed)?|suggest|add(?:ed)?|begin|began|refill(?:ed)?"
    r"|increased?|reduced?|takes|taking"
    r"|dispensed?|received|rx|with|and|of|on|then|plus|medications?|drug|treatment)\b\W*",
    re.IGNORECASE,
)
_NOT_A_MEDICINE = compile_words(
    r"give|take|apply|inject|instill|feed|offer|by|mouth|every|daily|weight|dose|strength|qty"
    r"|quantity|each|per|total|to|is|was|about|approximately|at|for|the|vat|tax|discount|than"
    r"|mg|ml|food|water|dehydrat\w+|pcv|spo2|^(?:tablets?|capsules?|chews?)"
)
# "Famotidine: give 10 mg" and "Morning: give 10 mg" differ only in the ending of a drug's name.
_DOSE_LEAD_IN = re.compile(
    r"(\w{4}(?:ine?|ide|ole?|one|an|am|il|ant|fen|ib))(?: at(?: a dose of)?|\W+give)\W*$",
    re.IGNORECASE,
)
_FORM = compile_words(r"(?:oral |chewable )?(?:tablets?|tabs?|capsules?|caps?)\W*$")


def find_medications(rows: Sequence[Row]) -> list[Item]:
    items: dict[str, Item] = {}
    for row in rows:
        for cell_index, cell in enumerate(row.cells):
            start = 0
            for match in _STRENGTH.finditer(cell.text):
                before = cell.text[start : match.start()]
                if not match.start() and cell_index:
                    before = row.cells[cell_index - 1].text
                start = match.end()
                if name := _parse_name(before):
                    is_unclear = cell.slice_text(*match.span()).is_unclear
                    item = Item(
                        name=name,
                        value=normalize_number(re.sub(r",(?=\d{3})", "", match["value"])),
                        unit=_format_unit(match["unit"]),
                        review_reason=ReviewReason.UNCLEAR_TEXT if is_unclear else None,
                    )
                    items.setdefault(name.lower(), item)
    return list(items.values())


def _parse_name(text: str) -> str | None:
    match = _NAME.search(_DOSE_LEAD_IN.sub(r"\1", text).rstrip("( "))
    if not match:
        return None
    phrase = re.sub(r"^(?:.*[:,] (?=\w)|[eo] )", "", re.sub(r"\(.*", "", match[0]))
    name = clean_name(_FORM.sub("", _LEAD_IN.sub("", phrase)))
    return name if len(name) > 3 and not _NOT_A_MEDICINE.search(name) else None


def _format_unit(unit: str) -> str:
    return re.sub(r"m[l1i]$", "mL", unit.lower().replace(" ", "")).replace("iu", "IU")
