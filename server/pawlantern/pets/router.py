from fastapi import APIRouter

from pawlantern.accounts.caller import CallerDependency
from pawlantern.pets import service
from pawlantern.pets.access import LockedPetDependency, PetDependency, WritablePetDependency
from pawlantern.pets.models import ArchiveReason
from pawlantern.pets.schemas import PetCreation, PetResponse, PetUpdate, build_pet_response

router = APIRouter(prefix="/pets", tags=["pets"])


@router.get("")
async def list_pets(caller: CallerDependency) -> list[PetResponse]:
    return [build_pet_response(pet, caller.today) for pet in await service.list_pets(caller)]


@router.post("", status_code=201)
async def create_pet(body: PetCreation, caller: CallerDependency) -> PetResponse:
    return build_pet_response(await service.create_pet(caller, body), caller.today)


@router.get("/{petId}")
async def get_pet(pet: PetDependency, caller: CallerDependency) -> PetResponse:
    return build_pet_response(pet, caller.today)


@router.patch("/{petId}")
async def update_pet(
    body: PetUpdate, pet: WritablePetDependency, caller: CallerDependency
) -> PetResponse:
    await service.update_pet(caller, pet, body)
    return build_pet_response(pet, caller.today)


@router.post("/{petId}/archive")
async def archive_pet(pet: LockedPetDependency, caller: CallerDependency) -> PetResponse:
    service.archive_pet(caller, pet, ArchiveReason.OWNER)
    return build_pet_response(pet, caller.today)


@router.post("/{petId}/restore")
async def restore_pet(pet: PetDependency, caller: CallerDependency) -> PetResponse:
    await service.restore_pet(caller, pet)
    return build_pet_response(pet, caller.today)


@router.delete("/{petId}", status_code=204)
async def delete_pet(pet: LockedPetDependency, caller: CallerDependency) -> None:
    await service.delete_pet(caller, pet)
