"""The joint decision of the red-flag rules and the classifier about one message."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property, lru_cache

from pawlantern.clinical.context import Patient
from pawlantern.clinical.protocols import UNRECOGNIZED_COMPLAINT, UNSPECIFIED_EMERGENCY
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.features import extract_features
from pawlantern.clinical.triage.model import LEVEL_LABELS, Prediction
from pawlantern.clinical.triage.model_cache import load_model
from pawlantern.clinical.triage.plausibility import find_implausible_complaints
from pawlantern.clinical.triage.reading import Reading, get_substance_concept, read_text
from pawlantern.clinical.triage.red_flags import RuleHit, find_rule_hits
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.triage.spelling import is_english
from pawlantern.clinical.triage.subject import is_about_unsupported_species
from pawlantern.clinical.triage.tokens import tokenize_text

QUESTION_TOPICS = ("general-question", "history-question")
UNKNOWN_INGESTION = "unknown-ingestion"
HARMLESS_INGESTIONS = ("harmless-ingestion", "harmless-plant-exposure")


@dataclass(frozen=True)
class Thresholds:
    # From this emergency probability the result is never "wait".
    caution: float
    # From this one, the owner is asked about the suspected sign directly.
    suspicion: float
    # The same, when no particular emergency fits the message.
    vague_suspicion: float
    # Below this one, a rule hit is put on the checklist instead of firing.
    doubt: float
    # How many times likelier "wait" must be than "soon".
    wait_odds: float
    # The SVM margin under which the best "soon" complaint is no better than a guess.
    complaint_score: float


SHORT_MESSAGE_THRESHOLDS = Thresholds(
    caution=0.08,
    suspicion=0.16,
    vague_suspicion=0.3,
    doubt=0.15,
    wait_odds=1,
    complaint_score=-0.75,
)
LONG_MESSAGE_THRESHOLDS = Thresholds(
    caution=0.2,
    suspicion=0.35,
    vague_suspicion=0.5,
    doubt=0.12,
    wait_odds=1.3,
    complaint_score=-0.87,
)
MIN_EMERGENCY_COMPLAINT_SCORE = -0.75
# A rule hit is not doubted in a message of at most this many words, unless it is a question.
MAX_UNDOUBTED_WORD_COUNT = 10
MAX_UNDOUBTED_KEYWORD_WORD_COUNT = 25
# Probabilities of "no symptom". Between "probably" and "clearly", the owner is asked which it is.
POSSIBLY_NO_SYMPTOM_PROBABILITY = 0.25
PROBABLY_NO_SYMPTOM_PROBABILITY = 0.5
CLEARLY_NO_SYMPTOM_PROBABILITY = 0.85
PLAIN_QUESTION_PROBABILITY = 0.95


@dataclass(frozen=True)
class Interpretation:
    """The classifier runs on first use, so a message with no rule hit is cheap to screen."""

    reading: Reading
    hits: list[RuleHit]

    @cached_property
    def prediction(self) -> Prediction:
        return load_model().predict(extract_features(self.reading, self.hits))

    def get_best_complaint(self, *levels: str) -> tuple[str, float]:
        """Return the plausible complaint of `levels` with the highest score, and that score."""
        implausible_complaints = find_implausible_complaints(self.reading)
        scores = (
            (complaint, score)
            for level in levels
            for complaint, score in self.prediction.complaint_scores[level].items()
            if complaint not in implausible_complaints
        )
        return max(scores, key=lambda item: item[1])

    @property
    def emergency_probability(self) -> float:
        return self.prediction.level_probabilities[TriageLevel.EMERGENCY]

    @property
    def no_symptom_probability(self) -> float:
        if is_about_unsupported_species(self.reading):
            return 1.0
        return self.prediction.level_probabilities["none"]

    @property
    def thresholds(self) -> Thresholds:
        return LONG_MESSAGE_THRESHOLDS if self.reading.is_long else SHORT_MESSAGE_THRESHOLDS

    @cached_property
    def is_readable(self) -> bool:
        """False for text in another language, and for text with no words."""
        return is_english([token.word for token in tokenize_text(self.reading.text)])

    @cached_property
    def affirmed_hits(self) -> list[RuleHit]:
        """The affirmed hits, ordered by the classifier's score for their complaint."""

        def get_score(hit: RuleHit) -> float:
            return self.prediction.complaint_scores[TriageLevel.EMERGENCY].get(hit.complaint, -1)

        hits = (hit for hit in self.hits if hit.scope is Scope.AFFIRMED)
        return sorted(hits, key=get_score, reverse=True)

    def find_red_flag(self, dismissed_complaints: Collection[str] = ()) -> RuleHit | None:
        """Return the hit that makes this message an emergency with no question asked."""
        hits = (hit for hit in self.affirmed_hits if hit.complaint not in dismissed_complaints)
        return next((hit for hit in hits if not self.is_doubtful(hit)), None)

    def is_doubtful(self, hit: RuleHit) -> bool:
        is_keyword = hit.rule.is_keyword_category
        is_on_topic = is_keyword or self.reports_symptom
        if self.emergency_probability >= self.thresholds.doubt and is_on_topic:
            return False
        is_question = self.topic in QUESTION_TOPICS and self.reading.is_question
        if is_question and self.no_symptom_probability >= PLAIN_QUESTION_PROBABILITY:
            return True
        max_count = MAX_UNDOUBTED_KEYWORD_WORD_COUNT if is_keyword else MAX_UNDOUBTED_WORD_COUNT
        return len(self.reading.tokens) > max_count

    @property
    def swallowed_toxin(self) -> str | None:
        """The complaint of a named toxin that contradicts the classifier's harmless ingestion."""
        complaint, _ = self.get_best_complaint(*LEVEL_LABELS)
        if complaint not in HARMLESS_INGESTIONS or not self.reports_symptom:
            return None
        toxins = (
            substance.complaint
            for match, substance in self.reading.substances.items()
            if get_substance_concept(substance) == "TOXIN"
            and self.reading.scopes.get_scope(match) is Scope.AFFIRMED
        )
        return next(toxins, None)

    @property
    def possible_emergency(self) -> str | None:
        """The emergency complaint that the dialog has to rule out, if there is one."""
        if self.affirmed_hits:
            return self.affirmed_hits[0].complaint
        if self.swallowed_toxin:
            return self.swallowed_toxin
        if self.emergency_probability < self.thresholds.caution or not self.is_readable:
            return None
        complaint, score = self.get_best_complaint(TriageLevel.EMERGENCY)
        return complaint if score >= MIN_EMERGENCY_COMPLAINT_SCORE else UNSPECIFIED_EMERGENCY

    @property
    def is_suspected_emergency(self) -> bool:
        is_vague = self.possible_emergency == UNSPECIFIED_EMERGENCY
        threshold = self.thresholds.vague_suspicion if is_vague else self.thresholds.suspicion
        is_probable = self.emergency_probability >= max(threshold, self.no_symptom_probability)
        return self.is_readable and (is_probable or self.swallowed_toxin is not None)

    @property
    def reports_symptom(self) -> bool:
        return self.no_symptom_probability < PROBABLY_NO_SYMPTOM_PROBABILITY

    @property
    def may_report_symptom(self) -> bool:
        return self.no_symptom_probability < CLEARLY_NO_SYMPTOM_PROBABILITY

    @property
    def may_be_care_question(self) -> bool:
        """True for a question that is about care as plausibly as about a mild symptom."""
        is_plausible = self.no_symptom_probability >= POSSIBLY_NO_SYMPTOM_PROBABILITY
        is_mild = self.possible_emergency is None or not self.reports_symptom
        return self.reading.is_question and is_plausible and is_mild

    @property
    def topic(self) -> str:
        """The kind of a message that reports no symptom, such as "general-question"."""
        if is_about_unsupported_species(self.reading):
            return "not-health"
        return self.get_best_complaint("none")[0]

    @property
    def complaint(self) -> str:
        """The complaint to follow once an emergency is ruled out."""
        probabilities = self.prediction.level_probabilities
        wait_threshold = self.thresholds.wait_odds * probabilities[TriageLevel.SOON]
        is_mild = probabilities[TriageLevel.WAIT] > wait_threshold
        level = TriageLevel.WAIT if is_mild else TriageLevel.SOON
        complaint, score = self.get_best_complaint(level)
        is_guess = score < self.thresholds.complaint_score and not is_mild
        if (is_guess or complaint in HARMLESS_INGESTIONS) and self.names_unknown_substance:
            return UNKNOWN_INGESTION
        return UNRECOGNIZED_COMPLAINT if is_guess or not self.is_readable else complaint

    @property
    def names_unknown_substance(self) -> bool:
        return not self.reading.substances and self.reading.has_affirmed("UNKNOWN_INGESTION")

    @property
    def minimum_level(self) -> TriageLevel:
        is_safe = self.is_readable and self.emergency_probability < self.thresholds.caution
        return TriageLevel.WAIT if is_safe else TriageLevel.SOON


# One turn asks for the same interpretation several times, and replies such as "Not sure" recur.
@lru_cache(maxsize=64)
def interpret_text(text: str, patient: Patient) -> Interpretation:
    reading = read_text(text, patient)
    return Interpretation(reading, find_rule_hits(reading))
