"""Uploads as images for a vision model."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress

from pawlantern.core.errors import ApiError
from pawlantern.media.models import Media
from pawlantern.media.service import render_page_image
from pawlantern.services import Services

MODEL_IMAGE_SIDE = 1280


async def load_model_images(services: Services, uploads: Sequence[Media]) -> list[bytes]:
    """Return each readable upload's first page as JPEG, or nothing without a vision model."""
    if services.language_model is None or not services.language_model.has_vision:
        return []
    images = []
    for media in uploads:
        # An unreadable photo must not cost the owner the answer to their text.
        with suppress(ApiError, OSError):
            path = await render_page_image(services.media_storage, media, 1, MODEL_IMAGE_SIDE)
            images.append(await asyncio.to_thread(path.read_bytes))
    return images
