"""The care topics of `data/care_topics`, and the answers that they give."""

from functools import cache

from pydantic import Field

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.care_topics.estimates import Estimate, build_estimate
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import DataStatement, render_statements


class CareTopic(DataModel):
    """An article. `matching.py` describes the syntax of `match` and `strong_match`."""

    id: str
    species: Species | None = None
    match: tuple[str, ...] = ()
    strong_match: tuple[str, ...] = ()
    # The first one that applies to the pet opens the answer.
    openings: tuple[DataStatement, ...] = Field(min_length=1)
    estimate: Estimate | None = None
    facts: tuple[DataStatement, ...] = ()
    steps: tuple[DataStatement, ...] = ()
    go_now: tuple[DataStatement, ...] = ()


@cache
def load_topics() -> list[CareTopic]:
    return load_entries("care_topics/*.yaml", CareTopic)


def build_topic_answer(topic: CareTopic, context: PetContext) -> Answer:
    patient = context.patient
    estimates = build_estimate(topic.estimate, context) if topic.estimate else ()
    sections = (
        Section(SectionKind.REASONS, estimates + render_statements(topic.facts, patient)),
        Section(SectionKind.NEXT_STEPS, render_statements(topic.steps, patient)),
        Section(SectionKind.GO_NOW, render_statements(topic.go_now, patient)),
    )
    return Answer(
        text=render_statements(topic.openings, patient)[0].text,
        sections=tuple(section for section in sections if section.statements),
        is_health_advice=True,
    )
