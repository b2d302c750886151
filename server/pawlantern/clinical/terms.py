"""Enumerations that the clinical logic, the database and the API share."""

from enum import StrEnum


class Species(StrEnum):
    DOG = "dog"
    CAT = "cat"


class Sex(StrEnum):
    MALE = "male"
    FEMALE = "female"
    UNKNOWN = "unknown"


class TriageLevel(StrEnum):
    WAIT = "wait"
    SOON = "soon"
    EMERGENCY = "emergency"

    @property
    def urgency(self) -> int:
        """The sort key of the level: 0 for wait, 2 for emergency."""
        return list(TriageLevel).index(self)


class WeightUnit(StrEnum):
    KG = "kg"
    LB = "lb"
