"""Chooses the care topic for a question.

A rule is one or more terms joined by " + ", all of which must occur close together. A term is a
comma-separated list of alternatives. In an alternative, `*` stands for the rest of a word, `_` for
up to three words, and `$name` for a list in `data/care-concepts.yaml`. A plural "s" is implied.

A rule with more terms is more specific and scores higher. No topic is returned without a rule.
"""

import re
from dataclasses import dataclass
from functools import cache

from pawlantern.clinical.care_topics.similarity import compute_similarities
from pawlantern.clinical.care_topics.topics import CareTopic, load_topics
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.terms import Species

TERM_SCORE = 2.0
STRONG_MATCH_BONUS = 5.0
# For a rule that matches in the sentences that ask, rather than in the background story.
QUESTION_BONUS = 1.5
# Break ties in favor of a subject that is repeated, and then of the longer phrase.
REPEAT_BONUS = 0.4
CHARACTER_BONUS = 0.01
MAX_TERM_DISTANCE = 110
# A longer text matches rules in passing, so the similarity of its wording to the article decides.
MAX_SHORT_TEXT_LENGTH = 200
MIN_SIMILARITY = 0.14
MIN_STRONG_MATCH_SIMILARITY = 0.08
SIMILARITY_WEIGHT = 80

SENTENCE = re.compile(r"[^.!?\n]+[.!?]*")
QUESTION_SENTENCE = re.compile(
    r"\?|^\W*(?:how|what|when|why|which|is|are|can|could|should|do|does|any)\b", re.IGNORECASE
)


class Concept(DataModel):
    id: str
    alternatives: str


@dataclass(frozen=True)
class Rule:
    topic: CareTopic
    terms: tuple[re.Pattern[str], ...]
    base_score: float


@dataclass(frozen=True)
class TopicMatch:
    topic: CareTopic
    score: float

    @property
    def min_similarity(self) -> float:
        is_strong = self.score >= TERM_SCORE + STRONG_MATCH_BONUS
        return MIN_STRONG_MATCH_SIMILARITY if is_strong else MIN_SIMILARITY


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


@cache
def compile_rules() -> list[Rule]:
    rules = []
    for topic in load_topics():
        for rule_texts, bonus in ((topic.match, 0), (topic.strong_match, STRONG_MATCH_BONUS)):
            for rule_text in rule_texts:
                terms = tuple(compile_term(term) for term in rule_text.split(" + "))
                rules.append(Rule(topic, terms, len(terms) * TERM_SCORE + bonus))
    return rules


def find_rule_phrases(rule: Rule, text: str) -> list[str]:
    """Return a phrase for each term of `rule`, all near the first one, or an empty list."""
    for anchor in rule.terms[0].finditer(text):
        # The anchor is cut out, so that one word cannot satisfy two terms.
        before = text[: anchor.start()][-MAX_TERM_DISTANCE:]
        nearby_text = f"{before}|{text[anchor.end() :][:MAX_TERM_DISTANCE]}"
        matches = [match[0] for term in rule.terms[1:] if (match := term.search(nearby_text))]
        if len(matches) == len(rule.terms) - 1:
            return [anchor[0], *matches]
    return []


def score_rule(rule: Rule, text: str, question_text: str) -> float:
    phrases = find_rule_phrases(rule, text)
    if not phrases:
        return 0
    is_in_question = bool(find_rule_phrases(rule, question_text))
    repeat_count = min(len(rule.terms[0].findall(text)) - 1, 3)
    return (
        rule.base_score
        + QUESTION_BONUS * is_in_question
        + REPEAT_BONUS * repeat_count
        + CHARACTER_BONUS * len("".join(phrases))
    )


def get_question_text(text: str) -> str:
    """Return the sentences of `text` that ask something, or all of it when none does."""
    return " ".join(filter(QUESTION_SENTENCE.search, SENTENCE.findall(text))) or text


def find_topic(text: str, species: Species | None) -> TopicMatch | None:
    """Return the highest-scoring topic for `species`, or None when no rule matches."""
    normalized_text, question_text = normalize_text(text), normalize_text(get_question_text(text))
    matches = [
        TopicMatch(rule.topic, score)
        for rule in compile_rules()
        if rule.topic.species in (None, species or rule.topic.species)
        and (score := score_rule(rule, normalized_text, question_text))
    ]
    if len(text) <= MAX_SHORT_TEXT_LENGTH:
        return max(matches, key=lambda match: match.score, default=None)
    similarities = compute_similarities(f"{normalized_text} {question_text}")
    return max(
        (match for match in matches if similarities[match.topic.id] >= match.min_similarity),
        key=lambda match: match.score + SIMILARITY_WEIGHT * similarities[match.topic.id],
        default=None,
    )
