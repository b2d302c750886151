"""What a message says was swallowed, and whether the engine knows that thing."""

from collections.abc import Collection, Iterator

from pawlantern.clinical.triage.patterns import Match
from pawlantern.clinical.triage.reading import Reading

HARMLESS_INGESTIONS = ("harmless-ingestion", "harmless-plant-exposure")
MAX_BARE_INGESTION_LENGTH = 7
MAX_OBJECT_LENGTH = 6
WORDS_AFTER_OBJECT = frozenset(
    {"off", "from", "out", "on", "in", "at", "while", "when", "after", "before", "that", "which"}
)


def names_unknown_substance(reading: Reading) -> bool:
    """Tell whether a sentence reports something swallowed, and names no listed substance."""
    known_sentences = {reading.tokens[match[0]].sentence for match in reading.substances}
    return any(
        reading.tokens[match[0]].sentence not in known_sentences
        for match in reading.find_affirmed("UNKNOWN_INGESTION")
    )


def is_bare_ingestion(reading: Reading) -> bool:
    """Tell whether the text is like "she ate something outside", which needs "what was it?"."""
    is_bare = len(reading.tokens) <= MAX_BARE_INGESTION_LENGTH and "," not in reading.text
    return is_bare and "something" in reading.index.matches and names_unknown_substance(reading)


def find_object_indexes(reading: Reading, verb: Match) -> Iterator[int]:
    """Yield the indexes of the tokens that name the object of `verb`."""
    start = verb[-1] + 1
    for index, token in enumerate(reading.tokens[start : start + MAX_OBJECT_LENGTH], start):
        # A preposition right after the verb opens the object, as in "drank from the bucket".
        ends_object = index > start and token.word in WORDS_AFTER_OBJECT
        if ends_object or token.clause != reading.tokens[verb[-1]].clause:
            return
        yield index


def names_unfamiliar_object(reading: Reading, harmless_words: Collection[str]) -> bool:
    """Tell whether the first thing swallowed is neither listed nor made of `harmless_words`."""
    verbs = reading.find_affirmed("SWALLOWED")
    indexes = list(find_object_indexes(reading, verbs[0])) if verbs else []
    if any(match[0] in indexes for match in reading.substances):
        return False
    words = (reading.tokens[index].word for index in indexes)
    return any(word.isalpha() and word not in harmless_words for word in words)
