from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pawlantern.accounts.caller import CallerDependency, CredentialsDependency
from pawlantern.chat import messages, pet_drafts, symptoms, turns
from pawlantern.chat.models import SymptomEntry
from pawlantern.chat.schemas import (
    CheckIn,
    MessageCreation,
    MessageExchange,
    MessagePage,
    PetDraftRequest,
    PetDraftResponse,
    SymptomResponse,
)
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.core.engine_thread import run_engine
from pawlantern.core.pagination import PageRequestDependency
from pawlantern.pets.access import (
    LockedPetDependency,
    PetDependency,
    PetIdPath,
    get_history_row,
    needs_active_pet_choice,
)
from pawlantern.pets.models import PetStatus

router = APIRouter(tags=["chat"])


@router.post("/pet-drafts")
async def continue_pet_draft(body: PetDraftRequest, caller: CallerDependency) -> PetDraftResponse:
    return await run_engine(pet_drafts.continue_pet_draft, body, caller.today, caller.weight_unit)


@router.get("/pets/{petId}/messages")
async def list_messages(
    pet: PetDependency, caller: CallerDependency, page: PageRequestDependency
) -> MessagePage:
    """Newest first."""
    return await messages.list_messages(caller, pet, page)


@router.post("/pets/{petId}/messages")
async def send_message(
    pet_id: PetIdPath,
    body: MessageCreation,
    services: ServicesDependency,
    credentials: CredentialsDependency,
) -> MessageExchange:
    return await turns.send_message(services, credentials, pet_id, body)


@router.post("/pets/{petId}/check-in")
async def request_check_in(pet: LockedPetDependency, caller: CallerDependency) -> CheckIn:
    """Called when the chat opens. Adds a "How is the pet doing?" message if one is due."""
    is_active = pet.status is PetStatus.ACTIVE and not await needs_active_pet_choice(caller)
    message = await symptoms.add_check_in_if_due(caller, pet) if is_active else None
    responses = await messages.build_message_responses(caller, [message] if message else [])
    return CheckIn(message=next(iter(responses), None))


@router.get("/symptoms/{symptomId}")
async def get_symptom(
    symptom_id: Annotated[UUID, Path(alias="symptomId")], caller: CallerDependency
) -> SymptomResponse:
    entry, _ = await get_history_row(caller, SymptomEntry, symptom_id)
    return await symptoms.build_symptom_response(caller, entry)
