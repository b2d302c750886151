"""Periodic removal of files that nothing refers to."""

import asyncio
from datetime import timedelta

from sqlalchemy import select

from pawlantern.core.transactions import open_transaction
from pawlantern.media.models import Media
from pawlantern.media.service import delete_media
from pawlantern.services import Services

# Long enough for a phone that uploaded a file to come back online and send its message.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
# A file is written before its row commits, so a new file without a row is not an orphan yet.
ORPHAN_MINIMUM_AGE = timedelta(hours=1)
ORPHAN_BATCH_SIZE = 1000


async def delete_unattached_uploads(services: Services) -> None:
    async with open_transaction(services) as transaction:
        is_expired = Media.created_at < transaction.now - UNATTACHED_UPLOAD_LIFETIME
        await delete_media(transaction, Media.pet_id.is_(None) & is_expired)


async def delete_orphaned_files(services: Services) -> None:
    """Delete the files that a crash between the disk and the database left without a row."""
    storage = services.media_storage
    modified_before = (services.clock() - ORPHAN_MINIMUM_AGE).timestamp()
    stored_media = await asyncio.to_thread(list, storage.list_stored_media(modified_before))
    for start_index in range(0, len(stored_media), ORPHAN_BATCH_SIZE):
        batch = stored_media[start_index : start_index + ORPHAN_BATCH_SIZE]
        async with open_transaction(services) as transaction:
            statement = select(Media.id).where(Media.id.in_(media_id for _, media_id in batch))
            existing_ids = set(await transaction.session.scalars(statement))
        for owner_id, media_id in batch:
            if media_id not in existing_ids:
                await asyncio.to_thread(storage.delete_media_files, owner_id, media_id)
