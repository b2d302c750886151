"""Combines the parts of an answer without saying anything twice."""

import re
from collections.abc import Iterable
from dataclasses import replace

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.care_topics.terms import find_content_stems

SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?]) ")
# A sentence repeats a text that contains this share of its content words.
MIN_REPEATED_SHARE = 0.85
SECOND_ANSWER_STATEMENT_COUNT = 2


def is_repeated(sentence: str, text: str) -> bool:
    stems = set(find_content_stems(sentence))
    return len(stems & set(find_content_stems(text))) >= MIN_REPEATED_SHARE * len(stems)


def remove_repeats(statements: Iterable[Statement], text: str) -> tuple[Statement, ...]:
    """Remove the trailing sentences of each uncited statement that repeat `text`.

    A repeated sentence stays if a new one follows, since that one may refer to it.
    """
    kept_statements = []
    for statement in statements:
        sentences = SENTENCE_BOUNDARY.split(statement.text)
        while sentences and not statement.sources and is_repeated(sentences[-1], text):
            sentences.pop()
        if sentences:
            kept_statements.append(replace(statement, text=" ".join(sentences)))
    return tuple(kept_statements)


def get_statements(answer: Answer, kind: SectionKind) -> tuple[Statement, ...]:
    sections = (section for section in answer.sections if section.kind is kind)
    return tuple(statement for section in sections for statement in section.statements)


def build_advice(
    text: str,
    facts: Iterable[Statement] = (),
    steps: Iterable[Statement] = (),
    go_now_signs: Iterable[Statement] = (),
) -> Answer:
    sections = (
        Section(SectionKind.REASONS, tuple(facts)),
        Section(SectionKind.NEXT_STEPS, tuple(steps)),
        Section(SectionKind.GO_NOW, tuple(go_now_signs)),
    )
    return Answer(
        text, tuple(section for section in sections if section.statements), is_health_advice=True
    )


def prepend_facts(answer: Answer, facts: tuple[Statement, ...]) -> Answer:
    facts += get_statements(answer, SectionKind.REASONS)
    other_sections = (item for item in answer.sections if item.kind is not SectionKind.REASONS)
    return replace(answer, sections=(Section(SectionKind.REASONS, facts), *other_sections))


def is_covered(answer: Answer, other_answer: Answer) -> bool:
    """Return whether `other_answer` has the opening of `answer`, or comes from the same article."""
    facts = get_statements(other_answer, SectionKind.REASONS)
    other_text = " ".join([other_answer.text, *(fact.text for fact in facts)])
    shared_facts = set(facts) & set(get_statements(answer, SectionKind.REASONS))
    return bool(shared_facts) or is_repeated(answer.text, other_text)


def merge_answers(first: Answer, second: Answer) -> Answer:
    """Return all of `first`, with the opening and the leading statements of `second`."""

    def merge_statements(kind: SectionKind) -> Iterable[Statement]:
        added_statements = get_statements(second, kind)[:SECOND_ANSWER_STATEMENT_COUNT]
        return dict.fromkeys(get_statements(first, kind) + added_statements)

    answer = build_advice(
        f"{first.text} {second.text}",
        merge_statements(SectionKind.REASONS),
        merge_statements(SectionKind.NEXT_STEPS),
        merge_statements(SectionKind.GO_NOW),
    )
    return replace(answer, offers_poison_line=first.offers_poison_line or second.offers_poison_line)
