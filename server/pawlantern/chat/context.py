"""The one function that gathers what the assistant knows about a pet."""

from sqlalchemy import func, select, tuple_

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.context import HistoryEntry, HistorySummary, Patient, PetContext, Weighing
from pawlantern.health_checks.history import load_check_findings
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.records.history import load_record_facts
from pawlantern.reminders.medications import load_medications
from pawlantern.timeline import service as timeline
from pawlantern.timeline.models import TimelineEntry
from pawlantern.weights import service as weights
from pawlantern.weights.models import WeightEntry

RECENT_ENTRY_COUNT = 20
WEIGHING_COUNT = 24


async def build_pet_context(caller: Caller, pet: Pet) -> PetContext:
    """The profile and pending medication always count. The rest is within the history window."""
    entries = await _load_recent_entries(caller, pet)
    has_older_entries = len(entries) == RECENT_ENTRY_COUNT
    record_facts = await load_record_facts(caller, pet)
    return PetContext(
        patient=Patient(
            name=pet.name,
            species=pet.species,
            breed=pet.breed,
            age_months=pet.get_age_months(caller.today),
            sex=pet.sex,
            neutered=pet.neutered,
            weight_kg=pet.weight_kg,
            allergies=tuple(pet.allergies),
            conditions=tuple(pet.conditions),
        ),
        today=caller.today,
        weight_unit=caller.weight_unit,
        recent_entries=tuple(map(build_history_entry, entries)),
        older_summaries=await _summarize_older_entries(caller, pet, entries[-1])
        if has_older_entries
        else (),
        recorded_allergies=record_facts.allergies,
        lab_results=record_facts.lab_results,
        vaccinations=record_facts.vaccinations,
        medications=await load_medications(caller, pet),
        weighings=await _load_weighings(caller, pet),
        check_findings=await load_check_findings(caller, pet),
    )


def build_history_entry(entry: TimelineEntry) -> HistoryEntry:
    return HistoryEntry(
        kind=entry.kind,
        occurred_on=entry.occurred_on,
        title=entry.title,
        detail=entry.detail,
        complaint=entry.complaint,
        level=entry.triage,
        weight_kg=entry.weight_kg,
    )


async def _load_recent_entries(caller: Caller, pet: Pet) -> list[TimelineEntry]:
    entries = await caller.session.scalars(
        select(TimelineEntry)
        .where(match_visible_history(caller, TimelineEntry, pet))
        .order_by(*(column.desc() for column in timeline.SORT_COLUMNS))
        .limit(RECENT_ENTRY_COUNT)
    )
    return list(entries)


async def _summarize_older_entries(
    caller: Caller, pet: Pet, oldest_recent: TimelineEntry
) -> tuple[HistorySummary, ...]:
    last_on = func.max(TimelineEntry.occurred_on)
    rows = await caller.session.execute(
        select(
            TimelineEntry.kind,
            TimelineEntry.complaint,
            func.count(),
            func.min(TimelineEntry.occurred_on),
            last_on,
        )
        .where(
            match_visible_history(caller, TimelineEntry, pet),
            tuple_(*timeline.SORT_COLUMNS)
            < (oldest_recent.occurred_on, oldest_recent.created_at, oldest_recent.id),
        )
        .group_by(TimelineEntry.kind, TimelineEntry.complaint)
        .order_by(last_on.desc())
    )
    return tuple(HistorySummary(*row) for row in rows)


async def _load_weighings(caller: Caller, pet: Pet) -> tuple[Weighing, ...]:
    rows = await caller.session.execute(
        select(WeightEntry.kg, WeightEntry.measured_on)
        .where(match_visible_history(caller, WeightEntry, pet))
        .order_by(*(column.desc() for column in weights.SORT_COLUMNS))
        .limit(WEIGHING_COUNT)
    )
    return tuple(Weighing(*row) for row in rows)
