"""Converts every exception to the API's error body."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from stoopsweep.core.body_sizes import build_size_error
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ApiError, InvalidInputError, ServiceUnavailableError
from stoopsweep.core.schemas import ApiModel

logger = structlog.get_logger()

# PostgreSQL rejects U+0000 in text (22021) and in JSON (22P05).
NUL_CHARACTER_SQLSTATES = {"22021", "22P05"}
# Deadlock victim (40P01), too many connections (53300), server stopping or starting (57P01 to 57P03).
TRANSIENT_SQLSTATES = {"40P01", "53300", "57P01", "57P02", "57P03"}


class ErrorBody(ApiModel, json_schema_serialization_defaults_required=False):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def _report_outage(message: str) -> JSONResponse:
    logger.warning("service_unavailable", cause=message)
    return build_error_response(ServiceUnavailableError(message))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {
            ".".join(str(part) for part in detail["loc"][1:] or detail["loc"]): detail["msg"]
            for detail in error.errors()
        }
        first_field, first_message = next(iter(fields.items()))
        api_error = InvalidInputError(f"{first_field}: {first_message}", field=first_field)
        api_error.fields = fields
        return build_error_response(api_error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return build_error_response(build_size_error(request.scope["path"]))
        code = ErrorCode.NOT_FOUND if error.status_code == HTTPStatus.NOT_FOUND else ErrorCode.INVALID_INPUT
        body = ErrorBody(code=code, message=error.detail)
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None)
        if sqlstate in NUL_CHARACTER_SQLSTATES:
            return build_error_response(InvalidInputError("Text must not contain U+0000", field="body"))
        if error.connection_invalidated:
            return _report_outage("The database connection was lost")
        if sqlstate in TRANSIENT_SQLSTATES:
            return _report_outage(f"PostgreSQL returned SQLSTATE {sqlstate}")
        raise error

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, __: PoolTimeoutError) -> JSONResponse:
        return _report_outage("The database connection pool is exhausted")

    @app.exception_handler(ConnectionError)
    @app.exception_handler(RedisError)
    async def handle_connection_error(_: Request, __: Exception) -> JSONResponse:
        return _report_outage("PostgreSQL or Redis is unreachable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(ApiError("Internal server error"))
