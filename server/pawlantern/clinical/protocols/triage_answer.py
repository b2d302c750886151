"""The wording of a triage result."""

from collections.abc import Sequence

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.breeds import find_breed, get_risk_statements
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.protocols.assessment import Assessment, assess_complaint
from pawlantern.clinical.protocols.catalog import select_red_flags
from pawlantern.clinical.protocols.models import Option
from pawlantern.clinical.protocols.vet_summary import summarize_patient
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.wording import fill_placeholders, render_statements


def build_triage_answer(
    complaint: str,
    options: Sequence[Option],
    context: PetContext,
    minimum_level: TriageLevel = TriageLevel.WAIT,
) -> Answer:
    """Build the result for `complaint`, given the `options` that the owner chose."""
    patient = context.patient
    assessment = assess_complaint(complaint, options, patient, minimum_level)
    protocol = assessment.protocol
    statements_by_kind = {SectionKind.REASONS: build_reasons(assessment, patient)}
    if assessment.level is TriageLevel.EMERGENCY:
        statements_by_kind[SectionKind.FIRST_AID] = build_steps(assessment, patient)
        statements_by_kind[SectionKind.TELL_VET] = (
            *render_statements(protocol.tell_vet, patient),
            *summarize_patient(context),
        )
    else:
        statements_by_kind[SectionKind.NEXT_STEPS] = build_steps(assessment, patient)
        statements_by_kind[SectionKind.GO_NOW] = build_go_now_signs(protocol.red_flags, patient)
    return Answer(
        text=fill_placeholders(get_verdict(assessment), patient),
        sections=tuple(Section(kind, items) for kind, items in statements_by_kind.items() if items),
        triage=assessment.level,
        time_window=assessment.window.label if assessment.window else None,
        is_health_advice=True,
        offers_poison_line=protocol.offers_poison_line,
    )


def get_verdict(assessment: Assessment) -> str:
    if assessment.level is TriageLevel.EMERGENCY:
        return "{name} needs a vet now."
    if assessment.window:
        return f"{{name}} should see a vet {assessment.window.label.lower()}."
    return "You can look after {name} at home for now."


def build_reasons(assessment: Assessment, patient: Patient) -> tuple[Statement, ...]:
    """Return the reasons. Those that changed the result come first, and a breed note last."""
    protocol = assessment.protocol
    # The reasons of a "wait" protocol reassure, which would contradict a raised level.
    own_reasons = protocol.reasons if assessment.level is protocol.level else ()
    reasons = [
        *(entry.reason for entry in assessment.adjustments if entry.window),
        *own_reasons,
        *(entry.reason for entry in assessment.adjustments if not entry.window),
    ]
    breed = find_breed(patient.breed, patient.species)
    breed_notes = get_risk_statements(breed, protocol.complaint) if breed else []
    return (*render_statements(filter(None, reasons), patient), *breed_notes[:1])


def build_steps(assessment: Assessment, patient: Patient) -> tuple[Statement, ...]:
    protocol = assessment.protocol
    steps = [*protocol.steps, *(entry.step for entry in assessment.adjustments)]
    if assessment.level is TriageLevel.WAIT:
        steps.append(protocol.book_if)
    return render_statements(filter(None, steps), patient)


def build_go_now_signs(red_flag_ids: tuple[str, ...], patient: Patient) -> tuple[Statement, ...]:
    return tuple(
        Statement(fill_placeholders(red_flag.sign, patient))
        for red_flag in select_red_flags(red_flag_ids, patient)
    )
