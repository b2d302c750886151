"""Spelling correction. Only a word that is not English is changed, so "boat" is never "bloat"."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from pawlantern.clinical.triage.rule_data import find_stems, load_rule_set

COMMON_WORD_COUNT = 20_000
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MIN_ENGLISH_SHARE = 0.5


@dataclass(frozen=True)
class Vocabulary:
    known_words: frozenset[str]
    common_words: frozenset[str]
    # In order of preference: the words of the rule data, then other words, each by frequency.
    corrections_by_initial: dict[str, list[str]]


@cache
def load_vocabulary() -> Vocabulary:
    frequencies = Counter(SpellChecker().word_frequency.dictionary)
    english_words = [word for word, _ in frequencies.most_common() if word.isalpha()]
    rule_words = load_rule_set().words | {word for word in english_words if find_stems(word)}
    corrections = sorted(rule_words, key=lambda word: (-frequencies[word], word))
    corrections += [word for word in english_words[:COMMON_WORD_COUNT] if word not in rule_words]
    corrections_by_initial = defaultdict(list)
    for word in corrections:
        corrections_by_initial[word[0]].append(word)
    return Vocabulary(
        rule_words.union(english_words), frozenset(corrections), dict(corrections_by_initial)
    )


@lru_cache(maxsize=20_000)
def correct_spelling(word: str) -> str:
    vocabulary = load_vocabulary()
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or word in vocabulary.known_words:
        return word
    nearest = process.extractOne(
        word,
        vocabulary.corrections_by_initial.get(word[0], []),
        scorer=OSA.distance,
        score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
    )
    return nearest[0] if nearest else word


def is_english(words: list[str]) -> bool:
    """Tell whether over half of the letters in `words`, as typed, belong to English words."""
    vocabulary = load_vocabulary()
    words = [word for word in words if word.isalpha()]
    english_letter_count = sum(
        len(word)
        for word in words
        if word in vocabulary.common_words
        or (len(word) > 4 and word in vocabulary.known_words)
        or (len(word) > 5 and correct_spelling(word) != word)
    )
    return english_letter_count > MIN_ENGLISH_SHARE * sum(map(len, words))
