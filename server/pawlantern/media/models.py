from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.core.database import Base


class Media(Base):
    __tablename__ = "media"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # None until the upload is attached to something of a pet.
    pet_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("pets.id", ondelete="CASCADE"), index=True
    )
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # 0 when the file cannot be opened, as with a corrupt or encrypted PDF.
    page_count: Mapped[int]

    @property
    def path(self) -> str:
        return f"/media/{self.id}"

    @property
    def is_image(self) -> bool:
        return self.mime.startswith("image/")


class FileDeletion(Base):
    """Files to delete, recorded with the deletion of their rows so that a crash loses neither."""

    __tablename__ = "file_deletions"

    owner_id: Mapped[UUID]
    # None for all of the owner's files.
    media_id: Mapped[UUID | None]
