"""Filing, editing and deleting records."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.caller import Caller
from pawlantern.chat.messages import delete_card_messages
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
    caller: Caller, pet: Pet, media_id: UUID, *, is_from_chat: bool = False
) -> Record:
    """File an upload and queue its reading. Filing it again returns the same record."""
    await attach_media(caller, pet, media_id)
    record = await caller.session.scalar(
        insert(Record)
        .values(
            pet_id=pet.id,
            media_id=media_id,
            listed_on=caller.today,
            is_chat_reply_due=is_from_chat,
            created_at=caller.now,
        )
        .on_conflict_do_nothing(index_elements=[Record.media_id])
        .returning(Record)
    )
    if record is None:
        statement = select(Record).where(Record.media_id == media_id)
        return (await caller.session.scalars(statement)).one()
    await save_record(caller, record)
    caller.transaction.enqueue_job(PARSE_RECORD_JOB, record.id)
    return record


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
    await delete_media(caller.transaction, Media.id == record.media_id)
    caller.publish_change(Resource.RECORDS, Resource.REMINDERS, pet_id=record.pet_id)
