"""Matching an owner's words to the options of a question."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import TypeVar

from pawlantern.clinical.protocols import Option
from pawlantern.clinical.triage.patterns import Pattern, parse_pattern
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.triage.spelling import correct_spelling
from pawlantern.clinical.triage.subject import consists_of
from pawlantern.clinical.triage.tokens import tokenize_text

YES, NO = "Yes", "No"
NOT_SURE = "Not sure"
NONE_OF_THESE = "None of these"
NOT_WHAT_I_MEANT = "That’s not what I meant"
MAX_BRIEF_REPLY_LENGTH = 5
BARE_REPLY_SYMBOLS = (
    *("REPLY_UNSURE", "REPLY_YES", "REPLY_NO"),
    *("i", "am", "do", "really", "honestly", "sorry", "to", "be", "honest"),
)

OptionT = TypeVar("OptionT", bound=Option)


def normalize_phrase(text: str) -> str:
    return " ".join(token.word for token in tokenize_text(text, correct_spelling))


def is_label(text: str, label: str) -> bool:
    return normalize_phrase(text) == normalize_phrase(label)


def find_tapped_options(text: str, options: Sequence[OptionT]) -> list[OptionT]:
    """Return the options whose labels are in `text`, which joins several with semicolons."""
    labels = {normalize_phrase(label) for label in text.split(";")}
    return [option for option in options if normalize_phrase(option.label) in labels]


@cache
def parse_literal_phrase(phrase: str) -> Pattern:
    return parse_pattern(normalize_phrase(phrase))


def find_phrase_scopes(reading: Reading, phrases: Iterable[str]) -> set[Scope]:
    matches = reading.index.find_matches(map(parse_literal_phrase, phrases))
    return {reading.scopes.get_scope(match) for match in matches}


def find_described_option(reading: Reading, options: Sequence[OptionT]) -> OptionT | None:
    """Return the last, and so most urgent, of `options` that the text affirms."""
    for option in reversed(options):
        scopes = find_phrase_scopes(reading, (option.label, *option.phrases))
        if not is_yes_or_no(option) and scopes & {Scope.AFFIRMED, Scope.LOOK_ALIKE}:
            return option
    return None


def find_option_by_label_word(reading: Reading, options: Sequence[OptionT]) -> OptionT | None:
    """Return the only option whose label has every word of a terse reply such as "twice"."""
    words = {token.word for token in reading.tokens}
    matching = [entry for entry in options if words <= set(normalize_phrase(entry.label).split())]
    return matching[0] if len(matching) == 1 else None


def is_yes_or_no(option: Option) -> bool:
    return option.label in (YES, NO) and not option.phrases


def get_short_reply(reading: Reading) -> str | None:
    """Return YES, NO or NOT_SURE if the text opens with one of them, however it is worded."""
    for concept, reply in (("REPLY_UNSURE", NOT_SURE), ("REPLY_YES", YES), ("REPLY_NO", NO)):
        last_start = 2 if reply == NOT_SURE else 0
        starts = [match[0] for match in reading.index.matches.get(concept, ())]
        is_brief = len(reading.tokens) <= MAX_BRIEF_REPLY_LENGTH and concept != "REPLY_NO"
        is_bare = reply == NOT_SURE and is_bare_reply(reading)
        if any(start <= last_start or is_brief or is_bare for start in starts):
            return reply
    return None


def is_bare_reply(reading: Reading) -> bool:
    """Tell whether the text says only yes, no or not sure, as "I really don't know" does."""
    return consists_of(reading, BARE_REPLY_SYMBOLS)
