import asyncio

import pytest
from starlette.requests import ClientDisconnect

from app.http import routing
from app.http.routing import BODY_LIMIT_EXTENSION
from app.limits import DEFAULT_BODY_BYTES, MAX_LIST_BODY_BYTES
from tests.support.bodies import (
    create_base64,
    create_entry,
    create_hash,
    create_id,
    create_reference,
    encode_entries,
    get_binary_headers,
)
from tests.support.device import get_error
from tests.support.operations import OPERATIONS, get_operation_id

INVALID_REQUEST = (400, "invalid_request")
FRAME = encode_entries([create_entry(bytes(100), kind="photo") for _ in range(2)])


@pytest.mark.parametrize(
    "operation", [each for each in OPERATIONS if each.body_content], ids=get_operation_id
)
def test_declared_length_past_the_limit_is_refused_unread(shared_server, operation):
    max_bytes = operation.definition.get(BODY_LIMIT_EXTENSION, DEFAULT_BODY_BYTES)

    response = shared_server.client.request(
        operation.method, operation.format_path(), headers={"Content-Length": str(max_bytes + 1)}
    )

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_json_body_past_the_limit_is_refused(device):
    response = device.request(
        "POST", "/items/check", content=iter([b" " * (MAX_LIST_BODY_BYTES + 1)])
    )

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_part_past_the_limit_is_refused(device):
    body = bytes(9_000_000)
    path = f"/uploads/{device.create_upload(len(body))['uploadId']}/parts/0"

    response = device.request("PUT", path, content=iter([body]), headers=get_binary_headers(body))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "create_body", "max_count"),
    [
        ("/items/check", lambda n: {"contentHashes": [create_hash()] * n}, 5_000),
        ("/blobs/confirm", lambda n: {"blobIds": [create_id()] * n}, 500),
        (
            "/blobs/download",
            lambda n: {"entries": [{"blobId": create_id(), "variant": "thumbnail"}] * n},
            500,
        ),
        (
            "/trash/delete",
            lambda n: {"itemIds": [create_id()] * n, "folderIds": [create_id()] * n},
            2_000,
        ),
    ],
)
def test_list_is_accepted_up_to_its_limit(device, path, create_body, max_count):
    assert device.request("POST", path, create_body(max_count)).is_success
    assert get_error(device.request("POST", path, create_body(max_count + 1))) == INVALID_REQUEST


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"\xff\xff\xff\xff{}", id="manifest length past the body"),
        pytest.param(b"\x00\x00\x00\x02\xff\xfe", id="manifest that is not UTF-8"),
        pytest.param(FRAME[:-1], id="truncated payload"),
        pytest.param(FRAME + b"x", id="trailing byte"),
        pytest.param(encode_entries([create_reference()] * 501), id="501 entries"),
        pytest.param(
            encode_entries([create_entry(encNameCipher=create_base64(12_289))]), id="long name"
        ),
        pytest.param(
            encode_entries([create_reference().add_renditions(b"t", b"p")]),
            id="renditions without a blob",
        ),
    ],
)
def test_malformed_frame_stores_nothing(server, device, body):
    response = device.request_binary("POST", "/items/batch", body)

    assert get_error(response) == INVALID_REQUEST
    assert (device.read_feed()["items"], server.list_objects()) == ([], [])


def test_frame_with_a_flipped_bit_stores_nothing(server, device):
    response = device.request(
        "POST", "/items/batch", content=FRAME[:-1] + b"\x01", headers=get_binary_headers(FRAME)
    )

    assert get_error(response) == (400, "checksum_mismatch")
    assert server.list_objects() == []


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 50_000, b"1" * 5_000, b'{"email": "a@b", "password": "\\ud800"}'],
    ids=["truncated", "not UTF-8", "deep", "long number", "lone surrogate"],
)
def test_malformed_json_is_refused(client, body):
    response = client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == INVALID_REQUEST


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/absent", (404, "not_found")), ("PUT", "/health", (405, "method_not_allowed"))],
)
def test_routing_error_is_typed_and_not_cached(client, method, path, expected):
    response = client.request(method, path)

    assert get_error(response) == expected
    assert response.headers["Cache-Control"] == "no-store"


def test_stalled_body_counts_as_a_disconnect(monkeypatch):
    monkeypatch.setattr(routing, "BODY_IDLE_TIMEOUT_SECONDS", 0)
    receive = routing.limit_receive(asyncio.Event().wait, max_bytes=1)

    with pytest.raises(ClientDisconnect):
        asyncio.run(receive())
