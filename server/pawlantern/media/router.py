import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, UploadFile
from fastapi.responses import FileResponse
from limits import RateLimitItemPerHour

from pawlantern.accounts.caller import (
    CallerDependency,
    CredentialsDependency,
    open_caller_transaction,
)
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.documents.files import PAGE_IMAGE_SIDE, THUMBNAIL_SIDE
from pawlantern.media import service
from pawlantern.media.models import Media
from pawlantern.media.schemas import MediaRef, PhotoQuality

UPLOAD_LIMIT = RateLimitItemPerHour(300)
FILE_HEADERS = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/media", tags=["media"])


async def load_media(
    media_id: Annotated[UUID, Path(alias="mediaId")],
    services: ServicesDependency,
    credentials: CredentialsDependency,
) -> Media:
    # Its own transaction, so that no connection is held while an image renders.
    async with open_caller_transaction(services, credentials) as caller:
        return await service.get_media(caller, media_id)


MediaDependency = Annotated[Media, Depends(load_media)]


@router.post("", status_code=201)
async def upload_media(file: UploadFile, caller: CallerDependency) -> MediaRef:
    await caller.services.rate_limiter.enforce_limit(UPLOAD_LIMIT, "uploads", caller.user.id)
    return MediaRef.model_validate(await service.store_media(caller, file.file))


@router.get("/{mediaId}", response_class=FileResponse)
async def download_original(media: MediaDependency, services: ServicesDependency) -> FileResponse:
    path = services.media_storage.get_path(media.owner_id, media.id)
    # Raises OSError for a missing file, which is reported as a storage outage.
    stat_result = await asyncio.to_thread(path.stat)
    return FileResponse(path, media_type=media.mime, headers=FILE_HEADERS, stat_result=stat_result)


@router.get("/{mediaId}/thumbnail", response_class=FileResponse)
async def download_thumbnail(media: MediaDependency, services: ServicesDependency) -> FileResponse:
    path = await service.render_page_image(services.media_storage, media, 1, THUMBNAIL_SIDE)
    return FileResponse(path, headers=FILE_HEADERS)


@router.get("/{mediaId}/quality")
async def get_photo_quality(media: MediaDependency, services: ServicesDependency) -> PhotoQuality:
    return PhotoQuality(problem=await service.find_photo_problem(services.media_storage, media))


@router.get("/{mediaId}/pages/{pageNumber}", response_class=FileResponse)
async def download_page_image(
    page_number: Annotated[int, Path(alias="pageNumber", description="Starts at 1.")],
    media: MediaDependency,
    services: ServicesDependency,
) -> FileResponse:
    storage = services.media_storage
    path = await service.render_page_image(storage, media, page_number, PAGE_IMAGE_SIDE)
    return FileResponse(path, headers=FILE_HEADERS)
