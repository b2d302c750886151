"""Answers to messages that report no symptom: questions, care notes and small talk."""

import re
from dataclasses import replace
from functools import cache

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.care_topics.matching import QUESTION_SENTENCE, compute_example_similarity
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.history.questions import answer_history_question
from pawlantern.clinical.history.recall import is_recall_question
from pawlantern.clinical.protocols import build_cannot_reach_vet_answer
from pawlantern.clinical.protocols.catalog import load_red_flags
from pawlantern.clinical.protocols.triage_answer import build_go_now_signs
from pawlantern.clinical.questions import answer_question, answer_unknown_question
from pawlantern.clinical.triage.interpretation import QUESTION_TOPICS, Interpretation
from pawlantern.clinical.triage.patterns import PatternList
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.wording import Template, fill_placeholders

# The similarity to an example from which a message is a care question, when the classifier takes it
# for a remark ("she shreds the couch, I'm at my wits' end"), and for a symptom report.
MIN_REMARK_SIMILARITY = 0.3
MIN_REPORT_SIMILARITY = 0.55
MIN_OVERRULED_WORD_COUNT = 5
OWN_REPLY_TOPICS = ("small-talk", "cannot-reach-vet")
PERMISSION_REQUEST = re.compile(
    r"\b(can|could|should|shall|do) (i|we) |\b(ok|okay|safe|alright) (if|to)\b", re.IGNORECASE
)
WARNING = re.compile(r"Never |Don’t |Keep .* away |Use .* only as ")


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


def resembles_care_question(interpretation: Interpretation, context: PetContext) -> bool:
    """Return whether the topics' examples overrule the classifier's intent for the message.

    A symptom report is overruled only if it is phrased as a question.
    """
    reading = interpretation.reading
    if len(reading.tokens) < MIN_OVERRULED_WORD_COUNT:
        return False
    if interpretation.reports_symptom:
        is_candidate, min_similarity = reading.is_question, MIN_REPORT_SIMILARITY
    else:
        is_about_pet = has_term(reading.text, "$pet, help")
        is_candidate = is_about_pet and interpretation.topic in ("not-health", "general-question")
        min_similarity = MIN_REMARK_SIMILARITY
    species = context.patient.species
    return is_candidate and compute_example_similarity(reading.text, species) >= min_similarity


def find_care_answer(interpretation: Interpretation, context: PetContext) -> Answer | None:
    """Answer a short message that asks about the history or about care, whatever its intent.

    A long post mentions care topics only in passing.
    """
    reading = interpretation.reading
    if reading.is_long:
        return None
    is_harmless = interpretation.possible_emergency is None
    # "Is garlic ok" has no question mark and no pronoun.
    is_bare_question = QUESTION_SENTENCE.match(reading.text) and not interpretation.reports_symptom
    is_question = interpretation.topic not in OWN_REPLY_TOPICS and (
        interpretation.may_be_care_question or is_bare_question
    )
    is_recall = (is_question and interpretation.topic == "history-question") or (
        is_harmless and is_recall_question(reading.text, context.patient)
    )
    if is_recall and (answer := answer_history_question(reading.text, context)):
        return answer
    if is_question or (is_harmless and resembles_care_question(interpretation, context)):
        return answer_question(reading.text, context)
    return None


def answer_topic(interpretation: Interpretation, context: PetContext) -> Answer:
    text, topic = interpretation.reading.text, interpretation.topic
    if topic == "cannot-reach-vet":
        return build_cannot_reach_vet_answer(context)
    is_recall = topic == "history-question" or is_recall_question(text, context.patient)
    if is_recall and (answer := answer_history_question(text, context)):
        return answer
    if topic in QUESTION_TOPICS:
        return answer_question(text, context) or answer_unknown_question(text, context)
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


def find_warning(interpretation: Interpretation, context: PetContext) -> str | None:
    """Return the warning against what the owner proposes, which must precede any question."""
    reading = interpretation.reading
    if reading.is_long or not PERMISSION_REQUEST.search(reading.text):
        return None
    answer = answer_question(reading.text, context)
    return answer.text if answer is not None and WARNING.match(answer.text) else None
