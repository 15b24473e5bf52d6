"""Answers every failure in the one error shape."""

import logging

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from shiftmark.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorParam,
    IdConflictError,
    InternalError,
    UnknownRouteError,
    ValidationFailedError,
)
from shiftmark.schemas import ResponseModel

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseModel):
    code: str = Field(
        json_schema_extra=lambda schema: schema.update(enum=[*sorted(ApiError.classes_by_code)])
    )
    message: str
    params: dict[str, ErrorParam]


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), params=error.params)
    return JSONResponse(body.model_dump(), status_code=error.status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        # The location of a JSON syntax error is a character offset, not a field.
        location = () if first_error["type"] == "json_invalid" else first_error["loc"][1:]
        field = ".".join(str(part) for part in location)
        return build_error_response(ValidationFailedError(field=field, detail=first_error["msg"]))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps any exception raised while it reads the body in an HTTPException.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        if error.status_code in (404, 405):
            return build_error_response(
                UnknownRouteError(method=request.method, path=request.url.path)
            )
        return build_error_response(ValidationFailedError(field="", detail=error.detail))

    @app.exception_handler(exc.IntegrityError)
    async def handle_integrity_error(_: Request, error: exc.IntegrityError) -> JSONResponse:
        constraint = isinstance(error.orig, psycopg.Error) and error.orig.diag.constraint_name
        if constraint and constraint.startswith("pk_"):
            return build_error_response(IdConflictError())
        if constraint and constraint in ApiError.classes_by_constraint:
            return build_error_response(ApiError.classes_by_constraint[constraint]())
        raise error

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database transaction failed: %s", error)
        return build_error_response(DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(InternalError())
