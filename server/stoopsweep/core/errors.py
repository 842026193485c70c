"""Errors that services raise. The API returns them as `{code, message}`; the CLI prints the message."""

from http import HTTPStatus

from stoopsweep.core.error_codes import ErrorCode


class ApiError(Exception):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    default_code = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields: dict[str, str] | None = None
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    default_code = ErrorCode.UNAUTHORIZED

    def __init__(self, message: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(message, code=code)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    """The request is valid, but the current state does not allow it."""

    status_code = HTTPStatus.CONFLICT
    default_code = ErrorCode.ID_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = ErrorCode.INVALID_INPUT

    def __init__(self, message: str, *, field: str, code: ErrorCode | None = None) -> None:
        super().__init__(message, code=code)
        self.fields = {field: message}


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    default_code = ErrorCode.RATE_LIMITED


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = ErrorCode.SERVICE_UNAVAILABLE
