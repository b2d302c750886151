from uuid import UUID

from pydantic import Field

from pawlantern.core.schema import Schema
from pawlantern.media.image_quality import PhotoProblem


class PhotoQuality(Schema):
    problem: PhotoProblem | None = Field(description="Why the photo is worth retaking.")


class MediaRef(Schema):
    id: UUID
    path: str
    mime: str
    size_bytes: int
    page_count: int = Field(description="0 when the file cannot be opened and has no preview.")
