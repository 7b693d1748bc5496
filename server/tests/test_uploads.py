import os

import pytest

from app.limits import PART_BYTES
from tests.support.bodies import (
    Entry,
    create_item_write,
    create_upload_request,
    get_binary_headers,
)
from tests.support.device import get_error, get_json

TWO_PARTS = os.urandom(PART_BYTES + 1_000)


def create_completion(upload, **fields):
    return {"item": create_item_write(kind="video", contentHash=upload["contentHash"]) | fields}


def request_completion(device, upload, body=None):
    path = f"/uploads/{upload['uploadId']}/complete"
    return device.request("POST", path, body or create_completion(upload))


def test_parts_in_any_order_give_the_content(device):
    upload = device.create_upload(len(TWO_PARTS))
    device.put_part(upload, 1, TWO_PARTS[PART_BYTES:])
    device.put_part(upload, 0, TWO_PARTS[:PART_BYTES])

    item = get_json(request_completion(device, upload))

    assert device.download(item) == TWO_PARTS


def test_range_spans_two_parts(device):
    item = get_json(request_completion(device, device.upload_parts(TWO_PARTS)))

    response = device.request(
        "GET",
        f"/items/{item['id']}/content",
        headers={"Range": f"bytes={PART_BYTES - 5}-{PART_BYTES + 4}"},
    )

    assert response.content == TWO_PARTS[PART_BYTES - 5 : PART_BYTES + 5]


def test_lists_stored_parts_for_resuming(device):
    upload = device.create_upload(len(TWO_PARTS))
    device.put_part(upload, 1, TWO_PARTS[PART_BYTES:])

    resumed = device.call("GET", f"/uploads/{upload['uploadId']}")

    assert (resumed["partCount"], resumed["storedPartIndexes"]) == (2, [1])


def test_accepts_an_upload_above_4_gib(device):
    assert device.create_upload(2**32 + 1)["partCount"] == 512


def test_replayed_creation_reserves_quota_once(device):
    request = create_upload_request(100)

    assert device.call("POST", "/uploads", request) == device.call("POST", "/uploads", request)
    assert device.get_used_bytes() == 100


def test_creation_fixes_the_wrapped_key(device):
    upload = device.create_upload(100)
    request = create_upload_request(
        100, blobId=upload["uploadId"], contentHash=upload["contentHash"]
    )

    assert get_error(device.request("POST", "/uploads", request)) == (409, "id_conflict")


def test_part_with_a_wrong_checksum_is_not_stored(server, device):
    upload = device.create_upload(4)

    response = device.request(
        "PUT",
        f"/uploads/{upload['uploadId']}/parts/0",
        content=b"sent",
        headers=get_binary_headers(b"read"),
    )

    assert get_error(response) == (400, "checksum_mismatch")
    assert server.list_objects() == []


@pytest.mark.parametrize(("part_index", "body"), [(0, b"abc"), (0, b"abcde"), (1, b""), (1, b"a")])
def test_part_with_a_wrong_size_or_index_is_refused(device, part_index, body):
    response = device.put_part(device.create_upload(4), part_index, body)

    assert get_error(response) == (400, "invalid_request")


def test_repeated_part_replaces_the_first(server, device):
    upload = device.upload_parts(b"old")
    device.put_part(upload, 0, b"new")

    assert device.download(get_json(request_completion(device, upload))) == b"new"
    assert len(server.list_objects()) == 1


def test_part_after_completion_changes_nothing(device):
    upload = device.upload_parts(b"old")
    item = get_json(request_completion(device, upload))

    get_json(device.put_part(upload, 0, b"new"))

    assert device.download(item) == b"old"


def test_completion_needs_every_part(device):
    upload = device.create_upload(len(TWO_PARTS))
    device.put_part(upload, 1, TWO_PARTS[PART_BYTES:])

    assert get_error(request_completion(device, upload)) == (409, "upload_incomplete")


def test_completion_needs_the_content_hash_of_the_upload(device):
    upload = device.upload_parts(b"content")

    response = request_completion(device, upload, {"item": create_item_write()})

    assert get_error(response) == (400, "invalid_request")


def test_upload_survives_a_failed_completion(device):
    upload = device.upload_parts(b"content")
    get_error(request_completion(device, upload, create_completion(upload, baseVersion=2)))

    assert request_completion(device, upload).is_success


def test_replayed_completion_returns_the_same_item(device):
    upload = device.upload_parts(b"content")
    body = create_completion(upload)

    item = get_json(request_completion(device, upload, body))

    assert get_json(request_completion(device, upload, body)) == item


def test_batch_completes_uploads_with_their_renditions(device):
    uploads = [device.upload_parts(b"content") for _ in range(2)]
    entries = [
        Entry(create_completion(upload) | {"uploadId": upload["uploadId"]}).add_renditions(
            b"t", b"p"
        )
        for upload in uploads
    ]

    items = [result["item"] for result in device.write_entries(entries)]

    assert [device.download(item, "preview") for item in items] == [b"p", b"p"]


def test_two_uploads_of_one_content_end_with_one_blob(server, device):
    other_device = device.link_device()
    first_upload = device.upload_parts(b"first")
    second_upload = other_device.upload_parts(b"other", contentHash=first_upload["contentHash"])

    first_item = get_json(request_completion(device, first_upload))
    second_item = get_json(request_completion(other_device, second_upload))

    assert second_item["blobId"] == first_item["blobId"]
    assert (device.get_used_bytes(), len(server.list_objects())) == (5, 1)


def test_unfinished_upload_is_neither_known_nor_served(device):
    upload = device.upload_parts(b"content")

    assert device.check_hashes(upload["contentHash"])["known"] == []
    assert device.request("GET", f"/blobs/{upload['uploadId']}/content").status_code == 404
    assert device.download_batch([upload["uploadId"]]) == ["not_found"]


def test_cancelling_releases_quota_and_parts(server, device):
    upload = device.upload_parts(b"content")

    device.call("DELETE", f"/uploads/{upload['uploadId']}")

    assert (device.get_used_bytes(), server.list_objects()) == (0, [])


def test_cancelling_a_complete_upload_keeps_the_content(device):
    upload = device.upload_parts(b"content")
    item = get_json(request_completion(device, upload))

    device.call("DELETE", f"/uploads/{upload['uploadId']}")

    assert device.download(item) == b"content"


def test_idle_upload_expires_after_7_days(server, device):
    device.upload_parts(b"content")

    server.advance_clock(device, days=7)

    assert (device.get_used_bytes(), server.list_objects()) == (0, [])


def test_part_extends_the_lifetime(server, device):
    upload = device.create_upload(7)
    server.advance_clock(device, days=6)
    device.put_part(upload, 0, b"content")

    server.advance_clock(device, days=6)

    assert request_completion(device, upload).is_success
