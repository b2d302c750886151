"""The one error that this package raises for a file that it cannot read."""

from enum import StrEnum


class FailureCause(StrEnum):
    CORRUPT = "corrupt"
    ENCRYPTED = "encrypted"
    BLANK = "blank"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_PIXELS = "too_many_pixels"


class DocumentError(Exception):
    """The file is unreadable. The message is for logs; owners' wording is chosen by `cause`."""

    def __init__(self, cause: FailureCause, message: str) -> None:
        # Both values go into `args`, so that the error can be pickled across processes.
        super().__init__(cause, message)
        self.cause = cause
