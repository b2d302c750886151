from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pawlantern.accounts.caller import (
    CallerDependency,
    CredentialsDependency,
    open_caller_transaction,
)
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.core.pagination import PageRequestDependency
from pawlantern.nutrition import label_reading, service
from pawlantern.nutrition.models import NutritionScan
from pawlantern.nutrition.schemas import (
    LabelReading,
    LabelReadingRequest,
    NutritionScanCreation,
    NutritionScanPage,
    NutritionScanResponse,
)
from pawlantern.pets.access import PetDependency, PetIdPath, get_history_row, get_writable_pet

router = APIRouter(tags=["nutrition"])

ScanIdPath = Annotated[UUID, Path(alias="scanId")]


@router.post("/label-readings")
async def read_label(
    body: LabelReadingRequest, services: ServicesDependency, credentials: CredentialsDependency
) -> LabelReading:
    """Return the ingredient list in an uploaded photo, for the owner to correct. Saves nothing."""
    text = await label_reading.read_label(services, credentials, body.media_id)
    return LabelReading(ingredients_text=text)


@router.post("/pets/{petId}/nutrition-scans", status_code=201)
async def create_nutrition_scan(
    pet_id: PetIdPath,
    body: NutritionScanCreation,
    services: ServicesDependency,
    credentials: CredentialsDependency,
) -> NutritionScanResponse:
    text = body.ingredients_text or ""
    if not text and body.media_id is not None:
        text = await label_reading.read_label(services, credentials, body.media_id)
    async with open_caller_transaction(services, credentials) as caller:
        pet = await get_writable_pet(caller, pet_id)
        caller.entitlements.require_premium()
        scan = await service.create_scan(
            caller, pet, text, body.product_name or None, body.client_id
        )
        [response] = await service.build_scan_responses(caller, [scan])
        return response


@router.get("/pets/{petId}/nutrition-scans")
async def list_nutrition_scans(
    pet: PetDependency, caller: CallerDependency, page: PageRequestDependency
) -> NutritionScanPage:
    """Newest first."""
    return await service.list_scans(caller, pet, page)


@router.get("/nutrition-scans/{scanId}")
async def get_nutrition_scan(
    scan_id: ScanIdPath, caller: CallerDependency
) -> NutritionScanResponse:
    scan, _ = await get_history_row(caller, NutritionScan, scan_id)
    [response] = await service.build_scan_responses(caller, [scan])
    return response


@router.delete("/nutrition-scans/{scanId}", status_code=204)
async def delete_nutrition_scan(scan_id: ScanIdPath, caller: CallerDependency) -> None:
    scan, _ = await get_history_row(caller, NutritionScan, scan_id, for_update=True)
    await service.delete_scan(caller, scan)
