import pytest

from app.limits import PART_BYTES
from tests.support.bodies import Entry, create_entry, create_id, create_item_write
from tests.support.device import get_error

CONTENT = b"0123456789"


def request_range(device, item, range_header):
    return device.request("GET", f"/items/{item['id']}/content", headers={"Range": range_header})


@pytest.mark.parametrize("kind", ["contact", "photo"])
@pytest.mark.parametrize(
    ("range_header", "expected", "content_range"),
    [
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_serves_a_range(device, kind, range_header, expected, content_range):
    response = request_range(device, device.add_item(CONTENT, kind=kind), range_header)

    assert (response.status_code, response.content) == (206, expected)
    assert response.headers["Content-Range"] == content_range


@pytest.mark.parametrize(
    "range_header", ["bytes=10-", "bytes=5-2", "bytes=-0", "bytes=" + "9" * 99 + "-"]
)
def test_empty_range_is_not_satisfiable(device, range_header):
    response = request_range(device, device.add_item(CONTENT), range_header)

    assert get_error(response) == (416, "range_not_satisfiable")


@pytest.mark.parametrize("range_header", ["bytes=0-1,4-5", "lines=1-2", "bytes=-"])
def test_unsupported_range_gives_the_whole_content(device, range_header):
    response = request_range(device, device.add_item(CONTENT), range_header)

    assert (response.status_code, response.content) == (200, CONTENT)


def test_deleted_item_is_still_served(device):
    item = device.add_item(CONTENT)
    device.change_trash("delete", item)

    assert device.download(item) == CONTENT


def test_absent_rendition_gets_not_found(device):
    response = device.request("GET", f"/blobs/{device.add_item()['blobId']}/thumbnail")

    assert get_error(response) == (404, "not_found")


def test_batch_keeps_the_order_and_reports_each_miss(device):
    row_id = device.add_item(b"in a row")["blobId"]
    object_id = device.add_item(b"in an object", kind="photo")["blobId"]

    outcomes = device.download_batch([object_id, create_id(), row_id, object_id])

    assert outcomes == [b"in an object", "not_found", b"in a row", b"in an object"]


def test_batch_returns_the_requested_rendition(device):
    photo = device.write_item(create_entry(kind="photo").add_renditions(b"t", b"p"))

    assert device.download_batch([photo["blobId"]], "thumbnail") == [b"t"]


def test_batch_stops_adding_payloads_at_16_mib(device):
    blob_id = device.add_item(bytes(6_000_000))["blobId"]

    assert device.download_batch([blob_id] * 3)[1:] == [bytes(6_000_000), "payload_too_large"]


def test_batch_refuses_content_of_several_parts(device):
    upload = device.upload_parts(bytes(PART_BYTES + 1))
    write = create_item_write(contentHash=upload["contentHash"])
    device.write_item(Entry({"item": write, "uploadId": upload["uploadId"]}))

    assert device.download_batch([upload["uploadId"]]) == ["payload_too_large"]


def test_later_rendition_reaches_the_feed_without_a_new_version(device):
    photo = device.add_item(kind="photo")
    cursor = device.read_feed()["cursor"]

    device.request_binary("PUT", f"/blobs/{photo['blobId']}/thumbnail", b"t")

    [changed] = device.read_feed(since=cursor)["items"]
    assert (changed["hasThumbnail"], changed["version"]) == (True, 1)


def test_later_rendition_replaces_the_earlier_one(device):
    photo = device.write_item(create_entry(kind="photo").add_renditions(b"t", bytes(70_000)))

    device.request_binary("PUT", f"/blobs/{photo['blobId']}/preview", b"new")

    assert device.download(photo, "preview") == b"new"
