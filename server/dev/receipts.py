"""A verifier that accepts the receipts of the app's fake store."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ValidationError

from pawlantern.billing.plans import BillingPeriod, PaidPlan, PlanGrant, PlanOrigin, get_period_end
from pawlantern.core.schema import Instant, Schema


class FakeReceipt(Schema):
    plan: PaidPlan
    period: BillingPeriod
    state: Literal["active", "cancelled", "lapsed"] = "active"
    expires_at: Instant | None = None


class FakeReceiptVerifier:
    async def verify_receipt(self, receipt: str, user_id: UUID, now: datetime) -> PlanGrant | None:
        try:
            purchase = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        period_end = purchase.expires_at or get_period_end(purchase.period, now)
        return PlanGrant(
            plan=purchase.plan,
            source=purchase.period,
            origin=PlanOrigin.STORE,
            expires_at=min(period_end or now, now) if purchase.state == "lapsed" else period_end,
            will_renew=purchase.state == "active" and period_end is not None,
        )
