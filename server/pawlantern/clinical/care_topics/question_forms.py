"""The grammar of a question: whether a message asks something, and which of its clauses do."""

import re

SENTENCE = re.compile(r"[^.!?\n]+[.!?]*")
QUESTION_WORD = r"(?:how|what|whats|what['’]s|when|why|where|which)"
AUXILIARY = r"(?:is|are|can|could|should|shall|do|does|did|will|would)"
SUBJECT = r"(?:i|we|s?he|it|that|this|they|there|you|my|his|her|a|dogs|cats|puppies|kittens)"
QUESTION_START = re.compile(rf"^\W*(?:{QUESTION_WORD}|{AUXILIARY}|any)\b", re.IGNORECASE)
# Owners leave out question marks, and often ask after a statement: "he snores is that normal".
QUESTION = re.compile(
    rf"\?|{QUESTION_START.pattern}|, (?:{QUESTION_WORD}|{AUXILIARY} {SUBJECT})\b"
    r"|\b(?:(?:can|could|should|do) (?:i|we|s?he)|(?:is|could) (?:it|that|this|there))\b"
    r"|\b(?:how (?:do|can|to)|any (?:tips|advice|ideas))\b|\bwhy\W*$",
    re.IGNORECASE,
)
PERMISSION_REQUEST = re.compile(
    r"\b(?:can|could|should|shall|do) (?:i|we) |\bcan (?:s?he|my \w+) (?:have|eat|take)\b"
    r"|\b(?:ok|okay|safe|alright|fine) (?:if|to|for)\b",
    re.IGNORECASE,
)
METHOD_REQUEST = re.compile(
    r"\bhow (?:do|can|to|often|long|much|many)\b|\b(?:best way|what helps|any tips)\b",
    re.IGNORECASE,
)
URGENCY_REQUEST = re.compile(
    r"\b(?:worr\w+|concerned|serious|urgent|emergency|what (?:should|do|can) (?:i|we) do"
    r"|(?:see|call|ring|to|need) (?:a|the) vets?|wait)\b",
    re.IGNORECASE,
)
QUESTION_BOUNDARY = re.compile(
    rf"(?<=[?.!])\s+|,? (?:and also|and|also|plus),? (?=(?:{QUESTION_WORD}|{AUXILIARY})\b)",
    re.IGNORECASE,
)
ROUTINE_CARE = r"(?:flea|(?:de)?worm|vacc|jab|shot|neuter|spay|(?:micro)?chip|bath|brush)\w*"
ROUTINE_CARE_PAIR = re.compile(rf"\b({ROUTINE_CARE}) (?:and|&) ({ROUTINE_CARE})", re.IGNORECASE)


def is_question(text: str) -> bool:
    return any(map(QUESTION.search, SENTENCE.findall(text)))


def starts_as_question(text: str) -> bool:
    return QUESTION_START.match(text) is not None


def is_care_request(text: str) -> bool:
    """Return whether `text` asks whether or how to do something, and not how urgent a sign is."""
    is_request = PERMISSION_REQUEST.search(text) or METHOD_REQUEST.search(text)
    return bool(is_request) and not URGENCY_REQUEST.search(text)


def get_question_text(text: str) -> str:
    """Return the sentences of `text` that ask something, or all of it when none does."""
    return " ".join(filter(QUESTION.search, SENTENCE.findall(text))) or text


def split_questions(text: str) -> list[str]:
    """Return each question of `text`. "When is he neutered and chipped" also counts as two."""
    if ROUTINE_CARE_PAIR.search(text):
        return [ROUTINE_CARE_PAIR.sub(r"\1", text), ROUTINE_CARE_PAIR.sub(r"\2", text)]
    return [clause for clause in QUESTION_BOUNDARY.split(text) if QUESTION.search(clause)]
