"""The classifier's view of a message."""

from dataclasses import dataclass
from itertools import pairwise
from math import log1p

from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.red_flags import RuleHit
from pawlantern.clinical.triage.scope import Scope

UNREPORTED_SCOPES = (Scope.DENIED, Scope.PAST)


@dataclass(frozen=True)
class Features:
    # Words and word pairs, marked where they are denied or long past.
    words: list[str]
    # The other words, as the source of character n-grams.
    reported_text: str
    concepts: list[str]
    # Numbers for the calibration model.
    signals: list[float]


def extract_features(reading: Reading, hits: list[RuleHit]) -> Features:
    words, reported_words = [], []
    for index, token in enumerate(reading.tokens):
        scope = reading.scopes.get_scope((index,))
        if scope in UNREPORTED_SCOPES:
            words.append(f"{scope}:{token.word}")
        else:
            words.append(token.word)
            reported_words.append(token.word)
    word_pairs = [f"{first} {second}" for first, second in pairwise(["^", *words])]
    return Features(
        words=words + word_pairs,
        reported_text=" ".join(reported_words),
        concepts=extract_concepts(reading, hits),
        signals=extract_signals(reading, hits),
    )


def extract_concepts(reading: Reading, hits: list[RuleHit]) -> list[str]:
    concepts = {
        f"{reading.scopes.get_scope(match)}:{symbol}"
        for symbol, matches in reading.index.matches.items()
        if symbol.isupper()
        for match in matches
    }
    concepts |= {f"{reading.patient.species}:{concept}" for concept in concepts}
    concepts |= {f"{hit.scope}:{hit.complaint}" for hit in hits}
    return sorted(concepts)


def extract_signals(reading: Reading, hits: list[RuleHit]) -> list[float]:
    affirmed_complaints = {hit.complaint for hit in hits if hit.scope is Scope.AFFIRMED}
    return [
        log1p(len(reading.tokens)),
        float(len(affirmed_complaints) > 0),
        float(len(affirmed_complaints) > 1),
    ]
