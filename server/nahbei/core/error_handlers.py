"""Turns every exception into the JSON body `{code, message, fields?}`."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from nahbei.core.errors import AppError, InvalidInputError

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    # The addresses of some pages hold a token.
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}

FIELD_CODES_BY_ERROR_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


class ApiError(BaseModel):
    """The body of every error response. `fields` maps a field name to an error code."""

    code: str
    message: str
    fields: dict[str, str] | None = None


def get_field_code(error: ErrorDetails) -> str:
    """Return the field error code for one Pydantic error, without its input."""
    context = error.get("ctx", {})
    if error["type"] == "field_error":
        return str(context["code"])
    if context.get("min_length") == 1:
        return "required"
    return FIELD_CODES_BY_ERROR_TYPE.get(error["type"], "invalid")


def get_field_name(error: ErrorDetails) -> str:
    """Return the dotted path of the field, such as `slots.0`, without the request part."""
    request_part, *path = error["loc"]
    if not path or error["type"] == "json_invalid":
        return str(request_part)
    return ".".join(str(segment) for segment in path)


def create_error_response(
    status_code: int, error: ApiError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def create_http_error_response(
    status: HTTPStatus, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    is_too_large = status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large" if is_too_large else status.name.lower()
    return create_error_response(status, ApiError(code=code, message=status.phrase), headers)


async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
    body = ApiError(code=error.code, message=error.message, fields=error.fields)
    return create_error_response(error.status_code, body, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {get_field_name(detail): get_field_code(detail) for detail in error.errors()}
    return await handle_app_error(request, InvalidInputError(fields))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    return create_http_error_response(HTTPStatus(error.status_code), error.headers)


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    body = ApiError(code="internal_error", message="The server failed to handle the request")
    # This handler runs outside all middleware.
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body, SECURITY_HEADERS)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AppError)(handle_app_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(Exception)(handle_unexpected_error)
