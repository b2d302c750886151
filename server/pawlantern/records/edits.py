"""The owner's corrections to a record."""

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.lab_values import find_analyte
from pawlantern.documents.reading import Allergy, Item, ResultFlag, Vaccine
from pawlantern.pets.models import Pet
from pawlantern.records.findings import get_allergies, get_items, parse_number
from pawlantern.records.models import Record
from pawlantern.records.schemas import ItemInput, RecordUpdate
from pawlantern.records.service import save_record
from pawlantern.weights.service import require_plausible_weight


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
