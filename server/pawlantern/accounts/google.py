"""Verification of Google ID tokens."""

import asyncio
from dataclasses import dataclass

from google.auth import exceptions, transport
from google.auth.transport import requests
from google.oauth2 import id_token

from pawlantern.core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class GoogleIdentity:
    email: str
    name: str | None


class GoogleTokenVerifier:
    def __init__(
        self, client_ids: list[str], http_request: transport.Request | None = None
    ) -> None:
        self._client_ids = client_ids
        self._http_request = http_request or requests.Request()

    async def verify_token(self, token: str) -> GoogleIdentity:
        """Check the signature, expiry, issuer, audience and the verified email claim."""
        if not self._client_ids:
            raise ApiError(ErrorCode.GOOGLE_TOKEN_INVALID, "GOOGLE_CLIENT_IDS is not set")
        try:
            claims = await asyncio.to_thread(
                id_token.verify_oauth2_token, token, self._http_request, self._client_ids
            )
        except exceptions.TransportError as error:
            message = "Google's signing certificates could not be fetched"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        except (ValueError, exceptions.GoogleAuthError) as error:
            raise ApiError(ErrorCode.GOOGLE_TOKEN_INVALID, "idToken is invalid") from error
        if claims.get("email_verified") is not True:
            raise ApiError(ErrorCode.GOOGLE_TOKEN_INVALID, "idToken has no verified email")
        return GoogleIdentity(email=claims["email"].lower(), name=claims.get("name"))
