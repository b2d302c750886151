"""Loading of a pet's summary for the vet, within the plan's history window."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on

from pawlantern.accounts.caller import Caller
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.messages import build_message_responses
from pawlantern.chat.models import Message, Role, SymptomEntry
from pawlantern.chat.symptoms import select_visible_symptoms
from pawlantern.clinical.answers import FollowUpKind
from pawlantern.clinical.context import Weighing
from pawlantern.clinical.triage.options import NONE_OF_THESE
from pawlantern.clinical.turns import QuestionAndReply
from pawlantern.core.errors import NotFoundError
from pawlantern.documents.reading import DocumentType
from pawlantern.pets.access import get_history_row, match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.records.findings import get_items
from pawlantern.records.models import Record
from pawlantern.reminders.medications import select_medication_reminders
from pawlantern.reminders.models import Reminder
from pawlantern.reminders.schedule import Repeat
from pawlantern.vet_summary.summary import (
    AbnormalResult,
    Complaint,
    LabReading,
    Prescription,
    Symptom,
    VetSummary,
)
from pawlantern.weights import service as weights
from pawlantern.weights.models import WeightEntry

CURRENT_COMPLAINT_PERIOD = timedelta(days=7)
SYMPTOM_COUNT = 10
LAB_REPORT_COUNT = 20
PERIOD_NOUNS = {
    Repeat.DAILY: "day",
    Repeat.WEEKLY: "week",
    Repeat.MONTHLY: "month",
    Repeat.YEARLY: "year",
}


async def load_vet_summary(caller: Caller, pet: Pet, message_id: UUID | None) -> VetSummary:
    entry = await _find_complaint_entry(caller, pet, message_id)
    symptoms, symptom_count = await _load_other_symptoms(caller, pet, entry)
    lab_reports = await _load_lab_reports(caller, pet)
    return VetSummary(
        context=await build_pet_context(caller, pet),
        birth_date=pet.birth_date,
        owner_name=caller.user.display_name,
        vet_contact=", ".join(filter(None, [caller.user.vet_name, caller.user.vet_phone])),
        has_history_limit=not caller.entitlements.is_premium,
        complaint=await _load_complaint(caller, entry) if entry else None,
        prescriptions=await _load_prescriptions(caller, pet),
        symptoms=symptoms,
        symptom_count=symptom_count,
        weighings=await _load_weighings(caller, pet),
        has_lab_reports=bool(lab_reports),
        abnormal_results=_select_abnormal_results(lab_reports),
    )


async def _find_complaint_entry(
    caller: Caller, pet: Pet, message_id: UUID | None
) -> SymptomEntry | None:
    """Return the symptom that `message_id` triaged, or without it the latest recent one."""
    statement = select_visible_symptoms(caller, pet)
    if message_id is None:
        is_current = SymptomEntry.created_at >= caller.now - CURRENT_COMPLAINT_PERIOD
        return await caller.session.scalar(statement.where(is_current).limit(1))
    message, _ = await get_history_row(caller, Message, message_id)
    if message.pet_id != pet.id:
        raise NotFoundError("message", message_id)
    return await caller.session.scalar(statement.where(SymptomEntry.message_id == message_id))


def _build_symptom(caller: Caller, entry: SymptomEntry) -> Symptom:
    reported_on = caller.get_local_date(entry.created_at)
    return Symptom(reported_on, entry.title, entry.description, entry.triage)


async def _load_complaint(caller: Caller, entry: SymptomEntry) -> Complaint:
    """A checklist's signs are added to its question, so that "None of these" can be read."""
    answer = await caller.session.get_one(Message, entry.message_id)
    question_messages = await caller.session.scalars(
        select(Message)
        .where(Message.pet_id == entry.pet_id, Message.role == Role.ASSISTANT)
        .where(Message.sequence < answer.sequence)
        .order_by(Message.sequence.desc())
        .limit(len(entry.replies))
    )
    result, *questions = await build_message_responses(caller, [answer, *question_messages])
    replies = []
    for stored_reply in entry.replies:
        question, reply = str(stored_reply["question"]), str(stored_reply["reply"])
        signs = [
            option.label
            for message in questions
            if message.follow_up
            and message.follow_up.kind is FollowUpKind.CHECKLIST
            and question in message.text
            for option in message.follow_up.options
            if option.label != NONE_OF_THESE
        ]
        replies.append(QuestionAndReply(f"{question} {'; '.join(dict.fromkeys(signs))}", reply))
    return Complaint(_build_symptom(caller, entry), result.time_window, tuple(replies))


async def _load_other_symptoms(
    caller: Caller, pet: Pet, complaint_entry: SymptomEntry | None
) -> tuple[tuple[Symptom, ...], int]:
    """Return the latest symptoms, and how many there are in all."""
    statement = select_visible_symptoms(caller, pet).add_columns(func.count().over())
    if complaint_entry:
        statement = statement.where(SymptomEntry.id != complaint_entry.id)
    rows = (await caller.session.execute(statement.limit(SYMPTOM_COUNT))).all()
    return tuple(_build_symptom(caller, entry) for entry, _ in rows), rows[0][1] if rows else 0


def _describe_frequency(reminder: Reminder) -> str:
    if reminder.repeat is Repeat.NONE:
        return "Once"
    noun = PERIOD_NOUNS[reminder.repeat]
    period = noun if reminder.interval == 1 else f"{reminder.interval} {noun}s"
    dose_count = len(reminder.times_of_day)
    return f"Every {period}" if dose_count == 1 else f"{dose_count} doses every {period}"


async def _load_prescriptions(caller: Caller, pet: Pet) -> tuple[Prescription, ...]:
    reminders = await caller.session.scalars(select_medication_reminders(pet))
    return tuple(
        Prescription(
            name=reminder.title,
            dose=reminder.dose,
            frequency=_describe_frequency(reminder),
            last_given_on=reminder.last_given_at and caller.get_local_date(reminder.last_given_at),
        )
        for reminder in reminders
    )


async def _load_weighings(caller: Caller, pet: Pet) -> tuple[Weighing, ...]:
    """Return the last entry of each day."""
    rows = await caller.session.execute(
        select(WeightEntry.kg, WeightEntry.measured_on)
        .where(match_visible_history(caller, WeightEntry, pet))
        .ext(distinct_on(WeightEntry.measured_on))
        .order_by(*(column.desc() for column in weights.SORT_COLUMNS))
    )
    return tuple(Weighing(*row) for row in rows)


async def _load_lab_reports(caller: Caller, pet: Pet) -> list[Record]:
    records = await caller.session.scalars(
        select(Record)
        .where(match_visible_history(caller, Record, pet), Record.type == DocumentType.LAB)
        .order_by(Record.listed_on.desc(), Record.created_at.desc())
        .limit(LAB_REPORT_COUNT)
    )
    return list(records)


def _select_abnormal_results(lab_reports: list[Record]) -> tuple[AbnormalResult, ...]:
    """Return each test whose latest result is flagged. `lab_reports` is newest first."""
    readings_by_test: defaultdict[str, list[LabReading]] = defaultdict(list)
    for record in lab_reports:
        for item in get_items(record):
            # An allergy panel's rows are allergens, which the summary lists as allergies.
            if item.analyte_id or not record.allergies:
                test_key = item.analyte_id or item.name.casefold()
                readings_by_test[test_key].append(LabReading(item, record.listed_on))
    results: list[AbnormalResult] = []
    for readings in readings_by_test.values():
        # One report can list a test twice, as a percentage and as a count.
        latest_date = readings[0].recorded_on
        previous = next((item for item in readings if item.recorded_on < latest_date), None)
        results += (
            AbnormalResult(reading, previous)
            for reading in readings
            if reading.recorded_on == latest_date and reading.item.flag
        )
    return tuple(results)
