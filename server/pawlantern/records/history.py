"""The facts in a pet's records that answers, reminders and summaries use."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import select, union_all

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.context import LabResult, RecordedAllergy, Vaccination
from pawlantern.documents.reading import DocumentType
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.records.findings import build_record_source, get_allergies, get_items, get_vaccines
from pawlantern.records.models import HAS_ALLERGIES, HAS_VACCINES, Record

# How many of the latest records of each kind are read.
RECORD_LIMITS = ((HAS_ALLERGIES, 50), (HAS_VACCINES, 20), (Record.type == DocumentType.LAB, 5))


@dataclass(frozen=True)
class RecordFacts:
    """Each tuple starts with the newest record."""

    allergies: tuple[RecordedAllergy, ...]
    lab_results: tuple[LabResult, ...]
    vaccinations: tuple[Vaccination, ...]


async def load_record_facts(caller: Caller, pet: Pet) -> RecordFacts:
    latest_ids = (
        select(Record.id)
        .where(match_visible_history(caller, Record, pet))
        .order_by(Record.listed_on.desc())
    )
    record_ids = union_all(
        *(latest_ids.where(condition).limit(limit) for condition, limit in RECORD_LIMITS)
    )
    records = await caller.session.scalars(
        select(Record)
        .where(Record.id.in_(record_ids))
        .order_by(Record.listed_on.desc(), Record.created_at.desc())
    )
    return extract_record_facts(records)


def extract_record_facts(records: Iterable[Record]) -> RecordFacts:
    allergies: list[RecordedAllergy] = []
    lab_results: list[LabResult] = []
    vaccinations: list[Vaccination] = []
    for record in records:
        source = build_record_source(record)
        allergies += (
            RecordedAllergy(allergy.name, allergy.is_from_blood_panel, source)
            for allergy in get_allergies(record)
        )
        vaccinations += (
            Vaccination(dose.name, dose.given_on, dose.due_on, source)
            for dose in get_vaccines(record)
        )
        if record.type is DocumentType.LAB:
            lab_results += (
                LabResult(item.name, item.analyte_id, item.value, item.unit, item.flag, source)
                for item in get_items(record)
                # An allergy panel's rows are allergens, which `allergies` already holds.
                if item.analyte_id or (item.flag and not record.allergies)
            )
    return RecordFacts(tuple(allergies), tuple(lab_results), tuple(vaccinations))
