"""Answers to messages that report no symptom: questions, care notes and small talk."""

from dataclasses import replace
from functools import cache

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.history.questions import answer_history_question
from pawlantern.clinical.protocols import build_cannot_reach_vet_answer
from pawlantern.clinical.protocols.catalog import load_red_flags
from pawlantern.clinical.protocols.triage_answer import build_go_now_signs
from pawlantern.clinical.questions import answer_question, answer_unknown_question
from pawlantern.clinical.triage.interpretation import QUESTION_TOPICS, Interpretation
from pawlantern.clinical.triage.patterns import PatternList
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.wording import Template, fill_placeholders


class SmallTalk(DataModel):
    topic: str
    patterns: PatternList = ()
    reply: Template


@cache
def load_small_talk() -> list[SmallTalk]:
    return load_entries("triage/small-talk.yaml", SmallTalk)


def answer_small_talk(interpretation: Interpretation, context: PetContext) -> Answer:
    index = interpretation.reading.index
    reply = next(
        entry.reply
        for entry in load_small_talk()
        if entry.topic == interpretation.topic
        and (not entry.patterns or index.find_matches(entry.patterns))
    )
    return Answer(fill_placeholders(reply, context.patient))


def find_care_answer(interpretation: Interpretation, context: PetContext) -> Answer | None:
    """Answer a short question from the care topics. A long post mentions them only in passing."""
    is_candidate = interpretation.may_be_care_question and not interpretation.reading.is_long
    if not is_candidate or interpretation.topic == "small-talk":
        return None
    return answer_question(interpretation.reading.text, context)


def answer_topic(interpretation: Interpretation, context: PetContext) -> Answer:
    reading, topic = interpretation.reading, interpretation.topic
    if topic == "cannot-reach-vet":
        return build_cannot_reach_vet_answer(context)
    if topic == "history-question" and (answer := answer_history_question(reading.text, context)):
        return answer
    if topic in QUESTION_TOPICS:
        answer = answer_question(reading.text, context)
        return answer or answer_unknown_question(reading.text, context)
    return find_care_answer(interpretation, context) or answer_small_talk(interpretation, context)


def answer_conversation(interpretation: Interpretation, context: PetContext) -> Answer:
    """Answer the message's topic. If it mentions a red flag, also say when to go at once."""
    answer = answer_topic(interpretation, context)
    has_go_now = any(section.kind is SectionKind.GO_NOW for section in answer.sections)
    if has_go_now or "DEATH" in interpretation.reading.index.matches:
        return answer
    complaints = {
        "suspected-poisoning" if hit.complaint.startswith("toxin-") else hit.complaint
        for hit in interpretation.hits
        if hit.rule.is_keyword_category or hit.scope is Scope.AFFIRMED
    }
    red_flag_ids = tuple(
        red_flag.id for red_flag in load_red_flags().values() if red_flag.complaint in complaints
    )
    signs = build_go_now_signs(red_flag_ids, context.patient)
    if not signs:
        return answer
    return replace(answer, sections=(*answer.sections, Section(SectionKind.GO_NOW, signs)))
