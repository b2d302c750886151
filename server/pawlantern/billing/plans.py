from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal

from dateutil.relativedelta import relativedelta


class Plan(StrEnum):
    FREE = "free"
    SOLO = "solo"
    FAMILY = "family"


class PlanSource(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"


class PlanOrigin(StrEnum):
    """What granted the plan."""

    TRIAL = "trial"
    STORE = "store"
    OPERATOR = "operator"


PaidPlan = Literal[Plan.SOLO, Plan.FAMILY]
BillingPeriod = Literal[PlanSource.MONTHLY, PlanSource.YEARLY, PlanSource.LIFETIME]

PERIOD_LENGTHS = {
    PlanSource.MONTHLY: relativedelta(months=1),
    PlanSource.YEARLY: relativedelta(years=1),
}


def get_period_end(period: BillingPeriod, start: datetime) -> datetime | None:
    return start + PERIOD_LENGTHS[period] if period in PERIOD_LENGTHS else None


@dataclass(frozen=True)
class PlanGrant:
    plan: Plan
    source: PlanSource
    origin: PlanOrigin
    # None for a lifetime plan.
    expires_at: datetime | None
    will_renew: bool = False
