from fastapi import APIRouter, Response
from limits import RateLimitItemPerMinute

from pawlantern.core.dependencies import ClientAddressDependency
from pawlantern.operator_console import operators
from pawlantern.operator_console.audit import record_action
from pawlantern.operator_console.models import AuditAction
from pawlantern.operator_console.pages import (
    FormText,
    OperatorContextDependency,
    PageContextDependency,
)

ATTEMPTS_PER_CLIENT_LIMIT = RateLimitItemPerMinute(10, 15)
# Higher than one client can reach, so that one client cannot lock an operator out.
ATTEMPTS_PER_USERNAME_LIMIT = RateLimitItemPerMinute(30, 15)

router = APIRouter()


@router.get("/sign-in")
async def show_sign_in(context: PageContextDependency) -> Response:
    if context.operator is not None:
        return context.redirect_to("")
    return context.render_page("sign_in.html", username="", error=None)


@router.post("/sign-in")
async def sign_in_operator(
    context: PageContextDependency,
    client_address: ClientAddressDependency,
    username: FormText = "",
    password: FormText = "",
) -> Response:
    transaction = context.transaction
    limiter = transaction.services.rate_limiter
    username = username.strip().lower()
    counters = (
        (ATTEMPTS_PER_CLIENT_LIMIT, "operator sign-ins per client", client_address),
        (ATTEMPTS_PER_USERNAME_LIMIT, "operator sign-ins per username", username),
    )
    for counter in counters:
        if not await limiter.count_request(*counter):
            error = "Too many attempts. Try again in 15 minutes."
            return context.render_page("sign_in.html", 429, username=username, error=error)
    operator = await operators.check_password(transaction.session, username, password)
    if operator is None:
        error = "That username and password don’t match."
        return context.render_page("sign_in.html", 400, username=username, error=error)
    for counter in counters:
        await limiter.reset_count(*counter)
    context.cookie = await operators.start_operator_session(transaction, operator)
    record_action(transaction, operator, AuditAction.SIGN_IN)
    return context.redirect_to("")


@router.post("/sign-out")
async def sign_out_operator(context: OperatorContextDependency) -> Response:
    await operators.end_operator_session(context.transaction, context.cookie)
    record_action(context.transaction, context.operator, AuditAction.SIGN_OUT)
    return context.redirect_to("/sign-in")
