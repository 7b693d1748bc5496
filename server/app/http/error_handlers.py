import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.errors import ApiError, ErrorCode, describe_validation_errors
from app.storage.object_store import ObjectStoreError

logger = logging.getLogger(__name__)

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def create_error_response(error: ApiError) -> Response:
    return Response(
        error.body.model_dump_json(by_alias=True),
        error.status_code,
        error.headers,
        media_type="application/json",
    )


def to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_errors(error.errors()))
        case HTTPException():
            code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, error.detail, headers=dict(error.headers or {}))
        case ClientDisconnect():
            return ApiError(ErrorCode.INVALID_REQUEST, "The client closed the connection")
        case ObjectStoreError():
            logger.error("The object store failed: %s", error)
            return ApiError(ErrorCode.STORAGE_UNAVAILABLE, "The storage is full or unavailable")
        case _:
            logger.error("A request failed", exc_info=error)
            return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request")


async def handle_error(_request: Request, error: Exception) -> Response:
    return create_error_response(to_api_error(error))


def install_error_handlers(app: FastAPI) -> None:
    """Replaces FastAPI's own handlers. Other exceptions reach `RequestMiddleware`."""
    app.add_exception_handler(RequestValidationError, handle_error)
    app.add_exception_handler(HTTPException, handle_error)
