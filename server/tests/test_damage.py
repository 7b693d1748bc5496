import pytest

from app.maintenance.integrity import check_integrity
from tests.support.bodies import (
    create_entry,
    create_id,
    create_reference,
    create_upload_request,
    get_update_fields,
)
from tests.support.device import get_error

FAULTS = {
    "removed": lambda path: path.unlink(),
    "truncated": lambda path: path.write_bytes(b"x"),
}


@pytest.fixture(params=FAULTS)
def faulty_photo(request, server, device):
    photo = device.add_item(kind="photo")
    FAULTS[request.param](server.get_object_path(photo))
    return photo


def confirm_blobs(device, *blob_ids):
    return device.call("POST", "/blobs/confirm", {"blobIds": blob_ids})


def report_damage(device, item):
    device.call("POST", "/blobs/damaged", {"blobIds": [item["blobId"]]})


@pytest.mark.leaves_damage
def test_confirmation_names_damaged_and_unknown_blobs(device, faulty_photo):
    intact_id, unknown_id = device.add_item(kind="photo")["blobId"], create_id()

    confirmation = confirm_blobs(device, intact_id, faulty_photo["blobId"], unknown_id)

    assert confirmation == {
        "damagedBlobIds": [faulty_photo["blobId"]],
        "unknownBlobIds": [unknown_id],
    }


@pytest.mark.leaves_damage
def test_downloads_name_the_damage_before_any_byte(device, faulty_photo):
    response = device.request("GET", f"/items/{faulty_photo['id']}/content")

    assert get_error(response) == (409, "blob_damaged")
    assert device.download_batch([faulty_photo["blobId"]]) == ["blob_damaged"]


@pytest.mark.leaves_damage
def test_integrity_check_names_the_blob(server, faulty_photo):
    [problem] = server.run(check_integrity)

    assert faulty_photo["blobId"] in problem


@pytest.mark.leaves_damage
def test_integrity_check_finds_wrong_used_bytes(server, device):
    server.execute("UPDATE accounts SET used_bytes = 1")

    [problem] = server.run(check_integrity)

    assert "usedBytes is 1" in problem


@pytest.mark.leaves_damage
def test_reported_blob_is_unknown_to_check_but_still_served(device):
    photo = device.add_item(b"photo", kind="photo")

    report_damage(device, photo)

    assert device.check_hashes(photo["contentHash"])["known"] == []
    assert device.download(photo) == b"photo"


@pytest.mark.leaves_damage
def test_report_reaches_the_feed_and_outlasts_a_confirmation(device):
    photo = device.add_item(kind="photo")
    cursor = device.read_feed()["cursor"]

    report_damage(device, photo)
    confirm_blobs(device, photo["blobId"])

    assert [item["damaged"] for item in device.read_feed(since=cursor)["items"]] == [True]


@pytest.mark.leaves_damage
def test_damaged_file_can_be_renamed_but_not_referenced(device):
    file = device.add_item()
    report_damage(device, file)

    assert device.write_item(create_reference(**get_update_fields(file)))["damaged"]
    assert (
        device.get_write_error(create_reference(contentHash=file["contentHash"])) == "blob_missing"
    )


def test_next_upload_repairs_every_item(device, faulty_photo):
    content_hash = faulty_photo["contentHash"]
    device.link_device().write_item(create_reference(kind="photo", contentHash=content_hash))
    confirm_blobs(device, faulty_photo["blobId"])
    cursor = device.read_feed()["cursor"]

    device.add_item(b"repaired", kind="photo", contentHash=content_hash)

    items = device.read_feed(since=cursor)["items"]
    assert [(device.download(item), item["version"]) for item in items] == [(b"repaired", 1)] * 2
    assert device.get_used_bytes() == len(b"repaired")


def test_repair_succeeds_on_a_full_account(server, device, faulty_photo):
    confirm_blobs(device, faulty_photo["blobId"])
    server.set_quota(device, 100)

    repaired = device.add_item(kind="photo", contentHash=faulty_photo["contentHash"])

    assert (repaired["damaged"], device.get_used_bytes()) == (False, 100)


@pytest.mark.leaves_damage
def test_full_account_accepts_one_repairing_upload(server, device):
    video = device.add_item(kind="video")
    report_damage(device, video)
    server.set_quota(device, 100)
    requests = [create_upload_request(100, contentHash=video["contentHash"]) for _ in range(2)]

    responses = [device.request("POST", "/uploads", request) for request in requests]

    assert [response.status_code for response in responses] == [200, 413]


def test_blob_heals_when_its_object_returns(server, device):
    photo = device.add_item(b"photo", kind="photo")
    server.get_object_path(photo).unlink()
    confirm_blobs(device, photo["blobId"])

    server.get_object_path(photo).write_bytes(b"photo")
    confirm_blobs(device, photo["blobId"])

    assert not device.find_row(photo)["damaged"]


def test_lost_rendition_is_dropped_without_damaging_the_blob(server, device):
    photo = device.write_item(create_entry(kind="photo").add_renditions(b"t", bytes(70_000)))
    server.get_object_path(photo, "preview").unlink()

    confirm_blobs(device, photo["blobId"])

    item = device.find_row(photo)
    assert (item["hasThumbnail"], item["hasPreview"], item["damaged"]) == (True, False, False)
