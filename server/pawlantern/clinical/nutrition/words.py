"""Splitting of food text into normalized words, so that spellings of one name compare equal."""

import re
import unicodedata
from dataclasses import dataclass

WORD = re.compile(r"[^\W_]+(?:['’]s\b)?|&")
US_SPELLINGS = (
    (re.compile(r"sulph"), "sulf"),
    (re.compile(r"^(flav|col)our"), r"\1or"),
    (re.compile(r"(?<=\w{3}[iy])s(ed|er|ers)$"), r"z\1"),
    (re.compile(r"fibre"), "fiber"),
)
PLURAL_ENDINGS = (("ies", "y"), ("oes", "o"), ("ches", "ch"), ("shes", "sh"), ("s", ""))
SINGULAR_ENDINGS = ("ss", "us", "is")
MIN_PLURAL_LENGTH = 4


@dataclass(frozen=True)
class Word:
    """A word's normalized form, its form as written in lower case, and its span in the text."""

    key: str
    written: str
    start: int
    end: int


def singularize_word(word: str) -> str:
    if len(word) < MIN_PLURAL_LENGTH or word.endswith(SINGULAR_ENDINGS):
        return word
    for plural_ending, singular_ending in PLURAL_ENDINGS:
        if word.endswith(plural_ending):
            return word.removesuffix(plural_ending) + singular_ending
    return word


def normalize_word(written: str) -> str:
    # Labels print the Greek beta of "β-glucan" as a German sharp s too.
    word = {"&": "and", "ß": "beta", "β": "beta", "α": "alpha"}.get(written, written)  # noqa: RUF001
    word = re.sub(r"['’]s$", "", word)
    word = unicodedata.normalize("NFKD", word).encode("ascii", "ignore").decode() or word
    for pattern, replacement in US_SPELLINGS:
        word = pattern.sub(replacement, word)
    return singularize_word(word)


def split_words(text: str) -> list[Word]:
    return [
        Word(normalize_word(match[0].lower()), match[0].lower(), match.start(), match.end())
        for match in WORD.finditer(text)
    ]


def get_phrase_key(phrase: str) -> tuple[str, ...]:
    return tuple(word.key for word in split_words(phrase))
