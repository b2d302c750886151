"""The care topics of `data/care_topics`, and the answers that they give."""

from dataclasses import replace
from functools import cache

from pydantic import Field

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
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


class DirectAnswer(DataModel):
    """A reply to one question within a topic. All the terms of the rule `asked` must occur."""

    asked: str
    text: Template
    when: PatientCondition = PatientCondition()

    def applies_to(self, question: str, patient: Patient) -> bool:
        terms = self.asked.split(" + ")
        return self.when.matches(patient) and all(has_term(question, term) for term in terms)


class CareTopic(DataModel):
    """An article. `matching.py` describes the syntax of `match` and `strong_match`."""

    id: str
    species: Species | None = None
    match: tuple[str, ...] = ()
    strong_match: tuple[str, ...] = ()
    # The first one that applies leads the answer, and the opening then becomes the first fact.
    direct_answers: tuple[DirectAnswer, ...] = ()
    # The first one that applies to the pet opens the answer.
    openings: tuple[DataStatement, ...] = Field(min_length=1)
    estimate: Estimate | None = None
    facts: tuple[DataStatement, ...] = ()
    steps: tuple[DataStatement, ...] = ()
    go_now: tuple[DataStatement, ...] = ()

    def is_for(self, species: Species | None) -> bool:
        return species is None or self.species in (None, species)


@cache
def load_topics() -> list[CareTopic]:
    return load_entries("care_topics/*.yaml", CareTopic)


def build_topic_answer(topic: CareTopic, question: str, context: PetContext) -> Answer:
    patient = context.patient
    opening, *_ = render_statements(topic.openings, patient)
    direct = next(
        (item for item in topic.direct_answers if item.applies_to(question, patient)), None
    )
    facts = render_statements(topic.facts, patient)
    estimates = build_estimate(topic.estimate, context) if topic.estimate else ()
    sections = (
        Section(SectionKind.REASONS, estimates + ((opening, *facts) if direct else facts)),
        Section(SectionKind.NEXT_STEPS, render_statements(topic.steps, patient)),
        Section(SectionKind.GO_NOW, render_statements(topic.go_now, patient)),
    )
    return Answer(
        text=fill_placeholders(direct.text, patient) if direct else opening.text,
        sections=tuple(section for section in sections if section.statements),
        is_health_advice=True,
    )


def prepend_facts(answer: Answer, facts: tuple[Statement, ...]) -> Answer:
    other_sections = [item for item in answer.sections if item.kind is not SectionKind.REASONS]
    for section in answer.sections:
        if section.kind is SectionKind.REASONS:
            facts += section.statements
    return replace(answer, sections=(Section(SectionKind.REASONS, facts), *other_sections))
