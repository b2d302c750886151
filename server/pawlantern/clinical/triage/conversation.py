"""Answers to messages that report no symptom: questions, care notes and small talk."""

import re
from dataclasses import replace
from functools import cache

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.care_topics.composition import get_statements
from pawlantern.clinical.care_topics.matching import compute_example_similarity, find_topic
from pawlantern.clinical.care_topics.question_forms import (
    PERMISSION_REQUEST,
    URGENCY_REQUEST,
    is_care_request,
    is_question,
)
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.history.questions import answer_history_question
from pawlantern.clinical.history.recall import is_recall_question
from pawlantern.clinical.protocols import build_cannot_reach_vet_answer
from pawlantern.clinical.protocols.catalog import load_red_flags
from pawlantern.clinical.protocols.triage_answer import build_go_now_signs
from pawlantern.clinical.questions import answer_question, answer_unknown_question
from pawlantern.clinical.triage.interpretation import MISSED_DOSE, QUESTION_TOPICS, Interpretation
from pawlantern.clinical.triage.patterns import PatternList
from pawlantern.clinical.triage.scope import Scope
from pawlantern.clinical.wording import Template, fill_placeholders

# The similarity to an example from which a message is a care question, when the classifier takes it
# for a remark ("she shreds the couch, I'm at my wits' end"), and for a symptom report.
MIN_REMARK_SIMILARITY = 0.3
MIN_REPORT_SIMILARITY = 0.55
MIN_OVERRULED_WORD_COUNT = 5
OWN_REPLY_TOPICS = ("small-talk", "cannot-reach-vet")
WARNING = re.compile(r"Never |Don’t |Keep .* away |Use .* only as ")
# A message that affirms one of these concepts is triaged, whatever it asks.
SIGN_CONCEPTS = (
    *("VOMITING", "RETCHING", "DIARRHOEA", "NOT_EATING", "NOT_DRINKING", "LETHARGIC", "WEAK"),
    *("UNSTEADY", "TREMBLING", "JERKING", "PANTING", "COUGHING", "LIMPING", "STRAINING"),
    *("THIRSTY", "WEIGHT_LOSS", "SWOLLEN", "BLOOD", "DISCHARGE", "FALL_OR_BLOW", "ATTACKED"),
    *("SWALLOWED_OBJECT", "UNKNOWN_INGESTION"),
)
# Complaints that are usually no illness, so that a question about one is a care question.
NORMAL_FINDINGS = (
    *("normal-anatomy", "normal-behaviour", "reverse-sneeze-hiccup", "dreaming", "stress-mild"),
    *("teething-shedding", "healthy-puppy-kitten", "healthy-senior", "skunk-dirt-grooming"),
    *("eye-ear-normal", "gas-tummy-noises", "hairball"),
)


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


def reports_sign(interpretation: Interpretation) -> bool:
    """Return whether the rules, rather than the classifier, find a sign or an exposure."""
    reading = interpretation.reading
    is_exposed = bool(reading.substances) and reading.has_affirmed("MOUTHED")
    has_sign_concept = any(map(reading.has_affirmed, SIGN_CONCEPTS))
    has_rule_hit = interpretation.has_visit_sign or bool(interpretation.affirmed_hits)
    return is_exposed or has_sign_concept or has_rule_hit


def names_preventive(interpretation: Interpretation) -> bool:
    return has_term(interpretation.reading.text, "$parasite_preventive")


def reports_missed_treatment(interpretation: Interpretation) -> bool:
    """Return whether a dose was missed, other than one of a routine parasite preventive."""
    return interpretation.reports_missed_dose and not names_preventive(interpretation)


def is_about_care(interpretation: Interpretation, context: PetContext) -> bool:
    """Return whether a question that the classifier takes for a symptom report is about care."""
    reading, complaint = interpretation.reading, interpretation.complaint
    is_bare_substance = len(reading.tokens) == 1 and bool(reading.substances)
    is_missed_preventive = complaint == MISSED_DOSE and names_preventive(interpretation)
    if is_care_request(reading.text) or is_bare_substance or is_missed_preventive:
        return True
    match = find_topic(reading.text, context.patient.species)
    if match is None:
        return False
    if complaint in NORMAL_FINDINGS:
        return match.is_strong
    return match.is_specific and not URGENCY_REQUEST.search(reading.text)


def is_care_question(interpretation: Interpretation, context: PetContext) -> bool:
    reading = interpretation.reading
    is_asking = is_question(reading.text) and interpretation.topic not in OWN_REPLY_TOPICS
    is_harmless = interpretation.possible_emergency is None
    has_no_sign = is_harmless and not reports_sign(interpretation)
    if reading.is_long:
        # A long post mentions care topics in passing, and may bury a symptom among them.
        return is_asking and has_no_sign and not interpretation.reports_symptom
    if is_asking and (not interpretation.reports_symptom or interpretation.may_be_care_question):
        return True
    if is_question(reading.text) and has_no_sign and is_about_care(interpretation, context):
        return True
    return is_harmless and resembles_care_question(interpretation, context)


def find_care_answer(interpretation: Interpretation, context: PetContext) -> Answer | None:
    """Answer a message that asks about the history or about care, whatever its intent."""
    reading = interpretation.reading
    is_care = is_care_question(interpretation, context)
    is_history_question = is_care and interpretation.topic == "history-question"
    is_recall = (is_history_question and not interpretation.reports_symptom) or (
        interpretation.possible_emergency is None
        and is_recall_question(reading.text, context.patient)
    )
    is_short_recall = is_recall and not reading.is_long
    if is_short_recall and (answer := answer_history_question(reading.text, context)):
        return answer
    if is_care:
        return answer_question(reading.text, context)
    # The classifier takes a dangerous plan for a poisoning. The warning says when to go at once.
    warning = None if reports_sign(interpretation) else find_warning(interpretation, context)
    return warning if warning and get_statements(warning, SectionKind.GO_NOW) else None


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


def find_warning(interpretation: Interpretation, context: PetContext) -> Answer | None:
    """Return the answer that warns against what the owner proposes, if there is one."""
    reading = interpretation.reading
    if reading.is_long or not PERMISSION_REQUEST.search(reading.text):
        return None
    answer = answer_question(reading.text, context)
    return answer if answer is not None and WARNING.match(answer.text) else None


def summarize_warning(warning: Answer) -> str:
    """Return the warning with its first reason and its first step, to precede a question."""
    reasons = get_statements(warning, SectionKind.REASONS)[:1]
    steps = get_statements(warning, SectionKind.NEXT_STEPS)[:1]
    return " ".join([warning.text, *(statement.text for statement in reasons + steps)])
