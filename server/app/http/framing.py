"""A frame is a 4-byte big-endian length, a JSON manifest of that length, and then payloads."""

from collections.abc import Iterable
from typing import TypeVar

from pydantic import ValidationError

from app.errors import ApiError, ErrorCode, describe_validation_errors
from app.http.body_reader import BodyReader
from app.wire import WireModel

LENGTH_BYTES = 4

ManifestT = TypeVar("ManifestT", bound=WireModel)


async def read_manifest(reader: BodyReader, manifest_class: type[ManifestT]) -> ManifestT:
    manifest_length = int.from_bytes(await reader.read_exactly(LENGTH_BYTES), "big")
    try:
        return manifest_class.model_validate_json(await reader.read_exactly(manifest_length))
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error


def encode_frame(manifest: WireModel, payloads: Iterable[bytes]) -> bytes:
    manifest_json = manifest.model_dump_json(by_alias=True).encode()
    return b"".join([len(manifest_json).to_bytes(LENGTH_BYTES, "big"), manifest_json, *payloads])
