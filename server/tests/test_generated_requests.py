"""Sends requests generated from the OpenAPI document, valid and broken, and expects no 5xx.

FUZZ_EXAMPLE_COUNT sets the number of requests per operation.
"""

import json
import os
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from app.errors import ErrorBody
from tests.support.bodies import PASSWORD, get_binary_headers
from tests.support.device import create_bearer_header, log_in
from tests.support.generation import RequestGenerator
from tests.support.operations import (
    GRANT_OPERATION_IDS,
    OPERATIONS,
    SESSION_OPERATION_IDS,
    get_operation_id,
)
from tests.support.sample_account import fill_account

fuzz_settings = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12")),
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
    # Each request changes the server, so a replay for shrinking would not reproduce a failure.
    phases=[Phase.generate],
)


def list_known_values(account):
    """Maps field names to values that exist, so that requests get past the lookups."""
    items = [account.file, account.photo, account.deleted_photo]
    item_ids = [item["id"] for item in items]
    blob_ids = [account.upload["uploadId"], *(item["blobId"] for item in items)]
    folder_ids = [account.folder["id"]]
    hashes = [account.upload["contentHash"], *(item["contentHash"] for item in items)]
    other_ids = [account.cluster["id"], account.link.id, account.device.id]
    return {
        "id": item_ids + blob_ids + folder_ids + other_ids,
        **dict.fromkeys(["itemId", "itemIds"], item_ids),
        **dict.fromkeys(["blobId", "blobIds", "uploadId"], blob_ids),
        **dict.fromkeys(["parentId", "parentFolderId", "folderIds"], folder_ids),
        **dict.fromkeys(["contentHash", "contentHashes"], hashes),
        "email": [account.device.email],
        "password": [PASSWORD],
        "refreshToken": [account.device.refresh_token],
        "deviceAuthKey": [account.device.keys["deviceAuthKey"]],
        "pushToken": [account.push_token],
        "since": [account.cursor],
        "token": [account.link.path.removeprefix("/s/")],
        "accessKey": [account.link.access_key],
    }


def get_bearer_token(account, operation):
    if operation.id in SESSION_OPERATION_IDS:
        return log_in(account.device.client, account.device.email)["sessionToken"]
    if operation.id in GRANT_OPERATION_IDS:
        return account.link.get_grant()
    return account.device.access_token


def draw_frame(generator):
    manifest = generator.draw_value({"$ref": "#/components/schemas/WriteManifest"})
    payload_bytes = 0
    for entry in manifest["entries"]:
        for holder, name in [
            (entry.get("blob") or {}, "encSize"),
            (entry, "thumbnailSize"),
            (entry, "previewSize"),
        ]:
            if holder.get(name):
                holder[name] = min(holder[name], 70_000)
                payload_bytes += holder[name]
    manifest_json = json.dumps(generator.maybe_break(manifest)).encode()
    frame = len(manifest_json).to_bytes(4, "big") + manifest_json + bytes(payload_bytes)
    return generator.maybe_break_bytes(frame)


def draw_body(generator, operation):
    if "application/json" in operation.body_content:
        value = generator.draw_value(operation.body_content["application/json"]["schema"])
        body = json.dumps(generator.maybe_break(value)).encode()
        return body, {"Content-Type": "application/json"}
    if not operation.body_content:
        return None, {}
    body = draw_frame(generator) if operation.id == "write_items" else generator.draw_bytes()
    return body, get_binary_headers(body)


def draw_parameters(generator, operation, location):
    return {
        parameter["name"]: str(
            generator.maybe_break(generator.draw_value(parameter["schema"], parameter["name"]))
        )
        for parameter in operation.definition.get("parameters", [])
        if parameter["in"] == location
    }


@pytest.mark.leaves_damage
@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_id)
def test_generated_request_gets_no_server_error(client, device, operation):
    account = fill_account(device)
    known_values = list_known_values(account)
    bearer_header = create_bearer_header(get_bearer_token(account, operation))

    @fuzz_settings
    @given(st.data())
    def send_request(data):
        generator = RequestGenerator(data, known_values)
        path_values = draw_parameters(generator, operation, "path")
        path = operation.format_path(
            **{name: quote(value, safe="", errors="replace") for name, value in path_values.items()}
        )
        query = draw_parameters(generator, operation, "query")
        body, headers = draw_body(generator, operation)

        response = client.request(
            operation.method,
            path,
            params={name: value.encode(errors="replace").decode() for name, value in query.items()},
            content=body,
            headers=bearer_header | headers | generator.draw_range_header(),
        )

        assert response.status_code < 500
        if response.is_error:
            ErrorBody.model_validate_json(response.content)

    send_request()
