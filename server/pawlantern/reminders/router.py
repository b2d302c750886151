from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pawlantern.accounts.caller import Caller, CallerDependency
from pawlantern.pets.access import (
    WritablePetDependency,
    get_pet,
    get_pet_row,
    get_writable_pet,
    require_writable,
)
from pawlantern.pets.models import Pet, PetStatus
from pawlantern.pets.service import list_pets
from pawlantern.reminders import boosters, completion, responses, service
from pawlantern.reminders.models import Reminder
from pawlantern.reminders.responses import build_reminder_response
from pawlantern.reminders.schemas import (
    BoosterAnswer,
    BoosterProposal,
    BoosterResult,
    CompletionResult,
    ReminderCompletion,
    ReminderCreation,
    ReminderFields,
    ReminderResponse,
    TimeZoneUpdate,
)

router = APIRouter(tags=["reminders"])

ReminderIdPath = Annotated[UUID, Path(alias="reminderId")]


async def load_reminder(
    caller: Caller, reminder_id: UUID, *, for_update: bool
) -> tuple[Reminder, Pet]:
    reminder, pet = await get_pet_row(caller, Reminder, reminder_id, for_update=for_update)
    # A pending reminder is not history, so every plan shows it.
    if reminder.done_at is not None:
        caller.entitlements.require_within_history(reminder.created_at)
    if for_update:
        await require_writable(caller, pet)
    return reminder, pet


@router.get("/reminders")
async def list_reminders(
    caller: CallerDependency, pet_id: Annotated[UUID | None, Query(alias="petId")] = None
) -> list[ReminderResponse]:
    pet = await get_pet(caller, pet_id) if pet_id else None
    return await responses.list_reminders(caller, pet)


@router.post("/reminders", status_code=201)
async def create_reminder(body: ReminderCreation, caller: CallerDependency) -> ReminderResponse:
    pet = await get_writable_pet(caller, body.pet_id)
    reminder = await service.save_creation(caller, pet, body)
    return build_reminder_response(pet, reminder, caller.now)


@router.get("/reminders/{reminderId}")
async def get_reminder(reminder_id: ReminderIdPath, caller: CallerDependency) -> ReminderResponse:
    reminder, pet = await load_reminder(caller, reminder_id, for_update=False)
    return build_reminder_response(pet, reminder, caller.now)


@router.put("/reminders/{reminderId}")
async def update_reminder(
    reminder_id: ReminderIdPath, body: ReminderFields, caller: CallerDependency
) -> ReminderResponse:
    reminder, pet = await load_reminder(caller, reminder_id, for_update=True)
    service.update_reminder(caller, reminder, body)
    return build_reminder_response(pet, reminder, caller.now)


@router.delete("/reminders/{reminderId}", status_code=204)
async def delete_reminder(reminder_id: ReminderIdPath, caller: CallerDependency) -> None:
    reminder, _ = await load_reminder(caller, reminder_id, for_update=True)
    await service.delete_reminder(caller, reminder)


@router.post("/reminders/{reminderId}/done")
async def complete_reminder(
    reminder_id: ReminderIdPath, caller: CallerDependency, body: ReminderCompletion | None = None
) -> CompletionResult:
    reminder, pet = await load_reminder(caller, reminder_id, for_update=True)
    return await completion.complete_reminder(caller, pet, reminder, body or ReminderCompletion())


@router.post("/reminders/{reminderId}/undo")
async def undo_completion(
    reminder_id: ReminderIdPath, caller: CallerDependency
) -> ReminderResponse:
    reminder, pet = await load_reminder(caller, reminder_id, for_update=True)
    await completion.undo_completion(caller, reminder)
    return build_reminder_response(pet, reminder, caller.now)


@router.put("/me/time-zone", status_code=204)
async def change_time_zone(body: TimeZoneUpdate, caller: CallerDependency) -> None:
    await service.change_time_zone(caller, body.time_zone)


@router.get("/booster-proposals")
async def list_booster_proposals(caller: CallerDependency) -> list[BoosterProposal]:
    return [
        proposal
        for pet in await list_pets(caller)
        if pet.status is PetStatus.ACTIVE
        for proposal in await boosters.list_booster_proposals(caller, pet)
    ]


@router.post("/pets/{petId}/booster-answers")
async def answer_booster_proposal(
    body: BoosterAnswer, pet: WritablePetDependency, caller: CallerDependency
) -> BoosterResult:
    reminder = await boosters.answer_booster_proposal(caller, pet, body)
    response = build_reminder_response(pet, reminder, caller.now) if reminder else None
    return BoosterResult(reminder=response)
