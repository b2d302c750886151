"""The thresholds that turn the classifier's output into decisions."""

from dataclasses import dataclass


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
    # The SVM margin under which the best "soon" complaint is no better than a guess.
    complaint_score: float


MESSAGE_THRESHOLDS = Thresholds(
    caution=0.05,
    suspicion=0.15,
    vague_suspicion=0.3,
    doubt=0.15,
    complaint_score=-0.75,
)
POST_THRESHOLDS = Thresholds(
    caution=0.2,
    suspicion=0.4,
    vague_suspicion=0.8,
    doubt=0.12,
    complaint_score=-0.87,
)
MIN_EMERGENCY_COMPLAINT_SCORE = -0.75
# The word count from which a message is judged as a post, whose probabilities are less reliable.
MIN_POST_LENGTH = 120
# A vague suspicion must be this many times likelier than "no symptom".
VAGUE_NO_SYMPTOM_WEIGHT = 2
MAX_FOREIGN_WORD_SHARE = 0.05
# A rule hit is not doubted in a message of at most this many words, unless it is a question.
MAX_UNDOUBTED_WORD_COUNT = 10
MAX_UNDOUBTED_KEYWORD_WORD_COUNT = 25
# Nor is a keyword, in a message whose pet is this likely to need a vet.
MIN_UNDOUBTED_VISIT_PROBABILITY = 0.5
# Probabilities of "no symptom". Between "probably" and "clearly", the owner is asked which it is.
POSSIBLY_NO_SYMPTOM_PROBABILITY = 0.25
PROBABLY_NO_SYMPTOM_PROBABILITY = 0.5
CLEARLY_NO_SYMPTOM_PROBABILITY = 0.8
# The same in Symptom Check, where the owner has already said that something is wrong.
SYMPTOM_CHECK_NO_SYMPTOM_PROBABILITY = 0.97
# From this one, a message that opens with a death has no patient.
BEREAVEMENT_PROBABILITY = 0.6
PLAIN_QUESTION_PROBABILITY = 0.95
