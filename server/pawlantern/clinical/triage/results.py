"""The turns that end a dialog with a triage level."""

from collections.abc import Sequence
from dataclasses import replace

from pawlantern.clinical.answers import Answer, FollowUp, FollowUpKind, FollowUpOption, SectionKind
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.protocols import Option, assess_complaint, build_triage_answer
from pawlantern.clinical.substances import SubstanceMatch, find_substances
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.options import NOT_WHAT_I_MEANT
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.red_flags import RuleHit
from pawlantern.clinical.triage.state import Dialog, Step
from pawlantern.clinical.turns import SymptomReport, Turn

MAX_EXPLAINED_SUBSTANCES = 2


def create_follow_up(labels: Sequence[str], kind: FollowUpKind = FollowUpKind.CHOICE) -> FollowUp:
    return FollowUp(kind=kind, options=[FollowUpOption(label=label) for label in labels])


def select_substances(
    description: str, complaint: str, context: PetContext
) -> list[SubstanceMatch]:
    """Return the substances in `description` that explain a result for `complaint`."""
    matches = find_substances(description, context.patient.species)
    return [match for match in matches if match.complaint == complaint]


def add_substance_reasons(
    answer: Answer, substances: list[SubstanceMatch], context: PetContext
) -> Answer:
    statements = dict.fromkeys(
        statement
        for match in substances[:MAX_EXPLAINED_SUBSTANCES]
        for statement in match.render_statements(context.patient)
    )
    sections = tuple(
        replace(section, statements=(*statements, *section.statements))
        if section.kind is SectionKind.REASONS
        else section
        for section in answer.sections
    )
    return replace(answer, sections=sections)


def finish_dialog(dialog: Dialog, options: Sequence[Option], context: PetContext) -> Turn:
    assessment = assess_complaint(dialog.complaint, options, context.patient, dialog.minimum_level)
    protocol = assessment.protocol
    answer = build_triage_answer(dialog.complaint, options, context, dialog.minimum_level)
    substances = select_substances(dialog.description, protocol.complaint, context)
    report = SymptomReport(
        protocol.complaint,
        protocol.title,
        dialog.description or protocol.title,
        assessment.level,
        dialog.replies,
    )
    return Turn(
        add_substance_reasons(answer, substances, context),
        symptom_report=None if dialog.other_animal else report,
    )


def finish_as_emergency(dialog: Dialog, complaint: str, context: PetContext) -> Turn:
    dialog = dialog.update(complaint=complaint, minimum_level=TriageLevel.EMERGENCY)
    return finish_dialog(dialog, (), context)


def report_red_flag(dialog: Dialog, hit: RuleHit, reading: Reading, context: PetContext) -> Turn:
    """Return the emergency for `hit`, with its quote and the option to dismiss it."""
    turn = finish_as_emergency(dialog, hit.complaint, context)
    answer = replace(
        turn.answer,
        trigger_quote=reading.quote_match(hit.match),
        follow_up=create_follow_up([NOT_WHAT_I_MEANT]),
    )
    dialog = dialog.update(step=Step.DISMISSAL, possible_emergency=hit.complaint)
    return replace(turn, answer=answer, state=dialog.dump_state())
