from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from pawlantern.accounts.caller import CallerDependency
from pawlantern.chat.context import build_pet_context
from pawlantern.clinical.health_check import BodyArea, load_rubrics
from pawlantern.health_checks import drafts, service
from pawlantern.health_checks.comparison import build_check_response
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.schemas import (
    HealthCheckCreation,
    HealthCheckDraftResponse,
    HealthCheckResponse,
    SavedStep,
    StepAnswers,
)
from pawlantern.pets.access import WritablePetDependency, get_history_row
from pawlantern.pets.models import Pet

router = APIRouter(tags=["health checks"])

CheckIdPath = Annotated[UUID, Path(alias="checkId")]


async def get_premium_pet(pet: WritablePetDependency, caller: CallerDependency) -> Pet:
    caller.entitlements.require_premium()
    return pet


PremiumPetDependency = Annotated[Pet, Depends(get_premium_pet)]


@router.get("/pets/{petId}/health-check-draft")
async def get_health_check_draft(
    pet: PremiumPetDependency, caller: CallerDependency
) -> HealthCheckDraftResponse:
    """The six steps, worded for this pet. Their answers are empty before a check is started."""
    draft = await drafts.load_draft(caller, pet)
    context = await build_pet_context(caller, pet)
    return HealthCheckDraftResponse(
        steps=[
            drafts.describe_step(rubric, draft.get(area), context)
            for area, rubric in load_rubrics().items()
        ]
    )


@router.put("/pets/{petId}/health-check-draft/{area}")
async def save_health_check_step(
    area: BodyArea, body: StepAnswers, pet: PremiumPetDependency, caller: CallerDependency
) -> SavedStep:
    """Replace a step's answers, which may be incomplete, and its photo."""
    context = await build_pet_context(caller, pet)
    return SavedStep(emergency_answer=await drafts.save_step(caller, pet, context, area, body))


@router.delete("/pets/{petId}/health-check-draft", status_code=204)
async def discard_health_check_draft(pet: WritablePetDependency, caller: CallerDependency) -> None:
    await drafts.discard_steps(caller, (await drafts.load_draft(caller, pet)).values())


@router.post("/pets/{petId}/health-checks", status_code=201)
async def finish_health_check(
    body: HealthCheckCreation, pet: PremiumPetDependency, caller: CallerDependency
) -> HealthCheckResponse:
    return await build_check_response(caller, await service.finish_check(caller, pet, body))


@router.get("/health-checks/{checkId}")
async def get_health_check(check_id: CheckIdPath, caller: CallerDependency) -> HealthCheckResponse:
    check, _ = await get_history_row(caller, HealthCheck, check_id)
    return await build_check_response(caller, check)


@router.delete("/health-checks/{checkId}", status_code=204)
async def delete_health_check(check_id: CheckIdPath, caller: CallerDependency) -> None:
    check, _ = await get_history_row(caller, HealthCheck, check_id, for_update=True)
    await service.delete_check(caller, check)
