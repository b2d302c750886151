"""ASGI middleware that applies to every request."""

from contextlib import suppress
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.status import WS_1011_INTERNAL_ERROR
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pawlantern.core.error_handlers import build_error_response, convert_unexpected_error
from pawlantern.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


MAX_BODY_BYTES = 2**20
# Room for the multipart framing around a file of exactly the limit.
FRAMING_BYTES = 2**14


class RequestLogMiddleware:
    """Gives each request an id, logs it, and answers an unexpected exception with a typed error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid4().hex
        status_code: int | None = None
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                response = build_error_response(convert_unexpected_error(error))
                if status_code is None:
                    await response(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
        return None


class SocketErrorMiddleware:
    """Logs a WebSocket's unexpected exception, because uvicorn's log would include its message."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            return await self.app(scope, receive, send)
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            logger.error("socket_failed", exc_info=error)
            # Either error means that the socket is already closed.
            with suppress(RuntimeError, OSError):
                await send({"type": "websocket.close", "code": WS_1011_INTERNAL_ERROR})
        return None


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, which sign-out does not clear."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)


class BodyLimitMiddleware:
    """Refuses a declared oversize body with a typed error, and stops reading a chunked one."""

    def __init__(self, app: ASGIApp, upload_path: str, max_upload_bytes: int) -> None:
        self.app = app
        self.upload_path = upload_path
        self.max_upload_bytes = max_upload_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        limit_bytes = self.max_upload_bytes if scope["path"] == self.upload_path else MAX_BODY_BYTES
        max_body_bytes = limit_bytes + FRAMING_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_body_bytes:
            message = f"the request body exceeds the limit of {limit_bytes // 2**20} MB"
            response = build_error_response(ApiError(ErrorCode.FILE_TOO_LARGE, message))
            return await response(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
