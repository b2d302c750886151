"""The care topics of `data/care_topics`, and the answers that they give."""

from dataclasses import replace
from functools import cache

from pydantic import Field

from pawlantern.clinical.answers import Answer, Statement
from pawlantern.clinical.care_topics.composition import build_advice, remove_repeats
from pawlantern.clinical.care_topics.estimates import Estimate, build_estimate
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import (
    DataStatement,
    PatientCondition,
    Template,
    fill_placeholders,
    render_statements,
)

MAX_DIRECT_ANSWER_COUNT = 2


class DirectAnswer(DataModel):
    """A reply to one question within a topic. All the terms of the rule `asked` must occur."""

    asked: str
    text: Template
    when: PatientCondition = PatientCondition()
    # Whether `asked` is also a strong rule of the topic.
    selects_topic: bool = False

    def applies_to(self, question: str, patient: Patient) -> bool:
        terms = self.asked.split(" + ")
        return self.when.matches(patient) and all(has_term(question, term) for term in terms)


class CareTopic(DataModel):
    """An article. `matching.py` describes the syntax of `match` and `strong_match`."""

    id: str
    species: Species | None = None
    match: tuple[str, ...] = ()
    strong_match: tuple[str, ...] = ()
    # The first one that applies leads the answer. A second one and the opening become facts.
    direct_answers: tuple[DirectAnswer, ...] = ()
    # The first one that applies to the pet opens the answer.
    openings: tuple[DataStatement, ...] = Field(min_length=1)
    estimate: Estimate | None = None
    facts: tuple[DataStatement, ...] = ()
    steps: tuple[DataStatement, ...] = ()
    go_now: tuple[DataStatement, ...] = ()
    offers_poison_line: bool = False

    @property
    def strong_rules(self) -> tuple[str, ...]:
        direct_rules = (item.asked for item in self.direct_answers if item.selects_topic)
        return (*self.strong_match, *direct_rules)

    def has_rule_term(self, name: str) -> bool:
        rules = (*self.match, *self.strong_rules)
        return any(has_term(name, term) for rule in rules for term in rule.split(" + "))

    def is_for(self, species: Species | None) -> bool:
        return species is None or self.species in (None, species)


@cache
def load_topics() -> list[CareTopic]:
    return load_entries("care_topics/*.yaml", CareTopic)


def build_topic_answer(topic: CareTopic, question: str, context: PetContext) -> Answer:
    patient = context.patient
    direct_answers = [
        Statement(fill_placeholders(item.text, patient))
        for item in topic.direct_answers
        if item.applies_to(question, patient)
    ]
    opening, *_ = render_statements(topic.openings, patient)
    lead, *other_openings = (*direct_answers[:MAX_DIRECT_ANSWER_COUNT], opening)
    estimates = build_estimate(topic.estimate, context) if topic.estimate else ()
    facts = (*estimates, *other_openings, *render_statements(topic.facts, patient))
    answer = build_advice(
        lead.text,
        remove_repeats(facts, lead.text),
        remove_repeats(render_statements(topic.steps, patient), lead.text),
        render_statements(topic.go_now, patient),
    )
    return replace(answer, offers_poison_line=topic.offers_poison_line)
