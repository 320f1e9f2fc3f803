"""The errors that services raise. Each one is an HTTP status and a stable code.

A message is technical English and never contains text that a user entered.
"""

from collections.abc import Mapping
from typing import ClassVar


class AppError(Exception):
    """A refusal. `fields` maps a camelCase field name to an error code."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, *, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = dict(fields) if fields else None
        self.headers: dict[str, str] = {}


class UnauthorizedError(AppError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    """The resource does not exist, or the user may not see it."""

    status_code = 404
    code = "not_found"

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(f"No {resource} with id {resource_id}")


class ConflictError(AppError):
    status_code = 409
    code = "conflict"


class InvalidInputError(AppError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__(f"Invalid value in: {', '.join(fields)}", fields=fields)


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)


class OverloadedError(AppError):
    status_code = 503
    code = "overloaded"
