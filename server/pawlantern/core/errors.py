"""Typed API errors. The app maps each `code` to text for its users."""

from enum import StrEnum

from pawlantern.core.schema import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHENTICATED = "unauthenticated"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"
    SIGN_IN_CODE_INCORRECT = "sign_in_code_incorrect"
    SIGN_IN_CODE_EXPIRED = "sign_in_code_expired"
    EMAIL_NOT_SENT = "email_not_sent"
    GOOGLE_TOKEN_INVALID = "google_token_invalid"
    PREMIUM_REQUIRED = "premium_required"
    PET_LIMIT_REACHED = "pet_limit_reached"
    OUTSIDE_HISTORY_WINDOW = "outside_history_window"
    PET_ARCHIVED = "pet_archived"
    ACTIVE_PET_CHOICE_REQUIRED = "active_pet_choice_required"
    TRIAL_UNAVAILABLE = "trial_unavailable"
    PURCHASES_UNAVAILABLE = "purchases_unavailable"
    RECEIPT_INVALID = "receipt_invalid"
    WEIGHT_IMPLAUSIBLE = "weight_implausible"
    DATE_IN_FUTURE = "date_in_future"
    ASSISTANT_UNAVAILABLE = "assistant_unavailable"
    FILE_TOO_LARGE = "file_too_large"
    FILE_TYPE_UNSUPPORTED = "file_type_unsupported"
    FILE_UNREADABLE = "file_unreadable"
    LABEL_UNREADABLE = "label_unreadable"
    INGREDIENTS_NOT_RECOGNIZED = "ingredients_not_recognized"
    REMINDER_LIMIT_REACHED = "reminder_limit_reached"
    REMINDER_ALREADY_DONE = "reminder_already_done"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SIGN_IN_CODE_INCORRECT: 400,
    ErrorCode.SIGN_IN_CODE_EXPIRED: 400,
    ErrorCode.EMAIL_NOT_SENT: 503,
    ErrorCode.GOOGLE_TOKEN_INVALID: 400,
    ErrorCode.PREMIUM_REQUIRED: 402,
    ErrorCode.PET_LIMIT_REACHED: 402,
    ErrorCode.OUTSIDE_HISTORY_WINDOW: 402,
    ErrorCode.PET_ARCHIVED: 409,
    ErrorCode.ACTIVE_PET_CHOICE_REQUIRED: 409,
    ErrorCode.TRIAL_UNAVAILABLE: 409,
    ErrorCode.PURCHASES_UNAVAILABLE: 409,
    ErrorCode.RECEIPT_INVALID: 400,
    ErrorCode.WEIGHT_IMPLAUSIBLE: 422,
    ErrorCode.DATE_IN_FUTURE: 422,
    ErrorCode.ASSISTANT_UNAVAILABLE: 503,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.FILE_TYPE_UNSUPPORTED: 415,
    ErrorCode.FILE_UNREADABLE: 422,
    ErrorCode.LABEL_UNREADABLE: 422,
    ErrorCode.INGREDIENTS_NOT_RECOGNIZED: 422,
    ErrorCode.REMINDER_LIMIT_REACHED: 409,
    ErrorCode.REMINDER_ALREADY_DONE: 409,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message

    @property
    def status_code(self) -> int:
        return STATUS_BY_CODE[self.code]


class NotFoundError(ApiError):
    """Also raised for a resource of another user, so that its existence stays private."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found")
