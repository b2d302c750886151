"""Deletion requests and plan grants. These pages read the users table and no health data."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from sqlalchemy import select

from pawlantern.account_data import deletion
from pawlantern.accounts.models import User
from pawlantern.billing.plans import (
    BillingPeriod,
    PaidPlan,
    Plan,
    PlanGrant,
    PlanOrigin,
    PlanSource,
    get_period_end,
)
from pawlantern.billing.service import grant_plan
from pawlantern.operator_console.audit import record_action
from pawlantern.operator_console.models import AuditAction
from pawlantern.operator_console.pages import (
    FormText,
    OperatorContextDependency,
    PageContext,
    PageInterrupt,
)

DELETION_DEADLINE = timedelta(days=30)
MAX_BACKDATING_PERIOD = timedelta(days=365)
UNKNOWN_EMAIL_ERROR = "No account has that email address."

router = APIRouter()


async def _find_user(context: PageContext, email: str) -> User | None:
    statement = select(User).where(User.email == email.strip().lower()).with_for_update()
    return await context.transaction.session.scalar(statement)


async def _get_requesting_user(context: PageContext, user_id: UUID) -> User:
    user = await context.transaction.session.get(User, user_id, with_for_update=True)
    if user is None or user.deletion_requested_at is None:
        text = "That request was cancelled, or the account has already been purged."
        raise PageInterrupt(context.render_page("problem.html", 404, text=text))
    return user


async def _render_requests(
    context: PageContext, email: str = "", received_on: str = "", error: str | None = None
) -> Response:
    users = await context.transaction.session.scalars(
        select(User)
        .where(User.deletion_requested_at.is_not(None))
        .order_by(User.deletion_requested_at)
    )
    return context.render_page(
        "deletions.html",
        400 if error else 200,
        users=list(users),
        deadline_period=DELETION_DEADLINE,
        email=email,
        received_on=received_on or context.transaction.now.date(),
        error=error,
    )


def _parse_received_time(received_on: str, now: datetime) -> datetime | None:
    try:
        received_at = datetime.combine(date.fromisoformat(received_on), time(), UTC)
    except ValueError:
        return None
    return received_at if now - MAX_BACKDATING_PERIOD <= received_at <= now else None


@router.get("")
async def list_deletion_requests(context: OperatorContextDependency) -> Response:
    return await _render_requests(context)


@router.post("/deletions")
async def file_deletion_request(
    context: OperatorContextDependency, email: FormText = "", received_on: FormText = ""
) -> Response:
    user = await _find_user(context, email)
    if user is None:
        return await _render_requests(context, email, received_on, UNKNOWN_EMAIL_ERROR)
    received_at = _parse_received_time(received_on, context.transaction.now)
    if received_at is None:
        error = "The date received must be today (UTC) or within the past year."
        return await _render_requests(context, email, received_on, error)
    await deletion.request_deletion(context.transaction, user, received_at)
    record_action(context.transaction, context.operator, AuditAction.FILE_DELETION, user)
    return context.redirect_to("?done=filed")


@router.post("/deletions/{user_id}/cancel")
async def cancel_deletion_request(user_id: UUID, context: OperatorContextDependency) -> Response:
    user = await _get_requesting_user(context, user_id)
    deletion.cancel_deletion(context.transaction, user)
    record_action(context.transaction, context.operator, AuditAction.CANCEL_DELETION, user)
    return context.redirect_to("?done=cancelled")


@router.get("/deletions/{user_id}/purge")
async def confirm_purge(user_id: UUID, context: OperatorContextDependency) -> Response:
    return context.render_page("purge.html", user=await _get_requesting_user(context, user_id))


@router.post("/deletions/{user_id}/purge")
async def purge_account_now(user_id: UUID, context: OperatorContextDependency) -> Response:
    await deletion.purge_account(context.transaction, await _get_requesting_user(context, user_id))
    record_action(context.transaction, context.operator, AuditAction.PURGE_ACCOUNT)
    return context.redirect_to("?done=purged")


@router.get("/plans")
async def show_plan_form(context: OperatorContextDependency) -> Response:
    return context.render_page(
        "plans.html", email="", plan=Plan.SOLO, period=PlanSource.MONTHLY, error=None
    )


@router.post("/plans")
async def grant_plan_to_user(
    context: OperatorContextDependency,
    plan: Annotated[PaidPlan, Form()],
    period: Annotated[BillingPeriod, Form()],
    email: FormText = "",
) -> Response:
    user = await _find_user(context, email)
    if user is None:
        return context.render_page(
            "plans.html", 400, email=email, plan=plan, period=period, error=UNKNOWN_EMAIL_ERROR
        )
    expires_at = get_period_end(period, context.transaction.now)
    await grant_plan(
        context.transaction, user, PlanGrant(plan, period, PlanOrigin.OPERATOR, expires_at)
    )
    detail = f"{plan.capitalize()}, {period}"
    record_action(context.transaction, context.operator, AuditAction.GRANT_PLAN, user, detail)
    return context.redirect_to("/plans?done=granted")
