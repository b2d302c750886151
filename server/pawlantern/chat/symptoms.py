"""Triage results in the pet's history, and the later question of how the pet is doing."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from pawlantern.accounts.caller import Caller
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.messages import add_assistant_message, build_message_responses
from pawlantern.chat.models import Message, Role, SymptomEntry, Tool
from pawlantern.chat.schemas import SymptomResponse
from pawlantern.clinical.assistant import start_check_in
from pawlantern.clinical.context import HistoryEntry
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import SymptomReport
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry

CHECK_IN_MINIMUM_AGE = timedelta(days=1)
CHECK_IN_MAXIMUM_AGE = timedelta(days=30)
# A check-in must not interrupt a conversation that is under way.
CHECK_IN_IDLE_PERIOD = timedelta(minutes=30)


def select_visible_symptoms(caller: Caller, pet: Pet) -> Select[SymptomEntry]:
    """Newest first."""
    return (
        select(SymptomEntry)
        .where(match_visible_history(caller, SymptomEntry, pet))
        .order_by(SymptomEntry.created_at.desc())
    )


async def add_symptom_entry(
    caller: Caller,
    message: Message,
    report: SymptomReport,
    *,
    kind: TimelineKind = TimelineKind.SYMPTOM,
) -> None:
    entry = SymptomEntry(
        pet_id=message.pet_id,
        message_id=message.id,
        complaint=report.complaint,
        title=report.title,
        description=report.description,
        triage=report.level,
        replies=[asdict(reply) for reply in report.replies],
        created_at=caller.now,
    )
    caller.session.add(entry)
    await save_timeline_entry(
        caller,
        entry,
        kind=kind,
        occurred_on=caller.today,
        title=report.title,
        triage=report.level,
        complaint=report.complaint,
    )


async def build_symptom_response(caller: Caller, entry: SymptomEntry) -> SymptomResponse:
    answer = await caller.session.get_one(Message, entry.message_id)
    # A chat report takes one message to describe the symptom, and one for each reply.
    report_length = len(entry.replies) + 1 if answer.reply_to_id else 0
    report_messages = await caller.session.scalars(
        select(Message)
        .where(Message.pet_id == entry.pet_id, Message.role == Role.USER)
        .where(Message.sequence < answer.sequence)
        .order_by(Message.sequence.desc())
        .limit(report_length)
    )
    responses = await build_message_responses(caller, [answer, *report_messages])
    attachments = [media for response in reversed(responses) for media in response.attachments]
    return SymptomResponse.model_validate(
        {**vars(entry), "attachments": attachments, "message": responses[0]}
    )


async def delete_symptom_entry(caller: Caller, message_id: UUID) -> None:
    statement = select(SymptomEntry).where(SymptomEntry.message_id == message_id)
    if (entry := await caller.session.scalar(statement)) is not None:
        await delete_timeline_entry(caller, entry)
        await caller.session.delete(entry)


async def add_check_in_if_due(caller: Caller, pet: Pet) -> Message | None:
    """Ask once about the latest result, if it was "wait" or "soon" and is a day old or more."""
    entry = await caller.session.scalar(select_visible_symptoms(caller, pet).limit(1))
    if (
        entry is None
        or entry.checked_in_at is not None
        or entry.triage is TriageLevel.EMERGENCY
        or not CHECK_IN_MINIMUM_AGE <= caller.now - entry.created_at <= CHECK_IN_MAXIMUM_AGE
        or await _is_conversation_active(caller, pet)
    ):
        return None
    entry.checked_in_at = caller.now
    history_entry = HistoryEntry(
        kind=TimelineKind.SYMPTOM,
        occurred_on=caller.get_local_date(entry.created_at),
        title=entry.title,
        complaint=entry.complaint,
        level=entry.triage,
    )
    turn = start_check_in(history_entry, await build_pet_context(caller, pet))
    return await add_assistant_message(
        caller, pet, turn.answer, tool=Tool.SYMPTOM, dialog_state=turn.state
    )


async def _is_conversation_active(caller: Caller, pet: Pet) -> bool:
    last_message_at = await caller.session.scalar(
        select(Message.created_at)
        .where(Message.pet_id == pet.id)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    return last_message_at is not None and caller.now - last_message_at < CHECK_IN_IDLE_PERIOD
