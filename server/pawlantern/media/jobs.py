"""Periodic removal of uploads that nothing refers to."""

from datetime import timedelta

from pawlantern.core.transactions import open_transaction
from pawlantern.media.models import Media
from pawlantern.media.service import delete_media
from pawlantern.services import Services

# Long enough for a phone that uploaded a file to come back online and send its message.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)


async def delete_unattached_uploads(services: Services) -> None:
    async with open_transaction(services) as transaction:
        is_expired = Media.created_at < transaction.now - UNATTACHED_UPLOAD_LIFETIME
        await delete_media(transaction, Media.pet_id.is_(None) & is_expired)
