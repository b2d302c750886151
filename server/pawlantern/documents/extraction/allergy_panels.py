"""Decides which results of an allergy panel are positive. A borderline result is not."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.allergen_lexicon import (
    find_known_allergens,
    starts_with_known_allergen,
)
from pawlantern.documents.extraction.allergen_names import is_other_label
from pawlantern.documents.extraction.allergy_keys import PanelKey, Verdict, parse_key, parse_verdict
from pawlantern.documents.extraction.patterns import compile_words, count_letters
from pawlantern.documents.extraction.result_items import LabResult
from pawlantern.documents.extraction.result_labels import IGE, IGG
from pawlantern.documents.extraction.result_tokens import NUMBER, parse_number
from pawlantern.documents.reading import Allergy, Item, ResultFlag, ReviewReason

_PANEL_WORDS = compile_words(
    r"s?[il]g[e]|allergens?|intradermal|allerg\w+ (?:\w+ )?(?:panel|test\w*|screen\w*|profile"
    r"|report|results?|lab\w*|serology)|(?:food|environmental) (?:panel|sensitivity|intolerance)"
)
_HISTORY = compile_words(r"^(?:history|comments?|notes?|allergies:)|consider|recommend\w*")
_SUSCEPTIBILITY = compile_words(r"resistant|susceptib\w+|culture|mic")
_NOT_AN_ALLERGEN = compile_words(
    r"control|histamine|saline|total|ccd|heartworm|felv|fiv|of|or|is|are|and above|class|grades?"
    r"|negative|positive|borderline|scores?|values?|results?|key|cut-?off|threshold"
)
_FLAGS = {Verdict.POSITIVE: ResultFlag.POSITIVE, Verdict.BORDERLINE: ResultFlag.BORDERLINE}
_ROMAN_CLASSES = {"i": 1, "ii": 2, "iii": 3, "iv": 4, "v": 5, "vi": 6}
# On the usual 0-6 scale, class 1 is equivocal.
_DEFAULT_POSITIVE_CLASS = 2
_MAX_CLASS = 6


def mentions_allergy_test(text: str) -> bool:
    """Look within each cell, and not in the history that another kind of test may quote."""
    cells = re.split(r"\n|  ", text)
    return any(_PANEL_WORDS.search(cell) and not _HISTORY.search(cell) for cell in cells)


def is_allergy_panel(results: Sequence[LabResult], text: str) -> bool:
    """Recognize a panel by its wording, or by results that are mostly known allergens."""
    names = [result.item.name for result in results if result.item.analyte_id is None]
    known_count = sum(map(starts_with_known_allergen, names))
    is_implied = known_count > max(2, len(results) / 2) and not _SUSCEPTIBILITY.search(text)
    is_stated = mentions_allergy_test(text) and any(map(find_known_allergens, names))
    return len(names) > len(results) / 2 and (is_implied or is_stated)


def interpret_panel(results: Sequence[LabResult], text: str) -> tuple[list[Item], list[Allergy]]:
    """Return the panel's items, flagged, and an allergy for each positive one."""
    remarks, key = _parse_panel(results, text)
    if any(map(_heads_both_antibodies, text.splitlines())):
        # The other cells of an allergen's row include its IgG result.
        remarks = {result.item.name: [result.item.value] for result in results}
    items = [
        _flag_result(result, remarks.get(result.item.name, []), key)
        if _is_allergen(result.item)
        else result.item
        for result in results
    ]
    positives = [item.name for item in items if item.flag is ResultFlag.POSITIVE]
    names = [*map(_format_name, positives), *find_coded_positives(results, text)]
    is_blood_panel = "intradermal" not in text.lower()
    return items, [
        Allergy(name=name, is_from_blood_panel=is_blood_panel) for name in dict.fromkeys(names)
    ]


def find_coded_positives(results: Sequence[LabResult], text: str) -> list[str]:
    """Return the positive allergens that are not in `results`, because they have only a code."""
    remarks, key = _parse_panel(results, text)
    read_names = {result.item.name for result in results}
    return [
        _format_name(name)
        for name, words in remarks.items()
        if name not in read_names and _judge_remarks(words, key) is Verdict.POSITIVE
    ]


def _heads_both_antibodies(line: str) -> bool:
    has_igg_label = any(IGG.search(cell) and not IGE.search(cell) for cell in line.split("  "))
    return has_igg_label and bool(IGE.search(line))


def _parse_panel(results: Sequence[LabResult], text: str) -> tuple[dict[str, list[str]], PanelKey]:
    """Return the cells that follow each allergen's name, and the key in the other lines."""
    names = [result.item.name for result in results if _is_allergen(result.item)]
    lines = re.sub(r"\n(?=[a-z]{2})", " ", text).splitlines()
    entries = {line: _split_remarks(line, names) for line in lines}
    remarks = dict(entry for line in lines for entry in entries[line])
    return remarks, parse_key([line for line in lines if not entries[line]])


def _format_name(name: str) -> str:
    """Drop a laboratory's code, a Latin name, and a line of the key that ran into the name."""
    name = re.sub(r"\s*\(.*|^[a-z]\d+\s+", "", name.lower())
    known = find_known_allergens(name)
    return known[0][0] if known and _NOT_AN_ALLERGEN.search(name) else name


def _is_allergen(item: Item) -> bool:
    name = re.sub(r"\(.*", "", item.name)
    is_other = _NOT_AN_ALLERGEN.search(name) or is_other_label(name) or count_letters(name) < 3
    return not (item.analyte_id or is_other) or starts_with_known_allergen(name)


def _split_remarks(line: str, names: Sequence[str]) -> list[tuple[str, list[str]]]:
    """Return each allergen that starts a cell of `line`, with the text that follows it."""
    entries: list[tuple[str, list[str]]] = []
    for cell in line.split("  "):
        known = [m[0] for m in find_known_allergens(cell) if m.start() == 0]
        name = max((n for n in (*names, *known) if cell.startswith(n)), key=len, default=None)
        rest = re.sub(r"\(.*?\)", "", cell[len(name or "") :]).strip(" .:")
        # A cell such as "Meats" between an allergen and its result is a category.
        is_category = entries and entries[-1][0] in names and not entries[-1][1]
        is_unread = not is_category and (not rest or re.fullmatch(r"[\d.,]+ \w+", rest))
        if name and (name in names or is_unread):
            entries.append((name, rest.split()[-1:]))
        elif entries:
            entries[-1][1].append(cell)
    return entries


def _judge_remarks(remarks: Sequence[str], key: PanelKey) -> Verdict | None:
    """Return the verdict of the first cell that has one, as a key's code, a word or a grade."""
    for remark in map(str.lower, remarks):
        if verdict := key.codes.get(remark) or parse_verdict(remark):
            return verdict
        if re.fullmatch(r"\+{2,}|[2-4]\+|h?p|\*+", remark) or _ROMAN_CLASSES.get(remark, 0) >= 2:
            return Verdict.POSITIVE
    return None


def _flag_result(result: LabResult, remarks: Sequence[str], key: PanelKey) -> Item:
    item = result.item
    numbers = [remark for remark in remarks if re.fullmatch(NUMBER, remark)]
    has_own_limit = key.has_limit_column and len(numbers) == 2
    limit = parse_number(numbers[1]) if has_own_limit else key.positive_limit
    is_above_limit = _reaches_limit(result, limit)
    # The table's reader knows which cell is a previous result, but not every word.
    is_negated = any(re.match(r"(?i)(?:not?|non)\b", remark) for remark in remarks[-1:])
    printed = [result.interpretation] if result.interpretation and not is_negated else remarks
    verdict = _judge_remarks([*printed, *result.interpretation.split()], key)
    if verdict is None:
        is_flagged = item.flag is ResultFlag.HIGH or "moderate" in result.interpretation.lower()
        is_positive = is_flagged if is_above_limit is None else is_above_limit
        verdict = Verdict.POSITIVE if is_positive else Verdict.NEGATIVE
    is_contradicted = limit and is_above_limit is (verdict is not Verdict.POSITIVE)
    reason = ReviewReason.DISAGREES_WITH_RANGE if is_contradicted else item.review_reason
    return item.model_copy(update={"flag": _FLAGS.get(verdict), "review_reason": reason})


def _reaches_limit(result: LabResult, limit: float | None) -> bool | None:
    """Compare the class or the score with the key's limit. None means that nothing says."""
    if result.allergy_class is not None:
        is_class_limit = limit is not None and 1 <= limit <= _MAX_CLASS and limit % 1 < 0.01
        return result.allergy_class >= (
            limit if limit and is_class_limit else _DEFAULT_POSITIVE_CLASS
        )
    limit = limit if limit is not None else result.item.range_high
    if limit is None or not re.fullmatch(rf">?{NUMBER}", result.item.value):
        return None
    return parse_number(result.item.value) >= limit
