"""A Live Check's reads and writes. Each runs in a short transaction of its own."""

from dataclasses import dataclass
from io import BytesIO
from textwrap import shorten
from uuid import UUID

from sqlalchemy import select, update

from pawlantern.accounts.caller import Caller
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.messages import add_assistant_message
from pawlantern.chat.models import Message, SymptomEntry, Tool
from pawlantern.chat.symptoms import (
    add_symptom_entry,
    delete_symptom_entry,
    select_visible_symptoms,
)
from pawlantern.clinical.live_check.aiming import EarlierReport
from pawlantern.clinical.live_check.conversation import LiveConversation
from pawlantern.clinical.triage.questioning import add_preface
from pawlantern.clinical.turns import Turn
from pawlantern.events.schemas import Resource
from pawlantern.live_check.frames import BestFrames
from pawlantern.media.models import Media
from pawlantern.media.service import delete_media, store_media
from pawlantern.pets.access import get_pet_row, get_writable_pet, lock_pet
from pawlantern.pets.models import Pet
from pawlantern.timeline.models import TimelineEntry, TimelineKind

EARLIER_REPORT_COUNT = 20
MAX_QUOTE_LENGTH = 200


@dataclass
class Finding:
    """A triage result or a piece of advice, which becomes one summary message."""

    turn: Turn
    owner_text: str
    frames: BestFrames
    # Set once the summary is committed.
    message_id: UUID | None = None
    saved_snapshot: bytes | None = None

    @property
    def snapshot(self) -> bytes | None:
        """The best frame so far, for a result about the pet."""
        frames = self.frames.frames
        return frames[0].jpeg if frames and self.turn.symptom_report else None


async def authorize_live_check(caller: Caller, pet_id: UUID) -> Pet:
    pet = await get_writable_pet(caller, pet_id)
    caller.entitlements.require_premium()
    return pet


async def load_conversation(caller: Caller, pet: Pet) -> LiveConversation:
    entries = await caller.session.scalars(
        select_visible_symptoms(caller, pet).limit(EARLIER_REPORT_COUNT)
    )
    reports = [
        EarlierReport(
            entry.complaint, entry.title, entry.description, caller.get_local_date(entry.created_at)
        )
        for entry in entries
    ]
    return LiveConversation(await build_pet_context(caller, pet), reports)


async def save_summary(caller: Caller, pet_id: UUID, finding: Finding) -> UUID | None:
    """Store the summary message, and for a result about the pet its timeline entry."""
    pet = await lock_pet(caller, pet_id)
    report = finding.turn.symptom_report
    owner_text = report.description if report else finding.owner_text
    quote = shorten(owner_text, MAX_QUOTE_LENGTH, placeholder="…").rstrip(".")
    turn = add_preface(finding.turn, f"In the Live Check you said “{quote}”.")
    message = await add_assistant_message(
        caller, pet, turn.answer, tool=Tool.LIVE, dialog_state=turn.state
    )
    if message is not None and report is not None:
        await add_symptom_entry(caller, message, report, kind=TimelineKind.LIVE_CHECK)
    return message.id if message else None


async def replace_snapshot(caller: Caller, message_id: UUID, jpeg: bytes) -> None:
    message, pet = await get_pet_row(caller, Message, message_id, for_update=True)
    snapshot = await store_media(caller, BytesIO(jpeg))
    snapshot.pet_id = pet.id
    await delete_media(caller.transaction, Media.id.in_(message.attachment_ids))
    message.attachment_ids = [snapshot.id]
    entry_id = select(SymptomEntry.id).where(SymptomEntry.message_id == message_id)
    await caller.session.execute(
        update(TimelineEntry).where(TimelineEntry.id.in_(entry_id)).values(media_id=snapshot.id)
    )
    caller.publish_change(Resource.MESSAGES, Resource.TIMELINE, pet_id=pet.id)


async def delete_summary(caller: Caller, message_id: UUID) -> None:
    message, _ = await get_pet_row(caller, Message, message_id, for_update=True)
    await delete_symptom_entry(caller, message_id)
    await caller.session.flush()
    await delete_media(caller.transaction, Media.id.in_(message.attachment_ids))
    await caller.session.delete(message)
    caller.publish_change(Resource.MESSAGES, pet_id=message.pet_id)
