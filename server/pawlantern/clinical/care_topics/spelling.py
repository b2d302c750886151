"""Corrects a misspelled word to one that the care topics or the substance list use."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from pawlantern.clinical.care_topics.examples import load_examples
from pawlantern.clinical.care_topics.terms import normalize_text
from pawlantern.clinical.substances import index_substances
from pawlantern.clinical.triage.spelling import (
    MIN_CORRECTED_LENGTH,
    MIN_LENGTH_FOR_TWO_EDITS,
    load_vocabulary,
)

WORD = re.compile(rf"(?<![\w'’])[A-Za-z]{{{MIN_CORRECTED_LENGTH},}}(?![\w'’])")


@cache
def list_care_words() -> list[str]:
    examples = (example.text for example in load_examples() if example.topic_id)
    example_words = {word for text in examples for word in normalize_text(text).split()}
    return sorted(example_words.union(*index_substances()))


def correct_word(word: str) -> str:
    """Return the nearest care word with the same initial. An English word is never changed."""
    lowercase_word = word.lower()
    if lowercase_word in load_vocabulary().known_words:
        return word
    nearest = process.extractOne(
        lowercase_word,
        [candidate for candidate in list_care_words() if candidate[0] == lowercase_word[0]],
        scorer=OSA.distance,
        score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
    )
    return nearest[0] if nearest else word


def correct_question(text: str) -> str:
    return WORD.sub(lambda match: correct_word(match[0]), text)
