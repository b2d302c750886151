"""What a plan allows: premium tools, the pet limit and the history window."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pawlantern.accounts.models import User
from pawlantern.billing.plans import Plan
from pawlantern.core.errors import ApiError, ErrorCode

FREE_HISTORY_DAYS = 30
UNLIMITED_HISTORY_START = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Entitlements:
    plan: Plan
    # Entries added before this instant are kept, but neither shown nor used in answers.
    history_start: datetime

    @property
    def is_premium(self) -> bool:
        return self.plan is not Plan.FREE

    @property
    def active_pet_limit(self) -> int | None:
        return None if self.plan is Plan.FAMILY else 1

    def require_premium(self) -> None:
        if not self.is_premium:
            raise ApiError(ErrorCode.PREMIUM_REQUIRED, "this tool requires plan solo or family")

    def require_pet_capacity(self, active_pet_count: int) -> None:
        """Refuse to activate one more pet beside `active_pet_count` active pets."""
        if self.exceeds_pet_limit(active_pet_count + 1):
            message = f"plan {self.plan} allows {self.active_pet_limit} active pet"
            raise ApiError(ErrorCode.PET_LIMIT_REACHED, message)

    def exceeds_pet_limit(self, active_pet_count: int) -> bool:
        """True after a downgrade, until the owner has chosen which pet stays active."""
        return self.active_pet_limit is not None and active_pet_count > self.active_pet_limit

    def require_within_history(self, created_at: datetime) -> None:
        if created_at < self.history_start:
            message = f"plan {self.plan} shows the last {FREE_HISTORY_DAYS} days of history"
            raise ApiError(ErrorCode.OUTSIDE_HISTORY_WINDOW, message)


def get_entitlements(user: User, now: datetime) -> Entitlements:
    """Derive the entitlements at `now`, so that a plan lapses without a job having to run."""
    has_lapsed = user.plan_expires_at is not None and user.plan_expires_at <= now
    if has_lapsed or user.plan is Plan.FREE:
        return Entitlements(Plan.FREE, now - timedelta(days=FREE_HISTORY_DAYS))
    return Entitlements(user.plan, UNLIMITED_HISTORY_START)
