"""Renders every failure as an `ErrorResponse`."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from tallyhoop.errors import ApiError, ConflictError, InvalidInputError, UnavailableError
from tallyhoop.schemas import ErrorResponse

logger = structlog.get_logger()


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


def render_api_error(error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, ErrorResponse.model_validate(error))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is never echoed: it may hold a name, or a NaN that JSON cannot encode.
        problem = error.errors()[0]
        path = [] if problem["type"] == "json_invalid" else problem["loc"][1:]
        field = ".".join(map(str, path)) or None
        message = problem["msg"].removeprefix("Value error, ")
        return render_api_error(InvalidInputError("invalid_input", message, field=field))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        error_code = HTTPStatus(error.status_code).name.lower()
        body = ErrorResponse(error_code=error_code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(DataError)
    async def handle_data_error(_: Request, __: DataError) -> JSONResponse:
        message = "The request contains a value that cannot be stored."
        return render_api_error(InvalidInputError("invalid_input", message))

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        # Services check references and uniqueness first, so these two mean a lost race.
        if not isinstance(error.orig, ForeignKeyViolation | UniqueViolation):
            raise error
        message = "Someone else changed this at the same moment. Try again."
        return render_api_error(ConflictError("concurrent_change", message))

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error.orig).__name__)
        message = "Tallyhoop is unavailable for a moment. Try again."
        return render_api_error(UnavailableError("unavailable", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        message = "Something went wrong on our side. Try again."
        return build_error_response(
            500, ErrorResponse(error_code="internal_error", message=message)
        )
