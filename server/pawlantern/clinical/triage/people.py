"""Messages in which a person, and not the pet, is in danger."""

from functools import cache

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.triage.patterns import PatternList
from pawlantern.clinical.triage.reading import Reading


class PersonAtRisk(DataModel):
    patterns: PatternList
    reply: str


@cache
def load_people_at_risk() -> list[PersonAtRisk]:
    return load_entries("triage/people-at-risk.yaml", PersonAtRisk)


def answer_person_at_risk(reading: Reading) -> Answer | None:
    for entry in load_people_at_risk():
        if reading.index.find_matches(entry.patterns):
            return Answer(entry.reply)
    return None
