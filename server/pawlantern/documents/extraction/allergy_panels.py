"""Decides which results of an allergy panel are positive. A borderline result is not."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.result_items import LabResult
from pawlantern.documents.extraction.result_tokens import NUMBER, parse_number
from pawlantern.documents.reading import Allergy, Item, ResultFlag, ReviewReason

_PANEL_WORDS = compile_words(
    r"s?[il]g[e]|allergens?|intradermal|allerg\w+ (?:\w+ )?(?:panel|test\w*|screen\w*|profile"
    r"|report|results?|lab\w*)|food (?:panel|sensitivity)"
)
_HISTORY = compile_words(r"^(?:history|comments?|notes?)|consider|recommend\w*")
_NEGATIVE = compile_words(r"neg(?:ative)?|not?n?e?-? (?:detected|reacti\w+)|absent|normal|none")
_BORDERLINE = compile_words(r"borderline|equivocal|doubtful|indeterminate|bl|bdl|equiv")
_POSITIVE = compile_words(
    r"pos(?:itive)?|\w+positive|reactive|detected|high|elevated|\+{2,}|[2-4]\+"
)
_NOT_AN_ALLERGEN = compile_words(r"control|histamine|saline|total|ccd|heartworm|felv|fiv")
_KEY_WORD = r"(?:(?:low|weak|mild)\w* )?(?:positive|significant|pos\b)"
# "150 and above Positive", "Class 2-4 = positive", "Positive: > 150".
_KEY_BEFORE_WORD = re.compile(
    rf"(?P<sign>[>≥]=?|above|over|than)?\s*(?P<limit>{NUMBER})(?:\s*(?:[-–]|to)\s*{NUMBER})?"
    rf"(?:[\s+=:(-]|and|or|above|over|more|higher|greater|is|are|considered|\w+/\w+|EAU?|AU|units)*"
    rf"{_KEY_WORD}",
    re.IGNORECASE,
)
_KEY_AFTER_WORD = re.compile(
    rf"{_KEY_WORD}(?:[\s=:(]|is|if|at|from|class(?:es)?|score)*"
    rf"(?P<sign>[>≥]=?|above|over)?\s*(?P<limit>{NUMBER})",
    re.IGNORECASE,
)
# On the usual 0-6 scale, class 1 is equivocal.
_DEFAULT_POSITIVE_CLASS = 2
_MAX_CLASS = 6


def mentions_allergy_test(text: str) -> bool:
    """Look within each cell, and not in the history that another kind of test may quote."""
    cells = re.split(r"\n|  ", text)
    return any(_PANEL_WORDS.search(cell) and not _HISTORY.search(cell) for cell in cells)


def is_allergy_panel(results: Sequence[LabResult], text: str) -> bool:
    allergen_count = sum(result.item.analyte_id is None for result in results)
    return allergen_count > len(results) / 2 and mentions_allergy_test(text)


def interpret_panel(results: Sequence[LabResult], text: str) -> tuple[list[Item], list[Allergy]]:
    """Return the panel's items, flagged, and an allergy for each positive one."""
    lines = re.sub(r"\n(?=[a-z]{2})", " ", text).splitlines()
    key_lines = [line for line in lines if not any(line.startswith(r.item.name) for r in results)]
    limit = _find_positive_limit("\n".join(key_lines))
    is_blood_panel = "intradermal" not in text.lower()
    items, allergies = [], {}
    for result in results:
        if result.item.analyte_id or _NOT_AN_ALLERGEN.search(result.item.name):
            items.append(result.item)
            continue
        item = _flag_result(result, limit)
        items.append(item)
        if item.flag is ResultFlag.POSITIVE:
            name = re.sub(r"\s*\(.*|^[a-z]\d+\s+", "", item.name.lower())
            allergies[name] = Allergy(name=name, is_from_blood_panel=is_blood_panel)
    return items, list(allergies.values())


def _flag_result(result: LabResult, limit: float | None) -> Item:
    item = result.item
    is_above_limit = _reaches_limit(result, limit)
    if _BORDERLINE.search(result.interpretation):
        flag = ResultFlag.BORDERLINE
    elif _NEGATIVE.search(result.interpretation):
        flag = None
    elif _POSITIVE.search(result.interpretation):
        flag = ResultFlag.POSITIVE
    else:
        is_positive = item.flag is ResultFlag.HIGH if is_above_limit is None else is_above_limit
        is_moderate = is_above_limit is None and "moderate" in result.interpretation.lower()
        flag = ResultFlag.POSITIVE if is_positive or is_moderate else None
    is_contradicted = is_above_limit is (flag is not ResultFlag.POSITIVE) and limit is not None
    reason = ReviewReason.DISAGREES_WITH_RANGE if is_contradicted else item.review_reason
    return item.model_copy(update={"flag": flag, "review_reason": reason})


def _reaches_limit(result: LabResult, limit: float | None) -> bool | None:
    """Compare the class or the score with the key's limit. None means that nothing says."""
    if result.allergy_class is not None:
        is_class_limit = limit is not None and 1 <= limit <= _MAX_CLASS and limit % 1 < 0.01
        return result.allergy_class >= (
            limit if limit and is_class_limit else _DEFAULT_POSITIVE_CLASS
        )
    if limit is None or not re.fullmatch(rf">?{NUMBER}", result.item.value):
        return None
    return parse_number(result.item.value) >= limit


def _find_positive_limit(key_text: str) -> float | None:
    """Return the lowest score or class that the printed key calls positive."""
    limits = []
    for line in key_text.splitlines():
        # A key lists either "0-99 Negative" or "Negative 0-99", and its first entry shows which.
        first_verdict = re.search(r"(?i)\bneg|borderline|equivocal|\bpos", line)
        is_number_first = re.search(r"\d", line[: first_verdict.start()] if first_verdict else line)
        pattern = _KEY_BEFORE_WORD if is_number_first else _KEY_AFTER_WORD
        for match in pattern.finditer(line):
            is_exclusive = (match["sign"] or "").lower() in (">", "above", "over", "than")
            limits.append(parse_number(match["limit"]) + (0.001 if is_exclusive else 0))
    return min(limits, default=None)
