import logging
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from visitseal.schemas import ApiModel

MAX_REPORTED_FIELDS = 10

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any] | None = None


class ApiError(HTTPException):
    """A refusal. `code` is stable for clients; `message` is for developers."""

    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        *,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(self.status, message, headers)
        self.details = details


class ForbiddenError(ApiError):
    status, code = 403, "forbidden"


class NotFoundError(ApiError):
    status, code = 404, "not_found"


class InvalidRequestError(ApiError):
    status, code = 422, "invalid_request"


class HashMismatchError(ApiError):
    status, code = 422, "hash_mismatch"


class ServiceUnavailableError(ApiError):
    status, code = 503, "service_unavailable"


def render_error(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        body = ErrorResponse(code=error.code, message=error.detail, details=error.details)
    else:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_refusal(_request: Request, error: HTTPException) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are left out: they can hold health data.
        messages = [
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        return render_error(InvalidRequestError("; ".join(messages)))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return render_error(HTTPException(400, "The connection closed before the body ended."))

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", type(error.orig).__name__)
        return render_error(ServiceUnavailableError("The database is unavailable."))
