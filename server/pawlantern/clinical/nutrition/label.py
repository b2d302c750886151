"""Parsing of a US or EU ingredient label, as typed or as read by OCR, into its ingredients."""

import re
from dataclasses import dataclass, field

from pawlantern.clinical.nutrition.matching import (
    Identity,
    find_phrases,
    identify_ingredient,
    is_animal,
)
from pawlantern.clinical.nutrition.table import Ingredient, Part

LIST_HEADING = r"(?:ingredients?|lngredients|composition)(?: list)?"
MAIN_HEADING = re.compile(
    rf"(?<!other )(?<!active )\b{LIST_HEADING}\s*[:;]|^[^\w\n]*{LIST_HEADING}\b", re.I | re.M
)
SECTION_HEADING = re.compile(
    rf"\b(?P<included>(?:(?:other|inactive|active) )?{LIST_HEADING}\s*:"
    r"|(?:(?:nutritional|technological|sensory|zootechnical) )?additives"
    r"(?=\s*(?:[:(/]|per\b|$))(?:\s*\(?(?:per |/) ?(?:1 ?)?kg\)?)?)"
    r"|\b(?:guaranteed analysis|(?:typical|nutritional) analysis|analytical (?:constituent|compo)"
    r"|crude (?:protein|fat)|calorie content|metaboli[sz]able energy|nutrition facts|aafco"
    r"|feeding (?:guide|instruction|direction|recommendation)|directions\b|best (?:before|by)"
    r"|manufactured (?:by|for|in)|distributed by|store in|storage(?::| instr)"
    r"|keep (?:refrig|in a)|net w)",
    re.I | re.M,
)
FREE_FROM_CLAIM = re.compile(
    r"(?:^|(?<=[.!])) ?(?:contains no|no|free (?:from|of)|made without) [^.\n]*", re.I | re.M
)
AMOUNT = re.compile(
    r"(?<![a-z\d])[<>≥]?\d[\d.,]{0,12}(?: \d{3})?\s*(?:x\s*10\S*\s*)?"
    r"(?:%|(?:mg|mcg|[µμu]g|g|kg|i\.?u|u\.?i|cfu|kcal|ppm)\b(?:\s*(?:/|per )\s*(?:kg|lb|g)\b)?)",
    re.I,
)
ABBREVIATION_PERIOD = re.compile(r"\b(vit|min|max|approx|incl|spp?|st|[a-z])\.(?= ?\w)", re.I)
NUMBER_SIGN = re.compile(r"\bno\.? ?(?=\d)", re.I)
DELIMITER = re.compile(r"([()\[\]{}]|[,;:•·|\n]|\.(?!\d))")
LEAD_IN = re.compile(
    r"^(?:(?:and|or less|less than|of which|of|with|including|includes?|incl|min|minimum|from|as"
    r"|consist(?:s|ing)|compris(?:es|ing)|(?:may )?contains?(?: traces of)?"
    r"|(?:naturally )?preserved (?:with|by))\b\s*)+",
    re.I,
)
PURPOSE = re.compile(
    r"(?:an? )?(?:natural )?(?:source|form) of|(?:used |added )?(?:as|for|to) "
    r"|(?:an? )?(?:natural )?(?:preservative|colou?r|antioxidant|emulsifier|thickener)s?$",
    re.I,
)
# Under three Latin letters is OCR noise, while one letter of another script can be a word.
WORD_OR_ADDITIVE_CODE = re.compile(r"[a-z]{3}|[^\W\d_a-z]|^E\d{3}", re.I)
MAX_BRACKET_DEPTH = 10


@dataclass(frozen=True)
class LabelItem:
    name: str
    identity: Identity
    # The ingredient in whose brackets this one is listed.
    parent_name: str | None = None


@dataclass
class Entry:
    """The text between two separators, and the entries in its brackets."""

    text: str = ""
    children: list["Entry"] = field(default_factory=list)


def extract_ingredient_text(label_text: str) -> str:
    """Keep the ingredient and additive sections, and drop the rest of the packaging's text."""
    heading = MAIN_HEADING.search(label_text)
    text = label_text[heading.end() :] if heading else label_text
    sections = []
    start: int | None = 0
    for match in SECTION_HEADING.finditer(text):
        if start is not None:
            sections.append(text[start : match.start()])
        start = match.end() if match["included"] else None
    if start is not None:
        sections.append(text[start:])
    sections = [join_wrapped_lines(section).strip(" \n:;.") for section in sections]
    return ". ".join(filter(None, sections))


def join_wrapped_lines(text: str) -> str:
    """Keep the line breaks only of a list that has one ingredient a line."""
    lines = [line.strip() for line in text.splitlines() if line.strip()]
    unbracketed_text = re.sub(r"\([^()]*\)", "", text)
    if len(re.findall(r"[,;]", unbracketed_text)) < len(lines) / 2:
        return "\n".join(lines)
    # The hyphen stays, because it may belong to the name. Matching joins a split word.
    return " ".join(lines).replace("- ", "-")


def build_entries(text: str) -> list[Entry]:
    """Split `text` at separators and brackets. An unbalanced bracket loses no entry."""
    levels = [[Entry()]]
    for token in DELIMITER.split(text):
        if token in ("(", "[", "{") and len(levels) < MAX_BRACKET_DEPTH:
            children = levels[-1][-1].children
            children.append(Entry())
            levels.append(children)
        elif token in (")", "]", "}"):
            levels = levels[:-1] or levels
        elif DELIMITER.fullmatch(token):
            levels[-1].append(Entry())
        else:
            levels[-1][-1].text += token
    return levels[0]


def clean_name(text: str) -> str:
    name = re.sub(r"^[\W\d_]+(?![a-z]\d)|[\s*†/=_~\"'‘’“”-]+$", "", " ".join(text.split()))
    name = LEAD_IN.sub("", name)
    return name[0].upper() + name[1:] if re.match(r"[a-z]", name) else name


def is_description(entry: Entry, item: LabelItem, parent: LabelItem, is_only_child: bool) -> bool:
    """Whether a bracket only explains its parent, as "(vitamin B6)" or "(Tagetes erecta)" do."""
    ingredients = item.identity.ingredients
    if any(ingredient.group.is_toxic for ingredient in ingredients):
        return False
    if all(ingredient in parent.identity.ingredients for ingredient in ingredients):
        return is_only_child
    is_supplement = all(ingredient.group.is_supplement for ingredient in ingredients)
    if is_supplement and is_only_child and not is_heading(parent):
        return True
    # "(source of chicken)" discloses an allergen, while "(source of fiber)" states a purpose.
    names_allergen = any(ingredient.is_common_allergen for ingredient in ingredients)
    return bool(PURPOSE.match(entry.text.strip())) and not names_allergen


def is_heading(item: LabelItem) -> bool:
    group_ids = {ingredient.group.id for ingredient in item.identity.ingredients}
    return bool(group_ids) and group_ids <= {"supplement-mix", "unnamed-additive"}


def names_ingredient(entry: Entry, item: LabelItem) -> bool:
    """False for a footnote, a stray mark, or a lone descriptor such as "approx"."""
    if item.identity.ingredients:
        return True
    is_footnote = entry.text.lstrip().startswith(("*", "†")) and len(item.name.split()) > 2
    has_word = WORD_OR_ADDITIVE_CODE.search(item.name) is not None
    return bool(item.identity.unknown_words) and has_word and not is_footnote


def build_item(name: str, parent: LabelItem | None) -> LabelItem:
    if parent is None or is_heading(parent):
        return LabelItem(name, identify_ingredient(name))
    meanings = [phrase.meaning for phrase in find_phrases(name)]
    has_part = any(isinstance(meaning, Part) for meaning in meanings)
    has_source = any(isinstance(meaning, Ingredient) for meaning in meanings)
    is_parent_plain = len(parent.identity.ingredients) == 1 and not parent.identity.part_groups
    if has_part and not has_source and is_parent_plain:
        # The "liver" of "rabbit (meat, liver)" is rabbit liver.
        source = parent.identity.ingredients[0]
        if is_animal(source):
            return LabelItem(name, identify_ingredient(f"{source.name} {name}"), parent.name)
    return LabelItem(name, identify_ingredient(name), parent.name)


def flatten_entries(entries: list[Entry], parent: LabelItem | None) -> list[LabelItem]:
    items = []
    entry_count = sum(bool(clean_name(entry.text)) for entry in entries)
    for entry in entries:
        name = clean_name(entry.text)
        item = build_item(name, parent)
        is_bracket_note = parent and is_description(entry, item, parent, entry_count == 1)
        if is_bracket_note or not names_ingredient(entry, item):
            items += flatten_entries(entry.children, parent)
            continue
        children = flatten_entries(entry.children, item)
        items += children if children and is_heading(item) else [item, *children]
    return items


def insert_missing_commas(text: str) -> str:
    """Separate a list typed with spaces only, as in "chicken meal brown rice peas"."""
    starts = []
    next_start = 0
    for phrase in find_phrases(text):
        if isinstance(phrase.meaning, Ingredient):
            starts.append(next_start)
        if isinstance(phrase.meaning, Ingredient | Part) or text[: phrase.end].endswith(" meal"):
            next_start = phrase.end
    ends = [*starts[1:], len(text)]
    return ",".join(text[start:end] for start, end in zip([0, *starts[1:]], ends, strict=True))


def parse_label(label_text: str) -> list[LabelItem]:
    """Return each ingredient once, in label order, with bracketed ones after their parent."""
    text = NUMBER_SIGN.sub("", extract_ingredient_text(label_text))
    text = ABBREVIATION_PERIOD.sub(r"\1 ", text)
    text = AMOUNT.sub(" ", FREE_FROM_CLAIM.sub("", text))
    if not DELIMITER.search(text):
        text = insert_missing_commas(text)
    items: dict[str, LabelItem] = {}
    for item in flatten_entries(build_entries(text), None):
        items.setdefault(item.name.casefold(), item)
    return list(items.values())
