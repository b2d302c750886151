"""Sign-in with a single-use code sent by email."""

import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.models import SignInCode
from pawlantern.accounts.schemas import SignInResponse
from pawlantern.accounts.sessions import get_or_create_user, start_session
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.mailer import Email
from pawlantern.core.transactions import open_transaction
from pawlantern.services import Services

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPTS = 5
CODES_PER_EMAIL_LIMITS = (RateLimitItemPerHour(5), RateLimitItemPerDay(15))
CODES_PER_ADDRESS_LIMIT = RateLimitItemPerHour(60)


async def send_sign_in_code(services: Services, email: str, client_address: str) -> None:
    await services.rate_limiter.enforce_limit(
        CODES_PER_ADDRESS_LIMIT, "sign-in codes per client", client_address
    )
    for limit in CODES_PER_EMAIL_LIMITS:
        await services.rate_limiter.enforce_limit(limit, "sign-in codes per email", email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with open_transaction(services) as transaction:
        values = {
            "code_hash": _hash_code(services, email, code),
            "attempt_count": 0,
            "created_at": transaction.now,
        }
        await transaction.session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    body = (
        f"Your Pawlantern sign-in code is {code}.\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email."
    )
    await services.mailer.send_email(Email(email, f"{code} is your Pawlantern code", body))


async def verify_sign_in_code(services: Services, email: str, code: str) -> SignInResponse:
    async with open_transaction(services) as transaction:
        stored_code = await transaction.session.scalar(
            select(SignInCode).where(SignInCode.email == email).with_for_update()
        )
        if (
            stored_code is None
            or stored_code.attempt_count >= MAX_ATTEMPTS
            or stored_code.created_at + CODE_LIFETIME <= transaction.now
        ):
            message = (
                f"a code is valid for {CODE_LIFETIME_MINUTES} minutes, "
                f"{MAX_ATTEMPTS} attempts and one sign-in"
            )
            raise ApiError(ErrorCode.SIGN_IN_CODE_EXPIRED, message)
        if hmac.compare_digest(stored_code.code_hash, _hash_code(services, email, code)):
            await transaction.session.delete(stored_code)
            return start_session(transaction, await get_or_create_user(transaction, email))
        stored_code.attempt_count += 1
    # Raised after the commit, so that the failed attempt is counted.
    raise ApiError(ErrorCode.SIGN_IN_CODE_INCORRECT, "code is incorrect")


def _hash_code(services: Services, email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    return services.settings.compute_signature(f"{email}:{code}")
