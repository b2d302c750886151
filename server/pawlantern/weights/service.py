from datetime import date
from uuid import UUID

from sqlalchemy import Select, select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.pet_intake import is_plausible_weight
from pawlantern.core.client_ids import derive_row_id
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry
from pawlantern.weights.models import WeightEntry

SORT_COLUMNS = (WeightEntry.measured_on, WeightEntry.created_at, WeightEntry.id)


def select_visible_weights(caller: Caller, pet: Pet) -> Select[WeightEntry]:
    return select(WeightEntry).where(match_visible_history(caller, WeightEntry, pet))


def require_plausible_weight(pet: Pet, kg: float) -> None:
    if not is_plausible_weight(kg, pet.species):
        message = f"a weight of {kg:g} kg is implausible for a {pet.species}"
        raise ApiError(ErrorCode.WEIGHT_IMPLAUSIBLE, message)


async def add_weight(
    caller: Caller, pet: Pet, kg: float, measured_on: date, client_id: UUID | None = None
) -> WeightEntry:
    """A retry updates the entry instead, because the owner may have corrected it."""
    entry_id = derive_row_id(WeightEntry, pet.id, client_id)
    entry = await caller.session.get(WeightEntry, entry_id)
    if entry is None:
        entry = WeightEntry(id=entry_id, pet_id=pet.id, created_at=caller.now)
    await save_weight(caller, pet, entry, kg, measured_on)
    return entry


async def save_weight(
    caller: Caller, pet: Pet, entry: WeightEntry, kg: float, measured_on: date
) -> None:
    require_plausible_weight(pet, kg)
    if measured_on > caller.today:
        raise ApiError(ErrorCode.DATE_IN_FUTURE, f"measuredOn {measured_on} is in the future")
    entry.kg = kg
    entry.measured_on = measured_on
    caller.session.add(entry)
    await save_timeline_entry(
        caller,
        entry,
        kind=TimelineKind.WEIGHT,
        occurred_on=measured_on,
        title="Weight",
        weight_kg=kg,
    )
    await _refresh_current_weight(caller, pet)


async def delete_weight(caller: Caller, pet: Pet, entry: WeightEntry) -> None:
    await delete_timeline_entry(caller, entry)
    await caller.session.delete(entry)
    await _refresh_current_weight(caller, pet)


async def _refresh_current_weight(caller: Caller, pet: Pet) -> None:
    pet.weight_kg = await caller.session.scalar(
        select(WeightEntry.kg)
        .where(WeightEntry.pet_id == pet.id)
        .order_by(*(column.desc() for column in SORT_COLUMNS))
        .limit(1)
    )
    caller.publish_change(Resource.PETS, pet_id=pet.id)
