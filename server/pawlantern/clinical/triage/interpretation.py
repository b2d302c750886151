"""The joint decision of the red-flag rules and the classifier about one message."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property, lru_cache

from pawlantern.clinical.context import Patient
from pawlantern.clinical.protocols import UNRECOGNIZED_COMPLAINT, UNSPECIFIED_EMERGENCY
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.features import extract_features
from pawlantern.clinical.triage.ingestion import (
    HARMLESS_INGESTIONS,
    is_bare_ingestion,
    names_unfamiliar_object,
    names_unknown_substance,
)
from pawlantern.clinical.triage.model import LEVEL_LABELS, Prediction
from pawlantern.clinical.triage.model_cache import load_model
from pawlantern.clinical.triage.plausibility import find_implausible_complaints
from pawlantern.clinical.triage.reading import Reading, get_substance_concept, read_text
from pawlantern.clinical.triage.red_flags import RuleHit, affirms_visit_sign, find_rule_hits
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.triage.spelling import is_english
from pawlantern.clinical.triage.subject import (
    is_about_unsupported_species,
    is_only_reassurance,
    opens_with_death,
)
from pawlantern.clinical.triage.thresholds import (
    BEREAVEMENT_PROBABILITY,
    CLEARLY_NO_SYMPTOM_PROBABILITY,
    MAX_FOREIGN_WORD_SHARE,
    MAX_UNDOUBTED_KEYWORD_WORD_COUNT,
    MAX_UNDOUBTED_WORD_COUNT,
    MESSAGE_THRESHOLDS,
    MIN_EMERGENCY_COMPLAINT_SCORE,
    MIN_POST_LENGTH,
    MIN_UNDOUBTED_VISIT_PROBABILITY,
    PLAIN_QUESTION_PROBABILITY,
    POSSIBLY_NO_SYMPTOM_PROBABILITY,
    POST_THRESHOLDS,
    PROBABLY_NO_SYMPTOM_PROBABILITY,
    SYMPTOM_CHECK_NO_SYMPTOM_PROBABILITY,
    VAGUE_NO_SYMPTOM_WEIGHT,
    Thresholds,
)
from pawlantern.clinical.triage.tokens import tokenize_text

QUESTION_TOPICS = ("general-question", "history-question")
# The topics that the classifier confuses with a symptom report.
OPEN_TOPICS = ("not-health", "general-question")
MISSED_DOSE = "missed-dose"
SUSPECTED_POISONING = "suspected-poisoning"
UNKNOWN_INGESTION = "unknown-ingestion"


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
    def visit_probability(self) -> float:
        return self.prediction.level_probabilities[TriageLevel.SOON] + self.emergency_probability

    @cached_property
    def is_about_dead_pet(self) -> bool:
        return (
            opens_with_death(self.reading)
            and self.prediction.level_probabilities["none"] >= BEREAVEMENT_PROBABILITY
        )

    @cached_property
    def has_no_patient(self) -> bool:
        return is_about_unsupported_species(self.reading) or self.is_about_dead_pet

    @property
    def reports_missed_dose(self) -> bool:
        return not self.reading.is_long and self.reading.has_affirmed("MISSED_DOSE")

    @property
    def no_symptom_probability(self) -> float:
        if self.has_no_patient or is_only_reassurance(self.reading):
            return 1.0
        if self.reports_missed_dose:
            return 0.0
        return self.prediction.level_probabilities["none"]

    @property
    def thresholds(self) -> Thresholds:
        is_post = len(self.reading.tokens) >= MIN_POST_LENGTH
        return POST_THRESHOLDS if is_post else MESSAGE_THRESHOLDS

    @cached_property
    def is_readable(self) -> bool:
        """False for text in another language, and for text with no words."""
        foreign_count = len(self.reading.index.matches.get("FOREIGN_WORD", ()))
        if foreign_count > 1 + MAX_FOREIGN_WORD_SHARE * len(self.reading.tokens):
            return False
        name_words = (self.reading.patient.name or "").lower().split()
        words = (token.word for token in tokenize_text(self.reading.text))
        return is_english([word for word in words if word not in name_words])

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
        if self.is_about_dead_pet:
            return True
        if self.emergency_probability >= self.thresholds.doubt:
            return False
        is_question = self.topic in QUESTION_TOPICS and self.reading.is_question
        if is_question and self.no_symptom_probability >= PLAIN_QUESTION_PROBABILITY:
            return True
        is_keyword = hit.rule.is_keyword_category
        if is_keyword and self.visit_probability >= MIN_UNDOUBTED_VISIT_PROBABILITY:
            return False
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
        is_unlikely = self.emergency_probability < self.thresholds.caution
        if is_unlikely or is_bare_ingestion(self.reading) or not self.is_readable:
            return None
        complaint, score = self.get_best_complaint(TriageLevel.EMERGENCY)
        named_complaints = {entry.complaint for entry in self.reading.substances.values()}
        is_unnamed_toxin = complaint.startswith("toxin-") and complaint not in named_complaints
        if is_unnamed_toxin and score < 0 and self.reading.has_affirmed("MOUTHED"):
            return SUSPECTED_POISONING
        return complaint if score >= MIN_EMERGENCY_COMPLAINT_SCORE else UNSPECIFIED_EMERGENCY

    @property
    def is_suspected_emergency(self) -> bool:
        is_vague = self.possible_emergency == UNSPECIFIED_EMERGENCY
        threshold = self.thresholds.vague_suspicion if is_vague else self.thresholds.suspicion
        # With no particular sign to ask about, the message must clearly be about a symptom.
        no_symptom_weight = VAGUE_NO_SYMPTOM_WEIGHT if is_vague else 1
        threshold = max(threshold, no_symptom_weight * self.no_symptom_probability)
        is_probable = self.emergency_probability >= threshold
        return self.is_readable and (is_probable or self.swallowed_toxin is not None)

    @property
    def reports_symptom(self) -> bool:
        return self.no_symptom_probability < PROBABLY_NO_SYMPTOM_PROBABILITY

    @property
    def may_report_symptom(self) -> bool:
        return self.no_symptom_probability < CLEARLY_NO_SYMPTOM_PROBABILITY

    def is_intent_unclear(self, is_symptom_check: bool) -> bool:
        """Tell whether to ask if there is a symptom, for a message that probably reports none."""
        if self.topic not in OPEN_TOPICS:
            return is_symptom_check and self.may_report_symptom
        if is_symptom_check:
            has_sign = not self.has_no_patient and (self.affirmed_hits or self.has_visit_sign)
            is_possible = self.no_symptom_probability < SYMPTOM_CHECK_NO_SYMPTOM_PROBABILITY
            return is_possible or bool(has_sign)
        return self.may_report_symptom

    @property
    def may_be_care_question(self) -> bool:
        """True for a question that is about care as plausibly as about a mild symptom."""
        is_plausible = self.no_symptom_probability >= POSSIBLY_NO_SYMPTOM_PROBABILITY
        is_mild = self.possible_emergency is None or not self.reports_symptom
        return self.reading.is_question and is_plausible and is_mild

    @property
    def topic(self) -> str:
        """The kind of a message that reports no symptom, such as "general-question"."""
        if self.has_no_patient:
            return "not-health"
        if is_only_reassurance(self.reading):
            return "care-note"
        return self.get_best_complaint("none")[0]

    @property
    def complaint(self) -> str:
        """The complaint to follow once an emergency is ruled out."""
        if self.reports_missed_dose:
            return MISSED_DOSE
        if is_bare_ingestion(self.reading):
            return UNKNOWN_INGESTION
        wait_probability = self.prediction.level_probabilities[TriageLevel.WAIT]
        is_mild = wait_probability > self.visit_probability and not self.has_visit_sign
        level = TriageLevel.WAIT if is_mild else TriageLevel.SOON
        complaint, score = self.get_best_complaint(level)
        is_guess = score < self.thresholds.complaint_score and not is_mild
        is_harmless = complaint in HARMLESS_INGESTIONS
        if (is_guess or is_harmless) and names_unknown_substance(self.reading):
            return UNKNOWN_INGESTION
        if is_harmless and names_unfamiliar_object(self.reading, load_model().harmless_words):
            return UNKNOWN_INGESTION
        return UNRECOGNIZED_COMPLAINT if is_guess or not self.is_readable else complaint

    @cached_property
    def has_visit_sign(self) -> bool:
        return affirms_visit_sign(self.reading)

    @property
    def minimum_level(self) -> TriageLevel:
        # A poisoning may show no sign yet, so a long message about one gets no extra allowance.
        is_ingestion = self.complaint in (*HARMLESS_INGESTIONS, "near-miss")
        thresholds = MESSAGE_THRESHOLDS if is_ingestion or self.affirmed_hits else self.thresholds
        # A level is given only once there is known to be a symptom.
        symptom_probability = 1 - self.prediction.level_probabilities["none"]
        is_unlikely = self.emergency_probability < thresholds.caution * symptom_probability
        is_safe = self.is_readable and is_unlikely
        return TriageLevel.WAIT if is_safe and not self.has_visit_sign else TriageLevel.SOON


# One turn asks for the same interpretation several times, and replies such as "Not sure" recur.
@lru_cache(maxsize=64)
def interpret_text(text: str, patient: Patient) -> Interpretation:
    reading = read_text(text, patient)
    return Interpretation(reading, find_rule_hits(reading))
