"""Deletion of files from disk, after the transaction that deleted their rows has committed."""

import asyncio
from collections.abc import Sequence
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import select

from pawlantern.core.transactions import Transaction, open_transaction
from pawlantern.media.models import FileDeletion
from pawlantern.services import Services

logger = structlog.get_logger()


def schedule_file_deletions(
    transaction: Transaction, targets: Sequence[tuple[UUID, UUID | None]]
) -> None:
    """Each target is an owner id with a media id, or with None for all of the owner's files."""
    if targets:
        transaction.session.add_all(
            FileDeletion(owner_id=owner_id, media_id=media_id, created_at=transaction.now)
            for owner_id, media_id in targets
        )
        transaction.run_after_commit(partial(delete_scheduled_files, transaction.services))


async def delete_scheduled_files(services: Services) -> None:
    """Also a periodic job, which finishes what a crash or a disk error interrupted."""
    async with open_transaction(services) as transaction:
        statement = select(FileDeletion).with_for_update(skip_locked=True)
        for deletion in await transaction.session.scalars(statement):
            try:
                await asyncio.to_thread(
                    services.media_storage.delete_files, deletion.owner_id, deletion.media_id
                )
            except OSError as error:
                logger.error("files_not_deleted", exc_info=error)
            else:
                await transaction.session.delete(deletion)
