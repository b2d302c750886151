"""Filing of the documents that arrive as chat attachments."""

from collections.abc import Sequence

from pawlantern.accounts.caller import Caller
from pawlantern.chat.models import Tool
from pawlantern.media.models import Media
from pawlantern.pets.models import Pet
from pawlantern.records.service import create_record

FILE_PHOTO_JOB = "file_photo_if_document"


def is_sent_as_document(media: Media, tool: Tool | None) -> bool:
    return tool is Tool.RECORD or not media.is_image


async def file_attachments(
    caller: Caller, pet: Pet, attachments: Sequence[Media], tool: Tool | None
) -> None:
    for media in attachments:
        if is_sent_as_document(media, tool):
            await create_record(caller, pet, [media.id], is_from_chat=True)
        else:
            # Owners also photograph paperwork with the composer's camera button.
            caller.transaction.enqueue_job(FILE_PHOTO_JOB, media.id)
