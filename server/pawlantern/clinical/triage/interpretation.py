"""The joint decision of the red-flag rules and the classifier about one message."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property

from pawlantern.clinical.context import Patient
from pawlantern.clinical.protocols import UNRECOGNIZED_COMPLAINT, UNSPECIFIED_EMERGENCY
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.features import extract_features
from pawlantern.clinical.triage.model import Prediction
from pawlantern.clinical.triage.model_cache import load_model
from pawlantern.clinical.triage.reading import Reading, get_substance_concept, read_text
from pawlantern.clinical.triage.red_flags import RuleHit, find_rule_hits
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.triage.spelling import is_english
from pawlantern.clinical.triage.tokens import tokenize_text

# Emergency probabilities. From the first the result is never "wait", and from the second the
# owner is asked about the suspected sign directly.
CAUTION_PROBABILITY = 0.08
SUSPICION_PROBABILITY = 0.2
# Below this emergency probability, a rule hit is put on the checklist instead of firing.
DOUBT_PROBABILITY = 0.15
# A rule hit is not doubted in a message of at most this many words, unless it is a question.
MAX_UNDOUBTED_WORD_COUNT = 10
MAX_UNDOUBTED_KEYWORD_WORD_COUNT = 25
PLAIN_QUESTION_PROBABILITY = 0.95
# The probability of "no symptom" from which a message is not triaged.
NO_SYMPTOM_PROBABILITY = 0.5
NO_SYMPTOM_PROBABILITY_IN_SYMPTOM_CHECK = 0.65
# The SVM margin under which the best complaint is no better than a guess.
MIN_COMPLAINT_SCORE = -0.75

QUESTION_TOPICS = ("general-question", "history-question")
UNKNOWN_INGESTION = "unknown-ingestion"
HARMLESS_INGESTIONS = ("harmless-ingestion", "harmless-plant-exposure")


@dataclass(frozen=True)
class Interpretation:
    reading: Reading
    hits: list[RuleHit]
    prediction: Prediction

    @property
    def emergency_probability(self) -> float:
        return self.prediction.level_probabilities[TriageLevel.EMERGENCY]

    @cached_property
    def is_readable(self) -> bool:
        """False for text in another language, and for text with no words."""
        return is_english([token.word for token in tokenize_text(self.reading.text)])

    @cached_property
    def affirmed_hits(self) -> list[RuleHit]:
        """The affirmed hits, ordered by the classifier's score for their complaint."""
        scores = self.prediction.complaint_scores[TriageLevel.EMERGENCY]
        hits = (hit for hit in self.hits if hit.scope is Scope.AFFIRMED)
        return sorted(hits, key=lambda hit: -scores.get(hit.complaint, -1))

    def find_red_flag(self, dismissed_complaints: Collection[str] = ()) -> RuleHit | None:
        """Return the hit that makes this message an emergency with no question asked."""
        hits = (hit for hit in self.affirmed_hits if hit.complaint not in dismissed_complaints)
        return next((hit for hit in hits if not self.is_doubtful(hit)), None)

    def is_doubtful(self, hit: RuleHit) -> bool:
        if self.emergency_probability >= DOUBT_PROBABILITY:
            return False
        is_question = self.topic in QUESTION_TOPICS and "?" in self.reading.text
        if (
            is_question
            and self.prediction.level_probabilities["none"] >= PLAIN_QUESTION_PROBABILITY
        ):
            return True
        is_keyword = hit.rule.is_keyword_category
        max_count = MAX_UNDOUBTED_KEYWORD_WORD_COUNT if is_keyword else MAX_UNDOUBTED_WORD_COUNT
        return len(self.reading.tokens) > max_count

    @property
    def is_suspected_emergency(self) -> bool:
        is_probable = (
            self.emergency_probability >= SUSPICION_PROBABILITY
            and self.prediction.level_probabilities["none"]
            < NO_SYMPTOM_PROBABILITY_IN_SYMPTOM_CHECK
        )
        return self.is_readable and (is_probable or self.swallowed_toxin is not None)

    @property
    def swallowed_toxin(self) -> str | None:
        """The complaint of a named toxin that contradicts the classifier's harmless ingestion."""
        probabilities = self.prediction.level_probabilities
        is_harmless = self.prediction.get_best_complaint(*probabilities)[0] in HARMLESS_INGESTIONS
        toxins = (
            substance.complaint
            for match, substance in self.reading.substances.items()
            if get_substance_concept(substance) == "TOXIN"
            and self.reading.scopes.get_scope(match) is Scope.AFFIRMED
        )
        return (
            next(toxins, None)
            if is_harmless and probabilities["none"] < NO_SYMPTOM_PROBABILITY
            else None
        )

    @property
    def possible_emergency(self) -> str | None:
        """The emergency complaint that the dialog has to rule out, if there is one."""
        if self.affirmed_hits:
            return self.affirmed_hits[0].complaint
        if self.swallowed_toxin:
            return self.swallowed_toxin
        if self.emergency_probability < CAUTION_PROBABILITY or not self.is_readable:
            return None
        complaint, score = self.prediction.get_best_complaint(TriageLevel.EMERGENCY)
        return complaint if score >= MIN_COMPLAINT_SCORE else UNSPECIFIED_EMERGENCY

    def reports_symptom(self, is_symptom_check: bool = False) -> bool:
        threshold = (
            NO_SYMPTOM_PROBABILITY_IN_SYMPTOM_CHECK if is_symptom_check else NO_SYMPTOM_PROBABILITY
        )
        no_symptom_probability = self.prediction.level_probabilities["none"]
        return self.is_suspected_emergency or no_symptom_probability < threshold

    @property
    def topic(self) -> str:
        """The kind of a message that reports no symptom, such as "general-question"."""
        return self.prediction.get_best_complaint("none")[0]

    @property
    def complaint(self) -> str:
        """The complaint to follow once an emergency is ruled out."""
        probabilities = self.prediction.level_probabilities
        is_mild = probabilities[TriageLevel.WAIT] > probabilities[TriageLevel.SOON]
        level = TriageLevel.WAIT if is_mild else TriageLevel.SOON
        complaint, score = self.prediction.get_best_complaint(level)
        is_guess = score < MIN_COMPLAINT_SCORE and not is_mild
        if (is_guess or complaint in HARMLESS_INGESTIONS) and self.names_unknown_substance:
            return UNKNOWN_INGESTION
        return UNRECOGNIZED_COMPLAINT if is_guess or not self.is_readable else complaint

    @property
    def names_unknown_substance(self) -> bool:
        return not self.reading.substances and self.reading.has_affirmed("UNKNOWN_INGESTION")

    @property
    def minimum_level(self) -> TriageLevel:
        is_safe = self.is_readable and self.emergency_probability < CAUTION_PROBABILITY
        return TriageLevel.WAIT if is_safe else TriageLevel.SOON


def interpret_text(text: str, patient: Patient) -> Interpretation:
    reading = read_text(text, patient)
    hits = find_rule_hits(reading)
    return Interpretation(reading, hits, load_model().predict(extract_features(reading, hits)))
