"""Test logins and other routes that only the dev entry point serves."""

from fastapi import APIRouter

from dev.mailer import ConsoleMailer
from pawlantern.accounts.schemas import SignInResponse
from pawlantern.accounts.sessions import get_or_create_user, start_session
from pawlantern.billing.plans import Plan, PlanGrant, PlanOrigin, PlanSource
from pawlantern.billing.service import grant_plan
from pawlantern.core.dependencies import ServicesDependency, TransactionDependency
from pawlantern.core.mailer import Email
from pawlantern.core.schema import Name, Schema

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


@router.get("/emails")
async def list_emails(recipient: str, services: ServicesDependency) -> list[Email]:
    """The emails that this process has sent to `recipient`, newest first."""
    assert isinstance(services.mailer, ConsoleMailer)
    return [item for item in reversed(services.mailer.sent_emails) if item.recipient == recipient]
