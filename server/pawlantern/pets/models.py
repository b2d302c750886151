from datetime import date
from enum import StrEnum
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.clinical.terms import Sex, Species
from pawlantern.core.database import Base


class PetStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class ArchiveReason(StrEnum):
    OWNER = "owner"
    DOWNGRADE = "downgrade"


def count_months_between(start: date, end: date) -> int:
    difference = relativedelta(end, start)
    return max(0, difference.years * 12 + difference.months)


class Pet(Base):
    __tablename__ = "pets"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    birth_date: Mapped[date | None]
    # The age on `age_estimated_on`, so that the pet grows older.
    age_estimate_months: Mapped[int | None]
    age_estimated_on: Mapped[date | None]
    sex: Mapped[Sex]
    neutered: Mapped[bool | None]
    allergies: Mapped[list[str]]
    conditions: Mapped[list[str]]
    # A copy of the latest weight entry, which belongs to the profile on every plan.
    weight_kg: Mapped[float | None]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    # None while the pet is active.
    archive_reason: Mapped[ArchiveReason | None]

    @property
    def status(self) -> PetStatus:
        return PetStatus.ACTIVE if self.archive_reason is None else PetStatus.ARCHIVED

    def get_age_months(self, today: date) -> int | None:
        if self.birth_date is not None:
            return count_months_between(self.birth_date, today)
        if self.age_estimate_months is None or self.age_estimated_on is None:
            return None
        return self.age_estimate_months + count_months_between(self.age_estimated_on, today)


class PetOwned(Base):
    """A row of a pet's history, deleted with the pet."""

    __abstract__ = True

    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"))
