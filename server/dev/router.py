"""Test logins and other routes that only the dev entry point serves."""

from datetime import timedelta

from fastapi import APIRouter
from pydantic import Field

from dev.mailer import ConsoleMailer
from pawlantern.accounts.caller import CallerDependency
from pawlantern.accounts.schemas import SignInResponse
from pawlantern.accounts.sessions import get_or_create_user, start_session
from pawlantern.billing.plans import Plan, PlanGrant, PlanOrigin, PlanSource
from pawlantern.billing.service import grant_plan
from pawlantern.core.dependencies import ServicesDependency, TransactionDependency
from pawlantern.core.mailer import Email
from pawlantern.core.schema import Name, Schema
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.router import CheckIdPath
from pawlantern.health_checks.service import save_check_entry
from pawlantern.pets.access import get_pet_row
from pawlantern.timeline.service import delete_timeline_entry

router = APIRouter(prefix="/dev", tags=["dev"])


class DevLogin(Schema):
    # Not `EmailAddress`, which refuses reserved domains such as `.test`.
    email: Name
    plan: Plan | None = None


@router.post("/login")
async def log_in(body: DevLogin, transaction: TransactionDependency) -> SignInResponse:
    """Sign in as `email`, and put that user on `plan` if one is given."""
    user = await get_or_create_user(transaction, body.email.lower())
    if body.plan is not None:
        source = PlanSource.NONE if body.plan is Plan.FREE else PlanSource.LIFETIME
        await grant_plan(transaction, user, PlanGrant(body.plan, source, PlanOrigin.STORE, None))
    return start_session(transaction, user)


class Backdating(Schema):
    days: int = Field(ge=1, le=3650)


@router.post("/health-checks/{checkId}/backdate", status_code=204)
async def backdate_health_check(
    check_id: CheckIdPath, body: Backdating, caller: CallerDependency
) -> None:
    """Move a check into the past, so that the next one has something to be compared with."""
    check, _ = await get_pet_row(caller, HealthCheck, check_id)
    check.created_at -= timedelta(days=body.days)
    await delete_timeline_entry(caller, check)
    await save_check_entry(caller, check)


@router.get("/emails")
async def list_emails(recipient: str, services: ServicesDependency) -> list[Email]:
    """The emails that this process has sent to `recipient`, newest first."""
    assert isinstance(services.mailer, ConsoleMailer)
    return [item for item in reversed(services.mailer.sent_emails) if item.recipient == recipient]
