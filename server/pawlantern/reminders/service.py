"""Creating, editing and deleting reminders."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update

from pawlantern.accounts.caller import Caller
from pawlantern.chat.messages import add_assistant_message, delete_card_messages
from pawlantern.chat.schemas import CardKind, MessageCard
from pawlantern.clinical.answers import Answer
from pawlantern.core.client_ids import derive_row_id
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.pets.models import Pet
from pawlantern.reminders.models import Reminder
from pawlantern.reminders.schedule import Repeat, convert_to_instant, convert_to_local_time
from pawlantern.reminders.schemas import ReminderCreation, ReminderFields
from pawlantern.timeline.service import delete_timeline_entry

MAX_PENDING_REMINDERS_PER_PET = 100


async def save_creation(caller: Caller, pet: Pet, creation: ReminderCreation) -> Reminder:
    """Create the reminder. A retry updates it instead, unless it is done."""
    reminder_id = derive_row_id(Reminder, pet.id, creation.client_id)
    reminder = await caller.session.get(Reminder, reminder_id)
    if reminder is None:
        reminder = await create_reminder(caller, pet, creation, reminder_id)
        if creation.adds_chat_card:
            await _add_reminder_card(caller, pet, reminder)
    elif reminder.done_at is None:
        update_reminder(caller, reminder, creation)
    return reminder


async def create_reminder(
    caller: Caller, pet: Pet, fields: ReminderFields, reminder_id: UUID | None = None
) -> Reminder:
    pending_count = await caller.session.scalar(
        select(func.count()).where(Reminder.pet_id == pet.id, Reminder.done_at.is_(None))
    )
    if (pending_count or 0) >= MAX_PENDING_REMINDERS_PER_PET:
        message = f"a pet can have {MAX_PENDING_REMINDERS_PER_PET} pending reminders"
        raise ApiError(ErrorCode.REMINDER_LIMIT_REACHED, message)
    reminder_id = reminder_id or uuid4()
    reminder = Reminder(id=reminder_id, series_id=reminder_id, pet_id=pet.id, created_at=caller.now)
    update_reminder(caller, reminder, fields)
    caller.session.add(reminder)
    await caller.session.flush()
    return reminder


async def _add_reminder_card(caller: Caller, pet: Pet, reminder: Reminder) -> None:
    due = reminder.due_local_time
    card = MessageCard(
        kind=CardKind.REMINDER,
        id=reminder.id,
        title=reminder.title,
        detail=f"{due:%b} {due.day}, {due:%I:%M %p}".replace(", 0", ", "),
    )
    answer = Answer(f"I’ve added a reminder for {pet.name}.")
    await add_assistant_message(caller, pet, answer, tool=None, card=card)


def update_reminder(caller: Caller, reminder: Reminder, fields: ReminderFields) -> None:
    if reminder.done_at is not None:
        raise ApiError(ErrorCode.REMINDER_ALREADY_DONE, f"reminder {reminder.id} is already done")
    time_zone = ZoneInfo(fields.time_zone) if fields.time_zone else caller.time_zone
    due_local_time = convert_to_local_time(fields.due_at, time_zone)
    is_same_date = (
        reminder.due_local_time is not None
        and reminder.due_local_time.date() == due_local_time.date()
    )
    if is_same_date and fields.times_of_day and reminder.time_zone == time_zone.key:
        start_local_time = _find_pending_dose_time(reminder, fields.times_of_day, caller.now)
    else:
        start_local_time = due_local_time
    # An edit that leaves Feb 28 as it is must not move a series that started on Jan 31.
    if not is_same_date or (reminder.repeat, reminder.interval) != (fields.repeat, fields.interval):
        reminder.starts_on = due_local_time.date()
    reminder.category = fields.category
    reminder.title = fields.title
    reminder.dose = fields.dose or None
    reminder.repeat = fields.repeat
    reminder.interval = fields.interval
    reminder.times_of_day = fields.times_of_day or [due_local_time.time().replace(fold=0)]
    reminder.ends_on = fields.ends_on
    reminder.time_zone = time_zone.key
    start = convert_to_instant(start_local_time, time_zone)
    first_local_time = next(reminder.schedule.iterate_local_times(start), None)
    if first_local_time is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "no occurrence falls between dueAt and endsOn")
    reminder.due_local_time = first_local_time
    caller.publish_change(Resource.REMINDERS, pet_id=reminder.pet_id)


def _find_pending_dose_time(reminder: Reminder, new_times: list[time], now: datetime) -> datetime:
    """Return the local time from which `new_times` apply, so that no dose repeats or is skipped."""
    pending_time = reminder.due_local_time
    previous_times = reminder.times_of_day
    dose_times = [datetime.combine(pending_time.date(), item) for item in new_times]
    if set(previous_times) < set(new_times):
        local_now = convert_to_local_time(now, ZoneInfo(reminder.time_zone))
        added_times = [item for item in dose_times if item.time() not in previous_times]
        return min([pending_time, *(item for item in added_times if item > local_now)])
    if pending_time in dose_times:
        return pending_time
    past_dose_count = sum(item < pending_time.time() for item in previous_times)
    next_midnight = datetime.combine(pending_time.date() + timedelta(days=1), time())
    return next(iter(dose_times[past_dose_count:]), next_midnight)


async def delete_reminder(caller: Caller, reminder: Reminder) -> None:
    """Delete one occurrence. Deleting the pending one ends its series and keeps the history."""
    await delete_timeline_entry(caller, reminder)
    await delete_card_messages(caller, reminder)
    successor = await find_successor(caller, reminder)
    await caller.session.delete(reminder)
    await caller.session.flush()
    if successor is not None:
        # Keeps the series linked, so that an undo cannot leave two pending occurrences.
        successor.previous_id = reminder.previous_id
    caller.publish_change(Resource.REMINDERS, pet_id=reminder.pet_id)


async def find_successor(caller: Caller, reminder: Reminder) -> Reminder | None:
    return await caller.session.scalar(select(Reminder).where(Reminder.previous_id == reminder.id))


async def change_time_zone(caller: Caller, time_zone: str) -> None:
    """Keep repeating reminders at their wall-clock time. A one-off keeps its instant."""
    caller.user.time_zone = time_zone
    moved_ids = await caller.session.scalars(
        update(Reminder)
        .where(
            Reminder.pet_id.in_(select(Pet.id).where(Pet.owner_id == caller.user.id)),
            Reminder.done_at.is_(None),
            Reminder.repeat != Repeat.NONE,
            Reminder.time_zone != time_zone,
        )
        .values(time_zone=time_zone)
        .returning(Reminder.id)
    )
    if moved_ids.first():
        caller.publish_change(Resource.REMINDERS)
