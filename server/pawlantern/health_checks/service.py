"""Finishing and deleting a check, with its chat message and timeline entry."""

from pawlantern.accounts.caller import Caller
from pawlantern.chat.answer_content import CitationList
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.messages import add_assistant_message, delete_card_messages
from pawlantern.chat.models import Tool
from pawlantern.chat.schemas import CardKind, MessageCard
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.health_check import (
    MAX_TOTAL,
    AreaAssessment,
    describe_change,
    find_weakest_area,
    load_rubrics,
    summarize_check,
)
from pawlantern.clinical.terms import TriageLevel
from pawlantern.core.client_ids import derive_row_id
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.health_checks import drafts
from pawlantern.health_checks.comparison import find_previous_check
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.schemas import AreaResult, CheckResult, Finding, HealthCheckCreation
from pawlantern.media.models import Media
from pawlantern.media.service import delete_media
from pawlantern.pets.models import Pet
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry

PHOTO_NOTES_JOB = "add_photo_notes"


async def finish_check(caller: Caller, pet: Pet, creation: HealthCheckCreation) -> HealthCheck:
    """A retry returns the stored check."""
    check_id = derive_row_id(HealthCheck, pet.id, creation.client_id)
    if stored_check := await caller.session.get(HealthCheck, check_id):
        return stored_check

    draft = await drafts.load_draft(caller, pet)
    context = await build_pet_context(caller, pet)
    for answers in creation.areas:
        await drafts.update_step(caller, pet, context.patient, draft, answers.area, answers)
    _require_all_answers(draft, context.patient)
    assessments = [drafts.assess_step(draft[area], context.patient) for area in load_rubrics()]
    result = _build_result(assessments, draft, context)
    check = HealthCheck(
        id=check_id,
        pet_id=pet.id,
        total=sum(area.score for area in result.areas),
        result=result.model_dump(mode="json"),
        created_at=caller.now,
    )
    caller.session.add(check)
    await caller.session.flush()
    for step in draft.values():
        await caller.session.delete(step)

    card = await save_check_entry(caller, check)
    answer = summarize_check(assessments, context)
    await add_assistant_message(caller, pet, answer, tool=Tool.CHECK_360, card=card)
    model = caller.services.language_model
    if model is not None and model.has_vision:
        caller.transaction.enqueue_job(PHOTO_NOTES_JOB, check.id)
    return check


def _require_all_answers(draft: drafts.Draft, patient: Patient) -> None:
    missing_ids = [
        question.id
        for area, rubric in load_rubrics().items()
        for question in rubric.select_questions(patient)
        if area not in draft or question.id not in draft[area].answers
    ]
    if missing_ids:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"questions {missing_ids} have no answer")


def _build_result(
    assessments: list[AreaAssessment], draft: drafts.Draft, context: PetContext
) -> CheckResult:
    citation_list = CitationList()
    areas = [
        AreaResult(
            area=item.rubric.area,
            title=item.rubric.title,
            topic=item.rubric.topic,
            score=item.score,
            notes=item.notes,
            symptom_text=item.symptom_text,
            findings=[
                Finding(question_id=finding.id, text=finding.finding, complaint=finding.complaint)
                for finding in item.findings
            ],
            background=[citation_list.cite_statement(statement) for statement in item.background],
            time_window=item.window.label if item.window else None,
            photo_id=draft[item.rubric.area].photo_id,
        )
        for item in assessments
    ]
    weakest = find_weakest_area(assessments)
    return CheckResult(
        areas=areas,
        weakest_area=weakest.rubric.area if weakest else None,
        citations=citation_list.citations,
        emergency_answer=drafts.build_emergency_content(
            weakest.red_flag if weakest else None, context
        ),
    )


async def save_check_entry(caller: Caller, check: HealthCheck) -> MessageCard:
    """Put `check` on the timeline, and return the same summary as a chat card."""
    previous = await find_previous_check(caller, check)
    title = f"360° Check · {check.total} of {MAX_TOTAL}"
    detail = describe_change(check.total - previous.total if previous else None)
    is_emergency = CheckResult.model_validate(check.result).emergency_answer is not None
    await save_timeline_entry(
        caller,
        check,
        kind=TimelineKind.HEALTH_CHECK,
        occurred_on=caller.get_local_date(check.created_at),
        title=title,
        detail=detail,
        triage=TriageLevel.EMERGENCY if is_emergency else None,
    )
    return MessageCard(kind=CardKind.HEALTH_CHECK, id=check.id, title=title, detail=detail)


async def delete_check(caller: Caller, check: HealthCheck) -> None:
    areas = CheckResult.model_validate(check.result).areas
    await delete_timeline_entry(caller, check)
    await delete_card_messages(caller, check)
    await delete_media(caller.transaction, Media.id.in_([area.photo_id for area in areas]))
    await caller.session.delete(check)
