"""Filing, saving and deleting records."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.chat.messages import delete_card_messages
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.media.models import Media
from pawlantern.media.service import attach_media, delete_media
from pawlantern.pets.models import Pet
from pawlantern.records.findings import describe_main_finding
from pawlantern.records.models import ParseStatus, Record
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry

PARSE_RECORD_JOB = "parse_record"


async def create_record(
    caller: Caller, pet: Pet, media_ids: Sequence[UUID], *, is_from_chat: bool = False
) -> Record:
    """File uploads as one record and queue its reading. Filing them again returns that record.

    `media_ids` is one file, or one photo for each page. The transaction must have locked `pet`.
    """
    uploads = [await attach_media(caller, pet, media_id) for media_id in media_ids]
    if len(set(media_ids)) < len(media_ids):
        raise ApiError(ErrorCode.INVALID_REQUEST, "a record cannot have the same media id twice")
    if len(uploads) > 1 and not all(media.is_image for media in uploads):
        raise ApiError(ErrorCode.INVALID_REQUEST, "a record of several files takes only images")
    if record := await _find_record_of_media(caller, pet, media_ids):
        if not set(media_ids) <= set(record.media_ids):
            message = f"a page already belongs to record {record.id}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        return record
    record = Record(
        pet_id=pet.id,
        media_id=media_ids[0],
        additional_media_ids=list(media_ids[1:]),
        listed_on=caller.today,
        is_chat_reply_due=is_from_chat,
        created_at=caller.now,
    )
    caller.session.add(record)
    await caller.session.flush()
    await save_record(caller, record)
    caller.transaction.enqueue_job(PARSE_RECORD_JOB, record.id)
    return record


async def _find_record_of_media(
    caller: Caller, pet: Pet, media_ids: Sequence[UUID]
) -> Record | None:
    has_media = Record.media_id.in_(media_ids) | Record.additional_media_ids.overlap(media_ids)
    return await caller.session.scalar(select(Record).where(Record.pet_id == pet.id, has_media))


async def save_record(caller: Caller, record: Record) -> None:
    """Update the derived columns and the timeline entry from the record's fields."""
    record.listed_on = record.record_date or caller.get_local_date(record.created_at)
    names = [entry["name"] for entry in (*record.items, *record.vaccines, *record.allergies)]
    record.field_text = " ".join([record.title, record.clinic or "", *names])
    await save_timeline_entry(
        caller,
        record,
        kind=TimelineKind.RECORD,
        occurred_on=record.listed_on,
        title=record.title,
        detail=describe_main_finding(record),
    )
    # Reminders change too, because a vaccine's due date proposes a booster.
    caller.publish_change(Resource.RECORDS, Resource.REMINDERS, pet_id=record.pet_id)


def retry_parsing(caller: Caller, record: Record) -> None:
    if record.parse_status is not ParseStatus.PENDING:
        record.parse_status = ParseStatus.PENDING
        record.parse_failure = None
        record.parse_attempt_count = 0
    caller.transaction.enqueue_job(PARSE_RECORD_JOB, record.id)
    caller.publish_change(Resource.RECORDS, pet_id=record.pet_id)


async def delete_record(caller: Caller, record: Record) -> None:
    await delete_timeline_entry(caller, record)
    await delete_card_messages(caller, record)
    # The foreign key cascades to the record.
    await delete_media(caller.transaction, Media.id.in_(record.media_ids))
    caller.publish_change(Resource.RECORDS, Resource.REMINDERS, pet_id=record.pet_id)
