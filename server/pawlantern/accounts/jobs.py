from sqlalchemy import delete

from pawlantern.accounts.email_sign_in import CODE_LIFETIME
from pawlantern.accounts.models import SignInCode, UserSession
from pawlantern.core.transactions import open_transaction
from pawlantern.services import Services


async def delete_expired_credentials(services: Services) -> None:
    async with open_transaction(services) as transaction:
        now = transaction.now
        await transaction.session.execute(
            delete(SignInCode).where(SignInCode.created_at < now - CODE_LIFETIME)
        )
        await transaction.session.execute(delete(UserSession).where(UserSession.expires_at < now))
