"""The operations of the OpenAPI document, for tests that must cover every route."""

import re
from dataclasses import dataclass

from app.api import build_openapi_document
from tests.support.bodies import Json, create_id

DOCUMENT = build_openapi_document()
SESSION_OPERATION_IDS = {"get_keys", "set_keys", "register_device"}
GRANT_OPERATION_IDS = {"get_link_contents", "download_link_blob", "download_link_blobs"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: Json

    @property
    def id(self) -> str:
        return self.definition["operationId"]

    @property
    def needs_device(self) -> bool:
        other_token_ids = SESSION_OPERATION_IDS | GRANT_OPERATION_IDS
        return "security" in self.definition and self.id not in other_token_ids

    @property
    def body_content(self) -> Json:
        """Maps the request's media type to its definition. It is empty without a body."""
        return self.definition.get("requestBody", {}).get("content", {})

    def format_path(self, **values: str) -> str:
        defaults = {"id": create_id(), "index": "0", "variant": "thumbnail", "token": "a" * 43}
        return re.sub(r"\{(\w+)\}", lambda match: (defaults | values)[match[1]], self.path)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def get_operation_id(operation: Operation) -> str:
    return operation.id
