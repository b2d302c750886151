from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.billing.plans import Plan, PlanOrigin, PlanSource
from pawlantern.core.database import Base

DELETION_GRACE_PERIOD = timedelta(days=14)


class User(Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    # The zone of the user's reminders, and of calendar dates when a request names no zone.
    time_zone: Mapped[str] = mapped_column(default="UTC")
    vet_name: Mapped[str | None]
    vet_phone: Mapped[str | None]
    # The plan that was last granted. `get_entitlements` gives the plan in effect.
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_source: Mapped[PlanSource] = mapped_column(default=PlanSource.NONE)
    plan_expires_at: Mapped[datetime | None]
    plan_origin: Mapped[PlanOrigin | None]
    plan_will_renew: Mapped[bool] = mapped_column(default=False)
    trial_used: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
    is_deletion_email_due: Mapped[bool] = mapped_column(default=False)

    @property
    def purge_at(self) -> datetime | None:
        requested_at = self.deletion_requested_at
        return None if requested_at is None else requested_at + DELETION_GRACE_PERIOD


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
