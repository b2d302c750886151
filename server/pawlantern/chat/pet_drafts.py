"""The add-pet conversation, which the client holds until the pet is saved."""

from datetime import date

from pawlantern.chat.answer_content import build_answer_content
from pawlantern.chat.schemas import PetDraftRequest, PetDraftResponse
from pawlantern.clinical.answers import FollowUp, FollowUpKind, FollowUpOption
from pawlantern.clinical.assistant import detect_emergency, is_symptom_report
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.pet_intake import IntakeField, PetDraft, update_draft
from pawlantern.clinical.terms import Sex, WeightUnit

LIST_FIELDS = (IntakeField.ALLERGIES, IntakeField.CONDITIONS)


def continue_pet_draft(
    request: PetDraftRequest, today: date, weight_unit: WeightUnit
) -> PetDraftResponse:
    result = update_draft(request.text, request.draft, today, weight_unit)
    context = PetContext(_build_patient(result.draft), today, weight_unit)
    emergency = detect_emergency(request.text, context)
    emergency_answer = build_answer_content(emergency.answer) if emergency else None
    if emergency_answer is not None:
        # No message is stored yet, so there is no dialog for a reply to continue.
        emergency_answer.follow_up = None
    # A reply to "Any conditions?" lists what the pet lives with, not what is wrong now.
    is_list_reply = request.draft is not None and request.draft.asked_field in LIST_FIELDS
    options = [FollowUpOption(label=label) for label in result.options]
    return PetDraftResponse(
        draft=result.draft,
        reply_text=result.reply_text,
        follow_up=FollowUp(kind=FollowUpKind.CHOICE, options=options) if options else None,
        is_complete=result.is_complete,
        triage=emergency_answer.triage if emergency_answer else None,
        emergency_answer=emergency_answer,
        has_symptom=emergency is not None
        or (not is_list_reply and is_symptom_report(request.text)),
    )


def _build_patient(draft: PetDraft) -> Patient:
    return Patient(
        name=draft.name,
        species=draft.species,
        breed=draft.breed,
        age_months=draft.age_estimate_months,
        sex=draft.sex or Sex.UNKNOWN,
        neutered=draft.neutered,
        weight_kg=draft.weight_kg,
        allergies=tuple(draft.allergies),
        conditions=tuple(draft.conditions),
    )
