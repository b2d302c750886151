"""Account deletion: a request, a grace period in which it can be cancelled, and the purge."""

from contextlib import suppress
from datetime import datetime
from functools import partial
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update

from pawlantern.accounts.models import DELETION_GRACE_PERIOD, SignInCode, User
from pawlantern.accounts.sessions import revoke_sessions
from pawlantern.clinical.phrases import format_date
from pawlantern.core.errors import ApiError
from pawlantern.core.mailer import Email
from pawlantern.core.transactions import Transaction, open_transaction
from pawlantern.events.schemas import Resource
from pawlantern.media.file_deletion import schedule_file_deletions
from pawlantern.operator_console.audit import record_action
from pawlantern.operator_console.models import AuditAction
from pawlantern.services import Services


async def request_deletion(transaction: Transaction, user: User, requested_at: datetime) -> None:
    """Sign out every device and schedule the purge. A repeated request keeps the first date."""
    user.deletion_requested_at = min(user.deletion_requested_at or requested_at, requested_at)
    user.is_deletion_email_due = True
    await revoke_sessions(transaction, user.id)
    transaction.run_after_commit(partial(_send_deletion_email, transaction.services, user))


def cancel_deletion(transaction: Transaction, user: User) -> None:
    user.deletion_requested_at = None
    user.is_deletion_email_due = False
    transaction.publish_change(user.id, Resource.ACCOUNT, pet_id=None)


async def purge_account(transaction: Transaction, user: User) -> None:
    """Delete the user. Foreign keys cascade to all of their rows, and the files follow."""
    await revoke_sessions(transaction, user.id)
    await transaction.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await transaction.session.delete(user)
    schedule_file_deletions(transaction, [(user.id, None)])


async def purge_due_accounts(services: Services) -> None:
    """One transaction per account, so that each purge is atomic."""
    while True:
        async with open_transaction(services) as transaction:
            user = await transaction.session.scalar(
                select(User)
                .where(User.deletion_requested_at <= transaction.now - DELETION_GRACE_PERIOD)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if user is None:
                return
            await purge_account(transaction, user)
            record_action(transaction, None, AuditAction.PURGE_ACCOUNT)


async def send_deletion_emails(services: Services) -> None:
    """Send the confirmations that an SMTP outage delayed."""
    async with open_transaction(services) as transaction:
        users = list(
            await transaction.session.scalars(select(User).where(User.is_deletion_email_due))
        )
    for user in users:
        await _send_deletion_email(services, user)


async def _send_deletion_email(services: Services, user: User) -> None:
    if user.purge_at is None:
        return
    purge_time = max(user.purge_at, services.clock()).astimezone(ZoneInfo(user.time_zone))
    body = (
        "We’ve received the request to delete your Pawlantern account, and have signed you out "
        "on every device.\n\n"
        "Your account, with all of your pets’ history and files, will be permanently erased on "
        f"{format_date(purge_time.date())}.\n\n"
        "Changed your mind, or didn’t ask for this? Sign in before then and choose to keep "
        "your account."
    )
    with suppress(ApiError):
        await services.mailer.send_email(
            Email(user.email, "Your Pawlantern account will be deleted", body)
        )
        async with open_transaction(services) as transaction:
            await transaction.session.execute(
                update(User).where(User.id == user.id).values(is_deletion_email_due=False)
            )
