"""An assistant turn. With a model call, the message and the answer have a transaction each."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.caller import Caller, Credentials, open_caller_transaction
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.engine_fallback import compose_turn_or_fallback
from pawlantern.chat.messages import add_assistant_message, build_message_responses
from pawlantern.chat.models import Message, Role, Tool
from pawlantern.chat.schemas import MessageCreation, MessageExchange
from pawlantern.chat.symptoms import add_symptom_entry, delete_symptom_entry
from pawlantern.clinical.answers import Answer
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.conversation import is_urgent
from pawlantern.clinical.turns import OwnerMessage, Turn
from pawlantern.core.engine_thread import run_engine
from pawlantern.core.errors import ApiError, ErrorCode, NotFoundError
from pawlantern.language_model.answers import refine_turn
from pawlantern.language_model.images import load_model_images
from pawlantern.media.models import Media
from pawlantern.media.service import attach_media
from pawlantern.pets.access import get_history_row, lock_pet, require_writable
from pawlantern.pets.models import Pet
from pawlantern.records.chat_attachments import file_attachments, is_sent_as_document
from pawlantern.records.explanation import explain_record
from pawlantern.records.models import Record
from pawlantern.services import Services

MESSAGE_LIMIT = RateLimitItemPerMinute(120)
# After this, a message starts a new subject unless it is one of the offered options.
DIALOG_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class PendingAnswer:
    """The built-in answer to a saved message, with what the optional model needs."""

    user_message: Message
    owner_message: OwnerMessage
    context: PetContext
    photos: list[Media]
    turn: Turn
    # True when the model has nothing to add, or must not delay the answer.
    is_final: bool


async def send_message(
    services: Services, credentials: Credentials, pet_id: UUID, creation: MessageCreation
) -> MessageExchange:
    """Answer `creation`. Sent again, it returns the stored answer or makes the missing one."""
    async with open_caller_transaction(services, credentials) as caller:
        pet = await lock_pet(caller, pet_id)
        user_message, is_new = await _save_user_message(caller, pet, creation)
        if not is_new and (answer := await caller.session.scalar(_select_answer(user_message))):
            return await _build_exchange(caller, user_message, answer)
        pending = await _prepare_answer(caller, pet, user_message, creation.record_id, is_new)
        model = services.language_model
        if model is None or pending.is_final:
            answer = await _save_answer(caller, pet, pending, pending.turn)
            return await _build_exchange(caller, user_message, answer)

    images = await load_model_images(services, pending.photos)
    turn = await refine_turn(model, pending.owner_message, pending.context, pending.turn, images)

    async with open_caller_transaction(services, credentials) as caller:
        answer = await _save_answer(caller, await lock_pet(caller, pet_id), pending, turn)
        return await _build_exchange(caller, user_message, answer)


async def _save_user_message(
    caller: Caller, pet: Pet, creation: MessageCreation
) -> tuple[Message, bool]:
    """Return the stored message, and whether this call added it."""
    if not (creation.text or creation.attachment_ids or creation.tool is Tool.SYMPTOM):
        raise ApiError(ErrorCode.INVALID_REQUEST, "text and attachmentIds are both empty")
    message = await caller.session.scalar(
        insert(Message)
        .values(
            id=creation.id,
            pet_id=pet.id,
            role=Role.USER,
            text=creation.text,
            tool=creation.tool,
            attachment_ids=list(dict.fromkeys(creation.attachment_ids)),
            created_at=caller.now,
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message)
    )
    if message is not None:
        return message, True
    message = await caller.session.get_one(Message, creation.id)
    if message.pet_id != pet.id or message.role is not Role.USER:
        raise NotFoundError("message", creation.id)
    caller.entitlements.require_within_history(message.created_at)
    return message, False


async def _prepare_answer(
    caller: Caller, pet: Pet, user_message: Message, record_id: UUID | None, is_new: bool
) -> PendingAnswer:
    attachments, attachment_errors = await _attach_uploads(caller, pet, user_message)
    photos = [media for media in attachments if not is_sent_as_document(media, user_message.tool)]
    model = caller.services.language_model
    owner_message = OwnerMessage(
        text=user_message.text,
        is_symptom_check=user_message.tool is Tool.SYMPTOM,
        has_photo=bool(photos),
        is_photo_interpreted=bool(photos) and model is not None and model.has_vision,
    )
    previous_answer = await _find_open_dialog(caller, user_message)
    context = await build_pet_context(caller, pet)
    dialog_state = previous_answer.dialog_state if previous_answer else None
    turn = await run_engine(compose_turn_or_fallback, owner_message, context, dialog_state)

    is_final = is_urgent(turn) or not (user_message.text or photos)
    if not is_urgent(turn):
        await require_writable(caller, pet)
        await caller.services.rate_limiter.enforce_limit(MESSAGE_LIMIT, "messages", caller.user.id)
        # A stored message is answered even if the owner has since deleted an attachment.
        if attachment_errors and is_new:
            raise attachment_errors[0]
        if record_id is not None:
            turn, is_final = Turn(await _answer_record_question(caller, pet, record_id)), True
        elif len(photos) < len(attachments) and _is_only_a_caption(turn, user_message):
            turn = Turn(Answer(f"I’ve saved that to {pet.name}’s records, and I’m reading it now."))
    if is_new:
        await file_attachments(caller, pet, attachments, user_message.tool)
    return PendingAnswer(user_message, owner_message, context, photos, turn, is_final)


async def _attach_uploads(
    caller: Caller, pet: Pet, user_message: Message
) -> tuple[list[Media], list[ApiError]]:
    """Keep the usable attachments. Errors are returned, so that none withholds an emergency."""
    attachments, errors = [], []
    for media_id in user_message.attachment_ids:
        try:
            attachments.append(await attach_media(caller, pet, media_id))
        except ApiError as error:
            errors.append(error)
    user_message.attachment_ids = [media.id for media in attachments]
    return attachments, errors


async def _answer_record_question(caller: Caller, pet: Pet, record_id: UUID) -> Answer:
    record, _ = await get_history_row(caller, Record, record_id)
    if record.pet_id != pet.id:
        raise NotFoundError("record", record_id)
    return explain_record(pet, record)


def _is_only_a_caption(turn: Turn, user_message: Message) -> bool:
    """Whether the text sent with a document reports no symptom and asks nothing else."""
    answer = turn.answer
    return not user_message.text or not (answer.triage or turn.state or answer.is_health_advice)


async def _find_open_dialog(caller: Caller, user_message: Message) -> Message | None:
    """Return the answer that `user_message` replies to. A card does not interrupt a dialog."""
    previous_answer = await caller.session.scalar(
        select(Message)
        .where(
            Message.pet_id == user_message.pet_id,
            Message.sequence < user_message.sequence,
            Message.role == Role.ASSISTANT,
            Message.card.is_(None),
        )
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    if previous_answer is None or caller.now - previous_answer.created_at <= DIALOG_LIFETIME:
        return previous_answer
    follow_up = (previous_answer.content or {}).get("follow_up") or {"options": []}
    labels = {option["label"] for option in follow_up["options"]}
    return previous_answer if set(user_message.text.split("; ")) <= labels else None


async def _save_answer(caller: Caller, pet: Pet, pending: PendingAnswer, turn: Turn) -> Message:
    user_message = pending.user_message
    answer = await add_assistant_message(
        caller,
        pet,
        turn.answer,
        tool=Tool.SYMPTOM if turn.answer.triage else user_message.tool,
        reply_to_id=user_message.id,
        dialog_state=turn.state,
    )
    if answer is None:
        # A concurrent request with the same message id answered first.
        return (await caller.session.scalars(_select_answer(user_message))).one()
    if turn.retracts_previous_report:
        result = await caller.session.scalar(_select_previous_result(user_message))
        if result is not None:
            await delete_symptom_entry(caller, result.id)
    if turn.symptom_report is not None:
        await add_symptom_entry(caller, answer, turn.symptom_report)
    return answer


def _select_answer(user_message: Message) -> Select[Message]:
    return select(Message).where(Message.reply_to_id == user_message.id)


def _select_previous_result(user_message: Message) -> Select[Message]:
    """Select the last triage result before `user_message`. Reminders may lie between the two."""
    return (
        select(Message)
        .where(
            Message.pet_id == user_message.pet_id,
            Message.sequence < user_message.sequence,
            Message.content["triage"].as_string().is_not(None),
        )
        .order_by(Message.sequence.desc())
        .limit(1)
    )


async def _build_exchange(
    caller: Caller, user_message: Message, answer: Message
) -> MessageExchange:
    user_response, answer_response = await build_message_responses(caller, [user_message, answer])
    return MessageExchange(user_message=user_response, assistant_message=answer_response)
