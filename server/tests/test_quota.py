from concurrent.futures import ThreadPoolExecutor

from tests.support.bodies import (
    Entry,
    create_entry,
    create_item_write,
    create_reference,
    create_upload_request,
    get_update_fields,
)
from tests.support.device import get_error


def test_upload_past_the_quota_states_the_missing_bytes(server, device):
    server.set_quota(device, 100)

    response = device.request("POST", "/uploads", create_upload_request(130))

    assert get_error(response) == (413, "quota_exceeded")
    assert response.json()["missingBytes"] == 30


def test_batch_stores_the_entries_that_fit(server, device):
    server.set_quota(device, 100)

    results = device.write_entries(
        [create_entry(b"x" * size, kind="photo") for size in (60, 60, 40)]
    )

    errors = [result["error"] and result["error"]["code"] for result in results]
    assert errors == [None, "quota_exceeded", None]


def test_simultaneous_uploads_cannot_exceed_the_quota(server, device):
    server.set_quota(device, 300)
    requests = [create_upload_request(100) for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda body: device.request("POST", "/uploads", body), requests)

    assert sum(response.is_success for response in responses) == 3


def test_renames_references_and_deletes_ignore_the_quota(server, device):
    item = device.add_item()
    server.set_quota(device, 0)

    device.write_item(create_reference(**get_update_fields(item)))
    device.write_item(create_reference(contentHash=item["contentHash"]))

    assert device.change_trash("delete", item) == []


def test_deleted_item_still_counts(device):
    device.change_trash("delete", device.add_item())

    assert device.get_used_bytes() == 100


def test_reserved_upload_completes_without_renditions_that_do_not_fit(server, device):
    server.set_quota(device, 7)
    upload = device.upload_parts(b"content")
    write = create_item_write(kind="video", contentHash=upload["contentHash"])
    entry = Entry({"item": write, "uploadId": upload["uploadId"]}).add_renditions(b"t", b"p")

    assert not device.write_item(entry)["hasThumbnail"]


def test_later_rendition_needs_quota(server, device):
    photo = device.add_item(kind="photo")
    server.set_quota(device, 100)

    response = device.request_binary("PUT", f"/blobs/{photo['blobId']}/preview", b"p")

    assert get_error(response) == (413, "quota_exceeded")
