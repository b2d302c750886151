from datetime import date

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pawlantern.pets.models import PetOwned


class WeightEntry(PetOwned):
    __tablename__ = "weight_entries"
    __table_args__ = (Index(None, "pet_id", "measured_on", "created_at", "id"),)

    kg: Mapped[float]
    measured_on: Mapped[date]
