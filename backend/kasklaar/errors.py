"""The errors that the API reports as `{code, detail}`."""

from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID


class ErrorCode(StrEnum):
    HTTPS_REQUIRED = auto()
    INVALID_TOKEN = auto()
    INVALID_CODE = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    OPEN_SHIFT_EXISTS = auto()
    SHIFT_ALREADY_CLOSED = auto()
    MEMBER_EXISTS = auto()
    INVITE_NOT_PENDING = auto()
    ALREADY_VOIDED = auto()
    REQUEST_ALREADY_DECIDED = auto()
    BODY_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    NOT_A_JPEG = auto()
    VALIDATION_ERROR = auto()
    SHOP_NOT_ASSIGNED = auto()
    SHOP_INACTIVE = auto()
    SHIFT_TOO_LONG = auto()
    SHIFT_STILL_OPEN = auto()
    SHIFT_NOT_COUNTED = auto()
    SELF_APPROVAL_FORBIDDEN = auto()
    LAST_OWNER_REQUIRED = auto()
    ADJUSTED_VALUE_NEGATIVE = auto()
    MOVEMENT_OUTSIDE_SHIFT = auto()
    MOVEMENT_LINKED_TO_EXPENSE = auto()
    TIME_OUT_OF_RANGE = auto()
    DATE_RANGE_TOO_LONG = auto()
    SIGN_IN_LOCKED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    MEDIA_UNAVAILABLE = auto()


class ApiError(Exception):
    status_code: int

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    """The app signs out on this error, so it is only for a missing membership or a wrong role."""

    status_code = 403

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.FORBIDDEN, detail)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, table_name: str, record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"no record in {table_name} with id={record_id}")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaError(ApiError):
    status_code = 415


class RuleViolationError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, code: ErrorCode, detail: str, retry_after: timedelta) -> None:
        super().__init__(code, detail)
        self.headers = {"Retry-After": str(int(retry_after.total_seconds()) + 1)}


class ServiceUnavailableError(ApiError):
    status_code = 503
