"""Operator accounts and their sessions, which share nothing with owners' accounts."""

import asyncio
import secrets
from datetime import timedelta
from hashlib import sha256

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawlantern.core.clock import get_system_time
from pawlantern.core.transactions import Transaction
from pawlantern.operator_console.models import Operator, OperatorSession

SESSION_LIFETIME = timedelta(hours=8)
MIN_PASSWORD_LENGTH = 12

_password_hasher = PasswordHasher()


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def save_operator(session: AsyncSession, username: str, password: str) -> None:
    """Create the operator, or replace their password and end their sessions."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    password_hash = _password_hasher.hash(password)
    operator_id = await session.scalar(
        insert(Operator)
        .values(
            username=username.lower(), password_hash=password_hash, created_at=get_system_time()
        )
        .on_conflict_do_update(
            index_elements=[Operator.username], set_={"password_hash": password_hash}
        )
        .returning(Operator.id)
    )
    await session.execute(delete(OperatorSession).where(OperatorSession.operator_id == operator_id))


async def check_password(session: AsyncSession, username: str, password: str) -> Operator | None:
    operator = await session.scalar(select(Operator).where(Operator.username == username.lower()))
    if operator is None:
        # Takes as long as a real check, so that timing does not reveal which usernames exist.
        await asyncio.to_thread(_password_hasher.hash, password)
        return None
    try:
        await asyncio.to_thread(_password_hasher.verify, operator.password_hash, password)
    except VerificationError:
        return None
    return operator


async def start_operator_session(transaction: Transaction, operator: Operator) -> str:
    is_expired = OperatorSession.created_at <= transaction.now - SESSION_LIFETIME
    await transaction.session.execute(delete(OperatorSession).where(is_expired))
    token = secrets.token_urlsafe()
    transaction.session.add(
        OperatorSession(
            operator_id=operator.id, token_hash=_hash_token(token), created_at=transaction.now
        )
    )
    return token


async def find_session_operator(transaction: Transaction, token: str) -> Operator | None:
    return await transaction.session.scalar(
        select(Operator)
        .join(OperatorSession)
        .where(
            OperatorSession.token_hash == _hash_token(token),
            OperatorSession.created_at > transaction.now - SESSION_LIFETIME,
        )
    )


async def end_operator_session(transaction: Transaction, token: str) -> None:
    await transaction.session.execute(
        delete(OperatorSession).where(OperatorSession.token_hash == _hash_token(token))
    )
