from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pawlantern.core.database import JsonObject
from pawlantern.pets.models import PetOwned


class NutritionScan(PetOwned):
    __tablename__ = "nutrition_scans"
    __table_args__ = (Index(None, "pet_id", "created_at", "id"),)

    product_name: Mapped[str | None]
    ingredients_text: Mapped[str]
    # A `ScanResult`, as it was for the pet's profile and records at `created_at`.
    result: Mapped[JsonObject]
