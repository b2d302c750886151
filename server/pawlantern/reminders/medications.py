"""A pet's current medication, which is its pending medication reminders."""

from sqlalchemy import Select, select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.context import Medication
from pawlantern.pets.models import Pet
from pawlantern.reminders.models import Reminder, ReminderCategory


def select_medication_reminders(pet: Pet) -> Select[Reminder]:
    return (
        select(Reminder)
        .where(
            Reminder.pet_id == pet.id,
            Reminder.done_at.is_(None),
            Reminder.category == ReminderCategory.MEDICATION,
        )
        .order_by(Reminder.title)
    )


async def load_medications(caller: Caller, pet: Pet) -> tuple[Medication, ...]:
    return tuple(
        Medication(
            item.title, item.dose, item.last_given_at and caller.get_local_date(item.last_given_at)
        )
        for item in await caller.session.scalars(select_medication_reminders(pet))
    )
