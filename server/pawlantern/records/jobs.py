"""Background reading of records. Only the worker imports this module, which loads OpenCV."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import date, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select, update

from pawlantern.accounts.caller import Caller, load_job_caller
from pawlantern.chat.messages import add_assistant_message
from pawlantern.chat.models import Tool
from pawlantern.core.errors import NotFoundError
from pawlantern.core.transactions import Transaction, open_transaction
from pawlantern.documents.errors import DocumentError
from pawlantern.documents.reader import read_document
from pawlantern.documents.reading import DocumentReading, DocumentType
from pawlantern.language_model.images import load_model_images
from pawlantern.language_model.records import complete_reading
from pawlantern.media.models import Media
from pawlantern.pets.access import get_pet_row, lock_pet
from pawlantern.pets.models import Pet
from pawlantern.records.explanation import build_record_card, explain_record
from pawlantern.records.models import ParseFailure, ParseStatus, Record
from pawlantern.records.service import PARSE_RECORD_JOB, create_record, save_record
from pawlantern.services import Services

logger = structlog.get_logger()

PARSE_LEASE = timedelta(seconds=30)
LEASE_RENEWAL_INTERVAL_SECONDS = 10
# Bounds the retries of a file that crashes its worker.
MAX_PARSE_ATTEMPTS = 3


async def parse_record(services: Services, record_id: UUID) -> None:
    async with open_transaction(services) as transaction:
        record = await transaction.session.scalar(
            select(Record)
            .where(Record.id == record_id, _match_unclaimed_records(transaction))
            .with_for_update()
        )
        if record is None:
            return
        record.parse_attempt_count += 1
        record.parse_lease_expires_at = transaction.now + PARSE_LEASE
        media = await transaction.session.get_one(Media, record.media_id)
        today = (await load_job_caller(transaction, media.owner_id)).today

    result: DocumentReading | ParseFailure = ParseFailure.READER_ERROR
    if record.parse_attempt_count <= MAX_PARSE_ATTEMPTS:
        lease_renewal = asyncio.create_task(_renew_lease(services, record_id))
        try:
            result = await _read_record(services, media, record.media_ids, today)
        finally:
            lease_renewal.cancel()

    # The owner may have deleted the record, the pet or the account during the reading.
    with suppress(NotFoundError):
        async with open_transaction(services) as transaction:
            caller = await load_job_caller(transaction, media.owner_id)
            record, pet = await get_pet_row(caller, Record, record_id, for_update=True)
            if record.parse_status is ParseStatus.PENDING:
                await _store_result(caller, pet, record, result)


async def file_photo_if_document(services: Services, media_id: UUID) -> None:
    async with open_transaction(services) as transaction:
        media = await transaction.session.get(Media, media_id)
        if media is None or media.pet_id is None:
            return
        today = (await load_job_caller(transaction, media.owner_id)).today
    result = await _read_files(services, media.owner_id, [media_id], today)
    if isinstance(result, ParseFailure) or not _is_veterinary_document(result):
        return
    with suppress(NotFoundError):
        async with open_transaction(services) as transaction:
            caller = await load_job_caller(transaction, media.owner_id)
            pet = await lock_pet(caller, media.pet_id)
            record = await create_record(caller, pet, [media_id], is_from_chat=True)
            # The photo may be one page of a record that is already filed.
            if not record.additional_media_ids:
                await _store_result(caller, pet, record, result)


async def requeue_pending_records(services: Services) -> None:
    """Queue the records that no worker holds, without waiting for a dead worker's job timeout."""
    async with open_transaction(services) as transaction:
        statement = select(Record.id).where(_match_unclaimed_records(transaction))
        for record_id in await transaction.session.scalars(statement):
            transaction.enqueue_job(PARSE_RECORD_JOB, record_id)


def _match_unclaimed_records(transaction: Transaction) -> ColumnElement[bool]:
    lease_expiry = Record.parse_lease_expires_at
    is_unclaimed = lease_expiry.is_(None) | (lease_expiry < transaction.now)
    return (Record.parse_status == ParseStatus.PENDING) & is_unclaimed


def _is_veterinary_document(reading: DocumentReading) -> bool:
    return reading.type is not DocumentType.OTHER or bool(reading.clinic or reading.allergies)


async def _renew_lease(services: Services, record_id: UUID) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_INTERVAL_SECONDS)
        async with open_transaction(services) as transaction:
            await transaction.session.execute(
                update(Record)
                .where(Record.id == record_id)
                .values(parse_lease_expires_at=transaction.now + PARSE_LEASE)
            )


async def _read_files(
    services: Services, owner_id: UUID, media_ids: Sequence[UUID], today: date
) -> DocumentReading | ParseFailure:
    paths = [services.media_storage.get_path(owner_id, media_id) for media_id in media_ids]
    try:
        reading = await asyncio.to_thread(read_document, *paths, today=today)
    except DocumentError as error:
        return ParseFailure(error.cause)
    except Exception as error:
        logger.error("document_not_read", media_id=str(media_ids[0]), exc_info=error)
        return ParseFailure.READER_ERROR
    return reading if reading.has_text else ParseFailure.BLANK


async def _read_record(
    services: Services, first_media: Media, media_ids: Sequence[UUID], today: date
) -> DocumentReading | ParseFailure:
    result = await _read_files(services, first_media.owner_id, media_ids, today)
    if isinstance(result, ParseFailure) or services.language_model is None:
        return result
    page_images = await load_model_images(services, [first_media])
    return await complete_reading(services.language_model, result, page_images)


async def _store_result(
    caller: Caller, pet: Pet, record: Record, result: DocumentReading | ParseFailure
) -> None:
    record.parse_lease_expires_at = None
    if isinstance(result, ParseFailure):
        record.parse_status = ParseStatus.FAILED
        record.parse_failure = result
    else:
        record.parse_status = ParseStatus.PARSED
        _apply_reading(record, result)
    await save_record(caller, record)
    if record.is_chat_reply_due:
        record.is_chat_reply_due = False
        answer = explain_record(pet, record)
        card = build_record_card(record)
        await add_assistant_message(caller, pet, answer, tool=Tool.RECORD, card=card)


def _apply_reading(record: Record, reading: DocumentReading) -> None:
    """Replace every field that the owner has not edited."""
    values = reading.model_dump(include={"type", "title", "record_date", "clinic", "weight_kg"})
    values |= reading.model_dump(mode="json", include={"items", "vaccines", "allergies"})
    for field_name, value in values.items():
        if field_name not in record.edited_fields:
            setattr(record, field_name, value)
    review_reasons = {
        "record_date": reading.record_date_review_reason,
        "clinic": reading.clinic_review_reason,
        "weight_kg": reading.weight_review_reason,
    }
    record.review_reasons = {
        field_name: reason
        for field_name, reason in review_reasons.items()
        if reason and field_name not in record.edited_fields
    }
    record.document_text = reading.text.replace("\x00", "")
