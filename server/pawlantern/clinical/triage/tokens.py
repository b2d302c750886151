"""Splitting a message into lower-case words that know their clause and sentence."""

import re
from collections.abc import Callable
from dataclasses import dataclass

LEXEME = re.compile(
    r"https?://\S+|\d+(?:\.\d+)?|[^\W\d_]+(?:['’‘`][^\W\d_]+)?|[.!?\n]|[,;:()–—…]|\s-+\s"
)
APOSTROPHE = re.compile("['’‘`]")
SENTENCE_ENDS = frozenset(".!?\n")

AUXILIARIES = "do does did is are was were has have had could would should"
# Keyed without the apostrophe, which owners often leave out.
EXPANSIONS = {
    **{f"{verb}nt": (verb, "not") for verb in AUXILIARIES.split()},
    **{f"{subject}s": (subject, "is") for subject in ("he", "she", "that", "there", "what")},
    "cant": ("can", "not"),
    "cannot": ("can", "not"),
    "wont": ("will", "not"),
    "aint": ("is", "not"),
    "im": ("i", "am"),
    "ive": ("i", "have"),
    "theyre": ("they", "are"),
    "idk": ("i", "do", "not", "know"),
    "alot": ("a", "lot"),
}
SUFFIXES = {"ve": "have", "re": "are", "ll": "will", "d": "had"}

CLAUSE_OPENERS = frozenset({"but", "however", "although", "though", "because", "except", "until"})
CONJUNCTIONS = frozenset({"and", "so", "then"})
WORDS_OPENING_CLAUSE_AFTER_CONJUNCTION = frozenset(
    {"i", "we", "he", "she", "it", "they", "there", "now", "today", "tonight"}
)


@dataclass(frozen=True, slots=True)
class Token:
    """A word, with the character offsets of its source in the message."""

    word: str
    start: int
    end: int
    clause: int
    sentence: int


def expand_contraction(lexeme: str) -> tuple[str, ...]:
    stem, *suffix = APOSTROPHE.split(lexeme)
    if expansion := EXPANSIONS.get("".join([stem, *suffix])):
        return expansion
    if not suffix:
        return (stem,)
    return (stem, "is" if stem == "it" else SUFFIXES.get(suffix[0], suffix[0]))


def opens_clause(word: str, previous_word: str) -> bool:
    return word in CLAUSE_OPENERS or (
        previous_word in CONJUNCTIONS and word in WORDS_OPENING_CLAUSE_AFTER_CONJUNCTION
    )


def tokenize_text(text: str, correct_word: Callable[[str], str] = str) -> list[Token]:
    """Split `text` into words, with contractions expanded and `correct_word` applied to each."""
    tokens: list[Token] = []
    clause = sentence = 0
    for match in LEXEME.finditer(text):
        lexeme = match.group().lower()
        if not lexeme[0].isalnum() or "://" in lexeme:
            clause += 1
            sentence += lexeme in SENTENCE_ENDS
            continue
        for word in expand_contraction(lexeme):
            clause += opens_clause(word, tokens[-1].word if tokens else "")
            tokens.append(Token(correct_word(word), match.start(), match.end(), clause, sentence))
    return tokens
