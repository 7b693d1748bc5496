from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bodies import (
    create_entry,
    create_hash,
    create_id,
    create_reference,
    get_update_fields,
)


def test_stores_content_and_renditions_from_one_request(device):
    entry = create_entry(b"c" * 100_000, kind="photo").add_renditions(b"t" * 10, b"p" * 70_000)

    item = device.write_item(entry)

    assert device.download(item) == b"c" * 100_000
    assert device.download(item, "thumbnail") == b"t" * 10
    assert device.download(item, "preview") == b"p" * 70_000


def test_returns_the_same_item_as_the_feed(server, device):
    server.advance_clock(microseconds=1)

    item = device.write_item(create_entry(kind="photo").add_renditions(b"t", b"p"))

    assert device.read_feed()["items"] == [item]


def test_new_item_has_version_1_and_the_calling_device(device):
    item = device.add_item()

    assert (item["version"], item["deviceId"]) == (1, device.id)


def test_stores_500_contacts_in_rows(server, device):
    results = device.write_entries([create_entry(kind="contact") for _ in range(500)])

    assert [result["error"] for result in results] == [None] * 500
    assert server.list_objects() == []


def test_failed_entry_does_not_stop_the_others(device):
    results = device.write_entries([create_entry(), create_reference(), create_entry()])

    assert [result["item"] is not None for result in results] == [True, False, True]


def test_replay_changes_nothing(device):
    entry = create_entry(kind="photo")
    item = device.write_item(entry)

    assert device.write_item(entry) == item
    assert device.get_used_bytes() == 100


def test_replay_does_not_undelete(device):
    entry = create_entry(kind="photo")
    device.change_trash("delete", device.write_item(entry))

    assert device.write_item(entry)["deleted"]


def test_reference_shares_the_blob_and_its_quota(device):
    original = device.add_item()

    copy = device.write_item(create_reference(contentHash=original["contentHash"]))

    assert (copy["blobId"], copy["wrappedKey"]) == (original["blobId"], original["wrappedKey"])
    assert device.get_used_bytes() == 100


def test_reference_can_follow_its_content_in_one_batch(device):
    content_hash = create_hash()

    first, second = device.write_entries(
        [create_entry(contentHash=content_hash), create_reference(contentHash=content_hash)]
    )

    assert first["item"]["blobId"] == second["item"]["blobId"]


def test_reference_to_collected_content_gets_blob_missing(device):
    item = device.add_item()
    device.change_trash("delete", item)
    device.change_trash("purge", item)

    reference = create_reference(contentHash=item["contentHash"])

    assert device.get_write_error(reference) == "blob_missing"


def test_simultaneous_uploads_of_one_content_end_with_one_blob(server, device):
    devices = [device, *(device.link_device() for _ in range(3))]
    content_hash = create_hash()

    with ThreadPoolExecutor() as executor:
        items = list(
            executor.map(
                lambda each: each.add_item(kind="photo", contentHash=content_hash), devices
            )
        )

    assert len({item["blobId"] for item in items}) == 1
    assert len(server.list_objects()) == 1


def test_photo_is_unique_per_device_and_content(device):
    photo = device.add_item(kind="photo")

    assert device.add_item(kind="photo", contentHash=photo["contentHash"]) == photo


def test_uploading_a_deleted_photo_again_undeletes_it(device):
    photo = device.add_item(kind="photo")
    device.change_trash("delete", photo)

    device.write_item(create_reference(kind="photo", contentHash=photo["contentHash"]))

    assert not device.find_row(photo)["deleted"]


def test_blob_id_cannot_be_reused_for_other_content(device):
    item = device.add_item(b"original")

    assert device.get_write_error(create_entry(blob_id=item["blobId"])) == "id_conflict"
    assert device.download(item) == b"original"


def test_update_replaces_the_content(device):
    item = device.add_item(b"old")

    updated = device.add_item(b"new", id=item["id"], baseVersion=1)

    assert updated["version"] == 2
    assert device.request("GET", f"/items/{item['id']}/content").content == b"new"


def test_file_takes_the_id_of_the_device_that_updated_it(device):
    other_device = device.link_device()

    updated = other_device.write_item(create_reference(**get_update_fields(device.add_item())))

    assert updated["deviceId"] == other_device.id


def test_stale_version_gets_version_conflict(device):
    item = device.add_item()
    device.add_item(b"first edit", id=item["id"], baseVersion=1)

    assert device.get_write_error(create_entry(id=item["id"], baseVersion=1)) == "version_conflict"


def test_one_of_two_simultaneous_edits_wins(device):
    item = device.add_item()
    entries = [[create_entry(id=item["id"], baseVersion=1)] for _ in range(2)]

    with ThreadPoolExecutor() as executor:
        results = [result for [result] in executor.map(device.write_entries, entries)]

    assert sorted(result["error"] is None for result in results) == [False, True]


def test_update_of_an_unknown_item_gets_not_found(device):
    assert device.get_write_error(create_entry(baseVersion=3)) == "not_found"


def test_kind_cannot_change(device):
    fields = get_update_fields(device.add_item(kind="contact")) | {"kind": "file"}

    assert device.get_write_error(create_reference(**fields)) == "invalid_request"


def test_content_of_a_photo_cannot_change(device):
    photo = device.add_item(kind="photo")

    entry = create_entry(id=photo["id"], kind="photo", baseVersion=1)

    assert device.get_write_error(entry) == "invalid_request"


def test_another_device_cannot_update_a_contact(device):
    entry = create_reference(**get_update_fields(device.add_item(kind="contact")))

    assert device.link_device().get_write_error(entry) == "invalid_request"


def test_unknown_parent_gets_not_found(device):
    assert device.get_write_error(create_entry(parentFolderId=create_id())) == "not_found"


REMOVALS = [(["delete"], "target_deleted"), (["delete", "purge"], "target_purged")]


@pytest.mark.parametrize(("actions", "expected_code"), REMOVALS)
def test_write_to_a_removed_item_is_refused(device, actions, expected_code):
    item = device.add_item()
    for action in actions:
        device.change_trash(action, item)

    assert device.get_write_error(create_entry(id=item["id"], baseVersion=1)) == expected_code


@pytest.mark.parametrize(("actions", "expected_code"), REMOVALS)
def test_write_into_a_removed_folder_is_refused(device, actions, expected_code):
    folder = device.add_folder()
    for action in actions:
        device.change_trash(action, folder)

    assert device.get_write_error(create_entry(parentFolderId=folder["id"])) == expected_code
