from fastapi import APIRouter
from limits import RateLimitItemPerMinute

from pawlantern.accounts.caller import CallerDependency
from pawlantern.accounts.email_sign_in import send_sign_in_code, verify_sign_in_code
from pawlantern.accounts.schemas import (
    EmailSignInStart,
    EmailSignInVerification,
    GoogleSignIn,
    SignInResponse,
    UserResponse,
    UserUpdate,
    build_user_response,
)
from pawlantern.accounts.sessions import get_or_create_user, revoke_sessions, start_session
from pawlantern.core.dependencies import (
    ClientAddressDependency,
    ServicesDependency,
    TransactionDependency,
)
from pawlantern.events.schemas import Resource

GOOGLE_SIGN_IN_LIMIT = RateLimitItemPerMinute(30)

router = APIRouter(tags=["accounts"])


@router.post("/auth/email/start", status_code=204)
async def start_email_sign_in(
    body: EmailSignInStart, services: ServicesDependency, client_address: ClientAddressDependency
) -> None:
    await send_sign_in_code(services, body.email, client_address)


@router.post("/auth/email/verify")
async def verify_email_sign_in(
    body: EmailSignInVerification, services: ServicesDependency
) -> SignInResponse:
    return await verify_sign_in_code(services, body.email, body.code)


@router.post("/auth/google")
async def sign_in_with_google(
    body: GoogleSignIn, transaction: TransactionDependency, client_address: ClientAddressDependency
) -> SignInResponse:
    services = transaction.services
    await services.rate_limiter.enforce_limit(
        GOOGLE_SIGN_IN_LIMIT, "Google sign-ins per client", client_address
    )
    identity = await services.google_verifier.verify_token(body.id_token)
    user = await get_or_create_user(transaction, identity.email, identity.name)
    return start_session(transaction, user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: CallerDependency) -> None:
    await revoke_sessions(caller.transaction, caller.user.id, caller.session_id)


@router.get("/me")
async def get_current_user(caller: CallerDependency) -> UserResponse:
    return build_user_response(caller.user, caller.now)


@router.patch("/me")
async def update_current_user(body: UserUpdate, caller: CallerDependency) -> UserResponse:
    for field_name, value in body.model_dump(exclude_unset=True).items():
        setattr(caller.user, field_name, value)
    caller.publish_change(Resource.ACCOUNT)
    return build_user_response(caller.user, caller.now)
