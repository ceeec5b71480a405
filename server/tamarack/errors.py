"""Every error response has one shape, `ErrorResponse`, with messages in staff's words."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc as database_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from tamarack.schemas import ApiModel
from tamarack.validation_messages import describe_validation_errors

logger = logging.getLogger(__name__)

INVALID_FIELDS_MESSAGE = "Some fields need your attention."
STALE_VERSION_MESSAGE = "Someone else changed this while you were editing. Nothing was saved."


class ErrorResponse(ApiModel):
    message: str
    field_errors: dict[str, str] = Field(description="By path, such as `hours.0.open`.")


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "503": {"model": ErrorResponse, "description": "The database is unreachable."},
}


class FieldError(Exception):
    """A 422 response for the request field at the camelCase path `field`."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field
        self.message = message


class NotFoundError(HTTPException):
    def __init__(self, message: str) -> None:
        super().__init__(404, message)


class ConflictError(HTTPException):
    def __init__(self, message: str) -> None:
        super().__init__(409, message)


def build_error_response(
    status_code: int,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(message=message, field_errors=field_errors or {})
    return JSONResponse(body.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, error.detail, headers=error.headers)

    @app.exception_handler(FieldError)
    async def handle_field_error(_: Request, error: FieldError) -> JSONResponse:
        return build_error_response(422, INVALID_FIELDS_MESSAGE, {error.field: error.message})

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = describe_validation_errors(error.errors())
        return build_error_response(422, INVALID_FIELDS_MESSAGE, field_errors)

    @app.exception_handler(StaleDataError)
    async def handle_stale_record(_: Request, error: StaleDataError) -> JSONResponse:
        return build_error_response(409, STALE_VERSION_MESSAGE)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.InterfaceError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", error.__cause__ or error)
        message = "The server can’t reach its database. Try again in a moment."
        return build_error_response(503, message, headers={"Retry-After": "5"})

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error afterward, so it is logged with its traceback.
        return build_error_response(500, "Something went wrong on the server. Try again.")
