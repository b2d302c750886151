"""Structured logs. They hold no token, sign-in code, email address or message text."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def replace_exception_with_frames(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack, but not its message, which can quote user input."""
    error = event.pop("exc_info", None)
    if isinstance(error, BaseException):
        event["error_type"] = type(error).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            replace_exception_with_frames,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )
    # The access log repeats the request log and adds query strings, which can hold search text.
    logging.getLogger("uvicorn.access").disabled = True
