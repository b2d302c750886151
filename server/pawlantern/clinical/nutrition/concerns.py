"""What in a pet's profile, weights and lab reports changes how a food is rated."""

import re
from dataclasses import dataclass
from functools import cache

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.history import facts
from pawlantern.clinical.wording import (
    DataStatement,
    PatientCondition,
    Template,
    fill_placeholders,
)

# From this age, a gain over the past year is no longer growth.
MIN_AGE_MONTHS_FOR_WEIGHT_GAIN = 30


class Concern(DataModel):
    id: str
    when: PatientCondition | None = None
    profile_words: str | None = None
    high_analytes: tuple[str, ...] = ()
    weight_gain: float | None = None
    finding: Template
    note: DataStatement | None = None


@dataclass(frozen=True)
class ActiveConcern:
    concern: Concern
    # Why the concern applies to this pet, with the record that shows it.
    finding: Statement


@cache
def load_concerns() -> list[Concern]:
    return load_entries("nutrition/concerns.yaml", Concern)


def find_concerns(context: PetContext) -> dict[str, ActiveConcern]:
    """Return the concerns that apply to the pet, by id."""
    concerns = {}
    for concern in load_concerns():
        for find_evidence in (find_profile_evidence, find_lab_evidence, find_weight_evidence):
            if finding := find_evidence(concern, context):
                concerns[concern.id] = ActiveConcern(concern, finding)
                break
    return concerns


def find_profile_evidence(concern: Concern, context: PetContext) -> Statement | None:
    patient = context.patient
    is_listed = concern.profile_words is not None and any(
        re.search(concern.profile_words, condition, re.IGNORECASE)
        for condition in patient.conditions
    )
    if is_listed or (concern.when is not None and concern.when.matches(patient)):
        return Statement(fill_placeholders(concern.finding, patient))
    return None


def find_lab_evidence(concern: Concern, context: PetContext) -> Statement | None:
    for result in facts.select_latest_results(context.lab_results):
        if result.flag == "high" and result.analyte_id in concern.high_analytes:
            opening = fill_placeholders("{name}’s latest", context.patient)
            return Statement(f"{opening} {result.name} result was high.", (result.source,))
    return None


def find_weight_evidence(concern: Concern, context: PetContext) -> Statement | None:
    weighings = facts.select_trend_weighings(context)
    is_adult = (context.patient.age_months or 0) >= MIN_AGE_MONTHS_FOR_WEIGHT_GAIN
    if concern.weight_gain is None or not weighings or not is_adult:
        return None
    earliest, latest = weighings[-1], weighings[0]
    if facts.get_weight_change_ratio(earliest, latest) < concern.weight_gain:
        return None
    change = facts.describe_weight_change(earliest, latest, context)
    return Statement(f"{fill_placeholders('{name}’s weight', context.patient)} {change}.")
