"""Finding the table's phrases in text, and combining them into what an ingredient is made of."""

import re
from dataclasses import dataclass, replace
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from pawlantern.clinical.nutrition.table import (
    Ingredient,
    IngredientGroup,
    Meaning,
    Origin,
    Part,
    WordRole,
    get_ingredient,
    index_phrases,
    load_groups,
)
from pawlantern.clinical.nutrition.words import Word, normalize_word, split_words
from pawlantern.clinical.triage.spelling import load_vocabulary

MAX_PHRASE_WORD_COUNT = 5
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 7
MIN_LENGTH_FOR_TWO_EDITS = 8
NEGATION_RANGE = 60
PHRASE_BOUNDARY = re.compile(r"[,;.?!]")
# A lone letter or a number, as in "L-lysine" or "omega 3", and EU additive codes such as "3b103".
CODE = re.compile(r"[a-z]|\d+|\d[a-z]\d+[a-z]*")
# What OCR prints, and what the label says.
OCR_CONFUSIONS = (("0", "o"), ("1", "l"), ("1", "i"), ("5", "s"), ("rn", "m"), ("m", "rn"))
NEGATED_BEFORE = re.compile(
    r"\b(no|without|free (of|from)|instead of|other than|except)"
    r"( (any|added|\w+(?= (or|nor) )|or|nor))* $"
)
NEGATED_AFTER = re.compile(r"( (and|or|&) \w+)?[ -]?free\b(?![ -](range|run))")
PLACE_OF_ORIGIN = re.compile(r"\b(from|in|equivalent to|equal to) .*", re.IGNORECASE)


@dataclass(frozen=True)
class Phrase:
    """A span of the text. `meaning` is None for a word that is not in the table."""

    meaning: Meaning | None
    start: int
    end: int


@dataclass(frozen=True)
class Identity:
    """What one ingredient name stands for."""

    ingredients: tuple[Ingredient, ...]
    # The groups that its parts select, such as "organ" for "chicken liver".
    part_groups: tuple[IngredientGroup, ...]
    unknown_words: tuple[Phrase, ...]
    is_recognized: bool


@cache
def list_table_words() -> dict[str, None]:
    """Return the table's words as an ordered set. The first word wins a spelling tie."""
    index = index_phrases()
    keys = sorted(index, key=lambda key: (len(key) == 1, get_risk_rank(index[key])), reverse=True)
    return dict.fromkeys(word for key in keys for word in key)


def get_risk_rank(meaning: Meaning) -> tuple[bool, bool, bool]:
    """Rank poisons, then allergens, then other foods, so that "raisen" is not read as "raised"."""
    if not isinstance(meaning, Ingredient):
        return False, False, False
    return meaning.group.is_toxic, meaning.is_common_allergen, True


def is_animal(meaning: Meaning | None) -> bool:
    return isinstance(meaning, Ingredient) and meaning.origin is not Origin.OTHER


@lru_cache(maxsize=10_000)
def correct_word(key: str, written: str) -> str:
    """Return the table word that a misspelled or misread word stands for, or else `key`."""
    table_words = list_table_words()
    # An English word is never changed, so "beer" cannot become "beef".
    if key in table_words or CODE.fullmatch(key) or written in load_vocabulary().known_words:
        return key
    for printed, meant in OCR_CONFUSIONS:
        if (candidate := normalize_word(written.replace(printed, meant))) in table_words:
            return candidate
    if len(key) < MIN_CORRECTED_LENGTH:
        return key
    max_edit_count = 2 if len(key) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    nearest = process.extractOne(
        key, list(table_words), scorer=OSA.distance, score_cutoff=max_edit_count
    )
    # One additive number is never a misspelling of another.
    is_accepted = nearest and nearest[0].isalpha() and is_plausible_correction(key, nearest[0])
    return nearest[0] if nearest and is_accepted else key


def is_plausible_correction(key: str, table_word: str) -> bool:
    """A short word with another first letter is another food, unless that would hide a poison."""
    meaning = index_phrases().get((table_word,))
    is_toxic = isinstance(meaning, Ingredient) and meaning.group.is_toxic
    keeps_first_letter = key[0] in table_word[:2]
    return keeps_first_letter or is_toxic or len(key) >= MIN_LENGTH_FOR_FIRST_LETTER_EDIT


def match_longest_phrase(text: str, words: list[Word]) -> tuple[Meaning | None, int]:
    """Return the meaning and the word count of the longest phrase that `words` start with."""
    keys = tuple(correct_word(word.key, word.written) for word in words)
    for word_count in range(len(words), 0, -1):
        if PHRASE_BOUNDARY.search(text, words[0].start, words[word_count - 1].end):
            continue
        meaning = index_phrases().get(keys[:word_count])
        if meaning is None and word_count == 2 and len(words[0].key) > 1:
            # A word that a space or a line break split, as in "chick en".
            meaning = index_phrases().get((normalize_word(words[0].written + words[1].written),))
        if meaning is not None:
            return meaning, word_count
    return (WordRole.DESCRIPTOR if CODE.fullmatch(keys[0]) else None), 1


def is_negated(text: str, phrase: Phrase) -> bool:
    """Whether a food is said to be absent, as in "grain-free" or "without chicken"."""
    if not isinstance(phrase.meaning, Ingredient | Part):
        return False
    before = text[max(0, phrase.start - NEGATION_RANGE) : phrase.start].lower()
    after = text[phrase.end : phrase.end + NEGATION_RANGE].lower()
    return bool(NEGATED_BEFORE.search(before) or NEGATED_AFTER.match(after))


def is_redundant(text: str, previous: Phrase, phrase: Phrase) -> bool:
    """Whether `phrase` only names the family of `previous`, as "fish" in "menhaden fish oil"."""
    return (
        isinstance(previous.meaning, Ingredient)
        and isinstance(phrase.meaning, Ingredient)
        and text[previous.end : phrase.start] == " "
        and previous.meaning.is_kind_of(phrase.meaning)
    )


def find_phrases(text: str) -> list[Phrase]:
    """Cover `text` with phrases, longest first, so that "milk thistle" is never "milk"."""
    words = split_words(text)
    phrases: list[Phrase] = []
    index = 0
    while index < len(words):
        window = words[index : index + MAX_PHRASE_WORD_COUNT]
        meaning, word_count = match_longest_phrase(text, window)
        phrase = Phrase(meaning, window[0].start, window[word_count - 1].end)
        if is_negated(text, phrase) or (phrases and is_redundant(text, phrases[-1], phrase)):
            phrase = replace(phrase, meaning=WordRole.DESCRIPTOR)
        phrases.append(phrase)
        index += word_count
    return phrases


def identify_ingredient(name: str) -> Identity:
    phrases = find_phrases(name)
    ingredients = [phrase.meaning for phrase in phrases if isinstance(phrase.meaning, Ingredient)]
    origins = {ingredient.origin for ingredient in ingredients}
    part_groups = []
    for part in (phrase.meaning for phrase in phrases if isinstance(phrase.meaning, Part)):
        group_ids = [group_id for origin, group_id in part.groups.items() if origin in origins]
        if group_ids:
            part_groups += [load_groups()[group_id] for group_id in group_ids[:1] if group_id]
        else:
            ingredients.append(get_ingredient(part.alone))
    return Identity(
        ingredients=tuple(ingredients),
        part_groups=tuple(part_groups),
        unknown_words=tuple(phrase for phrase in phrases if phrase.meaning is None),
        is_recognized=bool(ingredients) and is_fully_explained(name, phrases),
    )


def is_fully_explained(name: str, phrases: list[Phrase]) -> bool:
    """Whether each unknown word is only a variety, as in "naked oats", or a place of origin."""
    origin = PLACE_OF_ORIGIN.search(name)
    origin_index = origin.start() if origin and origin.start() > 0 else len(name)
    foods = [phrase for phrase in phrases if isinstance(phrase.meaning, Ingredient)]

    def is_variety(word: Phrase) -> bool:
        is_english = name[word.start : word.end].lower() in load_vocabulary().known_words
        # Before a plant, a word that is not English may be a misread ingredient of its own.
        return any(
            word.end <= food.start and (is_english or is_animal(food.meaning)) for food in foods
        )

    return all(
        phrase.start >= origin_index or is_variety(phrase)
        for phrase in phrases
        if phrase.meaning is None
    )
