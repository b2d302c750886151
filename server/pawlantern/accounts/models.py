from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pawlantern.billing.plans import Plan, PlanSource
from pawlantern.core.database import Base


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
    trial_used: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]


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
