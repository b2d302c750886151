"""The signed-in user of a request. Every query on user data is scoped through `Caller`."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from pawlantern.accounts.models import User
from pawlantern.accounts.sessions import authenticate_token
from pawlantern.billing.entitlements import Entitlements, get_entitlements
from pawlantern.clinical.terms import WeightUnit
from pawlantern.core.dependencies import TransactionDependency
from pawlantern.core.errors import NotFoundError
from pawlantern.core.time_zones import is_time_zone
from pawlantern.core.transactions import Transaction, open_transaction
from pawlantern.events.schemas import Resource
from pawlantern.services import Services


@dataclass(frozen=True)
class Credentials:
    """The bearer token and the device's display preferences."""

    token: str
    time_zone: str | None
    weight_unit: WeightUnit


@dataclass(frozen=True)
class Caller:
    transaction: Transaction
    user: User
    time_zone: ZoneInfo
    weight_unit: WeightUnit = WeightUnit.KG
    # None when a background job acts for the user.
    session_id: UUID | None = None

    @property
    def session(self) -> AsyncSession:
        return self.transaction.session

    @property
    def services(self) -> Services:
        return self.transaction.services

    @property
    def now(self) -> datetime:
        return self.transaction.now

    @property
    def today(self) -> date:
        return self.get_local_date(self.now)

    @property
    def entitlements(self) -> Entitlements:
        return get_entitlements(self.user, self.now)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()

    def publish_change(self, *resources: Resource, pet_id: UUID | None = None) -> None:
        self.transaction.publish_change(self.user.id, *resources, pet_id=pet_id)


def read_credentials(token: str, headers: Mapping[str, str]) -> Credentials:
    # An unknown zone is ignored, because a display preference must never block a request.
    time_zone = headers.get("x-time-zone", "")
    return Credentials(
        token=token,
        time_zone=time_zone if is_time_zone(time_zone) else None,
        weight_unit=WeightUnit.LB if headers.get("x-weight-unit") == "lb" else WeightUnit.KG,
    )


async def get_credentials(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Credentials:
    return read_credentials(bearer.credentials if bearer else "", request.headers)


CredentialsDependency = Annotated[Credentials, Depends(get_credentials)]


async def authenticate_caller(
    transaction: TransactionDependency, credentials: CredentialsDependency
) -> Caller:
    user, user_session = await authenticate_token(transaction, credentials.token)
    time_zone = ZoneInfo(credentials.time_zone or user.time_zone)
    return Caller(transaction, user, time_zone, credentials.weight_unit, user_session.id)


CallerDependency = Annotated[Caller, Depends(authenticate_caller)]


@asynccontextmanager
async def open_caller_transaction(
    services: Services, credentials: Credentials
) -> AsyncIterator[Caller]:
    """For a route that must hold no transaction during slow work, such as a model call."""
    async with open_transaction(services) as transaction:
        yield await authenticate_caller(transaction, credentials)


async def load_job_caller(transaction: Transaction, user_id: UUID) -> Caller:
    """Build the caller for a background job that acts for the user `user_id`."""
    user = await transaction.session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return Caller(transaction, user, ZoneInfo(user.time_zone))
