from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pawlantern.billing.plans import PaidPlan, Plan, PlanSource
from pawlantern.core.schema import Schema, StorableText


class Subscription(Schema):
    plan: Plan = Field(description="The plan in effect now.")
    plan_source: PlanSource
    is_premium: bool
    active_pet_limit: int | None = Field(description="Null for no limit.")
    is_trial: bool = Field(description="Whether the current or the lapsed plan is a trial.")
    trial_used: bool
    trial_days: int
    expires_at: datetime | None = Field(description="In the past once the plan has lapsed.")
    will_renew: bool
    is_ending_soon: bool = Field(description="The plan ends within days and will not renew.")
    lapsed_plan: Plan | None
    needs_active_pet_choice: bool = Field(
        description="True after a downgrade. All pets are read-only until one is chosen."
    )


class TrialRequest(Schema):
    plan: PaidPlan


class ReceiptSubmission(Schema):
    receipt: Annotated[str, Field(max_length=100_000), StorableText]


class ActivePetChoice(Schema):
    pet_id: UUID
