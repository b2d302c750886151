"""Reading the ingredient list from an uploaded photo, with no transaction open meanwhile."""

import asyncio
import subprocess
import sys
from pathlib import Path
from uuid import UUID

import structlog
from limits import RateLimitItemPerMinute

from pawlantern.accounts.caller import Credentials, open_caller_transaction
from pawlantern.clinical.nutrition.label import extract_ingredient_text
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.schema import MAX_TEXT_LENGTH
from pawlantern.media.service import get_media
from pawlantern.services import Services

logger = structlog.get_logger()

READING_LIMIT = RateLimitItemPerMinute(10)
OCR_TIMEOUT_SECONDS = 60
MAX_LABEL_PAGE_COUNT = 2
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]

# OCR takes a whole core, so an API process runs one at a time.
_ocr_lock = asyncio.Lock()


async def read_label(services: Services, credentials: Credentials, media_id: UUID) -> str:
    async with open_caller_transaction(services, credentials) as caller:
        caller.entitlements.require_premium()
        media = await get_media(caller, media_id)
    if media.page_count > MAX_LABEL_PAGE_COUNT:
        message = f"media {media_id} exceeds the limit of {MAX_LABEL_PAGE_COUNT} pages for a label"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    await services.rate_limiter.enforce_limit(READING_LIMIT, "label readings", media.owner_id)
    async with _ocr_lock:
        path = services.media_storage.get_path(media.owner_id, media.id)
        text = extract_ingredient_text(await asyncio.to_thread(_run_ocr_process, path))
    if not text:
        raise ApiError(ErrorCode.LABEL_UNREADABLE, f"media {media_id} has no readable text")
    if len(text) > MAX_TEXT_LENGTH:
        message = f"media {media_id} exceeds the limit of {MAX_TEXT_LENGTH} characters for a label"
        raise ApiError(ErrorCode.LABEL_UNREADABLE, message)
    return text


def _run_ocr_process(path: Path) -> str:
    try:
        return subprocess.run(
            [sys.executable, "-m", "pawlantern.nutrition.ocr_process", path.absolute()],
            cwd=PACKAGE_PARENT_DIRECTORY,
            capture_output=True,
            check=True,
            encoding="utf-8",
            timeout=OCR_TIMEOUT_SECONDS,
        ).stdout
    except subprocess.SubprocessError as error:
        logger.error("label_reading_failed", exc_info=error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the OCR process failed") from error
