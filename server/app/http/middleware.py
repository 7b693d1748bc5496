import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.http.error_handlers import create_error_response, to_api_error

logger = logging.getLogger(__name__)

COMMON_HEADERS = [
    (b"cache-control", b"no-store"),
    (b"x-content-type-options", b"nosniff"),
    (b"referrer-policy", b"no-referrer"),
]


class RequestMiddleware:
    """Adds the common headers, turns exceptions into error responses, and logs each request."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.monotonic()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], *COMMON_HEADERS]
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception as error:
            if status is not None:
                # Only closing the connection can tell the client that the body is incomplete.
                raise
            await create_error_response(to_api_error(error))(scope, receive, send_with_headers)
        finally:
            fields = {
                "method": scope["method"],
                # The template, because the path can contain a link's token.
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "duration_ms": round((time.monotonic() - start_time) * 1000),
            }
            logger.info("request", extra=fields)
