"""Storing and listing chat messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.caller import Caller
from pawlantern.chat.answer_content import build_answer_content
from pawlantern.chat.models import Message, Role, Tool
from pawlantern.chat.schemas import MessageCard, MessagePage, MessageResponse
from pawlantern.clinical.answers import Answer
from pawlantern.clinical.turns import DialogState
from pawlantern.core.pagination import PageRequest, fetch_page
from pawlantern.events.schemas import Resource
from pawlantern.media.service import load_media_refs
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet, PetOwned
from pawlantern.records.citations import update_record_citations


async def add_assistant_message(
    caller: Caller,
    pet: Pet,
    answer: Answer,
    *,
    tool: Tool | None,
    reply_to_id: UUID | None = None,
    dialog_state: DialogState | None = None,
    card: MessageCard | None = None,
) -> Message | None:
    """Store `answer`. Return None if the message `reply_to_id` already has an answer."""
    content = build_answer_content(answer)
    message = await caller.session.scalar(
        insert(Message)
        .values(
            pet_id=pet.id,
            role=Role.ASSISTANT,
            text=content.text,
            tool=tool,
            reply_to_id=reply_to_id,
            content=content.model_dump(mode="json", exclude={"text"}, exclude_defaults=True),
            card=card.model_dump(mode="json") if card else None,
            dialog_state=dialog_state,
            created_at=caller.now,
        )
        .on_conflict_do_nothing(index_elements=[Message.reply_to_id])
        .returning(Message)
    )
    caller.publish_change(Resource.MESSAGES, pet_id=pet.id)
    return message


async def delete_card_messages(caller: Caller, source: PetOwned) -> None:
    """Delete the messages whose card links to `source`."""
    is_linked = Message.card["id"].astext == str(source.id)
    await caller.session.execute(delete(Message).where(Message.pet_id == source.pet_id, is_linked))
    caller.publish_change(Resource.MESSAGES, pet_id=source.pet_id)


async def list_messages(caller: Caller, pet: Pet, page: PageRequest) -> MessagePage:
    statement = select(Message).where(match_visible_history(caller, Message, pet))
    messages, next_cursor = await fetch_page(caller.session, statement, [Message.sequence], page)
    items = await build_message_responses(caller, messages)
    return MessagePage(items=items, next_cursor=next_cursor)


async def build_message_responses(
    caller: Caller, messages: Sequence[Message]
) -> list[MessageResponse]:
    media_refs = await load_media_refs(
        caller, (media_id for message in messages for media_id in message.attachment_ids)
    )
    responses = [
        MessageResponse(
            **(message.content or {}),
            id=message.id,
            pet_id=message.pet_id,
            role=message.role,
            text=message.text,
            tool=message.tool,
            attachments=[media_refs[key] for key in message.attachment_ids if key in media_refs],
            reply_to_id=message.reply_to_id,
            card=MessageCard.model_validate(message.card) if message.card else None,
            created_at=message.created_at,
        )
        for message in messages
    ]
    await update_record_citations(
        caller, [citation for response in responses for citation in response.citations]
    )
    return responses
