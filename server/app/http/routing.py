"""Routers whose routes state a body limit in the OpenAPI file, and enforce it.

FastAPI's own `max_body_size` answers in plain text, which a client would take for a proxy's error.
"""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Header, Request, Response
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import Message, Receive

from app.errors import ErrorBody
from app.limits import BODY_IDLE_TIMEOUT_SECONDS, DEFAULT_BODY_BYTES
from app.wire import SHA256_HEX_PATTERN

BODY_LIMIT_EXTENSION = "x-max-body-bytes"
BINARY_MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {BINARY_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
BINARY_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": BINARY_CONTENT}}

ChecksumHeader = Annotated[
    str,
    Header(
        alias="X-Checksum",
        pattern=SHA256_HEX_PATTERN,
        description="SHA-256 of the whole request body, in lowercase hex.",
    ),
]
RangeHeader = Annotated[str | None, Header(alias="Range", max_length=128)]


def describe_json_body(max_bytes: int) -> dict[str, Any]:
    return {BODY_LIMIT_EXTENSION: max_bytes}


def describe_binary_body(max_bytes: int) -> dict[str, Any]:
    return {
        BODY_LIMIT_EXTENSION: max_bytes,
        "requestBody": {"required": True, "content": BINARY_CONTENT},
    }


def check_body_size(byte_count: int, max_bytes: int) -> None:
    # FastAPI turns any other exception raised while it reads a body into status 400.
    if byte_count > max_bytes:
        raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")


def limit_receive(receive: Receive, max_bytes: int) -> Receive:
    received_bytes = 0

    async def receive_message() -> Message:
        nonlocal received_bytes
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                message = await receive()
        except TimeoutError as error:
            # A phone that loses its network never closes the connection.
            raise ClientDisconnect from error
        received_bytes += len(message.get("body", b""))
        check_body_size(received_bytes, max_bytes)
        return message

    return receive_message


class BodyLimitedRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        max_bytes = (self.openapi_extra or {}).get(BODY_LIMIT_EXTENSION, DEFAULT_BODY_BYTES)

        async def handle_limited_request(request: Request) -> Response:
            check_body_size(int(request.headers.get("content-length", 0)), max_bytes)
            return await handle_request(
                Request(request.scope, limit_receive(request.receive, max_bytes))
            )

        return handle_limited_request


def create_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=BodyLimitedRoute,
        responses={"default": {"model": ErrorBody, "description": "An error"}},
        generate_unique_id_function=lambda route: route.name,
    )
