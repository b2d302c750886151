"""The words, concepts and substances in a message."""

from dataclasses import dataclass
from functools import lru_cache

from pawlantern.clinical.context import Patient
from pawlantern.clinical.substances import SubstanceMatch, Verdict, find_substances
from pawlantern.clinical.triage.patterns import Match, MatchIndex
from pawlantern.clinical.triage.rule_data import find_stems, load_pet_names, load_rule_set
from pawlantern.clinical.triage.scope import Scope, ScopeResolver
from pawlantern.clinical.triage.spelling import correct_spelling, load_vocabulary
from pawlantern.clinical.triage.tokens import Token, tokenize_text

WORDS_BEFORE_SUBSTANCE = ("a", "an", "the", "some", "of", "ate", "eaten", "chewed", "drank")
MAX_QUOTED_GAP = 8
MAX_SHORT_MESSAGE_LENGTH = 38


@dataclass(frozen=True)
class Reading:
    text: str
    patient: Patient
    tokens: list[Token]
    index: MatchIndex
    scopes: ScopeResolver
    substances: dict[Match, SubstanceMatch]

    @property
    def is_long(self) -> bool:
        return len(self.tokens) > MAX_SHORT_MESSAGE_LENGTH

    @property
    def is_question(self) -> bool:
        return "?" in self.text or "QUESTION" in self.index.matches

    def find_affirmed(self, concept: str) -> list[Match]:
        matches = self.index.matches.get(concept, ())
        return [match for match in matches if self.scopes.get_scope(match) is Scope.AFFIRMED]

    def has_affirmed(self, concept: str) -> bool:
        return bool(self.find_affirmed(concept))

    def quote_match(self, match: Match) -> str:
        """Return the owner's own words for `match`, with an ellipsis for each long gap."""
        runs = [[match[0], match[0]]]
        for index in match[1:]:
            if index - runs[-1][1] > MAX_QUOTED_GAP:
                runs.append([index, index])
            runs[-1][1] = index
        quotes = (
            self.text[self.tokens[first].start : self.tokens[last].end] for first, last in runs
        )
        return " … ".join(" ".join(quote.split()) for quote in quotes)


@lru_cache(maxsize=20_000)
def get_word_symbols(word: str) -> tuple[str, ...]:
    if word[0].isdigit():
        is_year = len(word) == 4 and word.startswith("20")
        return word, "YEAR" if is_year else "NUMBER"
    is_unknown = len(word) > 4 and word not in load_vocabulary().known_words
    return word, *find_stems(word), *(["UNKNOWN_WORD"] if is_unknown else [])


def get_substance_concept(substance: SubstanceMatch) -> str:
    if substance.verdict is Verdict.TOXIC:
        return "DANGEROUS_OBJECT" if substance.complaint == "foreign-body" else "TOXIN"
    if substance.complaint == "toxin-medication":
        return "PET_MEDICINE"
    return "HARMLESS_SUBSTANCE" if substance.complaint.startswith("harmless") else "IRRITANT"


def is_pet_name(source: str, previous_word: str, patient: Patient) -> bool:
    """Tell whether the substance name `source` is used as a pet's name, as in "Lily ate"."""
    is_common_name = source.istitle() and source.lower() in load_pet_names()
    return (
        is_common_name or source == patient.name
    ) and previous_word not in WORDS_BEFORE_SUBSTANCE


def locate_substances(
    text: str, tokens: list[Token], patient: Patient
) -> dict[Match, SubstanceMatch]:
    substances = {}
    for substance in find_substances(text, patient.species):
        match = tuple(
            index
            for index, token in enumerate(tokens)
            if token.start < substance.end and token.end > substance.start
        )
        previous_word = tokens[match[0] - 1].word if match and match[0] else ""
        if match and not is_pet_name(text[substance.start : substance.end], previous_word, patient):
            substances[match] = substance
    return substances


def read_text(text: str, patient: Patient) -> Reading:
    tokens = tokenize_text(text, correct_spelling)
    index = MatchIndex(tokens)
    for position, token in enumerate(tokens):
        for symbol in get_word_symbols(token.word):
            index.add_match(symbol, (position,))
    substances = locate_substances(text, tokens, patient)
    for match, substance in substances.items():
        index.add_match(get_substance_concept(substance), match)
    for concept in load_rule_set().concepts:
        for match in index.find_matches(concept.patterns):
            index.add_match(concept.name, match)
    return Reading(text, patient, tokens, index, ScopeResolver(index), substances)
