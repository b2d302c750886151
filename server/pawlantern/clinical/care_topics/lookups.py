"""Answers that come from the breed list and from the list of lab analytes."""

import re
from dataclasses import replace

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement, StatementTone
from pawlantern.clinical.breeds import find_breed, get_risk_statements, load_predispositions
from pawlantern.clinical.care_topics.composition import build_advice
from pawlantern.clinical.care_topics.question_forms import get_question_text
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.history.facts import format_lab_value
from pawlantern.clinical.lab_values import Analyte, find_analyte
from pawlantern.clinical.phrases import format_date

BREED_RISK_CUE = (
    "prone to, predisposed, health problem, health issue, health risk, health concern, "
    "common problem, common issue, common illness*, healthy breed, unhealthy, what problem, "
    "what illness*, what disease, what condition, breed _ watch, watch _ breed, breed risk, "
    "health wise, are _ healthy, known for, suffer from, look out for, watch out for, get ill, "
    "know about _ health, are _ in pain"
)
# Only a breed's full name is listed in the plural, and not an alias such as "frenchies".
PLURAL_SUFFIX = re.compile(r"s\b")
MAX_RISK_NOTE_COUNT = 4
BREED_STEP = (
    "These are risks across the breed, not a prediction for one pet. Ask your vet which checks "
    "are worth doing, and keep to a lean weight. Before buying, ask for the parents’ health tests."
)
LAB_CUE = (
    "high, low, raised, elevated, level, result, value, reading, count, mean, bloodwork, "
    "blood test, blood work, bloods, lab report, urinalysis, what is, whats, what are"
)
# These are lab values only in a message that mentions a test.
EVERYDAY_WORDS = "sodium, calcium, potassium, magnesium, phosphorus, protein, cholesterol, folate"
TEST_WORDS = "blood*, test, result, lab, level, urine, urinalysis, is high, is low"
# Abbreviations of analytes that are also English words.
AMBIGUOUS_NAME = re.compile(r"[a-z]{1,2}|got|lip|ret|bas|mono?|seg|bands?|gran", re.IGNORECASE)
MAX_UNMARKED_WORD_COUNT = 15
LAB_STEP = (
    "One value is not a diagnosis. Ask your vet how it fits with the exam and the other results, "
    "and whether to repeat it."
)


def answer_breed_question(text: str, patient: Patient) -> Answer | None:
    """Return the health risks of the breed that `text` names, or else of the pet's own breed."""
    if not has_term(get_question_text(text), BREED_RISK_CUE):
        return None
    is_about_own_breed = has_term(text, "breed, he prone, she prone")
    own_breed = find_breed(patient.breed) if is_about_own_breed else None
    breed = find_breed(text) or find_breed(PLURAL_SUFFIX.sub("", text)) or own_breed
    if not breed:
        return None
    risks, problems = get_risk_statements(breed), load_predispositions().get(breed.name)
    if not risks and not problems:
        return None
    return build_advice(
        f"{breed.plural_name} are prone to {problems}."
        if problems
        else f"Here is what studies have found in {breed.plural_name}.",
        risks[:MAX_RISK_NOTE_COUNT],
        [Statement(BREED_STEP, tone=StatementTone.DO)],
    )


def find_asked_analyte(text: str) -> Analyte | None:
    """Return the lab value that `text` asks about, preferring the longest name."""
    words = re.findall(r"[A-Za-z0-9]+", text)
    mentions_test = has_term(text, TEST_WORDS)
    if not has_term(text, LAB_CUE) or (len(words) > MAX_UNMARKED_WORD_COUNT and not mentions_test):
        return None
    is_urine = has_term(text, "urine, urinalysis")
    for word_count in (3, 2, 1):
        for index in range(len(words) - word_count + 1):
            name = " ".join(words[index : index + word_count])
            is_everyday_word = has_term(name, EVERYDAY_WORDS) and not mentions_test
            if is_everyday_word or AMBIGUOUS_NAME.fullmatch(name):
                continue
            if analyte := find_analyte(name, is_urine=is_urine):
                return analyte
    return None


def answer_analyte_question(text: str) -> Answer | None:
    analyte = find_asked_analyte(text)
    if not analyte:
        return None
    meanings = {"A high result": analyte.high, "A low result": analyte.low}
    facts = tuple(
        Statement(f"{label}: {meaning}") for label, meaning in meanings.items() if meaning
    )
    steps = [Statement(LAB_STEP, tone=StatementTone.DO)]
    return build_advice(f"{analyte.name}: {analyte.description}", facts, steps)


def add_lab_history(answer: Answer, text: str, context: PetContext) -> Answer:
    """Add the pet's latest result for the lab value that `text` asks about, cited to its record."""
    analyte = find_asked_analyte(text) if context.lab_results else None
    results = [item for item in context.lab_results if analyte and item.analyte_id == analyte.id]
    if not results:
        return answer
    result = results[0]
    value = format_lab_value(result)
    flag = f", which was marked {result.flag}" if result.flag else ""
    statement = Statement(
        f"On {format_date(result.source.recorded_on)}, {result.name} was {value}{flag}.",
        (result.source,),
    )
    return replace(answer, sections=(Section(SectionKind.HISTORY, (statement,)), *answer.sections))
