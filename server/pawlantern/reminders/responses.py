"""Reminders as the API serves them."""

from datetime import datetime, timedelta
from itertools import islice

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.pets.models import ArchiveReason, Pet
from pawlantern.reminders.models import Reminder, ReminderCategory
from pawlantern.reminders.schedule import convert_to_instant
from pawlantern.reminders.schemas import ReminderResponse, ReminderStatus

CLEAR_DELAY = timedelta(hours=24)
# iOS keeps this many scheduled notifications, so one reminder never needs more.
MAX_UPCOMING_OCCURRENCES = 64


def is_notifying(pet: Pet, reminder: Reminder) -> bool:
    """Archiving stops reminders, except medication of a pet that a downgrade archived."""
    if pet.archive_reason is ArchiveReason.DOWNGRADE:
        return reminder.category is ReminderCategory.MEDICATION
    return pet.archive_reason is None


def build_reminder_response(pet: Pet, reminder: Reminder, now: datetime) -> ReminderResponse:
    response = ReminderResponse.model_validate(reminder)
    if reminder.done_at is not None:
        is_cleared = reminder.done_at + CLEAR_DELAY <= now
        response.status = ReminderStatus.CLEARED if is_cleared else ReminderStatus.DONE
    elif is_notifying(pet, reminder):
        schedule = reminder.schedule
        local_times = schedule.iterate_local_times(max(reminder.due_at, now))
        response.upcoming_occurrences = [
            convert_to_instant(local_time, schedule.time_zone)
            for local_time in islice(local_times, MAX_UPCOMING_OCCURRENCES)
        ]
    return response


async def list_reminders(caller: Caller, pet: Pet | None) -> list[ReminderResponse]:
    """List what is pending or was done in the last 24 hours, for `pet` or for all pets."""
    rows = await caller.session.execute(
        select(Reminder, Pet)
        .join(Pet, Pet.id == Reminder.pet_id)
        .where(
            Pet.id == pet.id if pet else Pet.owner_id == caller.user.id,
            Reminder.done_at.is_(None) | (Reminder.done_at > caller.now - CLEAR_DELAY),
        )
    )
    responses = [
        build_reminder_response(row_pet, reminder, caller.now)
        for reminder, row_pet in rows
        if pet is not None or is_notifying(row_pet, reminder)
    ]
    return sorted(responses, key=lambda response: (response.due_at, response.id))
