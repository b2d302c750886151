"""The state and the result of the add-pet dialog."""

from dataclasses import dataclass, field
from enum import StrEnum

from pydantic import Field

from pawlantern.clinical.terms import Sex, Species
from pawlantern.core.schema import CalendarDate, Name, Schema

MAX_AGE_MONTHS = 35 * 12
MAX_LIST_LENGTH = 30
MAX_NAME_LENGTH = 80
MAX_WEIGHT_KG = 130


class IntakeField(StrEnum):
    """The subjects of the dialog's questions, in the order in which they are asked."""

    NAME = "name"
    SPECIES = "species"
    BREED = "breed"
    AGE = "age"
    SEX = "sex"
    NEUTERED = "neutered"
    WEIGHT = "weight"
    ALLERGIES = "allergies"
    CONDITIONS = "conditions"


class PetDraft(Schema):
    """A profile under construction. The client sends it back with each message."""

    name: Name | None = None
    species: Species | None = None
    breed: Name | None = None
    birth_date: CalendarDate | None = None
    age_estimate_months: int | None = Field(default=None, ge=0, le=MAX_AGE_MONTHS)
    sex: Sex | None = None
    neutered: bool | None = None
    weight_kg: float | None = Field(default=None, gt=0, le=MAX_WEIGHT_KG)
    allergies: list[Name] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    conditions: list[Name] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    asked_field: IntakeField | None = None
    # Fields that the owner answered with "Not sure" or "None", which are not asked again.
    skipped_fields: list[IntakeField] = Field(default_factory=list, max_length=len(IntakeField))

    def has_value(self, intake_field: IntakeField) -> bool:
        values = {
            IntakeField.NAME: self.name,
            IntakeField.SPECIES: self.species,
            IntakeField.BREED: self.breed,
            IntakeField.AGE: self.birth_date or self.age_estimate_months,
            IntakeField.SEX: self.sex,
            IntakeField.NEUTERED: self.neutered,
            IntakeField.WEIGHT: self.weight_kg,
            IntakeField.ALLERGIES: self.allergies or None,
            IntakeField.CONDITIONS: self.conditions or None,
        }
        return values[intake_field] is not None


@dataclass(frozen=True)
class Question:
    intake_field: IntakeField
    text: str
    options: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class IntakeResult:
    draft: PetDraft
    reply_text: str
    options: list[str]
    # True when no question is left. A draft can be saved once it has a name and a species.
    is_complete: bool
