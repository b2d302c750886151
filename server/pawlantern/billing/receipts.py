"""The interface to a store's receipts, which are the only way to buy a plan."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from pawlantern.billing.plans import PlanGrant


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, user_id: UUID, now: datetime) -> PlanGrant | None:
        """Return the purchase's current state, or None if it is not genuine or not this user's."""
