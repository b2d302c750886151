"""The owner's corrections to a record, and the offer to copy its facts to the profile."""

from sqlalchemy import exists, select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.lab_values import find_analyte
from pawlantern.clinical.pet_intake import is_plausible_weight
from pawlantern.documents.reading import Allergy, Item, ResultFlag, Vaccine
from pawlantern.events.schemas import Resource
from pawlantern.pets.models import Pet
from pawlantern.records.findings import get_allergies, get_items, parse_number
from pawlantern.records.models import Record
from pawlantern.records.schemas import ItemInput, ProfileOffer, ProfileOfferAnswer, RecordUpdate
from pawlantern.records.service import save_record
from pawlantern.weights.models import WeightEntry
from pawlantern.weights.service import add_weight, require_plausible_weight


async def update_record(caller: Caller, pet: Pet, record: Record, update: RecordUpdate) -> None:
    if update.weight_kg is not None:
        require_plausible_weight(pet, update.weight_kg)
    read_items = {item.name: item for item in get_items(record)}
    read_allergies = {allergy.name: allergy for allergy in get_allergies(record)}
    items = [_revise_item(item, read_items.get(item.name)) for item in update.items]
    vaccines = [Vaccine(**vaccine.model_dump()) for vaccine in update.vaccines]
    allergies = [
        read_allergies.get(name, Allergy(name=name, is_from_blood_panel=False))
        for name in map(str.lower, update.allergies)
    ]
    values = update.model_dump() | {
        "items": [item.model_dump(mode="json") for item in items],
        "vaccines": [vaccine.model_dump(mode="json") for vaccine in vaccines],
        "allergies": [allergy.model_dump(mode="json") for allergy in allergies],
    }
    edited_fields = update.model_fields_set
    for field_name in edited_fields:
        setattr(record, field_name, values[field_name])
    record.edited_fields = sorted({*record.edited_fields, *edited_fields})
    record.review_reasons = {
        name: reason for name, reason in record.review_reasons.items() if name not in edited_fields
    }
    await save_record(caller, record)


def _revise_item(edited: ItemInput, read: Item | None) -> Item:
    """Keep the printed flag of an unchanged row, and derive the flag of a changed one."""
    fields = edited.model_dump(exclude={"review_reason"})
    if read is not None and read.model_dump(include=set(fields)) == fields:
        return read.model_copy(update={"review_reason": edited.review_reason})
    number = parse_number(edited.value)
    flag = None
    if number is not None and edited.range_high is not None and number > edited.range_high:
        flag = ResultFlag.HIGH
    elif number is not None and edited.range_low is not None and number < edited.range_low:
        flag = ResultFlag.LOW
    analyte = find_analyte(edited.name)
    analyte_id = read.analyte_id if read else analyte.id if analyte else None
    return Item(**fields, flag=flag, analyte_id=analyte_id)


async def build_profile_offer(caller: Caller, pet: Pet, record: Record) -> ProfileOffer | None:
    if record.is_profile_offer_answered:
        return None
    known_allergies = {allergy.casefold() for allergy in pet.allergies}
    allergies = [item.name for item in get_allergies(record) if item.name not in known_allergies]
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
