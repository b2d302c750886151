from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.clinical.health_check import BodyArea
from pawlantern.core.database import JsonObject
from pawlantern.pets.models import PetOwned


class HealthCheck(PetOwned):
    __tablename__ = "health_checks"
    __table_args__ = (Index(None, "pet_id", "created_at"),)

    total: Mapped[int]
    # A `CheckResult`, by the rubric at `created_at`.
    result: Mapped[JsonObject]


class DraftStep(PetOwned):
    """One area of a pet's unfinished check."""

    __tablename__ = "health_check_draft_steps"
    __table_args__ = (UniqueConstraint("pet_id", "area"),)

    area: Mapped[BodyArea]
    answers: Mapped[JsonObject]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    # The chat message that reported this step's red flag.
    emergency_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
