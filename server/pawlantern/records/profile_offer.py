"""The offer to copy a record's allergies and weight to the pet's profile."""

from sqlalchemy import exists, select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.pet_intake import is_plausible_weight
from pawlantern.events.schemas import Resource
from pawlantern.pets.models import Pet
from pawlantern.records.findings import list_new_allergies
from pawlantern.records.models import Record
from pawlantern.records.schemas import ProfileOffer, ProfileOfferAnswer
from pawlantern.weights.models import WeightEntry
from pawlantern.weights.service import add_weight


async def build_profile_offer(caller: Caller, pet: Pet, record: Record) -> ProfileOffer | None:
    if record.is_profile_offer_answered:
        return None
    allergies = list_new_allergies(record, pet.allergies)
    weight_kg = record.weight_kg if await _is_new_weight(caller, pet, record) else None
    if not allergies and weight_kg is None:
        return None
    return ProfileOffer(allergies=allergies, weight_kg=weight_kg)


async def answer_profile_offer(
    caller: Caller, pet: Pet, record: Record, answer: ProfileOfferAnswer
) -> None:
    offer = await build_profile_offer(caller, pet, record)
    if offer is None:
        return
    if answer.accepts_allergies:
        pet.allergies = [*pet.allergies, *offer.allergies]
    if answer.accepts_weight and offer.weight_kg is not None:
        await add_weight(caller, pet, offer.weight_kg, record.listed_on)
    record.is_profile_offer_answered = True
    caller.publish_change(Resource.PETS, Resource.RECORDS, pet_id=pet.id)


async def _is_new_weight(caller: Caller, pet: Pet, record: Record) -> bool:
    if record.weight_kg is None or not is_plausible_weight(record.weight_kg, pet.species):
        return False
    if record.listed_on > caller.today:
        return False
    is_stored = exists().where(
        WeightEntry.pet_id == pet.id,
        WeightEntry.measured_on == record.listed_on,
        WeightEntry.kg == record.weight_kg,
    )
    return not await caller.session.scalar(select(is_stored))
