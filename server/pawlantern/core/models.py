from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.core.database import Base


class PendingJob(Base):
    """A job, recorded with the change that needs it and deleted once it has run."""

    __tablename__ = "pending_jobs"

    name: Mapped[str]
    subject_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(default=0)
