from types import SimpleNamespace

import pytest

from tests.support.bodies import create_entry, create_id, create_reference
from tests.support.device import get_error


@pytest.fixture
def tree(device):
    root = device.add_folder()
    child = device.add_folder(root)
    file, sibling = (device.add_item(parentFolderId=child["id"]) for _ in range(2))
    return SimpleNamespace(root=root, child=child, file=file, sibling=sibling)


def list_deleted_names(device, tree):
    return [name for name, row in vars(tree).items() if device.find_row(row)["deleted"]]


def test_delete_and_undelete_change_only_the_revision(device):
    item = device.find_row(device.add_item())

    device.call("DELETE", f"/items/{item['id']}")
    device.change_trash("undelete", item)

    assert device.find_row(item) == item | {"revision": item["revision"] + 2}


def test_repeated_delete_changes_nothing(device):
    item = device.add_item()
    device.change_trash("delete", item)
    deleted_item = device.find_row(item)

    assert device.change_trash("delete", item) == []
    assert device.find_row(item) == deleted_item


@pytest.mark.parametrize("action", ["delete", "undelete", "purge"])
def test_unknown_target_fails_alone(device, action):
    unknown_folder = {"id": create_id()}

    assert device.change_trash(action, unknown_folder) == [unknown_folder | {"code": "not_found"}]


def test_folder_delete_marks_descendants_with_one_deletion_id(device, tree):
    device.change_trash("delete", tree.root)

    [deletion_id] = {device.find_row(row)["deletionId"] for row in vars(tree).values()}
    assert deletion_id is not None


def test_folder_undelete_leaves_earlier_deletions_alone(device, tree):
    device.change_trash("delete", tree.sibling)
    device.change_trash("delete", tree.root)

    device.change_trash("undelete", tree.root)

    assert list_deleted_names(device, tree) == ["sibling"]


def test_file_undelete_restores_its_ancestors(device, tree):
    device.change_trash("delete", tree.root)

    device.change_trash("undelete", tree.file)

    assert list_deleted_names(device, tree) == ["sibling"]


def test_folder_undelete_can_leave_descendants_deleted(device, tree):
    device.change_trash("delete", tree.root)

    device.change_trash("undelete", tree.child, includeDescendants=False)

    assert list_deleted_names(device, tree) == ["file", "sibling"]


def test_delete_does_not_cover_an_unseen_edit(device, tree):
    known_revision = device.read_feed()["revision"]
    device.add_item(id=tree.file["id"], baseVersion=1, parentFolderId=tree.child["id"])

    [failure] = device.change_trash("delete", tree.root, knownRevision=known_revision)

    assert failure["code"] == "version_conflict"
    assert list_deleted_names(device, tree) == []


def test_photo_delete_takes_every_photo_reference_and_no_file(device):
    photo = device.add_item(kind="photo")
    content_hash = photo["contentHash"]
    copy = device.link_device().write_item(create_reference(kind="photo", contentHash=content_hash))
    file = device.write_item(create_reference(contentHash=content_hash))

    device.change_trash("delete", photo)

    assert [device.find_row(row)["deleted"] for row in (photo, copy, file)] == [True, True, False]


@pytest.mark.parametrize("day_count", [0, 45])
def test_check_reports_a_deleted_photo(server, device, day_count):
    photo = device.add_item(kind="photo")
    device.change_trash("delete", photo)

    server.advance_clock(device, days=day_count)

    assert device.check_hashes(photo["contentHash"])["deleted"] == [photo["contentHash"]]


def test_check_forgets_the_deletion_once_the_photo_is_uploaded_again(server, device):
    photo = device.add_item(kind="photo")
    device.change_trash("delete", photo)
    device.change_trash("purge", photo)

    device.add_item(kind="photo", contentHash=photo["contentHash"])

    assert device.check_hashes(photo["contentHash"])["deleted"] == []


def test_check_does_not_report_a_deleted_file(device):
    file = device.add_item()
    device.change_trash("delete", file)

    assert device.check_hashes(file["contentHash"])["deleted"] == []


def test_purge_needs_the_password(device):
    body = {"itemIds": [], "folderIds": [], "password": "wrong"}

    assert get_error(device.request("POST", "/trash/purge", body)) == (403, "wrong_password")


def test_purge_refuses_a_live_item(device):
    [failure] = device.change_trash("purge", device.add_item())

    assert failure["code"] == "version_conflict"


def test_folder_purge_takes_all_descendants(device, tree):
    device.change_trash("delete", tree.sibling)
    device.change_trash("delete", tree.root)

    device.change_trash("purge", tree.root)

    page = device.read_feed()
    assert (len(page["purgedItems"]), len(page["purgedFolders"])) == (2, 2)


def test_purge_frees_the_content_and_its_earlier_versions(server, device):
    file = device.add_item(bytes(70_000))
    device.write_item(create_entry(bytes(80_000), id=file["id"], baseVersion=1))
    device.change_trash("delete", file)

    device.change_trash("purge", file)

    assert (device.get_used_bytes(), server.list_objects()) == (0, [])


def test_purge_keeps_content_that_another_item_references(device):
    file = device.add_item(b"shared")
    copy = device.write_item(create_reference(contentHash=file["contentHash"]))
    device.change_trash("delete", file)

    device.change_trash("purge", file)

    assert device.download(copy) == b"shared"


def test_purged_item_cannot_be_undeleted(device):
    item = device.add_item()
    device.change_trash("delete", item)
    device.change_trash("purge", item)

    assert device.change_trash("undelete", item)[0]["code"] == "target_purged"
