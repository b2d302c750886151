"""Look-ups that return only the caller's own pets and their rows."""

from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import ColumnElement, and_, func, select

from pawlantern.accounts.caller import Caller, CallerDependency
from pawlantern.core.errors import ApiError, ErrorCode, NotFoundError
from pawlantern.pets.models import Pet, PetOwned, PetStatus

RowT = TypeVar("RowT", bound=PetOwned)

PetIdPath = Annotated[UUID, Path(alias="petId")]


async def get_pet(caller: CallerDependency, pet_id: PetIdPath) -> Pet:
    pet = await caller.session.get(Pet, pet_id)
    if pet is None or pet.owner_id != caller.user.id:
        raise NotFoundError("pet", pet_id)
    return pet


async def lock_pet(caller: CallerDependency, pet_id: PetIdPath) -> Pet:
    """Return the pet's current state, and make other writes to it wait until the commit.

    Every write locks the pet before any of its rows. That single order rules out deadlocks, lost
    updates, and rows or files that are added while the pet is being deleted.
    """
    pet = await caller.session.scalar(
        select(Pet)
        .where(Pet.id == pet_id, Pet.owner_id == caller.user.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if pet is None:
        raise NotFoundError("pet", pet_id)
    return pet


async def count_active_pets(caller: Caller) -> int:
    is_active = Pet.archive_reason.is_(None)
    statement = select(func.count()).where(Pet.owner_id == caller.user.id, is_active)
    return await caller.session.scalar(statement) or 0


async def needs_active_pet_choice(caller: Caller) -> bool:
    entitlements = caller.entitlements
    has_limit = entitlements.active_pet_limit is not None
    return has_limit and entitlements.exceeds_pet_limit(await count_active_pets(caller))


async def require_writable(caller: Caller, pet: Pet) -> None:
    if pet.status is PetStatus.ARCHIVED:
        raise ApiError(ErrorCode.PET_ARCHIVED, f"pet {pet.id} is archived and read-only")
    if await needs_active_pet_choice(caller):
        message = f"plan {caller.entitlements.plan} allows 1 active pet, which must be chosen first"
        raise ApiError(ErrorCode.ACTIVE_PET_CHOICE_REQUIRED, message)


async def get_writable_pet(caller: CallerDependency, pet_id: PetIdPath) -> Pet:
    pet = await lock_pet(caller, pet_id)
    await require_writable(caller, pet)
    return pet


PetDependency = Annotated[Pet, Depends(get_pet)]
LockedPetDependency = Annotated[Pet, Depends(lock_pet)]
WritablePetDependency = Annotated[Pet, Depends(get_writable_pet)]


async def get_pet_row(
    caller: Caller, model: type[RowT], row_id: UUID, *, for_update: bool = False
) -> tuple[RowT, Pet]:
    """Return a row of one of the caller's pets, with that pet, whatever its age."""
    statement = (
        select(model, Pet)
        .join(Pet, Pet.id == model.pet_id)
        .where(model.id == row_id, Pet.owner_id == caller.user.id)
    )
    if for_update:
        if pet_id := await caller.session.scalar(statement.with_only_columns(Pet.id)):
            await lock_pet(caller, pet_id)
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    result = (await caller.session.execute(statement)).one_or_none()
    if result is None:
        raise NotFoundError(model.__name__, row_id)
    row, pet = result
    return row, pet


async def get_history_row(
    caller: Caller, model: type[RowT], row_id: UUID, *, for_update: bool = False
) -> tuple[RowT, Pet]:
    """Like `get_pet_row`, within the history window. `for_update` also needs a writable pet."""
    row, pet = await get_pet_row(caller, model, row_id, for_update=for_update)
    caller.entitlements.require_within_history(row.created_at)
    if for_update:
        await require_writable(caller, pet)
    return row, pet


def match_visible_history(caller: Caller, model: type[PetOwned], pet: Pet) -> ColumnElement[bool]:
    """The filter for the rows of `pet` that the caller's plan shows."""
    return and_(model.pet_id == pet.id, model.created_at >= caller.entitlements.history_start)
