"""Booster reminders proposed from the due dates in vaccine records."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.vaccines import get_vaccine_keys, select_latest_doses
from pawlantern.events.schemas import Resource
from pawlantern.pets.models import Pet
from pawlantern.records.history import load_record_facts
from pawlantern.reminders.models import BoosterDecision, Reminder, ReminderCategory
from pawlantern.reminders.schemas import BoosterAnswer, BoosterProposal, ReminderFields
from pawlantern.reminders.service import create_reminder

BOOSTER_TIME_OF_DAY = time(9)
# A due date longer ago than this comes from an old card, not from the current schedule.
MAX_OVERDUE_PERIOD = timedelta(days=730)


def _get_vaccine_key(vaccine_name: str) -> str:
    return "+".join(sorted(get_vaccine_keys(vaccine_name)))


async def list_booster_proposals(caller: Caller, pet: Pet) -> list[BoosterProposal]:
    facts = await load_record_facts(caller, pet)
    rows = await caller.session.execute(
        select(BoosterDecision.vaccine_key, BoosterDecision.due_on).where(
            BoosterDecision.pet_id == pet.id
        )
    )
    decisions = {(vaccine_key, due_on) for vaccine_key, due_on in rows}
    return [
        BoosterProposal(
            pet_id=pet.id,
            record_id=UUID(dose.source.record_id),
            vaccine_name=dose.name,
            due_on=dose.due_on,
        )
        for dose in select_latest_doses(facts.vaccinations)
        if dose.due_on is not None
        and dose.due_on > caller.today - MAX_OVERDUE_PERIOD
        and (_get_vaccine_key(dose.name), dose.due_on) not in decisions
    ]


async def answer_booster_proposal(
    caller: Caller, pet: Pet, answer: BoosterAnswer
) -> Reminder | None:
    """Record the answer. Only the first answer to a proposal can create a reminder."""
    decision_id = await caller.session.scalar(
        insert(BoosterDecision)
        .values(
            pet_id=pet.id,
            vaccine_key=_get_vaccine_key(answer.vaccine_name),
            due_on=answer.due_on,
            created_at=caller.now,
        )
        .on_conflict_do_nothing()
        .returning(BoosterDecision.id)
    )
    caller.publish_change(Resource.REMINDERS, pet_id=pet.id)
    if decision_id is None or not answer.is_accepted:
        return None
    is_named_booster = "booster" in answer.vaccine_name.casefold()
    fields = ReminderFields.model_construct(
        category=ReminderCategory.BOOSTER,
        title=answer.vaccine_name[:72] + ("" if is_named_booster else " booster"),
        due_at=datetime.combine(answer.due_on, BOOSTER_TIME_OF_DAY, caller.time_zone),
    )
    return await create_reminder(caller, pet, fields)
