"""The turns that end a dialog with a triage level."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace

from pawlantern.clinical.answers import (
    Answer,
    FollowUp,
    FollowUpKind,
    FollowUpOption,
    Section,
    SectionKind,
    Statement,
)
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.protocols import Option, Protocol, assess_complaint, build_triage_answer
from pawlantern.clinical.protocols.access_to_care import load_access_steps
from pawlantern.clinical.protocols.medication_cautions import find_medication_cautions
from pawlantern.clinical.substances import SubstanceMatch, find_substances
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.interpretation import interpret_text
from pawlantern.clinical.triage.options import NOT_WHAT_I_MEANT
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.triage.red_flags import RuleHit
from pawlantern.clinical.triage.state import Dialog, Step
from pawlantern.clinical.turns import SymptomReport, Turn
from pawlantern.clinical.wording import render_statements

MAX_EXPLAINED_SUBSTANCES = 2
MAX_ACCESS_STEPS = 2


def create_follow_up(labels: Sequence[str], kind: FollowUpKind = FollowUpKind.CHOICE) -> FollowUp:
    return FollowUp(kind=kind, options=[FollowUpOption(label=label) for label in labels])


def select_substances(
    description: str, complaint: str, context: PetContext
) -> list[SubstanceMatch]:
    """Return the substances in `description` that explain a result for `complaint`."""
    matches = find_substances(description, context.patient.species)
    return [match for match in matches if match.complaint == complaint]


def edit_section(
    answer: Answer,
    kind: SectionKind,
    before: Iterable[Statement] = (),
    after: Iterable[Statement] = (),
    removed: Collection[Statement] = (),
) -> Answer:
    def edit_statements(section: Section) -> Section:
        kept = (statement for statement in section.statements if statement not in removed)
        return replace(section, statements=(*before, *kept, *after))

    sections = (
        edit_statements(entry) if entry.kind is kind else entry for entry in answer.sections
    )
    return replace(answer, sections=tuple(sections))


def add_access_steps(answer: Answer, description: str, context: PetContext) -> Answer:
    """Add ways to get care to a "soon" result, if the owner cannot afford or reach a vet."""
    reading = interpret_text(description, context.patient).reading
    if answer.triage is not TriageLevel.SOON or not reading.has_affirmed("CANNOT_AFFORD"):
        return answer
    steps = render_statements(load_access_steps(), context.patient)[:MAX_ACCESS_STEPS]
    return edit_section(answer, SectionKind.NEXT_STEPS, after=steps)


def add_substance_reasons(
    answer: Answer, substances: list[SubstanceMatch], protocol: Protocol, context: PetContext
) -> Answer:
    """Explain the named substances. An emergency keeps only their effects."""
    is_emergency = answer.triage is TriageLevel.EMERGENCY
    statements = dict.fromkeys(
        statement
        for match in substances[:MAX_EXPLAINED_SUBSTANCES]
        for index, statement in enumerate(match.render_statements(context.patient))
        if index == 0 or statement.sources or not is_emergency
    )
    is_cited = any(statement.sources for statement in statements)
    general_reasons = render_statements(protocol.reasons, context.patient)
    removed = general_reasons if is_emergency and is_cited else ()
    return edit_section(answer, SectionKind.REASONS, before=statements, removed=removed)


def finish_dialog(dialog: Dialog, options: Sequence[Option], context: PetContext) -> Turn:
    options = [*options, *find_medication_cautions(dialog.complaint, context)]
    assessment = assess_complaint(dialog.complaint, options, context.patient, dialog.minimum_level)
    protocol = assessment.protocol
    answer = build_triage_answer(dialog.complaint, options, context, dialog.minimum_level)
    answer = add_access_steps(answer, dialog.description, context)
    substances = select_substances(dialog.description, protocol.complaint, context)
    report = SymptomReport(
        protocol.complaint,
        protocol.title,
        dialog.description or protocol.title,
        assessment.level,
        dialog.replies,
    )
    if substances:
        answer = add_substance_reasons(answer, substances, protocol, context)
    is_emergency = assessment.level is TriageLevel.EMERGENCY
    finished_dialog = dialog.update(
        step=Step.EMERGENCY if is_emergency else Step.RESULT,
        complaint=protocol.complaint,
        possible_emergency=None,
    )
    return Turn(answer, finished_dialog.dump_state(), None if dialog.other_animal else report)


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
    dialog = Dialog.model_validate(turn.state).update(possible_emergency=hit.complaint)
    return replace(turn, answer=answer, state=dialog.dump_state())
