"""The phrase pattern language of the rule data. `docs/triage.md` describes its syntax."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

from pydantic import PlainValidator

from pawlantern.clinical.triage.tokens import Token

SHORT_GAP, LONG_GAP = "..", "..."
GAP_LENGTHS = {SHORT_GAP: 3, LONG_GAP: 8}
MAX_NEARBY_DISTANCE = 5

# The ascending indexes of the tokens that a pattern matched. Tokens in a gap are not included.
Match = tuple[int, ...]


@dataclass(frozen=True)
class Element:
    """One position of a phrase. A symbol is a word, a `stem*` or a concept name."""

    symbols: frozenset[str]
    is_optional: bool
    max_gap_before: int


Phrase = tuple[Element, ...]


@dataclass(frozen=True)
class Pattern:
    """Phrases that occur near each other in one clause, in any order."""

    phrases: tuple[Phrase, ...]

    @cached_property
    def required_symbol_sets(self) -> tuple[frozenset[str], ...]:
        elements = (element for phrase in self.phrases for element in phrase)
        return tuple(element.symbols for element in elements if not element.is_optional)

    @property
    def symbols(self) -> set[str]:
        return {name for phrase in self.phrases for element in phrase for name in element.symbols}


def parse_phrase(source: str) -> Phrase:
    elements = []
    gap = 0
    for item in source.split():
        if item in GAP_LENGTHS:
            gap = GAP_LENGTHS[item]
            continue
        elements.append(Element(frozenset(item.rstrip("?").split("/")), item.endswith("?"), gap))
        gap = 0
    if not elements or elements[0].is_optional or elements[0].max_gap_before or gap:
        raise ValueError(f"phrase {source!r} must start with a required word and not end in a gap")
    return tuple(elements)


def parse_pattern(source: str) -> Pattern:
    return Pattern(tuple(parse_phrase(phrase) for phrase in source.split("+")))


def parse_pattern_list(source: str) -> tuple[Pattern, ...]:
    return tuple(parse_pattern(pattern) for pattern in source.split(","))


PatternList = Annotated[tuple[Pattern, ...], PlainValidator(parse_pattern_list)]


class MatchIndex:
    """The matches of every symbol in one message, which patterns combine into longer matches."""

    def __init__(self, tokens: Sequence[Token]) -> None:
        self.tokens = tokens
        self.matches: dict[str, list[Match]] = {}
        self._symbols: set[str] = set()
        self._matches_by_start: dict[int, list[tuple[str, Match]]] = defaultdict(list)

    def add_match(self, symbol: str, match: Match) -> None:
        self._symbols.add(symbol)
        self.matches.setdefault(symbol, []).append(match)
        self._matches_by_start[match[0]].append((symbol, match))

    def has_required_symbols(self, pattern: Pattern) -> bool:
        """Return False for most patterns that cannot match, far faster than matching them."""
        return not any(map(self._symbols.isdisjoint, pattern.required_symbol_sets))

    def find_matches(self, patterns: Iterable[Pattern]) -> list[Match]:
        matches: set[Match] = set()
        for pattern in filter(self.has_required_symbols, patterns):
            matches.update(self._match_pattern(pattern))
        return sorted(matches)

    def _match_pattern(self, pattern: Pattern) -> set[Match]:
        matches = self._match_phrase(pattern.phrases[0])
        for phrase in pattern.phrases[1:]:
            others = self._match_phrase(phrase)
            matches = {
                tuple(sorted(match + other))
                for match in matches
                for other in others
                if self._is_followed_by(match, other) or self._is_followed_by(other, match)
            }
        return matches

    def _is_followed_by(self, first: Match, second: Match) -> bool:
        return (
            0 <= second[0] - first[-1] - 1 <= MAX_NEARBY_DISTANCE
            and self.tokens[first[-1]].clause == self.tokens[second[0]].clause
        )

    def _match_phrase(self, phrase: Phrase) -> set[Match]:
        first_symbols = phrase[0].symbols & self._symbols
        matches = {match for symbol in first_symbols for match in self.matches[symbol]}
        for element in phrase[1:]:
            extended = {longer for match in matches for longer in self._extend(match, element)}
            matches = matches | extended if element.is_optional else extended
        return matches

    def _extend(self, match: Match, element: Element) -> Iterator[Match]:
        last = self.tokens[match[-1]]
        crosses_clauses = element.max_gap_before == GAP_LENGTHS[LONG_GAP]
        for start in range(match[-1] + 1, match[-1] + 2 + element.max_gap_before):
            if start == len(self.tokens) or self.tokens[start].sentence != last.sentence:
                return
            if not crosses_clauses and self.tokens[start].clause != last.clause:
                return
            for symbol, continuation in self._matches_by_start[start]:
                if symbol in element.symbols:
                    yield match + continuation
