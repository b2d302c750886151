"""Granting plans, and choosing the active pet after a downgrade."""

from datetime import timedelta

from sqlalchemy import update

from pawlantern.accounts.caller import Caller
from pawlantern.accounts.models import User
from pawlantern.billing.entitlements import get_entitlements
from pawlantern.billing.plans import PaidPlan, Plan, PlanGrant, PlanOrigin, PlanSource
from pawlantern.billing.schemas import Subscription
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.transactions import Transaction
from pawlantern.events.schemas import Resource
from pawlantern.pets.access import needs_active_pet_choice
from pawlantern.pets.models import ArchiveReason, Pet, PetStatus
from pawlantern.pets.service import archive_pet, list_pets, lock_active_pet_count

TRIAL_LENGTH = timedelta(days=7)
ENDING_NOTICE_PERIOD = timedelta(days=3)


async def build_subscription(caller: Caller) -> Subscription:
    user, entitlements = caller.user, caller.entitlements
    will_renew = entitlements.is_premium and user.plan_will_renew
    ends_at = user.plan_expires_at if entitlements.is_premium and not will_renew else None
    return Subscription(
        plan=entitlements.plan,
        plan_source=user.plan_source if entitlements.is_premium else PlanSource.NONE,
        is_premium=entitlements.is_premium,
        active_pet_limit=entitlements.active_pet_limit,
        is_trial=user.plan_origin is PlanOrigin.TRIAL,
        trial_used=user.trial_used,
        trial_days=TRIAL_LENGTH.days,
        expires_at=user.plan_expires_at,
        will_renew=will_renew,
        is_ending_soon=ends_at is not None and ends_at - caller.now <= ENDING_NOTICE_PERIOD,
        lapsed_plan=user.plan if user.plan is not entitlements.plan else None,
        needs_active_pet_choice=await needs_active_pet_choice(caller),
    )


async def grant_plan(transaction: Transaction, user: User, grant: PlanGrant) -> None:
    user.plan = grant.plan
    user.plan_source = grant.source
    user.plan_origin = grant.origin
    user.plan_expires_at = grant.expires_at
    user.plan_will_renew = grant.will_renew
    # The trial is for new subscribers, so any paid plan uses it up.
    user.trial_used = user.trial_used or grant.plan is not Plan.FREE
    if get_entitlements(user, transaction.now).active_pet_limit is None:
        await transaction.session.execute(
            update(Pet)
            .where(Pet.owner_id == user.id, Pet.archive_reason == ArchiveReason.DOWNGRADE)
            .values(archive_reason=None)
        )
    # The history window changes what every resource shows.
    transaction.publish_change(user.id, *Resource, pet_id=None)


async def start_trial(caller: Caller, plan: PaidPlan) -> None:
    """Start the trial, or switch the plan of a running one without extending it."""
    user = caller.user
    is_running = caller.entitlements.is_premium and user.plan_origin is PlanOrigin.TRIAL
    if user.trial_used and not is_running:
        raise ApiError(ErrorCode.TRIAL_UNAVAILABLE, "trialUsed is true")
    expires_at = user.plan_expires_at if is_running else caller.now + TRIAL_LENGTH
    grant = PlanGrant(plan, PlanSource.NONE, PlanOrigin.TRIAL, expires_at)
    await grant_plan(caller.transaction, user, grant)


async def redeem_receipt(caller: Caller, receipt: str) -> None:
    verifier = caller.services.receipt_verifier
    if verifier is None:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "no store is connected to this server")
    grant = await verifier.verify_receipt(receipt, caller.user.id, caller.now)
    if grant is None:
        raise ApiError(ErrorCode.RECEIPT_INVALID, "the store did not accept receipt")
    has_lapsed = grant.expires_at is not None and grant.expires_at <= caller.now
    # Restoring an old purchase must not end a plan that an operator granted since.
    if not (has_lapsed and caller.user.plan_origin is PlanOrigin.OPERATOR):
        await grant_plan(caller.transaction, caller.user, grant)


async def choose_active_pet(caller: Caller, chosen_pet: Pet) -> None:
    """Archive the other active pets. Does nothing unless a downgrade has required the choice."""
    await lock_active_pet_count(caller)
    if not await needs_active_pet_choice(caller):
        return
    chosen_pet.archive_reason = None
    for pet in await list_pets(caller):
        if pet is not chosen_pet and pet.status is PetStatus.ACTIVE:
            archive_pet(caller, pet, ArchiveReason.DOWNGRADE)
