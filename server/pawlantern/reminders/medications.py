"""A pet's current medication, which is its pending medication reminders."""

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.context import Medication
from pawlantern.pets.models import Pet
from pawlantern.reminders.models import Reminder, ReminderCategory


async def load_medications(caller: Caller, pet: Pet) -> tuple[Medication, ...]:
    rows = await caller.session.execute(
        select(Reminder.title, Reminder.dose, Reminder.last_given_at)
        .where(
            Reminder.pet_id == pet.id,
            Reminder.done_at.is_(None),
            Reminder.category == ReminderCategory.MEDICATION,
        )
        .order_by(Reminder.title)
    )
    return tuple(
        Medication(title, dose, caller.get_local_date(last_given_at) if last_given_at else None)
        for title, dose, last_given_at in rows
    )
