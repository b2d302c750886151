"""Sessions and their signed tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from pawlantern.accounts.models import User, UserSession
from pawlantern.accounts.schemas import SignInResponse, build_user_response
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.transactions import Transaction
from pawlantern.events.schemas import Resource

# Long and renewed by use, because nobody should have to sign in during an emergency.
SESSION_LIFETIME = timedelta(days=365)
SESSION_RENEWAL_INTERVAL = timedelta(days=7)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "pawlantern-app"


async def get_or_create_user(
    transaction: Transaction, email: str, display_name: str | None = None
) -> User:
    await transaction.session.execute(
        insert(User)
        .values(
            email=email,
            display_name=(display_name or email.partition("@")[0])[:80],
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
    )
    return (await transaction.session.scalars(select(User).where(User.email == email))).one()


def start_session(transaction: Transaction, user: User) -> SignInResponse:
    now = transaction.now
    user_session = UserSession(
        id=uuid4(), user_id=user.id, created_at=now, expires_at=now + SESSION_LIFETIME
    )
    transaction.session.add(user_session)
    claims = {"sub": str(user.id), "sid": str(user_session.id), "aud": TOKEN_AUDIENCE}
    token = jwt.encode(claims, _get_secret_key(transaction), TOKEN_ALGORITHM)
    return SignInResponse(token=token, user=build_user_response(user, now))


async def authenticate_token(transaction: Transaction, token: str) -> tuple[User, UserSession]:
    try:
        claims = jwt.decode(
            token, _get_secret_key(transaction), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the token is missing or invalid") from error
    rows = await transaction.session.execute(
        select(User, UserSession)
        .join(UserSession)
        .where(UserSession.id == UUID(claims["sid"]), UserSession.expires_at > transaction.now)
    )
    row = rows.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the session has expired or was revoked")
    user, user_session = row
    renewed_expiry = transaction.now + SESSION_LIFETIME
    if renewed_expiry - user_session.expires_at > SESSION_RENEWAL_INTERVAL:
        # Skipped while another request renews it, because that request may be a slow export.
        unlocked_id = select(UserSession.id).where(UserSession.id == user_session.id)
        await transaction.session.execute(
            update(UserSession)
            .where(UserSession.id.in_(unlocked_id.with_for_update(skip_locked=True)))
            .values(expires_at=renewed_expiry)
        )
    return user, user_session


async def revoke_sessions(
    transaction: Transaction, user_id: UUID, session_id: UUID | None = None
) -> None:
    """Revoke the session `session_id`, or all of the user's sessions when it is None."""
    statement = delete(UserSession).where(UserSession.user_id == user_id)
    if session_id is not None:
        statement = statement.where(UserSession.id == session_id)
    await transaction.session.execute(statement)
    transaction.publish_change(user_id, Resource.ACCOUNT, pet_id=None)


def _get_secret_key(transaction: Transaction) -> jwt.Key:
    secret = transaction.services.settings.secret_key.get_secret_value()
    return jwt.Key.from_secret(secret, TOKEN_ALGORITHM)
