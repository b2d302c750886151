"""Creating, editing, archiving and deleting pets."""

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.accounts.models import User
from pawlantern.clinical.terms import Sex
from pawlantern.core.client_ids import derive_row_id
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.media.models import Media
from pawlantern.media.service import attach_photo, delete_media
from pawlantern.pets.access import count_active_pets, get_writable_pet, lock_pet
from pawlantern.pets.models import ArchiveReason, Pet, PetStatus
from pawlantern.pets.schemas import OptionalPetFields, PetCreation, PetUpdate
from pawlantern.weights.service import add_weight


async def list_pets(caller: Caller) -> list[Pet]:
    statement = select(Pet).where(Pet.owner_id == caller.user.id).order_by(Pet.created_at, Pet.id)
    return list(await caller.session.scalars(statement))


async def create_pet(caller: Caller, creation: PetCreation) -> Pet:
    """A retry updates the pet instead, because the owner may have corrected a field."""
    await lock_active_pet_count(caller)
    pet_id = derive_row_id(Pet, caller.user.id, creation.client_id)
    if await caller.session.get(Pet, pet_id):
        pet = await get_writable_pet(caller, pet_id)
    else:
        await _require_pet_capacity(caller)
        pet = Pet(id=pet_id, owner_id=caller.user.id, created_at=caller.now)
    _apply_fields(caller, pet, creation, set(PetCreation.model_fields) - {"client_id", "weight_kg"})
    caller.session.add(pet)
    await caller.session.flush()
    if creation.weight_kg is not None:
        await add_weight(caller, pet, creation.weight_kg, caller.today, creation.client_id)
    caller.publish_change(Resource.PETS, pet_id=pet.id)
    return pet


async def update_pet(caller: Caller, pet: Pet, update: PetUpdate) -> None:
    previous_photo_id = pet.photo_id
    if update.photo_id is not None and update.photo_id != previous_photo_id:
        await attach_photo(caller, pet, update.photo_id)
    _apply_fields(caller, pet, update, update.model_fields_set)
    if previous_photo_id not in (None, pet.photo_id):
        await delete_media(caller.transaction, Media.id == previous_photo_id)
    caller.publish_change(Resource.PETS, pet_id=pet.id)


def archive_pet(caller: Caller, pet: Pet, reason: ArchiveReason) -> None:
    pet.archive_reason = reason
    caller.publish_change(Resource.PETS, Resource.REMINDERS, Resource.ACCOUNT, pet_id=pet.id)


async def restore_pet(caller: Caller, pet: Pet) -> None:
    await lock_active_pet_count(caller)
    pet = await lock_pet(caller, pet.id)
    if pet.status is PetStatus.ARCHIVED:
        await _require_pet_capacity(caller)
        pet.archive_reason = None
        caller.publish_change(Resource.PETS, Resource.REMINDERS, pet_id=pet.id)


async def delete_pet(caller: Caller, pet: Pet) -> None:
    """Delete the pet and its files. Foreign keys cascade to the rest of its history."""
    await delete_media(caller.transaction, Media.pet_id == pet.id)
    await caller.session.delete(pet)
    caller.publish_change(*Resource, pet_id=pet.id)


async def lock_active_pet_count(caller: Caller) -> None:
    """Serialize the transactions that change how many of the caller's pets are active."""
    await caller.session.execute(
        select(User.id).where(User.id == caller.user.id).with_for_update(key_share=True)
    )


async def _require_pet_capacity(caller: Caller) -> None:
    caller.entitlements.require_pet_capacity(await count_active_pets(caller))


def _apply_fields(
    caller: Caller, pet: Pet, fields: OptionalPetFields, field_names: set[str]
) -> None:
    if fields.birth_date is not None and fields.birth_date > caller.today:
        raise ApiError(ErrorCode.DATE_IN_FUTURE, f"birthDate {fields.birth_date} is in the future")
    if pet.birth_date is None and fields.age_estimate_months == pet.get_age_months(caller.today):
        # Dating an unchanged estimate again would discard the days since the last whole month.
        field_names = field_names - {"age_estimate_months"}
    for field_name, value in fields.model_dump(include=field_names).items():
        setattr(pet, field_name, value)
    pet.sex = pet.sex or Sex.UNKNOWN
    if "age_estimate_months" in field_names:
        pet.age_estimated_on = caller.today
    # The age has one source: the birth date if it was just given, else a new estimate.
    if fields.birth_date is not None:
        pet.age_estimate_months = None
    elif fields.age_estimate_months is not None:
        pet.birth_date = None
