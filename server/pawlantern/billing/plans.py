from enum import StrEnum


class Plan(StrEnum):
    FREE = "free"
    SOLO = "solo"
    FAMILY = "family"


class PlanSource(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"
