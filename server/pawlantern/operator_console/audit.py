"""The audit log."""

from pawlantern.accounts.models import User
from pawlantern.core.transactions import Transaction
from pawlantern.operator_console.models import AuditAction, AuditEntry, Operator


def record_action(
    transaction: Transaction,
    operator: Operator | None,
    action: AuditAction,
    user: User | None = None,
    detail: str | None = None,
) -> None:
    """`detail` outlives the user, so it must hold nothing personal."""
    transaction.session.add(
        AuditEntry(
            operator_name=operator.username if operator else None,
            action=action,
            detail=detail,
            user_id=user.id if user else None,
            created_at=transaction.now,
        )
    )
