"""The model's part in a turn: it may raise the level, describe photos and word the reasons."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Annotated

import structlog
from pydantic import BaseModel, Field

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import Patient, PetContext, RecordSource
from pawlantern.clinical.conversation import (
    apply_emergency_override,
    finish_turn,
    is_urgent,
)
from pawlantern.clinical.literature import load_publications
from pawlantern.clinical.nutrition.chat_advice import answer_food_question
from pawlantern.clinical.protocols import (
    UNRECOGNIZED_COMPLAINT,
    UNSPECIFIED_EMERGENCY,
    build_triage_answer,
    get_protocol,
)
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.turns import OwnerMessage, SymptomReport, Turn
from pawlantern.core.schema import StorableText
from pawlantern.language_model.client import LanguageModel
from pawlantern.language_model.safety import is_safe_text
from pawlantern.language_model.sources import retrieve_sources

logger = structlog.get_logger()

INSTRUCTIONS = """\
You assist the owner of a dog or cat, in calm and plain US English. A rule-based engine has \
drafted an answer (`draft`) to `ownerMessage`, knowing the pet's profile and history (`pet`).
- level: your own triage of the pet now: "emergency", "soon" or "wait". Use null when the \
message reports no current problem. Never go below the draft's level.
- statements: up to four short sentences that explain the situation or answer the question for \
this pet, and relate it to the history where that helps. Leave the list empty for a greeting or \
anything that is not about a dog's or cat's health. In source_ids cite only ids from `sources`, \
and only those that support the sentence.
- photo_observation: only when images are attached, one or two sentences on what is visible. \
Otherwise null.
Never state a diagnosis as certain, give a medicine dose, or describe how to induce vomiting."""

Sentence = Annotated[str, Field(min_length=1, max_length=500), StorableText]


class ModelStatement(BaseModel):
    text: Sentence
    source_ids: list[str]


class ModelAnswer(BaseModel):
    level: TriageLevel | None
    statements: Annotated[list[ModelStatement], Field(max_length=6)]
    photo_observation: Sentence | None


async def refine_turn(
    model: LanguageModel,
    message: OwnerMessage,
    context: PetContext,
    turn: Turn,
    jpeg_images: Sequence[bytes] = (),
) -> Turn:
    """Return `turn` with the model's contribution. An urgent turn never waits for the model."""
    if is_urgent(turn):
        return turn
    # The model could otherwise call a food safe beside the warning about it.
    is_triage = turn.state is not None or turn.answer.triage is not None
    if not is_triage and answer_food_question(message.text, context) is not None:
        return turn
    sources = retrieve_sources(message.text, turn.answer, context)
    data = {
        "ownerMessage": message.text,
        "reportedSymptom": turn.symptom_report,
        "pet": context,
        "draft": turn.answer,
        "sources": {key: _describe_source(source) for key, source in sources.items()},
    }
    output = await model.request_json(INSTRUCTIONS, data, ModelAnswer, jpeg_images)
    if output is None:
        return turn
    if not (jpeg_images and model.has_vision):
        output.photo_observation = None
    turn = _raise_level(turn, output.level, message, context)
    if _is_usable(output, turn.answer, sources):
        turn = replace(turn, answer=_reword_answer(turn.answer, output, sources))
    return apply_emergency_override(turn, message, context)


def _describe_source(source: str | RecordSource) -> str:
    if isinstance(source, RecordSource):
        return f"{source.title} ({source.recorded_on}): {source.excerpt}"
    return load_publications()[source].summary


def _raise_level(
    turn: Turn, level: TriageLevel | None, message: OwnerMessage, context: PetContext
) -> Turn:
    """Rebuild the result from its protocol at a higher level. Only an emergency ends a dialog."""
    current_level = turn.answer.triage
    is_emergency = level is TriageLevel.EMERGENCY
    is_raised = is_emergency or (level is TriageLevel.SOON and current_level is TriageLevel.WAIT)
    if level is None or not is_raised:
        return turn
    report = turn.symptom_report
    complaint = report.complaint if report else UNRECOGNIZED_COMPLAINT
    if is_emergency:
        complaint = UNSPECIFIED_EMERGENCY
    other_species = turn.answer.other_species
    if other_species is not None:
        other_context = PetContext(Patient(species=other_species), context.today)
        answer = build_triage_answer(complaint, [], other_context, level)
        return Turn(replace(answer, other_species=other_species))
    report = report or SymptomReport(complaint, get_protocol(complaint).title, message.text, level)
    answer = build_triage_answer(complaint, [], context, level)
    raised_turn = replace(turn, answer=answer, state=None, symptom_report=report)
    return finish_turn(raised_turn, message, context)


def _is_usable(output: ModelAnswer, answer: Answer, sources: dict[str, str | RecordSource]) -> bool:
    texts = [statement.text for statement in output.statements] + [output.photo_observation or ""]
    cited_ids = {key for statement in output.statements for key in statement.source_ids}
    problems = {
        # Words that were written for a lower level would contradict the verdict.
        "lower_level": answer.triage is not None and output.level is not answer.triage,
        "unknown_source": not cited_ids <= sources.keys(),
        "unsafe_text": not all(map(is_safe_text, texts)),
    }
    if reasons := [name for name, is_present in problems.items() if is_present]:
        logger.warning("language_model_output_rejected", reasons=reasons)
    return not reasons


def _reword_answer(
    answer: Answer, output: ModelAnswer, sources: dict[str, str | RecordSource]
) -> Answer:
    if output.photo_observation is not None:
        answer = replace(answer, photo_observation=output.photo_observation)
    if answer.follow_up is not None or not output.statements:
        return answer
    statements = tuple(
        Statement(statement.text, tuple(sources[key] for key in statement.source_ids))
        for statement in output.statements
    )
    # A statement that rests on the pet's records, such as an allergy warning, is never dropped.
    record_statements = tuple(
        statement
        for section in answer.sections
        if section.kind is SectionKind.REASONS
        for statement in section.statements
        if any(isinstance(source, RecordSource) for source in statement.sources)
    )
    other_sections = [item for item in answer.sections if item.kind is not SectionKind.REASONS]
    return replace(
        answer,
        text=answer.text if answer.sections else "",
        sections=(Section(SectionKind.REASONS, record_statements + statements), *other_sections),
        is_health_advice=True,
    )
