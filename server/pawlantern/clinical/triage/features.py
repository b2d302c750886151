"""The classifier's view of a message."""

from dataclasses import dataclass
from itertools import combinations, pairwise

from pawlantern.clinical.triage.reading import Reading, read_text
from pawlantern.clinical.triage.red_flags import RuleHit, find_rule_hits
from pawlantern.clinical.triage.rule_data import load_rule_set
from pawlantern.clinical.triage.scope import Scope

UNREPORTED_SCOPES = (Scope.DENIED, Scope.PAST)
MAX_PAIR_DISTANCE = 8
MIN_OPENING_LENGTH = 4
MAX_OPENING_LENGTH = 30


@dataclass(frozen=True)
class Features:
    # Words and word pairs, marked where they are denied or long past.
    words: list[str]
    # The other words, as the source of character n-grams.
    reported_text: str
    # Every concept and rule hit with its scope, alone and joined to the species.
    concepts: list[str]
    # The affirmed concepts of the clinical vocabulary, and the pairs of them that are close.
    findings: list[str]
    finding_pairs: list[str]
    # Numbers for the calibration model.
    signals: list[float]
    # The features of the first sentence, which is often a title. Set for long messages only.
    opening: "Features | None"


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
    findings = locate_findings(reading)
    finding_pairs = {
        f"{first} {second}"
        for (first, first_index), (second, second_index) in combinations(findings, 2)
        if first != second and abs(first_index - second_index) <= MAX_PAIR_DISTANCE
    }
    return Features(
        words=words + word_pairs,
        reported_text=" ".join(reported_words),
        concepts=extract_concepts(reading, hits),
        findings=sorted({concept for concept, _ in findings}),
        finding_pairs=sorted(finding_pairs),
        signals=extract_signals(reading, hits),
        opening=extract_opening_features(reading) if reading.is_long else None,
    )


def extract_opening_features(reading: Reading) -> Features:
    """Extract the features of the first sentence, with the next if it is only a greeting."""
    tokens = reading.tokens[:MAX_OPENING_LENGTH]
    last_sentence = tokens[MIN_OPENING_LENGTH - 1].sentence
    end = max(token.end for token in tokens if token.sentence <= last_sentence)
    opening = read_text(reading.text[:end], reading.patient)
    return extract_features(opening, find_rule_hits(opening))


def locate_findings(reading: Reading) -> list[tuple[str, int]]:
    """Return the name and the token index of each affirmed clinical concept, sorted."""
    cue_names = load_rule_set().cue_names
    return sorted(
        (symbol, match[0])
        for symbol, matches in reading.index.matches.items()
        if symbol.isupper() and symbol not in cue_names
        for match in matches
        if reading.scopes.get_scope(match) is Scope.AFFIRMED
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
    return [float(len(affirmed_complaints) > 0), float(len(affirmed_complaints) > 1)]
