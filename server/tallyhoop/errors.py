"""Refusals that services raise. The app shows `message` to the user as it is."""

from typing import ClassVar


class ApiError(Exception):
    """`field` is the dotted camelCase path of the input at fault, such as `coachEmails.1`."""

    status_code: ClassVar[int]

    def __init__(self, error_code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(error_code)
        self.error_code = error_code
        self.message = message
        self.field = field


class UnauthenticatedError(ApiError):
    status_code = 401


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"This {resource_name} is no longer available")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
