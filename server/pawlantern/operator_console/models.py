from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pawlantern.accounts.models import User
from pawlantern.core.database import Base


class Operator(Base):
    __tablename__ = "operators"

    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class OperatorSession(Base):
    __tablename__ = "operator_sessions"

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id", ondelete="CASCADE"))
    token_hash: Mapped[str] = mapped_column(unique=True)


class AuditAction(StrEnum):
    SIGN_IN = "signIn"
    SIGN_OUT = "signOut"
    FILE_DELETION = "fileDeletion"
    CANCEL_DELETION = "cancelDeletion"
    PURGE_ACCOUNT = "purgeAccount"
    GRANT_PLAN = "grantPlan"


class AuditEntry(Base):
    """Refers to its user only by a foreign key that the purge clears, and holds no free text."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    # None for the scheduled purge.
    operator_name: Mapped[str | None]
    action: Mapped[AuditAction]
    detail: Mapped[str | None]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    user: Mapped[User | None] = relationship(lazy="raise")
