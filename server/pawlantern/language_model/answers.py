"""The model's part in a turn: it may raise the level, describe photos and word the reasons."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Annotated

import structlog
from pydantic import BaseModel, Field

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import PetContext, RecordSource
from pawlantern.clinical.conversation import (
    apply_emergency_override,
    finish_turn,
    is_urgent,
)
from pawlantern.clinical.literature import load_publications
from pawlantern.clinical.nutrition.chat_advice import answer_food_question
from pawlantern.clinical.protocols import UNSPECIFIED_EMERGENCY, load_protocols
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.results import finish_as_emergency, finish_dialog
from pawlantern.clinical.triage.state import Dialog, get_subject_context
from pawlantern.clinical.turns import OwnerMessage, Turn
from pawlantern.core.engine_thread import run_engine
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
- emergency_id: with level "emergency", the id in `emergencies` that fits best. Otherwise null.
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
    emergency_id: str | None = None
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
    if not is_triage and await run_engine(answer_food_question, message.text, context) is not None:
        return turn
    dialog = _get_dialog(turn, message)
    sources = await run_engine(retrieve_sources, dialog.description, turn.answer, context)
    data = {
        "ownerMessage": message.text,
        "reportedSymptom": {"description": dialog.description, "replies": dialog.replies},
        "emergencies": _list_emergencies(),
        "pet": context,
        "draft": turn.answer,
        "sources": {key: _describe_source(source) for key, source in sources.items()},
    }
    output = await model.request_json(INSTRUCTIONS, data, ModelAnswer, jpeg_images)
    if output is None:
        return turn
    if not (jpeg_images and model.has_vision):
        output.photo_observation = None
    return await run_engine(_apply_output, output, turn, message, context, sources)


def _apply_output(
    output: ModelAnswer,
    turn: Turn,
    message: OwnerMessage,
    context: PetContext,
    sources: dict[str, str | RecordSource],
) -> Turn:
    if raised_turn := _raise_level(turn, _get_dialog(turn, message), output, context):
        turn = finish_turn(raised_turn, message, context)
    if _is_usable(output, turn.answer, sources):
        turn = replace(turn, answer=_reword_answer(turn.answer, output, sources))
    return apply_emergency_override(turn, message, context)


def _describe_source(source: str | RecordSource) -> str:
    if isinstance(source, RecordSource):
        return f"{source.title} ({source.recorded_on}): {source.excerpt}"
    return load_publications()[source].summary


def _list_emergencies() -> dict[str, str]:
    """Return the title of each emergency protocol by its complaint."""
    return {
        complaint: protocol.title
        for complaint, protocol in load_protocols().items()
        if protocol.level is TriageLevel.EMERGENCY
    }


def _get_dialog(turn: Turn, message: OwnerMessage) -> Dialog:
    """Return what the owner has reported so far, of which `message` may be only the last reply."""
    if report := turn.symptom_report:
        return Dialog(
            description=report.description, complaint=report.complaint, replies=report.replies
        )
    dialog = Dialog.model_validate(turn.state or {"other_animal": turn.answer.other_species})
    return dialog.update(description=dialog.description or message.text)


def _raise_level(
    turn: Turn, dialog: Dialog, output: ModelAnswer, context: PetContext
) -> Turn | None:
    """Rebuild the result if the model's level is higher. Only an emergency ends a dialog."""
    subject_context = get_subject_context(context, dialog.other_animal)
    if output.level is TriageLevel.EMERGENCY:
        # The most specific first aid: the model's choice, else what the engine was ruling out.
        complaints = filter(None, (output.emergency_id, dialog.possible_emergency))
        complaint = next(filter(_list_emergencies().get, complaints), UNSPECIFIED_EMERGENCY)
        raised_turn = finish_as_emergency(dialog, complaint, subject_context)
    elif output.level is TriageLevel.SOON and turn.answer.triage is TriageLevel.WAIT:
        raised_turn = finish_dialog(dialog.update(minimum_level=output.level), (), subject_context)
    else:
        return None
    return replace(
        raised_turn,
        answer=replace(raised_turn.answer, other_species=turn.answer.other_species),
        retracts_previous_report=turn.retracts_previous_report,
    )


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
