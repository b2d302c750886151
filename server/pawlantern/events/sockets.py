"""Authentication of WebSockets."""

import asyncio

from fastapi import WebSocket, WebSocketException, status
from pydantic import ValidationError

from pawlantern.accounts.caller import Credentials, open_caller_transaction, read_credentials
from pawlantern.accounts.models import User
from pawlantern.core.errors import ApiError
from pawlantern.events.schemas import SocketAuthentication
from pawlantern.services import Services

AUTHENTICATION_TIMEOUT_SECONDS = 10
# An application close code that mirrors HTTP 401.
UNAUTHENTICATED_CLOSE_CODE = 4401


async def accept_socket(socket: WebSocket) -> Credentials:
    """Accept the connection and read the token from the first message."""
    await socket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await socket.receive()
        authentication = SocketAuthentication.model_validate_json(message.get("text") or "")
    except TimeoutError as error:
        # A slow network must not sign the owner out, which the unauthenticated code does.
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "no token arrived") from error
    except ValidationError as error:
        reason = "the first message must hold a token"
        raise WebSocketException(UNAUTHENTICATED_CLOSE_CODE, reason) from error
    return read_credentials(authentication.token, socket.headers)


async def authenticate_socket(services: Services, credentials: Credentials) -> User:
    try:
        async with open_caller_transaction(services, credentials) as caller:
            return caller.user
    except ApiError as error:
        raise WebSocketException(UNAUTHENTICATED_CLOSE_CODE, error.message) from error
