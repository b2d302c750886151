"""Short spoken forms of the assistant's answers, and spoken choices among their options."""

import re
from collections.abc import Sequence
from itertools import islice

from pawlantern.clinical.answers import Answer, FollowUp, FollowUpKind, SectionKind
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.options import NO, NONE_OF_THESE, NOT_SURE, YES

# A longer list is left to the screen, unless it is a red-flag checklist.
MAX_SPOKEN_CHOICE_COUNT = 3
ORDINAL_INDEXES = {"first": 0, "second": 1, "third": 2, "fourth": 3, "fifth": 4}
FILLER_WORD = re.compile(
    r"a|an|and|but|he|her|his|i|is|it|just|of|one|only|or|option|s|seems|she|that|the|think|to|u[hm]"
)
NEGATIONS = frozenset({"no", "not", "none", "nothing", "never", "t"})
LEADING_YES_OR_NO = re.compile(r"^(yes|no), ", re.IGNORECASE)


def summarize_answer(answer: Answer) -> str:
    """Return the lead text with the few statements that matter most. The summary has the rest."""
    first_statements = {
        section.kind: section.statements[0].text
        for section in answer.sections
        if section.statements
    }
    if answer.triage is TriageLevel.EMERGENCY:
        details = [first_statements.get(SectionKind.FIRST_AID)]
    elif answer.triage is not None:
        details = [
            first_statements.get(SectionKind.HISTORY) or first_statements.get(SectionKind.REASONS),
            first_statements.get(SectionKind.NEXT_STEPS),
        ]
    else:
        details = [*islice(first_statements.values(), 2)]
    return " ".join(filter(None, [answer.text, *details]))


def format_spoken_options(follow_up: FollowUp) -> str:
    """Return the options as one question. A spoken "no" clears a checklist, so it is read whole."""
    self_evident_labels = (YES, NO, NOT_SURE, NONE_OF_THESE)
    labels = [option.label for option in follow_up.options]
    labels = [label for label in labels if label not in self_evident_labels]
    if follow_up.kind is FollowUpKind.CHECKLIST:
        return " ".join(f"{label}?" for label in labels)
    is_yes_or_no = all(LEADING_YES_OR_NO.match(label) for label in labels)
    if is_yes_or_no or len(labels) > MAX_SPOKEN_CHOICE_COUNT:
        return ""
    return "? Or ".join(labels) + "?"


def split_content_words(text: str) -> set[str]:
    return {word for word in re.findall(r"\w+", text.lower()) if not FILLER_WORD.fullmatch(word)}


def match_spoken_option(text: str, labels: Sequence[str]) -> str | None:
    """Return the one label that `text` chooses by position or by some of its words."""
    words = split_content_words(text)
    if not words - NEGATIONS:
        return None
    for ordinal, index in ORDINAL_INDEXES.items():
        if words == {ordinal} and index < len(labels):
            return labels[index]
    matches = []
    for label in labels:
        label_words = split_content_words(LEADING_YES_OR_NO.sub("", label))
        # "Eating" must not choose "Not eating".
        if words <= label_words and words & NEGATIONS == label_words & NEGATIONS:
            matches.append(label)
    return matches[0] if len(matches) == 1 else None
