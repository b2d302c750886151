"""The phrase syntax of the care topics.

A term is a comma-separated list of alternatives. In an alternative, `*` stands for the rest of a
word, `_` for up to three words, and `$name` for a list in `data/care-concepts.yaml`. A plural "s"
is implied.
"""

import re
from functools import cache

from pawlantern.clinical.data_files import DataModel, load_entries


class Concept(DataModel):
    id: str
    alternatives: str


@cache
def load_concepts() -> dict[str, str]:
    return {entry.id: entry.alternatives for entry in load_entries("care-concepts.yaml", Concept)}


def normalize_text(text: str) -> str:
    return " ".join(re.findall(r"[a-z]+[0-9]*|[0-9]+", re.sub("['’]", "", text.lower())))


def build_term_pattern(term: str) -> str:
    alternatives = []
    for alternative in term.split(","):
        pattern = re.escape(alternative.strip()).replace(r"\ ", " ")
        pattern = pattern.replace(" _ ", r" (?:\w+ ){0,3}").replace(r"\*", r"\w*")
        alternatives.append(
            re.sub(r"\\\$(\w+)", lambda name: build_term_pattern(load_concepts()[name[1]]), pattern)
        )
    return f"(?:{'|'.join(sorted(alternatives, key=len, reverse=True))})"


@cache
def compile_term(term: str) -> re.Pattern[str]:
    return re.compile(rf"\b{build_term_pattern(term)}s?\b")


def has_term(text: str, term: str) -> bool:
    return compile_term(term).search(normalize_text(text)) is not None
