from fastapi import APIRouter

from pawlantern.accounts.caller import CallerDependency
from pawlantern.billing import service
from pawlantern.billing.schemas import (
    ActivePetChoice,
    ReceiptSubmission,
    Subscription,
    TrialRequest,
)
from pawlantern.pets.access import get_pet

router = APIRouter(prefix="/subscription", tags=["billing"])


@router.get("")
async def get_subscription(caller: CallerDependency) -> Subscription:
    return await service.build_subscription(caller)


@router.post("/trial")
async def start_trial(body: TrialRequest, caller: CallerDependency) -> Subscription:
    await service.start_trial(caller, body.plan)
    return await service.build_subscription(caller)


@router.post("/receipts")
async def redeem_receipt(body: ReceiptSubmission, caller: CallerDependency) -> Subscription:
    await service.redeem_receipt(caller, body.receipt)
    return await service.build_subscription(caller)


@router.post("/active-pet")
async def choose_active_pet(body: ActivePetChoice, caller: CallerDependency) -> Subscription:
    await service.choose_active_pet(caller, await get_pet(caller, body.pet_id))
    return await service.build_subscription(caller)
