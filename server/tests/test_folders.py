from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bodies import create_folder_write, create_id


def move_folder(device, folder, parent):
    return device.write_folder(id=folder["id"], baseVersion=1, parentId=parent["id"])


def test_batch_creates_a_parent_and_its_child(device):
    parent = create_folder_write()
    child = create_folder_write(parentId=parent["id"])

    device.call("POST", "/folders", {"entries": [parent, child]})

    assert device.find_row(child)["parentId"] == parent["id"]


def test_replay_returns_the_same_folder(device):
    write = create_folder_write()

    assert device.write_folder(**write) == device.write_folder(**write)


def test_stale_version_gets_version_conflict(device):
    folder = device.add_folder()
    device.write_folder(id=folder["id"], baseVersion=1)

    result = device.write_folder(id=folder["id"], baseVersion=1)

    assert result["error"]["code"] == "version_conflict"


@pytest.mark.parametrize("depth", [0, 1, 2])
def test_move_into_its_own_subtree_is_a_cycle(device, depth):
    root = parent = device.add_folder()
    for _ in range(depth):
        parent = device.add_folder(parent)

    assert move_folder(device, root, parent)["error"]["code"] == "folder_cycle"


def test_one_of_two_crossing_moves_is_refused(device):
    first, second = device.add_folder(), device.add_folder()

    with ThreadPoolExecutor() as executor:
        results = executor.map(move_folder, [device] * 2, [first, second], [second, first])

    assert sorted(result["error"] is None for result in results) == [False, True]


def test_new_folder_cannot_be_its_own_parent(device):
    folder_id = create_id()

    assert device.write_folder(id=folder_id, parentId=folder_id)["error"]["code"] == "not_found"


def test_deleted_folder_takes_no_rename_and_no_child(device):
    folder = device.add_folder()
    device.change_trash("delete", folder)

    results = [
        device.write_folder(id=folder["id"], baseVersion=1),
        device.write_folder(parentId=folder["id"]),
    ]

    assert [result["error"]["code"] for result in results] == ["target_deleted"] * 2
