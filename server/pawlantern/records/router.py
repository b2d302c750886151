from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pawlantern.accounts.caller import CallerDependency
from pawlantern.core.pagination import PageRequestDependency
from pawlantern.core.schema import StorableText
from pawlantern.documents.reading import DocumentType
from pawlantern.pets.access import PetDependency, WritablePetDependency, get_history_row
from pawlantern.records import edits, profile_offer, responses, service
from pawlantern.records.models import Record
from pawlantern.records.schemas import (
    ProfileOfferAnswer,
    RecordCreation,
    RecordPage,
    RecordResponse,
    RecordUpdate,
)

router = APIRouter(tags=["records"])

RecordIdPath = Annotated[UUID, Path(alias="recordId")]


@router.get("/pets/{petId}/records")
async def list_records(
    pet: PetDependency,
    caller: CallerDependency,
    page: PageRequestDependency,
    record_type: Annotated[DocumentType | None, Query(alias="type")] = None,
    search: Annotated[str, Query(max_length=100), StorableText] = "",
) -> RecordPage:
    return await responses.list_records(caller, pet, record_type, search, page)


@router.post("/pets/{petId}/records", status_code=201)
async def create_record(
    body: RecordCreation, pet: WritablePetDependency, caller: CallerDependency
) -> RecordResponse:
    record = await service.create_record(caller, pet, [body.media_id, *body.additional_media_ids])
    return await responses.build_record_response(caller, pet, record)


@router.get("/records/{recordId}")
async def get_record(record_id: RecordIdPath, caller: CallerDependency) -> RecordResponse:
    record, pet = await get_history_row(caller, Record, record_id)
    return await responses.build_record_response(caller, pet, record)


@router.patch("/records/{recordId}")
async def update_record(
    record_id: RecordIdPath, body: RecordUpdate, caller: CallerDependency
) -> RecordResponse:
    record, pet = await get_history_row(caller, Record, record_id, for_update=True)
    await edits.update_record(caller, pet, record, body)
    return await responses.build_record_response(caller, pet, record)


@router.post("/records/{recordId}/parse")
async def retry_parsing(record_id: RecordIdPath, caller: CallerDependency) -> RecordResponse:
    record, pet = await get_history_row(caller, Record, record_id, for_update=True)
    service.retry_parsing(caller, record)
    return await responses.build_record_response(caller, pet, record)


@router.post("/records/{recordId}/profile-offer")
async def answer_profile_offer(
    record_id: RecordIdPath, body: ProfileOfferAnswer, caller: CallerDependency
) -> RecordResponse:
    record, pet = await get_history_row(caller, Record, record_id, for_update=True)
    await profile_offer.answer_profile_offer(caller, pet, record, body)
    return await responses.build_record_response(caller, pet, record)


@router.delete("/records/{recordId}", status_code=204)
async def delete_record(record_id: RecordIdPath, caller: CallerDependency) -> None:
    record, _ = await get_history_row(caller, Record, record_id, for_update=True)
    await service.delete_record(caller, record)
