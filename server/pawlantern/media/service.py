"""Uploading, attaching, previewing and deleting files."""

import asyncio
import os
from collections.abc import Iterable
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import ColumnElement, delete, exists, select

from pawlantern.accounts.caller import Caller
from pawlantern.core.errors import ApiError, ErrorCode, NotFoundError
from pawlantern.core.transactions import Transaction
from pawlantern.documents.errors import DocumentError
from pawlantern.documents.files import (
    SIGNATURE_LENGTH,
    THUMBNAIL_SIDE,
    count_pages,
    detect_file_type,
    render_page_jpeg,
)
from pawlantern.media.file_deletion import schedule_file_deletions
from pawlantern.media.image_quality import PhotoProblem, measure_image_quality
from pawlantern.media.models import Media
from pawlantern.media.schemas import MediaRef
from pawlantern.media.storage import MediaStorage
from pawlantern.pets.models import Pet

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2**20

# Decoding the largest allowed image takes about 200 MB, so a process decodes one at a time.
_render_lock = asyncio.Lock()


async def store_media(caller: Caller, source: BinaryIO) -> Media:
    """Store `source` unchanged. Its type is detected from its content, not its name or header."""
    file_type = detect_file_type(source.read(SIGNATURE_LENGTH))
    if file_type is None:
        raise ApiError(ErrorCode.FILE_TYPE_UNSUPPORTED, "file must be JPEG, PNG, HEIC or PDF")
    size_bytes = source.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        message = f"file exceeds the limit of {MAX_FILE_MEGABYTES} MB"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    source.seek(0)
    media_id = uuid4()
    storage = caller.services.media_storage
    path = await asyncio.to_thread(storage.write_original, caller.user.id, media_id, source)
    try:
        page_count = await asyncio.to_thread(count_pages, path)
    except DocumentError:
        # The file is kept. Reading it as a record reports the cause to the owner.
        page_count = 0
    media = Media(
        id=media_id,
        owner_id=caller.user.id,
        mime=file_type.value,
        size_bytes=size_bytes,
        page_count=page_count,
        created_at=caller.now,
    )
    caller.session.add(media)
    return media


async def get_media(caller: Caller, media_id: UUID) -> Media:
    media = await caller.session.get(Media, media_id)
    if media is None or media.owner_id != caller.user.id:
        raise NotFoundError("media", media_id)
    is_outside_window = media.created_at < caller.entitlements.history_start
    # A profile photo is not history, so every plan shows it.
    if is_outside_window and not await _is_profile_photo(caller, media):
        caller.entitlements.require_within_history(media.created_at)
    return media


async def load_media_refs(caller: Caller, media_ids: Iterable[UUID]) -> dict[UUID, MediaRef]:
    """Return the references of the files that still exist, in one query."""
    unique_ids = set(media_ids)
    if not unique_ids:
        return {}
    rows = await caller.session.scalars(
        select(Media).where(Media.id.in_(unique_ids), Media.owner_id == caller.user.id)
    )
    return {media.id: MediaRef.model_validate(media) for media in rows}


async def attach_media(caller: Caller, pet: Pet, media_id: UUID) -> Media:
    """Attach an upload to `pet`, so that it is kept, and is deleted with the pet."""
    media = await get_media(caller, media_id)
    if media.pet_id not in (None, pet.id):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"media {media_id} belongs to another pet")
    media.pet_id = pet.id
    return media


async def attach_photo(caller: Caller, pet: Pet, media_id: UUID) -> Media:
    """Attach an image that nothing else uses, so that replacing it can safely delete it."""
    media = await get_media(caller, media_id)
    if media.pet_id is not None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"media {media_id} is already attached")
    _require_readable_image(media)
    return await attach_media(caller, pet, media_id)


def _require_readable_image(media: Media) -> None:
    if not media.is_image or media.page_count == 0:
        raise ApiError(ErrorCode.FILE_UNREADABLE, f"media {media.id} is not a readable image")


async def find_photo_problem(storage: MediaStorage, media: Media) -> PhotoProblem | None:
    _require_readable_image(media)
    with Image.open(await render_page_image(storage, media, 1, THUMBNAIL_SIDE)) as thumbnail:
        return (await asyncio.to_thread(measure_image_quality, thumbnail)).problem


async def render_page_image(
    storage: MediaStorage, media: Media, page_number: int, max_side: int
) -> Path:
    """Return an upright JPEG of the page with no metadata, rendering it on first use."""
    if not 1 <= page_number <= media.page_count:
        raise NotFoundError(f"page {page_number} of media", media.id)
    path = storage.get_path(media.owner_id, media.id, f"page-{page_number}-{max_side}.jpg")
    if await asyncio.to_thread(path.exists):
        return path
    original_path = storage.get_path(media.owner_id, media.id)
    try:
        async with _render_lock:
            jpeg = await asyncio.to_thread(
                render_page_jpeg, original_path, page_number - 1, max_side
            )
    except DocumentError as error:
        raise ApiError(ErrorCode.FILE_UNREADABLE, f"media {media.id} is {error.cause}") from error
    await asyncio.to_thread(storage.write_derived_image, path, jpeg)
    return path


async def delete_media(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and their files after the commit."""
    rows = await transaction.session.execute(
        delete(Media).where(condition).returning(Media.owner_id, Media.id)
    )
    schedule_file_deletions(transaction, [(owner_id, media_id) for owner_id, media_id in rows])


async def _is_profile_photo(caller: Caller, media: Media) -> bool:
    return bool(await caller.session.scalar(select(exists().where(Pet.photo_id == media.id))))
