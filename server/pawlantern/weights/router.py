from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pawlantern.accounts.caller import CallerDependency
from pawlantern.core.pagination import Page, PageRequestDependency, fetch_page
from pawlantern.pets.access import PetDependency, WritablePetDependency, get_history_row
from pawlantern.weights import service
from pawlantern.weights.models import WeightEntry
from pawlantern.weights.schemas import WeightCreation, WeightInput, WeightResponse

router = APIRouter(tags=["weights"])

WeightIdPath = Annotated[UUID, Path(alias="weightId")]


class WeightPage(Page[WeightResponse]):
    pass


@router.get("/pets/{petId}/weights")
async def list_weights(
    pet: PetDependency, caller: CallerDependency, page: PageRequestDependency
) -> WeightPage:
    statement = service.select_visible_weights(caller, pet)
    entries, next_cursor = await fetch_page(caller.session, statement, service.SORT_COLUMNS, page)
    items = [WeightResponse.model_validate(entry) for entry in entries]
    return WeightPage(items=items, next_cursor=next_cursor)


@router.post("/pets/{petId}/weights", status_code=201)
async def add_weight(
    body: WeightCreation, pet: WritablePetDependency, caller: CallerDependency
) -> WeightResponse:
    entry = await service.add_weight(caller, pet, body.kg, body.measured_on, body.client_id)
    return WeightResponse.model_validate(entry)


@router.put("/weights/{weightId}")
async def update_weight(
    weight_id: WeightIdPath, body: WeightInput, caller: CallerDependency
) -> WeightResponse:
    entry, pet = await get_history_row(caller, WeightEntry, weight_id, for_update=True)
    await service.save_weight(caller, pet, entry, body.kg, body.measured_on)
    return WeightResponse.model_validate(entry)


@router.delete("/weights/{weightId}", status_code=204)
async def delete_weight(weight_id: WeightIdPath, caller: CallerDependency) -> None:
    entry, pet = await get_history_row(caller, WeightEntry, weight_id, for_update=True)
    await service.delete_weight(caller, pet, entry)
