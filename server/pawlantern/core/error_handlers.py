"""Conversion of exceptions to `ErrorResponse` bodies."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pawlantern.core.errors import ApiError, ErrorCode, ErrorResponse

logger = structlog.get_logger()

# SQLSTATE classes: connection exception, insufficient resources, operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(mode="json"), status_code or error.status_code)


def is_outage(error: Exception) -> bool:
    """Whether `error` means that PostgreSQL or the media disk is unavailable."""
    if isinstance(error, OSError | PoolTimeoutError):
        return True
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    return (getattr(driver_error, "sqlstate", None) or "").startswith(OUTAGE_SQLSTATE_CLASSES)


def convert_unexpected_error(error: Exception) -> ApiError:
    logger.error("request_failed", exc_info=error)
    if is_outage(error):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "the request failed unexpectedly")


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
        ]
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems[:10])))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        return build_error_response(ApiError(code, error.detail), error.status_code)
