"""Marking a reminder done or skipped, and undoing that. The caller holds the pet's lock."""

from pawlantern.accounts.caller import Caller
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.pets.models import Pet
from pawlantern.reminders.models import Reminder, ReminderCategory
from pawlantern.reminders.responses import build_reminder_response
from pawlantern.reminders.schemas import CompletionResult, ReminderCompletion
from pawlantern.reminders.service import find_successor
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry

# What a successor inherits, and what an undo takes back from a successor that was edited.
SERIES_FIELDS = (
    "category",
    "title",
    "dose",
    "starts_on",
    "times_of_day",
    "repeat",
    "interval",
    "ends_on",
    "time_zone",
)


async def complete_reminder(
    caller: Caller, pet: Pet, reminder: Reminder, completion: ReminderCompletion
) -> CompletionResult:
    if reminder.done_at is None:
        await _mark_done(caller, reminder, completion)
    successor = await find_successor(caller, reminder)
    return CompletionResult(
        completed_reminder=build_reminder_response(pet, reminder, caller.now),
        next_reminder=build_reminder_response(pet, successor, caller.now) if successor else None,
        was_done_on_another_device=reminder.done_by_session_id != caller.session_id,
    )


async def undo_completion(caller: Caller, reminder: Reminder) -> None:
    if reminder.done_at is None:
        return
    successor = await find_successor(caller, reminder)
    if successor is not None:
        if successor.done_at is not None:
            message = f"the occurrence after reminder {reminder.id} is already done"
            raise ApiError(ErrorCode.REMINDER_ALREADY_DONE, message)
        _copy_fields(successor, reminder)
        await caller.session.delete(successor)
    reminder.done_at = None
    reminder.done_by_session_id = None
    reminder.is_skipped = False
    await delete_timeline_entry(caller, reminder)
    caller.publish_change(Resource.REMINDERS, pet_id=reminder.pet_id)


async def _mark_done(caller: Caller, reminder: Reminder, completion: ReminderCompletion) -> None:
    done_at = min(completion.done_at or caller.now, caller.now)
    reminder.done_at = done_at
    reminder.done_by_session_id = caller.session_id
    reminder.is_skipped = completion.is_skipped
    # The history window counts from when an entry joined the timeline.
    reminder.created_at = caller.now
    next_local_time = reminder.schedule.find_next_local_time(
        reminder.due_at, done_at, is_skipped=completion.is_skipped
    )
    if next_local_time is not None:
        successor = Reminder(
            pet_id=reminder.pet_id,
            series_id=reminder.series_id,
            previous_id=reminder.id,
            due_local_time=next_local_time,
            last_given_at=reminder.last_given_at if completion.is_skipped else done_at,
            created_at=caller.now,
        )
        _copy_fields(reminder, successor)
        caller.session.add(successor)
    outcome = "Done" if reminder.category is ReminderCategory.CHECKUP else "Given"
    await save_timeline_entry(
        caller,
        reminder,
        kind=TimelineKind.REMINDER,
        occurred_on=caller.get_local_date(done_at),
        title=reminder.title,
        detail="Skipped" if completion.is_skipped else outcome,
    )
    caller.publish_change(Resource.REMINDERS, pet_id=reminder.pet_id)


def _copy_fields(source: Reminder, target: Reminder) -> None:
    for field_name in SERIES_FIELDS:
        setattr(target, field_name, getattr(source, field_name))
