from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from pawlantern.accounts.models import User
from pawlantern.billing.entitlements import get_entitlements
from pawlantern.billing.plans import Plan, PlanSource
from pawlantern.core.schema import Name, Schema, StorableText

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), StorableText]
PhoneNumber = Annotated[str, Field(pattern=r"^\+?[0-9 ()./-]{3,30}$")]


def remove_code_separators(value: object) -> object:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


class EmailSignInStart(Schema):
    email: EmailAddress


class EmailSignInVerification(Schema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)]


class GoogleSignIn(Schema):
    id_token: Annotated[str, Field(max_length=4096), StorableText]


class UserUpdate(Schema):
    """An omitted field is unchanged. Null clears `vetName` and `vetPhone`."""

    display_name: Name = ""
    vet_name: Name | None = None
    vet_phone: PhoneNumber | None = None


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    plan: Plan
    plan_source: PlanSource
    trial_used: bool
    deletion_requested_at: datetime | None
    purge_at: datetime | None
    vet_name: str | None
    vet_phone: str | None


class SignInResponse(Schema):
    token: str
    user: UserResponse


def build_user_response(user: User, now: datetime) -> UserResponse:
    response = UserResponse.model_validate(user)
    if not get_entitlements(user, now).is_premium:
        response.plan = Plan.FREE
        response.plan_source = PlanSource.NONE
    return response
