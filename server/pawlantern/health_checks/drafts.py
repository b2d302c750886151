"""A pet's unfinished check, saved one step at a time."""

from collections.abc import Iterable
from datetime import timedelta
from typing import cast

from sqlalchemy import delete, select

from pawlantern.accounts.caller import Caller
from pawlantern.chat.answer_content import build_answer_content
from pawlantern.chat.messages import add_assistant_message
from pawlantern.chat.models import Message, Tool
from pawlantern.chat.schemas import AnswerContent
from pawlantern.chat.symptoms import add_symptom_entry, delete_symptom_entry
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.health_check import (
    AreaAssessment,
    AreaRubric,
    BodyArea,
    CheckQuestion,
    assess_area,
    build_red_flag_answer,
    load_rubrics,
)
from pawlantern.clinical.protocols import get_protocol
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import SymptomReport
from pawlantern.clinical.wording import fill_placeholders, render_statements
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.events.schemas import Resource
from pawlantern.health_checks.models import DraftStep
from pawlantern.health_checks.schemas import HealthCheckStep, StepAnswers, StepQuestion
from pawlantern.media.models import Media
from pawlantern.media.service import attach_photo, delete_media
from pawlantern.pets.models import Pet

# Older answers no longer describe the pet, so the step is asked again.
STEP_LIFETIME = timedelta(days=7)

Draft = dict[BodyArea, DraftStep]


async def load_draft(caller: Caller, pet: Pet) -> Draft:
    """Return the unexpired steps. The caller holds the lock on `pet`, from `lock_pet`."""
    steps = list(await caller.session.scalars(select(DraftStep).where(DraftStep.pet_id == pet.id)))
    expired_steps = [step for step in steps if caller.now - step.created_at > STEP_LIFETIME]
    await discard_steps(caller, expired_steps)
    return {step.area: step for step in steps if step not in expired_steps}


async def discard_steps(caller: Caller, steps: Iterable[DraftStep]) -> None:
    """Delete `steps` with their photos. An emergency that they reported stays in the history."""
    for step in steps:
        await caller.session.delete(step)
        if step.photo_id:
            await delete_media(caller.transaction, Media.id == step.photo_id)
    await caller.session.flush()


def get_answers(step: DraftStep | None, patient: Patient) -> dict[str, bool]:
    """Leaves out answers to questions that no longer apply, as after a corrected species."""
    if step is None:
        return {}
    question_ids = [item.id for item in load_rubrics()[step.area].select_questions(patient)]
    return {key: cast(bool, step.answers[key]) for key in question_ids if key in step.answers}


def assess_step(step: DraftStep, patient: Patient) -> AreaAssessment:
    return assess_area(step.area, get_answers(step, patient), patient)


def build_emergency_content(
    question: CheckQuestion | None, context: PetContext
) -> AnswerContent | None:
    if question is None or not question.is_red_flag:
        return None
    return build_answer_content(build_red_flag_answer(question, context))


def describe_step(
    rubric: AreaRubric, step: DraftStep | None, context: PetContext
) -> HealthCheckStep:
    patient = context.patient
    return HealthCheckStep(
        area=rubric.area,
        title=rubric.title,
        instructions=" ".join(
            item.text for item in render_statements(rubric.instructions, patient)
        ),
        photo_hint=rubric.photo_hint,
        questions=[
            StepQuestion(
                id=question.id,
                text=fill_placeholders(question.text, patient),
                hint=question.hint,
                emergency_answer=build_emergency_content(question, context),
            )
            for question in rubric.select_questions(patient)
        ],
        answers=get_answers(step, patient),
        photo_id=step.photo_id if step else None,
    )


async def update_step(
    caller: Caller, pet: Pet, patient: Patient, draft: Draft, area: BodyArea, body: StepAnswers
) -> DraftStep:
    """Replace the answers and the photo of `area` in `draft`."""
    question_ids = {question.id for question in load_rubrics()[area].select_questions(patient)}
    if unknown_ids := sorted(body.answers.keys() - question_ids):
        message = f"area {area} of a {pet.species} has no questions {unknown_ids}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    if area not in draft:
        draft[area] = DraftStep(pet_id=pet.id, area=area, answers={}, created_at=caller.now)
        caller.session.add(draft[area])
    step = draft[area]
    step.answers = dict(body.answers)
    if body.photo_id != step.photo_id:
        if body.photo_id:
            await attach_photo(caller, pet, body.photo_id)
        if step.photo_id:
            await delete_media(caller.transaction, Media.id == step.photo_id)
        step.photo_id = body.photo_id
    return step


async def save_step(
    caller: Caller, pet: Pet, context: PetContext, area: BodyArea, body: StepAnswers
) -> AnswerContent | None:
    """Save a step and return its emergency answer.

    A red flag goes into the chat and the timeline now, because the owner may never finish the
    check. Changing the answer to no takes it out again.
    """
    patient = context.patient
    draft = await load_draft(caller, pet)
    old_red_flag = assess_area(area, get_answers(draft.get(area), patient), patient).red_flag
    step = await update_step(caller, pet, patient, draft, area, body)
    assessment = assess_step(step, patient)
    if assessment.red_flag != old_red_flag:
        await _retract_emergency(caller, step)
        await _report_emergency(caller, pet, context, step, assessment)
    return build_emergency_content(assessment.red_flag, context)


async def _retract_emergency(caller: Caller, step: DraftStep) -> None:
    if message_id := step.emergency_message_id:
        step.emergency_message_id = None
        await delete_symptom_entry(caller, message_id)
        await caller.session.execute(delete(Message).where(Message.id == message_id))
        caller.publish_change(Resource.MESSAGES, pet_id=step.pet_id)


async def _report_emergency(
    caller: Caller, pet: Pet, context: PetContext, step: DraftStep, assessment: AreaAssessment
) -> None:
    if (red_flag := assessment.red_flag) is None:
        return
    answer = build_red_flag_answer(red_flag, context)
    if message := await add_assistant_message(caller, pet, answer, tool=Tool.CHECK_360):
        title = get_protocol(red_flag.complaint).title
        report = SymptomReport(red_flag.complaint, title, assessment.notes, TriageLevel.EMERGENCY)
        await add_symptom_entry(caller, message, report)
        step.emergency_message_id = message.id
