"""Converts every exception to the contract's error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from inkloom.errors import ApiError, ErrorBody

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20


def get_field_errors(error: RequestValidationError) -> dict[str, str]:
    """Map field paths to messages. The input is omitted because it can hold a card number."""
    return {
        ".".join(map(str, detail["loc"][1:])) or "body": detail["msg"].removeprefix("Value error, ")
        for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]
    }


def is_connection_error(error: Exception) -> bool:
    return isinstance(error, OSError | OperationalError | PoolTimeoutError) or (
        isinstance(error, DBAPIError) and error.connection_invalidated
    )


def describe_error(error: Exception) -> tuple[int, ErrorBody]:
    if isinstance(error, ApiError):
        return error.status_code, error.body
    if isinstance(error, RequestValidationError):
        return 422, ErrorBody(
            code="invalid_request",
            message="Some details aren't right. Check them and try again.",
            field_errors=get_field_errors(error),
        )
    if isinstance(error, HTTPException):
        status = HTTPStatus(error.status_code)
        return status, ErrorBody(code=status.name.lower(), message=error.detail)
    logger.error("Request failed", exc_info=error)
    if is_connection_error(error):
        return 503, ErrorBody(
            code="unavailable", message="Inkloom is busy right now. Try again in a moment."
        )
    return 500, ErrorBody(code="internal_error", message="Something went wrong. Try again.")


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    status_code, body = describe_error(error)
    headers = error.headers if isinstance(error, HTTPException) else None
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handler(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OSError,
        DBAPIError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
