"""The timeline, which each feature updates in the transaction that changes its own row."""

from datetime import date

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.terms import TriageLevel
from pawlantern.core.pagination import PageRequest, fetch_page
from pawlantern.events.schemas import Resource
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet, PetOwned
from pawlantern.timeline.models import TimelineEntry, TimelineKind
from pawlantern.timeline.schemas import TimelineEntryResponse, TimelinePage

SORT_COLUMNS = (TimelineEntry.occurred_on, TimelineEntry.created_at, TimelineEntry.id)


async def save_timeline_entry(
    caller: Caller,
    source: PetOwned,
    *,
    kind: TimelineKind,
    occurred_on: date,
    title: str,
    detail: str | None = None,
    triage: TriageLevel | None = None,
    complaint: str | None = None,
    weight_kg: float | None = None,
) -> None:
    """Add or replace the entry of `source`, which must be in the session."""
    await caller.session.flush()
    values = {
        "kind": kind,
        "occurred_on": occurred_on,
        "title": title,
        "detail": detail,
        "triage": triage,
        "complaint": complaint,
        "weight_kg": weight_kg,
    }
    await caller.session.execute(
        insert(TimelineEntry)
        .values(id=source.id, pet_id=source.pet_id, created_at=source.created_at, **values)
        .on_conflict_do_update(index_elements=[TimelineEntry.id], set_=values)
    )
    caller.publish_change(Resource.TIMELINE, pet_id=source.pet_id)


async def delete_timeline_entry(caller: Caller, source: PetOwned) -> None:
    await caller.session.execute(delete(TimelineEntry).where(TimelineEntry.id == source.id))
    caller.publish_change(Resource.TIMELINE, pet_id=source.pet_id)


async def list_timeline(
    caller: Caller, pet: Pet, kinds: list[TimelineKind], page: PageRequest
) -> TimelinePage:
    statement = select(TimelineEntry).where(match_visible_history(caller, TimelineEntry, pet))
    if kinds:
        statement = statement.where(TimelineEntry.kind.in_(kinds))
    entries, next_cursor = await fetch_page(caller.session, statement, SORT_COLUMNS, page)
    return TimelinePage(
        items=[TimelineEntryResponse.model_validate(entry) for entry in entries],
        next_cursor=next_cursor,
        hidden_entry_count=await count_hidden_rows(caller, TimelineEntry, pet),
    )


async def count_hidden_rows(caller: Caller, model: type[PetOwned], pet: Pet) -> int:
    """Count the rows of `pet` that are kept outside the caller's history window."""
    if caller.entitlements.is_premium:
        return 0
    is_hidden = model.created_at < caller.entitlements.history_start
    statement = select(func.count()).where(model.pet_id == pet.id, is_hidden)
    return await caller.session.scalar(statement) or 0
