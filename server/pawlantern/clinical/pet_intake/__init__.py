"""The add-pet dialog: reads a pet's profile from free text and asks for what is missing."""

from pawlantern.clinical.pet_intake.dialog import update_draft
from pawlantern.clinical.pet_intake.draft import IntakeField, IntakeResult, PetDraft
from pawlantern.clinical.pet_intake.weight import is_plausible_weight

__all__ = ["IntakeField", "IntakeResult", "PetDraft", "is_plausible_weight", "update_draft"]
